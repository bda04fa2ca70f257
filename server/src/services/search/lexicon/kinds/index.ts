import { ACCESSORY_KINDS } from './accessories';
import { BODY_KINDS } from './body';
import { BRAKE_KINDS } from './brakes';
import { CHASSIS_KINDS } from './chassis';
import { CONTROL_KINDS } from './controls';
import { ELECTRICAL_KINDS } from './electrical';
import { ENGINE_KINDS } from './engine';
import { FLUID_KINDS } from './fluids';
import { FUEL_KINDS } from './fuel';
import { HARDWARE_KINDS } from './hardware';
import { TRANSMISSION_KINDS } from './transmission';
import { VALVE_TRAIN_KINDS } from './valve-train';
import { WHEEL_KINDS } from './wheels';

export const KINDS = {
    ...BRAKE_KINDS,
    ...FLUID_KINDS,
    ...WHEEL_KINDS,
    ...FUEL_KINDS,
    ...ELECTRICAL_KINDS,
    ...TRANSMISSION_KINDS,
    ...CHASSIS_KINDS,
    ...CONTROL_KINDS,
    ...ENGINE_KINDS,
    ...VALVE_TRAIN_KINDS,
    ...BODY_KINDS,
    ...ACCESSORY_KINDS,
    ...HARDWARE_KINDS
};
export type KindId = keyof typeof KINDS;

/** Most searched first. They win when a half-typed or unaccented phrase has several readings. */
// prettier-ignore
export const POPULAR_KINDS: KindId[] = [
    'brakeLining', 'engineOil', 'airFilter', 'sparkPlug', 'tire', 'battery', 'driveBelt', 'chainKit', 'mirror',
    'shockAbsorber', 'headlight', 'gearOil', 'coolant', 'roller', 'clutch', 'bearing', 'turnSignal', 'stand', 'exhaust'
];

/** Hardware takes its meaning from the part that follows it, as in "ốc heo dầu". */
export function isHardwareKind(kind: string): boolean {
    return kind in HARDWARE_KINDS;
}

export function isPopularKind(kind: string): boolean {
    return POPULAR_KINDS.includes(kind as KindId);
}
