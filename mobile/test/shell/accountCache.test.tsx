import { settingsRoutes } from '@kho-zin/contract';
import { act, screen, userEvent } from '@testing-library/react-native';
import { readDisk } from '../support/deviceState';
import type { FakeServer } from '../support/fakeServer';
import { submitSignIn } from '../support/forms';
import { renderApp } from '../support/renderApp';
import { buildUser } from '../support/users';

jest.mock('../../src/navigation/areas', () => jest.requireActual('./probeAreas'));

const user = buildUser({ tier: 'C01', pointsBalance: 500 });

/** Makes a public route's reply depend on the caller's tier, as prices do. */
function serveTierValues({ api }: FakeServer) {
    api.users.push(user);
    api.handle(settingsRoutes.getPublicSettings, (request) => ({
        hotline: null,
        isSmsAvailable: false,
        installRewardPoints: request.user?.tier === 'C01' ? 80_000 : 100_000
    }));
}

async function renderWithAccountData() {
    const app = await renderApp({ user, prepare: serveTierValues });
    await screen.findByText('public 80000');
    await screen.findByText('private 500');
    await userEvent.press(screen.getByRole('button', { name: 'add' }));
    return app;
}

async function expectNoAccountData() {
    expect(await screen.findByText(/public (100000|error)/)).toBeOnTheScreen();
    expect(screen.getByText('private none')).toBeOnTheScreen();
    expect(screen.getByText('count 0')).toBeOnTheScreen();
    expect(JSON.stringify(await readDisk())).not.toMatch(new RegExp(`${user.id}|:80000`));
}

test('persisted queries and account stores open offline after a restart, under the banner', async () => {
    const app = await renderWithAccountData();

    await app.setOnline(false);
    await app.restart();

    expect(await screen.findByText('public 80000')).toBeOnTheScreen();
    expect(await screen.findByText('private 500')).toBeOnTheScreen();
    expect(screen.getByText('count 1')).toBeOnTheScreen();
    expect(screen.getByText(/Đang ngoại tuyến/)).toBeOnTheScreen();
});

test('a query that failed offline recovers by itself', async () => {
    const app = await renderApp({ prepare: ({ api }) => (api.isReachable = false) });
    await screen.findByText('public error');

    await app.setOnline(true);

    expect(await screen.findByText('public 20000')).toBeOnTheScreen();
});

test('after sign-out and an offline restart, nothing of the account remains', async () => {
    const app = await renderWithAccountData();
    await app.setOnline(false);

    await userEvent.press(screen.getByRole('button', { name: 'sign out' }));
    await app.restart();

    await expectNoAccountData();
});

test('a sign-out that was killed after deleting the tokens is completed at the next launch', async () => {
    const app = await renderWithAccountData();
    await app.setOnline(false);

    app.gateways.secureStorage.values.clear();
    await app.restart();

    await expectNoAccountData();
});

test("sign-out removes the account's data from the open screen", async () => {
    await renderWithAccountData();

    await userEvent.press(screen.getByRole('button', { name: 'sign out' }));

    await expectNoAccountData();
});

test("sign-in replaces the guest's values with those of the user's tier", async () => {
    await renderApp({ prepare: serveTierValues });
    await screen.findByText('public 100000');

    await userEvent.press(screen.getByRole('button', { name: 'add' }));
    await submitSignIn(user);

    expect(await screen.findByText('public 80000')).toBeOnTheScreen();
});

test('a change of tier refetches open queries', async () => {
    const retailUser = buildUser();
    const { socket } = await renderApp({ user: retailUser, prepare: serveTierValues });
    await screen.findByText('public 100000');

    retailUser.tier = 'C01';
    await act(async () => socket.emit('data.changed', { topic: 'account' }));

    expect(await screen.findByText('public 80000')).toBeOnTheScreen();
});
