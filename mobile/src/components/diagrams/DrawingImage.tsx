import { buildThumbnailUrl } from '@kho-zin/contract';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useServerUrl } from '../../hooks/useServerUrl';
import type { Size, Viewport } from '../../utils/diagramGeometry';

interface DrawingImageProps {
    imageUrl: string;
    size: Size;
    viewport: SharedValue<Viewport>;
    onError: () => void;
}

export function DrawingImage({ imageUrl, size, viewport, onError }: DrawingImageProps): ReactNode {
    const getServerUrl = useServerUrl();
    const transformStyle = useAnimatedStyle(() => {
        const { scale, x, y } = viewport.get();
        // A view scales about its center, but the viewport positions its top left corner.
        const growth = (scale - 1) / 2;
        return {
            transform: [{ translateX: x + growth * size.width }, { translateY: y + growth * size.height }, { scale }]
        };
    });
    return (
        <Animated.View style={[styles.frame, size, transformStyle]}>
            <Image
                source={getServerUrl(imageUrl)}
                placeholder={getServerUrl(buildThumbnailUrl(imageUrl))}
                placeholderContentFit="fill"
                contentFit="fill"
                // The full resolution keeps the lines sharp when zoomed.
                allowDownscaling={false}
                cachePolicy="memory-disk"
                accessibilityLabel=""
                onError={onError}
                style={size}
            />
        </Animated.View>
    );
}

const styles = StyleSheet.create({ frame: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' } });
