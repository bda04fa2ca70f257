import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';
import type { FileContent } from '../services/files';

export async function sendFile(response: Response, file: FileContent): Promise<void> {
    if (file.name) response.attachment(file.name);
    response.type(file.contentType);
    if (file.isPublic) {
        // A file id never changes its content.
        response.setHeader('Cache-Control', 'public, max-age=31536000, immutable');
        response.setHeader('Cross-Origin-Resource-Policy', 'cross-origin');
    }
    if (Buffer.isBuffer(file.content)) response.send(file.content);
    else await pipeline(file.content, response);
}
