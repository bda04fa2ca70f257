import { formatDateTime, storeRoutes, type BankChange } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OWN_STORE_ROUTES } from '../../hooks/stores/useOwnStore';
import { useApiMutation } from '../../hooks/useApiMutation';
import { confirmAction } from '../../stores/dialogStore';
import { Button, Card, Chip, SectionHeader, Stack, ValueRow } from '../ui';

export function PendingBankChangeCard({ change: { account, createdAt } }: { change: BankChange }): ReactNode {
    const { t } = useTranslation('stores');
    const cancel = useApiMutation(storeRoutes.cancelBankChange, {
        invalidates: OWN_STORE_ROUTES,
        successMessage: t('bank.withdrawn')
    });

    async function confirmCancellation(): Promise<void> {
        if (
            await confirmAction({
                title: t('bank.withdrawTitle'),
                confirmLabel: t('bank.withdraw'),
                isDestructive: true
            })
        )
            cancel.mutate({});
    }

    return (
        <Card edgeTone="amber">
            <SectionHeader title={t('bank.newAccount')} right={<Chip tone="amber" label={t('bank.pending')} />} />
            <Stack gap="xs">
                <ValueRow label={t('bank.bank')} value={account.bankName} />
                <ValueRow label={t('bank.accountNumber')} value={account.accountNumber} />
                <ValueRow label={t('bank.accountHolder')} value={account.accountHolder} />
                <ValueRow label={t('bank.requestedAt')} value={formatDateTime(createdAt)} />
            </Stack>
            <Button
                label={t('bank.withdraw')}
                variant="tonal"
                tone="red"
                size="medium"
                isBusy={cancel.isPending}
                onPress={() => void confirmCancellation()}
            />
        </Card>
    );
}
