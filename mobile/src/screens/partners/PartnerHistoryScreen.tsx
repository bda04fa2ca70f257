import { partnerRoutes, pointsRoutes, spacing } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PointsRow } from '../../components/orders';
import { PartnerHeader } from '../../components/partners/PartnerHeader';
import { RedemptionRow } from '../../components/partners/RedemptionRow';
import { EmptyState, MenuCard, PagedList, Screen, SegmentedTabs } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePagedQuery } from '../../hooks/usePagedQuery';

const SECTIONS = ['points', 'shop'] as const;

function EmptyHistory(): ReactNode {
    const { t } = useTranslation(['partners', 'common']);
    const navigation = useAppNavigation();
    return (
        <EmptyState
            icon="build-outline"
            tone="gold"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
            action={{ label: t('common:tabs.PartnerRedeem'), onPress: () => navigation.navigate('PartnerRedeem') }}
        />
    );
}

function PointsLedger(): ReactNode {
    const query = usePagedQuery(pointsRoutes.getPointsHistory, { query: {} }, { persist: true });
    return (
        <PagedList
            query={query}
            getKey={(transaction) => transaction.id}
            renderItem={(transaction) => <PointsRow transaction={transaction} />}
            empty={<EmptyHistory />}
        />
    );
}

function ShopRedemptions(): ReactNode {
    const query = usePagedQuery(partnerRoutes.listRedemptions, {}, { persist: true });
    return (
        <PagedList
            query={query}
            gap="sm"
            getKey={(redemption) => redemption.id}
            renderItem={(redemption) => (
                <MenuCard>
                    <RedemptionRow redemption={redemption} showsMechanic />
                </MenuCard>
            )}
            empty={<EmptyHistory />}
        />
    );
}

export function PartnerHistoryScreen(): ReactNode {
    const { t } = useTranslation('partners');
    const [section, setSection] = useState<(typeof SECTIONS)[number]>('points');
    return (
        <Screen header={<PartnerHeader />} isScrollable={false}>
            <View style={styles.tabs}>
                <SegmentedTabs
                    tabs={SECTIONS.map((value) => ({ value, label: t(`history.${value}`) }))}
                    value={section}
                    onChange={setSection}
                />
            </View>
            {section === 'points' ? <PointsLedger /> : <ShopRedemptions />}
        </Screen>
    );
}

const styles = StyleSheet.create({ tabs: { paddingTop: spacing.md, paddingHorizontal: spacing.lg } });
