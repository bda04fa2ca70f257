import { runInTransaction, type Context } from '../../context';
import { movePushToken } from './push-token.repository';

/** An installation has one token, so it leaves any earlier session, such as one that was signed out while offline. */
export function registerPushToken(context: Context, sessionId: string, pushToken: string): Promise<void> {
    return runInTransaction(context, ({ db }) => movePushToken(db, sessionId, pushToken));
}
