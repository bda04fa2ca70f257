import { searchRoutes } from '@kho-zin/contract';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildListing, getListings } from '../support/fixtures/catalog';
import { renderApp } from '../support/renderApp';

function openSearch(path: string) {
    const listings = [buildListing(), buildListing({ sku: 'MP-1', name: 'Má phanh gốm', brand: 'Elig', onHand: 0 })];
    return renderApp({ path, prepare: ({ api }) => void getListings(api).push(...listings) });
}

const pressButton = async (name: string | RegExp) => userEvent.press(await screen.findByRole('button', { name }));

test('a submitted query is still a recent search after a restart', async () => {
    const app = await openSearch('search');
    await userEvent.type(await screen.findByLabelText('Tìm tên, mã, đời xe'), 'ma phanh', { submitEditing: true });
    await screen.findByText('2 kết quả');

    await app.restart('search');
    await pressButton(/ma phanh$/);

    expect(await screen.findByText('2 kết quả')).toBeOnTheScreen();
});

test('the brand filter narrows the results', async () => {
    await openSearch('search?q=phanh');
    await pressButton(/Hãng: Tất cả/);
    await userEvent.press(await screen.findByRole('radio', { name: 'Elig' }));

    expect(await screen.findByText('1 kết quả')).toBeOnTheScreen();
    expect(screen.getByText('Má phanh gốm')).toBeOnTheScreen();
});

test('an empty filtered search offers to clear the filters', async () => {
    await openSearch('search?q=gom');
    await userEvent.press(await screen.findByRole('checkbox', { name: 'Còn hàng' }));
    await pressButton('Bỏ bộ lọc');

    expect(await screen.findByText('Má phanh gốm')).toBeOnTheScreen();
});

test('an empty search offers a dealer and the gold board', async () => {
    await openSearch('search?q=zzz');

    expect(await screen.findByRole('button', { name: /Hỏi đại lý/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Gọi bảng vàng tư vấn/ })).toBeOnTheScreen();
});

test('the chosen sort is sent to the server', async () => {
    const app = await openSearch('search?q=phanh');
    await pressButton('Sắp xếp: Phù hợp nhất');
    await userEvent.press(await screen.findByRole('radio', { name: 'Giá thấp trước' }));

    await waitFor(() => expect(app.api.getRequests(searchRoutes.searchProducts).at(-1)?.query.sort).toBe('price_asc'));
});
