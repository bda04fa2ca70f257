import { catalogRoutes, type ListingSummary } from '@kho-zin/contract';
import { confirmAction } from '../../components';
import { useApiMutation } from '../../hooks';
import { LISTING_ROUTES } from './listing-links';

/** Returns a function that restores an archived listing, or archives one after a confirmation. */
export function useListingArchive(): (listing: ListingSummary) => void {
    const update = useApiMutation(catalogRoutes.updateListing, {
        invalidates: LISTING_ROUTES,
        successMessage: ({ isArchived }) => (isArchived ? 'Đã ngừng bán' : 'Đã mở bán lại')
    });
    return ({ sku, name, version, isArchived }) => {
        const request = { params: { sku }, body: { version, isArchived: !isArchived } };
        if (isArchived) return update.mutate(request);
        confirmAction({
            title: 'Ngừng bán sản phẩm này?',
            message: `Khách sẽ không tìm thấy và không đặt được “${name}” nữa. Các đơn đã đặt vẫn giao bình thường.`,
            confirmLabel: 'Ngừng bán',
            isDestructive: true,
            onConfirm: () => update.mutateAsync(request)
        });
    };
}
