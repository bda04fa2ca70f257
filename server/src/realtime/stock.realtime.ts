import { TIERS, type ListingOffer, type Tier } from '@kho-zin/contract';
import type { Database } from '../db';
import { getViewerTier } from '../services/access';
import { findProductSummaries } from '../services/listings';
import { createCoalescedTask } from './coalesced-task';
import { handleSocketEvent, type ClientSocket, type RealtimeFeature } from './socket-handler';
import { StockWatchers } from './stock-watchers';

const UPDATE_DELAY_MS = 100;

async function findOffers(db: Database, skus: string[], tier: Tier): Promise<ListingOffer[]> {
    if (skus.length === 0) return [];
    const products = await findProductSummaries(db, skus, tier);
    return products.map(({ sku, price, retailPrice, stock }) => ({ sku, price, retailPrice, stock }));
}

/** Runs one query for each tier that watches any of `skus`. */
async function emitStockUpdates(db: Database, watchers: StockWatchers, skus: string[]): Promise<void> {
    for (const tier of TIERS) {
        const getSockets = (sku: string): ClientSocket[] =>
            watchers.getSockets(sku).filter((socket) => getViewerTier(socket.data.actor) === tier);
        const tierSkus = skus.filter((sku) => getSockets(sku).length > 0);
        for (const offer of await findOffers(db, tierSkus, tier)) {
            for (const socket of getSockets(offer.sku)) {
                if (watchers.recordOffer(socket, offer)) socket.emit('stock.update', offer);
            }
        }
    }
}

export const registerStockRealtime: RealtimeFeature = ({ db, events, logger }, io) => {
    const watchers = new StockWatchers();
    const changedSkus = new Set<string>();

    const requestUpdates = createCoalescedTask(io, logger, UPDATE_DELAY_MS, async () => {
        const skus = [...changedSkus];
        changedSkus.clear();
        try {
            await emitStockUpdates(db, watchers, skus);
        } catch (error) {
            markChanged(skus);
            throw error;
        }
    });

    function markChanged(skus: Iterable<string>): void {
        for (const sku of skus) {
            if (watchers.isWatched(sku)) changedSkus.add(sku);
        }
        if (changedSkus.size > 0) requestUpdates();
    }

    events.subscribe('listings.changed', ({ skus }) => markChanged(skus));
    events.subscribe('catalog.changed', () => markChanged(watchers.getWatchedSkus()));
    io.on('connection', (socket) => {
        watchers.addUnfilteredSocket(socket);
        socket.once('disconnect', () => watchers.replaceSkus(socket, []));
    });

    return [
        handleSocketEvent('stock.watch', async ({ socket, actor, payload }) => {
            // A queued event can outlive its socket, which would then never be removed.
            if (!socket.connected) return { offers: [] };
            const offers = await findOffers(db, watchers.replaceSkus(socket, payload.skus), getViewerTier(actor));
            return { offers: offers.filter((offer) => watchers.recordFirstOffer(socket, offer)) };
        })
    ];
};
