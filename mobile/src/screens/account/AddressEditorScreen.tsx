import { accountRoutes, savedAddressInputSchema, type SavedAddress } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressFields, getInitialAddress } from '../../components/account';
import { SwitchField } from '../../components/form';
import { FormLoader } from '../../components/layout/FormLoader';
import { Button, Card, MenuCard, MenuRow, Screen, ScreenHeader } from '../../components/ui';
import { useSavedAddresses } from '../../hooks/account/useSavedAddresses';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/types';
import { confirmAction } from '../../stores/dialogStore';

interface AddressFormProps {
    addresses: SavedAddress[];
    addressId: string | undefined;
}

function AddressForm({ addresses, addressId }: AddressFormProps): ReactNode {
    const { t } = useTranslation('account');
    const navigation = useAppNavigation();
    const user = useCurrentUser();
    // Read once, so that the form does not change while the screen closes after a save or a deletion.
    const [address] = useState(addresses.find(({ id }) => id === addressId));
    const options = { invalidates: [accountRoutes.listAddresses], onSuccess: () => navigation.goBack() };
    const saveOptions = { ...options, successMessage: t('addresses.saved'), silentErrors: 'all' as const };
    const createAddress = useApiMutation(accountRoutes.createAddress, saveOptions);
    const updateAddress = useApiMutation(accountRoutes.updateAddress, saveOptions);
    const deleteAddress = useApiMutation(accountRoutes.deleteAddress, {
        ...options,
        successMessage: t('addresses.deleted')
    });
    const form = useForm({
        schema: savedAddressInputSchema,
        initialValues: {
            ...(address ?? getInitialAddress(user)),
            isDefault: address?.isDefault ?? addresses.length === 0
        },
        onSubmit: (body) =>
            address
                ? updateAddress.mutateAsync({ params: { id: address.id }, body })
                : createAddress.mutateAsync({ body })
    });
    useDiscardGuard(form.hasUnsavedChanges && !deleteAddress.isPending);

    async function confirmDelete(id: string): Promise<void> {
        const isConfirmed = await confirmAction({
            title: t('addresses.deleteTitle'),
            message: t('addresses.deleteMessage'),
            confirmLabel: t('addresses.delete'),
            isDestructive: true
        });
        if (isConfirmed) deleteAddress.mutate({ params: { id } });
    }

    return (
        <Screen
            header={<ScreenHeader title={t(address ? 'addresses.edit' : 'addresses.add')} />}
            footer={<Button label={t('addresses.save')} isBusy={form.isSubmitting} onPress={form.submitForm} />}
        >
            <Card>
                <AddressFields form={form} />
            </Card>
            <MenuCard>
                <SwitchField
                    form={form}
                    name="isDefault"
                    icon="star-outline"
                    title={t('addresses.makeDefault')}
                    subtitle={t('addresses.defaultHint')}
                    isDisabled={form.initialValues.isDefault}
                />
                {address && (
                    <MenuRow
                        icon="trash-outline"
                        tone="red"
                        title={t('addresses.delete')}
                        onPress={() => confirmDelete(address.id)}
                    />
                )}
            </MenuCard>
        </Screen>
    );
}

export function AddressEditorScreen({ route }: ScreenProps<'AddressEditor'>): ReactNode {
    const { t } = useTranslation('account');
    return (
        <FormLoader title={t('addresses.title')} query={useSavedAddresses()}>
            {({ items }) => <AddressForm addresses={items} addressId={route.params?.addressId} />}
        </FormLoader>
    );
}
