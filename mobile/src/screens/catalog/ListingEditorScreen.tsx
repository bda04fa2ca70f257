import { catalogRoutes, type Listing } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListingForm } from '../../components/listings/ListingForm';
import {
    EMPTY_LISTING_VALUES,
    listingFormSchema,
    type ListingFormValues
} from '../../components/listings/listingFormValues';
import { StockHistorySheet } from '../../components/listings/StockHistorySheet';
import { IconButton, MenuCard, MenuRow, QueryView, Screen, ScreenHeader } from '../../components/ui';
import { LISTING_ROUTES, useListingUpdate } from '../../hooks/catalog/useListingUpdate';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useErrorText } from '../../hooks/useErrorText';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/types';
import { confirmAction } from '../../stores/dialogStore';
import { showToast } from '../../stores/toastStore';

function NewListingEditor({ barcode = '', onSaved }: { barcode?: string; onSaved: () => void }): ReactNode {
    const { t } = useTranslation('catalog');
    const create = useApiMutation(catalogRoutes.createListing, {
        invalidates: LISTING_ROUTES,
        successMessage: t('editor.created'),
        silentErrors: 'all'
    });
    const form = useForm({
        schema: listingFormSchema,
        initialValues: { ...EMPTY_LISTING_VALUES, barcode },
        onSubmit: (body) => create.mutateAsync({ body }).then(onSaved)
    });
    return <ListingForm form={form} header={<ScreenHeader title={t('editor.createTitle')} />} />;
}

function ArchiveCard({
    isArchived,
    onChange
}: {
    isArchived: boolean;
    onChange: (isArchived: boolean) => Promise<void>;
}): ReactNode {
    const { t } = useTranslation('catalog');
    const getErrorText = useErrorText();

    async function toggleArchived(): Promise<void> {
        const question = {
            title: t('editor.archiveQuestion'),
            message: t('editor.archiveMessage'),
            confirmLabel: t('editor.archive'),
            isDestructive: true
        };
        if (!isArchived && !(await confirmAction(question))) return;
        try {
            await onChange(!isArchived);
            showToast({ tone: 'success', message: t(isArchived ? 'editor.restored' : 'editor.archived') });
        } catch (error) {
            showToast({ tone: 'error', message: getErrorText(error) });
        }
    }

    return (
        <MenuCard>
            {isArchived ? (
                <MenuRow icon="refresh" tone="green" title={t('editor.restore')} onPress={toggleArchived} />
            ) : (
                <MenuRow icon="archive-outline" tone="red" title={t('editor.archive')} onPress={toggleArchived} />
            )}
        </MenuCard>
    );
}

function ExistingListingEditor({ listing, onSaved }: { listing: Listing; onSaved: () => void }): ReactNode {
    const { t } = useTranslation('catalog');
    const { saveChanges, conflictingListing } = useListingUpdate(listing);
    // `listing` follows sales and colleagues' edits; the form keeps the values that it opened with.
    const [initialListing] = useState(listing);
    const [isHistoryOpen, setIsHistoryOpen] = useState(false);
    const form = useForm({
        schema: listingFormSchema,
        initialValues: initialListing as ListingFormValues,
        onSubmit: async (values) => {
            await saveChanges(values, initialListing);
            showToast({ tone: 'success', message: t('editor.saved') });
            onSaved();
        }
    });

    const historyButton = (
        <IconButton icon="time-outline" label={t('editor.history')} onPress={() => setIsHistoryOpen(true)} />
    );
    return (
        <ListingForm
            form={form}
            header={<ScreenHeader title={t('editor.editTitle')} subtitle={listing.partNo} right={historyButton} />}
            listing={listing}
            conflictingListing={conflictingListing}
        >
            <ArchiveCard isArchived={listing.isArchived} onChange={(isArchived) => saveChanges({ isArchived })} />
            <StockHistorySheet sku={listing.sku} isOpen={isHistoryOpen} onClose={() => setIsHistoryOpen(false)} />
        </ListingForm>
    );
}

export function ListingEditorScreen({ route, navigation }: ScreenProps<'ListingEditor'>): ReactNode {
    const { t } = useTranslation('catalog');
    const { sku = '', barcode } = route.params ?? {};
    // Never cached, so that the form always opens on current values.
    const query = useApiQuery(catalogRoutes.getListing, { params: { sku } }, { enabled: sku !== '', gcTime: 0 });
    const closeEditor = (): void => navigation.goBack();

    if (!sku) return <NewListingEditor barcode={barcode} onSaved={closeEditor} />;
    if (query.data) return <ExistingListingEditor key={sku} listing={query.data} onSaved={closeEditor} />;
    return (
        <Screen header={<ScreenHeader title={t('editor.editTitle')} />}>
            <QueryView query={query}>{() => null}</QueryView>
        </Screen>
    );
}
