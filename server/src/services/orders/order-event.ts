import type { OrderEventParty, OrderEventType } from '@kho-zin/contract';

export interface EventAuthor {
    party: OrderEventParty;
    actorId: string | null;
}

export const SYSTEM_AUTHOR: EventAuthor = { party: 'system', actorId: null };

export interface NewOrderEvent extends EventAuthor {
    type: OrderEventType;
    id?: string;
    amount?: number;
    batchNumber?: number;
    note?: string;
}
