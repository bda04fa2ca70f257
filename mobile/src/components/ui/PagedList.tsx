import type { Page } from '@kho-zin/contract';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../hooks/useErrorText';
import { showToast } from '../../stores/toastStore';
import { ItemList, type ItemListProps } from './ItemList';
import { Stack } from './Layout';
import { Notice } from './Notice';
import { QueryView, type QueryState } from './QueryView';
import { ListSkeleton } from './Skeleton';
import { Spinner } from './Spinner';

/** The part of a react-query infinite result that the list reads. */
interface PagedQueryState<Item> extends QueryState<{ pages: Page<Item>[] }> {
    refetch: () => Promise<{ error: unknown }>;
    fetchNextPage: () => Promise<unknown>;
    hasNextPage: boolean;
    isFetching: boolean;
    isFetchingNextPage: boolean;
    isFetchNextPageError: boolean;
}

interface PagedListProps<Item> extends Omit<ItemListProps<Item>, 'items' | 'placeholder' | 'onEndReached'> {
    query: PagedQueryState<Item>;
    /** Usually an `EmptyState`. */
    empty: ReactElement;
    skeleton?: ReactNode;
}

/** Returns a function that requests the next page. It waits for a running refetch, which `fetchNextPage` would cancel. */
function useNextPageRequest<Item>({
    hasNextPage,
    isFetching,
    isFetchingNextPage,
    fetchNextPage
}: PagedQueryState<Item>): () => void {
    const [isRequested, setIsRequested] = useState(false);
    useEffect(() => {
        if (!isRequested || isFetching) return;
        setIsRequested(false);
        if (hasNextPage) void fetchNextPage();
    }, [isRequested, isFetching, hasNextPage, fetchNextPage]);
    return () => setIsRequested(hasNextPage && !isFetchingNextPage);
}

/** `footer` appears after the last page. `onRefresh` runs alongside the list's own refetch. */
export function PagedList<Item>({
    query,
    empty,
    skeleton,
    footer,
    onRefresh,
    ...listProps
}: PagedListProps<Item>): ReactNode {
    const { t } = useTranslation('ui');
    const getErrorText = useErrorText();
    const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
    const loadNextPage = useNextPageRequest(query);

    async function refreshList(): Promise<void> {
        const [{ error }] = await Promise.all([query.refetch(), onRefresh?.()]);
        if (error) showToast({ message: getErrorText(error), tone: 'error' });
    }

    function renderFooter(): ReactNode {
        if (query.isFetchingNextPage)
            return (
                <Stack padding="lg">
                    <Spinner />
                </Stack>
            );
        if (query.isFetchNextPageError)
            return (
                <Notice
                    tone="red"
                    message={getErrorText(query.error)}
                    action={{ label: t('retry'), onPress: loadNextPage }}
                />
            );
        return items.length > 0 && !query.hasNextPage ? footer : null;
    }

    return (
        <ItemList
            {...listProps}
            items={items}
            placeholder={
                <QueryView
                    query={query}
                    skeleton={skeleton ?? <ListSkeleton padding={listProps.padding === 'none' ? 'lg' : 'none'} />}
                >
                    {() => empty}
                </QueryView>
            }
            footer={renderFooter()}
            onRefresh={refreshList}
            onEndReached={query.isFetchNextPageError ? undefined : loadNextPage}
        />
    );
}
