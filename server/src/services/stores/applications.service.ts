import {
    isActiveStoreStatus,
    tokenizeText,
    type ImageVariant,
    type ManagedStore,
    type NewStore,
    type StoreIdentity
} from '@kho-zin/contract';
import { runInTransaction, type Context } from '../../context';
import { createId } from '../../db';
import { AppError, requireFound } from '../../errors';
import { assertTeamOwnerOrAdmin, type Actor } from '../access';
import { deleteFiles, encodeImage, readPrivateFile, storeFile, type EncodedImage, type FileContent } from '../files';
import { runIdempotently, type IdempotencyKey } from '../idempotency';
import { sendNotification } from '../notifications';
import { consumeRateLimit, type RateLimit } from '../rate-limits';
import { assertCanBeOwner } from '../teams';
import { findUserRecord, findUserRecordByLogin, type UserRecord } from '../users';
import { deleteMember, findMemberStoreId } from './members.repository';
import { addMember, findOwnerIds } from './memberships';
import { publishStoreChange, recordStoreAudit, runWithStoreLock } from './store-changes';
import { getManagedStore } from './store-details.service';
import { storeNotifications } from './store-notifications';
import {
    deleteStoreWithoutListings,
    findLicenseId,
    findShortCodes,
    insertStore,
    updateStoreRecord,
    type NewStoreRecord,
    type StoreRecord
} from './stores.repository';

const LICENSE_UPLOAD_LIMIT: RateLimit = { name: 'store-license', limit: 10, windowSeconds: 3600 };
const LICENSE_MAX_DIMENSION = 2400;
const LICENSE_ATTRIBUTES = { isPublic: false, ownerId: null };
const FALLBACK_INITIALS = 'CH';

/** Returns the initials of the name's last two words, with a number when they are taken: CL, CL2, CL3. */
async function findFreeShortCode({ db }: Context, storeName: string): Promise<string> {
    const lastWords = tokenizeText(storeName).slice(-2);
    const initials = lastWords.map((word) => word.charAt(0).toUpperCase()).join('') || FALLBACK_INITIALS;
    const takenCodes = await findShortCodes(db, initials);
    let shortCode = initials;
    for (let suffix = 2; takenCodes.has(shortCode); suffix++) shortCode = `${initials}${suffix}`;
    return shortCode;
}

async function insertOwnedStore(
    context: Context,
    owner: UserRecord,
    fields: Omit<NewStoreRecord, 'id' | 'shortCode' | 'createdAt'>
): Promise<StoreRecord> {
    assertCanBeOwner(owner);
    const now = context.clock.now();
    let store: StoreRecord | undefined;
    while (!store) {
        const shortCode = await findFreeShortCode(context, fields.name);
        store = await insertStore(context.db, {
            ...fields,
            id: createId(),
            shortCode,
            statusChangedAt: now,
            createdAt: now
        });
    }
    await addMember(context, store.id, owner.id, 'owner');
    publishStoreChange(context, store.id);
    return store;
}

async function encodeLicense(context: Context, actor: Actor, bytes: Buffer): Promise<EncodedImage> {
    await consumeRateLimit(context, LICENSE_UPLOAD_LIMIT, actor.userId);
    return encodeImage(bytes, { kind: 'photo', maxDimension: LICENSE_MAX_DIMENSION });
}

/** An applicant is not in the store's socket room yet. */
function publishApplicantChange({ events }: Context, { userId }: Pick<Actor, 'userId'>): void {
    events.publish({ type: 'data.changed', topic: 'account', audience: { userIds: [userId] } });
}

/** A store that is not yet verified has one member, its applicant. */
async function runWithApplicationLock<Result>(
    context: Context,
    applicant: Pick<Actor, 'userId'>,
    work: (context: Context, store: StoreRecord) => Promise<Result>
): Promise<Result> {
    const storeId = requireFound(
        await findMemberStoreId(context.db, applicant.userId),
        "The caller's store application"
    );
    return runWithStoreLock(context, storeId, (context, store) => {
        if (isActiveStoreStatus(store.status))
            throw new AppError('store_status_conflict', `Store ${storeId} is ${store.status}, not an application.`);
        publishApplicantChange(context, applicant);
        return work(context, store);
    });
}

