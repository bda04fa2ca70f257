import { catalogRoutes, type User } from '@kho-zin/contract';
import { act, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { ScanTracker } from '../../src/utils/ScanTracker';
import { setCameraPermission, showCodeToCamera } from '../support/fakeCamera';
import { buildListing, getListings } from '../support/fixtures/catalog';
import { renderApp } from '../support/renderApp';
import { buildStaffUser, buildUser } from '../support/users';

const BARCODE = '012345678905';

function openScanner(path = 'scanner', user?: User) {
    return renderApp({ path, user, prepare: ({ api }) => void getListings(api).push(buildListing()) });
}

afterEach(() => setCameraPermission(true));

test('a code that one frame alone reports is not looked up', async () => {
    const app = await openScanner();
    await showCodeToCamera('0645', 1);
    expect(app.api.getRequests(catalogRoutes.getProductByBarcode)).toEqual([]);
});

test('a code is counted from its first frame again after it leaves the view', () => {
    const tracker = new ScanTracker();
    expect([0, 900, 1800, 4000].map((timeMs) => tracker.recordFrame(BARCODE, timeMs))).toEqual([1, 2, 3, 1]);
});

test('a second frame that comes seconds later still confirms a code', () => {
    const tracker = new ScanTracker();
    expect([0, 3000].map((timeMs) => tracker.recordFrame(BARCODE, timeMs))).toEqual([1, 2]);
});

test('an unknown code offers a search for it', async () => {
    await openScanner();
    await showCodeToCamera('99999XYZ');
    await userEvent.press(await screen.findByRole('button', { name: 'Tìm thủ công' }));
    expect(await screen.findByDisplayValue('99999XYZ')).toBeOnTheScreen();
});

test('cart mode adds one unit for a code that stays in view', async () => {
    await openScanner('scanner?mode=cart', buildUser());
    await showCodeToCamera(BARCODE, 10);
    expect(await screen.findByText(/Trong giỏ: 1$/)).toBeOnTheScreen();
});

test("stock mode opens the store's own listing in the editor", async () => {
    const staff = buildStaffUser();
    const app = await openScanner('scanner?mode=stock', staff);
    await showCodeToCamera(BARCODE);

    expect(await screen.findByRole('heading', { name: 'Sửa sản phẩm' })).toBeOnTheScreen();
    expect(app.api.getRequests(catalogRoutes.getProductByBarcode)[0]?.query.storeId).toBe(staff.storeId);
});

test('the camera starts when the user returns from the settings with permission', async () => {
    const addListener = jest.spyOn(AppState, 'addEventListener').mockClear();
    setCameraPermission(false);
    await openScanner();
    await screen.findByText('Cần quyền dùng camera');

    setCameraPermission(true);
    await act(async () => addListener.mock.calls.forEach(([, listener]) => listener('active')));

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});
