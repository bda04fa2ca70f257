import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import { booleanParamSchema, createIssueOptions, dateSchema, idSchema, type Tier } from '../core';

const MAX_ORDER_EXPORT_DAYS = 366;

export const priceListExportSchema = z.object({
    storeId: idSchema.optional(),
    isInStock: booleanParamSchema.default(false)
});
export type PriceListExport = z.output<typeof priceListExportSchema>;

/** The Vietnam days on which the orders were placed, both included. */
export const orderExportSchema = z
    .object({ from: dateSchema, to: dateSchema })
    .refine(({ from, to }) => from <= to, {
        ...createIssueOptions({ vi: 'Chọn ngày từ ngày bắt đầu trở đi', en: 'Choose the first day or a later one' }),
        path: ['to']
    })
    .refine(({ from, to }) => Date.parse(to) - Date.parse(from) < MAX_ORDER_EXPORT_DAYS * millisecondsInDay, {
        ...createIssueOptions({
            vi: `Mỗi lần xuất tối đa ${MAX_ORDER_EXPORT_DAYS} ngày`,
            en: `One export covers at most ${MAX_ORDER_EXPORT_DAYS} days`
        }),
        path: ['to']
    });
export type OrderExport = z.output<typeof orderExportSchema>;

export function buildPriceListFileName(tier: Tier, date: string): string {
    return `bang-gia-${tier === 'RETAIL' ? 'le' : tier}-${date}.xlsx`;
}

export function buildOrderExportFileName({ from, to }: OrderExport): string {
    return `don-hang-${from}-den-${to}.xlsx`;
}
