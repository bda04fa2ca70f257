import type { ManagedStore, storeRoutes } from '@kho-zin/contract';
import { useTranslation } from 'react-i18next';
import type { ApiRequest } from '../../services/api/ApiClient';
import { useApiMutation } from '../useApiMutation';
import type { Form } from '../useForm';
import { useVersionedForm } from '../useVersionedForm';
import { OWN_STORE_ROUTES, useOwnStore } from './useOwnStore';

type StoreUpdateRoute = typeof storeRoutes.updateStorefront | typeof storeRoutes.updateShippingFees;

/** A form that saves part of the store. */
export function useStoreForm<Values extends { version: number }>(
    route: StoreUpdateRoute,
    store: ManagedStore,
    getValues: (store: ManagedStore) => Values
): Form<Values> {
    const { t } = useTranslation('stores');
    const { refetch } = useOwnStore();
    const save = useApiMutation(route, {
        invalidates: OWN_STORE_ROUTES,
        successMessage: t('settings.saved'),
        silentErrors: 'all'
    });
    return useVersionedForm<Values, unknown>({
        schema: route.body,
        initialValues: getValues(store),
        saveValues: (body) => save.mutateAsync({ body } as ApiRequest<StoreUpdateRoute>),
        fetchCurrentValues: async () => getValues((await refetch()).data?.store ?? store)
    });
}
