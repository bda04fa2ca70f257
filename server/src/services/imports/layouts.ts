import { IMPORT_COLUMNS, listImportColumns, type ImportKind, type SheetLayout } from '@kho-zin/contract';
import { AppError } from '../../errors';
import { detectHeader, type Sheet } from '../spreadsheets';

export function getKeyField(kind: ImportKind): string {
    return Object.keys(IMPORT_COLUMNS[kind])[0] ?? '';
}

function isReadable(kind: ImportKind, fields: SheetLayout['fields']): boolean {
    return fields.includes(getKeyField(kind)) && fields.some((field) => field !== null && field !== getKeyField(kind));
}

/** Includes each sheet that has a header with the code column, which leaves out covers and notes. */
export function detectLayouts(kind: ImportKind, sheets: Sheet[]): SheetLayout[] {
    return sheets.map(({ rows }) => {
        const header = detectHeader<string>(rows, IMPORT_COLUMNS[kind]) ?? { headerRow: 0, fields: [] };
        return { ...header, isIncluded: sheets.length === 1 || isReadable(kind, header.fields) };
    });
}

export function assertValidLayouts(kind: ImportKind, layouts: SheetLayout[]): void {
    const columns = listImportColumns(kind);
    const includedLayouts = layouts.filter((layout) => layout.isIncluded);
    if (includedLayouts.length === 0 || includedLayouts.some(({ fields }) => !isReadable(kind, fields))) {
        const headers = columns.map((column) => column.header);
        throw new AppError(
            'import_header_missing',
            `Each included sheet needs the field ${getKeyField(kind)} and one other.`,
            {
                column: headers[0],
                template: headers.slice(0, 6).join(', ')
            }
        );
    }
    for (const { fields } of includedLayouts) {
        const repeatedColumn = columns.find(({ field }) => fields.indexOf(field) !== fields.lastIndexOf(field));
        if (repeatedColumn) {
            throw new AppError('import_column_repeated', `Two columns map to the field ${repeatedColumn.field}.`, {
                column: repeatedColumn.header
            });
        }
        const unknownField = fields.find((field) => field !== null && !Object.hasOwn(IMPORT_COLUMNS[kind], field));
        if (unknownField) throw new AppError('validation_failed', `${unknownField} is not a field of ${kind}.`);
    }
}
