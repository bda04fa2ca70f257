import { authRoutes } from '@kho-zin/contract';
import { createGuest, runCli, setUpTestServer } from '../support';

const server = setUpTestServer();

test('create-admin prints a password that signs in to the panel', async () => {
    const { stdout } = await runCli(server, ['create-admin', 'Owner@Example.test']);
    const { login, password } = JSON.parse(stdout);
    const { user } = await createGuest(server).call(authRoutes.signInToPanel, { body: { login, password } });
    expect(user).toMatchObject({ email: 'owner@example.test', role: 'admin' });
});

test('migrate applies nothing to a current database', async () => {
    expect(JSON.parse((await runCli(server, ['migrate'])).stdout)).toEqual({ applied: [] });
});

test('run-job records the run', async () => {
    await runCli(server, ['run-job', 'delete-expired-records']);
    expect(await server.context.db.selectFrom('jobRuns').selectAll().execute()).toMatchObject([
        { name: 'delete-expired-records', failureCount: 0 }
    ]);
});

test('a command without DATABASE_URL names the missing setting', async () => {
    const result = await runCli({ ...server, databaseUrl: '' }, ['migrate']);
    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('DATABASE_URL: is required') });
});
