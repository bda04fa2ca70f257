import type { ManagedStore, storeRoutes } from '@kho-zin/contract';
import { useTranslation } from 'react-i18next';
import type { ApiRequest } from '../../services/api/ApiClient';
import { hasErrorCode } from '../../utils/ApiError';
import { useApiMutation } from '../useApiMutation';
import { useAppNavigation } from '../useAppNavigation';
import { useDiscardGuard } from '../useDiscardGuard';
import { useForm, type Form } from '../useForm';
import { OWN_STORE_ROUTES, useOwnStore } from './useOwnStore';

type StoreUpdateRoute = typeof storeRoutes.updateStorefront | typeof storeRoutes.updateShippingFees;

/**
 * A form that saves part of the store and closes its screen. After a version conflict it keeps the edited fields and
 * takes the others, and the version, from the current store.
 */
export function useStoreForm<Values extends { version: number }>(
    route: StoreUpdateRoute,
    store: ManagedStore,
    getValues: (store: ManagedStore) => Values
): Form<Values> {
    const { t } = useTranslation('stores');
    const navigation = useAppNavigation();
    const { refetch } = useOwnStore();
    const save = useApiMutation(route, {
        invalidates: OWN_STORE_ROUTES,
        successMessage: t('settings.saved'),
        silentErrors: 'all'
    });

    async function mergeCurrentValues(): Promise<void> {
        const currentValues = getValues((await refetch()).data?.store ?? store);
        const edits = Object.entries(form.values).filter(
            ([name, value]) => value !== form.initialValues[name as keyof Values]
        );
        form.resetForm({ values: currentValues });
        await form.setValues({ ...currentValues, ...Object.fromEntries(edits) });
    }

    const form = useForm<Values, unknown>({
        schema: route.body,
        initialValues: getValues(store),
        onSubmit: async (body) => {
            try {
                await save.mutateAsync({ body } as ApiRequest<StoreUpdateRoute>);
            } catch (error) {
                if (hasErrorCode(error, 'stale_version')) await mergeCurrentValues();
                throw error;
            }
            navigation.goBack();
        }
    });
    useDiscardGuard(form.hasUnsavedChanges);
    return form;
}
