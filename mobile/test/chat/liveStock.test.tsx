import type { ListingOffer } from '@kho-zin/contract';
import { useQuery } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useLiveStock } from '../../src/hooks/useLiveStock';
import { applyOffers } from '../../src/utils/listingOffers';
import { renderWithServices } from '../support/renderApp';

const OFFER: ListingOffer = { sku: '06455-KVB-T01', price: 95_000, retailPrice: 100_000, stock: 10 };

function Listing() {
    const { data } = useQuery({ queryKey: ['diagram'], queryFn: () => ({ rows: [{ listing: OFFER }] }) });
    return <Text>Stock {data?.rows[0]!.listing.stock}</Text>;
}

function Host({ hasListing }: { hasListing: boolean }) {
    useLiveStock();
    return hasListing && <Listing />;
}

async function renderListing() {
    const app = await renderWithServices(<Host hasListing />);
    await waitFor(() => expect(app.socket.getEvents('stock.watch')).toEqual([{ skus: [OFFER.sku] }]));
    return app;
}

test('an update reaches a listing at any depth of an active query', async () => {
    const app = await renderListing();
    act(() => app.socket.emit('stock.update', { ...OFFER, stock: 3 }));
    expect(await screen.findByText('Stock 3')).toBeOnTheScreen();
});

test('a reconnect applies the change that was missed', async () => {
    const app = await renderListing();
    app.socket.handle('stock.watch', () => ({ offers: [{ ...OFFER, stock: 0 }] }));
    act(() => app.socket.disconnectClients());
    expect(await screen.findByText('Stock 0')).toBeOnTheScreen();
});

test('a listing is no longer watched after its screen closes', async () => {
    const app = await renderListing();
    screen.rerender(<Host hasListing={false} />);
    await waitFor(() => expect(app.socket.getEvents('stock.watch').at(-1)).toEqual({ skus: [] }));
});

test('an order line keeps the price at which it was ordered', () => {
    const order = { items: [{ sku: OFFER.sku, unitPrice: 90_000, qty: 1 }] };
    expect(applyOffers(order, new Map([[OFFER.sku, OFFER]]))).toBe(order);
});
