import {
    formatMoney,
    formatNumber,
    getMinServiceablePrice,
    type DealerTier,
    type ListingSummary
} from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { bindField, type Form } from '../../hooks/useForm';
import { usePublicSettings } from '../../hooks/usePublicSettings';
import { NumberInput } from '../form';
import { IconButton, Notice, Row, Text } from '../ui';
import type { StockAndPriceValues } from './listingFormValues';

const TIER_ROWS: DealerTier[][] = [
    ['C04', 'C03'],
    ['C02', 'C01']
];

interface StockAndPriceFieldsProps<Values> {
    form: Form<Values>;
    /** Absent for a new listing. */
    listing?: ListingSummary;
    conflictingListing?: ListingSummary;
}

export function StockAndPriceFields<Values extends StockAndPriceValues>({
    form,
    listing,
    conflictingListing
}: StockAndPriceFieldsProps<Values>): ReactNode {
    const { t } = useTranslation('catalog');
    const minServiceablePrice = getMinServiceablePrice(usePublicSettings()?.installRewardPoints ?? 0);
    const bindNumber = (name: string) => bindField<Values, number | null>(form, name);
    const stockField = bindNumber('onHand');
    const onHand = stockField.value ?? 0;
    const reserved = listing?.reserved ?? 0;
    const retailPrice = form.values.retailPrice ?? Infinity;
    const losesInstallation =
        listing?.isRetailServiceable && retailPrice < Math.min(listing.retailPrice, minServiceablePrice);
    const stepProps = { variant: 'tonal', shape: 'square', size: 48, style: styles.stepButton } as const;

    return (
        <>
            {conflictingListing && (
                <Notice
                    tone="amber"
                    message={t('editor.conflict', {
                        onHand: formatNumber(conflictingListing.onHand),
                        price: formatMoney(conflictingListing.retailPrice)
                    })}
                />
            )}
            <Row align="flex-start">
                <NumberInput
                    flex
                    label={t('editor.onHand')}
                    hint={reserved > 0 ? t('editor.reservedHint', { quantity: formatNumber(reserved) }) : undefined}
                    selectTextOnFocus
                    {...stockField}
                />
                <IconButton
                    icon="remove"
                    label={t('editor.decreaseStock')}
                    isDisabled={onHand <= reserved}
                    onPress={() => stockField.onChange(onHand - 1)}
                    {...stepProps}
                />
                <IconButton
                    icon="add"
                    label={t('editor.increaseStock')}
                    onPress={() => stockField.onChange(onHand + 1)}
                    {...stepProps}
                />
            </Row>
            <NumberInput label={t('editor.retailPrice')} suffix="₫" {...bindNumber('retailPrice')} />
            {TIER_ROWS.map((tiers) => (
                <Row key={tiers[0]} align="flex-start">
                    {tiers.map((tier) => (
                        <NumberInput
                            key={tier}
                            flex
                            label={t('editor.tierPrice', { tier })}
                            suffix="₫"
                            {...bindNumber(`tierPrices.${tier}`)}
                        />
                    ))}
                </Row>
            ))}
            <Text variant="caption" color="muted">
                {t('editor.tierPricesHint')}
            </Text>
            {losesInstallation && (
                <Notice tone="amber" message={t('editor.reviewWarning', { price: formatMoney(minServiceablePrice) })} />
            )}
        </>
    );
}

const styles = StyleSheet.create({ stepButton: { marginTop: 5 } });
