import { formatPhoneNumber, type Order } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { ProofSheet } from '../payment/ProofSheet';
import { MenuCard, MenuRow } from '../ui';

export function OrderMenu({ order }: { order: Order }): ReactNode {
    const { t } = useTranslation('orders');
    const navigation = useAppNavigation();
    const callPhone = usePhoneCall();
    const [isProofSheetOpen, setIsProofSheetOpen] = useState(false);
    const { id: orderId, store } = order;
    return (
        <>
            <MenuCard>
                <MenuRow
                    icon="repeat"
                    title={t('detail.buyAgain')}
                    subtitle={t('detail.buyAgainHint')}
                    onPress={() => navigation.navigate('QuickOrder', { orderId })}
                />
                {order.vat && (
                    <MenuRow
                        icon="document-text-outline"
                        title={t('detail.invoices')}
                        onPress={() => navigation.navigate('OrderInvoices', { orderId })}
                    />
                )}
                {order.actions.includes('upload_proof') && (
                    <MenuRow
                        icon="cloud-upload-outline"
                        title={t('proof.title')}
                        subtitle={order.status === 'cancelled' ? t('detail.lateProofHint') : undefined}
                        onPress={() => setIsProofSheetOpen(true)}
                    />
                )}
                <MenuRow
                    icon="call-outline"
                    title={t('detail.callStore')}
                    subtitle={formatPhoneNumber(store.phone)}
                    onPress={() => callPhone(store.phone)}
                />
            </MenuCard>
            {isProofSheetOpen && <ProofSheet order={order} onClose={() => setIsProofSheetOpen(false)} />}
        </>
    );
}
