import { orderRoutes, proofApprovalSchema, radii, type Order } from '@kho-zin/contract';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalPhoto, PhotoSource } from '../../gateways/files';
import { useOrderMutation } from '../../hooks/orders/useOrderMutation';
import { useForm } from '../../hooks/useForm';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { createStyles } from '../../hooks/useTheme';
import { MoneyField } from '../form';
import { BottomSheet, Button, ProgressBar, Row } from '../ui';

interface ProofSheetProps {
    order: Order;
    onClose: () => void;
    onSent?: () => void;
}

/** Open while mounted. */
export function ProofSheet({ order, onClose, onSent }: ProofSheetProps): ReactNode {
    const { t } = useTranslation('orders');
    const styles = useStyles();
    const pickPhotos = usePhotoPicker();
    const [photo, setPhoto] = useState<LocalPhoto>();
    const [progress, setProgress] = useState(0);
    const uploadProof = useOrderMutation(orderRoutes.uploadProof, {
        successMessage: t('proof.sent'),
        silentErrors: 'all'
    });
    const form = useForm({
        schema: proofApprovalSchema,
        // Nothing is due on a cancelled order, but its buyer may have transferred the total.
        initialValues: { amount: (order.due > 0 ? order.due : order.total) as number | null },
        onSubmit: async (body) => {
            if (!photo) return;
            await uploadProof.mutateAsync({ params: { id: order.id }, body, file: photo, onProgress: setProgress });
            onClose();
            onSent?.();
        }
    });

    async function choosePhoto(source: PhotoSource): Promise<void> {
        const [pickedPhoto] = await pickPhotos(source);
        if (pickedPhoto) setPhoto(pickedPhoto);
    }

    return (
        <BottomSheet
            isOpen
            onClose={onClose}
            title={t('proof.title')}
            subtitle={t('proof.subtitle', { code: order.code })}
            hasUnsavedChanges={photo !== undefined}
            footer={
                <Button
                    label={t('proof.send')}
                    isDisabled={!photo}
                    isBusy={form.isSubmitting}
                    onPress={form.submitForm}
                />
            }
        >
            {photo && (
                <Image
                    source={{ uri: photo.uri }}
                    accessibilityLabel={t('payments.photo')}
                    contentFit="contain"
                    cachePolicy="none"
                    style={styles.preview}
                />
            )}
            {form.isSubmitting && <ProgressBar progress={progress} label={t('proof.title')} />}
            <Row>
                <Button
                    flex
                    label={t('proof.library')}
                    icon="images-outline"
                    variant="tonal"
                    size="medium"
                    onPress={() => choosePhoto('library')}
                />
                <Button
                    flex
                    label={t('proof.camera')}
                    icon="camera-outline"
                    variant="tonal"
                    size="medium"
                    onPress={() => choosePhoto('camera')}
                />
            </Row>
            <MoneyField form={form} name="amount" label={t('proof.amount')} />
        </BottomSheet>
    );
}

const useStyles = createStyles(({ colors }) => ({
    preview: { height: 220, borderRadius: radii.field, backgroundColor: colors.inset }
}));
