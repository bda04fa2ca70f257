import { storeRoutes, type Storefront } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderActions } from '../../components/layout/HeaderActions';
import { StoreAbout } from '../../components/stores/StoreAbout';
import { StoreHero } from '../../components/stores/StoreHero';
import { StoreProducts } from '../../components/stores/StoreProducts';
import { StoreReviews } from '../../components/stores/StoreReviews';
import {
    Button,
    Notice,
    QueryView,
    Row,
    Screen,
    ScreenHeader,
    SearchButton,
    SegmentedTabs,
    Skeleton,
    SkeletonGroup
} from '../../components/ui';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import type { ScreenProps } from '../../navigation/types';

const SECTIONS = { products: StoreProducts, reviews: StoreReviews, about: StoreAbout };
type SectionName = keyof typeof SECTIONS;
const SECTION_NAMES = Object.keys(SECTIONS) as SectionName[];

function StoreActions({ store }: { store: Storefront }): ReactNode {
    const { t } = useTranslation('stores');
    const navigation = useAppNavigation();
    const requireSignIn = useRequireSignIn();
    const callPhone = usePhoneCall();
    const isOwnStore = useCurrentUser()?.storeId === store.id;
    if (isOwnStore)
        return (
            <Button
                label={t('settings.title')}
                icon="settings-outline"
                variant="tonal"
                onPress={() => navigation.navigate('StoreSettings')}
            />
        );
    return (
        <Row>
            <Button label={t('page.call')} icon="call-outline" variant="tonal" onPress={() => callPhone(store.phone)} />
            <Button
                flex
                label={t('page.chat')}
                icon="chatbubble-ellipses-outline"
                onPress={() => requireSignIn(() => navigation.navigate('ChatThread', { storeId: store.id }))}
            />
        </Row>
    );
}

function StoreSkeleton(): ReactNode {
    return (
        <SkeletonGroup gap="md" padding="lg">
            {[120, 190, 44, 130].map((height) => (
                <Skeleton key={height} height={height} radius="card" />
            ))}
        </SkeletonGroup>
    );
}

export function StoreScreen({ route, navigation }: ScreenProps<'Store'>): ReactNode {
    const { t } = useTranslation('stores');
    const { storeId } = route.params;
    const storefront = useApiQuery(storeRoutes.getStorefront, { params: { id: storeId } }, { persist: true });
    const [sectionName, setSectionName] = useState<SectionName>('products');
    const Section = SECTIONS[sectionName];
    const tabs = SECTION_NAMES.map((value) => ({ value, label: t(`page.tabs.${value}`) }));
    const searchButton = (
        <SearchButton placeholder={t('page.search')} onPress={() => navigation.push('Search', { storeId })} />
    );
    return (
        <Screen
            header={<ScreenHeader middle={searchButton} right={<HeaderActions />} />}
            footer={storefront.data && <StoreActions store={storefront.data} />}
            isScrollable={false}
        >
            <QueryView query={storefront} skeleton={<StoreSkeleton />}>
                {(store) => (
                    <Section
                        store={store}
                        onRefresh={storefront.refetch}
                        header={
                            <>
                                <StoreHero store={store} />
                                {!store.verified && <Notice tone="amber" message={t('page.suspended')} />}
                                <SegmentedTabs tabs={tabs} value={sectionName} onChange={setSectionName} />
                            </>
                        }
                    />
                )}
            </QueryView>
        </Screen>
    );
}
