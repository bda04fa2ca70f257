import { MAX_ORDER_LINES, type Listing, type User } from '@kho-zin/contract';
import { screen, userEvent } from '@testing-library/react-native';
import { addCartLines, useCartStore } from '../../src/stores/cartStore';
import { buildListing, CATALOG_STORE, getListings, toProduct } from '../support/fixtures/catalog';
import { HOTLINE } from '../support/fixtures/settings';
import { fillField, submitSignIn } from '../support/forms';
import { renderApp } from '../support/renderApp';
import { buildStaffUser, buildUser } from '../support/users';

function renderCatalog(path: string, listings: Listing[], user?: User) {
    return renderApp({ user, path, prepare: ({ api }) => void getListings(api).push(...listings) });
}

const renderProduct = (listings: Listing[], user?: User) =>
    renderCatalog(`products/${listings[0]!.sku}`, listings, user);
const pressButton = async (name: string | RegExp) => userEvent.press(await screen.findByRole('button', { name }));
const getCartLines = () => useCartStore.getState().lines;

describe('Home', () => {
    test("shows the buyer's tier and points, and best sellers at their price", async () => {
        await renderCatalog('', [buildListing()], buildUser({ tier: 'C04', pointsBalance: 120_000 }));
        expect(await screen.findByText('95.000 ₫')).toBeOnTheScreen();
        expect(screen.getByText('Hạng C04 · 120.000 điểm')).toBeOnTheScreen();
    });

    test('calls the hotline in one tap', async () => {
        const app = await renderCatalog('', []);
        await pressButton(/Tổng đài kỹ thuật/);
        expect(app.gateways.system.callPhone).toHaveBeenCalledWith(HOTLINE);
    });
});

describe('adding to the cart', () => {
    test("a guest signs in, and the part is added at the account's price", async () => {
        const user = buildUser({ tier: 'C04' });
        const listing = buildListing();
        const { api } = await renderProduct([listing]);
        api.users.push(user);
        await pressButton('Tăng số lượng');
        await pressButton('Thêm vào giỏ');
        await submitSignIn(user);
        expect(await screen.findByText('Trong giỏ: 2')).toBeOnTheScreen();
        expect(getCartLines()).toMatchObject([{ qty: 2, product: { price: 95_000 } }]);
    });

    test('repeated additions stop at the stock', async () => {
        await renderProduct([buildListing({ onHand: 3 })], buildUser());
        await fillField('Số lượng', '2');
        await pressButton('Thêm vào giỏ');
        await pressButton('Thêm vào giỏ');
        expect(await screen.findByText(/chỉ còn 3, giỏ của bạn đã có đủ/)).toBeOnTheScreen();
        expect(getCartLines()).toMatchObject([{ qty: 3 }]);
    });

    test('the cart and the product open after a restart without a connection', async () => {
        const listing = buildListing();
        const app = await renderProduct([listing], buildUser());
        await pressButton('Thêm vào giỏ');
        await app.setOnline(false);
        await app.restart(`products/${listing.sku}`);
        expect(await screen.findByText('Trong giỏ: 1')).toBeOnTheScreen();
    });

    test("a part of the buyer's own store is refused", async () => {
        await renderCatalog('', [buildListing()], buildStaffUser({ storeId: CATALOG_STORE.id }));
        await pressButton('Thêm Bộ má phanh trước vào giỏ');
        expect(await screen.findByText('Bạn không thể đặt hàng của chính cửa hàng mình.')).toBeOnTheScreen();
        expect(getCartLines()).toEqual([]);
    });

    test('a full cart takes more of a part that it has, and no new part', () => {
        const buildLine = (index: number) => ({ product: toProduct(buildListing({ sku: `A-${index}` })), qty: 1 });
        addCartLines(
            Array.from({ length: MAX_ORDER_LINES }, (_, index) => buildLine(index)),
            null
        );
        expect(addCartLines([buildLine(0), buildLine(MAX_ORDER_LINES)], null)).toMatchObject([
            { addedQty: 1 },
            { addedQty: 0, limit: 'cartFull' }
        ]);
    });
});

describe('Product', () => {
    test.each([
        ['RETAIL', 1],
        ['C04', 0]
    ] as const)('a %s buyer sees %d free-installation note', async (tier, expectedCount) => {
        await renderProduct([buildListing()], buildUser({ tier }));
        await screen.findByRole('button', { name: 'Thêm vào giỏ' });
        expect(screen.queryAllByText('Lắp đặt miễn phí')).toHaveLength(expectedCount);
    });

    test('an archived listing leads to a substitute in stock', async () => {
        await renderProduct([
            buildListing({ isArchived: true, substitutes: ['NEW-1'] }),
            buildListing({ sku: 'NEW-1', name: 'Má phanh đời mới' })
        ]);
        expect(await screen.findByText('Sản phẩm đã ngừng bán')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Thêm vào giỏ' })).toBeNull();
        await pressButton('Xem');
        expect(await screen.findByRole('heading', { name: 'Má phanh đời mới' })).toBeOnTheScreen();
    });
});
