import {
    assignPrimaryBike,
    MAX_SAVED_BIKES,
    removeBike,
    upsertBike,
    type IdentifiedBikeInput,
    type Page,
    type SavedBike
} from '@kho-zin/contract';
import { runInTransaction, type Context } from '../../context';
import { AppError, requireFound } from '../../errors';
import { findExistingModelCodes, findModelCode } from './model-codes.repository';
import { findSavedBikes, lockSavedBikes, replaceSavedBikes, type SavedBikeRecord } from './saved-bikes.repository';

export async function listSavedBikes({ db }: Context, userId: string): Promise<Page<SavedBike>> {
    return { items: await findSavedBikes(db, userId), nextCursor: null };
}

function updateBikeList(
    context: Context,
    userId: string,
    update: (bikes: SavedBikeRecord[]) => SavedBikeRecord[]
): Promise<Page<SavedBike>> {
    return runInTransaction(context, async (context) => {
        const bikes = update(await lockSavedBikes(context.db, userId));
        if (bikes.length > MAX_SAVED_BIKES) {
            throw new AppError('too_many_bikes', `An account holds at most ${MAX_SAVED_BIKES} bikes.`, {
                max: MAX_SAVED_BIKES
            });
        }
        await replaceSavedBikes(context.db, userId, bikes);
        return listSavedBikes(context, userId);
    });
}

export async function saveBike(context: Context, userId: string, bike: IdentifiedBikeInput): Promise<Page<SavedBike>> {
    requireFound(await findModelCode(context.db, bike.modelCode), `Model code ${bike.modelCode}`);
    return updateBikeList(context, userId, (bikes) => {
        const createdAt = bikes.find(({ id }) => id === bike.id)?.createdAt ?? context.clock.now().toISOString();
        return upsertBike(bikes, { ...bike, createdAt });
    });
}

export function deleteBike(context: Context, userId: string, bikeId: string): Promise<Page<SavedBike>> {
    return updateBikeList(context, userId, (bikes) => removeBike(bikes, bikeId));
}

/** A guest bike is a duplicate when it says nothing that `savedBike` does not. */
function isDuplicateBike(guestBike: IdentifiedBikeInput, savedBike: IdentifiedBikeInput): boolean {
    return (
        guestBike.id === savedBike.id ||
        (guestBike.modelCode === savedBike.modelCode &&
            [null, savedBike.year].includes(guestBike.year) &&
            ['', savedBike.nickname].includes(guestBike.nickname))
    );
}

/** The account's primary bike stays primary. A bike whose model code has been deleted is skipped. */
export async function mergeGuestBikes(
    context: Context,
    userId: string,
    guestBikes: IdentifiedBikeInput[]
): Promise<Page<SavedBike>> {
    const modelCodes = await findExistingModelCodes(
        context.db,
        guestBikes.map((bike) => bike.modelCode)
    );
    const createdAt = context.clock.now().toISOString();
    return updateBikeList(context, userId, (savedBikes) => {
        const bikes = [...savedBikes];
        for (const guestBike of guestBikes) {
            const isNew = !bikes.some((bike) => isDuplicateBike(guestBike, bike));
            if (isNew && modelCodes.includes(guestBike.modelCode)) bikes.push({ ...guestBike, createdAt });
        }
        return assignPrimaryBike(bikes);
    });
}
