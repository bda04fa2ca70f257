import { DEFAULT_PLATFORM_SETTINGS, type PlatformSettings, type PublicSettings } from '@kho-zin/contract';
import { runInTransaction, type Context, type ServerContext } from '../../context';
import type { Actor } from '../access';
import { recordAudit } from '../audit';
import { findStoredSettings, upsertSettings } from './settings.repository';

export async function getSettings(context: Context): Promise<PlatformSettings> {
    return { ...DEFAULT_PLATFORM_SETTINGS, ...(await findStoredSettings(context.db)) };
}

export async function getPublicSettings(context: ServerContext): Promise<PublicSettings> {
    const { hotline, installRewardPoints } = await getSettings(context);
    return { hotline, installRewardPoints, isSmsAvailable: context.sms !== null };
}

export function updateSettings(
    context: Context,
    actor: Actor,
    changes: Partial<PlatformSettings>
): Promise<PlatformSettings> {
    return runInTransaction(context, async (context) => {
        const settings = await getSettings(context);
        if (Object.keys(changes).length === 0) return settings;
        await upsertSettings(context.db, changes);
        await recordAudit(context, {
            actorId: actor.userId,
            action: 'settings.update',
            entityId: 'settings',
            entityLabel: 'Cài đặt',
            before: settings,
            after: changes
        });
        return { ...settings, ...changes };
    });
}
