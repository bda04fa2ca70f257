import { createHash } from 'node:crypto';
import { applyPriceRule, DEFAULT_PLATFORM_SETTINGS, getMinServiceablePrice, type PriceRule } from '@kho-zin/contract';
import { createListingDraft, type ListingDraft } from '../../../../server/src/services/catalog';
import { SAMPLE_MODELS } from '../vehicles';
import type { CatalogPart } from './catalog-parts';

/** In the order of the sample stores. The first is the cheapest, and stocks every wear part. */
const STORE_PROFILES = [
    { coverage: 0.86, markup: 1, usesStreetNames: false },
    { coverage: 0.64, markup: 1.02, usesStreetNames: true },
    { coverage: 0.52, markup: 1.03, usesStreetNames: false },
    { coverage: 0.42, markup: 1.05, usesStreetNames: false },
    { coverage: 0.34, markup: 1.04, usesStreetNames: true },
    { coverage: 0.22, markup: 1.08, usesStreetNames: true }
];
const TIER_DISCOUNTS: PriceRule = { kind: 'tier_discounts', discounts: { C04: 5, C03: 8, C02: 12, C01: 16 } };
const ARCHIVED_SHARE = 0.005;
const MIN_SERVICEABLE_PRICE = getMinServiceablePrice(DEFAULT_PLATFORM_SETTINGS.installRewardPoints);

export interface SampleOffer {
    storeIndex: number;
    draft: ListingDraft;
}

/** Returns a source of up to 32 numbers in [0, 1) that depend only on `seed`. */
function createRandomSource(seed: string): () => number {
    const digest = createHash('sha512').update(seed).digest();
    let index = 0;
    return () => digest.readUInt16BE(2 * index++) / 2 ** 16;
}

/** The prefix 20 is reserved for use inside a shop, so no real product has the code. */
function createEan13(serialNumber: number): string {
    const digits = `20${String(serialNumber).padStart(10, '0')}`;
    const weightedSum = [...digits].reduce((sum, digit, index) => sum + Number(digit) * (index % 2 ? 3 : 1), 0);
    return digits + ((10 - (weightedSum % 10)) % 10);
}

function pickStock(random: number): number {
    if (random < 0.04) return 0;
    return random < 0.1 ? 1 + (Math.floor(random * 1000) % 5) : Math.floor(6 + random ** 2 * 140);
}

/** Wear parts of the most common models sell best, and parts without a picture least. */
function estimateDemand(part: CatalogPart): number {
    const modelIndex = Math.max(
        0,
        SAMPLE_MODELS.findIndex((model) => part.modelCodes.includes(model.code))
    );
    const baseDemand = part.isWearPart ? 2000 : 150;
    return (part.images.length > 0 ? baseDemand : 25) / (1 + modelIndex / 12);
}

function describePart(part: CatalogPart): string {
    return `Hàng chính hãng ${part.brand}, mới nguyên bao bì. Hãy đối chiếu mã ${part.partNo} hoặc nhắn cho cửa hàng đời xe của bạn trước khi đặt.`;
}

/** Returns the listings of `part`, without pictures and fitment. The result is the same on every run. */
export function buildOffers(part: CatalogPart, partIndex: number): SampleOffer[] {
    const getRandom = createRandomSource(part.partNo);
    const sellers = STORE_PROFILES.filter(
        ({ coverage }, index) => getRandom() < coverage || (part.isWearPart && index < 2)
    );

    return (sellers.length > 0 ? sellers : STORE_PROFILES.slice(0, 1)).map((profile, sellerIndex) => {
        const name = profile.usesStreetNames ? part.streetName : part.name;
        const retailPrice = Math.ceil((part.basePrice * profile.markup) / 1000) * 1000;
        const baseDraft = createListingDraft({ partNo: part.partNo, name, retailPrice }, DEFAULT_PLATFORM_SETTINGS);
        const isMainSeller = sellerIndex === 0 && (part.isWearPart || part.hasBarcode);
        return {
            storeIndex: STORE_PROFILES.indexOf(profile),
            draft: {
                ...baseDraft,
                ...applyPriceRule(baseDraft, TIER_DISCOUNTS, retailPrice < 50_000 ? 100 : 1000),
                brand: part.brand,
                unit: part.unit,
                description: describePart(part),
                barcode: part.hasBarcode && isMainSeller ? createEan13(partIndex) : '',
                isRetailServiceable: part.isWearPart && retailPrice >= MIN_SERVICEABLE_PRICE,
                isArchived: part.images.length === 0 && getRandom() < ARCHIVED_SHARE,
                onHand: pickStock(getRandom()) + (isMainSeller ? 400 : 0),
                soldCount: Math.floor(estimateDemand(part) * profile.coverage * (0.3 + getRandom()))
            }
        };
    });
}
