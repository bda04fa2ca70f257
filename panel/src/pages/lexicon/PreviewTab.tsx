import { formatMoney, formatNumber, searchRoutes } from '@kho-zin/contract';
import { Group } from '@mantine/core';
import type { ReactElement } from 'react';
import { IoSearchOutline } from 'react-icons/io5';
import { PagedTable, ProductCell, SearchFilter, ToneBadge } from '../../components';
import { useTableState } from '../../hooks';

/** Runs the buyers' search, so that an admin can check a term. */
export default function PreviewTab(): ReactElement {
    const table = useTableState(searchRoutes.searchProducts);
    const { chips = [], ignoredWords = [] } = table.result.data ?? {};
    return (
        <PagedTable
            table={table}
            idAccessor="sku"
            filters={
                <>
                    <SearchFilter placeholder="Gõ như khách tìm" {...table.getFilterProps('q')} />
                    <Group gap="xs">
                        {chips.map(({ text, label }, index) => (
                            <ToneBadge key={index} tone="gold">{`${text} → ${label}`}</ToneBadge>
                        ))}
                        {ignoredWords.length > 0 && (
                            <ToneBadge tone="red">{`Bỏ bớt: ${ignoredWords.join(', ')}`}</ToneBadge>
                        )}
                    </Group>
                </>
            }
            columns={[
                {
                    accessor: 'name',
                    title: 'Sản phẩm',
                    render: (product) => (
                        <ProductCell product={product} to={`/products/${encodeURIComponent(product.sku)}`} />
                    )
                },
                { accessor: 'storeName', title: 'Đại lý' },
                {
                    accessor: 'retailPrice',
                    title: 'Giá lẻ',
                    textAlign: 'right',
                    noWrap: true,
                    render: (product) => formatMoney(product.retailPrice)
                },
                {
                    accessor: 'stock',
                    title: 'Còn',
                    textAlign: 'right',
                    render: (product) => formatNumber(product.stock)
                }
            ]}
            empty={{
                icon: IoSearchOutline,
                title: 'Chưa có sản phẩm đang bán',
                description: 'Nhập bảng giá của một đại lý rồi thử lại.'
            }}
        />
    );
}
