import type { Logger } from 'pino';
import type { Server } from 'socket.io';

const RETRY_DELAY_MS = 2000;

/**
 * Returns a function that requests a run of `task` after `delayMs`. Requests made meanwhile share that run, runs never
 * overlap, and a failed run is repeated. It stops with the server.
 */
export function createCoalescedTask(
    io: Server,
    logger: Logger,
    delayMs: number,
    task: () => Promise<unknown>
): () => void {
    let isRequested = false;
    let isBusy = false;

    function scheduleRun(runDelayMs: number): void {
        isBusy = true;
        setTimeout(runTask, runDelayMs).unref();
    }

    async function runTask(): Promise<void> {
        if (!io.httpServer.listening) return;
        isRequested = false;
        try {
            await task();
            isBusy = false;
            if (isRequested) scheduleRun(delayMs);
        } catch (error) {
            logger.warn({ error }, 'Coalesced task failed and will be retried');
            scheduleRun(RETRY_DELAY_MS);
        }
    }

    return () => {
        isRequested = true;
        if (!isBusy) scheduleRun(delayMs);
    };
}
