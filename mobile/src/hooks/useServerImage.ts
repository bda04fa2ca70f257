import { buildThumbnailUrl, type ImageVariant } from '@kho-zin/contract';
import type { ImageProps } from 'expo-image';
import { useState } from 'react';
import { useServerUrl } from './useServerUrl';

/** Returns expo-image props for a decorative public image, or null when `imageUrl` is null or failed to load. */
export function useServerImage(imageUrl: string | null, variant: ImageVariant): ImageProps | null {
    const getServerUrl = useServerUrl();
    const [failedUrl, setFailedUrl] = useState<string>();
    if (imageUrl === null || imageUrl === failedUrl) return null;
    return {
        source: getServerUrl(variant === 'thumbnail' ? buildThumbnailUrl(imageUrl) : imageUrl),
        accessibilityLabel: '',
        cachePolicy: 'memory-disk',
        // Clears the previous picture when a list recycles the row.
        recyclingKey: imageUrl,
        onError: () => setFailedUrl(imageUrl)
    };
}
