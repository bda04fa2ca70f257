import {
    calculateSelectionValue,
    formatMoney,
    listSelectableLines,
    listSelectedUnits,
    ORDER_REASON_PRESETS,
    orderRoutes,
    unitClosureSchema,
    type Order,
    type UnitSelection
} from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SuggestionField } from '../../components/dealer/SuggestionField';
import { UnitSelectionForm } from '../../components/dealer/UnitSelectionForm';
import { FormLoader } from '../../components/layout/FormLoader';
import { Notice } from '../../components/ui';
import { useOrder } from '../../hooks/orders/useOrder';
import { useOrderMutation } from '../../hooks/orders/useOrderMutation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useForm } from '../../hooks/useForm';
import { useLanguage } from '../../hooks/useLanguage';
import type { ScreenProps } from '../../navigation/types';
import { confirmAction } from '../../stores/dialogStore';

const closureReasonSchema = unitClosureSchema.pick({ reason: true });

function UnitClosureForm({ order }: { order: Order }): ReactNode {
    const { t } = useTranslation('dealer');
    const language = useLanguage();
    const navigation = useAppNavigation();
    const closeUnits = useOrderMutation(orderRoutes.closeUnits, {
        successMessage: t('closure.done'),
        silentErrors: 'all'
    });
    const lines = order.actions.includes('close_units') ? listSelectableLines(order) : [];
    const form = useForm({
        schema: closureReasonSchema,
        initialValues: { selection: {} as UnitSelection, reason: '' },
        onSubmit: submitClosure
    });

    async function submitClosure({ reason }: { reason: string }): Promise<void> {
        const { selection } = form.values;
        const closedValue = calculateSelectionValue(lines, selection);
        const isConfirmed = await confirmAction({
            title: t('closure.confirmTitle', { amount: formatMoney(closedValue) }),
            message: t(closedValue === order.subtotal ? 'closure.cancelsOrder' : 'closure.confirmMessage'),
            confirmLabel: t('closure.confirm'),
            isDestructive: true
        });
        if (!isConfirmed) return;
        await closeUnits.mutateAsync({
            params: { id: order.id },
            body: { reason, items: listSelectedUnits(lines, selection) }
        });
        navigation.popTo('DealerOrder', { orderId: order.id });
    }

    return (
        <UnitSelectionForm
            form={form}
            lines={lines}
            title={t('actions.close_units')}
            subtitle={order.code}
            listTitle={t('closure.lines')}
            submitLabel={t('closure.submit')}
        >
            <Notice message={t('closure.explanation')} />
            <SuggestionField
                form={form}
                name="reason"
                label={t('closure.reason')}
                suggestions={ORDER_REASON_PRESETS.closeUnits.map((preset) => preset[language])}
            />
        </UnitSelectionForm>
    );
}

export function UnitClosureScreen({ route }: ScreenProps<'UnitClosure'>): ReactNode {
    const { t } = useTranslation('dealer');
    return (
        <FormLoader title={t('actions.close_units')} query={useOrder(route.params.orderId)}>
            {(order) => <UnitClosureForm key={order.id} order={order} />}
        </FormLoader>
    );
}
