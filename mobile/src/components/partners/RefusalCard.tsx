import type { Tone } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { REFUSAL_CODES, type RefusalCode } from '../../hooks/partners/useVoucherRedemption';
import { useErrorText } from '../../hooks/useErrorText';
import { hasErrorCode } from '../../utils/ApiError';
import { Button, Card, ErrorState, IconCircle, Stack, Text, type IconName } from '../ui';

const APPEARANCES: Record<RefusalCode, { icon: IconName; tone: Tone; nextStep?: 'type' | 'scan' }> = {
    voucher_already_used: { icon: 'checkmark-done-outline', tone: 'red', nextStep: 'type' },
    voucher_void: { icon: 'close-circle-outline', tone: 'red', nextStep: 'type' },
    voucher_unknown: { icon: 'help-circle-outline', tone: 'amber', nextStep: 'scan' },
    voucher_qr_invalid: { icon: 'qr-code-outline', tone: 'amber', nextStep: 'scan' },
    voucher_own: { icon: 'person-outline', tone: 'amber', nextStep: 'type' },
    voucher_own_store: { icon: 'storefront-outline', tone: 'amber', nextStep: 'type' },
    voucher_entry_locked: { icon: 'lock-closed-outline', tone: 'red', nextStep: 'scan' },
    daily_redemption_limit: { icon: 'calendar-outline', tone: 'amber' },
    partner_suspended: { icon: 'pause-circle-outline', tone: 'red' }
};

interface RefusalCardProps {
    error: Error;
    onRetry: () => void;
    onType: () => void;
    onScan: () => void;
}

export function RefusalCard({ error, onRetry, onType, onScan }: RefusalCardProps): ReactNode {
    const { t } = useTranslation('partners');
    const getErrorText = useErrorText();
    const refusalCode = REFUSAL_CODES.find((code) => hasErrorCode(error, code));
    if (!refusalCode) {
        return (
            <Card>
                <ErrorState error={error} onRetry={onRetry} />
            </Card>
        );
    }
    const { nextStep, ...appearance } = APPEARANCES[refusalCode];
    return (
        <Card>
            <Stack accessible role="alert" gap="sm" padding="sm" align="center">
                <IconCircle {...appearance} size={64} />
                <Text variant="title" align="center">
                    {t(`redeem.refusals.${refusalCode}`)}
                </Text>
                <Text color="secondary" align="center">
                    {getErrorText(error)}
                </Text>
            </Stack>
            {nextStep === 'type' && <Button variant="outline" label={t('redeem.typeAgain')} onPress={onType} />}
            {nextStep === 'scan' && <Button icon="scan-outline" label={t('redeem.scanTitle')} onPress={onScan} />}
        </Card>
    );
}
