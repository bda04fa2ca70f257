import excel from 'exceljs';

/** Returns the rows of a sheet as objects keyed by its header row. */
export async function readSheetRecords(bytes: Uint8Array, sheetName: string) {
    const workbook = await new excel.Workbook().xlsx.load(new Uint8Array(bytes).buffer);
    const [headers = [], ...rows] = workbook.getWorksheet(sheetName)!.getSheetValues().slice(1) as unknown[][];
    return rows.map((row) => Object.fromEntries(headers.flatMap((header, index) => [[header, row[index]]])));
}
