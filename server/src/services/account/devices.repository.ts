import type { DeviceSessionPage, PageQuery } from '@kho-zin/contract';
import { fetchPage, type Database } from '../../db';
import { requireFound } from '../../errors';
import type { Actor } from '../access';

export async function findDeviceSessions(db: Database, actor: Actor, page: PageQuery): Promise<DeviceSessionPage> {
    const sessions = db
        .selectFrom('sessions')
        .select(['id', 'deviceName', 'refreshedAt', 'createdAt'])
        .where('userId', '=', actor.userId);
    const current = await sessions.where('id', '=', actor.sessionId).executeTakeFirst();
    const otherSessionsPage = await fetchPage(sessions.where('id', '!=', actor.sessionId), page, {
        keys: ['createdAt', 'id'],
        direction: 'desc'
    });
    return { ...otherSessionsPage, current: requireFound(current, `Session ${actor.sessionId}`) };
}
