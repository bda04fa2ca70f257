import {
    partnerListingUpdateSchema,
    partnerRoutes,
    type ManagedPartner,
    type PartnerListingUpdate
} from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormLoader } from '../../components/layout/FormLoader';
import { ListingFields } from '../../components/partners/ListingFields';
import { Button, Screen, ScreenHeader } from '../../components/ui';
import { OWN_PARTNER_ROUTES, useOwnPartner } from '../../hooks/partners/useOwnPartner';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useVersionedForm } from '../../hooks/useVersionedForm';
import { PartnerApplicationScreen } from './PartnerApplicationScreen';

function getFormValues({
    name,
    phone,
    openingHours,
    province,
    ward,
    street,
    version
}: ManagedPartner): PartnerListingUpdate {
    return { name, phone, openingHours, province, ward, street, version };
}

function ListingForm({ partner }: { partner: ManagedPartner }): ReactNode {
    const { t } = useTranslation('partners');
    const { refetch } = useOwnPartner();
    const save = useApiMutation(partnerRoutes.updatePartnerListing, {
        invalidates: OWN_PARTNER_ROUTES,
        successMessage: t('account.saved'),
        silentErrors: 'all'
    });
    const form = useVersionedForm({
        schema: partnerListingUpdateSchema,
        initialValues: getFormValues(partner),
        saveValues: (body) => save.mutateAsync({ body }),
        fetchCurrentValues: async () => getFormValues((await refetch()).data?.partner ?? partner)
    });
    return (
        <Screen
            header={<ScreenHeader title={t('account.editListing')} />}
            footer={<Button label={t('account.save')} isBusy={form.isSubmitting} onPress={form.submitForm} />}
        >
            <ListingFields form={form} />
        </Screen>
    );
}

export function PartnerListingScreen(): ReactNode {
    const { t } = useTranslation('partners');
    const query = useOwnPartner();
    return (
        <FormLoader title={t('account.editListing')} query={query}>
            {({ partner }) => (partner?.partnerCode ? <ListingForm partner={partner} /> : <PartnerApplicationScreen />)}
        </FormLoader>
    );
}
