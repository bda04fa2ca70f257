import { MAX_DOCUMENT_PAGES, type PagedDocument } from '@kho-zin/contract';
import { runInTransaction, type Context } from '../../context';
import { AppError, requireFound } from '../../errors';
import { deleteFiles, encodeImage, readPrivateFile, storeFile, type FileContent } from '../files';
import { findDocument, insertDocument, type DocumentRecord } from './documents.repository';
import { renderPdfPages, type PageImage } from './pdf-rendering';

// PDF readers accept up to this many bytes before the header, and some scanners write them.
const PDF_HEADER_SEARCH_BYTES = 1024;
const PRIVATE_FILE = { isPublic: false, ownerId: null };

export interface PreparedDocument {
    original: { bytes: Buffer; contentType: string };
    extension: string;
    pages: PageImage[];
}

async function encodePhoto(bytes: Buffer): Promise<PageImage> {
    try {
        const { thumbnailBytes, ...photo } = await encodeImage(bytes, { kind: 'photo' });
        return photo;
    } catch (error) {
        if (!(error instanceof AppError && error.code === 'invalid_image')) throw error;
        throw new AppError('invalid_document', 'file is neither a PDF nor a complete JPEG, PNG or WebP image.');
    }
}

/** Checks by content that `bytes` is a PDF or a photo, and renders its pages. Call it before opening a transaction. */
export async function prepareDocument(bytes: Buffer, maxPages: number = MAX_DOCUMENT_PAGES): Promise<PreparedDocument> {
    if (bytes.subarray(0, PDF_HEADER_SEARCH_BYTES).includes('%PDF-')) {
        const pages = await renderPdfPages(bytes, maxPages);
        return { original: { bytes, contentType: 'application/pdf' }, extension: 'pdf', pages };
    }
    const photo = await encodePhoto(bytes);
    return { original: { bytes: photo.bytes, contentType: 'image/jpeg' }, extension: 'jpg', pages: [photo] };
}

/** Stores the document privately and returns its id. `baseName` is its download name without the extension. */
export function storeDocument(context: Context, document: PreparedDocument, baseName: string): Promise<string> {
    return runInTransaction(context, async (context) => {
        const name = `${baseName}.${document.extension}`;
        const id = await storeFile(context, document.original, { ...PRIVATE_FILE, name });
        const pages: DocumentRecord['pages'] = [];
        for (const { bytes, width, height } of document.pages) {
            const fileId = await storeFile(context, { bytes, contentType: 'image/jpeg' }, PRIVATE_FILE);
            pages.push({ fileId, width, height });
        }
        await insertDocument(context.db, { id, name, pages });
        return id;
    });
}

async function getDocument({ db }: Context, documentId: string): Promise<DocumentRecord> {
    return requireFound(await findDocument(db, documentId), `Document ${documentId}`);
}

function getFileIds(document: DocumentRecord): string[] {
    return [document.id, ...document.pages.map((page) => page.fileId)];
}

/** `buildFileUrl` returns the URL of the owning record's route that calls `readDocumentFile`. */
export async function describeDocument(
    context: Context,
    documentId: string,
    buildFileUrl: (fileId: string) => string
): Promise<PagedDocument> {
    const { name, pages } = await getDocument(context, documentId);
    return {
        name,
        fileUrl: buildFileUrl(documentId),
        pages: pages.map(({ fileId, width, height }) => ({ url: buildFileUrl(fileId), width, height }))
    };
}

/** Reads the original or a page image. The caller must first check access to the record that owns the document. */
export async function readDocumentFile(context: Context, documentId: string, fileId: string): Promise<FileContent> {
    if (!getFileIds(await getDocument(context, documentId)).includes(fileId)) {
        throw new AppError('not_found', `File ${fileId} is not part of document ${documentId}.`);
    }
    return readPrivateFile(context, fileId);
}

export async function deleteDocument(context: Context, documentId: string): Promise<void> {
    await deleteFiles(context, getFileIds(await getDocument(context, documentId)));
}
