import { MAX_WATCHED_SKUS, type ListingOffer } from '@kho-zin/contract';
import type { Query, QueryCache, QueryCacheNotifyEvent } from '@tanstack/react-query';
import { applyOffers, collectOfferSkus } from '../../utils/listingOffers';
import type { RealtimeClient } from './RealtimeClient';

const UPDATE_DELAY_MS = 200;
const RETRY_DELAY_MS = 10_000;
/** A reply that arrives this soon after an offer may have been read before it. */
const REPLY_LAG_MS = 2000;

/** Over the limit, the latest queries and the last pages of a list win, because those are on screen. */
function collectActiveSkus(queryCache: QueryCache): string[] {
    const skus = queryCache
        .findAll({ type: 'active' })
        .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
        .flatMap((query) => collectOfferSkus(query.state.data).reverse());
    return [...new Set(skus)].slice(0, MAX_WATCHED_SKUS);
}

function patchQuery(query: Query, offers: ListingOffer[]): void {
    if (offers.length === 0) return;
    const data = applyOffers(query.state.data, new Map(offers.map((offer) => [offer.sku, offer])));
    // `setQueryData` would also mark the rest of the reply as fresh.
    if (data !== query.state.data) query.setState({ data });
}

function canChangeActiveSkus(event: QueryCacheNotifyEvent): boolean {
    if (event.type === 'updated') return event.action.type === 'success';
    return event.type === 'observerAdded' || event.type === 'observerRemoved';
}

/** Watches every listing in the active queries, and keeps its price and stock current in the whole cache. */
export class LiveStock {
    private readonly receivedOffers = new Map<string, { offer: ListingOffer; receivedAt: number }>();
    /** Undefined after a failed request, when the server's list is unknown. */
    private watchedSkus: Set<string> | undefined = new Set();
    private updateTimer: ReturnType<typeof setTimeout> | undefined;
    private isStopped = false;

    constructor(
        private readonly queryCache: QueryCache,
        private readonly realtime: RealtimeClient
    ) {}

    /** Runs until the returned function is called. */
    start(): () => void {
        const subscriptions = [
            this.queryCache.subscribe((event) => canChangeActiveSkus(event) && this.scheduleUpdate()),
            this.realtime.onEvent('stock.update', (offer) => this.receiveOffers([offer])),
            this.realtime.onConnect(() => {
                // A new socket receives every update until it is sent a list, even an empty one.
                this.watchedSkus = undefined;
                this.receivedOffers.clear();
                this.scheduleUpdate();
            })
        ];
        const retryTimer = setInterval(() => !this.watchedSkus && this.scheduleUpdate(), RETRY_DELAY_MS);
        this.scheduleUpdate();

        return () => {
            this.isStopped = true;
            for (const unsubscribe of subscriptions) unsubscribe();
            clearInterval(retryTimer);
            clearTimeout(this.updateTimer);
        };
    }

    private scheduleUpdate(): void {
        this.updateTimer ??= setTimeout(() => {
            this.updateTimer = undefined;
            this.patchOutdatedQueries();
            void this.updateWatchedSkus();
        }, UPDATE_DELAY_MS);
    }

    private receiveOffers(offers: ListingOffer[]): void {
        for (const offer of offers) this.receivedOffers.set(offer.sku, { offer, receivedAt: Date.now() });
        // An import sends hundreds of updates at once, which then share one pass over the cache.
        if (offers.length > 0) this.scheduleUpdate();
    }

    /** Also covers a reply that was in flight during an update, and one that was restored from disk. */
    private patchOutdatedQueries(): void {
        for (const query of this.queryCache.getAll()) {
            const newerOffers = [...this.receivedOffers.values()]
                .filter(({ receivedAt }) => receivedAt > query.state.dataUpdatedAt - REPLY_LAG_MS)
                .map(({ offer }) => offer);
            patchQuery(query, newerOffers);
        }
    }

    private async updateWatchedSkus(): Promise<void> {
        const skus = collectActiveSkus(this.queryCache);
        if (skus.length === this.watchedSkus?.size && skus.every((sku) => this.watchedSkus?.has(sku))) return;

        this.watchedSkus = new Set(skus);
        for (const sku of this.receivedOffers.keys()) {
            if (!this.watchedSkus.has(sku)) this.receivedOffers.delete(sku);
        }
        try {
            const { offers } = await this.realtime.emit('stock.watch', { skus });
            if (!this.isStopped) this.receiveOffers(offers);
        } catch {
            this.watchedSkus = undefined;
        }
    }
}
