import { readFileSync } from 'node:fs';
import { searchRoutes, type ProductSearchQuery } from '@kho-zin/contract';
import type { DevServer } from '../../../dev/server/dev-server';
import { findOrCreateModelLines } from '../../src/services/vehicles';
import { createProduct } from './products';
import { createStore } from './stores';
import { createGuest } from './users';

interface LabelledQuery {
    q: string;
    kind: string;
    expectAny: string[];
    modelLine?: string;
}

const SCOOTERS = ['Vision', 'Air Blade', 'Lead', 'SH Mode', 'PCX'];
const UNDERBONES = ['Wave Alpha', 'Future', 'Dream', 'Winner', 'Exciter', 'Sirius'];
const ALL_LINES = [...SCOOTERS, ...UNDERBONES];
/** `named` listings have their model in the name only. */
const LINES_BY_FITMENT = { all: ALL_LINES, named: ALL_LINES, scooters: SCOOTERS, underbones: UNDERBONES, none: [''] };

function readFixture<Row>(name: string): Row[] {
    const text = readFileSync(new URL(`../search/fixtures/${name}.jsonl`, import.meta.url), 'utf8');
    return text
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line));
}

/** Creates a store that lists each part of a fixture catalog once for each model line that it fits. */
export async function createFixtureCatalog(server: DevServer, name: string) {
    const store = await createStore(server);
    const lineIds = await findOrCreateModelLines(server.context, ALL_LINES);
    const linesBySku = new Map<string, string>();
    const parts = readFixture<{ name: string; fitment: keyof typeof LINES_BY_FITMENT; partNumbers?: string[] }>(
        `${name}-catalog`
    );
    for (const part of parts) {
        const createListing = async (line: string, index: number) => {
            const partNo = part.partNumbers?.[index];
            const isNamed = part.fitment === 'named';
            const { sku } = await createProduct(server, store.id, {
                name: isNamed ? `${part.name} ${line}` : part.name,
                modelLineIds: line && !isNamed ? [lineIds.get(line)!] : [],
                ...(partNo && { partNo })
            });
            linesBySku.set(sku, line);
        };
        await Promise.all(LINES_BY_FITMENT[part.fitment].map(createListing));
    }
    return { storeId: store.id, linesBySku };
}

/** A query hits when one of its first five results has an expected phrase in its name and fits the expected line. */
export async function runLabelledQueries(
    server: DevServer,
    name: string,
    catalog: Awaited<ReturnType<typeof createFixtureCatalog>>
) {
    const outcomes = [];
    for (const query of readFixture<LabelledQuery>(`${name}-queries`)) {
        const { items } = await createGuest(server).call(searchRoutes.searchProducts, {
            query: { q: query.q, storeId: catalog.storeId, limit: 5 }
        });
        const isHit = items.some(
            (item) =>
                query.expectAny.some((phrase) => item.name.toLowerCase().includes(phrase)) &&
                (!query.modelLine || catalog.linesBySku.get(item.sku) === query.modelLine)
        );
        outcomes.push({ ...query, isHit });
    }
    return outcomes;
}

/** Creates a store with `listings`, each a name or a product's values, and functions that search within it. */
export async function createSearchableStore(
    server: DevServer,
    listings: (string | Parameters<typeof createProduct>[2])[]
) {
    const store = await createStore(server);
    const products = [];
    for (const listing of listings) {
        products.push(await createProduct(server, store.id, typeof listing === 'string' ? { name: listing } : listing));
    }
    const search = (query: Partial<ProductSearchQuery>) =>
        createGuest(server).call(searchRoutes.searchProducts, { query: { ...query, storeId: store.id } });
    const findNames = async (query: Partial<ProductSearchQuery>) =>
        (await search(query)).items.map((item) => item.name);
    return { ...store, products, search, findNames };
}
