import { buffer } from 'node:stream/consumers';
import type { Readable } from 'node:stream';
import { IMPORT_COLUMNS } from '@kho-zin/contract';
import excel from 'exceljs';
import fc from 'fast-check';
import { AppError } from '../../src/errors';
import { createXlsxFile, detectHeader, parseNumberCell, readSpreadsheet } from '../../src/services/spreadsheets';
import { createWorkbookFile, readFixture } from '../support/imports';

const aliases = IMPORT_COLUMNS.listings;

async function readCells(content: string | Buffer, maxRows?: number) {
    const sheets = await readSpreadsheet(Buffer.from(content), { aliases, maxRows });
    return sheets.flatMap(({ rows }) => rows.map(({ cells }) => cells));
}

describe('parseNumberCell', () => {
    test.each([
        ['5.237.000', 5_237_000],
        ['5,237,000 ₫', 5_237_000],
        ['5\u00a0237\u00a0000đ', 5_237_000],
        ['185.000,00 VNĐ', 185_000],
        ['185,000.50', 185_000.5],
        ['1.200', 1200],
        ['98,5k', 98_500],
        ['48.0', 48],
        ['−2', -2],
        [1.234, 1.234]
    ])('reads %j as %d', (cell, value) => {
        expect(parseNumberCell(cell)).toEqual({ value });
    });

    test.each([
        ['1237.000', 'ambiguous'],
        ['1.85E+05', 'ambiguous'],
        ['1.23.000', 'not_a_number'],
        ['liên hệ', 'not_a_number'],
        ['$12', 'not_a_number']
    ])('reports %j as %s', (cell, problem) => {
        expect(parseNumberCell(cell)).toEqual({ problem });
    });
});

describe('delimited text', () => {
    const expectedCells = [
        ['Mã hàng', 'Hãng', 'Giá lẻ'],
        ['A-1', '', '5,237,000']
    ];

    test.each([
        ['semicolons and a byte order mark', '\ufeffMã hàng;Hãng;Giá lẻ\r\nA-1;;5,237,000\r\n'],
        ['tabs and old Mac line ends', 'Mã hàng\tHãng\tGiá lẻ\rA-1\t\t5,237,000'],
        ['spaces after commas', 'Mã hàng, Hãng, Giá lẻ\nA-1, , "5,237,000"'],
        ["Excel's UTF-16 text", Buffer.from('\ufeffMã hàng\tHãng\tGiá lẻ\r\nA-1\t\t5,237,000', 'utf16le')]
    ])('reads %s', async (_description, content) => {
        expect(await readCells(content)).toEqual(expectedCells);
    });

    test('numbers rows as a spreadsheet does', async () => {
        const [sheet] = await readSpreadsheet(Buffer.from('Mã hàng,"Tên\nhàng"\n\n,\nA-1,Còi'), { aliases });
        expect(sheet!.rows.map(({ number }) => number)).toEqual([1, 4]);
    });

    test('names the row of an unclosed quote', async () => {
        await expect(readCells('Mã hàng,Tên hàng\nA-1,Còi\nA-2,"Vành\nA-3,Lốp')).rejects.toMatchObject({
            code: 'spreadsheet_unclosed_quote',
            details: { row: 3 }
        });
    });

    test('detects a header of two rows', async () => {
        const [sheet] = await readSpreadsheet(Buffer.from('Mã hàng,Giá lẻ (VNĐ),Giá đại lý,\n,,C04,C03\nA-1,3,2,1'), {
            aliases
        });
        expect(detectHeader(sheet!.rows, aliases)).toEqual({
            headerRow: 2,
            fields: ['partNo', 'retailPrice', 'C04', 'C03']
        });
    });
});

describe('XLSX', () => {
    test('keeps every accent in a workbook that is larger than one chunk', async () => {
        const rows = Array.from({ length: 3000 }, (_, index) => [`Bộ đệm cổ ống xả ${index}`]);
        const { bytes } = await createWorkbookFile((workbook) => workbook.addWorksheet('Giá').addRows(rows));
        expect(await readCells(bytes)).toEqual(rows);
    });

    test('repeats a cell that is merged down, and skips hidden sheets', async () => {
        const { bytes } = await createWorkbookFile((workbook) => {
            workbook.addWorksheet('Cũ', { state: 'hidden' }).addRow(['A-0']);
            const worksheet = workbook.addWorksheet('Giá');
            worksheet.addRows([['A-1', 'Honda'], ['A-2'], ['A-3']]);
            worksheet.mergeCells('B1:B2');
        });
        expect(await readCells(bytes)).toEqual([['A-1', 'Honda'], ['A-2', 'Honda'], ['A-3']]);
    });

    test("writes users' text as text", async () => {
        const texts = ['=1+1', '0012', '<b>&'];
        const { content } = createXlsxFile('a.xlsx', {
            name: 'Giá',
            columns: [{ header: 'Tên', getValue: (text: string) => text }],
            rows: texts
        });
        const workbook = await new excel.Workbook().xlsx.load(new Uint8Array(await buffer(content as Readable)).buffer);
        expect(workbook.worksheets[0]!.getColumn(1).values.slice(2)).toEqual(texts);
    });
});

describe('refusals', () => {
    test.each([
        ['an .xls file', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'spreadsheet_legacy_format'],
        ['a truncated workbook', readFixture('price-list.xlsx').bytes.subarray(0, 3000), 'spreadsheet_unreadable'],
        ['a PDF', Buffer.from('%PDF-1.7'), 'spreadsheet_unreadable'],
        ['text in a Windows code page', Buffer.from('Mã hàng,Giá', 'latin1'), 'spreadsheet_not_unicode'],
        ['an empty file', Buffer.from('\n;;\n'), 'spreadsheet_empty']
    ])('refuses %s', async (_description, bytes, code) => {
        await expect(readCells(bytes)).rejects.toMatchObject({ code });
    });

    test('refuses too many rows', async () => {
        await expect(readCells('A-1,1\n'.repeat(200), 100)).rejects.toMatchObject({
            code: 'spreadsheet_too_many_rows'
        });
    });

    test('refuses a workbook that unpacks far beyond its size', async () => {
        const { bytes } = await createWorkbookFile((workbook) =>
            workbook.addWorksheet('Giá').addRow(['a'.repeat(3_000_000)])
        );
        await expect(readCells(bytes)).rejects.toMatchObject({ code: 'spreadsheet_too_complex' });
    });

    test.each(['price-list.xlsx', 'price-list.csv'])('reads or refuses any corruption of %s', async (name) => {
        const { bytes } = readFixture(name);
        const corruption = fc.array(fc.tuple(fc.nat(bytes.length - 1), fc.nat(127)), { minLength: 1 });
        const property = fc.asyncProperty(corruption, async (replacements) => {
            const corruptedBytes = Buffer.from(bytes);
            for (const [index, value] of replacements) corruptedBytes[index] = value;
            return readCells(corruptedBytes).then(
                Array.isArray,
                (error) => error instanceof AppError && error.status < 500
            );
        });
        await fc.assert(property, { seed: 1, numRuns: 100 });
    });
});
