import { buildMediaUrl, type DiagramImage, type UploadedDiagramImage } from '@kho-zin/contract';
import { subDays } from 'date-fns/subDays';
import { runInTransaction, type Context } from '../../context';
import { deleteFiles, encodeImage, storeFile, type EncodedImage, type UploadedFile } from '../files';
import { insertDiagramImage, lockUnusedImages } from './images.repository';

const MAX_DRAWING_DIMENSION = 2400;
const UNUSED_IMAGE_RETENTION_DAYS = 7;

/** Also deletes the images that no diagram has used for a week. */
export function storeDiagramImage(context: Context, image: EncodedImage): Promise<DiagramImage> {
    return runInTransaction(context, async (context) => {
        const now = context.clock.now();
        await deleteFiles(context, await lockUnusedImages(context.db, subDays(now, UNUSED_IMAGE_RETENTION_DAYS)));
        const id = await storeFile(context, image, { isPublic: true, ownerId: null });
        await insertDiagramImage(context.db, id, now);
        return { id, url: buildMediaUrl(id), width: image.width, height: image.height };
    });
}

/** An SVG is rendered from memory, where the renderer has no base URL and so loads no file or network resource. */
export async function uploadDiagramImage(context: Context, { bytes }: UploadedFile): Promise<UploadedDiagramImage> {
    const encodedImage = await encodeImage(bytes, {
        kind: 'artwork',
        maxDimension: MAX_DRAWING_DIMENSION,
        allowSvg: true
    });
    const { detectSvgSpots } = await import('./svg-spots');
    const detectedSpots =
        encodedImage.sourceFormat === 'svg'
            ? detectSvgSpots(bytes.toString(), encodedImage.width / encodedImage.height)
            : [];
    return { image: await storeDiagramImage(context, encodedImage), detectedSpots };
}
