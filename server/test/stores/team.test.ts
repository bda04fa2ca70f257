import { randomUUID } from 'node:crypto';
import {
    authRoutes,
    formatInvitationCode,
    INVITATION_LIFETIME_HOURS,
    MAX_OPEN_INVITATIONS,
    storeRoutes
} from '@kho-zin/contract';
import { addHours } from 'date-fns/addHours';
import { authenticateToken } from '../../src/services/auth';
import { createInvitation } from '../../src/services/invitations';
import { releaseStoreMembership, setStoreMemberRole } from '../../src/services/stores';
import { updateUser } from '../../src/services/users';
import {
    connectSocket,
    createAdmin,
    createStore,
    createStoreMember,
    createUser,
    setUpTestServer,
    waitUntil,
    type TestStore,
    type TestUser
} from '../support';
import { createStoreApplication } from '../support/store-applications';
import { getOwnStore, listNotifications } from './store-queries';

const server = setUpTestServer({ rateLimitFactor: 1 });
let store: TestStore;
let owner: TestUser;

beforeEach(async () => {
    store = await createStore(server);
    owner = store.owner;
});

/** Returns the error code, or undefined when the user joined. */
async function tryJoining(code: string, user?: TestUser) {
    const response = await (user ?? (await createUser(server))).send(storeRoutes.joinStore, { body: { code } });
    return response.body.error?.code;
}

describe('invitations', () => {
    let invitation: { id: string; code: string };
    beforeEach(async () => {
        invitation = await owner.call(storeRoutes.createStoreInvitation);
    });

    test('a code typed in lower case with its dash makes the user staff', async () => {
        const user = await createUser(server);
        await user.call(storeRoutes.joinStore, { body: { code: formatInvitationCode(invitation.code).toLowerCase() } });
        expect(await user.call(authRoutes.getCurrentUser)).toMatchObject({
            storeId: store.id,
            store: { role: 'staff' }
        });
    });

    test('the owner is told who joined', async () => {
        await tryJoining(invitation.code, await createUser(server, { displayName: 'Thủ kho' }));
        expect(await listNotifications(owner)).toMatchObject([{ body: 'Thủ kho đã tham gia bằng mã mời.' }]);
    });

    test('of two users who enter one code together, one joins', async () => {
        const users = [await createUser(server), await createUser(server)];
        const errorCodes = await Promise.all(users.map((user) => tryJoining(invitation.code, user)));
        expect(errorCodes.sort()).toEqual(['invitation_invalid', undefined]);
        expect((await owner.call(storeRoutes.getStoreTeam)).members).toHaveLength(2);
    });

    test('an expired code is refused', async () => {
        server.clock.set(addHours(server.clock.now(), INVITATION_LIFETIME_HOURS));
        expect(await tryJoining(invitation.code)).toBe('invitation_invalid');
    });

    test('a revoked code is refused', async () => {
        await owner.call(storeRoutes.revokeStoreInvitation, { params: { id: invitation.id } });
        expect(await tryJoining(invitation.code)).toBe('invitation_invalid');
    });

    test("another store's owner cannot revoke a code", async () => {
        const otherStore = await createStore(server);
        expect(
            await otherStore.owner.callExpectingError(storeRoutes.revokeStoreInvitation, {
                params: { id: invitation.id }
            })
        ).toMatchObject({ status: 404 });
    });

    test("a partner's code does not join a store", async () => {
        const { code } = await createInvitation(server.context, { teamType: 'partner', teamId: store.id });
        expect(await tryJoining(code)).toBe('invitation_invalid');
    });

    test('a code stays valid after a member of another store tries it', async () => {
        expect(await tryJoining(invitation.code, (await createStore(server)).owner)).toBe('already_store_member');
        expect(await tryJoining(invitation.code)).toBeUndefined();
    });

    test('after five wrong codes, even the right one is refused', async () => {
        const user = await createUser(server);
        for (let attempt = 0; attempt < 5; attempt++)
            expect(await tryJoining('00000000', user)).toBe('invitation_invalid');
        expect(await tryJoining(invitation.code, user)).toBe('rate_limited');
    });

    test('the number of unused codes is limited', async () => {
        for (let count = 1; count < MAX_OPEN_INVITATIONS; count++) await owner.call(storeRoutes.createStoreInvitation);
        expect(await owner.callExpectingError(storeRoutes.createStoreInvitation)).toMatchObject({
            code: 'too_many_invitations'
        });
    });

    test('staff see neither codes nor contact details', async () => {
        const member = await createStoreMember(server, store.id);
        expect(await member.call(storeRoutes.getStoreTeam)).toMatchObject({
            invitations: [],
            members: [{ contact: null }, { contact: null }]
        });
    });

    test('removing an owner revokes the unused codes', async () => {
        const otherOwner = await createStoreMember(server, store.id, 'owner');
        await owner.call(storeRoutes.removeStoreMember, { params: { userId: otherOwner.id } });
        expect(await tryJoining(invitation.code, otherOwner)).toBe('invitation_invalid');
    });
});

