import { invoiceRoutes } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InvoiceCard } from '../../components/invoices/InvoiceCard';
import { EmptyState, Notice, PagedList, Screen, ScreenHeader } from '../../components/ui';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { ScreenProps } from '../../navigation/types';

export function OrderInvoicesScreen({ route, navigation }: ScreenProps<'OrderInvoices'>): ReactNode {
    const { t } = useTranslation('invoices');
    const request = { params: { id: route.params.orderId } };
    const invoices = usePagedQuery(invoiceRoutes.listOrderInvoices, request, { persist: true });
    const hasDraft = invoices.items.some((invoice) => invoice.status === 'draft');
    return (
        <Screen
            header={<ScreenHeader title={t('title')} subtitle={invoices.items[0]?.orderCode} />}
            isScrollable={false}
        >
            <PagedList
                query={invoices}
                getKey={(invoice) => invoice.id}
                header={hasDraft && <Notice message={t('draftNotice')} />}
                renderItem={(invoice) => (
                    <InvoiceCard invoice={invoice} title={t('batch', { number: invoice.batchNumber })} />
                )}
                empty={
                    <EmptyState
                        icon="document-text-outline"
                        title={t('emptyTitle')}
                        message={t('emptyMessage')}
                        action={{ label: t('backToOrder'), onPress: () => navigation.goBack() }}
                    />
                }
            />
        </Screen>
    );
}
