import fc from 'fast-check';
import { stdnum } from 'stdnum';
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

test('a company tax code is accepted exactly when stdnum accepts it', () => {
    const codes = fc.stringMatching(/^(00|\d{2})(0{7}|\d{7})\d(000|\d{3}|\d)?$/);

    fc.assert(
        fc.property(codes, (code) => {
            expect(normalizeTaxCode(code) !== null).toBe(stdnum.VN!.mst!.validate(code).isValid);
        }),
        { seed: 1, numRuns: 3000 }
    );
});
