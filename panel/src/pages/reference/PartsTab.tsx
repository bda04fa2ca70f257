import { formatMoney, referenceRoutes, type ReferencePart } from '@kho-zin/contract';
import type { ReactElement } from 'react';
import { IoCubeOutline } from 'react-icons/io5';
import { PagedTable, ProductCell, SearchFilter, TextCell, type TableColumn } from '../../components';
import { useTableState } from '../../hooks';

const getListingsLink = ({ partNo }: ReferencePart): string => `/products?q=${encodeURIComponent(partNo)}`;

const COLUMNS: TableColumn<ReferencePart>[] = [
    {
        accessor: 'name',
        title: 'Phụ tùng',
        render: (part) => <ProductCell product={part} to={getListingsLink(part)} />
    },
    { accessor: 'brand', title: 'Hãng' },
    { accessor: 'sellerCount', title: 'Nơi bán', textAlign: 'right', noWrap: true },
    {
        accessor: 'retailPrice',
        title: 'Giá lẻ tốt nhất',
        render: (part) => <TextCell title={formatMoney(part.retailPrice)} subtitle={part.storeName} />
    }
];

export default function PartsTab(): ReactElement {
    const table = useTableState(referenceRoutes.listReferenceParts);
    return (
        <PagedTable
            table={table}
            idAccessor="sku"
            getRowLink={getListingsLink}
            filters={<SearchFilter placeholder="Tìm tên hoặc mã phụ tùng" {...table.getFilterProps('q')} />}
            columns={COLUMNS}
            empty={{
                icon: IoCubeOutline,
                title: 'Chưa có phụ tùng',
                description: 'Bảng này tự lập từ sản phẩm của các đại lý. Hãy nhập một bảng giá.'
            }}
        />
    );
}
