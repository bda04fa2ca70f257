import { formatLocation, formatPhoneNumber, type SavedAddress } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CheckoutValues } from '../../hooks/orders/useCheckout';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useConfirmDiscard } from '../../hooks/useDiscardGuard';
import type { Form } from '../../hooks/useForm';
import { AddressCard, AddressFields, getInitialAddress } from '../account';
import { BottomSheet, Button, Card, ChoiceCard, SectionHeader, Stack } from '../ui';

export function hasTypedAddress({ savedAddressId, address }: CheckoutValues): boolean {
    return savedAddressId === null && address.street !== '';
}

/** The chosen saved address, or the fields of a new one. */
export function AddressSection({
    form,
    addresses
}: {
    form: Form<CheckoutValues>;
    addresses: SavedAddress[];
}): ReactNode {
    const { t } = useTranslation('orders');
    const user = useCurrentUser();
    const confirmDiscard = useConfirmDiscard();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const { savedAddressId } = form.values;
    const openSheet = (): void => setIsSheetOpen(true);

    async function selectAddress(address: SavedAddress | null): Promise<void> {
        setIsSheetOpen(false);
        if (hasTypedAddress(form.values) && !(await confirmDiscard())) return;
        await form.setValues({
            ...form.values,
            savedAddressId: address?.id ?? null,
            address: address ?? getInitialAddress(user)
        });
    }

    return (
        <>
            {savedAddressId === null ? (
                <Card>
                    <SectionHeader
                        title={t('checkout.address')}
                        actionLabel={t('checkout.savedAddresses')}
                        onAction={addresses.length > 0 ? openSheet : undefined}
                    />
                    <AddressFields form={form} name="address" />
                </Card>
            ) : (
                <AddressCard address={form.values.address} onPress={openSheet} />
            )}
            <BottomSheet
                isOpen={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
                title={t('checkout.address')}
                footer={
                    <Button
                        label={t('checkout.addAddress')}
                        icon="add"
                        variant="tonal"
                        onPress={() => selectAddress(null)}
                    />
                }
            >
                <Stack gap="sm" role="radiogroup">
                    {addresses.map((address) => (
                        <ChoiceCard
                            key={address.id}
                            title={`${address.name} · ${formatPhoneNumber(address.phone)}`}
                            subtitle={formatLocation(address)}
                            isSelected={address.id === savedAddressId}
                            onPress={() => selectAddress(address)}
                        />
                    ))}
                </Stack>
            </BottomSheet>
        </>
    );
}
