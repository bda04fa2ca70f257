import type { ClientEventName } from '@kho-zin/contract';
import type { RouteFixture } from '../fixture';
import { BUYER_OR_STORE, EVERYONE, SIGNED_IN, type Role } from '../route-case';

interface SocketCase {
    name: ClientEventName;
    allowed: readonly Role[];
    buildPayload: (fixture: RouteFixture) => object;
}

export const SOCKET_CASES: SocketCase[] = [
    {
        name: 'message.send',
        allowed: BUYER_OR_STORE,
        buildPayload: ({ conversation, product }) => ({
            conversationId: conversation.id,
            clientId: 'message-1',
            text: 'Còn hàng không?',
            card: { type: 'product', sku: product.sku }
        })
    },
    {
        name: 'typing.send',
        allowed: BUYER_OR_STORE,
        buildPayload: ({ conversation }) => ({ conversationId: conversation.id })
    },
    { name: 'presence.watch', allowed: SIGNED_IN, buildPayload: () => ({}) },
    { name: 'stock.watch', allowed: EVERYONE, buildPayload: ({ product }) => ({ skus: [product.sku] }) }
];
