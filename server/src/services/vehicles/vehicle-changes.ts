import type { Context } from '../../context';
import { isConstraintViolation } from '../../db';
import { AppError } from '../../errors';
import { invalidateCache } from '../../events';
import type { Actor } from '../access';
import { recordAudit, type AuditRecord } from '../audit';
import { deleteFiles, encodeImage, storeFile, type EncodedImage, type UploadedFile } from '../files';
import { VEHICLES_CACHE } from './line-names.service';

const PICTURE_DIMENSION = 800;

export async function recordVehicleChange(
    context: Context,
    admin: Actor,
    record: Omit<AuditRecord, 'actorId'>
): Promise<void> {
    await recordAudit(context, { ...record, actorId: admin.userId });
    invalidateCache(context, VEHICLES_CACHE);
}

export function rethrowNameConflict(error: unknown): never {
    const isNameTaken = ['makers_name_key_key', 'model_lines_name_key_key'].some((constraint) =>
        isConstraintViolation(error, constraint)
    );
    throw isNameTaken
        ? new AppError('vehicle_name_taken', 'name is already used, ignoring case, accents and spaces.')
        : error;
}

export async function encodePicture(file: UploadedFile | null): Promise<EncodedImage | null> {
    return file && encodeImage(file.bytes, { kind: 'artwork', maxDimension: PICTURE_DIMENSION });
}

/** Deletes the previous picture and returns the file id of the new one. */
export async function replacePicture(
    context: Context,
    previousId: string | null,
    picture: EncodedImage | null
): Promise<string | null> {
    if (previousId) await deleteFiles(context, [previousId]);
    return picture && storeFile(context, picture, { isPublic: true, ownerId: null });
}
