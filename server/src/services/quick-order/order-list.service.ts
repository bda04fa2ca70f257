import {
    getPartKey,
    type OrderListLine,
    type OrderListPreview,
    type OrderListProblem,
    type ProductSummary
} from '@kho-zin/contract';
import type { Context } from '../../context';
import { requireParty, type Actor } from '../access';
import { isOwnStore } from '../checkout';
import { findProductSummaries, getPartOffers } from '../listings';
import { getOrder } from '../orders';
import { consumeRateLimit, type RateLimit } from '../rate-limits';
import { readOrderList, type OrderListEntry } from './order-list-reader';

const PREVIEW_LIMIT: RateLimit = { name: 'order-list', limit: 120, windowSeconds: 600 };
const MAX_LISTINGS_PER_LINE = 10;

type RequestedLine = Omit<OrderListLine, 'listings' | 'substitutes'> & { partKey: string };

/** Sums the entries of each part. A code that is a store's SKU but not a part number selects that store's listing. */
async function mergeEntries({ db }: Context, buyer: Actor, entries: OrderListEntry[]): Promise<RequestedLine[]> {
    const skus = entries.map(({ code }) => code.toUpperCase());
    const listingsBySku = new Map((await findProductSummaries(db, skus, buyer.tier)).map((row) => [row.sku, row]));
    const linesByCodeKey = new Map<string, RequestedLine>();
    for (const { row, code, qty } of entries) {
        const codeKey = getPartKey(code);
        const listing = listingsBySku.get(code.toUpperCase());
        const partKey = getPartKey(listing?.partNo ?? code);
        const preferredSku = listing && partKey !== codeKey ? listing.sku : null;
        const name = listing?.name ?? null;
        const line = linesByCodeKey.get(codeKey) ?? { rows: [], code, qty: 0, name, preferredSku, partKey };
        linesByCodeKey.set(codeKey, { ...line, rows: [...line.rows, row], qty: line.qty + qty });
    }
    return [...linesByCodeKey.values()];
}

async function addOffers(context: Context, buyer: Actor, lines: RequestedLine[]): Promise<OrderListLine[]> {
    const partKeys = lines.map((line) => line.partKey);
    const offersByPartKey = await getPartOffers(context, partKeys, buyer.tier);

    return lines.map(({ partKey, ...line }) => {
        const selectOrderable = (listings: ProductSummary[]): ProductSummary[] =>
            listings
                .filter(({ storeId }) => !isOwnStore(buyer, storeId))
                .filter(({ sku }, index) => index < MAX_LISTINGS_PER_LINE || sku === line.preferredSku);
        const { listings = [], substitutes = [] } = offersByPartKey.get(partKey) ?? {};
        const substituteListings = substitutes.flatMap((part) => part.listings).filter(({ stock }) => stock > 0);
        return {
            ...line,
            name: line.name ?? listings[0]?.name ?? null,
            listings: selectOrderable(listings),
            substitutes: selectOrderable(substituteListings)
        };
    });
}

export async function previewOrderList(context: Context, buyer: Actor, bytes: Buffer): Promise<OrderListPreview> {
    await consumeRateLimit(context, PREVIEW_LIMIT, buyer.userId);
    const { entries, problems, sheetName } = await readOrderList(bytes);
    const allLines = await addOffers(context, buyer, await mergeEntries(context, buyer, entries));
    const lines = allLines.filter((line) => line.name !== null || line.substitutes.length > 0);

    const matchedRows = new Set(lines.flatMap((line) => line.rows));
    const unknownCodes = entries
        .filter(({ row }) => !matchedRows.has(row))
        .map(({ row, text }): OrderListProblem => ({ row, text, column: 'code', reason: 'unknown_code' }));
    return {
        lines,
        problems: [...problems, ...unknownCodes].sort((first, second) => first.row - second.row),
        sheetName
    };
}

export async function previewReorder(context: Context, buyer: Actor, orderId: string): Promise<OrderListPreview> {
    const order = await getOrder(context, buyer, orderId);
    requireParty(buyer, order, ['buyer']);
    const lines = order.items.map(({ sku, partNo, name, qty }, index) => ({
        rows: [index + 1],
        code: partNo,
        qty,
        name,
        preferredSku: sku,
        partKey: getPartKey(partNo)
    }));
    return { lines: await addOffers(context, buyer, lines), problems: [], sheetName: null };
}
