import type { ModelCode } from '../products';

type ModelYears = Pick<ModelCode, 'yearFrom' | 'yearTo'>;

/** Formats production years as "2016–2019", "2013" or, while in production, "2021+". */
export function formatModelYears({ yearFrom, yearTo }: ModelYears): string {
    if (yearTo === null) return `${yearFrom}+`;
    return yearTo === yearFrom ? String(yearFrom) : `${yearFrom}–${yearTo}`;
}

export function isModelYear({ yearFrom, yearTo }: ModelYears, year: number): boolean {
    return year >= yearFrom && (yearTo === null || year <= yearTo);
}

/** Returns each year in which one of `models` was made, newest first. */
export function listModelYears(models: ModelYears[], currentYear: number): number[] {
    const years = models.flatMap(({ yearFrom, yearTo }) => {
        const lastYear = yearTo ?? Math.max(currentYear, yearFrom);
        return Array.from({ length: lastYear - yearFrom + 1 }, (_, index) => yearFrom + index);
    });
    return [...new Set(years)].sort((first, second) => second - first);
}

interface BikeListEntry {
    id: string;
    isPrimary: boolean;
}

/** Keeps exactly one bike primary: `preferredId` if given, else the current primary bike, else the first. */
export function assignPrimaryBike<Bike extends BikeListEntry>(bikes: Bike[], preferredId?: string): Bike[] {
    const primaryId = preferredId ?? (bikes.find((bike) => bike.isPrimary) ?? bikes[0])?.id;
    return bikes.map((bike) => ({ ...bike, isPrimary: bike.id === primaryId }));
}

/** Adds `bike`, or replaces the bike with its id. The server and a guest's local list apply the same rule. */
export function upsertBike<Bike extends BikeListEntry>(bikes: Bike[], bike: Bike): Bike[] {
    const updatedBikes = bikes.some(({ id }) => id === bike.id)
        ? bikes.map((other) => (other.id === bike.id ? bike : other))
        : [...bikes, bike];
    return assignPrimaryBike(updatedBikes, bike.isPrimary ? bike.id : undefined);
}

export function removeBike<Bike extends BikeListEntry>(bikes: Bike[], bikeId: string): Bike[] {
    return assignPrimaryBike(bikes.filter(({ id }) => id !== bikeId));
}
