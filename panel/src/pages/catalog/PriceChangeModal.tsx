import {
    catalogRoutes,
    DEALER_TIERS,
    formatMoney,
    formatNumber,
    priceChangeSchema,
    priceRuleSchema,
    type ListingFilter,
    type PriceChangePreview,
    type PriceRule
} from '@kho-zin/contract';
import { Group, NumberInput, SegmentedControl, Select, Text } from '@mantine/core';
import { hashKey } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { createOptions, FormModal, MoneyInput } from '../../components';
import { hasErrorCode, useApiMutation, useSchemaForm, type SchemaForm } from '../../hooks';
import { LISTING_ROUTES } from './listing-links';
import { PriceChangePreviewTable } from './PriceChangePreviewTable';

const RULE_OPTIONS = createOptions({
    percent: 'Theo phần trăm',
    amount: 'Theo số tiền',
    tier_discounts: 'Chiết khấu theo hạng'
});
const DIRECTION_OPTIONS = createOptions({ raise: 'Tăng', lower: 'Giảm' });
const ROUNDING_OPTIONS = [1000, 500, 100, 1].map((step) => ({ value: String(step), label: formatMoney(step) }));

const INITIAL_VALUES = {
    kind: 'percent',
    direction: 'raise',
    percent: '' as number | string,
    amount: '' as number | string,
    discounts: { C04: '', C03: '', C02: '', C01: '' },
    roundingStep: '1000'
};
type RuleValues = typeof INITIAL_VALUES;

function toRule({ kind, direction, percent, amount, discounts }: RuleValues): object {
    const applySign = (value: number | string) => (direction === 'lower' && value !== '' ? -value : value);
    return { kind, discounts, percent: applySign(percent), amount: applySign(amount) };
}

function RuleFields({ form }: { form: SchemaForm<RuleValues> }): ReactElement {
    const { kind } = form.values;
    const percentProps = { allowNegative: false, decimalScale: 2, rightSection: <Text c="dimmed">%</Text> };
    return (
        <>
            <SegmentedControl
                aria-label="Cách đổi giá"
                data={RULE_OPTIONS}
                value={kind}
                onChange={(value) => form.setFieldValue('kind', value)}
            />
            <Group grow align="flex-start" gap="xs">
                {kind === 'tier_discounts' ? (
                    DEALER_TIERS.map((tier) => (
                        <NumberInput
                            key={tier}
                            label={`Chiết khấu ${tier}`}
                            {...percentProps}
                            {...form.getInputProps(`discounts.${tier}`)}
                        />
                    ))
                ) : (
                    <Select
                        label="Cả năm mức giá"
                        data={DIRECTION_OPTIONS}
                        allowDeselect={false}
                        {...form.getInputProps('direction')}
                    />
                )}
                {kind === 'percent' && (
                    <NumberInput
                        label="Phần trăm"
                        data-autofocus
                        {...percentProps}
                        {...form.getInputProps('percent')}
                    />
                )}
                {kind === 'amount' && <MoneyInput label="Số tiền" {...form.getInputProps('amount')} />}
                <Select
                    label="Làm tròn đến"
                    data={ROUNDING_OPTIONS}
                    allowDeselect={false}
                    {...form.getInputProps('roundingStep')}
                />
            </Group>
        </>
    );
}

interface PriceChangeModalProps {
    filter: Partial<ListingFilter>;
    skus: string[] | undefined;
    onClose: () => void;
}

/** The first submission previews the change, and the second applies it. Editing a field discards the preview. */
export function PriceChangeModal({ filter, skus, onClose }: PriceChangeModalProps): ReactElement {
    const [previewed, setPreviewed] = useState<{ values: RuleValues; preview?: PriceChangePreview }>({
        values: INITIAL_VALUES
    });
    const loadPreview = useApiMutation(catalogRoutes.previewPriceChange);
    const apply = useApiMutation(catalogRoutes.applyPriceChange, {
        invalidates: LISTING_ROUTES,
        successMessage: ({ changedCount }) => `Đã đổi giá ${formatNumber(changedCount)} sản phẩm`,
        onSuccess: onClose
    });
    const form: SchemaForm<RuleValues> = useSchemaForm({
        schema: priceRuleSchema,
        initialValues: previewed.values,
        toInput: toRule,
        onSubmit: submitRule
    });
    const preview = hashKey([form.values]) === hashKey([previewed.values]) ? previewed.preview : undefined;

    async function submitRule(rule: PriceRule): Promise<void> {
        const body = {
            filter,
            skus,
            rule,
            roundingStep: priceChangeSchema.shape.roundingStep.parse(Number(form.values.roundingStep))
        };
        if (!preview?.changedCount)
            return setPreviewed({ values: form.values, preview: await loadPreview.mutateAsync({ body }) });
        try {
            await apply.mutateAsync({ body: { ...body, fingerprint: preview.fingerprint } });
        } catch (error) {
            if (hasErrorCode(error, 'stale_version')) setPreviewed({ values: form.values });
            throw error;
        }
    }

    const submitLabel = preview?.changedCount ? `Đổi giá ${formatNumber(preview.changedCount)} sản phẩm` : 'Xem trước';
    return (
        <FormModal title="Đổi giá hàng loạt" size={860} form={form} submitLabel={submitLabel} onClose={onClose}>
            <Text c="dimmed">
                Áp dụng cho{' '}
                {skus
                    ? `${formatNumber(skus.length)} sản phẩm đã chọn`
                    : 'mọi sản phẩm khớp bộ lọc hiện tại, ở tất cả các trang'}
                .
            </Text>
            <RuleFields form={form} />
            {preview && <PriceChangePreviewTable {...preview} />}
        </FormModal>
    );
}
