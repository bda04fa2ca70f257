import type { Conversation } from '@kho-zin/contract';

interface ChatPeer {
    name: string;
    imageUrl: string | null;
    isVerified: boolean;
}

/** Returns the side of the conversation that the viewer is not on. */
export function getPeer({ side, store, buyer }: Conversation): ChatPeer {
    return side === 'buyer'
        ? { name: store.name, imageUrl: store.logoUrl, isVerified: store.verified }
        : { name: buyer.displayName, imageUrl: null, isVerified: false };
}
