import { MAX_IMAGE_PIXELS } from '@kho-zin/contract';
import { AppError } from '../../errors';

const DEFAULT_MAX_DIMENSION = 1600;
const THUMBNAIL_DIMENSION = 400;
const RASTER_FORMATS = ['jpeg', 'png', 'webp'];

export interface ImageEncodingOptions {
    /** `photo` becomes JPEG; `artwork` becomes WebP, which keeps transparency. */
    kind: 'photo' | 'artwork';
    maxDimension?: number;
    /** Accepts SVG input, which is stored only as a raster. */
    allowSvg?: boolean;
}

export interface EncodedImage {
    bytes: Buffer;
    thumbnailBytes: Buffer;
    contentType: string;
    /** The format of the input, such as `png` or `svg`. */
    sourceFormat: string;
    width: number;
    height: number;
}

/**
 * Checks the image type by content and re-encodes it, which drops all metadata, including the location.
 * It is CPU-bound, so call it before opening a transaction.
 */
export async function encodeImage(
    input: Buffer,
    { kind, maxDimension = DEFAULT_MAX_DIMENSION, allowSvg = false }: ImageEncodingOptions
): Promise<EncodedImage> {
    // Loaded on first use: libvips adds tens of megabytes to the process.
    const { default: sharp } = await import('sharp');
    const allowedFormats = allowSvg ? [...RASTER_FORMATS, 'svg'] : RASTER_FORMATS;
    const formats = allowedFormats.join(', ').toUpperCase();
    const invalidImageError = new AppError('invalid_image', `file is not a complete image in one of: ${formats}.`, {
        formats
    });

    try {
        const { format, width, height } = await sharp(input, { limitInputPixels: false }).metadata();
        if (!allowedFormats.includes(format)) throw invalidImageError;
        if (width * height > MAX_IMAGE_PIXELS) {
            throw new AppError('image_too_large', `The ${width}x${height} image exceeds ${MAX_IMAGE_PIXELS} pixels.`, {
                maxMegapixels: MAX_IMAGE_PIXELS / 1e6
            });
        }
        const resized = sharp(input)
            .autoOrient()
            .resize(maxDimension, maxDimension, { fit: 'inside', withoutEnlargement: format !== 'svg' });
        const encoder =
            kind === 'photo'
                ? resized.flatten({ background: 'white' }).jpeg({ quality: 82 })
                : resized.webp({ quality: 86, effort: 2 });
        const { data, info } = await encoder.toBuffer({ resolveWithObject: true });
        const thumbnailBytes = await sharp(data)
            .resize(THUMBNAIL_DIMENSION, THUMBNAIL_DIMENSION, { fit: 'inside', withoutEnlargement: true })
            .toBuffer();
        return {
            bytes: data,
            thumbnailBytes,
            contentType: `image/${info.format}`,
            sourceFormat: format,
            width: info.width,
            height: info.height
        };
    } catch (error) {
        throw error instanceof AppError ? error : invalidImageError;
    }
}
