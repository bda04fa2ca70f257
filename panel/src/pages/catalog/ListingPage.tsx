import { catalogRoutes, LISTING_STATUS_LABELS, type Listing } from '@kho-zin/contract';
import { Alert, Anchor, Button, Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { IoCheckmark } from 'react-icons/io5';
import { Link, useParams } from 'react-router';
import { Form, PageHeader, QueryView, ToneBadge } from '../../components';
import { useApiMutation, useApiQuery, useDataChanged } from '../../hooks';
import { LISTING_BREADCRUMBS, LISTING_ROUTES } from './listing-links';
import { ListingFormFields } from './ListingFormFields';
import StockMovementTable from './StockMovementTable';
import { useListingArchive } from './useListingArchive';
import { useListingEditForm } from './useListingEditForm';

function ServiceReviewAlert({ sku, version }: Listing): ReactElement {
    const update = useApiMutation(catalogRoutes.updateListing, {
        invalidates: LISTING_ROUTES,
        successMessage: 'Đã xét xong'
    });
    const saveDecision = (isRetailServiceable: boolean) =>
        update.mutate({ params: { sku }, body: { version, isRetailServiceable } });
    return (
        <Alert color="amber">
            <Group gap="xs">
                <Text flex={1} inherit>
                    Lắp đặt miễn phí đã tạm tắt vì giá lẻ giảm xuống dưới hai lần điểm thưởng.
                </Text>
                <Button size="xs" variant="default" disabled={update.isPending} onClick={() => saveDecision(false)}>
                    Giữ tắt
                </Button>
                <Button size="xs" variant="default" disabled={update.isPending} onClick={() => saveDecision(true)}>
                    Bật lại
                </Button>
            </Group>
        </Alert>
    );
}

function ListingEditor({ listing }: { listing: Listing }): ReactElement {
    const form = useListingEditForm(listing);
    const toggleArchived = useListingArchive();
    const { isArchived } = listing;
    // As the footer, the fields come after a failed save's message, which then stands next to the button.
    return (
        <Form form={form} footer={<ListingFormFields form={form} listing={listing} />}>
            <PageHeader
                breadcrumbs={LISTING_BREADCRUMBS}
                title={listing.name}
                status={
                    <ToneBadge tone={isArchived ? 'neutral' : 'green'}>
                        {LISTING_STATUS_LABELS[isArchived ? 'archived' : 'active'].vi}
                    </ToneBadge>
                }
                description={
                    <>
                        {listing.sku} ·{' '}
                        <Anchor component={Link} to={`/stores/${listing.storeId}`}>
                            {listing.storeName}
                        </Anchor>
                    </>
                }
                actions={
                    <>
                        {form.isDirty() ? (
                            <Button variant="outline" onClick={form.reset}>
                                Hoàn tác
                            </Button>
                        ) : (
                            <Button variant="default" onClick={() => toggleArchived(listing)}>
                                {isArchived ? 'Bán lại' : 'Ngừng bán'}
                            </Button>
                        )}
                        <Button
                            type="submit"
                            leftSection={<IoCheckmark />}
                            loading={form.submitting}
                            disabled={!form.isDirty()}
                        >
                            Lưu sản phẩm
                        </Button>
                    </>
                }
            />
            {listing.needsServiceReview && <ServiceReviewAlert {...listing} />}
        </Form>
    );
}

export default function ListingPage(): ReactElement {
    const { sku = '' } = useParams();
    const query = useApiQuery(catalogRoutes.getListing, { params: { sku } });
    useDataChanged('catalog', LISTING_ROUTES);
    return (
        <QueryView query={query}>
            {(listing) => (
                <>
                    <ListingEditor key={listing.sku} listing={listing} />
                    <StockMovementTable sku={listing.sku} />
                </>
            )}
        </QueryView>
    );
}
