import type { ServerContext } from '../context';
import type { Actor } from '../services/access';
import { authenticateToken, getTokenExpiry } from '../services/auth';
import type { ClientSocket } from './socket-handler';

/**
 * Returns a function that identifies a connecting socket. Such a socket is in no room yet, so a revocation that is
 * published during the lookup cannot disconnect it; the lookup is repeated instead.
 */
export function createHandshakeAuthenticator(context: ServerContext): (token: string) => Promise<Actor> {
    let revocationCount = 0;
    for (const type of ['access.changed', 'sessions.ended'] as const) {
        context.events.subscribe(type, () => (revocationCount += 1));
    }
    return async function authenticateHandshake(token): Promise<Actor> {
        const countBeforeLookup = revocationCount;
        const actor = await authenticateToken(context, token);
        return revocationCount === countBeforeLookup ? actor : authenticateHandshake(token);
    };
}

/** A copied access token must not give a lasting connection. The client reconnects with a refreshed token. */
export function closeAtTokenExpiry({ clock }: ServerContext, socket: ClientSocket): void {
    const remainingMs = getTokenExpiry(socket.handshake.auth.token).getTime() - clock.now().getTime();
    const timer = setTimeout(() => socket.conn.close(), remainingMs).unref();
    socket.once('disconnect', () => clearTimeout(timer));
}
