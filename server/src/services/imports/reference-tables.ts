import {
    getNameKey,
    getPartKey,
    newModelCodeSchema,
    partPrefixInputSchema,
    substituteLinkSchema,
    type ImportKind,
    type NewModelCode,
    type Page,
    type PageQuery,
    type PartPrefixInput,
    type SubstituteLink
} from '@kho-zin/contract';
import type { z } from 'zod';
import type { Context } from '../../context';
import type { Database } from '../../db';
import { requireFound } from '../../errors';
import { insertSubstituteLinks, upsertPartPrefixes } from '../catalog';
import { invalidateSearchLexicon } from '../search';
import { findOrCreateModelLines, upsertModelCodes } from '../vehicles';
import { findModelCodePage, findPrefixPage, findSubstitutePage } from './reference-tables.repository';
import type { RowReader } from './row-reader';

export type ReferenceKind = Exclude<ImportKind, 'listings'>;
export type ReferenceEntry = Record<string, string | number | null>;

/** A table whose entries have exactly the fields of its import columns. */
export interface ReferenceTable<Entry extends ReferenceEntry = ReferenceEntry> {
    schema: z.ZodType<Entry>;
    /** Fields that an import never changes in an existing entry. */
    fixedFields: string[];
    /** Null in a new entry whose cell is blank. */
    numberFields: string[];
    getKey(values: Partial<Entry>): string;
    check?(row: RowReader, entry: Entry, current: Entry | undefined): void;
    loadPage(db: Database, page: PageQuery): Promise<Page<Entry>>;
    save(context: Context, entries: Entry[]): Promise<unknown>;
}

const substitutes: ReferenceTable<SubstituteLink> = {
    schema: substituteLinkSchema,
    fixedFields: ['partNo', 'substituteNo'],
    numberFields: [],
    getKey: ({ partNo = '', substituteNo = '' }) => `${getPartKey(partNo)} ${getPartKey(substituteNo)}`,
    loadPage: findSubstitutePage,
    save: ({ db }, links) => insertSubstituteLinks(db, links)
};

const modelCodes: ReferenceTable<NewModelCode> = {
    schema: newModelCodeSchema,
    fixedFields: ['code', 'modelLine'],
    numberFields: ['yearFrom', 'yearTo', 'engineCc'],
    getKey: ({ code = '' }) => code.toUpperCase(),
    check(row, { modelLine, yearFrom, yearTo }, current) {
        if (yearTo !== null && yearTo < yearFrom) row.reject('yearTo', 'Năm kết thúc không được trước năm bắt đầu');
        // The file may put the maker before the line's name.
        if (current && !getNameKey(modelLine).endsWith(getNameKey(current.modelLine))) {
            row.reject('modelLine', `Mã xe này thuộc dòng ${current.modelLine} và không chuyển được sang dòng khác`);
        }
    },
    loadPage: findModelCodePage,
    async save(context, entries) {
        const lineIdsByName = await findOrCreateModelLines(
            context,
            entries.map((entry) => entry.modelLine)
        );
        const records = entries.map(({ modelLine, ...entry }) => ({
            ...entry,
            modelLineId: requireFound(lineIdsByName.get(modelLine), `Model line ${modelLine}`)
        }));
        await upsertModelCodes(context, records);
        invalidateSearchLexicon(context);
    }
};

const prefixes: ReferenceTable<PartPrefixInput> = {
    schema: partPrefixInputSchema,
    fixedFields: ['prefix'],
    numberFields: [],
    getKey: ({ prefix = '' }) => prefix.toUpperCase(),
    loadPage: findPrefixPage,
    save: ({ db }, entries) => upsertPartPrefixes(db, entries)
};

export const REFERENCE_TABLES: Record<ReferenceKind, ReferenceTable> = {
    substitutes,
    model_codes: modelCodes,
    prefixes
};
