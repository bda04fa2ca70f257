import { formatDate, type ServiceVoucher } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFindPartner } from '../../hooks/partners/useFindPartner';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Card, CardAction, Row, Stack, Text } from '../ui';
import { Perforation, TicketHeading, VoucherStatusChip } from './TicketParts';
import { VoucherCode, VoucherQrCode } from './VoucherCode';

export function VoucherCard({ voucher }: { voucher: ServiceVoucher }): ReactNode {
    const { t } = useTranslation('partners');
    const navigation = useAppNavigation();
    const findPartner = useFindPartner();
    const { code, status, redeemedAt, partnerName } = voucher;
    const isUnused = status === 'issued';
    const caption = redeemedAt
        ? [partnerName, formatDate(redeemedAt)].filter(Boolean).join(' · ')
        : `${t('ticket.issuedOn')} ${formatDate(voucher.createdAt)}`;
    return (
        <Card
            testID="voucher-card"
            variant={isUnused ? 'gold' : 'plain'}
            onPress={() => navigation.navigate('Voucher', { code })}
            footer={isUnused && <CardAction label={t('ticket.findPartner')} onPress={() => findPartner(voucher)} />}
        >
            <TicketHeading part={voucher.part} chip={<VoucherStatusChip status={status} />} />
            <Perforation isGold={isUnused} />
            <Row>
                <Stack flex>
                    <VoucherCode voucher={voucher} variant="headline" />
                    <Text variant="caption" color="secondary">
                        {caption}
                    </Text>
                </Stack>
                <VoucherQrCode voucher={voucher} size={58} />
            </Row>
        </Card>
    );
}
