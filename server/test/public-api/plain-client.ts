import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

const ACCOUNTS = JSON.parse(readFileSync('dev/accounts.json', 'utf8'));

export type PlainClient = Awaited<ReturnType<typeof signIn>>;

/** A client that knows nothing of the contract package. `endpoint` is a method and a path, such as "GET /me". */
export function createPlainClient(serverUrl: string, accessToken?: string) {
    async function send(endpoint: string, body?: object, extraHeaders: Record<string, string> = {}) {
        const [method, path] = endpoint.split(/ (.*)/);
        const isJson = body !== undefined && !(body instanceof FormData);
        const response = await fetch(`${serverUrl}/api/v1${path}`, {
            method,
            headers: {
                ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
                ...(isJson && { 'Content-Type': 'application/json' }),
                ...extraHeaders
            },
            body: isJson ? JSON.stringify(body) : body
        });
        return { status: response.status, body: JSON.parse(await response.text()) };
    }

    /** Returns the reply, and fails unless the request succeeds. */
    async function call(...args: Parameters<typeof send>) {
        const { status, body } = await send(...args);
        assert.equal(status, 200, `${args[0]} returned ${status}: ${JSON.stringify(body)}`);
        return body;
    }

    return { send, call };
}

async function startSession(serverUrl: string, endpoint: string, credentials: Record<string, string>) {
    const session = await createPlainClient(serverUrl).call(endpoint, credentials);
    return {
        ...createPlainClient(serverUrl, session.accessToken),
        session,
        credentials,
        getAccessToken: () => session.accessToken
    };
}

export function signIn(serverUrl: string, accountKey: string) {
    return startSession(serverUrl, 'POST /auth/login', ACCOUNTS[accountKey]);
}

export function registerBuyer(serverUrl: string) {
    return startSession(serverUrl, 'POST /auth/register', {
        login: `${crypto.randomUUID()}@example.test`,
        password: crypto.randomUUID(),
        displayName: 'Khách thử'
    });
}
