import type { SidebarEntry } from './panel-area';
import { SIDEBAR_ENTRIES } from './registry';

export interface Queue extends Required<Pick<SidebarEntry, 'label' | 'icon' | 'path' | 'queueLabel' | 'queuePath'>> {
    /** Undefined until it has loaded. */
    count: number | undefined;
}

const QUEUE_ENTRIES = SIDEBAR_ENTRIES.filter((entry) => entry.useQueueCount);

/** Returns every work queue with its live count, in sidebar order. */
export function useQueues(): Queue[] {
    // QUEUE_ENTRIES is constant, so the hooks run in the same order on every render.
    return QUEUE_ENTRIES.map((entry) => ({
        queueLabel: 'mục chờ xử lý',
        queuePath: entry.path,
        ...entry,
        count: entry.useQueueCount?.()
    }));
}
