import {
    catalogRoutes,
    formatMoney,
    formatNumber,
    getTierPrice,
    LISTING_STATUS_LABELS,
    LOW_STOCK_THRESHOLD,
    type ListingSummary
} from '@kho-zin/contract';
import { Button, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { IoArchiveOutline, IoCubeOutline, IoPricetagsOutline, IoRefreshOutline } from 'react-icons/io5';
import {
    createOptions,
    PagedTable,
    ProductCell,
    RowMenu,
    SearchFilter,
    SegmentedFilter,
    SelectFilter,
    StoreSelect,
    TextCell,
    ToneBadge,
    type TableColumn
} from '../../components';
import { useApiQuery, useTableState, type TableState } from '../../hooks';
import { getListingPath } from './listing-links';
import { PriceChangeModal } from './PriceChangeModal';
import { useListingArchive } from './useListingArchive';

function StockCell({ onHand, reserved }: ListingSummary): ReactElement {
    const available = onHand - reserved;
    return (
        <>
            {available > LOW_STOCK_THRESHOLD ? (
                <Text fw={600}>{formatNumber(onHand)}</Text>
            ) : (
                <ToneBadge tone={available > 0 ? 'amber' : 'red'}>{formatNumber(onHand)}</ToneBadge>
            )}
            {reserved > 0 && (
                <Text size="xs" c="dimmed">
                    Đang giữ {formatNumber(reserved)}
                </Text>
            )}
        </>
    );
}

const COLUMNS: TableColumn<ListingSummary>[] = [
    {
        accessor: 'partNo',
        title: 'Sản phẩm',
        sortable: true,
        render: (listing) => <ProductCell product={listing} detail={listing.brand} />
    },
    { accessor: 'storeName', title: 'Cửa hàng' },
    {
        accessor: 'retailPrice',
        title: 'Giá lẻ',
        sortable: true,
        textAlign: 'right',
        noWrap: true,
        render: (listing) => (
            <TextCell
                title={formatMoney(listing.retailPrice)}
                subtitle={`C01 ${formatMoney(getTierPrice(listing, 'C01'))}`}
            />
        )
    },
    {
        accessor: 'onHand',
        title: 'Tồn kho',
        sortable: true,
        textAlign: 'right',
        noWrap: true,
        render: (listing) => <StockCell {...listing} />
    },
    {
        accessor: 'soldCount',
        title: 'Đã bán',
        sortable: true,
        textAlign: 'right',
        render: ({ soldCount }) => formatNumber(soldCount)
    }
];

function ListingFilters({ table }: { table: TableState<typeof catalogRoutes.listListings> }): ReactElement {
    const options = useApiQuery(catalogRoutes.getListingOptions, {}).data;
    const toOptions = (names: string[] = []) => names.map((name) => ({ value: name, label: name }));
    return (
        <>
            <Group gap="xs" w="100%">
                <SearchFilter placeholder="Tìm tên, mã phụ tùng, mã vạch" {...table.getFilterProps('q')} />
                <StoreSelect
                    aria-label="Cửa hàng"
                    placeholder="Cửa hàng"
                    flex="1 1 10rem"
                    clearable
                    {...table.getFilterProps('storeId')}
                />
                <SelectFilter
                    label="Hãng"
                    width={140}
                    options={toOptions(options?.brands)}
                    {...table.getFilterProps('brand')}
                />
                <SelectFilter
                    label="Dòng xe"
                    width={150}
                    options={toOptions(options?.modelLines)}
                    {...table.getFilterProps('modelLine')}
                />
            </Group>
            <SegmentedFilter
                label="Trạng thái"
                allLabel={null}
                options={createOptions(LISTING_STATUS_LABELS)}
                {...table.getFilterProps('status')}
            />
        </>
    );
}

export default function ListingsTab(): ReactElement {
    const table = useTableState(catalogRoutes.listListings, { defaults: { status: 'active' } });
    const [isChangingPrices, priceModal] = useDisclosure();
    const toggleArchived = useListingArchive();
    const selectedSkus = table.selectedItems.length > 0 ? table.selectedItems.map((listing) => listing.sku) : undefined;

    const menuColumn: TableColumn<ListingSummary> = {
        accessor: 'actions',
        render: (listing) => {
            const action = listing.isArchived
                ? { label: 'Bán lại', icon: IoRefreshOutline }
                : { label: 'Ngừng bán', icon: IoArchiveOutline, isDestructive: true };
            return <RowMenu rowName={listing.name} actions={[{ ...action, onClick: () => toggleArchived(listing) }]} />;
        }
    };
    const priceButton = (
        <Button size="xs" variant="light" leftSection={<IoPricetagsOutline />} onClick={priceModal.open}>
            Đổi giá hàng loạt
        </Button>
    );
    return (
        <>
            <PagedTable
                table={table}
                idAccessor="sku"
                columns={[...COLUMNS, menuColumn]}
                getRowLink={({ sku }) => getListingPath(sku)}
                filters={<ListingFilters table={table} />}
                actions={!selectedSkus && table.items.length > 0 && priceButton}
                selectionActions={priceButton}
                empty={{
                    icon: IoCubeOutline,
                    title: 'Chưa có sản phẩm',
                    description: 'Nhập bảng giá của một cửa hàng hoặc thêm từng sản phẩm.'
                }}
            />
            {isChangingPrices && (
                <PriceChangeModal filter={table.filters} skus={selectedSkus} onClose={priceModal.close} />
            )}
        </>
    );
}
