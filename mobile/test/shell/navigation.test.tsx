import { act, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { navigationRef } from '../../src/navigation/navigationRef';
import { renderApp } from '../support/renderApp';
import { buildStaffUser } from '../support/users';

jest.mock('../../src/navigation/areas', () => jest.requireActual('./probeAreas'));

const findTitle = (name: string) => screen.findByRole('heading', { name });
const getTabLabels = () => screen.queryAllByRole('tab').map((tab) => tab.props.accessibilityLabel);
const goBack = () => act(async () => navigationRef.goBack());
const openScreen = (name: string, params?: object) =>
    act(async () => navigationRef.navigate(...([name, params] as never)));

test('a guest sees the buyer tabs with their badges', async () => {
    await renderApp();

    expect(await screen.findByRole('tab', { name: 'Trang chủ' })).toBeSelected();
    expect(getTabLabels()).toEqual(['Trang chủ', 'Đơn hàng, 3']);
});

test('Back from a deep link leads to the tabs', async () => {
    await renderApp({ path: 'products/06455-KVB-T01' });
    await findTitle('Product 06455-KVB-T01');
    expect(getTabLabels()).toEqual([]);

    await goBack();

    expect(screen.getByRole('tab', { name: 'Trang chủ' })).toBeSelected();
});

test('a link that arrives while the app runs opens above the current screen', async () => {
    await renderApp({ path: 'search?q=bugi' });
    await findTitle('Search bugi');
    const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall!;

    await act(async () => handleUrl({ url: 'khozin://products/A1' }));
    await findTitle('Product A1');
    await goBack();

    expect(await findTitle('Search bugi')).toBeOnTheScreen();
});

test('a screen registered inside the tabs keeps the current tab selected', async () => {
    await renderApp({ path: 'orders' });
    await findTitle('Orders');

    await openScreen('Search', { q: 'bugi' });

    expect(await findTitle('Search bugi')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: /Đơn hàng/ })).toBeSelected();
});

test('a screen registered inside the tabs returns to the root screen that opened it', async () => {
    await renderApp({ path: 'products/A1' });
    await openScreen('Search', { q: 'bugi' });
    await findTitle('Search bugi');

    await goBack();

    expect(await findTitle('Product A1')).toBeOnTheScreen();
});

test("navigating to a tab's name shows its first screen from any depth, every time", async () => {
    await renderApp();

    for (const q of ['bugi', 'lọc gió']) {
        await openScreen('Search', { q });
        await openScreen('Product', { sku: 'A1' });
        await openScreen('Home');

        expect(screen.getByText('count 0')).toBeOnTheScreen();
        expect(navigationRef.canGoBack()).toBe(false);
    }
});

test('pressing the selected tab returns to its first screen', async () => {
    await renderApp({ path: 'search' });

    await userEvent.press(await screen.findByRole('tab', { name: 'Trang chủ' }));

    expect(await screen.findByText('count 0')).toBeOnTheScreen();
});

test("navigating to another mode's tab switches the tab bar", async () => {
    await renderApp({ user: buildStaffUser() });

    await openScreen('DealerStock');

    expect(await findTitle('DealerStock')).toBeOnTheScreen();
    expect(getTabLabels()).toEqual(['Đơn hàng', 'Kho hàng']);
});

test('the app reopens in the last mode, offline too', async () => {
    const app = await renderApp({ user: buildStaffUser(), path: 'dealer/stock' });
    await findTitle('DealerStock');

    await app.setOnline(false);
    await app.restart();

    expect(await findTitle('DealerOrders')).toBeOnTheScreen();
});

test('losing the store membership returns to buyer mode', async () => {
    const user = buildStaffUser();
    const { socket } = await renderApp({ user, path: 'dealer/stock' });
    await findTitle('DealerStock');

    Object.assign(user, { role: 'buyer', storeId: null, store: null });
    await act(async () => socket.emit('data.changed', { topic: 'account' }));

    expect(await screen.findByRole('tab', { name: 'Trang chủ' })).toBeSelected();
});

test("a guest's link to a dealer tab opens the buyer tabs", async () => {
    await renderApp({ path: 'dealer/orders' });

    expect(await screen.findByRole('tab', { name: 'Trang chủ' })).toBeSelected();
});

test('a render error stays inside its screen and is reported', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const { gateways } = await renderApp({ path: 'failing' });
    await findTitle('Màn hình này gặp trục trặc');

    await goBack();

    expect(screen.getByText('count 0')).toBeOnTheScreen();
    expect(gateways.crashReports.reportError).toHaveBeenCalledWith(new Error('Render failed'));
    consoleError.mockRestore();
});
