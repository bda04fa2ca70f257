import { accountRoutes, authRoutes } from '@kho-zin/contract';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../useApiMutation';

export function useCancelDeletion(): { cancelDeletion: () => void; isCancelling: boolean } {
    const { t } = useTranslation('account');
    const { mutate, isPending } = useApiMutation(accountRoutes.cancelDeletion, {
        invalidates: [authRoutes.getCurrentUser],
        successMessage: t('deletion.cancelled')
    });
    return { cancelDeletion: () => mutate({}), isCancelling: isPending };
}
