import type { ChatMessage, ServerEventPayload, Tier } from '@kho-zin/contract';

/** The events of one conversation. */
export type ChatEvent =
    /** `pricesByTier` accompanies a product card and never leaves the servers. */
    | { type: 'message.created'; message: ChatMessage; pricesByTier?: Record<Tier, number> }
    | ({ type: 'conversation.read' } & ServerEventPayload<'conversation.read'>)
    | ({ type: 'conversation.typing' } & ServerEventPayload<'conversation.typing'>)
    | ({ type: 'conversation.changed' } & ServerEventPayload<'conversation.changed'>);
