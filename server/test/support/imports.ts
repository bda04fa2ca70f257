import { readFileSync } from 'node:fs';
import excel from 'exceljs';

export function getFixturePath(name: string) {
    return `server/test/fixtures/${name}`;
}

export function readFixture(name: string) {
    return { name, bytes: readFileSync(getFixturePath(name)) };
}

export function createCsvFile(...lines: string[]) {
    return { name: 'bảng giá.csv', bytes: Buffer.from(lines.join('\n')) };
}

export async function createWorkbookFile(fillWorkbook: (workbook: excel.Workbook) => void) {
    const workbook = new excel.Workbook();
    fillWorkbook(workbook);
    return { name: 'bảng giá.xlsx', bytes: Buffer.from(await workbook.xlsx.writeBuffer()) };
}
