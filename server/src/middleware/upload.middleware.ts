import { promisify } from 'node:util';
import { BYTES_PER_MEGABYTE } from '@kho-zin/contract';
import type { Request, Response } from 'express';
import multer from 'multer';
import { AppError } from '../errors';
import type { UploadedFile } from '../services/files';

const MAX_FIELD_COUNT = 30;
const MAX_FIELD_BYTES = 16 * 1024;
const MAX_FILE_NAME_LENGTH = 150;

function createSizeError(maxBytes: number): AppError {
    return new AppError('file_too_large', `file exceeds ${maxBytes} bytes.`, {
        maxMegabytes: maxBytes / BYTES_PER_MEGABYTE
    });
}

/** Reads the multipart part named `file` into memory, and the text parts into `request.body`. */
export async function readUpload(request: Request, response: Response, maxBytes: number): Promise<UploadedFile> {
    if (Number(request.get('Content-Length')) > maxBytes + MAX_FIELD_COUNT * MAX_FIELD_BYTES)
        throw createSizeError(maxBytes);
    const limits = { fileSize: maxBytes, files: 1, fields: MAX_FIELD_COUNT, fieldSize: MAX_FIELD_BYTES };
    try {
        await promisify(multer({ limits, defParamCharset: 'utf8' }).single('file'))(request, response);
    } catch (error) {
        if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') throw createSizeError(maxBytes);
        throw new AppError(
            'malformed_request',
            'The body must be multipart/form-data with one file part named "file".'
        );
    }
    if (!request.file) throw new AppError('file_required', 'The multipart part "file" is missing.');
    const nameCharacters = [...request.file.originalname.normalize('NFC').replace(/\p{C}/gu, '')];
    return { bytes: request.file.buffer, name: nameCharacters.slice(-MAX_FILE_NAME_LENGTH).join('') };
}
