import {
    getPartKey,
    type Diagram,
    type DiagramDetail,
    type DiagramQuery,
    type DiagramRow,
    type DiagramRowInput,
    type DiagramSpot,
    type Page,
    type Tier
} from '@kho-zin/contract';
import type { Context } from '../../context';
import { requireFound } from '../../errors';
import { getPartOffers, type PartOffers } from '../listings';
import { findModelLineId } from '../vehicles';
import { findDiagramPage, selectDiagramById } from './diagrams.repository';

function loadOffers(context: Context, rows: DiagramRowInput[], tier: Tier): Promise<Map<string, PartOffers>> {
    return getPartOffers(context, [...new Set(rows.map((row) => getPartKey(row.partNo)))], tier);
}

function attachOffers(rows: DiagramRowInput[], offersByPartKey: Map<string, PartOffers>): DiagramRow[] {
    return rows.map((row) => {
        const offers = offersByPartKey.get(getPartKey(row.partNo));
        const substitute = offers?.substitutes.flatMap(({ listings }) => listings).find(({ stock }) => stock > 0);
        return { ...row, offer: offers?.listings[0] ?? null, substitute: substitute ?? null };
    });
}

function buildCallouts(spots: DiagramSpot[], rows: DiagramRow[]): Diagram['callouts'] {
    return spots.map((spot) => {
        const offers = rows.flatMap(({ no, offer }) => (no === spot.no && offer ? [offer] : []));
        return { ...spot, sku: (offers.find(({ stock }) => stock > 0) ?? offers[0])?.sku ?? null };
    });
}

export async function priceDiagramRows(context: Context, rows: DiagramRowInput[], tier: Tier): Promise<DiagramRow[]> {
    return attachOffers(rows, await loadOffers(context, rows, tier));
}

/** Runs three queries, whatever the size of the diagram. */
export async function getDiagram(context: Context, id: string, tier: Tier): Promise<DiagramDetail> {
    const [record] = await selectDiagramById(context.db, { id });
    const { spots, groups, ...diagram } = requireFound(record, `Diagram ${id}`);
    const rows = await priceDiagramRows(context, diagram.rows, tier);
    const groupIndex = groups.findIndex((group) => group.id === id);
    return {
        ...diagram,
        rows,
        callouts: buildCallouts(spots, rows),
        previous: groups[groupIndex - 1] ?? null,
        next: groups[groupIndex + 1] ?? null,
        position: groupIndex + 1,
        groupCount: groups.length
    };
}

export async function listDiagrams(
    context: Context,
    { modelLine, ...query }: DiagramQuery,
    tier: Tier
): Promise<Page<Diagram>> {
    const lineId = modelLine ? await findModelLineId(context, modelLine) : undefined;
    if (modelLine && !lineId) return { items: [], nextCursor: null };

    const { items, nextCursor } = await findDiagramPage(context.db, { ...query, lineId });
    const offers = await loadOffers(
        context,
        items.flatMap(({ rows }) => rows),
        tier
    );
    return {
        items: items.map(({ spots, rows, ...diagram }) => ({
            ...diagram,
            callouts: buildCallouts(spots, attachOffers(rows, offers))
        })),
        nextCursor
    };
}
