import { buildVoucherQrPayload, normalizeVoucherCode, parseVoucherQrPayload } from '../src';

test.each(['SV-012345', 'sv-012345', 'Sv012345', '012345', ' sv 012 345 ', 'SV–012345', '012.345'])(
    '"%s" is read as SV-012345',
    (input) => {
        expect(normalizeVoucherCode(input)).toBe('SV-012345');
    }
);

test.each(['', 'SV-12345', 'SV-1234567', 'DT-123456', 'SV-12345O'])('"%s" is not a voucher code', (input) => {
    expect(normalizeVoucherCode(input)).toBeNull();
});

test('a QR payload round-trips its code and secret', () => {
    const credential = { code: 'SV-000042', secret: 'ab'.repeat(16) };
    expect(parseVoucherQrPayload(buildVoucherQrPayload(credential))).toEqual(credential);
});

test.each(['SV-000042', 'SV-000042:short', 'https://example.test', '8934567890123'])(
    '"%s" is not a voucher QR payload',
    (payload) => {
        expect(parseVoucherQrPayload(payload)).toBeNull();
    }
);
