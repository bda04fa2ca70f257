import { storeRoutes, type ManagedStore } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form';
import { OwnStoreGate } from '../../components/stores/OwnStoreGate';
import { StoreImagesEditor } from '../../components/stores/StoreImagesEditor';
import { Button, ChipRow, FilterChip, Screen, ScreenHeader } from '../../components/ui';
import { useStoreForm } from '../../hooks/stores/useStoreForm';

function StorefrontForm({ store }: { store: ManagedStore }): ReactNode {
    const { t } = useTranslation('stores');
    const form = useStoreForm(storeRoutes.updateStorefront, store, ({ phone, description, openingHours, version }) => ({
        phone,
        description,
        openingHours,
        version
    }));
    return (
        <Screen
            header={<ScreenHeader title={t('storefront.title')} />}
            footer={<Button label={t('settings.save')} isBusy={form.isSubmitting} onPress={form.submitForm} />}
        >
            <StoreImagesEditor store={store} />
            <TextField
                form={form}
                name="description"
                label={t('storefront.description')}
                hint={t('storefront.descriptionHint')}
                multiline
            />
            <TextField form={form} name="phone" label={t('fields.phone')} inputMode="tel" autoComplete="tel" />
            <TextField form={form} name="openingHours" label={t('storefront.hours')} hint={t('storefront.hoursHint')} />
            <ChipRow>
                {[t('storefront.dailyHours'), t('storefront.weekdayHours')].map((hours) => (
                    <FilterChip
                        key={hours}
                        label={hours}
                        onPress={() => void form.setFieldValue('openingHours', hours)}
                    />
                ))}
            </ChipRow>
        </Screen>
    );
}

export function StorefrontEditorScreen(): ReactNode {
    const { t } = useTranslation('stores');
    return (
        <OwnStoreGate title={t('storefront.title')} isOwnerOnly>
            {(store) => <StorefrontForm store={store} />}
        </OwnStoreGate>
    );
}
