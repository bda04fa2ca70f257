import { isActiveStoreStatus, type ManagedStore } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApplicationIntro } from '../../components/stores/ApplicationIntro';
import { ApplicationProgress } from '../../components/stores/ApplicationProgress';
import { Button, QueryView, Screen, ScreenHeader } from '../../components/ui';
import { useOwnStore } from '../../hooks/stores/useOwnStore';
import { useAppMode } from '../../hooks/useAppMode';
import { useAppNavigation } from '../../hooks/useAppNavigation';

function NextStepButton({ store }: { store: ManagedStore | null }): ReactNode {
    const { t } = useTranslation('stores');
    const navigation = useAppNavigation();
    const { availableModes, switchMode } = useAppMode();
    const openForm = (): void => navigation.navigate('StoreApplicationForm');

    if (!store) return <Button label={t('application.start')} trailingIcon="arrow-forward" onPress={openForm} />;
    if (store.status === 'declined') return <Button label={t('application.correct')} onPress={openForm} />;
    if (!isActiveStoreStatus(store.status))
        return <Button label={t('application.edit')} variant="outline" onPress={openForm} />;
    return (
        <Button
            label={t('application.openDealerMode')}
            icon="storefront-outline"
            isDisabled={!availableModes.includes('dealer')}
            // A store without listings starts at its setup checklist.
            onPress={() => (store.productCount === 0 ? navigation.navigate('DealerStore') : switchMode('dealer'))}
        />
    );
}

export function StoreApplicationScreen(): ReactNode {
    const { t } = useTranslation('stores');
    const query = useOwnStore();
    return (
        <Screen
            header={<ScreenHeader title={t('application.title')} />}
            footer={query.data && <NextStepButton store={query.data.store} />}
            onRefresh={query.refetch}
        >
            <QueryView query={query}>
                {({ store }) => (store ? <ApplicationProgress store={store} /> : <ApplicationIntro />)}
            </QueryView>
        </Screen>
    );
}
