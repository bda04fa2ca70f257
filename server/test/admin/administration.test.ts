import { adminRoutes, authRoutes, getVietnamDate, settingsRoutes } from '@kho-zin/contract';
import { jest } from '@jest/globals';
import { createLogger } from '../../src/config';
import { startJobWorkers } from '../../src/jobs';
import { runScheduledJob } from '../../src/services/jobs';
import {
    createAdmin,
    createGuest,
    createProduct,
    createStore,
    createUser,
    runJob,
    setUpTestServer,
    waitUntil,
    type TestUser
} from '../support';

const server = setUpTestServer({ dependencies: { logger: createLogger('silent') } });
const reason = 'Theo yêu cầu';
let admin: TestUser;

beforeAll(async () => {
    admin = await createAdmin(server);
});

async function listUserIds(query: object) {
    const { items } = await admin.call(adminRoutes.listUsers, { query });
    return items.map((user) => user.id);
}

describe('the overview', () => {
    test('ticks each setup step as it is done', async () => {
        expect((await admin.call(adminRoutes.getOverview)).completedSetupSteps).toEqual([]);
        await admin.call(settingsRoutes.updateSettings, { body: { hotline: '19000000' } });
        await admin.call(adminRoutes.sendTestMail, { body: { to: 'operator@example.test' } });
        await createProduct(server, (await createStore(server)).id);
        expect((await admin.call(adminRoutes.getOverview)).completedSetupSteps).toEqual([
            'hotline',
            'mail',
            'store',
            'catalog'
        ]);
    });

    test('sums the points balances', async () => {
        const { pointsOutstanding } = await admin.call(adminRoutes.getOverview);
        await createUser(server, { points: 700 });
        expect((await admin.call(adminRoutes.getOverview)).pointsOutstanding).toBe(pointsOutstanding + 700);
    });

    test('keeps its totals when their rows are merged', async () => {
        await createUser(server, { points: 700 });
        const overview = await admin.call(adminRoutes.getOverview);
        await runJob(server, 'merge-totals');
        expect(await server.context.db.selectFrom('platformTotals').selectAll().execute()).toHaveLength(1);
        expect(await admin.call(adminRoutes.getOverview)).toEqual(overview);
    });
});

test('a failed test mail reports the cause', async () => {
    jest.spyOn(server.context.mail, 'send').mockRejectedValueOnce(new Error('Invalid login'));
    expect(
        await admin.callExpectingError(adminRoutes.sendTestMail, { body: { to: 'operator@example.test' } })
    ).toMatchObject({ code: 'test_mail_failed', details: { cause: 'Invalid login' } });
});

describe('the user list', () => {
    let garage: TestUser;
    beforeAll(async () => {
        garage = await createUser(server, {
            displayName: 'Gara Đồng Khởi',
            phone: '0900000051',
            email: 'garage@example.test',
            points: 9_000_000
        });
    });

    test.each(['dong khoi', '+84 900 000 051', '000051', 'GARAGE@'])('finds a user by "%s"', async (q) => {
        expect(await listUserIds({ q })).toEqual([garage.id]);
    });

    test('treats % as text', async () => {
        expect(await listUserIds({ q: '%' })).toEqual([]);
    });

    test('sorts by points balance', async () => {
        expect(await listUserIds({ sort: 'pointsBalance', limit: 1 })).toEqual([garage.id]);
    });

    test('filters pending deletions', async () => {
        const user = await createUser(server, { deletionRequestedAt: server.clock.now() });
        expect(await listUserIds({ status: 'deletion_pending' })).toEqual([user.id]);
    });
});

