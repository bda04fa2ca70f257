import { buildThumbnailUrl, radii, type ChatPhoto } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useProtectedImages } from '../../../hooks/useProtectedImage';
import { ProtectedImage } from '../../layout/ProtectedImage';
import { ImageViewer, Touchable } from '../../ui';

const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 2;

type PhotoSize = Pick<ChatPhoto, 'width' | 'height'>;

/** A single photo keeps its shape. Several are squares in pairs, under a wide first one when their number is odd. */
function getTileStyle({ width, height }: PhotoSize, index: number, photoCount: number): ViewStyle {
    if (photoCount === 1) {
        return { width: '100%', aspectRatio: Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO) };
    }
    return index === 0 && photoCount % 2 === 1
        ? { width: '100%', aspectRatio: MAX_ASPECT_RATIO }
        : { width: '50%', aspectRatio: 1 };
}

interface PhotoGridProps<Photo> {
    photos: Photo[];
    renderPhoto: (photo: Photo, index: number) => ReactNode;
    overlay?: ReactNode;
}

/** Its size follows from the photos' stored dimensions, so nothing moves when they load. */
export function PhotoGrid<Photo extends PhotoSize>({ photos, renderPhoto, overlay }: PhotoGridProps<Photo>): ReactNode {
    return (
        <View style={styles.frame}>
            <View style={styles.grid}>
                {photos.map((photo, index) => (
                    <View key={index} style={getTileStyle(photo, index, photos.length)}>
                        <View style={styles.tile}>{renderPhoto(photo, index)}</View>
                    </View>
                ))}
            </View>
            {overlay}
        </View>
    );
}

/** Shows each thumbnail until its full-size photo has arrived. */
function PhotoViewer({
    photos,
    openIndex,
    onClose
}: {
    photos: ChatPhoto[];
    openIndex: number;
    onClose: () => void;
}): ReactNode {
    const thumbnails = useProtectedImages(photos.map(({ url }) => buildThumbnailUrl(url)));
    const originals = useProtectedImages(photos.map(({ url }) => url));
    const sources = originals.map(({ data }, index) => ({ uri: data ?? thumbnails[index]?.data }));
    return <ImageViewer sources={sources} openIndex={openIndex} onClose={onClose} />;
}

export function MessagePhotos({ photos }: { photos: ChatPhoto[] }): ReactNode {
    const { t } = useTranslation('chat');
    const [openIndex, setOpenIndex] = useState<number>();
    return (
        <>
            <PhotoGrid
                photos={photos}
                renderPhoto={(photo, index) => (
                    <Touchable
                        aria-label={t('photo.open', { position: index + 1 })}
                        onPress={() => setOpenIndex(index)}
                        style={styles.fill}
                    >
                        <ProtectedImage
                            url={buildThumbnailUrl(photo.url)}
                            label={t('photo.label', { position: index + 1 })}
                            style={styles.fill}
                        />
                    </Touchable>
                )}
            />
            {openIndex !== undefined && (
                <PhotoViewer photos={photos} openIndex={openIndex} onClose={() => setOpenIndex(undefined)} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    frame: { overflow: 'hidden', borderRadius: radii.field },
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -1 },
    tile: { position: 'absolute', inset: 1 },
    fill: { flex: 1 }
});
