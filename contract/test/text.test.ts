import { foldText, formatDateTime, formatMoney, getVietnamDateRange, getVietnamMonthRange } from '../src';

test.each(['ĐÈN  PHA', '\u00d0èn pha', 'đèn pha'.normalize('NFD')])('"%s" folds to "den pha"', (text) => {
    expect(foldText(text)).toBe('den pha');
});

test.each([
    [0, '0\u00a0₫'],
    [3_000_000_000, '3.000.000.000\u00a0₫'],
    [-30_000, '\u221230.000\u00a0₫']
])('%d is formatted as %s', (amount, expected) => {
    expect(formatMoney(amount)).toBe(expected);
});

test('an instant is shown in Vietnam time', () => {
    expect(formatDateTime('2027-01-06T17:05:00Z')).toBe('00:05 · 07/01/2027');
});

test('a Vietnam day starts at 17:00 UTC on the day before', () => {
    expect(getVietnamDateRange('2027-01-07')).toEqual({
        start: new Date('2027-01-06T17:00:00Z'),
        end: new Date('2027-01-07T17:00:00Z')
    });
});

test('a Vietnam month ends where the next begins', () => {
    expect(getVietnamMonthRange('2027-03')).toEqual({
        start: new Date('2027-02-28T17:00:00Z'),
        end: new Date('2027-03-31T17:00:00Z')
    });
});
