import { foldText, formatIssue, formatNumber, type ImportOutcome, type ImportRow } from '@kho-zin/contract';
import type { z } from 'zod';
import {
    getCellText,
    isPlaceholderText,
    isScientificNotation,
    parseNumberCell,
    type Cell,
    type SheetRow
} from '../spreadsheets';

/** A blank cell keeps the stored value, so removing one takes this word. */
const CLEAR_KEYWORD = 'xoa';
const MAX_QUOTED_LENGTH = 200;

export interface TableColumns {
    sheetName: string | null;
    indexesByField: Map<string, number>;
    /** The file's own header, or the template's for a column that the file lacks. */
    headersByField: Map<string, string>;
}

function formatValue(value: string | number | null | undefined): string {
    return typeof value === 'number' ? formatNumber(value) : truncateText(value ?? '');
}

export function truncateText(text: string): string {
    return text.length > MAX_QUOTED_LENGTH ? `${[...text].slice(0, MAX_QUOTED_LENGTH).join('')}…` : text;
}

/** Reads one data row by field, and collects its problems and changes. A read gives undefined for a blank or bad cell. */
export class RowReader<Field extends string = string> {
    private readonly problems: ImportRow['problems'] = [];
    private readonly changes: ImportRow['changes'] = [];
    /** What the row refers to, as the preview shows it. */
    subject = { code: '', name: '', isNew: false };

    constructor(
        private readonly row: SheetRow,
        private readonly columns: TableColumns
    ) {}

    get outcome(): ImportOutcome {
        if (this.problems.length > 0) return 'faulty';
        if (this.subject.isNew) return 'created';
        return this.changes.length > 0 ? 'updated' : 'unchanged';
    }

    get location(): string {
        return `dòng ${this.row.number}${this.columns.sheetName ? ` của trang “${this.columns.sheetName}”` : ''}`;
    }

    getText(field: Field): string {
        return getCellText(this.getCell(field));
    }

    isCleared(field: Field): boolean {
        const text = this.getText(field);
        return text.length === CLEAR_KEYWORD.length && foldText(text) === CLEAR_KEYWORD;
    }

    readText(field: Field): string | undefined {
        const text = this.getText(field);
        if (text === '' || isPlaceholderText(text)) return undefined;
        if (isScientificNotation(text))
            return this.reject(field, `Excel đã rút gọn số thành “${text}”. Hãy đặt cột ở dạng Text rồi nhập lại`);
        return text;
    }

    readNumber(field: Field): number | undefined {
        const text = this.readText(field);
        if (text === undefined) return undefined;
        const parsed = parseNumberCell(this.getCell(field));
        if ('value' in parsed) return parsed.value;
        return parsed.problem === 'ambiguous'
            ? this.rejectAmbiguousNumber(field)
            : this.reject(field, `“${truncateText(text)}” không phải là số`);
    }

    readWholeNumber(field: Field): number | undefined {
        const value = this.readNumber(field);
        return value === undefined || Number.isInteger(value) ? value : this.rejectAmbiguousNumber(field);
    }

    validate<Output>(field: Field, schema: z.ZodType<Output>, value: unknown): Output | undefined {
        if (value === undefined) return undefined;
        const { data, error } = schema.safeParse(value);
        return error?.issues[0] ? this.reject(field, formatIssue(error.issues[0], 'vi')) : data;
    }

    /** Keeps only the first problem of a column. */
    reject(field: Field, message: string): undefined {
        const column = this.getHeader(field);
        if (!this.problems.some((problem) => problem.column === column)) this.problems.push({ column, message });
    }

    rejectAmbiguousNumber(field: Field): undefined {
        return this.reject(
            field,
            `Không rõ “${truncateText(this.getText(field))}” là bao nhiêu. Hãy ghi số nguyên đầy đủ, ví dụ 185000`
        );
    }

    recordChange(field: Field, from: string | number | null, to: string | number | null): void {
        if (from !== to)
            this.changes.push({ column: this.getHeader(field), from: formatValue(from), to: formatValue(to) });
    }

    toResult(): ImportRow {
        const { outcome, subject, problems } = this;
        return {
            sheet: this.columns.sheetName,
            row: this.row.number,
            outcome,
            code: truncateText(subject.code),
            name: truncateText(subject.name),
            changes: outcome === 'updated' ? this.changes : [],
            problems
        };
    }

    private getCell(field: Field): Cell {
        const index = this.columns.indexesByField.get(field);
        return index === undefined ? '' : (this.row.cells[index] ?? '');
    }

    private getHeader(field: Field): string {
        return this.columns.headersByField.get(field) ?? field;
    }
}

/** Returns a check that rejects every row after the first with the same key. */
export function createRepeatCheck(keyField: string): (row: RowReader, key: string) => void {
    const firstRowsByKey = new Map<string, RowReader>();
    return (row, key) => {
        const firstRow = firstRowsByKey.get(key);
        if (firstRow) row.reject(keyField, `Trùng mã với ${firstRow.location}`);
        else firstRowsByKey.set(key, row);
    };
}
