import type { Readable } from 'node:stream';
import type { ImageVariant } from '@kho-zin/contract';
import { runInTransaction, type Context } from '../../context';
import { createId } from '../../db';
import { requireFound } from '../../errors';
import {
    deleteFileRecords,
    deleteFileRemoval,
    insertFile,
    insertFileRemoval,
    selectFile,
    takeFileRemovals
} from './files.repository';
import type { EncodedImage } from './image-encoding';

const REMOVAL_BATCH_SIZE = 200;

export interface UploadedFile {
    bytes: Buffer;
    name: string;
}

/** The result of a route whose response is `file`. */
export interface FileContent {
    content: Buffer | Readable;
    contentType: string;
    /** Makes the response a download with this file name. */
    name?: string | null;
    isPublic?: boolean;
}

export interface FileAttributes {
    /** A public file is served to anyone at its media URL; a private one only by the route of the record that owns it. */
    isPublic: boolean;
    /** The user whose erasure removes the file; null for a file of a store or the platform. */
    ownerId: string | null;
    name?: string;
}

type StorableFile = Pick<EncodedImage, 'bytes' | 'contentType'> & Partial<EncodedImage>;

function getStorageKey(fileId: string, variant: ImageVariant): string {
    return `${variant}-${fileId}`;
}

async function removeStoredBytes({ files }: Context, fileIds: string[]): Promise<void> {
    for (const fileId of fileIds) {
        await files.remove(getStorageKey(fileId, 'original'));
        await files.remove(getStorageKey(fileId, 'thumbnail'));
    }
}

/** Stores a file whose content the caller has checked, and returns its id. A rollback removes the bytes. */
export function storeFile(
    context: Context,
    { bytes, thumbnailBytes, contentType, width, height }: StorableFile,
    attributes: FileAttributes
): Promise<string> {
    return runInTransaction(context, async (context) => {
        const id = createId();
        // The removal is scheduled outside the transaction and cancelled inside it, so it survives only a failure.
        await insertFileRemoval(context.auxiliaryPool, id);
        await deleteFileRemoval(context.db, id);
        context.transaction?.afterRollback.push(() => removeStoredBytes(context, [id]));
        await context.files.write(getStorageKey(id, 'original'), bytes);
        if (thumbnailBytes) await context.files.write(getStorageKey(id, 'thumbnail'), thumbnailBytes);
        await insertFile(context.db, {
            ...attributes,
            id,
            contentType,
            width,
            height,
            byteSize: bytes.length,
            createdAt: context.clock.now()
        });
        return id;
    });
}

/** Deletes the records now and the bytes after the commit. */
export async function deleteFiles(context: Context, fileIds: string[]): Promise<void> {
    if (fileIds.length === 0) return;
    await runInTransaction(context, async (context) => {
        await deleteFileRecords(context.db, fileIds);
        context.transaction?.afterCommit.push(() => removeStoredBytes(context, fileIds));
    });
}

/** Repeats the removals that a crash or a storage error may have interrupted, and returns their number. */
export async function removeOrphanedFiles(context: Context): Promise<number> {
    let removedCount = 0;
    let batchSize: number;
    do {
        batchSize = await runInTransaction(context, async (context) => {
            const fileIds = await takeFileRemovals(context.db, REMOVAL_BATCH_SIZE);
            await removeStoredBytes(context, fileIds);
            return fileIds.length;
        });
        removedCount += batchSize;
    } while (batchSize === REMOVAL_BATCH_SIZE);
    return removedCount;
}

async function readStoredFile(
    context: Context,
    fileId: string,
    variant: ImageVariant,
    isPublic: boolean
): Promise<FileContent & { content: Buffer }> {
    const records = await selectFile(context.db, { fileId });
    const { width, ...file } = requireFound(
        records.find((record) => record.isPublic === isPublic),
        `File ${fileId}`
    );
    const isImage = width !== null;
    return { ...file, content: await context.files.read(getStorageKey(fileId, isImage ? variant : 'original')) };
}

/** The caller must first check access to the record that owns the file. */
export function readPrivateFile(
    context: Context,
    fileId: string,
    variant: ImageVariant = 'original'
): Promise<FileContent & { content: Buffer }> {
    return readStoredFile(context, fileId, variant, false);
}

export function readPublicImage(context: Context, fileId: string, variant: ImageVariant): Promise<FileContent> {
    return readStoredFile(context, fileId, variant, true);
}
