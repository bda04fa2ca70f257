import { readFileSync } from 'node:fs';
import { DEFAULT_LISTING_UNIT, getPartKey, type BodyStyle } from '@kho-zin/contract';
import { parse } from 'csv-parse/sync';
import type { SamplePart } from '../diagram-parts';
import { SAMPLE_MODELS, type SampleModel } from '../vehicles';

// The names, numbers and prices in this directory's CSV files are model-written.

export interface CatalogPart {
    partNo: string;
    brand: string;
    name: string;
    /** What southern shops call the part. */
    streetName: string;
    unit: string;
    /** Paths under dev/art; empty where no picture shows the part. */
    images: string[];
    basePrice: number;
    modelCodes: string[];
    isWearPart: boolean;
    /** Makers' bags carry the part number instead. */
    hasBarcode: boolean;
}

type SharedColumn = 'bikes' | 'price' | 'unit' | 'name' | 'image' | 'brand' | 'isWearPart';
type GoodsRow = Record<SharedColumn | 'partNo', string>;
type ModelPartRow = Record<SharedColumn | 'prefix' | 'streetName' | 'variants', string>;

const BODY_STYLES_BY_GROUP: Record<string, BodyStyle[]> = {
    all: ['scooter', 'sport_scooter', 'underbone', 'sport_underbone'],
    scooter: ['scooter', 'sport_scooter'],
    manual: ['underbone', 'sport_underbone'],
    underbone: ['underbone'],
    sport: ['sport_underbone'],
    cooled: ['scooter', 'sport_scooter', 'sport_underbone']
};
const PANEL_COLORS = ['màu đen', 'màu đỏ', 'màu trắng', 'màu xanh', 'màu bạc'];
const COLOR_SUFFIXES = ['ZA', 'ZB', 'ZC', 'ZD', 'ZE'];
const YAMAHA_SECTION_LETTERS = 'WEEHFFFFF';
const VARIANT_SUFFIX = / (màu .+|cốt \d.*|lò xo (đen|đỏ)|tiêu chuẩn|iridium)$/;
const DIAGRAM_WEAR_PART = /^(Bộ má phanh|Dây curoa|Tấm lọc gió|Xích tải|Bugi|Lốp|Bộ bố ba càng|Đĩa phanh|Giảm xóc sau)/;

/** Numbers that the documented example searches look for. None may equal a code of the sample price lists. */
const PART_NUMBER_OVERRIDES: Record<string, string> = {
    '06455-KVG-V02': '06455-KVB-T01ZA',
    '88120-K03-V02': '88120-K03-M60ZA'
};
const EXTRA_AIR_FILTERS = [
    { partNo: '17210-K2C-V00', brand: 'Honda', modelCodes: ['K2C'], modelLine: 'Vision' },
    { partNo: '17210-K44-V10', brand: 'Honda', modelCodes: ['K44'], modelLine: 'Vision' },
    { partNo: '2ND-E4450-10', brand: 'Yamaha', modelCodes: ['2ND'], modelLine: 'Exciter' }
];

function readRows<Row>(fileName: string): Row[] {
    return parse(readFileSync(new URL(fileName, import.meta.url)), { columns: true }) as Row[];
}

function listModels(bikeGroup: string): SampleModel[] {
    return SAMPLE_MODELS.filter((model) => BODY_STYLES_BY_GROUP[bikeGroup]?.includes(model.bodyStyle));
}

/** Yamaha numbers have a letter for the part's section, and a "P" suffix for its paint. */
function formatYamahaNumber(code: string, { prefix, variants }: ModelPartRow, variantIndex: number): string {
    const sectionDigit = Number(prefix[0]);
    const paintSuffix = variants ? `-P${variantIndex}` : '';
    return `${code}-${YAMAHA_SECTION_LETTERS[sectionDigit]}${prefix.slice(1)}-${sectionDigit}1${paintSuffix}`;
}

function formatPartNumber({ maker, code }: SampleModel, row: ModelPartRow, variantIndex: number): string {
    if (row.brand) return `${row.prefix}-${code}-G02`;
    if (maker === 'Yamaha') return formatYamahaNumber(code, row, variantIndex);
    const partNo = `${row.prefix}-${code}-V02${row.variants ? COLOR_SUFFIXES[variantIndex] : ''}`;
    return PART_NUMBER_OVERRIDES[partNo] ?? partNo;
}

