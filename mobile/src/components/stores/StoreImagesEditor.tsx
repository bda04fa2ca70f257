import { radii, spacing, storeRoutes, type ManagedStore, type StoreImageKind } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OWN_STORE_ROUTES } from '../../hooks/stores/useOwnStore';
import { useApiMutation } from '../../hooks/useApiMutation';
import { createStyles } from '../../hooks/useTheme';
import { PhotoSourceSheet } from '../form/PhotoSourceSheet';
import { Avatar, Button, Card, Row } from '../ui';
import { StoreCover } from './StoreCover';

const LOGO_SIZE = 68;

function StoreImageButton({ kind, hasImage }: { kind: StoreImageKind; hasImage: boolean }): ReactNode {
    const { t } = useTranslation('stores');
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const options = { invalidates: OWN_STORE_ROUTES, successMessage: t(`storefront.${kind}.saved`) };
    const upload = useApiMutation(storeRoutes.setStoreImage, options);
    const remove = useApiMutation(storeRoutes.removeStoreImage, options);
    return (
        <>
            <Button
                label={t(`storefront.${kind}.name`)}
                aria-label={t(`storefront.${kind}.change`)}
                icon="camera-outline"
                variant="tonal"
                size="small"
                isBusy={upload.isPending || remove.isPending}
                onPress={() => setIsSheetOpen(true)}
            />
            <PhotoSourceSheet
                isOpen={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
                title={t(`storefront.${kind}.change`)}
                onPick={(file) => upload.mutate({ params: { kind }, file })}
                onRemove={hasImage ? () => remove.mutate({ params: { kind } }) : undefined}
            />
        </>
    );
}

/** Previews the logo and cover. A picked photo is saved at once. */
export function StoreImagesEditor({ store }: { store: ManagedStore }): ReactNode {
    const styles = useStyles();
    return (
        <Card padding="none" gap="none" style={styles.card}>
            <StoreCover coverUrl={store.coverUrl} />
            <Row align="flex-start" padding="sm">
                <View style={styles.logo}>
                    <Avatar name={store.name} imageUrl={store.logoUrl} size={LOGO_SIZE} />
                </View>
                <Row flex wrap justify="flex-end">
                    <StoreImageButton kind="logo" hasImage={store.logoUrl !== null} />
                    <StoreImageButton kind="cover" hasImage={store.coverUrl !== null} />
                </Row>
            </Row>
        </Card>
    );
}

const useStyles = createStyles(({ colors }) => ({
    card: { overflow: 'hidden' },
    logo: { marginTop: -LOGO_SIZE / 2, padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.surface }
}));
