import type { ListingSummary } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListingUpdate } from '../../hooks/catalog/useListingUpdate';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConfirmDiscard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { showToast } from '../../stores/toastStore';
import { BottomSheet, Button, Row } from '../ui';
import { listingFormSchema } from './listingFormValues';
import { StockAndPriceFields } from './StockAndPriceFields';

/** Open while mounted. */
export function QuickEditSheet({ listing, onClose }: { listing: ListingSummary; onClose: () => void }): ReactNode {
    const { t } = useTranslation('catalog');
    const navigation = useAppNavigation();
    const confirmDiscard = useConfirmDiscard();
    const { saveChanges, conflictingListing } = useListingUpdate(listing);
    const form = useForm({
        schema: listingFormSchema,
        initialValues: listing,
        errorFields: { stock_below_reserved: 'onHand' },
        onSubmit: async (values) => {
            await saveChanges(values, listing);
            showToast({ tone: 'success', message: t('editor.saved') });
            onClose();
        }
    });

    async function openEditor(): Promise<void> {
        if (form.hasUnsavedChanges && !(await confirmDiscard())) return;
        onClose();
        navigation.navigate('ListingEditor', { sku: listing.sku });
    }

    return (
        <BottomSheet
            isOpen
            onClose={onClose}
            title={listing.name}
            subtitle={listing.partNo}
            hasUnsavedChanges={form.hasUnsavedChanges}
            footer={
                <Row>
                    <Button flex variant="tonal" label={t('stock.editAll')} onPress={openEditor} />
                    <Button flex label={t('editor.save')} isBusy={form.isSubmitting} onPress={form.submitForm} />
                </Row>
            }
        >
            <StockAndPriceFields form={form} listing={listing} conflictingListing={conflictingListing} />
        </BottomSheet>
    );
}
