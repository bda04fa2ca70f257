import { getProvinceName, searchTextSchema, storeRoutes } from '@kho-zin/contract';
import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProvinceSheet } from '../../components/form';
import { StoreRow } from '../../components/product';
import {
    EmptyState,
    FilterChip,
    MenuCard,
    MenuRow,
    PagedList,
    Row,
    Screen,
    ScreenHeader,
    SearchField
} from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import type { ScreenProps } from '../../navigation/types';

export function StoresScreen({ navigation }: ScreenProps<'Stores'>): ReactNode {
    const { t } = useTranslation('stores');
    const requireSignIn = useRequireSignIn();
    const hasStore = Boolean(useCurrentUser()?.store);
    const [searchText, setSearchText] = useState('');
    const [province, setProvince] = useState('');
    const [isProvinceSheetOpen, setIsProvinceSheetOpen] = useState(false);
    const q = useDebouncedValue(searchText.trim());
    const isFiltered = q !== '' || province !== '';
    const stores = usePagedQuery(
        storeRoutes.listStores,
        { query: { q, province: province || undefined } },
        { persist: !isFiltered, placeholderData: keepPreviousData }
    );

    function clearFilters(): void {
        setSearchText('');
        setProvince('');
    }

    const header = (
        <ScreenHeader title={t('list.title')}>
            <SearchField
                value={searchText}
                onChangeText={setSearchText}
                placeholder={t('list.search')}
                maxLength={searchTextSchema.maxLength ?? undefined}
            />
            <Row>
                <FilterChip
                    icon="location-outline"
                    trailingIcon="chevron-down"
                    label={province ? getProvinceName(province) : t('list.allProvinces')}
                    isSelected={province !== ''}
                    onPress={() => setIsProvinceSheetOpen(true)}
                />
            </Row>
        </ScreenHeader>
    );
    const applicationCard = (
        <MenuCard>
            <MenuRow
                icon="storefront-outline"
                tone="gold"
                title={t('list.apply')}
                subtitle={t('list.applyHint')}
                onPress={() => requireSignIn(() => navigation.navigate('StoreApplication'))}
            />
        </MenuCard>
    );
    return (
        <Screen header={header} isScrollable={false}>
            <PagedList
                query={stores}
                getKey={(store) => store.id}
                renderItem={(store) => (
                    <StoreRow store={store} onPress={() => navigation.navigate('Store', { storeId: store.id })} />
                )}
                footer={!hasStore && applicationCard}
                empty={
                    <EmptyState
                        icon="storefront-outline"
                        title={t(isFiltered ? 'list.noMatchTitle' : 'list.emptyTitle')}
                        message={t(isFiltered ? 'list.noMatchMessage' : 'list.emptyMessage')}
                        action={isFiltered ? { label: t('list.clearFilters'), onPress: clearFilters } : undefined}
                    />
                }
            />
            <ProvinceSheet
                isOpen={isProvinceSheetOpen}
                onClose={() => setIsProvinceSheetOpen(false)}
                value={province}
                allLabel={t('list.allProvinces')}
                onSelect={setProvince}
            />
        </Screen>
    );
}
