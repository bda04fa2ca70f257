import { palette, spacing } from '@kho-zin/contract';
import { Image, type ImageSource } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { AppModal } from './AppModal';
import { Chip } from './Chip';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { Spinner } from './Spinner';
import { Text } from './Text';

const MAX_ZOOM_SCALE = 4;

function FittedImage({ source, label }: { source: ImageSource; label: string }): ReactNode {
    const { t } = useTranslation('ui');
    const windowSize = useWindowDimensions();
    const [aspectRatio, setAspectRatio] = useState<number>();
    const [hasFailed, setHasFailed] = useState(false);
    return (
        <Stack justify="center" style={fitContainer(aspectRatio ?? 1, windowSize)}>
            <Image
                source={source}
                accessibilityLabel={label}
                contentFit="contain"
                allowDownscaling={false}
                onLoad={({ source: { width, height } }) => setAspectRatio(width / height)}
                onError={() => setHasFailed(true)}
                style={[styles.image, aspectRatio !== undefined && styles.loadedImage]}
            />
            {hasFailed && (
                <Text color="onBrand" align="center" style={styles.failure}>
                    {t('viewer.failed')}
                </Text>
            )}
            {!hasFailed && aspectRatio === undefined && <Spinner color="onBrand" size="large" />}
        </Stack>
    );
}

interface ImageViewerProps {
    sources: ImageSource[];
    /** The index of the image to open on; null while the viewer is closed. */
    openIndex: number | null;
    onClose: () => void;
}

function ImagePager({ sources, openIndex, onClose }: ImageViewerProps & { openIndex: number }): ReactNode {
    const { t } = useTranslation('ui');
    const insets = useSafeAreaInsets();
    const galleryRef = useRef<GalleryRefType>(null);
    const [activeIndex, setActiveIndex] = useState(openIndex);
    const getLabel = (index: number): string => t('viewer.image', { position: index + 1, total: sources.length });
    return (
        <View style={styles.viewer}>
            <Gallery
                ref={galleryRef}
                data={sources}
                initialIndex={openIndex}
                maxScale={MAX_ZOOM_SCALE}
                tapOnEdgeToItem={false}
                onIndexChange={setActiveIndex}
                onSwipe={(direction) => direction === 'down' && onClose()}
                renderItem={(source, index) => <FittedImage source={source} label={getLabel(index)} />}
            />
            <IconButton
                icon="close"
                label={t('close')}
                variant="filled"
                tone="neutral"
                onPress={onClose}
                style={[styles.close, { top: insets.top + spacing.sm }]}
            />
            {sources.length > 1 && (
                <Row gap="lg" style={[styles.pager, { bottom: insets.bottom + spacing.lg }]}>
                    <IconButton
                        icon="chevron-back"
                        label={t('viewer.previous')}
                        variant="tonal"
                        tone="neutral"
                        isDisabled={activeIndex === 0}
                        onPress={() => galleryRef.current?.setIndex(activeIndex - 1)}
                    />
                    <Chip label={getLabel(activeIndex)} />
                    <IconButton
                        icon="chevron-forward"
                        label={t('viewer.next')}
                        variant="tonal"
                        tone="neutral"
                        isDisabled={activeIndex === sources.length - 1}
                        onPress={() => galleryRef.current?.setIndex(activeIndex + 1)}
                    />
                </Row>
            )}
        </View>
    );
}

/** Full-screen images with pinch, double-tap zoom and swiping. */
export function ImageViewer({ sources, openIndex, onClose }: ImageViewerProps): ReactNode {
    const { t } = useTranslation('ui');
    if (openIndex === null) return null;
    return (
        <AppModal label={t('viewer.title')} onRequestClose={onClose}>
            <StatusBar style="light" />
            <ImagePager sources={sources} openIndex={openIndex} onClose={onClose} />
        </AppModal>
    );
}

const styles = StyleSheet.create({
    viewer: { flex: 1, backgroundColor: palette.black },
    image: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
    loadedImage: { backgroundColor: palette.artBackground },
    failure: { padding: spacing.xxl },
    close: { position: 'absolute', right: spacing.md },
    pager: { position: 'absolute', alignSelf: 'center' }
});
