import type { KeyValueStorage } from '../../stores/accountStorage';

// Android's AsyncStorage cannot read a large value back.
const MAX_VALUE_BYTES = 500_000;
// Bounds the size of the index, which is rewritten with every entry.
const MAX_ENTRY_COUNT = 300;

/** The size in bytes of each entry by key, least recently written first. */
type SizeIndex = Map<string, number>;

function evictOldestKeys(index: SizeIndex, maxTotalBytes: number): string[] {
    let totalBytes = [...index.values()].reduce((sum, byteCount) => sum + byteCount, 0);
    const evictedKeys: string[] = [];
    for (const [key, byteCount] of index) {
        if (totalBytes <= maxTotalBytes && index.size <= MAX_ENTRY_COUNT) break;
        index.delete(key);
        totalBytes -= byteCount;
        evictedKeys.push(key);
    }
    return evictedKeys;
}

/** Wraps `storage` so that it skips oversized values and evicts the oldest entries beyond `maxTotalBytes`. */
export function createBoundedStorage(
    storage: KeyValueStorage,
    indexKey: string,
    maxTotalBytes: number
): KeyValueStorage {
    const loadedIndex: Promise<SizeIndex> = storage
        .getItem(indexKey)
        .then((json) => new Map(JSON.parse(json ?? '[]') as [string, number][]));

    async function removeItem(key: string): Promise<void> {
        (await loadedIndex).delete(key);
        await storage.removeItem(key);
    }

    async function setItem(key: string, value: string): Promise<void> {
        const byteCount = new TextEncoder().encode(key + value).length;
        if (byteCount > MAX_VALUE_BYTES) return removeItem(key);

        const index = await loadedIndex;
        index.delete(key);
        index.set(key, byteCount);
        await Promise.all(evictOldestKeys(index, maxTotalBytes).map(storage.removeItem));
        // The index goes first, so that an interrupted write leaves no entry that eviction cannot find.
        await storage.setItem(indexKey, JSON.stringify([...index]));
        if (index.has(key)) await storage.setItem(key, value);
    }

    return { getItem: storage.getItem, setItem, removeItem };
}
