import { createIssueOptions, storeIdentitySchema, storeRoutes, type ManagedStore } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { LocationFields, TextField } from '../../components/form';
import { LicensePicker } from '../../components/stores/LicensePicker';
import { Button, Notice, QueryView, Screen, ScreenHeader, SectionHeader } from '../../components/ui';
import type { LocalPhoto } from '../../gateways/files';
import { OWN_STORE_ROUTES, useOwnStore } from '../../hooks/stores/useOwnStore';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { bindField, useForm, type Form } from '../../hooks/useForm';

const licenseSchema = z.custom<LocalPhoto | null>();
const correctionSchema = storeIdentitySchema.safeExtend({ license: licenseSchema });
const applicationSchema = storeIdentitySchema.safeExtend({
    license: licenseSchema.refine(
        Boolean,
        createIssueOptions({ vi: 'Vui lòng thêm ảnh giấy phép', en: 'Add a photo of the licence' })
    )
});
type ApplicationValues = z.input<typeof correctionSchema>;

function useApplicationForm(store: ManagedStore | null): Form<ApplicationValues> {
    const { t } = useTranslation('stores');
    const navigation = useAppNavigation();
    const user = useCurrentUser();
    const options = {
        invalidates: OWN_STORE_ROUTES,
        successMessage: t('application.sent'),
        silentErrors: 'all' as const
    };
    const submit = useApiMutation(storeRoutes.submitStoreApplication, options);
    const resubmit = useApiMutation(storeRoutes.resubmitStoreApplication, options);
    const replaceLicense = useApiMutation(storeRoutes.replaceStoreLicense, { silentErrors: 'all' });
    const { name = '', phone = user?.phone ?? '', taxCode = '', province = '', ward = '', street = '' } = store ?? {};

    return useForm({
        schema: store ? correctionSchema : applicationSchema,
        initialValues: { name, phone, taxCode, province, ward, street, license: null as LocalPhoto | null },
        onSubmit: async ({ license, ...body }) => {
            if (store) {
                if (license) await replaceLicense.mutateAsync({ file: license });
                await resubmit.mutateAsync({ body });
            } else if (license) {
                await submit.mutateAsync({ body, file: license });
            }
            navigation.goBack();
        }
    });
}

function ApplicationForm({ store }: { store: ManagedStore | null }): ReactNode {
    const { t } = useTranslation('stores');
    const form = useApplicationForm(store);
    useDiscardGuard(form.hasUnsavedChanges);
    return (
        <Screen
            header={<ScreenHeader title={t('application.formTitle')} />}
            footer={
                <Button
                    label={t(store ? 'application.resubmit' : 'application.submit')}
                    isBusy={form.isSubmitting}
                    onPress={form.submitForm}
                />
            }
        >
            {store?.status === 'declined' && (
                <Notice tone="amber" title={t('application.declineReason')} message={store.statusReason ?? ''} />
            )}
            <TextField form={form} name="name" label={t('fields.name')} autoComplete="organization" />
            <TextField form={form} name="phone" label={t('fields.phone')} inputMode="tel" autoComplete="tel" />
            <TextField
                form={form}
                name="taxCode"
                label={t('fields.taxCode')}
                hint={t('fields.taxCodeHint')}
                inputMode="numeric"
            />
            <SectionHeader title={t('fields.address')} />
            <LocationFields form={form} />
            <SectionHeader title={t('license.title')} />
            <LicensePicker
                {...bindField<ApplicationValues, LocalPhoto | null>(form, 'license')}
                submittedUrl={store?.licenseUrl ?? null}
            />
        </Screen>
    );
}

export function StoreApplicationFormScreen(): ReactNode {
    const { t } = useTranslation('stores');
    const query = useOwnStore();
    if (query.data) return <ApplicationForm store={query.data.store} />;
    return (
        <Screen header={<ScreenHeader title={t('application.formTitle')} />}>
            <QueryView query={query}>{() => null}</QueryView>
        </Screen>
    );
}
