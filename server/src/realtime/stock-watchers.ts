import type { ListingOffer } from '@kho-zin/contract';
import type { ClientSocket } from './socket-handler';

/** Which of this process's sockets watch which SKUs, and the offer that each was told last. */
export class StockWatchers {
    private readonly socketsBySku = new Map<string, Set<ClientSocket>>();
    private readonly offersBySocket = new WeakMap<ClientSocket, Map<string, ListingOffer | undefined>>();
    /** Sockets that have not named any SKUs, and so watch all of them. */
    private readonly unfilteredSockets = new Set<ClientSocket>();

    addUnfilteredSocket(socket: ClientSocket): void {
        this.unfilteredSockets.add(socket);
    }

    isWatched(sku: string): boolean {
        return this.unfilteredSockets.size > 0 || this.socketsBySku.has(sku);
    }

    getWatchedSkus(): Iterable<string> {
        return this.socketsBySku.keys();
    }

    getSockets(sku: string): ClientSocket[] {
        return [...this.unfilteredSockets, ...(this.socketsBySku.get(sku) ?? [])];
    }

    /** Replaces the SKUs that `socket` watches, and returns those whose offer it has not been told. */
    replaceSkus(socket: ClientSocket, skus: string[]): string[] {
        this.unfilteredSockets.delete(socket);
        const previousOffers = this.offersBySocket.get(socket);
        const offers = new Map(skus.map((sku) => [sku, previousOffers?.get(sku)]));
        for (const sku of previousOffers?.keys() ?? []) {
            if (!offers.has(sku)) this.removeWatcher(sku, socket);
        }
        for (const sku of offers.keys()) {
            this.socketsBySku.set(sku, (this.socketsBySku.get(sku) ?? new Set<ClientSocket>()).add(socket));
        }
        this.offersBySocket.set(socket, offers);
        return [...offers.keys()].filter((sku) => !offers.get(sku));
    }

    /** Returns true when `socket` watches the SKU and `offer` differs from what it was told last. */
    recordOffer(socket: ClientSocket, offer: ListingOffer): boolean {
        if (this.unfilteredSockets.has(socket)) return true;
        const offers = this.offersBySocket.get(socket);
        if (!offers?.has(offer.sku)) return false;
        const previous = offers.get(offer.sku);
        offers.set(offer.sku, offer);
        return (
            previous?.price !== offer.price ||
            previous.retailPrice !== offer.retailPrice ||
            previous.stock !== offer.stock
        );
    }

    /** Returns false when an update, which is at least as recent, reached `socket` while `offer` was being read. */
    recordFirstOffer(socket: ClientSocket, offer: ListingOffer): boolean {
        return !this.offersBySocket.get(socket)?.get(offer.sku) && this.recordOffer(socket, offer);
    }

    private removeWatcher(sku: string, socket: ClientSocket): void {
        const sockets = this.socketsBySku.get(sku);
        sockets?.delete(socket);
        if (sockets?.size === 0) this.socketsBySku.delete(sku);
    }
}
