import { clientEvents } from '@kho-zin/contract';
import { ROUTE_HANDLERS } from '../../src/controllers';
import { connectSocket } from '../support';
import { joinConversation } from '../support/chat';
import { confirmOrder } from '../support/orders';
import { ROUTE_CASES } from './cases';
import { SOCKET_CASES } from './cases/sockets';
import { BUYER_OR_STORE, EVERYONE, ORDER_PARTIES, type Role } from './route-case';
import { setUpRouteSuite } from './route-suite';

const suite = setUpRouteSuite();

/** Returns "allowed", "refused", or a description of what went wrong. */
async function getOutcome(routeCase: (typeof ROUTE_CASES)[number], role: Role) {
    const { route, buildRequest, refusalCodes = [], ignoresOtherRoles } = routeCase;
    const { fixture, snapshot } = suite;
    const caller = fixture.callers[role];
    const { ok, status, body } = await caller.send(route, buildRequest?.(fixture, caller));
    const changedTables = route.method === 'GET' ? [] : await snapshot.restore();
    if (ok && ignoresOtherRoles && changedTables.length === 0) return 'refused';

    const replyText = Buffer.isBuffer(body) ? '' : JSON.stringify(body);
    const leakedValue = fixture.privateValues.find((value) => replyText.includes(value));
    if (ok) return leakedValue && !ORDER_PARTIES.includes(role) ? `leaked ${leakedValue} in ${replyText}` : 'allowed';
    if (changedTables.length > 0) return `refused after changing ${changedTables}`;
    const expectedCodes = [role === 'guest' ? 'unauthenticated' : 'forbidden', ...refusalCodes];
    return expectedCodes.includes(body.error.code) ? 'refused' : `${status} ${body.error.code}: ${body.error.message}`;
}

async function expectOutcomes(allowedRoles: readonly Role[], getRoleOutcome: (role: Role) => Promise<string>) {
    const outcomes: Record<string, string> = {};
    for (const role of EVERYONE) outcomes[role] = await getRoleOutcome(role);
    expect(outcomes).toEqual(
        Object.fromEntries(EVERYONE.map((role) => [role, allowedRoles.includes(role) ? 'allowed' : 'refused']))
    );
}

describe('routes', () => {
    test('the table has a case for every route that the server mounts', () => {
        const coveredRoutes = new Set(ROUTE_CASES.map(({ route }) => route));
        const uncoveredHandlers = ROUTE_HANDLERS.filter(({ route }) => !coveredRoutes.has(route));
        expect(uncoveredHandlers.map(({ route }) => `${route.method} ${route.path}`)).toEqual([]);
    });

    test.each(ROUTE_CASES)('$title serves only its roles', (routeCase) =>
        expectOutcomes(routeCase.allowed, (role) => getOutcome(routeCase, role))
    );
});

describe('sockets', () => {
    const connections = {} as Record<Role, Awaited<ReturnType<typeof connectSocket>>>;

    beforeEach(async () => {
        for (const role of EVERYONE) connections[role] = await connectSocket(suite.server, suite.fixture.users[role]);
    });
    afterEach(() => Object.values(connections).forEach(({ socket }) => socket.disconnect()));

    function expectRecipients(eventName: string, roles: readonly Role[]) {
        return expectOutcomes(roles, async (role) => {
            // An acknowledgement arrives after every event that was emitted before it.
            await connections[role].socket.emitWithAck('stock.watch', { skus: [] });
            return connections[role].getPayloads(eventName).length > 0 ? 'allowed' : 'refused';
        });
    }

    test('the table has a case for every client event', () => {
        expect(SOCKET_CASES.map(({ name }) => name).sort()).toEqual(Object.keys(clientEvents).sort());
    });

    test.each(SOCKET_CASES)('$name serves only its roles', ({ name, allowed, buildPayload }) =>
        expectOutcomes(allowed, async (role) => {
            const { error } = await connections[role].socket.emitWithAck(name, buildPayload(suite.fixture));
            if (!error) return 'allowed';
            return error.code === (role === 'guest' ? 'unauthenticated' : 'forbidden') ? 'refused' : error.code;
        })
    );

    test('a message reaches only the buyer and the store', async () => {
        const { users, conversation } = suite.fixture;
        await (await joinConversation(suite.server, users.buyer, conversation.id)).sendMessage('Còn hàng không?');
        await expectRecipients('message.new', BUYER_OR_STORE);
    });

    test('an order change reaches only the buyer, the store and admins', async () => {
        await confirmOrder(suite.fixture.users.staff, suite.fixture.orders.unconfirmed);
        await expectRecipients('order.status', ORDER_PARTIES);
    });
});
