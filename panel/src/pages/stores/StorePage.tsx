import { isActiveStoreStatus, storeRoutes, type ManagedStore } from '@kho-zin/contract';
import { Alert, SimpleGrid, Stack } from '@mantine/core';
import type { ReactElement } from 'react';
import { useParams } from 'react-router';
import { PageHeader, QueryView } from '../../components';
import { useApiQuery, useDataChanged } from '../../hooks';
import { PointsStatementTable } from './PointsStatementTable';
import { ApplicationDecision, RestoreStoreButton, VerifiedStoreActions } from './StatusActions';
import { StoreBadges } from './StoreBadges';
import { IdentityCard, ImportCard, SellingTermsCard } from './StoreCards';
import { StoreFigures } from './StoreFigures';
import { StoreMembersCard } from './StoreMembersCard';

const STATUS_ACTIONS = {
    submitted: ApplicationDecision,
    verified: VerifiedStoreActions,
    suspended: RestoreStoreButton,
    declined: null
};

function StoreDetails({ store }: { store: ManagedStore }): ReactElement {
    const isActive = isActiveStoreStatus(store.status);
    const Actions = STATUS_ACTIONS[store.status];
    return (
        <>
            <PageHeader
                breadcrumbs={[{ label: 'Cần xử lý' }, { label: 'Đại lý', to: '/stores' }]}
                title={store.name}
                status={<StoreBadges store={store} />}
                actions={Actions && <Actions store={store} />}
            />
            {store.statusReason && (
                <Alert color="red" title={isActive ? 'Lý do tạm ngưng' : 'Lý do từ chối'}>
                    {store.statusReason}
                </Alert>
            )}
            {isActive && <StoreFigures store={store} />}
            <SimpleGrid cols={2}>
                <Stack>
                    <IdentityCard store={store} />
                    {isActive && <ImportCard store={store} />}
                </Stack>
                <Stack>
                    {isActive && <SellingTermsCard store={store} />}
                    <StoreMembersCard storeId={store.id} />
                </Stack>
            </SimpleGrid>
            {isActive && <PointsStatementTable storeId={store.id} />}
        </>
    );
}

export default function StorePage(): ReactElement {
    const { id = '' } = useParams();
    const store = useApiQuery(storeRoutes.getManagedStore, { params: { id } });
    useDataChanged('queues', [
        storeRoutes.getManagedStore,
        storeRoutes.listManagedStoreMembers,
        storeRoutes.getAdminSales
    ]);
    return <QueryView query={store}>{(loadedStore) => <StoreDetails store={loadedStore} />}</QueryView>;
}
