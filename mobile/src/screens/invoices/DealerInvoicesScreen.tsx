import { invoiceRoutes, invoiceStatusSchema, type Invoice, type InvoiceStatus } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InvoiceCard } from '../../components/invoices/InvoiceCard';
import { SignedInvoiceSheet } from '../../components/invoices/SignedInvoiceSheet';
import { Button, CardAction, EmptyState, PagedList, Screen, ScreenHeader, SegmentedTabs } from '../../components/ui';
import { useDraftInvoiceCount } from '../../hooks/invoices/useDraftInvoiceCount';
import { usePagedQuery } from '../../hooks/usePagedQuery';

export function DealerInvoicesScreen(): ReactNode {
    const { t } = useTranslation('invoices');
    const [status, setStatus] = useState<InvoiceStatus>('draft');
    const [openInvoice, setOpenInvoice] = useState<Invoice | null>(null);
    const invoices = usePagedQuery(invoiceRoutes.listDealerInvoices, { query: { status } });
    const draftCount = useDraftInvoiceCount();
    const tabs = invoiceStatusSchema.options.map((value) => ({
        value,
        label: t(`statuses.${value}`),
        count: value === 'draft' ? draftCount : undefined
    }));

    function renderInvoice(invoice: Invoice): ReactNode {
        const openSheet = (): void => setOpenInvoice(invoice);
        return (
            <InvoiceCard
                invoice={invoice}
                title={t('orderBatch', { code: invoice.orderCode, number: invoice.batchNumber })}
                footer={
                    invoice.status === 'draft' && (
                        <CardAction label={t('signing.title')} tone="amber" onPress={openSheet} />
                    )
                }
            >
                {invoice.status === 'signed' && (
                    <Button label={t('signing.edit')} variant="text" size="small" onPress={openSheet} />
                )}
            </InvoiceCard>
        );
    }

    const header = (
        <ScreenHeader title={t('title')}>
            <SegmentedTabs tabs={tabs} value={status} onChange={setStatus} />
        </ScreenHeader>
    );
    return (
        <Screen header={header} isScrollable={false}>
            <PagedList
                key={status}
                query={invoices}
                getKey={(invoice) => invoice.id}
                renderItem={renderInvoice}
                empty={
                    <EmptyState
                        icon="document-text-outline"
                        title={t(`queueEmpty.${status}.title`)}
                        message={t(`queueEmpty.${status}.message`)}
                    />
                }
            />
            {openInvoice && <SignedInvoiceSheet invoice={openInvoice} onClose={() => setOpenInvoice(null)} />}
        </Screen>
    );
}
