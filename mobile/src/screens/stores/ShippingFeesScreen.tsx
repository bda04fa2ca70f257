import { getProvinceName, storeRoutes, type ManagedStore } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MoneyField } from '../../components/form';
import { OwnStoreGate } from '../../components/stores/OwnStoreGate';
import { Button, Card, Notice, Screen, ScreenHeader, SectionHeader } from '../../components/ui';
import { useStoreForm } from '../../hooks/stores/useStoreForm';

function ShippingFeesForm({ store }: { store: ManagedStore }): ReactNode {
    const { t } = useTranslation('stores');
    const form = useStoreForm(
        storeRoutes.updateShippingFees,
        store,
        ({ sameProvinceFee, otherProvinceFee, freeShippingFrom, version }) => ({
            sameProvinceFee,
            otherProvinceFee,
            freeShippingFrom,
            version
        })
    );
    return (
        <Screen
            header={<ScreenHeader title={t('fees.title')} />}
            footer={<Button label={t('settings.save')} isBusy={form.isSubmitting} onPress={form.submitForm} />}
        >
            <Card>
                <SectionHeader title={t('fees.byDestination')} />
                <MoneyField
                    form={form}
                    name="sameProvinceFee"
                    label={t('fees.sameProvince', { province: getProvinceName(store.province) })}
                />
                <MoneyField form={form} name="otherProvinceFee" label={t('fees.otherProvince')} />
            </Card>
            <Card>
                <SectionHeader title={t('fees.freeShipping')} />
                <MoneyField
                    form={form}
                    name="freeShippingFrom"
                    label={t('fees.freeFrom')}
                    hint={t('fees.freeFromHint')}
                />
            </Card>
            <Notice message={t('fees.notice')} />
        </Screen>
    );
}

export function ShippingFeesScreen(): ReactNode {
    const { t } = useTranslation('stores');
    return (
        <OwnStoreGate title={t('fees.title')} isOwnerOnly>
            {(store) => <ShippingFeesForm store={store} />}
        </OwnStoreGate>
    );
}
