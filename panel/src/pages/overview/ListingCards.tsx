import { catalogRoutes, formatNumber, type ListingSummary } from '@kho-zin/contract';
import { Anchor, Group, Stack } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { IoCubeOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { EmptyState, ProductCell, QueryView, SectionCard, ToneBadge } from '../../components';
import { useApiQuery, useDataChanged } from '../../hooks';

const ROW_COUNT = 5;

interface ListingCardProps {
    title: string;
    emptyTitle: string;
    filters: { sort: 'soldCount' } | { status: 'low_stock' };
    renderBadge: (listing: ListingSummary) => ReactNode;
}

function ListingCard({ title, emptyTitle, filters, renderBadge }: ListingCardProps): ReactElement {
    const listingsQuery = useApiQuery(catalogRoutes.listListings, { query: { ...filters, limit: ROW_COUNT } });
    useDataChanged('catalog', [catalogRoutes.listListings]);
    return (
        <SectionCard
            title={title}
            actions={
                <Anchor component={Link} to={`/products?${new URLSearchParams(filters)}`}>
                    Xem tất cả
                </Anchor>
            }
        >
            <QueryView query={listingsQuery}>
                {({ items }) => (
                    <Stack gap="sm">
                        {items.length === 0 && <EmptyState icon={IoCubeOutline} title={emptyTitle} />}
                        {items.map((listing) => (
                            <Group key={listing.sku} justify="space-between" wrap="nowrap">
                                <ProductCell
                                    product={listing}
                                    detail={listing.storeName}
                                    to={`/products/${encodeURIComponent(listing.sku)}`}
                                />
                                {renderBadge(listing)}
                            </Group>
                        ))}
                    </Stack>
                )}
            </QueryView>
        </SectionCard>
    );
}

export function BestSellersCard(): ReactElement {
    return (
        <ListingCard
            title="Bán chạy nhất"
            emptyTitle="Chưa có sản phẩm"
            filters={{ sort: 'soldCount' }}
            renderBadge={({ soldCount }) => <ToneBadge tone="green">Đã bán {formatNumber(soldCount)}</ToneBadge>}
        />
    );
}

export function LowStockCard(): ReactElement {
    return (
        <ListingCard
            title="Sắp hết hàng"
            emptyTitle="Không có mã nào sắp hết"
            filters={{ status: 'low_stock' }}
            renderBadge={({ onHand, reserved }) =>
                onHand > reserved ? (
                    <ToneBadge tone="amber">Còn {onHand - reserved}</ToneBadge>
                ) : (
                    <ToneBadge tone="red">Hết hàng</ToneBadge>
                )
            }
        />
    );
}
