import { formatDate, formatDateTime, type ServiceVoucher } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconCircle, Stack, Text, ValueRow } from '../ui';
import { Perforation, TicketHeading, VoucherStatusChip } from './TicketParts';
import { VoucherCode, VoucherQrCode } from './VoucherCode';

const OUTCOMES = {
    redeemed: { icon: 'checkmark-done', tone: 'green' },
    void: { icon: 'close', tone: 'red' }
} as const;

function TicketFace({ voucher }: { voucher: ServiceVoucher }): ReactNode {
    const { t } = useTranslation('partners');
    const { status, replacementCode: code } = voucher;
    const voidMessage = code ? t('ticket.replacedMessage', { code }) : t('ticket.returnedMessage');
    const message = { issued: t('ticket.showHint'), redeemed: null, void: voidMessage }[status];
    return (
        <Stack gap="sm" padding="xs" align="center" aria-live="polite">
            {status === 'issued' ? (
                <VoucherQrCode voucher={voucher} size={174} />
            ) : (
                <>
                    <IconCircle {...OUTCOMES[status]} size={80} />
                    <Text variant="title" align="center">
                        {t(`ticket.${status}Title`)}
                    </Text>
                </>
            )}
            <VoucherCode voucher={voucher} variant="display" />
            {message && (
                <Text variant="small" color="secondary" align="center">
                    {message}
                </Text>
            )}
        </Stack>
    );
}

export function VoucherTicket({ voucher }: { voucher: ServiceVoucher }): ReactNode {
    const { t } = useTranslation('partners');
    const { status, partnerName, partnerCode, redeemedAt } = voucher;
    const isUnused = status === 'issued';
    return (
        <Card testID="voucher-ticket" variant={isUnused ? 'gold' : 'plain'}>
            <TicketHeading part={voucher.part} chip={<VoucherStatusChip status={status} />} />
            <Perforation isGold={isUnused} />
            <TicketFace voucher={voucher} />
            <Perforation isGold={isUnused} />
            <Stack gap="xs">
                {partnerName !== null && (
                    <ValueRow label={t('ticket.redeemedBy')} value={`${partnerName} · ${partnerCode}`} />
                )}
                {redeemedAt !== null && <ValueRow label={t('ticket.redeemedAt')} value={formatDateTime(redeemedAt)} />}
                <ValueRow label={t('ticket.store')} value={voucher.storeName} />
                <ValueRow label={t('ticket.issuedOn')} value={formatDate(voucher.createdAt)} />
            </Stack>
        </Card>
    );
}