export async function submitStoreApplication(
    context: Context,
    actor: Actor,
    { identity, licenseBytes }: { identity: StoreIdentity; licenseBytes: Buffer },
    idempotencyKey: IdempotencyKey | null
): Promise<ManagedStore> {
    const { userId } = actor;
    const license = await encodeLicense(context, actor, licenseBytes);
    const storeId = await runIdempotently(context, idempotencyKey, async (context) => {
        const applicant = requireFound(await findUserRecord(context.db, userId), `User ${userId}`);
        const licenseId = await storeFile(context, license, LICENSE_ATTRIBUTES);
        const store = await insertOwnedStore(context, applicant, { ...identity, licenseId, status: 'submitted' });
        await recordStoreAudit(context, store, { actorId: userId, action: 'store.apply', subjectUserId: userId });
        publishApplicantChange(context, actor);
        return store.id;
    });
    return getManagedStore(context, storeId);
}

export function resubmitStoreApplication(
    context: Context,
    actor: Actor,
    identity: StoreIdentity
): Promise<ManagedStore> {
    return runWithApplicationLock(context, actor, async (context, store) => {
        const changes = { ...identity, status: 'submitted' } as const;
        await updateStoreRecord(context.db, store.id, {
            ...changes,
            statusReason: null,
            statusChangedAt: context.clock.now(),
            version: store.version + 1
        });
        await recordStoreAudit(context, store, {
            actorId: actor.userId,
            action: 'store.resubmit',
            subjectUserId: actor.userId,
            after: changes
        });
        return getManagedStore(context, store.id);
    });
}

export async function replaceStoreLicense(context: Context, actor: Actor, licenseBytes: Buffer): Promise<ManagedStore> {
    const license = await encodeLicense(context, actor, licenseBytes);
    return runWithApplicationLock(context, actor, async (context, store) => {
        const licenseId = await storeFile(context, license, LICENSE_ATTRIBUTES);
        await updateStoreRecord(context.db, store.id, { licenseId, version: store.version + 1 });
        if (store.licenseId) await deleteFiles(context, [store.licenseId]);
        await recordStoreAudit(context, store, {
            actorId: actor.userId,
            action: 'store.replace_license',
            subjectUserId: actor.userId
        });
        return getManagedStore(context, store.id);
    });
}

export function withdrawStoreApplication(context: Context, applicant: Pick<Actor, 'userId'>): Promise<void> {
    return runWithApplicationLock(context, applicant, async (context, store) => {
        await deleteMember(context.db, applicant.userId);
        if (store.licenseId) await deleteFiles(context, [store.licenseId]);
        // Listings are never deleted, so a store into which an admin has already imported stays, as declined.
        await updateStoreRecord(context.db, store.id, { status: 'declined', statusChangedAt: context.clock.now() });
        await deleteStoreWithoutListings(context.db, store.id);
        await recordStoreAudit(context, store, {
            actorId: applicant.userId,
            action: 'store.withdraw',
            subjectUserId: applicant.userId
        });
    });
}

export function createVerifiedStore(
    context: Context,
    admin: Actor,
    { ownerLogin, ...identity }: NewStore
): Promise<ManagedStore> {
    return runInTransaction(context, async (context) => {
        const owner = await findUserRecordByLogin(context.db, ownerLogin);
        if (!owner) throw new AppError('store_owner_not_found', 'ownerLogin does not belong to an account.');
        const store = await insertOwnedStore(context, owner, { ...identity, status: 'verified' });
        await recordStoreAudit(context, store, {
            actorId: admin.userId,
            action: 'store.create',
            before: {},
            after: identity
        });
        await sendNotification(context, {
            recipients: { storeId: store.id },
            ...storeNotifications.verified(store.name)
        });
        context.events.publish({ type: 'access.changed', userIds: [owner.id] });
        return getManagedStore(context, store.id);
    });
}

export async function readStoreLicense(
    context: Context,
    actor: Actor,
    { id, fileId }: { id: string; fileId: string },
    variant: ImageVariant
): Promise<FileContent> {
    assertTeamOwnerOrAdmin(actor, await findOwnerIds(context, id));
    if ((await findLicenseId(context.db, id)) !== fileId)
        throw new AppError('not_found', `File ${fileId} is not the license of store ${id}.`);
    return readPrivateFile(context, fileId, variant);
}
