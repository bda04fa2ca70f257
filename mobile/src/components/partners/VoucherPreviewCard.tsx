import { formatDate, formatSignedNumber, type VoucherPreview } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Chip, Stack, Text, ValueRow } from '../ui';
import { Perforation, TicketHeading } from '../vouchers/TicketParts';

interface VoucherPreviewCardProps {
    preview: VoucherPreview;
    isConfirming: boolean;
    onConfirm: () => void;
}

export function VoucherPreviewCard({ preview, isConfirming, onConfirm }: VoucherPreviewCardProps): ReactNode {
    const { t } = useTranslation('partners');
    const { part, maskedBuyerPhone, storeName, issuedAt, rewardPoints } = preview;
    return (
        <Card testID="voucher-preview" variant="gold" gap="sm">
            <TicketHeading part={part} chip={<Chip icon="checkmark-circle" tone="green" label={t('redeem.valid')} />} />
            <Stack style={styles.details}>
                {maskedBuyerPhone !== null && <ValueRow label={t('redeem.customer')} value={maskedBuyerPhone} />}
                <ValueRow label={t('ticket.store')} value={storeName} />
                <ValueRow label={t('ticket.issuedOn')} value={formatDate(issuedAt)} />
            </Stack>
            <Perforation />
            <ValueRow
                isTotal
                label={t('redeem.reward')}
                value={t('points', { points: formatSignedNumber(rewardPoints) })}
                valueColor="gold"
            />
            <Button
                icon="checkmark-circle-outline"
                label={t('redeem.confirm')}
                isBusy={isConfirming}
                onPress={onConfirm}
            />
            <Text variant="caption" color="muted" align="center" style={styles.footnote}>
                {t('redeem.singleUse')}
            </Text>
        </Card>
    );
}

const styles = StyleSheet.create({ details: { gap: 7, paddingBottom: 2 }, footnote: { marginBottom: -4 } });
