import { MAX_SAVED_ADDRESSES } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressCard } from '../../components/account';
import { Button, EmptyState, ListSkeleton, Notice, QueryView, Screen, ScreenHeader } from '../../components/ui';
import { useSavedAddresses } from '../../hooks/account/useSavedAddresses';
import type { ScreenProps } from '../../navigation/types';

export function AddressesScreen({ navigation }: ScreenProps<'Addresses'>): ReactNode {
    const { t } = useTranslation('account');
    const addresses = useSavedAddresses();
    const addressCount = addresses.data?.items.length ?? 0;
    const addAction = {
        label: t('addresses.add'),
        icon: 'add',
        onPress: () => navigation.navigate('AddressEditor')
    } as const;
    const footer =
        addressCount < MAX_SAVED_ADDRESSES ? (
            <Button {...addAction} />
        ) : (
            <Notice message={t('addresses.full', { count: MAX_SAVED_ADDRESSES })} />
        );

    return (
        <Screen
            header={<ScreenHeader title={t('addresses.title')} />}
            footer={addressCount > 0 && footer}
            onRefresh={addresses.refetch}
        >
            <QueryView query={addresses} skeleton={<ListSkeleton count={3} padding="none" />}>
                {({ items }) =>
                    items.length === 0 ? (
                        <EmptyState
                            icon="location-outline"
                            title={t('addresses.emptyTitle')}
                            message={t('addresses.emptyMessage')}
                            action={addAction}
                        />
                    ) : (
                        items.map((address) => (
                            <AddressCard
                                key={address.id}
                                address={address}
                                isDefault={address.isDefault}
                                onPress={() => navigation.navigate('AddressEditor', { addressId: address.id })}
                            />
                        ))
                    )
                }
            </QueryView>
        </Screen>
    );
}
