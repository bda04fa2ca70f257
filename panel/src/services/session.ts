import {
    authRoutes,
    type Credentials,
    type PanelSession,
    type RouteDefinition,
    type RouteResponse,
    type User
} from '@kho-zin/contract';
import { buildRequestConfig, parseResponse, sendRequest, type ApiRequest } from './http-client';
import { queryClient } from './query-client';

const REFRESH_LOCK_NAME = 'kho-zin-panel-refresh';
const DEVICE_NAME = 'Trang quản trị';

/** `expired` keeps the user, so that the open page stays mounted while the admin signs in again. */
export type SessionState =
    | { status: 'unknown' }
    | { status: 'signedOut' }
    | { status: 'expired'; user: User }
    | ({ status: 'signedIn' } & PanelSession);

// The access token exists only in this variable. The refresh token is an HttpOnly cookie.
let state: SessionState = { status: 'unknown' };
let pendingRefresh: Promise<void> | undefined;
const listeners = new Set<() => void>();

function setState(nextState: SessionState): void {
    state = nextState;
    listeners.forEach((listener) => listener());
}

export function getSessionState(): SessionState {
    return state;
}

export function getAccessToken(): string | undefined {
    return state.status === 'signedIn' ? state.accessToken : undefined;
}

export function subscribeToSession(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
}

async function callAuthRoute<Route extends RouteDefinition>(
    route: Route,
    request: ApiRequest<Route>
): Promise<RouteResponse<Route>> {
    return parseResponse(route, await sendRequest(buildRequestConfig(route, request)));
}

async function rotateRefreshCookie(): Promise<void> {
    const { session } = await callAuthRoute(authRoutes.refreshPanelSession, {});
    if (session) setState({ status: 'signedIn', ...session });
    else setState('user' in state ? { status: 'expired', user: state.user } : { status: 'signedOut' });
}

/** Concurrent callers share one request, and a Web Lock stops two tabs from rotating the same cookie. */
export function refreshSession(): Promise<void> {
    pendingRefresh ??= navigator.locks.request(REFRESH_LOCK_NAME, rotateRefreshCookie).finally(() => {
        pendingRefresh = undefined;
    });
    return pendingRefresh;
}

export async function signIn(credentials: Credentials): Promise<void> {
    const session = await callAuthRoute(authRoutes.signInToPanel, {
        body: { ...credentials, deviceName: DEVICE_NAME }
    });
    setState({ status: 'signedIn', ...session });
    // Refetches the queries that failed while the session was expired.
    void queryClient.invalidateQueries();
}

export async function signOut(): Promise<void> {
    // Under the lock, a refresh in flight cannot restore the session afterwards.
    await navigator.locks.request(REFRESH_LOCK_NAME, () => callAuthRoute(authRoutes.signOutOfPanel, {}));
    setState({ status: 'signedOut' });
    queryClient.clear();
}
