import type { orderRoutes } from '@kho-zin/contract';
import type { ReactElement } from 'react';
import { SearchFilter, StoreSelect } from '../../components';
import type { TableState } from '../../hooks';

/** The filters that every table of orders has. */
export function OrderFilters({ table }: { table: TableState<typeof orderRoutes.listAdminOrders> }): ReactElement {
    return (
        <>
            <SearchFilter placeholder="Tìm mã đơn, tên, điện thoại, số tiền" {...table.getFilterProps('q')} />
            <StoreSelect
                aria-label="Cửa hàng"
                placeholder="Cửa hàng"
                w={200}
                clearable
                {...table.getFilterProps('storeId')}
            />
        </>
    );
}
