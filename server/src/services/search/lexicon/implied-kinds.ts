import type { KindId } from './kinds';

// These tell the kind of a listing whose name has no known part in it.

/** Oils, tyres and batteries are often listed by brand and grade alone. */
export const KINDS_BY_SIZE: [RegExp, KindId][] = [
    [/^[78]\dw\d0$/, 'gearOil'],
    [/^\d+w\d0$/, 'engineOil'],
    [/^dot[345]$/, 'brakeFluid'],
    [/^\d+[/.]\d+-\d\d$/, 'tire'],
    [/^[gwyp]t[zx]\d/, 'battery']
];

// prettier-ignore
export const KINDS_BY_HONDA_PREFIX: Record<string, KindId> = {
    '06410': 'wheelDamper', '06430': 'brakeShoe', '06435': 'brakePad', '06455': 'brakePad', '11100': 'crankcase',
    '11200': 'crankcase', '12100': 'cylinder', '12191': 'baseGasket', '12251': 'headGasket', '14401': 'camChain',
    '16910': 'fuelFilter', '17210': 'airFilter', '17910': 'throttleCable', '22870': 'clutchCable', '24701': 'shiftLever',
    '30510': 'ignitionCoil', '31120': 'stator', '31210': 'starterMotor', '31600': 'regulator', '33100': 'headlight',
    '35010': 'ignitionLock', '38110': 'horn', '40530': 'driveChain', '42650': 'wheel', '44650': 'wheel',
    '44830': 'speedometerCable', '45351': 'brakeDisc', '50500': 'centerStand', '50530': 'sideStand',
    '51400': 'shockAbsorber', '51500': 'shockAbsorber', '52400': 'shockAbsorber', '53175': 'brakeLever',
    '61100': 'fender', '88120': 'mirror'
};
