import { catalogRoutes, type HomeContent } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getBusinessGroup, HomeShortcuts, HomeTierCard } from '../../components/business';
import { BestSellers } from '../../components/home/BestSellers';
import { FeaturedStores } from '../../components/home/FeaturedStores';
import { HomeHeader } from '../../components/home/HomeHeader';
import { HomeSkeleton } from '../../components/home/HomeSkeleton';
import { ModelLineGrid } from '../../components/home/ModelLineGrid';
import { SupportLinks } from '../../components/home/SupportLinks';
import { EmptyState, QueryView, Screen } from '../../components/ui';
import { MyBikeCard } from '../../components/vehicle';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useGuestBikesStore } from '../../stores/guestBikesStore';

/** Shops and distributors buy for no bike of their own, so they see their tier progress instead. */
function LeadCard({ home }: { home: HomeContent }): ReactNode {
    const user = useCurrentUser();
    const guestBike = useGuestBikesStore(({ bikes }) => bikes.find((bike) => bike.isPrimary));
    if (user && getBusinessGroup(user) === 'trade') return <HomeTierCard user={user} />;
    return home.modelLines.length > 0 && <MyBikeCard bike={home.primaryBike ?? guestBike ?? null} />;
}

function HomeSections({ home }: { home: HomeContent }): ReactNode {
    const { t } = useTranslation('catalog');
    const navigation = useAppNavigation();
    return (
        <>
            <LeadCard home={home} />
            <HomeShortcuts />
            {home.modelLines.length > 0 && <ModelLineGrid lines={home.modelLines} />}
            {home.featuredStores.length > 0 ? (
                <FeaturedStores stores={home.featuredStores} />
            ) : (
                <EmptyState
                    icon="storefront-outline"
                    title={t('home.emptyTitle')}
                    message={t('home.emptyMessage')}
                    action={{ label: t('home.openStore'), onPress: () => navigation.navigate('StoreApplication') }}
                />
            )}
            <SupportLinks hotline={home.hotline} />
            {home.bestSellers.length > 0 && <BestSellers products={home.bestSellers} />}
        </>
    );
}

export function HomeScreen(): ReactNode {
    const query = useApiQuery(catalogRoutes.getHome, {}, { persist: true });
    return (
        <Screen header={<HomeHeader />} onRefresh={query.refetch}>
            <QueryView query={query} skeleton={<HomeSkeleton />}>
                {(home) => <HomeSections home={home} />}
            </QueryView>
        </Screen>
    );
}