describe('user actions', () => {
    test('a tier change applies without a new sign-in', async () => {
        const user = await createUser(server);
        await admin.call(adminRoutes.changeUserTier, { params: { id: user.id }, body: { tier: 'C02', reason } });
        expect((await user.call(authRoutes.getCurrentUser)).tier).toBe('C02');
    });

    test('a tier change is audited with its actor, values and reason', async () => {
        const { id } = await createUser(server);
        await admin.call(adminRoutes.changeUserTier, {
            params: { id },
            body: { tier: 'C03', holdUntil: '2030-01-31', reason }
        });
        const { items } = await admin.call(adminRoutes.listAuditEntries, {
            query: { entityId: id, to: getVietnamDate(server.clock.now()) }
        });
        expect(items).toMatchObject([
            {
                actorId: admin.id,
                reason,
                changes: [
                    { field: 'tier', from: 'RETAIL', to: 'C03' },
                    { field: 'tierHoldUntil', from: null, to: '2030-01-31' }
                ]
            }
        ]);
    });

    test('a suspension ends the sessions', async () => {
        const user = await createUser(server);
        await admin.call(adminRoutes.suspendUser, { params: { id: user.id }, body: { reason } });
        expect((await user.send(authRoutes.getCurrentUser)).status).toBe(401);
    });

    test('a restored user can sign in', async () => {
        const { id, login, password } = await createUser(server, { suspendedAt: server.clock.now() });
        await admin.call(adminRoutes.restoreUser, { params: { id } });
        expect((await createGuest(server).send(authRoutes.signIn, { body: { login, password } })).status).toBe(200);
    });

    test('an admin cannot revoke their own access', async () => {
        const error = await admin.callExpectingError(adminRoutes.setUserAdmin, {
            params: { id: admin.id },
            body: { isAdmin: false }
        });
        expect(error.code).toBe('own_account_change');
    });

    test('of two admins who revoke each other together, one remains', async () => {
        const [first, second] = [await createAdmin(server), await createAdmin(server)];
        const revokeAdmin = (actor: TestUser, target: TestUser) =>
            actor.send(adminRoutes.setUserAdmin, { params: { id: target.id }, body: { isAdmin: false } });
        const responses = await Promise.all([revokeAdmin(first, second), revokeAdmin(second, first)]);
        expect(responses.map((response) => response.status).sort()).toEqual([200, 403]);
    });

    test('a replaced password signs in', async () => {
        const { id, login } = await createUser(server);
        const { password } = await admin.call(adminRoutes.replaceUserPassword, { params: { id }, body: { reason } });
        expect((await createGuest(server).send(authRoutes.signIn, { body: { login, password } })).status).toBe(200);
    });

    test('a replaced password is audited without its hash', async () => {
        const { id } = await createUser(server);
        await admin.call(adminRoutes.replaceUserPassword, { params: { id }, body: { reason } });
        expect((await admin.call(adminRoutes.listAuditEntries, { query: { entityId: id } })).items).toMatchObject([
            { action: 'user.replace_password', changes: [] }
        ]);
    });

    test("an admin's password cannot be replaced", async () => {
        const { id } = await createAdmin(server);
        expect(
            (await admin.callExpectingError(adminRoutes.replaceUserPassword, { params: { id }, body: { reason } })).code
        ).toBe('admin_password_protected');
    });
});

describe('jobs', () => {
    const name = 'delete-expired-records';

    async function getLastRun() {
        const { items } = await admin.call(adminRoutes.listJobs);
        return items.find((job) => job.name === name)!.lastRun;
    }

    test('a failure is listed with its message', async () => {
        const failingJob = { name, title: '', cron: '', run: () => Promise.reject(new Error('Forced failure')) };
        await expect(runScheduledJob(server.context, failingJob)).rejects.toThrow();
        expect(await getLastRun()).toMatchObject({ failureCount: 1, lastError: 'Forced failure' });
    });

    test('a requested run is executed by a worker', async () => {
        await startJobWorkers(server.context);
        await waitUntil(async () => (await getLastRun())?.lastSucceededAt, 'the run at start');
        const { lastStartedAt } = (await getLastRun())!;
        await admin.call(adminRoutes.runJob, { params: { name } });
        await waitUntil(async () => (await getLastRun())!.lastStartedAt > lastStartedAt, 'the requested run');
        expect(await getLastRun()).toMatchObject({ failureCount: 0 });
    });
});
