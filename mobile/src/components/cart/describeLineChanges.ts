import { formatMoney, formatNumber } from '@kho-zin/contract';
import type { TFunction } from 'i18next';
import { getOrderableQty, type CartLine } from '../../stores/cartStore';

/** Returns one sentence for each change to `line` that the buyer has not acknowledged. */
export function describeLineChanges(line: CartLine, t: TFunction<'orders'>): string[] {
    const {
        product: { name, price },
        qty,
        previous
    } = line;
    if (!previous) return [];
    if (getOrderableQty(line) === 0) return [t('changes.soldOut', { name })];

    const sentences: string[] = [];
    if (previous.qty === 0) sentences.push(t('changes.restocked', { name }));
    if (qty < previous.qty) {
        sentences.push(
            t('changes.reduced', { name, previous: formatNumber(previous.qty), current: formatNumber(qty) })
        );
    }
    if (price !== previous.price) {
        sentences.push(
            t('changes.repriced', { name, previous: formatMoney(previous.price), current: formatMoney(price) })
        );
    }
    return sentences;
}
