import { formatDateTime, formatLocation, formatPhoneNumber, storeRoutes, type ManagedStore } from '@kho-zin/contract';
import { Button, Group, Modal, SimpleGrid, Stack, Text } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { IoCheckmarkDoneOutline } from 'react-icons/io5';
import { PagedTable, ProtectedImage, TextCell, type TableColumn } from '../../components';
import { useTableState } from '../../hooks';
import { ApplicationDecision } from './StatusActions';
import { StoreIdentityList } from './StoreIdentityList';

const COLUMNS: TableColumn<ManagedStore>[] = [
    {
        accessor: 'name',
        title: 'Cửa hàng',
        render: (store) => <TextCell title={store.name} subtitle={formatLocation(store)} />
    },
    {
        accessor: 'ownerName',
        title: 'Người đăng ký',
        render: (store) => <TextCell title={store.ownerName} subtitle={formatPhoneNumber(store.phone)} />
    },
    { accessor: 'taxCode', title: 'Mã số thuế', noWrap: true },
    {
        accessor: 'statusChangedAt',
        title: 'Gửi lúc',
        noWrap: true,
        render: (store) => formatDateTime(store.statusChangedAt ?? store.createdAt)
    }
];

function ApplicationModal({ store, onClose }: { store: ManagedStore; onClose: () => void }): ReactElement {
    // Escape belongs to the license viewer, which opens above this modal.
    return (
        <Modal opened title={`Xác minh ${store.name}`} size={880} closeOnEscape={false} onClose={onClose}>
            <SimpleGrid cols={2} spacing="lg">
                {store.licenseUrl && <ProtectedImage url={store.licenseUrl} alt="Giấy phép kinh doanh" height={480} />}
                <Stack>
                    <StoreIdentityList store={store} />
                    <Text size="xs" c="dimmed" flex={1}>
                        Đối chiếu tên, mã số thuế và địa chỉ với giấy phép; bấm vào ảnh để phóng to. Sau khi xác minh,
                        cửa hàng hiện công khai và nhận được đơn.
                    </Text>
                    <Group gap="sm" grow>
                        <ApplicationDecision store={store} onDone={onClose} />
                    </Group>
                </Stack>
            </SimpleGrid>
        </Modal>
    );
}

export default function ApplicationsTab(): ReactElement {
    const table = useTableState(storeRoutes.listManagedStores, {
        fixedQuery: { status: 'submitted', direction: 'asc' }
    });
    // A snapshot that ignores refetches, so that the server refuses a decision on details that changed meanwhile.
    const [reviewedStore, setReviewedStore] = useState<ManagedStore | null>(null);
    const reviewColumn: TableColumn<ManagedStore> = {
        accessor: 'id',
        textAlign: 'right',
        render: (store) => (
            <Button size="xs" variant="light" onClick={() => setReviewedStore(store)}>
                Xem hồ sơ
            </Button>
        )
    };
    return (
        <>
            <PagedTable
                table={table}
                columns={[...COLUMNS, reviewColumn]}
                onRowClick={setReviewedStore}
                empty={{
                    icon: IoCheckmarkDoneOutline,
                    title: 'Không có hồ sơ nào đang chờ',
                    description: 'Hồ sơ đại lý gửi từ ứng dụng sẽ hiện ở đây.'
                }}
            />
            {reviewedStore && <ApplicationModal store={reviewedStore} onClose={() => setReviewedStore(null)} />}
        </>
    );
}
