import { fork } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { MAX_IMAGE_PIXELS } from '@kho-zin/contract';
import pLimit from 'p-limit';
import { AppError } from '../../errors';

const WORKER_PATH = fileURLToPath(new URL('./pdf-rendering.worker.js', import.meta.url));
const WORKER_TIMEOUT_MS = 30_000;
const WORKER_HEAP_MEGABYTES = 512;
const MAX_CONCURRENT_WORKERS = 2;
const MAX_QUEUED_DOCUMENTS = 10;

const limitWorkers = pLimit(MAX_CONCURRENT_WORKERS);

export interface PageImage {
    /** JPEG. */
    bytes: Buffer;
    width: number;
    height: number;
}

type WorkerResult =
    | { outcome: 'rendered'; pages: PageImage[] }
    | { outcome: 'too_long'; pageCount: number }
    | { outcome: 'unreadable' | 'killed' };

// A child process keeps parsing off the event loop, can be killed at the timeout, and returns its memory on exit.
function runWorker(bytes: Buffer, maxPages: number): Promise<WorkerResult> {
    return new Promise((resolve, reject) => {
        const worker = fork(WORKER_PATH, {
            env: {},
            execArgv: [`--max-old-space-size=${WORKER_HEAP_MEGABYTES}`],
            serialization: 'advanced',
            stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
            timeout: WORKER_TIMEOUT_MS,
            killSignal: 'SIGKILL'
        });
        worker.once('message', (result: WorkerResult) => resolve(result));
        worker.on('error', reject);
        worker.once('close', (exitCode, signal) => {
            if (signal) resolve({ outcome: 'killed' });
            else reject(new Error(`The PDF worker exited with code ${exitCode} and no result.`));
        });
        worker.send({ bytes, maxPages, maxImagePixels: MAX_IMAGE_PIXELS });
    });
}

export async function renderPdfPages(bytes: Buffer, maxPages: number): Promise<PageImage[]> {
    if (limitWorkers.pendingCount >= MAX_QUEUED_DOCUMENTS) {
        throw new AppError('rate_limited', `${MAX_QUEUED_DOCUMENTS} PDFs are already queued for rendering.`);
    }
    const result = await limitWorkers(runWorker, bytes, maxPages);
    switch (result.outcome) {
        case 'rendered':
            return result.pages;
        case 'too_long':
            throw new AppError('document_too_long', `file has ${result.pageCount} pages; the limit is ${maxPages}.`, {
                pageCount: result.pageCount,
                maxPages
            });
        case 'killed':
            throw new AppError(
                'document_too_complex',
                `file could not be rendered within ${WORKER_TIMEOUT_MS} ms and ${WORKER_HEAP_MEGABYTES} MB of heap.`
            );
        case 'unreadable':
            throw new AppError('invalid_document', 'file is a damaged or password-protected PDF.');
    }
}
