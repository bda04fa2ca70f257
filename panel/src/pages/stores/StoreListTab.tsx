import {
    formatDate,
    formatNumber,
    formatPhoneNumber,
    getProvinceName,
    searchProvinces,
    STORE_STATUS_LABELS,
    storeRoutes,
    type ManagedStore
} from '@kho-zin/contract';
import { Group } from '@mantine/core';
import type { ReactElement } from 'react';
import { IoStorefrontOutline } from 'react-icons/io5';
import {
    createOptions,
    PagedTable,
    SearchFilter,
    SelectFilter,
    TextCell,
    Thumbnail,
    type TableColumn
} from '../../components';
import { useTableState } from '../../hooks';
import { StoreBadges } from './StoreBadges';

const PROVINCE_OPTIONS = searchProvinces('').map(({ code }) => ({ value: code, label: getProvinceName(code) }));
const FEATURED_OPTIONS = createOptions({ true: 'Nổi bật', false: 'Thường' });

const COLUMNS: TableColumn<ManagedStore>[] = [
    {
        accessor: 'name',
        title: 'Cửa hàng',
        sortable: true,
        render: (store) => (
            <Group gap="sm" wrap="nowrap">
                <Thumbnail imageUrl={store.logoUrl} size={40} fallbackIcon={IoStorefrontOutline} />
                <TextCell title={store.name} subtitle={getProvinceName(store.province)} />
            </Group>
        )
    },
    {
        accessor: 'ownerName',
        title: 'Chủ cửa hàng',
        render: (store) => (
            <TextCell title={store.ownerName ?? 'Chưa có chủ'} subtitle={formatPhoneNumber(store.phone)} />
        )
    },
    {
        accessor: 'productCount',
        title: 'Mã hàng',
        textAlign: 'right',
        render: (store) => formatNumber(store.productCount)
    },
    { accessor: 'status', title: 'Trạng thái', render: (store) => <StoreBadges store={store} /> },
    {
        accessor: 'createdAt',
        title: 'Ngày tạo',
        sortable: true,
        noWrap: true,
        render: (store) => formatDate(store.createdAt)
    }
];

export default function StoreListTab(): ReactElement {
    const table = useTableState(storeRoutes.listManagedStores);
    return (
        <PagedTable
            table={table}
            columns={COLUMNS}
            getRowLink={(store) => `/stores/${store.id}`}
            filters={
                <>
                    <SearchFilter placeholder="Tìm tên, số điện thoại, mã số thuế" {...table.getFilterProps('q')} />
                    <SelectFilter
                        label="Trạng thái"
                        width={160}
                        options={createOptions(STORE_STATUS_LABELS)}
                        {...table.getFilterProps('status')}
                    />
                    <SelectFilter
                        label="Tỉnh, thành phố"
                        options={PROVINCE_OPTIONS}
                        {...table.getFilterProps('province')}
                    />
                    <SelectFilter
                        label="Hiển thị"
                        width={130}
                        options={FEATURED_OPTIONS}
                        {...table.getFilterProps('isFeatured')}
                    />
                </>
            }
            empty={{
                icon: IoStorefrontOutline,
                title: 'Chưa có cửa hàng nào',
                description:
                    'Đại lý gửi hồ sơ trong ứng dụng, hoặc bạn bấm “Thêm cửa hàng” để tạo cho một tài khoản có sẵn.'
            }}
        />
    );
}
