import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

export async function waitUntil(isSatisfied: () => unknown, description: string, timeoutMs = 20_000) {
    const deadline = Date.now() + timeoutMs;
    while (!(await isSatisfied())) {
        if (Date.now() > deadline) throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}.`);
        await delay(POLL_INTERVAL_MS);
    }
}
