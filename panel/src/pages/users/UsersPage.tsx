import {
    adminRoutes,
    BUSINESS_TYPE_LABELS,
    formatDate,
    formatMoney,
    formatNumber,
    formatPhoneNumber,
    type ManagedUser
} from '@kho-zin/contract';
import type { ReactElement } from 'react';
import { IoPeopleOutline } from 'react-icons/io5';
import {
    createOptions,
    PagedTable,
    PageHeader,
    SearchFilter,
    SegmentedFilter,
    SelectFilter,
    TextCell,
    type TableColumn
} from '../../components';
import { useTableState } from '../../hooks';
import { ACCOUNT_STATUS_LABELS, MEMBERSHIP_LABELS, TIER_NAMES } from './user-labels';
import { UserBadges } from './UserBadges';

const COLUMNS: TableColumn<ManagedUser>[] = [
    {
        accessor: 'displayName',
        title: 'Người dùng',
        sortable: true,
        render: (user) => (
            <TextCell
                title={user.displayName}
                subtitle={user.phone ? formatPhoneNumber(user.phone) : user.email}
                to={`/users/${user.id}`}
            />
        )
    },
    { accessor: 'tier', title: 'Hạng và vai trò', render: (user) => <UserBadges user={user} /> },
    {
        accessor: 'spend12m',
        title: 'Mua 12 tháng',
        sortable: true,
        textAlign: 'right',
        noWrap: true,
        render: (user) => formatMoney(user.spend12m)
    },
    {
        accessor: 'pointsBalance',
        title: 'Điểm',
        sortable: true,
        textAlign: 'right',
        render: (user) => formatNumber(user.pointsBalance)
    },
    { accessor: 'createdAt', title: 'Đăng ký', sortable: true, render: (user) => formatDate(user.createdAt) }
];

export default function UsersPage(): ReactElement {
    const table = useTableState(adminRoutes.listUsers, { defaults: { sort: 'createdAt' } });
    return (
        <>
            <PageHeader
                breadcrumbs={[{ label: 'Hệ thống' }]}
                title="Người dùng và điểm"
                actions={
                    <SegmentedFilter
                        label="Trạng thái"
                        options={createOptions(ACCOUNT_STATUS_LABELS)}
                        {...table.getFilterProps('status')}
                    />
                }
            />
            <PagedTable
                table={table}
                columns={COLUMNS}
                getRowLink={(user) => `/users/${user.id}`}
                filters={
                    <>
                        <SearchFilter placeholder="Tìm tên, số điện thoại, e-mail" {...table.getFilterProps('q')} />
                        <SelectFilter
                            label="Hạng"
                            width={140}
                            options={createOptions(TIER_NAMES)}
                            {...table.getFilterProps('tier')}
                        />
                        <SelectFilter
                            label="Vai trò"
                            options={createOptions(MEMBERSHIP_LABELS)}
                            {...table.getFilterProps('role')}
                        />
                        <SelectFilter
                            label="Loại hình"
                            options={createOptions(BUSINESS_TYPE_LABELS)}
                            {...table.getFilterProps('businessType')}
                        />
                    </>
                }
                empty={{
                    icon: IoPeopleOutline,
                    title: 'Chưa có người dùng',
                    description: 'Khách tự đăng ký trong ứng dụng.'
                }}
            />
        </>
    );
}
