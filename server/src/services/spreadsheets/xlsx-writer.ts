import { PassThrough } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import type { Page, PageQuery } from '@kho-zin/contract';
import type { FileContent } from '../files';

const XLSX_CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const PAGE_SIZE = 1000;
const ROWS_PER_EVENT_LOOP_TURN = 200;
/** "@" keeps a code's leading zeros, and keeps text that starts with "=" from becoming a formula when it is edited. */
const NUMBER_FORMATS = { text: '@', number: '#,##0', ungroupedNumber: '0' };

export interface XlsxColumn<Row> {
    header: string;
    /** A string is always written as text, never as a formula. */
    getValue: (row: Row) => string | number | null | undefined;
    format?: keyof typeof NUMBER_FORMATS;
    /** In characters. */
    width?: number;
}

export interface XlsxSheet<Row> {
    name: string;
    columns: XlsxColumn<Row>[];
    rows: AsyncIterable<Row> | Iterable<Row>;
}

/** Yields every item of a keyset-paged list, holding one page in memory. */
export async function* iteratePages<Item>(loadPage: (page: PageQuery) => Promise<Page<Item>>): AsyncGenerator<Item> {
    let cursor: string | undefined;
    do {
        const page = await loadPage({ limit: PAGE_SIZE, cursor });
        yield* page.items;
        cursor = page.nextCursor ?? undefined;
    } while (cursor);
}

async function writeWorkbook<Row>(stream: PassThrough, sheets: XlsxSheet<Row>[]): Promise<void> {
    const { default: excel } = await import('exceljs');
    const workbook = new excel.stream.xlsx.WorkbookWriter({ stream, useStyles: true });
    for (const { name, columns, rows } of sheets) {
        const worksheet = workbook.addWorksheet(name, { views: [{ state: 'frozen', ySplit: 1 }] });
        worksheet.columns = columns.map(({ header, format = 'text', width = 16 }) => ({
            header,
            width,
            style: { numFmt: NUMBER_FORMATS[format] }
        }));
        worksheet.getRow(1).font = { bold: true };

        let rowCount = 0;
        for await (const row of rows) {
            if (stream.destroyed) return;
            worksheet.addRow(columns.map((column) => column.getValue(row) ?? null)).commit();
            if (++rowCount % ROWS_PER_EVENT_LOOP_TURN === 0) await setImmediate();
        }
        worksheet.commit();
    }
    await workbook.commit();
}

/** Returns a download that is written while the sheets' rows are being read. */
export function createXlsxFile<Rows extends unknown[]>(
    fileName: string,
    ...sheets: { [Index in keyof Rows]: XlsxSheet<Rows[Index]> }
): FileContent {
    const stream = new PassThrough();
    writeWorkbook(stream, sheets).catch((error: Error) => stream.destroy(error));
    return { content: stream, contentType: XLSX_CONTENT_TYPE, name: fileName };
}
