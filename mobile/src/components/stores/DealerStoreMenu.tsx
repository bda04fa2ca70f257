import { formatNumber, type ManagedStore, type SalesSummary } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraftInvoiceCount } from '../../hooks/invoices/useDraftInvoiceCount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ModeSwitchCard } from '../account';
import { formatRating, MenuCard, MenuRow } from '../ui';

export function DealerStoreMenu({ store, sales }: { store: ManagedStore; sales: SalesSummary | undefined }): ReactNode {
    const { t } = useTranslation('stores');
    const navigation = useAppNavigation();
    const draftInvoiceCount = useDraftInvoiceCount();
    return (
        <>
            <MenuCard title={t('menu.books')}>
                <MenuRow
                    icon="wallet-outline"
                    tone="gold"
                    title={t('statement.title')}
                    subtitle={sales && t('menu.pointsThisMonth', { points: formatNumber(sales.month.points) })}
                    onPress={() => navigation.navigate('PointsStatement')}
                />
                <MenuRow
                    icon="document-text-outline"
                    tone="blue"
                    title={t('menu.invoices')}
                    subtitle={t('menu.invoicesHint')}
                    badgeCount={draftInvoiceCount}
                    onPress={() => navigation.navigate('DealerInvoices')}
                />
            </MenuCard>
            <MenuCard title={t('menu.store')}>
                <MenuRow
                    icon="settings-outline"
                    title={t('settings.title')}
                    subtitle={t('menu.settingsHint')}
                    onPress={() => navigation.navigate('StoreSettings')}
                />
                <MenuRow
                    icon="people-outline"
                    title={t('team.title')}
                    onPress={() => navigation.navigate('StoreTeam')}
                />
                <MenuRow
                    icon="star-outline"
                    title={t('reviews.title')}
                    value={
                        store.rating === null
                            ? undefined
                            : `${formatRating(store.rating)} (${formatNumber(store.ratingCount)})`
                    }
                    onPress={() => navigation.navigate('DealerReviews')}
                />
                <MenuRow
                    icon="eye-outline"
                    title={t('menu.publicPage')}
                    onPress={() => navigation.navigate('Store', { storeId: store.id })}
                />
            </MenuCard>
            <ModeSwitchCard />
        </>
    );
}
