import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MAX_WATCHED_SKUS } from '@kho-zin/contract';
import {
    connectSocket,
    createProduct,
    createStore,
    createUser,
    runCli,
    setUpTestServer,
    type TestUser
} from '../support';
import { placeOrder } from '../support/orders';

const server = setUpTestServer();

async function watchSkus(skus: string[], user?: TestUser) {
    const connection = await connectSocket(server, user);
    const { offers } = await connection.socket.emitWithAck('stock.watch', { skus });
    return { ...connection, offers };
}

async function createListings() {
    const store = await createStore(server);
    const product = await createProduct(server, store.id, { priceC04: 95_000, priceC01: 80_000 });
    return { store, product, otherProduct: await createProduct(server, store.id) };
}

function setOnHand({ id }: { id: number }, onHand: number) {
    return server.context.db.updateTable('stock').set({ onHand }).where('productId', '=', id).execute();
}

test('watching is acknowledged with the current offers', async () => {
    const { product } = await createListings();
    const { offers } = await watchSkus([product.sku, 'UNKNOWN-1'], await createUser(server, { tier: 'C04' }));
    expect(offers).toEqual([{ sku: product.sku, price: 95_000, retailPrice: 100_000, stock: 10 }]);
});

test('a socket that has not named any SKUs receives every update', async () => {
    const { product } = await createListings();
    const guest = await connectSocket(server);
    await placeOrder(await createUser(server), [product]);
    expect(await guest.waitForEvents('stock.update')).toEqual([
        { sku: product.sku, price: 100_000, retailPrice: 100_000, stock: 9 }
    ]);
});

test('an order updates each watcher with only their own price and the retail price', async () => {
    const { product } = await createListings();
    const guest = await watchSkus([product.sku]);
    const garage = await watchSkus([product.sku], await createUser(server, { tier: 'C04' }));
    await placeOrder(await createUser(server), [{ ...product, qty: 3 }]);

    const offer = { sku: product.sku, retailPrice: 100_000, stock: 7 };
    expect(await guest.waitForEvents('stock.update')).toEqual([{ ...offer, price: 100_000 }]);
    expect(await garage.waitForEvents('stock.update')).toEqual([{ ...offer, price: 95_000 }]);
});

test('a new watch list replaces the earlier one', async () => {
    const { product, otherProduct } = await createListings();
    const watcher = await watchSkus([product.sku]);
    const watchOtherProduct = () => watcher.socket.emitWithAck('stock.watch', { skus: [otherProduct.sku] });
    await watchOtherProduct();
    await placeOrder(await createUser(server), [product, otherProduct]);
    await watcher.waitForEvents('stock.update');
    await watchOtherProduct();
    expect(watcher.getPayloads('stock.update')).toMatchObject([{ sku: otherProduct.sku }]);
});

test('a burst of catalog changes emits one update, for the listing that differs', async () => {
    const { product, otherProduct } = await createListings();
    const skus = [product.sku, otherProduct.sku];
    const watcher = await watchSkus(skus);
    await setOnHand(product, 4);
    for (let count = 0; count < 20; count++) server.context.events.publish({ type: 'catalog.changed' });
    await watcher.waitForEvents('stock.update');
    await watcher.socket.emitWithAck('stock.watch', { skus });
    expect(watcher.getPayloads('stock.update')).toMatchObject([{ sku: product.sku, stock: 4 }]);
});

test('an import from the command line reaches the watchers', async () => {
    const { store, product } = await createListings();
    const watcher = await watchSkus([product.sku]);
    const filePath = path.join(server.filesDirectory, 'prices.csv');
    await writeFile(filePath, `Mã phụ tùng,Tên phụ tùng,Giá lẻ\n${product.partNo},${product.name},120000\n`);
    expect(await runCli(server, ['import-catalog', filePath, '--store', store.id])).toMatchObject({ exitCode: 0 });
    expect(await watcher.waitForEvents('stock.update')).toMatchObject([{ sku: product.sku, price: 120_000 }]);
});

test('a watch list over the limit is refused', async () => {
    const { socket } = await connectSocket(server);
    const skus = Array.from({ length: MAX_WATCHED_SKUS + 1 }, (_, index) => `SKU-${index}`);
    expect(await socket.emitWithAck('stock.watch', { skus })).toMatchObject({ error: { code: 'validation_failed' } });
});
