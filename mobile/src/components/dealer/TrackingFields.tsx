import { COMMON_CARRIERS, type BatchTracking } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Form } from '../../hooks/useForm';
import { bindInput, Input } from '../form';
import { SuggestionField } from './SuggestionField';

export function TrackingFields<Values extends BatchTracking>({ form }: { form: Form<Values> }): ReactNode {
    const { t } = useTranslation('dealer');
    return (
        <>
            <SuggestionField form={form} name="carrier" label={t('tracking.carrier')} suggestions={COMMON_CARRIERS} />
            <Input
                label={t('tracking.trackingNo')}
                placeholder={t('tracking.placeholder')}
                autoCapitalize="characters"
                autoCorrect={false}
                {...bindInput(form, 'trackingNo')}
            />
        </>
    );
}
