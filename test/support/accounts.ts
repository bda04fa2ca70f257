import { authRoutes } from '@kho-zin/contract';
import sampleAccounts from '../../dev/accounts.json' with { type: 'json' };
import { createApiClient } from '../../server/test/support';

/** A key of dev/accounts.json, or the credentials of any other account. */
export type Account = keyof typeof sampleAccounts | { login: string; password: string };

export function getCredentials(account: Account) {
    const { login, password } = typeof account === 'string' ? sampleAccounts[account] : account;
    return { login, password };
}

export function createSession(server: { url: string }, account: Account) {
    const body = { ...getCredentials(account), deviceName: 'Trình duyệt' };
    return createApiClient(server.url).call(authRoutes.signIn, { body });
}

/** Returns an HTTP client that is signed in as `account`, or a guest's client without one. */
export async function createAccountClient(server: { url: string }, account?: Account) {
    if (!account) return createApiClient(server.url);
    const { accessToken } = await createSession(server, account);
    return createApiClient(server.url, () => accessToken);
}
