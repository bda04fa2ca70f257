import { setTimeout } from 'node:timers/promises';
import { findListingStoreIds } from '../services/catalog';
import { emitToAudience } from './rooms';
import type { RealtimeFeature } from './socket-handler';

const COALESCING_INTERVAL_MS = 300;

/** Tells admins, and the staff of each affected store, to refetch their listing tables. */
export const registerCatalogRealtime: RealtimeFeature = ({ db, events }, io) => {
    /** A null entry stands for a change too large to name its listings. */
    const pendingChanges: (string[] | null)[] = [];

    async function announceChange(skus: string[] | null): Promise<void> {
        const isAlreadyScheduled = pendingChanges.length > 0;
        pendingChanges.push(skus);
        if (isAlreadyScheduled) return;

        await setTimeout(COALESCING_INTERVAL_MS, undefined, { ref: false });
        const changes = pendingChanges.splice(0);
        if (io.sockets.sockets.size === 0) return;

        emitToAudience(io, { admins: true }, 'data.changed', { topic: 'catalog' });
        const changedSkus = changes.includes(null) ? undefined : changes.flatMap((change) => change ?? []);
        for (const storeId of await findListingStoreIds(db, changedSkus)) {
            emitToAudience(io, { storeId }, 'data.changed', { topic: 'catalog' });
        }
    }

    events.subscribe('listings.changed', ({ skus }) => announceChange(skus));
    events.subscribe('catalog.changed', () => announceChange(null));
    return [];
};
