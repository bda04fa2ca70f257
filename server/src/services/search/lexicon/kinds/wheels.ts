import type { KindDefinitions } from '../lexicon-types';
import { AXLE, BEARING, HUB, SEAL } from '../synonyms';

// prettier-ignore
export const WHEEL_KINDS = {
    tire: ['Lốp', `lốp [xe], vỏ, vỏ (lốp|bánh|bánh xe), tire, tyre`],
    innerTube: ['Săm', `săm, xăm, ruột, ruột (lốp|bánh|bánh xe)`],
    tireValve: ['Van lốp', `(van|vòi|chân van) (lốp|vỏ|vành|mâm|bơm|hơi|bánh xe|không săm|không ruột), chân van, đầu van`],
    wheel: ['Vành xe', `vành [bánh|bánh xe], bánh [xe|trước|sau], la zăng, la giăng, la (răng|dăng), lazang`, ['castWheel', 'spokedRim']],
    castWheel: ['Vành đúc', `mâm [đúc], (vành|bánh) (đúc|mâm)`, ['wheel']],
    spokedRim: ['Vành nan hoa', `niềng [nhôm|sắt|căm], vành (nan hoa|nan|căm|tăm), bánh căm`, ['wheel']],
    spoke: ['Nan hoa', `căm, tăm, nan, (đũa|tăm|căm) (vành|bánh)`],
    hub: ['Moay ơ', `${HUB} [bánh|bánh xe], moyeu, tang trống, trống phanh`],
    wheelAxle: ['Trục bánh xe', `${AXLE} (bánh|bánh xe|đùm)`, ['shaft']],
    wheelBearing: ['Vòng bi bánh xe', `${BEARING} (bánh|bánh xe|${HUB})`, ['bearing']],
    wheelSeal: ['Phớt bánh xe', `${SEAL} [chắn bụi] (bánh|bánh xe|${HUB})`, ['dustSeal']],
    wheelCollar: ['Bạc cách bánh xe', `(bạc cách|bạc|căn|ống chỉ|cục canh|ống cách|ống căn|bạc đệm) (bánh|bánh xe|${HUB})`, ['collar']],
    wheelDamper: ['Cao su giảm chấn bánh sau', `[cao su] (giảm chấn|giảm giật) (bánh|bánh xe|${HUB}|nhông), cao su (${HUB}|giảm giật|cùi dĩa|cùi đĩa|bánh|chống giật), giảm giật`],
    rimTape: ['Lót vành', `(lót|dây lót|cao su lót|yếm) (vành|niềng|săm)`]
} satisfies KindDefinitions;
