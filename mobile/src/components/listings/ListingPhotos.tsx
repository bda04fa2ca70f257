import { buildMediaUrl, MAX_LISTING_IMAGES, radii } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoUploadControls } from '../../hooks/catalog/useListingPhotoUpload';
import { createStyles } from '../../hooks/useTheme';
import { ProductImage } from '../product';
import { Icon, OptionSheet, Row, Spinner, Stack, Text, Touchable } from '../ui';

const TILE_SIZE = 76;
const PHOTO_SOURCES = [
    { source: 'camera', icon: 'camera-outline' },
    { source: 'library', icon: 'images-outline' }
] as const;

interface ListingPhotosProps extends PhotoUploadControls {
    imageIds: string[];
    onChange: (imageIds: string[]) => void;
}

export function ListingPhotos({ imageIds, onChange, addPhotos, isUploading }: ListingPhotosProps): ReactNode {
    const { t } = useTranslation('catalog');
    const styles = useStyles();
    const [selectedId, setSelectedId] = useState('');
    const otherIds = imageIds.filter((id) => id !== selectedId);
    const canAddPhotos = !isUploading && imageIds.length < MAX_LISTING_IMAGES;
    return (
        <>
            <Row wrap gap="xs">
                {imageIds.map((id, index) => (
                    <Touchable
                        key={id}
                        aria-label={t('editor.photo', { position: index + 1 })}
                        disabled={isUploading}
                        onPress={() => setSelectedId(id)}
                    >
                        <ProductImage imageUrl={buildMediaUrl(id)} size={TILE_SIZE} />
                    </Touchable>
                ))}
                {isUploading && (
                    <Stack style={styles.tile}>
                        <Spinner />
                    </Stack>
                )}
                {canAddPhotos &&
                    PHOTO_SOURCES.map(({ source, icon }) => (
                        <Touchable key={source} onPress={() => addPhotos(source)} style={styles.tile}>
                            <Icon name={icon} size={22} color="brand" />
                            <Text variant="caption" weight="semibold" color="brand">
                                {t(`editor.photoSources.${source}`)}
                            </Text>
                        </Touchable>
                    ))}
            </Row>
            <Text variant="caption" color="muted">
                {t('editor.photosHint', { maxCount: MAX_LISTING_IMAGES })}
            </Text>
            <OptionSheet
                isOpen={selectedId !== ''}
                onClose={() => setSelectedId('')}
                title={t('editor.photo', { position: imageIds.indexOf(selectedId) + 1 })}
                options={[
                    { value: 'cover', label: t('editor.makeCover'), icon: 'star-outline' },
                    { value: 'remove', label: t('editor.removePhoto'), icon: 'trash-outline' }
                ]}
                onSelect={(action) => onChange(action === 'cover' ? [selectedId, ...otherIds] : otherIds)}
            />
        </>
    );
}

const useStyles = createStyles(({ colors }) => ({
    tile: {
        alignItems: 'center',
        justifyContent: 'center',
        minWidth: TILE_SIZE,
        minHeight: TILE_SIZE,
        borderRadius: radii.field,
        backgroundColor: colors.brandWash
    }
}));
