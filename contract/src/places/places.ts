import { foldText, matchesQuery } from '../text';
import provinceTable from './places.generated.json' with { type: 'json' };

export interface AdministrativeUnit {
    /** Official code: two digits for a province, five for a ward. */
    code: string;
    name: string;
    /** For a province, the provinces merged into it in 2025. For a ward, the districts that it was part of. */
    formerNames: string[];
}

export type Ward = AdministrativeUnit;

export interface Province extends AdministrativeUnit {
    isCity: boolean;
    wards: Ward[];
}

export const PROVINCES: Province[] = provinceTable;

/** Informal names that people type, by province code. */
const PROVINCE_ALIASES: Record<string, string[]> = { '01': ['HN'], '79': ['TPHCM', 'Sài Gòn', 'Saigon', 'BRVT'] };

export function findProvince(provinceCode: string): Province | undefined {
    return PROVINCES.find((province) => province.code === provinceCode);
}

export function findWard(provinceCode: string, wardCode: string): Ward | undefined {
    return findProvince(provinceCode)?.wards.find((ward) => ward.code === wardCode);
}

/** Returns the display name, such as "TP. Hồ Chí Minh" or "Lâm Đồng"; empty for an unknown code. */
export function getProvinceName(provinceCode: string): string {
    const province = findProvince(provinceCode);
    if (!province) return '';
    return province.isCity ? `TP. ${province.name}` : province.name;
}

/** Returns the display name, such as "Phường Ba Đình"; empty for an unknown code. */
export function getWardName(provinceCode: string, wardCode: string): string {
    return findWard(provinceCode, wardCode)?.name ?? '';
}

/** Returns the units whose current name matches `query`, followed by those with a matching former name. */
function searchUnits<Unit extends AdministrativeUnit>(
    units: Unit[],
    query: string,
    getSearchText: (unit: Unit) => string
): Unit[] {
    const foldedQuery = foldText(query);
    const phraseMatches = units.filter((unit) => foldText(getSearchText(unit)).includes(foldedQuery));
    const wordStartMatches = phraseMatches.filter((unit) =>
        ` ${foldText(getSearchText(unit))}`.includes(` ${foldedQuery}`)
    );
    const formerNameMatches = units.filter((unit) => unit.formerNames.some((name) => matchesQuery(name, query)));
    const tokenMatches = units.filter((unit) => matchesQuery(getSearchText(unit), query));
    return [...new Set([...wordStartMatches, ...phraseMatches, ...formerNameMatches, ...tokenMatches])];
}

export function searchProvinces(query: string): Province[] {
    return searchUnits(PROVINCES, query, ({ code, name, isCity }) =>
        [isCity ? 'TP. Thành phố' : 'Tỉnh', name, ...(PROVINCE_ALIASES[code] ?? [])].join(' ')
    );
}

export function searchWards(provinceCode: string, query: string): Ward[] {
    return searchUnits(findProvince(provinceCode)?.wards ?? [], query, (ward) => ward.name);
}
