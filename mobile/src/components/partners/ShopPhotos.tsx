import { buildRouteUrl, buildThumbnailUrl, MAX_PARTNER_PHOTOS, partnerRoutes, radii, spacing } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useApiMutation } from '../../hooks/useApiMutation';
import { createStyles } from '../../hooks/useTheme';
import { PhotoSourceSheet } from '../form/PhotoSourceSheet';
import { ProtectedImage } from '../layout/ProtectedImage';
import { Icon, IconButton, Row, Spinner, Stack, Text, Touchable } from '../ui';

export function ShopPhoto({ id, index }: { id: string; index: number }): ReactNode {
    const { t } = useTranslation('partners');
    const styles = useStyles();
    const url = buildThumbnailUrl(buildRouteUrl(partnerRoutes.getPartnerPhoto, { id }));
    return <ProtectedImage url={url} label={t('photos.photo', { number: index + 1 })} style={styles.tile} />;
}

interface ShopPhotosFieldProps {
    value: string[];
    error: string | undefined;
    onChange: (photoIds: string[]) => void;
    onUploadingChange: (isUploading: boolean) => void;
}

/** Uploads each photo as it is picked; the form holds their ids. */
export function ShopPhotosField({
    value: photoIds,
    error,
    onChange,
    onUploadingChange
}: ShopPhotosFieldProps): ReactNode {
    const { t } = useTranslation('partners');
    const styles = useStyles();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const upload = useApiMutation(partnerRoutes.uploadPartnerPhoto, {
        onSuccess: ({ id }) => onChange([...photoIds, id])
    });

    function openSheet(): void {
        Keyboard.dismiss();
        setIsSheetOpen(true);
    }

    return (
        <Stack gap="sm">
            <Row wrap>
                {photoIds.map((id, index) => (
                    <View key={id}>
                        <ShopPhoto id={id} index={index} />
                        <IconButton
                            icon="close"
                            variant="filled"
                            tone="neutral"
                            size={26}
                            label={t('photos.remove', { number: index + 1 })}
                            onPress={() => onChange(photoIds.filter((photoId) => photoId !== id))}
                            style={styles.removeButton}
                        />
                    </View>
                ))}
                {photoIds.length < MAX_PARTNER_PHOTOS && (
                    <Touchable
                        disabled={upload.isPending}
                        aria-busy={upload.isPending}
                        onPress={openSheet}
                        style={[styles.tile, styles.addTile, error !== undefined && styles.invalidTile]}
                    >
                        {upload.isPending ? <Spinner /> : <Icon name="camera-outline" size={24} color="brand" />}
                        <Text variant="label" color="brand" align="center">
                            {t('photos.add')}
                        </Text>
                    </Touchable>
                )}
            </Row>
            {error !== undefined && (
                <Text role="alert" variant="caption" color="danger">
                    {error}
                </Text>
            )}
            <Text variant="caption" color="muted">
                {t('photos.hint', { maxCount: MAX_PARTNER_PHOTOS })}
            </Text>
            <PhotoSourceSheet
                isOpen={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
                title={t('photos.title')}
                onPick={(file) => {
                    onUploadingChange(true);
                    upload.mutate({ file }, { onSettled: () => onUploadingChange(false) });
                }}
            />
        </Stack>
    );
}

const useStyles = createStyles(({ colors }) => ({
    tile: { width: 90, height: 90, borderRadius: radii.field },
    addTile: {
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        borderWidth: 1.5,
        borderStyle: 'dashed',
        borderColor: colors.control,
        backgroundColor: colors.surface
    },
    invalidTile: { borderColor: colors.danger },
    removeButton: { position: 'absolute', top: 0, right: 0 }
}));
