import { accountRoutes, type CartStore, type Listing, type User } from '@kho-zin/contract';
import { act, screen, userEvent } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { addCartLines } from '../../src/stores/cartStore';
import { buildListing, getListings, toProduct } from '../support/fixtures/catalog';
import { getOrderData } from '../support/fixtures/orders';
import { buildCartStore, DELIVERY_ADDRESS } from '../support/orders';
import { renderApp } from '../support/renderApp';
import { buildUser } from '../support/users';

interface CartOptions {
    user?: User;
    listings?: Listing[];
    stores?: CartStore[];
}

export async function pressButton(name: string | RegExp) {
    await userEvent.press(await screen.findByRole('button', { name }));
}

/** Opens the cart with 2 of each listing, for a buyer who has one saved address. */
export async function renderCart({
    user = buildUser(),
    listings = [buildListing()],
    stores = [buildCartStore()]
}: CartOptions = {}) {
    const app = await renderApp({ user, path: 'cart' });
    const address = { ...DELIVERY_ADDRESS, id: randomUUID(), isDefault: true };
    app.api.handle(accountRoutes.listAddresses, () => ({ items: [address], nextCursor: null }));
    getListings(app.api).push(...listings);
    getOrderData(app.api).stores.splice(0, Infinity, ...stores);
    const lines = listings.map((listing) => ({ product: toProduct(listing, user), qty: 2 }));
    await act(async () => void addCartLines(lines, null));
    // Only the quote says that a store is verified.
    await screen.findAllByLabelText('Đã xác minh');
    return { ...app, ...getOrderData(app.api), listing: listings[0]! };
}

export async function renderCheckout(options?: CartOptions) {
    const app = await renderCart(options);
    await pressButton('Mua hàng');
    await screen.findByRole('button', { name: 'Đặt hàng' });
    return app;
}
