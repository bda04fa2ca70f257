import { normalizeLogin, normalizePhoneNumber, normalizeTaxCode } from '../src';

test.each(['0900000000', '0900 000 000', '+84 900-000-000', '84900000000', '(+84) 0900.000.000'])(
    'the login "%s" is the number 0900000000',
    (input) => {
        expect(normalizeLogin(input)).toBe('0900000000');
    }
);

test.each(['090000000', '0100000000', '02800000000', '19000000', '+1 202 555 0100', 'name@', 'gọi 0900000000'])(
    '"%s" is not a login',
    (input) => {
        expect(normalizeLogin(input)).toBeNull();
    }
);

test.each([
    ['(028) 0000 0000', '02800000000'],
    ['1900 0000', '19000000']
])('the contact number "%s" is %s', (input, expected) => {
    expect(normalizePhoneNumber(input)).toBe(expected);
});

test.each([
    ['99.00.000.016', '9900000016'],
    ['9900000016 001', '9900000016-001'],
    ['000 000 000 001', '000000000001'],
    ['9900000017', null],
    ['9900000016-000', null],
    ['12345', null]
])('the tax code "%s" normalizes to %s', (input, expected) => {
    expect(normalizeTaxCode(input)).toBe(expected);
});
