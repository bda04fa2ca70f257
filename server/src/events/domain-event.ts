import type { DataTopic, OrderStatus, UserNotification } from '@kho-zin/contract';
import type { ChatEvent } from './chat-event';

/** The sockets that receive an event. */
export interface Audience {
    userIds?: string[];
    storeId?: string;
    admins?: boolean;
}

/** A committed change, delivered to every server process. Events are JSON, and losing one loses no data. */
export type DomainEvent =
    | { type: 'listings.changed'; skus: string[] }
    /** Too many listings changed to name them: an import, a bulk edit or a store's suspension. */
    | { type: 'catalog.changed' }
    | { type: 'order.changed'; orderId: string; buyerId: string | null; storeId: string; status: OrderStatus }
    | { type: 'notification.created'; userId: string; notification: UserNotification }
    /** A notification waits for its mail job to be queued. */
    | { type: 'mail.pending' }
    | { type: 'data.changed'; topic: DataTopic; audience: Audience }
    /** The users' memberships, tier or suspension changed, so their sockets must authenticate again. */
    | { type: 'access.changed'; userIds: string[] }
    | { type: 'sessions.ended'; sessionIds: string[] }
    | { type: 'cache.invalidated'; name: string }
    /** This process may have missed events: it was cut off from the others, or one of them died. */
    | { type: 'events.missed' }
    /** Every store that has a member connected to that process. */
    | { type: 'presence.announced'; processId: string; storeIds: string[] }
    | (ChatEvent & { audience: Audience });

export type DomainEventOf<Type extends DomainEvent['type']> = Extract<DomainEvent, { type: Type }>;

export interface EventBus {
    /** Inside a transaction, the event leaves only after the commit. */
    publish(event: DomainEvent): void;
    subscribe<Type extends DomainEvent['type']>(type: Type, listener: (event: DomainEventOf<Type>) => unknown): void;
}