describe('members', () => {
    let member: TestUser;
    beforeEach(async () => {
        member = await createStoreMember(server, store.id);
    });

    const removeMember = () => owner.call(storeRoutes.removeStoreMember, { params: { userId: member.id } });
    const promoteMember = () =>
        owner.call(storeRoutes.setStoreMemberRole, { params: { userId: member.id }, body: { role: 'owner' } });

    test('a removed member loses dealer access on the next request', async () => {
        await removeMember();
        expect(await member.callExpectingError(storeRoutes.getDealerSales)).toMatchObject({ status: 403 });
    });

    test("a removed member's socket is notified and then disconnected", async () => {
        const connection = await connectSocket(server, member);
        await removeMember();
        await waitUntil(() => connection.socket.disconnected, 'the disconnection');
        expect(connection.getPayloads('notification.new')).toMatchObject([
            { title: `Bạn không còn là thành viên của ${store.name}` }
        ]);
    });

    test("a removed member's conversations return to the shared inbox", async () => {
        const { db } = server.context;
        const id = randomUUID();
        const buyer = await createUser(server);
        await db
            .insertInto('conversations')
            .values({
                id,
                buyerId: buyer.id,
                storeId: store.id,
                assigneeId: member.id,
                lastMessageAt: server.clock.now()
            })
            .execute();
        await removeMember();
        expect(await db.selectFrom('conversations').select('assigneeId').where('id', '=', id).execute()).toEqual([
            { assigneeId: null }
        ]);
    });

    test("an owner cannot remove another store's member", async () => {
        const otherStore = await createStore(server);
        expect(
            await otherStore.owner.callExpectingError(storeRoutes.removeStoreMember, { params: { userId: member.id } })
        ).toMatchObject({ status: 404 });
    });

    test('the only owner cannot leave', async () => {
        expect(await owner.callExpectingError(storeRoutes.leaveStore)).toMatchObject({ code: 'team_needs_owner' });
    });

    test('the only owner cannot become staff', async () => {
        const request = { params: { userId: owner.id }, body: { role: 'staff' } };
        expect(await owner.callExpectingError(storeRoutes.setStoreMemberRole, request)).toMatchObject({
            code: 'team_needs_owner'
        });
    });

    test('an owner can leave after making another member an owner', async () => {
        await promoteMember();
        await owner.call(storeRoutes.leaveStore);
        expect((await member.call(storeRoutes.getStoreTeam)).members).toMatchObject([
            { userId: member.id, role: 'owner' }
        ]);
    });

    test('of two owners who leave together, one stays', async () => {
        await promoteMember();
        const responses = await Promise.all([owner, member].map((user) => user.send(storeRoutes.leaveStore)));
        expect(responses.map((response) => response.status).sort()).toEqual([204, 409]);
    });

    test('a request authenticated before a demotion cannot restore the role', async () => {
        await promoteMember();
        const staleActor = await authenticateToken(server.context, member.getAccessToken());
        await owner.call(storeRoutes.setStoreMemberRole, { params: { userId: member.id }, body: { role: 'staff' } });
        const promotion = setStoreMemberRole(
            server.context,
            staleActor,
            { storeId: store.id, userId: member.id },
            'owner'
        );
        await expect(promotion).rejects.toMatchObject({ code: 'forbidden' });
    });

    test('an owner who is due for deletion does not count as the remaining owner', async () => {
        await promoteMember();
        await updateUser(server.context, member.id, { deletionRequestedAt: server.clock.now() });
        expect(await owner.callExpectingError(storeRoutes.leaveStore)).toMatchObject({ code: 'team_needs_owner' });
    });

    test('an admin can hand a store over to another member', async () => {
        const admin = await createAdmin(server);
        await admin.call(storeRoutes.setManagedStoreMemberRole, {
            params: { id: store.id, userId: member.id },
            body: { role: 'owner' }
        });
        await admin.call(storeRoutes.removeManagedStoreMember, { params: { id: store.id, userId: owner.id } });
        expect(await admin.call(storeRoutes.listManagedStoreMembers, { params: { id: store.id } })).toMatchObject({
            members: [{ userId: member.id, role: 'owner' }]
        });
    });
});

describe("releasing an erased user's membership", () => {
    test('an application is deleted', async () => {
        const { applicant, params } = await createStoreApplication(server);
        await releaseStoreMembership(server.context, applicant.id);
        const admin = await createAdmin(server);
        expect(await admin.callExpectingError(storeRoutes.getManagedStore, { params })).toMatchObject({ status: 404 });
    });

    test.each([
        ['staff', 'suspended'],
        ['owner', 'verified']
    ] as const)('a store left with one %s member is %s', async (role, status) => {
        const member = await createStoreMember(server, store.id, role);
        await releaseStoreMembership(server.context, owner.id);
        expect(await getOwnStore(member)).toMatchObject({ status });
    });
});
