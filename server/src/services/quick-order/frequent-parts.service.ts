import type { FrequentPart, Page } from '@kho-zin/contract';
import type { Context } from '../../context';
import type { Actor } from '../access';
import { getSpendPeriodStart } from '../tiers';
import { findFrequentParts } from './frequent-parts.repository';

export async function listFrequentParts(context: Context, buyer: Actor): Promise<Page<FrequentPart>> {
    return { items: await findFrequentParts(context.db, buyer, getSpendPeriodStart(context)), nextCursor: null };
}
