import fc from 'fast-check';
import { AppError } from '../../src/errors';
import { readOrderList } from '../../src/services/quick-order/order-list-reader';
import { createWorkbookFile } from '../support/imports';

const CODE = '06455-KVB-T01';
const readText = (text: string) => readOrderList(Buffer.from(text));

test.each([
    [`${CODE} 10`, 10],
    [`${CODE} x10`, 10],
    [`${CODE}×10`, 10],
    [`${CODE},100`, 100],
    [`${CODE} - 10 bộ`, 10],
    [`${CODE} SL: 10`, 10],
    [`10 x ${CODE}`, 10],
    [`3. ${CODE}: 10 cái`, 10],
    [`- ${CODE} 10`, 10],
    [`${CODE} 1,200`, 1200],
    [`${CODE}; 1.200`, 1200],
    [`"${CODE}","1,200"`, 1200],
    [`Má phanh Air Blade 125 (${CODE}) x 10`, 10],
    [`${CODE} má phanh trước 10 bộ`, 10],
    [`${CODE} má phanh trước 10 bộ`.normalize('NFD'), 10],
    [`7\t${CODE}\tMá phanh Air Blade 125\t10`, 10],
    [`7,${CODE},100`, 100],
    [`Shop gửi giúp mấy món này\n${CODE} 10\nCảm ơn`, 10],
    [`ĐƠN HÀNG ngày 08/01/2027\n\nSTT;SL;Tên;Mã PT;Giá\n1;10;Má phanh;${CODE};185.000\n2;;;;\n;10;Tổng cộng;;`, 10]
])('reads %j as a quantity of %d', async (text, qty) => {
    expect(await readText(text)).toMatchObject({ entries: [{ code: CODE, qty }], problems: [] });
});

test.each([
    [CODE, 'missing_qty'],
    [`${CODE} 0`, 'invalid_qty'],
    [`${CODE} -2`, 'invalid_qty'],
    [`${CODE} 1,5`, 'invalid_qty'],
    [`${CODE}\tvài cái`, 'invalid_qty'],
    [`${CODE} 99999999999`, 'invalid_qty'],
    [`${CODE},1,200`, 'ambiguous_qty'],
    [`${CODE}\t10\t185.000`, 'ambiguous_qty'],
    [`${CODE} má phanh Air Blade 125`, 'ambiguous_qty'],
    [`Mã hàng,SL\n${CODE},1,200`, 'ambiguous_qty'],
    ['Mã hàng,Tên,SL\n,Má phanh,10', 'missing_code']
])('reports %j as %s', async (text, reason) => {
    expect(await readText(text)).toMatchObject({ entries: [], problems: [{ reason }] });
});

test('keeps the spaces that stand in for the dashes of a code', async () => {
    expect((await readText('2ND E4450 00 4')).entries).toMatchObject([{ code: '2ND E4450 00', qty: 4 }]);
});

test('keeps a line that was typed above a pasted table', async () => {
    const { entries } = await readText(`NH-0014 x 2\nMã hàng\tSL\n${CODE}\t10`);
    expect(entries.map(({ code }) => code)).toEqual(['NH-0014', CODE]);
});

test('reads the sheet of a workbook that has both headers, and names it', async () => {
    const { bytes } = await createWorkbookFile((workbook) => {
        workbook.addWorksheet('Bìa').addRow(['Tháng 1']);
        workbook.addWorksheet('Đặt hàng').addRows([['Đơn đặt hàng'], [], ['Mã hàng', 'Số lượng'], [CODE, 1200]]);
    });
    expect(await readOrderList(bytes)).toMatchObject({
        entries: [{ row: 4, code: CODE, qty: 1200 }],
        sheetName: 'Đặt hàng'
    });
});

test.each([
    ['a blank list', ' \n', 'order_list_empty'],
    ['a header alone', 'Mã hàng\tSL', 'order_list_empty'],
    ['a price list', `Mã hàng,Giá lẻ\n${CODE},185000`, 'order_list_column_unclear'],
    ['501 lines', `${CODE} 1\n`.repeat(501), 'order_list_too_long'],
    ['5,000 lines', `${CODE} 1\n`.repeat(5000), 'order_list_too_long']
])('refuses %s', async (_description, text, code) => {
    await expect(readText(text)).rejects.toMatchObject({ code });
});

test('any text gives whole positive quantities or a user error', async () => {
    const fragments = fc.oneof(
        fc.constantFrom(CODE, 'Mã hàng', 'SL', ' x ', '\t', '\n', ',', ';', '"', '1.000', '0', '-', ' '),
        fc.string({ unit: 'binary', maxLength: 4 })
    );
    const property = fc.asyncProperty(fc.string({ unit: fragments, maxLength: 20 }), (text) =>
        readText(text).then(
            ({ entries }) => entries.every(({ qty }) => Number.isInteger(qty) && qty > 0),
            (error) => error instanceof AppError
        )
    );
    await fc.assert(property, { seed: 6, numRuns: 300 });
});
