import { partnerRoutes, searchTextSchema } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AreaFilter, type Area } from '../../components/partners/AreaFilter';
import { EmptyDirectory } from '../../components/partners/EmptyDirectory';
import { PartnerCard } from '../../components/partners/PartnerCard';
import { ListSkeleton, MenuCard, MenuRow, PagedList, Screen, ScreenHeader, SearchField } from '../../components/ui';
import { useSavedAddresses } from '../../hooks/account/useSavedAddresses';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import type { ScreenProps } from '../../navigation/types';

function ApplicationLink(): ReactNode {
    const { t } = useTranslation('partners');
    const navigation = useAppNavigation();
    const requireSignIn = useRequireSignIn();
    return (
        <MenuCard>
            <MenuRow
                icon="ribbon-outline"
                tone="gold"
                title={t('directory.apply')}
                subtitle={t('directory.applyHint')}
                onPress={() => requireSignIn(() => navigation.navigate('PartnerApplication'))}
            />
        </MenuCard>
    );
}

export function PartnersScreen({ route, navigation }: ScreenProps<'Partners'>): ReactNode {
    const { t } = useTranslation('partners');
    const isPartner = Boolean(useCurrentUser()?.partner);
    const defaultAddress = useSavedAddresses().data?.items[0];
    const { province = defaultAddress?.province ?? '', ward = '' } = route.params ?? {};
    const [searchText, setSearchText] = useState('');
    const q = useDebouncedValue(searchText.trim());
    const partners = usePagedQuery(
        partnerRoutes.listPartners,
        { query: { q, province: province || undefined, ward: ward || undefined } },
        { persist: q === '' }
    );
    const areaProps = { area: { province, ward }, onChange: (area: Area) => navigation.setParams(area) };

    const header = (
        <ScreenHeader title={t('directory.title')}>
            <SearchField
                value={searchText}
                onChangeText={setSearchText}
                placeholder={t('directory.search')}
                maxLength={searchTextSchema.maxLength ?? undefined}
            />
            <AreaFilter {...areaProps} />
        </ScreenHeader>
    );
    return (
        <Screen header={header} isScrollable={false}>
            <PagedList
                key={`${province}:${ward}`}
                query={partners}
                getKey={(partner) => partner.id}
                renderItem={(partner) => <PartnerCard partner={partner} />}
                skeleton={<ListSkeleton shape="card" count={3} />}
                footer={!isPartner && <ApplicationLink />}
                empty={<EmptyDirectory {...areaProps} isSearching={q !== ''} />}
            />
        </Screen>
    );
}
