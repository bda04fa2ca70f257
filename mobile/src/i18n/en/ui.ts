import type { Translation } from '../translation';
import type { ui as vietnamese } from '../vi/ui';

export const ui: Translation<typeof vietnamese> = {
    back: 'Back',
    close: 'Close',
    cancel: 'No',
    retry: 'Try again',
    loading: 'Loading',
    seeAll: 'See all',
    current: 'Current',
    verified: 'Verified',
    copy: { action: 'Copy', label: 'Copy {{name}}', done: 'Copied' },
    search: {
        placeholder: 'Search',
        clear: 'Clear search',
        emptyTitle: 'No matches',
        emptyMessage: 'Check the spelling or type fewer words.'
    },
    error: {
        title: 'Could not load',
        offlineTitle: 'No connection',
        notFoundTitle: 'No longer available',
        forbiddenTitle: 'You cannot view this'
    },
    discard: {
        title: 'Discard what you entered?',
        message: 'Unsaved changes will be lost.',
        confirm: 'Discard',
        cancel: 'Keep editing'
    },
    form: {
        invalid: 'Please check the fields marked in red.',
        showPassword: 'Show password',
        hidePassword: 'Hide password',
        done: 'Done',
        choose: 'Choose',
        reason: 'Reason'
    },
    location: {
        province: 'Province or city',
        ward: 'Ward or commune',
        street: 'House number and street',
        provinceFirst: 'Choose a province first',
        searchProvince: 'Search by current or former name',
        searchWard: 'Search by ward or former district',
        mergedProvinces: 'Includes former {{names}}',
        formerDistricts: 'Formerly in {{names}}'
    },
    quantity: {
        label: 'Quantity',
        increase: 'Increase quantity',
        decrease: 'Decrease quantity',
        remove: 'Remove',
        maximum: 'The maximum quantity is {{max}}'
    },
    rating: {
        label: 'Rating',
        stars: '{{count}} stars',
        stars_one: '{{count}} star',
        summary: '{{rating}} out of 5 stars',
        none: 'New'
    },
    viewer: {
        title: 'Photo viewer',
        image: 'Photo {{position}}/{{total}}',
        previous: 'Previous photo',
        next: 'Next photo',
        failed: 'The photo did not load. Check your connection and open it again.'
    },
    product: {
        inStock: '{{quantity}} left',
        lowStock: 'Only {{quantity}} left',
        outOfStock: 'Sold out',
        retailPrice: 'Retail price {{price}}',
        retailTier: 'Retail price',
        dealerTier: 'Tier {{tier}} price',
        add: 'Add {{name}} to cart'
    },
    store: { productCount: '{{quantity}} parts', productCount_one: '{{quantity}} part' }
};
