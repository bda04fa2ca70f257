import {
    partnerApplicationSchema,
    partnerRoutes,
    type ManagedPartner,
    type PartnerApplication
} from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form';
import { FormLoader } from '../../components/layout/FormLoader';
import { ListingFields } from '../../components/partners/ListingFields';
import { ReviewFeedback } from '../../components/partners/PartnerApplicationProgress';
import { ShopPhotosField } from '../../components/partners/ShopPhotos';
import { Button, Screen, ScreenHeader, SectionHeader } from '../../components/ui';
import { OWN_PARTNER_ROUTES, useOwnPartner } from '../../hooks/partners/useOwnPartner';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { bindField, useForm } from '../../hooks/useForm';

function getInitialValues(partner: ManagedPartner | null, userPhone: string): PartnerApplication {
    const { name = '', phone = userPhone, openingHours = '', note = '', photoIds = [] } = partner ?? {};
    const { province = '', ward = '', street = '' } = partner ?? {};
    return { name, phone, openingHours, province, ward, street, note, photoIds };
}

function ApplicationForm({ partner }: { partner: ManagedPartner | null }): ReactNode {
    const { t } = useTranslation('partners');
    const navigation = useAppNavigation();
    const userPhone = useCurrentUser()?.phone ?? '';
    const [isUploading, setIsUploading] = useState(false);
    const submit = useApiMutation(partnerRoutes.submitPartnerApplication, {
        invalidates: OWN_PARTNER_ROUTES,
        successMessage: t('application.sent'),
        silentErrors: 'all'
    });
    const form = useForm({
        schema: partnerApplicationSchema,
        initialValues: getInitialValues(partner, userPhone),
        onSubmit: async (body) => {
            await submit.mutateAsync({ body });
            navigation.goBack();
        }
    });
    useDiscardGuard(form.hasUnsavedChanges);

    return (
        <Screen
            header={<ScreenHeader title={t('application.formTitle')} />}
            footer={
                <Button
                    label={t('application.submit')}
                    isBusy={form.isSubmitting}
                    isDisabled={isUploading}
                    onPress={form.submitForm}
                />
            }
        >
            {partner && <ReviewFeedback partner={partner} />}
            <ListingFields form={form} />
            <SectionHeader title={t('photos.title')} />
            <ShopPhotosField
                {...bindField<PartnerApplication, string[]>(form, 'photoIds')}
                onUploadingChange={setIsUploading}
            />
            <TextField form={form} name="note" label={t('fields.note')} hint={t('fields.noteHint')} multiline />
        </Screen>
    );
}

export function PartnerApplicationFormScreen(): ReactNode {
    const { t } = useTranslation('partners');
    const query = useOwnPartner();
    return (
        <FormLoader title={t('application.formTitle')} query={query}>
            {({ partner }) => <ApplicationForm partner={partner} />}
        </FormLoader>
    );
}
