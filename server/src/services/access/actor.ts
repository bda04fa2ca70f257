import type { PartnerRole, StoreRole, Tier } from '@kho-zin/contract';

/** The signed-in caller, read from the database on every request and socket event. */
export interface Actor {
    userId: string;
    sessionId: string;
    displayName: string;
    tier: Tier;
    isAdmin: boolean;
    isDeletionPending: boolean;
    /** Null until the store is verified. A suspended store keeps its staff, who finish its open orders. */
    store: { id: string; role: StoreRole } | null;
    /** Null until the partner is certified. */
    partner: { id: string; role: PartnerRole; isSuspended: boolean } | null;
}

export interface StaffActor extends Actor {
    store: NonNullable<Actor['store']>;
}

export interface PartnerActor extends Actor {
    partner: NonNullable<Actor['partner']>;
}

interface ActorsByAccessLevel {
    public: Actor | null;
    user: Actor;
    staff: StaffActor;
    storeOwner: StaffActor;
    partner: PartnerActor;
    partnerOwner: PartnerActor;
    admin: Actor;
}

export type ActorFor<Level extends keyof ActorsByAccessLevel> = ActorsByAccessLevel[Level];

export function getViewerTier(actor: Actor | null): Tier {
    return actor?.tier ?? 'RETAIL';
}
