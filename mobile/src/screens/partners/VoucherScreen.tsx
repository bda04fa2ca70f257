import type { ServiceVoucher } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HotlineNotice } from '../../components/layout/HotlineNotice';
import {
    Button,
    MenuCard,
    MenuRow,
    QueryView,
    Screen,
    ScreenHeader,
    Skeleton,
    SkeletonGroup
} from '../../components/ui';
import { VoucherTicket } from '../../components/vouchers/VoucherTicket';
import { useFindPartner } from '../../hooks/partners/useFindPartner';
import { useVoucher } from '../../hooks/partners/useVouchers';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ScreenProps } from '../../navigation/types';

const TICKET_SKELETON = (
    <SkeletonGroup gap="md">
        <Skeleton height={500} radius="leadCard" />
        <Skeleton height={60} radius="card" />
    </SkeletonGroup>
);

function NextStepButton({ voucher }: { voucher: ServiceVoucher }): ReactNode {
    const { t } = useTranslation('partners');
    const navigation = useAppNavigation();
    const findPartner = useFindPartner();
    const code = voucher.replacementCode;
    if (code)
        return (
            <Button
                icon="ticket-outline"
                label={t('ticket.openReplacement')}
                onPress={() => navigation.navigate('Voucher', { code })}
            />
        );
    return <Button icon="location-outline" label={t('ticket.findPartner')} onPress={() => findPartner(voucher)} />;
}

export function VoucherScreen({ route, navigation }: ScreenProps<'Voucher'>): ReactNode {
    const { t } = useTranslation('partners');
    const query = useVoucher(route.params.code);
    const hasNextStep = query.data?.status === 'issued' || Boolean(query.data?.replacementCode);
    return (
        <Screen
            header={<ScreenHeader title={t('ticket.screenTitle')} />}
            footer={query.data && hasNextStep && <NextStepButton voucher={query.data} />}
            onRefresh={query.refetch}
        >
            <QueryView query={query} skeleton={TICKET_SKELETON}>
                {(voucher) => (
                    <>
                        <VoucherTicket voucher={voucher} />
                        <MenuCard>
                            <MenuRow
                                icon="receipt-outline"
                                title={t('ticket.order', { code: voucher.orderCode })}
                                onPress={() => navigation.navigate('OrderDetail', { orderId: voucher.orderId })}
                            />
                        </MenuCard>
                        {voucher.status === 'redeemed' && (
                            <HotlineNotice tone="neutral" message={t('ticket.dispute')} />
                        )}
                    </>
                )}
            </QueryView>
        </Screen>
    );
}
