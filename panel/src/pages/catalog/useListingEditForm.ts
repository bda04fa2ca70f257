import { catalogRoutes, listingUpdateSchema, type Listing, type ListingUpdate } from '@kho-zin/contract';
import { hashKey } from '@tanstack/react-query';
import { useApiMutation, useSchemaForm, type SchemaForm } from '../../hooks';
import { mapTierValues, toListingInput, type ListingFormValues } from './listing-form';
import { LISTING_ROUTES } from './listing-links';

export function useListingEditForm(listing: Listing): SchemaForm<ListingFormValues> {
    const update = useApiMutation(catalogRoutes.updateListing, {
        invalidates: LISTING_ROUTES,
        successMessage: 'Đã lưu sản phẩm'
    });
    const initialValues: ListingFormValues = {
        ...listing,
        tierPrices: mapTierValues(listing.tierPrices, (price) => price ?? '')
    };
    const form = useSchemaForm({
        schema: listingUpdateSchema,
        initialValues,
        toInput: toListingInput,
        onSubmit: saveEditedFields
    });

    /** Untouched stock is left out, so that a sale is no conflict. Free installation is always sent, as the admin's decision. */
    function saveEditedFields({
        version,
        stockVersion,
        isRetailServiceable,
        ...fields
    }: ListingUpdate): Promise<Listing> {
        const initialInput = toListingInput(form.getInitialValues());
        const editedFields = Object.entries(fields).filter(
            ([field, value]) => hashKey([value]) !== hashKey([initialInput[field]])
        );
        const body = { ...Object.fromEntries(editedFields), version, stockVersion, isRetailServiceable };
        return update.mutateAsync({ params: { sku: listing.sku }, body });
    }

    return form;
}
