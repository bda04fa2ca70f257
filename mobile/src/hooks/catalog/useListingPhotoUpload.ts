import { catalogRoutes, MAX_LISTING_IMAGES } from '@kho-zin/contract';
import { useState } from 'react';
import type { PhotoSource } from '../../gateways/files';
import { useApiMutation } from '../useApiMutation';
import { usePhotoPicker } from '../usePhotoPicker';

export interface PhotoUploadControls {
    addPhotos: (source: PhotoSource) => Promise<void>;
    isUploading: boolean;
}

/** Uploads picked photos one by one, and appends each to `imageIds` as it arrives. */
export function useListingPhotoUpload(imageIds: string[], onChange: (imageIds: string[]) => void): PhotoUploadControls {
    const pickPhotos = usePhotoPicker();
    const upload = useApiMutation(catalogRoutes.uploadListingImage);
    const [isUploading, setIsUploading] = useState(false);

    async function addPhotos(source: PhotoSource): Promise<void> {
        const photos = await pickPhotos(source, MAX_LISTING_IMAGES - imageIds.length);
        const uploadedIds: string[] = [];
        setIsUploading(true);
        for (const file of photos) {
            // The mutation reports a failure in a toast.
            const image = await upload.mutateAsync({ file }).catch(() => undefined);
            if (!image) break;
            uploadedIds.push(image.id);
            onChange([...imageIds, ...uploadedIds]);
        }
        setIsUploading(false);
    }

    return { addPhotos, isUploading };
}
