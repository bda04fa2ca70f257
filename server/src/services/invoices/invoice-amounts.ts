import { calculateGoodsValue, splitByLargestRemainder, sumAmounts } from '@kho-zin/contract';
import type { InvoiceLine } from '../../db/tables/invoices';

export type UntaxedLine = Omit<InvoiceLine, 'vatAmount'>;

export interface VatTotals {
    netAmount: number;
    vatAmount: number;
    grossAmount: number;
}

/** Returns the lines of each VAT rate, lowest rate first. */
export function groupLinesByRate<Line extends UntaxedLine>(lines: Line[]): { vatRate: number; lines: Line[] }[] {
    return [...new Set(lines.map((line) => line.vatRate))]
        .sort((first, second) => first - second)
        .map((vatRate) => ({ vatRate, lines: lines.filter((line) => line.vatRate === vatRate) }));
}

/** Rounds the included VAT once per rate and spreads it over that rate's lines, so that no rounding accumulates. */
export function addVatAmounts(lines: UntaxedLine[]): InvoiceLine[] {
    const vatAmounts = new Map<UntaxedLine, number | undefined>();
    for (const { vatRate, lines: rateLines } of groupLinesByRate(lines)) {
        const shares = splitByLargestRemainder(
            Math.round((calculateGoodsValue(rateLines) * vatRate) / (100 + vatRate)),
            rateLines.map((line) => line.qty * line.unitPrice)
        );
        rateLines.forEach((line, index) => vatAmounts.set(line, shares[index]));
    }
    return lines.map((line) => ({ ...line, vatAmount: vatAmounts.get(line) ?? 0 }));
}

export function sumVatTotals(lines: InvoiceLine[]): VatTotals {
    const grossAmount = calculateGoodsValue(lines);
    const vatAmount = sumAmounts(lines.map((line) => line.vatAmount));
    return { netAmount: grossAmount - vatAmount, vatAmount, grossAmount };
}
