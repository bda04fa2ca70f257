import { chatRoutes } from '@kho-zin/contract';
import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StoreRow } from '../../components/product';
import { EmptyState, PagedList, Screen, ScreenHeader, SearchField } from '../../components/ui';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedQuery } from '../../hooks/usePagedQuery';

/** The first step of a thread that was opened without a store, such as for a part that nobody lists. */
export function StorePicker({ onSelect }: { onSelect: (storeId: string) => void }): ReactNode {
    const { t } = useTranslation('chat');
    const [searchText, setSearchText] = useState('');
    const q = useDebouncedValue(searchText);
    const stores = usePagedQuery(chatRoutes.listChatStores, { query: { q } }, { placeholderData: keepPreviousData });
    const header = (
        <ScreenHeader title={t('stores.title')}>
            <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('stores.search')} />
        </ScreenHeader>
    );
    return (
        <Screen header={header} isScrollable={false}>
            <PagedList
                query={stores}
                getKey={(store) => store.id}
                renderItem={(store) => <StoreRow store={store} onPress={({ id }) => onSelect(id)} />}
                empty={
                    <EmptyState
                        icon="storefront-outline"
                        title={t('stores.emptyTitle')}
                        message={t('list.noMatchMessage')}
                    />
                }
            />
        </Screen>
    );
}
