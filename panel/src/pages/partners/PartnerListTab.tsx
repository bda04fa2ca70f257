import {
    formatNumber,
    getProvinceName,
    PARTNER_STATUS_LABELS,
    partnerRoutes,
    PROVINCES,
    type ManagedPartner
} from '@kho-zin/contract';
import type { ReactElement } from 'react';
import { IoConstructOutline } from 'react-icons/io5';
import { createOptions, PagedTable, SearchFilter, SelectFilter, type TableColumn } from '../../components';
import { useTableState } from '../../hooks';
import { OWNER_COLUMN, SHOP_COLUMN } from './partner-columns';
import { PartnerStatusBadge } from './PartnerStatusBadge';

const PROVINCE_OPTIONS = PROVINCES.map(({ code }) => ({ value: code, label: getProvinceName(code) }));

const COLUMNS: TableColumn<ManagedPartner>[] = [
    { ...SHOP_COLUMN, sortable: true },
    { accessor: 'partnerCode', title: 'Mã', noWrap: true, render: (partner) => partner.partnerCode ?? '—' },
    OWNER_COLUMN,
    {
        accessor: 'installationCount',
        title: 'Lượt lắp',
        textAlign: 'right',
        render: (partner) => formatNumber(partner.installationCount)
    },
    { accessor: 'status', title: 'Trạng thái', render: (partner) => <PartnerStatusBadge status={partner.status} /> }
];

export default function PartnerListTab(): ReactElement {
    const table = useTableState(partnerRoutes.listManagedPartners);
    return (
        <PagedTable
            table={table}
            columns={COLUMNS}
            getRowLink={(partner) => `/partners/${partner.id}`}
            filters={
                <>
                    <SearchFilter placeholder="Tìm tên, mã đối tác, số điện thoại" {...table.getFilterProps('q')} />
                    <SelectFilter
                        label="Trạng thái"
                        options={createOptions(PARTNER_STATUS_LABELS)}
                        {...table.getFilterProps('status')}
                    />
                    <SelectFilter
                        label="Tỉnh, thành phố"
                        options={PROVINCE_OPTIONS}
                        {...table.getFilterProps('province')}
                    />
                </>
            }
            empty={{
                icon: IoConstructOutline,
                title: 'Chưa có đối tác nào',
                description: 'Tiệm sửa xe gửi hồ sơ trong ứng dụng, ở mục Tài khoản.'
            }}
        />
    );
}
