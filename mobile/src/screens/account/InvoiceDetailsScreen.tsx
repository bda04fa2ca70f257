import { accountRoutes, authRoutes, vatDetailsSchema, type User } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getInitialVatDetails, VatFields } from '../../components/account';
import { FormLoader } from '../../components/layout/FormLoader';
import { Button, Card, MenuCard, MenuRow, Screen, ScreenHeader, Text } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUserQuery } from '../../hooks/useCurrentUser';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { confirmAction } from '../../stores/dialogStore';

function InvoiceDetailsForm({ user }: { user: User }): ReactNode {
    const { t } = useTranslation('account');
    const navigation = useAppNavigation();
    const options = { invalidates: [authRoutes.getCurrentUser], onSuccess: () => navigation.goBack() };
    const saveDetails = useApiMutation(accountRoutes.updateProfile, {
        ...options,
        successMessage: t('invoiceDetails.saved'),
        silentErrors: 'all'
    });
    const deleteDetails = useApiMutation(accountRoutes.updateProfile, {
        ...options,
        successMessage: t('invoiceDetails.deleted')
    });
    const form = useForm({
        schema: vatDetailsSchema,
        initialValues: getInitialVatDetails(user),
        onSubmit: (vat) => saveDetails.mutateAsync({ body: { vat } })
    });
    useDiscardGuard(form.hasUnsavedChanges && !deleteDetails.isPending);

    async function confirmDelete(): Promise<void> {
        const isConfirmed = await confirmAction({
            title: t('invoiceDetails.deleteTitle'),
            message: t('invoiceDetails.deleteMessage'),
            confirmLabel: t('invoiceDetails.delete'),
            isDestructive: true
        });
        if (isConfirmed) deleteDetails.mutate({ body: { vat: null } });
    }

    return (
        <Screen
            header={<ScreenHeader title={t('invoiceDetails.title')} />}
            footer={<Button label={t('save')} isBusy={form.isSubmitting} onPress={form.submitForm} />}
        >
            <Card>
                <Text color="secondary">{t('invoiceDetails.purpose')}</Text>
                <VatFields form={form} />
            </Card>
            {user.vat && (
                <MenuCard>
                    <MenuRow
                        icon="trash-outline"
                        tone="red"
                        title={t('invoiceDetails.delete')}
                        onPress={confirmDelete}
                    />
                </MenuCard>
            )}
        </Screen>
    );
}

export function InvoiceDetailsScreen(): ReactNode {
    const { t } = useTranslation('account');
    return (
        <FormLoader title={t('invoiceDetails.title')} query={useCurrentUserQuery()}>
            {(user) => <InvoiceDetailsForm user={user} />}
        </FormLoader>
    );
}
