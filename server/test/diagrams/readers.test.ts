import { MAX_DIAGRAM_ROWS } from '@kho-zin/contract';
import { parsePartsList } from '../../src/services/diagrams/parts-list-reader';
import { detectSvgSpots } from '../../src/services/diagrams/svg-spots';

describe('parsePartsList', () => {
    const HEADER = 'Số\tMã phụ tùng\tTên\tSL\n';
    const rows = [
        { no: 1, partNo: '22100-K66-V00', name: 'Chuông nồi', quantity: 1, note: '' },
        { no: 2, partNo: '22123-K66-V00', name: 'Bi nồi', quantity: 6, note: '' }
    ];

    test.each([
        [
            'full-width digits and control characters',
            '１\t22100-K66-V00\tChuông nồi\u0007\t１\n2\t22123-K66-V00\tBi nồi\t6'
        ],
        ['tabs without a header', '1\t22100-K66-V00\tChuông nồi\t1\n2\t22123-K66-V00\tBi nồi\t6'],
        [
            'a title, semicolons, empty rows and a total',
            '\ufeffBỘ NỒI SAU;;;\r\n;;;\r\nSTT;MA PHU TUNG;TÊN;SL (cái)\r\n01; 22100-k66-v00 ;Chuông nồi;\r\n\r\n2;22123-K66-V00;Bi nồi;6,0\r\n;;Tổng cộng;7'
        ],
        [
            'English columns in another order',
            'Description,"Q\'ty",Part No.,Ref. No.\nChuông nồi,1,22100-K66-V00,1\n"Bi\nnồi",(6),22123-K66-V00,2'
        ],
        [
            'a row counter beside the callout number',
            'STT\tVị trí\tMã hàng\tTên hàng\tSL\n8\t1\t22100-K66-V00\tChuông nồi\t1\n9\t2\t22123-K66-V00\tBi nồi\t6'
        ]
    ])('reads %s', (_description, text) => {
        expect(parsePartsList(text)).toEqual({ rows, problems: [] });
    });

    test('a line without a number is a variant of the line above', () => {
        const list = parsePartsList('8\t44650-K66-V00ZA\tVành\t1\tĐen\n\t44650-K66-V00ZB\tVành\t1\tBạc');
        expect(list.rows).toMatchObject([
            { no: 8, note: 'Đen' },
            { no: 8, note: 'Bạc' }
        ]);
    });

    test.each([
        ['no', '1a', '1a\t22100-K66-V00\tChuông nồi\t1'],
        ['partNo', '9.60011E+11', '1\t9.60011E+11\tBu lông\t1'],
        ['name', '#N/A', '1\t22100-K66-V00\t#N/A\t1'],
        ['quantity', '1.000', '1\t22100-K66-V00\tChuông nồi\t1.000'],
        ['quantity', '0', '1\t22100-K66-V00\tChuông nồi\t0']
    ])('reports the line of an invalid %s "%s"', (column, value, line) => {
        expect(parsePartsList(`${HEADER}\n${line}`)).toEqual({ rows: [], problems: [{ line: 3, column, value }] });
    });

    test.each(['xin chào', '1\tChuông nồi\t22100-K66-V00\t1'])('refuses %j, whose columns are unknown', (text) => {
        expect(() => parsePartsList(text)).toThrow('no number, part number and name columns');
    });

    test('refuses more rows than a diagram holds', () => {
        expect(() => parsePartsList('1\t22100-K66-V00\tChuông nồi\n'.repeat(MAX_DIAGRAM_ROWS + 1))).toThrow(
            `the limit is ${MAX_DIAGRAM_ROWS}`
        );
    });
});

describe('detectSvgSpots', () => {
    const CENTERED = 'text-anchor="middle" dominant-baseline="central"';

    test('applies nested transforms and the viewBox origin', () => {
        const svg = `<svg viewBox="100 100 400 200"><g transform="translate(100,100)" ${CENTERED}><text transform="scale(2)" x="50" y="25">3</text></g></svg>`;
        expect(detectSvgSpots(svg, 2)).toEqual([{ no: 3, x: 0.25, y: 0.25 }]);
    });

    test('finds the center of a number that starts at its baseline', () => {
        const svg =
            '<svg width="100" height="100"><text style="font-size:10px"><tspan x="20" y="50">12</tspan></text></svg>';
        expect(detectSvgSpots(svg, 1)).toEqual([{ no: 12, x: 0.256, y: 0.464 }]);
    });

    test('centers a viewBox in a wider canvas', () => {
        const svg = `<svg width="200" height="100" viewBox="0 0 100 100"><text x="0" y="50" ${CENTERED}>1</text></svg>`;
        expect(detectSvgSpots(svg, 2)).toEqual([{ no: 1, x: 0.25, y: 0.5 }]);
    });

    test('ignores captions, hidden numbers and numbers outside the canvas', () => {
        const svg = `<svg viewBox="0 0 100 100"><text x="9" y="9">E-12</text><text x="9" y="9">2019</text><text x="500" y="9">1</text>
            <defs><text x="9" y="9">2</text></defs><g style="display: none"><text x="9" y="9">3</text></g></svg>`;
        expect(detectSvgSpots(svg, 1)).toEqual([]);
    });
});