function buildModelParts(row: ModelPartRow): CatalogPart[] {
    return listModels(row.bikes).flatMap((model) =>
        (row.variants ? PANEL_COLORS : ['']).map((color, variantIndex) => {
            const suffix = [row.brand, model.modelLine, model.engineCc, color].filter(Boolean).join(' ');
            return {
                partNo: formatPartNumber(model, row, variantIndex),
                brand: row.brand || model.maker,
                name: `${row.name} ${suffix}`,
                streetName: `${row.streetName} ${suffix}`,
                unit: row.unit,
                images: row.image ? [`${row.image}.webp`] : [],
                basePrice: (Number(row.price) * model.engineCc) / 125,
                modelCodes: [model.code],
                isWearPart: row.isWearPart === 'yes',
                hasBarcode: row.brand !== ''
            };
        })
    );
}

function buildGoodsPart({ partNo, brand, name, unit, ...row }: GoodsRow): CatalogPart {
    const isBikeMaker = SAMPLE_MODELS.some((model) => model.maker === brand);
    const models = listModels(row.bikes).filter((model) => !isBikeMaker || model.maker === brand);
    const brandedName = `${name} ${brand}`;
    return {
        partNo,
        brand,
        unit,
        name: brandedName,
        streetName: brandedName,
        images: [`${row.image}.webp`],
        basePrice: Number(row.price),
        modelCodes: models.map((model) => model.code),
        isWearPart: row.isWearPart === 'yes',
        hasBarcode: true
    };
}

function buildDiagramPart({ name, image, basePrice, modelCodes, ...part }: SamplePart): CatalogPart {
    return {
        partNo: part.supersededBy.at(-1) ?? part.partNo,
        brand: part.maker,
        name,
        streetName: name,
        unit: name.startsWith('Bộ ') ? 'Bộ' : DEFAULT_LISTING_UNIT,
        images: [image, image.replace(/^parts(.+)-\d+/, 'diagrams$1')],
        basePrice,
        modelCodes,
        isWearPart: DIAGRAM_WEAR_PART.test(name),
        hasBarcode: false
    };
}

function buildAirFilter({ modelLine, ...part }: (typeof EXTRA_AIR_FILTERS)[number]): CatalogPart {
    return {
        ...part,
        name: `Tấm lọc khí ${modelLine}`,
        streetName: `Lọc gió ${modelLine}`,
        unit: DEFAULT_LISTING_UNIT,
        images: ['parts/air-cleaner-5.webp'],
        basePrice: 128_000,
        isWearPart: true,
        hasBarcode: false
    };
}

/** Returns every part that a sample store sells, each once. */
export function buildCatalogParts(diagramParts: SamplePart[]): CatalogPart[] {
    const diagramPartKeys = new Set(
        diagramParts.flatMap((part) => [part.partNo, ...part.supersededBy]).map(getPartKey)
    );
    const otherParts = [
        ...readRows<ModelPartRow>('model-parts.csv').flatMap(buildModelParts),
        ...EXTRA_AIR_FILTERS.map(buildAirFilter),
        ...readRows<GoodsRow>('goods.csv').map(buildGoodsPart)
    ];
    return [
        ...diagramParts.filter((part) => part.availability !== 'unsold').map(buildDiagramPart),
        ...otherParts.filter((part) => !diagramPartKeys.has(getPartKey(part.partNo)))
    ];
}

/** Returns the part name of each five-digit prefix. */
export function listHondaPrefixes(diagramParts: SamplePart[]): Map<string, string> {
    const namesByPrefix = new Map<string, string>();
    for (const { partNo, name } of diagramParts.filter((part) => part.maker === 'Honda')) {
        namesByPrefix.set(partNo.slice(0, 5), name.replace(VARIANT_SUFFIX, ''));
    }
    for (const { prefix, name, brand } of readRows<ModelPartRow>('model-parts.csv')) {
        if (!brand) namesByPrefix.set(prefix, name);
    }
    return namesByPrefix;
}
