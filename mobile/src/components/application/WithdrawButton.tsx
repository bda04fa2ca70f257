import type { partnerRoutes, RouteDefinition, storeRoutes } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../hooks/useApiMutation';
import { confirmAction } from '../../stores/dialogStore';
import { Button } from '../ui';

interface WithdrawButtonProps {
    route: typeof storeRoutes.withdrawStoreApplication | typeof partnerRoutes.withdrawPartnerApplication;
    invalidates: RouteDefinition[];
    /** Says what is deleted. */
    message: string;
}

export function WithdrawButton({ route, invalidates, message }: WithdrawButtonProps): ReactNode {
    const { t } = useTranslation('stores');
    const withdraw = useApiMutation(route, { invalidates, successMessage: t('application.withdrawn') });

    async function confirmWithdrawal(): Promise<void> {
        const isConfirmed = await confirmAction({
            title: t('application.withdrawTitle'),
            message,
            confirmLabel: t('application.withdraw'),
            isDestructive: true
        });
        if (isConfirmed) withdraw.mutate({});
    }

    return (
        <Button
            label={t('application.withdraw')}
            variant="text"
            tone="red"
            size="medium"
            isBusy={withdraw.isPending}
            onPress={() => void confirmWithdrawal()}
        />
    );
}
