import {
    formatDateTime,
    formatMoney,
    getSettlingAmount,
    isUnconfirmedStatus,
    MAX_PROOF_REJECTIONS,
    ORDER_REASON_PRESETS,
    orderRoutes,
    proofApprovalSchema,
    radii,
    spacing,
    type Order,
    type PaymentProof
} from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConfirmAmount } from '../../hooks/orders/useConfirmAmount';
import { useOrderMutation } from '../../hooks/orders/useOrderMutation';
import { useForm } from '../../hooks/useForm';
import { useLanguage } from '../../hooks/useLanguage';
import { useProtectedImage } from '../../hooks/useProtectedImage';
import { createStyles } from '../../hooks/useTheme';
import { MoneyField, ReasonSheet } from '../form';
import { ProtectedImage } from '../layout/ProtectedImage';
import { Button, Card, IconCircle, ImageViewer, Row, Stack, Text, Touchable, ValueBlock } from '../ui';

interface ProofReviewProps {
    order: Order;
    proof: PaymentProof;
}

function ZoomablePhoto({ imageUrl }: { imageUrl: string }): ReactNode {
    const { t } = useTranslation('dealer');
    const styles = useStyles();
    const { data: uri, refetch } = useProtectedImage(imageUrl);
    const [isViewerOpen, setIsViewerOpen] = useState(false);
    return (
        <View style={styles.photoColumn}>
            <Touchable aria-label={t('proof.zoom')} onPress={() => (uri ? setIsViewerOpen(true) : void refetch())}>
                <ProtectedImage url={imageUrl} label={t('proof.photo')} contentFit="contain" style={styles.photo} />
                <View style={styles.zoomIcon}>
                    <IconCircle icon="expand-outline" tone="violet" size={28} />
                </View>
            </Touchable>
            <ImageViewer
                sources={[{ uri }]}
                openIndex={isViewerOpen ? 0 : null}
                onClose={() => setIsViewerOpen(false)}
            />
        </View>
    );
}

function RejectProofButton({ order, proof }: ProofReviewProps): ReactNode {
    const { t } = useTranslation('dealer');
    const language = useLanguage();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const rejectProof = useOrderMutation(orderRoutes.rejectProof, {
        successMessage: t('proof.rejected'),
        silentErrors: 'all'
    });
    return (
        <>
            <Button
                flex
                label={t('proof.reject')}
                variant="outline"
                size="medium"
                onPress={() => setIsSheetOpen(true)}
            />
            <ReasonSheet
                isOpen={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
                title={t('proof.rejectTitle')}
                subtitle={
                    isUnconfirmedStatus(order.status)
                        ? t('proof.rejectHint', {
                              number: order.proofs.filter(({ status }) => status === 'rejected').length + 1,
                              max: MAX_PROOF_REJECTIONS
                          })
                        : undefined
                }
                submitLabel={t('proof.rejectSubmit')}
                presets={ORDER_REASON_PRESETS.rejectProof.map((preset) => preset[language])}
                onSubmit={(reason) =>
                    rejectProof.mutateAsync({ params: { id: order.id, proofId: proof.id }, body: { reason } })
                }
            />
        </>
    );
}

/** A transfer photo beside the amount due, with the decision on it. */
export function ProofReviewCard({ order, proof }: ProofReviewProps): ReactNode {
    const { t } = useTranslation('dealer');
    const confirmAmount = useConfirmAmount();
    const amountDue = getSettlingAmount('record_transfer', order);
    const approveProof = useOrderMutation(orderRoutes.approveProof, {
        successMessage: t('proof.approved'),
        silentErrors: 'all'
    });
    const form = useForm({
        schema: proofApprovalSchema,
        initialValues: { amount: proof.amount as number | null },
        onSubmit: async (body) => {
            if (!(await confirmAmount(body.amount, amountDue))) return;
            await approveProof.mutateAsync({ params: { id: order.id, proofId: proof.id }, body });
        }
    });
    return (
        <Card edgeTone="violet" testID="proof-review">
            <Row gap="md" align="flex-start">
                {proof.imageUrl !== null && <ZoomablePhoto imageUrl={proof.imageUrl} />}
                <Stack flex gap="xs">
                    <ValueBlock
                        label={t('proof.due')}
                        value={formatMoney(amountDue)}
                        valueVariant="title"
                        valueColor="brand"
                    />
                    <ValueBlock
                        label={t('proof.claimed')}
                        value={formatMoney(proof.amount)}
                        valueColor={proof.amount === amountDue ? 'success' : 'warning'}
                    />
                    <ValueBlock label={t('proof.reference')} value={order.code} />
                    {order.bankAccount && (
                        <ValueBlock label={order.bankAccount.bankName} value={order.bankAccount.accountNumber} />
                    )}
                    <Text variant="caption" color="muted">
                        {formatDateTime(proof.createdAt)}
                    </Text>
                </Stack>
            </Row>
            <MoneyField form={form} name="amount" label={t('record.receivedAmount')} hint={t('proof.hint')} />
            <Row>
                <RejectProofButton order={order} proof={proof} />
                <Button
                    flex
                    label={t('proof.approve')}
                    icon="checkmark"
                    size="medium"
                    isBusy={form.isSubmitting}
                    onPress={form.submitForm}
                />
            </Row>
        </Card>
    );
}

const useStyles = createStyles(({ colors }) => ({
    photoColumn: { width: '40%' },
    photo: {
        height: 196,
        borderRadius: radii.field,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.inset
    },
    zoomIcon: { position: 'absolute', right: spacing.xs, bottom: spacing.xs }
}));
