import { DEALER_TIERS, type ListingFields } from '@kho-zin/contract';
import type { SchemaForm } from '../../hooks';

/** An empty number field holds the empty string. */
type NumberValue = number | '';

export interface ListingFormValues extends Omit<ListingFields, 'retailPrice' | 'tierPrices'> {
    retailPrice: NumberValue;
    tierPrices: Record<string, NumberValue>;
}

export type ListingForm = Pick<SchemaForm<ListingFormValues>, 'values' | 'getInputProps'>;

export function mapTierValues<From, To>(
    tierValues: Record<string, From>,
    convert: (value: From | undefined) => To
): Record<string, To> {
    return Object.fromEntries(DEALER_TIERS.map((tier) => [tier, convert(tierValues[tier])]));
}

export function toListingInput(values: ListingFormValues): Record<string, unknown> {
    return { ...values, tierPrices: mapTierValues(values.tierPrices, (price) => (price === '' ? null : price)) };
}
