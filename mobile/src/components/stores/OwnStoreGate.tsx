import { isActiveStoreStatus, type ManagedStore } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnStore } from '../../hooks/stores/useOwnStore';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { EmptyState, QueryView, Screen, ScreenHeader } from '../ui';

interface OwnStoreGateProps {
    title: string;
    isOwnerOnly?: boolean;
    children: (store: ManagedStore, isOwner: boolean) => ReactNode;
}

/** Renders a dealer screen once the user's store has loaded. A link or a notification can lead anyone here. */
export function OwnStoreGate({ title, isOwnerOnly = false, children }: OwnStoreGateProps): ReactNode {
    const { t } = useTranslation('stores');
    const navigation = useAppNavigation();
    const query = useOwnStore();
    const isOwner = useCurrentUser()?.store?.role === 'owner';
    const store = query.data?.store;
    const isStaff = isActiveStoreStatus(store?.status);
    if (store && isStaff && (isOwner || !isOwnerOnly)) return children(store, isOwner);

    return (
        <Screen header={<ScreenHeader title={title} />}>
            <QueryView query={query}>
                {() => (
                    <EmptyState
                        icon="lock-closed-outline"
                        title={t(isStaff ? 'access.ownerOnly' : 'access.staffOnly')}
                        action={{ label: t('access.back'), onPress: navigation.goBack }}
                    />
                )}
            </QueryView>
        </Screen>
    );
}
