import type { Context } from '../context';
import type { EventBus } from './domain-event';

export type ProcessCaches = Map<string, Promise<unknown>>;

export function createProcessCaches(events: EventBus): ProcessCaches {
    const caches: ProcessCaches = new Map();
    events.subscribe('cache.invalidated', ({ name }) => {
        for (const key of caches.keys()) {
            if (key === name || key.startsWith(`${name}/`)) caches.delete(key);
        }
    });
    events.subscribe('events.missed', () => caches.clear());
    return caches;
}

/**
 * Returns a small, rarely changing value from this process's memory, loading it on first use.
 * Writers call `invalidateCache`. A transaction bypasses the cache, so that it reads its own writes.
 */
export function getCachedValue<Value>(context: Context, name: string, loadValue: () => Promise<Value>): Promise<Value> {
    if (context.transaction) return loadValue();
    let value = context.caches.get(name) as Promise<Value> | undefined;
    if (!value) {
        value = loadValue();
        context.caches.set(name, value);
        value.catch(() => context.caches.delete(name));
    }
    return value;
}

/** Drops the cached value, and those named `name/…`, in every process, after the current transaction commits. */
export function invalidateCache(context: Context, name: string): void {
    context.events.publish({ type: 'cache.invalidated', name });
}
