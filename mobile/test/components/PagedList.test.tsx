import type { Page } from '@kho-zin/contract';
import { QueryClient, useInfiniteQuery } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { EmptyState, PagedList, Text } from '../../src/components/ui';
import { ApiError } from '../../src/utils/ApiError';
import { renderComponent } from './renderComponent';

// The list lays out its rows on a timer.
jest.useFakeTimers();

type FetchPage = (cursor: string | null) => Promise<Page<string>>;

const FIRST_PAGE = { items: ['Bugi'], nextCursor: 'second' };
const LAST_PAGE = { items: ['Lọc gió'], nextCursor: null };

function PartList({ fetchPage, queryClient }: { fetchPage: FetchPage; queryClient: QueryClient }) {
    const query = useInfiniteQuery(
        {
            queryKey: ['parts'],
            queryFn: ({ pageParam }) => fetchPage(pageParam),
            initialPageParam: null as string | null,
            getNextPageParam: (page) => page.nextCursor
        },
        queryClient
    );
    return (
        <PagedList
            testID="list"
            query={query}
            getKey={(name) => name}
            renderItem={(name) => <Text>{name}</Text>}
            empty={<EmptyState icon="cube-outline" title="Chưa có hàng" />}
        />
    );
}

function renderList(fetchPage: FetchPage) {
    const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false, gcTime: Infinity } } });
    renderComponent(<PartList fetchPage={fetchPage} queryClient={queryClient} />);
}

const scrollToEnd = () => fireEvent(screen.getByTestId('list'), 'endReached');
const pullToRefresh = () => act(async () => screen.getByTestId('list').props.refreshControl.props.onRefresh());

test('shows a skeleton, not the empty state, while the first page loads', () => {
    renderList(() => new Promise(() => undefined));
    expect(screen.getByRole('progressbar', { name: 'Đang tải' })).toBeOnTheScreen();
    expect(screen.queryByText('Chưa có hàng')).toBeNull();
});

test('shows the empty state for an empty first page', async () => {
    renderList(async () => ({ items: [], nextCursor: null }));
    expect(await screen.findByText('Chưa có hàng')).toBeOnTheScreen();
});

test('shows the offline state when nothing is cached', async () => {
    renderList(jest.fn().mockRejectedValue(new ApiError('offline')));
    expect(await screen.findByText('Không có kết nối')).toBeOnTheScreen();
});

test('retry loads the list after an error', async () => {
    renderList(jest.fn().mockRejectedValueOnce(new ApiError('timeout')).mockResolvedValue(LAST_PAGE));
    await userEvent.press(await screen.findByRole('button', { name: 'Thử lại' }));
    expect(await screen.findByText('Lọc gió')).toBeOnTheScreen();
});

test('reaching the end requests the next page once', async () => {
    const fetchPage = jest.fn().mockResolvedValueOnce(FIRST_PAGE).mockResolvedValue(LAST_PAGE);
    renderList(fetchPage);
    await screen.findByText('Bugi');
    scrollToEnd();
    await screen.findByText('Lọc gió');
    expect(fetchPage.mock.calls).toEqual([[null], ['second']]);
});

test('a failed next page keeps the loaded rows and can be retried', async () => {
    renderList(
        jest
            .fn()
            .mockResolvedValueOnce(FIRST_PAGE)
            .mockRejectedValueOnce(new ApiError('timeout'))
            .mockResolvedValue(LAST_PAGE)
    );
    await screen.findByText('Bugi');
    scrollToEnd();
    await userEvent.press(await screen.findByRole('button', { name: 'Thử lại' }));
    expect(await screen.findByText('Lọc gió')).toBeOnTheScreen();
    expect(screen.getByText('Bugi')).toBeOnTheScreen();
});

test('a failed pull to refresh keeps the rows and shows the error', async () => {
    renderList(jest.fn().mockResolvedValueOnce(LAST_PAGE).mockRejectedValue(new ApiError('offline')));
    await screen.findByText('Lọc gió');
    await pullToRefresh();
    expect(await screen.findByText(/Không kết nối được/)).toBeOnTheScreen();
    expect(screen.getByText('Lọc gió')).toBeOnTheScreen();
});
