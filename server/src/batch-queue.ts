interface BatchQueueLimits {
    maxConcurrency: number;
    maxBatchSize: number;
}

interface QueueEntry<Item, Result> {
    item: Item;
    resolve(result: Result | undefined): void;
    reject(error: unknown): void;
}

/**
 * Returns a function that processes one item. An item starts at once while fewer than `maxConcurrency` batches are
 * running; otherwise it joins the next batch. `processBatch` returns one result per item, in the same order.
 */
export function createBatchQueue<Item, Result>(
    processBatch: (items: Item[]) => Promise<Result[]>,
    { maxConcurrency, maxBatchSize }: BatchQueueLimits
): (item: Item) => Promise<Result | undefined> {
    const waitingEntries: QueueEntry<Item, Result>[] = [];
    let workerCount = 0;

    async function drainQueue(): Promise<void> {
        workerCount += 1;
        while (waitingEntries.length > 0) {
            const entries = waitingEntries.splice(0, maxBatchSize);
            try {
                const results = await processBatch(entries.map((entry) => entry.item));
                entries.forEach((entry, index) => entry.resolve(results[index]));
            } catch (error) {
                for (const entry of entries) entry.reject(error);
            }
        }
        workerCount -= 1;
    }

    return (item) =>
        new Promise((resolve, reject) => {
            waitingEntries.push({ item, resolve, reject });
            if (workerCount < maxConcurrency) void drainQueue();
        });
}
