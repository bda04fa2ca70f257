import type { PartnerListing } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Form } from '../../hooks/useForm';
import { bindInput, Input, LocationFields } from '../form';
import { SectionHeader } from '../ui';

export function ListingFields<Values extends PartnerListing>({ form }: { form: Form<Values> }): ReactNode {
    const { t } = useTranslation('partners');
    return (
        <>
            <Input {...bindInput(form, 'name')} label={t('fields.name')} autoComplete="organization" />
            <Input {...bindInput(form, 'phone')} label={t('fields.phone')} inputMode="tel" autoComplete="tel" />
            <Input
                {...bindInput(form, 'openingHours')}
                label={t('fields.openingHours')}
                placeholder={t('fields.openingHoursPlaceholder')}
            />
            <SectionHeader title={t('fields.address')} />
            <LocationFields form={form} />
        </>
    );
}
