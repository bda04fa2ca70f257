import type { TierPrices } from '@kho-zin/contract';
import { sql } from 'kysely';

export const TIER_PRICES = sql<TierPrices>`json_build_object(
    'C04', products.price_c04, 'C03', products.price_c03, 'C02', products.price_c02, 'C01', products.price_c01)`;

export const IS_ARCHIVED = sql<boolean>`products.archived_at is not null`;

export const MODEL_LINE_NAMES = sql<string[]>`array(
    select name from model_lines where id = any(products.model_line_ids) order by sort_order, name)`;
