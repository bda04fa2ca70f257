import { setImmediate } from 'node:timers/promises';

const BATCH_SIZE = 1000;

/** Yields `items` in slices, and lets the event loop serve other requests between them. */
export async function* iterateBatches<Item>(items: Item[], batchSize: number = BATCH_SIZE): AsyncGenerator<Item[]> {
    for (let start = 0; start < items.length; start += batchSize) {
        yield items.slice(start, start + batchSize);
        await setImmediate();
    }
}
