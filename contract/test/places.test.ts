import { formatLocation, locationSchema, PROVINCES, searchProvinces, searchWards } from '../src';

test('there are 34 provinces and 3,321 wards', () => {
    expect(PROVINCES).toHaveLength(34);
    expect(new Set(PROVINCES.flatMap((province) => province.wards.map((ward) => ward.code))).size).toBe(3321);
});

test('each of the 29 merged provinces belongs to one current province', () => {
    const formerNames = PROVINCES.flatMap((province) => province.formerNames);
    expect([formerNames.length, new Set(formerNames).size]).toEqual([29, 29]);
});

test.each([
    ['Bình Dương', 'Hồ Chí Minh'],
    ['sai gon', 'Hồ Chí Minh'],
    ['TP.HCM', 'Hồ Chí Minh'],
    ['ha noi', 'Hà Nội'],
    ['hòa bình', 'Phú Thọ'],
    ['Hà Nam', 'Ninh Bình']
])('the search "%s" finds %s first', (query, expectedName) => {
    expect(searchProvinces(query)[0]?.name).toBe(expectedName);
});

test('a former district finds its current wards', () => {
    expect(searchWards('79', 'quận gò vấp').map((ward) => ward.name)).toContain('Phường An Hội Tây');
});

test('a name that matches from the start of a word comes first', () => {
    expect(searchWards('79', 'An Đông')[0]?.name).toBe('Phường An Đông');
});

test('a ward of another province is refused', () => {
    const result = locationSchema.safeParse({ province: '79', ward: '00004', street: '1 Đường Mẫu' });
    expect(result.error?.issues).toMatchObject([{ path: ['ward'] }]);
});

test('a location is written from street to province', () => {
    expect(formatLocation({ province: '01', ward: '00004', street: '1 Đường Mẫu' })).toBe(
        '1 Đường Mẫu, Phường Ba Đình, TP. Hà Nội'
    );
});
