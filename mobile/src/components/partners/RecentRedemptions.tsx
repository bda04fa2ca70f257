import type { Page, Redemption } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ListSkeleton, MenuCard, MenuRow, QueryView, SectionHeader, Stack, type QueryState } from '../ui';
import { RedemptionRow } from './RedemptionRow';

export function RecentRedemptions({ query }: { query: QueryState<Page<Redemption>> }): ReactNode {
    const { t } = useTranslation('partners');
    const navigation = useAppNavigation();
    return (
        <Stack gap="sm">
            <SectionHeader title={t('history.title')} onAction={() => navigation.navigate('PartnerHistory')} />
            <QueryView query={query} skeleton={<ListSkeleton count={2} />}>
                {({ items }) => (
                    <MenuCard>
                        {items.length === 0 ? (
                            <MenuRow
                                icon="build-outline"
                                tone="gold"
                                title={t('history.emptyTitle')}
                                subtitle={t('history.emptyMessage')}
                            />
                        ) : (
                            items.map((redemption) => <RedemptionRow key={redemption.id} redemption={redemption} />)
                        )}
                    </MenuCard>
                )}
            </QueryView>
        </Stack>
    );
}
