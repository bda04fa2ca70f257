import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Request, Response } from 'express';

const MIN_COMPRESSED_BYTES = 1024;
const compressBytes = promisify(gzip);

/** Does without the `compression` middleware, which keeps every response in memory until a full garbage collection. */
export async function sendJson(request: Request, response: Response, value: unknown): Promise<void> {
    const body = Buffer.from(JSON.stringify(value));
    response.setHeader('Content-Type', 'application/json; charset=utf-8').vary('Accept-Encoding');
    if (body.length < MIN_COMPRESSED_BYTES || !request.acceptsEncodings('gzip')) {
        response.send(body);
        return;
    }
    const compressedBody = await compressBytes(body);
    response.setHeader('Content-Encoding', 'gzip').send(compressedBody);
}
