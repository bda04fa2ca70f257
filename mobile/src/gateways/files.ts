import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const MAX_PHOTO_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** A file on this device, as an upload route takes it in `file`. */
export interface LocalFile {
    uri: string;
    name: string;
    mimeType: string;
}

export interface LocalPhoto extends LocalFile {
    width: number;
    height: number;
}

export interface LocalDocument extends LocalFile {
    byteCount: number;
}

export type PhotoSource = 'camera' | 'library';

export interface FileGateway {
    /** Resolves to whether the camera may be used. The system's photo library picker needs no permission. */
    requestCameraPermission: () => Promise<boolean>;
    /** Resolves to downscaled JPEG files, or to an empty array when the user cancels. */
    pickPhotos: (source: PhotoSource, maxCount: number) => Promise<LocalPhoto[]>;
    /** Resolves to null when the user cancels. */
    pickDocument: (mimeTypes: string[]) => Promise<LocalDocument | null>;
    appendFilePart: (form: FormData, fieldName: string, file: LocalFile) => Promise<void>;
}

async function convertToJpeg(asset: ImagePicker.ImagePickerAsset): Promise<LocalPhoto> {
    const context = ImageManipulator.manipulate(asset.uri);
    const longEdge = asset.width >= asset.height ? 'width' : 'height';
    if (asset[longEdge] > MAX_PHOTO_EDGE_PIXELS) context.resize({ [longEdge]: MAX_PHOTO_EDGE_PIXELS });

    const image = await context.renderAsync();
    const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    context.release();
    image.release();
    return { uri, width, height, name: 'photo.jpg', mimeType: 'image/jpeg' };
}

export const deviceFiles: FileGateway = {
    requestCameraPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,

    async pickPhotos(source, maxCount) {
        const { assets } = await (source === 'camera'
            ? ImagePicker.launchCameraAsync({ mediaTypes: 'images' })
            : ImagePicker.launchImageLibraryAsync({
                  mediaTypes: 'images',
                  allowsMultipleSelection: maxCount > 1,
                  selectionLimit: maxCount
              }));

        // Sequential, so that only one full-size bitmap is in memory. Older Android pickers ignore `selectionLimit`.
        const photos: LocalPhoto[] = [];
        for (const asset of assets?.slice(0, maxCount) ?? []) photos.push(await convertToJpeg(asset));
        return photos;
    },

    async pickDocument(mimeTypes) {
        const asset = (await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true })).assets?.[0];
        if (!asset) return null;
        const file = new File(asset.uri);
        return { uri: file.uri, name: asset.name, mimeType: asset.mimeType ?? file.type, byteCount: file.size };
    },

    async appendFilePart(form, fieldName, { uri, name, mimeType }) {
        // React Native's FormData streams the file at `uri`; the DOM typings know only Blob parts.
        form.append(fieldName, { uri, name, type: mimeType } as unknown as Blob);
    }
};
