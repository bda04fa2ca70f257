import {
    buildTierPrices,
    DEALER_TIERS,
    findMisorderedTier,
    formatErrorText,
    getBarcodeKey,
    getNameKey,
    listingFieldsSchema,
    type ImportField,
    type PriceLadder
} from '@kho-zin/contract';
import type { ListingDraft, ListingRecord } from '../catalog';
import { isPlaceholderText, parseNumberCell } from '../spreadsheets';
import type { RowReader } from './row-reader';

export type ListingRow = RowReader<ImportField<'listings'>>;

const FIELD_SCHEMAS = listingFieldsSchema.shape;
/** A price below this that is not in whole hundreds, such as 185 or 98.5, was almost certainly meant in thousands. */
const MIN_UNAMBIGUOUS_PRICE = 1000;

/** Shops write 0 for a price that they do not know. */
function readPrice(row: ListingRow, field: ImportField<'listings'>, currentPrice: number | null): number | undefined {
    const price = row.readNumber(field);
    if (!price || price === currentPrice) return price || undefined;
    if (price > 0 && price < MIN_UNAMBIGUOUS_PRICE && price % 100 !== 0) return row.rejectAmbiguousNumber(field);
    return row.validate(field, FIELD_SCHEMAS.retailPrice, Math.round(price));
}

function readPrices(row: ListingRow, current: PriceLadder): PriceLadder {
    const retailPrice = row.getText('retailPrice')
        ? readPrice(row, 'retailPrice', current.retailPrice)
        : current.retailPrice;
    const tierPrices = buildTierPrices((tier) =>
        row.isCleared(tier) ? null : (readPrice(row, tier, current.tierPrices[tier]) ?? current.tierPrices[tier])
    );
    if (!retailPrice) {
        row.reject('retailPrice', 'Thiếu giá lẻ');
        return current;
    }
    const tier = findMisorderedTier({ retailPrice, tierPrices });
    if (tier)
        row.reject(row.getText(tier) ? tier : 'retailPrice', formatErrorText('tier_price_misordered', { tier }, 'vi'));
    return { retailPrice, tierPrices };
}

function readTextField(
    row: ListingRow,
    field: 'name' | 'unit' | 'brand' | 'barcode' | 'description',
    current: ListingDraft
): string {
    return row.validate(field, FIELD_SCHEMAS[field], row.isCleared(field) ? '' : row.readText(field)) ?? current[field];
}

/** Accepts 8, "8%" and the 0.08 of a cell in percent format. */
function readVatRate(row: ListingRow): number | undefined {
    const text = row.readText('vatRate');
    if (text === undefined) return undefined;
    const parsed = parseNumberCell(text.replace(/\s*%$/, ''));
    const rate = 'value' in parsed ? parsed.value : NaN;
    const { data } = FIELD_SCHEMAS.vatRate.safeParse(rate < 1 ? Math.round(rate * 100) : rate);
    return data ?? row.reject('vatRate', 'Thuế suất chưa hợp lệ. Hãy ghi theo phần trăm, ví dụ 8 hoặc 10');
}

/** Returns `current` with the row's values, other than fitment. Another spelling of a brand or barcode is no change. */
export function readListingValues<Draft extends ListingDraft>(row: ListingRow, current: Draft): Draft {
    const name = readTextField(row, 'name', current);
    if (name === '' || name === '0' || isPlaceholderText(row.getText('name'))) row.reject('name', 'Thiếu tên hàng');
    const brand = readTextField(row, 'brand', current);
    const barcode = readTextField(row, 'barcode', current);
    const { retailPrice, tierPrices } = readPrices(row, current);
    return {
        ...current,
        name,
        retailPrice,
        tierPrices,
        brand: current.brand && getNameKey(brand) === getNameKey(current.brand) ? current.brand : brand,
        barcode: getBarcodeKey(barcode) === getBarcodeKey(current.barcode) ? current.barcode : barcode,
        unit: readTextField(row, 'unit', current),
        description: readTextField(row, 'description', current),
        vatRate: readVatRate(row) ?? current.vatRate,
        onHand: row.validate('onHand', FIELD_SCHEMAS.onHand, row.readWholeNumber('onHand')) ?? current.onHand
    };
}

export function recordValueChanges(row: ListingRow, current: ListingDraft, edited: ListingDraft): void {
    for (const field of ['name', 'brand', 'unit', 'retailPrice'] as const)
        row.recordChange(field, current[field], edited[field]);
    for (const tier of DEALER_TIERS) row.recordChange(tier, current.tierPrices[tier], edited.tierPrices[tier]);
    for (const field of ['onHand', 'barcode', 'vatRate', 'description'] as const)
        row.recordChange(field, current[field], edited[field]);
}

export function checkStockChange(
    row: ListingRow,
    onHand: number,
    stock: Pick<ListingRecord, 'onHand' | 'reserved' | 'stockVersion'>
): void {
    if (onHand === stock.onHand) return;
    const exportedVersion = row.readWholeNumber('stockVersion');
    if (exportedVersion !== undefined && exportedVersion !== stock.stockVersion) {
        row.reject('onHand', `Tồn kho đã đổi thành ${stock.onHand} sau khi xuất tệp. Hãy xuất lại hoặc để trống ô này`);
    } else if (onHand < stock.reserved) {
        row.reject('onHand', formatErrorText('stock_below_reserved', { reserved: stock.reserved }, 'vi'));
    }
}
