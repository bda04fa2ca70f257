import { randomUUID } from 'node:crypto';
import type { DevServer } from '../../../dev/server/dev-server';
import { createAccount } from '../../src/services/auth';
import { insertSession } from '../../src/services/auth/sessions.repository';
import { signToken } from '../../src/services/auth/tokens';
import { applyPointsChange } from '../../src/services/points';
import type { UserChanges } from '../../src/services/users';
import { createApiClient } from './api-client';

export type TestUser = Awaited<ReturnType<typeof createUser>>;

export function createGuest(server: DevServer) {
    return createApiClient(server.url);
}

/** Creates a signed-in user with an API client. Its token follows the server's clock, so moving the clock keeps it valid. */
export async function createUser(
    server: DevServer,
    { points = 0, ...attributes }: UserChanges & { points?: number } = {}
) {
    const { context } = server;
    const credentials = { login: attributes.email ?? `${randomUUID()}@example.test`, password: randomUUID() };
    const id = await createAccount(
        context,
        { ...credentials, displayName: attributes.displayName ?? 'Khách thử' },
        attributes
    );
    if (points > 0)
        await applyPointsChange(context, {
            userId: id,
            delta: points,
            reason: 'admin_adjust',
            refId: randomUUID(),
            note: 'Điểm ban đầu'
        });

    const now = context.clock.now();
    const session = await insertSession(context.db, { id: randomUUID(), userId: id, refreshedAt: now, createdAt: now });
    const getAccessToken = () =>
        signToken(context, 'access', { sessionId: session.id, generation: session.generation });
    return {
        id,
        sessionId: session.id,
        ...credentials,
        getAccessToken,
        ...createApiClient(server.url, getAccessToken)
    };
}

export function createAdmin(server: DevServer) {
    return createUser(server, { isAdmin: true, displayName: 'Quản trị thử' });
}
