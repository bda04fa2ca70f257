import { authRoutes } from '@kho-zin/contract';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { readDisk } from '../support/deviceState';
import { HOTLINE } from '../support/fixtures/settings';
import { fillField, submitSignIn } from '../support/forms';
import { renderApp } from '../support/renderApp';
import { buildUser, USER_PASSWORD } from '../support/users';

const LOGIN_LABEL = 'Số điện thoại hoặc e-mail';
const user = buildUser();

function renderSignIn() {
    return renderApp({ path: 'sign-in', prepare: ({ api }) => api.users.push(user) });
}

test('a wrong password shows an error and keeps the typed login', async () => {
    await renderSignIn();
    await submitSignIn(user, 'wrong-password');

    expect(await screen.findByText('Số điện thoại, e-mail hoặc mật khẩu chưa đúng.')).toBeOnTheScreen();
    expect(screen.getByLabelText(LOGIN_LABEL)).toHaveDisplayValue(user.phone!);
});

test('an invalid phone number is refused without a request', async () => {
    const { api } = await renderSignIn();
    await submitSignIn({ ...user, phone: '0900' });

    expect(await screen.findByText('Nhập số di động hoặc e-mail hợp lệ')).toBeOnTheScreen();
    expect(api.getRequests(authRoutes.signIn)).toEqual([]);
});

test('sign-in stores the tokens in secure storage only, and the password nowhere', async () => {
    const { api, gateways } = await renderSignIn();
    await submitSignIn(user);
    await waitFor(() => expect(screen.queryByLabelText(LOGIN_LABEL)).not.toBeOnTheScreen());

    const [accessToken] = api.usersByAccessToken.keys();
    const [refreshToken] = api.usersByRefreshToken.keys();
    const secureValues = [...gateways.secureStorage.values.values()].map((json) => JSON.parse(json));
    expect(secureValues).toEqual([{ userId: user.id, accessToken, refreshToken }]);
    expect(JSON.stringify(await readDisk())).not.toMatch(new RegExp(`${accessToken}|${refreshToken}|${USER_PASSWORD}`));
});

test('registering with a login that is taken shows the error', async () => {
    await renderApp({ path: `register?login=${user.phone}`, prepare: ({ api }) => api.users.push(user) });
    await fillField('Tên của bạn hoặc tên tiệm', 'Gara Sông Hàn');
    await fillField('Mật khẩu', USER_PASSWORD);
    await userEvent.press(screen.getByRole('button', { name: 'Tạo tài khoản' }));

    expect(await screen.findByText('Số điện thoại hoặc e-mail này đã có tài khoản.')).toBeOnTheScreen();
});

test('without an SMS gateway, forgot password offers to call the hotline', async () => {
    const { api, gateways } = await renderApp({ path: `forgot-password?login=${user.phone}` });
    api.handle(authRoutes.requestPasswordReset, () => ({ channel: 'hotline' }));

    await userEvent.press(await screen.findByRole('button', { name: 'Gửi mã xác nhận' }));
    await userEvent.press(await screen.findByRole('button', { name: 'Gọi tổng đài 1900 0000' }));

    expect(gateways.system.callPhone).toHaveBeenCalledWith(HOTLINE);
});

test('the chosen language survives a restart', async () => {
    const app = await renderApp({ language: 'en' });
    await app.restart('sign-in');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
