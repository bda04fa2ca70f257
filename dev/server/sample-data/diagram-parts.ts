import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { BodyStyle, DiagramRowInput, DiagramSection, DiagramSpot } from '@kho-zin/contract';
import { SAMPLE_MODELS, type SampleMaker, type SampleModel } from './vehicles';

interface AssemblyPart {
    no: number;
    name: string;
    prefix: string;
    qty: number;
    price: number;
    image: string;
    spots: { x: number; y: number }[];
}

interface Assembly {
    title: string;
    section: DiagramSection;
    bikes: string[];
    parts: AssemblyPart[];
}

export interface SamplePart {
    /** The number printed on the diagrams. */
    partNo: string;
    maker: SampleMaker;
    /** Includes what distinguishes a variant. */
    name: string;
    /** Path under dev/art. */
    image: string;
    basePrice: number;
    fittedQuantity: number;
    /** Nobody lists an `unsold` part. Of a `superseded` one, only the last of `supersededBy` is listed. */
    availability: 'sold' | 'superseded' | 'unsold';
    /** The substitution chain after `partNo`, in order. */
    supersededBy: string[];
    modelCodes: string[];
}

export interface SampleDiagram {
    modelCode: string;
    section: DiagramSection;
    groupCode: string;
    name: string;
    /** Path under dev/art. */
    image: string;
    spots: DiagramSpot[];
    rows: DiagramRowInput[];
}

const GROUP_CODES = {
    'camshaft-valves': 'E-3',
    'cylinder-piston': 'E-5',
    clutch: 'E-7',
    'starter-generator': 'E-9',
    'drive-pulley': 'E-11',
    'driven-pulley': 'E-12',
    'front-fork': 'F-8',
    'front-caliper': 'F-12',
    'front-wheel': 'F-13',
    'rear-wheel': 'F-15',
    'drive-chain': 'F-18',
    'air-cleaner': 'F-21'
};

const BIKE_TYPES: Record<BodyStyle, string> = {
    scooter: 'scooter',
    sport_scooter: 'scooter',
    underbone: 'underbone',
    sport_underbone: 'sport'
};

const VARIANT_NOTES_BY_PREFIX: Record<string, string[]> = {
    '13101': ['Cốt 0', 'Cốt 1 (+0,25)', 'Cốt 2 (+0,50)'],
    '31916': ['Tiêu chuẩn', 'Iridium'],
    '42650': ['Màu đen', 'Màu bạc'],
    '44650': ['Màu đen', 'Màu bạc'],
    '45101': ['Màu đen', 'Màu vàng đồng'],
    '52400': ['Lò xo đen', 'Lò xo đỏ']
};

const UNSOLD_PERCENT = 5;
const SUPERSEDED_PERCENT = 7;
/** Brake pads and shoes, belts, rollers, filters and chains, which every dealer stocks. */
const WEAR_PART_PREFIXES = ['45105', '43120', '23100', '22123', '17210', '40530'];

function hashText(text: string): number {
    return createHash('sha256').update(text).digest().readUInt32BE();
}

function formatPartNumber({ maker, code }: SampleModel, prefix: string, revision: number): string {
    switch (maker) {
        case 'Honda':
            return `${prefix}-${code}-${901 + revision}`;
        case 'Yamaha':
            return `${code}-${'DEWHFG'[Number(prefix[0])] ?? prefix[0]}${prefix.slice(1)}-${revision}0`;
        case 'Suzuki':
            return `${prefix}-${code}${revision}0`;
        case 'SYM':
            return `${prefix}-${code}-00${revision}`;
        case 'Piaggio':
            return `${code.slice(-1)}A${prefix}${revision}`;
    }
}

/** Returns the model that first used the part: fasteners span a maker, other parts a body type, a line or one code. */
function findOriginalModel(model: SampleModel, prefix: string): SampleModel {
    const scope = prefix.startsWith('9') ? 'maker' : ['type', 'type', 'line', 'line', 'code'][hashText(prefix) % 5];
    const originalModel = SAMPLE_MODELS.find((other) => {
        if (other.maker !== model.maker) return false;
        if (scope === 'type') return BIKE_TYPES[other.bodyStyle] === BIKE_TYPES[model.bodyStyle];
        if (scope === 'line') return other.modelLine === model.modelLine && other.engineCc === model.engineCc;
        return scope === 'maker';
    });
    return originalModel ?? model;
}

function pickAvailability(prefix: string, hash: number): SamplePart['availability'] {
    if (prefix in VARIANT_NOTES_BY_PREFIX || WEAR_PART_PREFIXES.includes(prefix)) return 'sold';
    if (hash % 100 < UNSOLD_PERCENT) return 'unsold';
    return hash % 100 < UNSOLD_PERCENT + SUPERSEDED_PERCENT ? 'superseded' : 'sold';
}

function createPart(originalModel: SampleModel, source: AssemblyPart, { partNo, note }: DiagramRowInput): SamplePart {
    const hash = hashText(partNo);
    const availability = pickAvailability(source.prefix, hash);
    const laterRevisions = availability === 'superseded' ? [1, 2].slice(hash % 2) : [];
    const priceFactor = originalModel.engineCc / 125 + (hash % 11) / 100;
    return {
        partNo,
        maker: originalModel.maker,
        name: note ? `${source.name} ${note.toLowerCase()}` : source.name,
        image: source.image,
        basePrice: Math.round((source.price * priceFactor) / 1000) * 1000,
        fittedQuantity: source.qty,
        availability,
        supersededBy: laterRevisions.map((revision) => formatPartNumber(originalModel, source.prefix, revision)),
        modelCodes: []
    };
}

/** Returns the rows of one callout, and records their parts and fitment in `parts`. */
function buildRows(model: SampleModel, source: AssemblyPart, parts: Map<string, SamplePart>): DiagramRowInput[] {
    const originalModel = findOriginalModel(model, source.prefix);
    return (VARIANT_NOTES_BY_PREFIX[source.prefix] ?? ['']).map((note, variantIndex) => {
        const partNo = formatPartNumber(originalModel, source.prefix, variantIndex);
        const row = { no: source.no, partNo, name: source.name, quantity: source.qty, note };
        const part = parts.get(partNo) ?? createPart(originalModel, source, row);
        if (!part.modelCodes.includes(model.code)) part.modelCodes.push(model.code);
        parts.set(partNo, part);
        return row;
    });
}

/** Spreads the assemblies of dev/art over the sample models. The result is the same on every run. */
export function buildSampleDiagrams(): { diagrams: SampleDiagram[]; parts: SamplePart[] } {
    const parts = new Map<string, SamplePart>();
    const diagrams = Object.entries(GROUP_CODES).flatMap(([fileName, groupCode]) => {
        const assemblyUrl = new URL(`../../art/diagrams/${fileName}.json`, import.meta.url);
        const assembly: Assembly = JSON.parse(readFileSync(assemblyUrl, 'utf8'));
        return SAMPLE_MODELS.filter((model) => assembly.bikes.includes(BIKE_TYPES[model.bodyStyle])).map((model) => ({
            modelCode: model.code,
            section: assembly.section,
            groupCode,
            name: assembly.title,
            image: `diagrams/${fileName}.webp`,
            spots: assembly.parts.flatMap(({ no, spots }) => spots.map((spot) => ({ no, ...spot }))),
            rows: assembly.parts.flatMap((source) => buildRows(model, source, parts))
        }));
    });
    return { diagrams, parts: [...parts.values()] };
}
