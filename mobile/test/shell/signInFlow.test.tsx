import { act, screen, userEvent } from '@testing-library/react-native';
import { navigationRef } from '../../src/navigation/navigationRef';
import { fillField, submitSignIn } from '../support/forms';
import { renderApp } from '../support/renderApp';
import { buildUser, USER_PASSWORD } from '../support/users';
import { useCounterStore } from './probeAreas';

jest.mock('../../src/navigation/areas', () => jest.requireActual('./probeAreas'));

const user = buildUser({ pointsBalance: 500 });
const otherUser = buildUser({ phone: '0900000002', pointsBalance: 7 });

async function pressButton(name: string) {
    await userEvent.press(await screen.findByRole('button', { name }));
}

function renderAsGuest(path?: string) {
    return renderApp({ path, prepare: ({ api }) => api.users.push(user) });
}

/** Leaves an account store and local state changed, then ends the session on the server. */
async function renderWithEndedSession() {
    const { api, socket } = await renderApp({ user, prepare: (server) => server.api.users.push(otherUser) });
    await pressButton('add');
    await pressButton('step 1');

    api.usersByAccessToken.clear();
    api.usersByRefreshToken.clear();
    await act(async () => socket.disconnectClients());
    await screen.findByText(/Phiên đăng nhập đã kết thúc/);
}

test("a guest's gated action runs after sign-in, on a screen that kept its state", async () => {
    await renderAsGuest();
    await pressButton('step 1');
    await pressButton('add');

    await submitSignIn(user);

    expect(await screen.findByText('count 2')).toBeOnTheScreen();
    expect(screen.getByText('step 2')).toBeOnTheScreen();
});

test('closing the sign-in screen drops the gated action', async () => {
    await renderAsGuest();
    await pressButton('add');
    await pressButton('Đóng');

    await act(async () => navigationRef.navigate('SignIn'));
    await submitSignIn(user);

    await screen.findByText('private 500');
    expect(screen.getByText('count 0')).toBeOnTheScreen();
});

test('after registering, the gated action waits for onboarding', async () => {
    await renderAsGuest();
    await pressButton('add');
    await pressButton('Tạo tài khoản miễn phí');
    await fillField('Tên của bạn hoặc tên tiệm', 'Gara Sông Hàn');
    await fillField('Số điện thoại hoặc e-mail', 'garage@example.test');
    await fillField('Mật khẩu', USER_PASSWORD);
    await pressButton('Tạo tài khoản');
    await screen.findByText('BusinessType true');
    expect(useCounterStore.getState().count).toBe(0);

    await act(async () => navigationRef.goBack());

    expect(await screen.findByText('count 1')).toBeOnTheScreen();
});

test('a screen that requires sign-in opens after its prompt is answered', async () => {
    await renderAsGuest('cart');
    await pressButton('Đăng nhập');

    await submitSignIn(user);

    expect(await screen.findByRole('heading', { name: 'Cart' })).toBeOnTheScreen();
});

test('signing in again after the session ended loses nothing', async () => {
    await renderWithEndedSession();

    await submitSignIn(user);

    expect(await screen.findByText('count 1')).toBeOnTheScreen();
    expect(screen.getByText('step 2')).toBeOnTheScreen();
});

test('declining to sign in again wipes the account', async () => {
    await renderWithEndedSession();

    await pressButton('Đóng');

    expect(await screen.findByText('private none')).toBeOnTheScreen();
    expect(screen.getByText('count 0')).toBeOnTheScreen();
});

test('another user who signs in after the session ended sees nothing of the first', async () => {
    await renderWithEndedSession();

    await submitSignIn(otherUser);

    expect(await screen.findByText('private 7')).toBeOnTheScreen();
    expect(screen.getByText('count 0')).toBeOnTheScreen();
    expect(screen.getByText('step 1')).toBeOnTheScreen();
});
