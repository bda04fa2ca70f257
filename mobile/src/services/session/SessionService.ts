import { authRoutes, buildRouteUrl, type AuthSession, type RouteDefinition } from '@kho-zin/contract';
import type { Gateways } from '../../gateways';
import { deleteOtherAccountsStorage } from '../../stores/accountStorage';
import { loadAccountStores, resetAccountStores, saveAccountStores } from '../../stores/createAccountStore';
import { useSessionStore } from '../../stores/sessionStore';
import { hasErrorCode } from '../../utils/ApiError';
import type { HttpTransport } from '../api/httpTransport';
import { parseReply } from '../api/parseReply';
import type { AccountCache } from '../cache/AccountCache';
import { loadTokens, saveTokens, type SessionTokens } from './tokenStorage';

function getSessionTokens({ user, accessToken, refreshToken }: AuthSession): SessionTokens {
    return { userId: user.id, accessToken, refreshToken };
}

/** Owns the token pair, and moves the cache and the account stores from one account to the next. */
export class SessionService {
    private tokens: SessionTokens | null = null;
    private pendingRefresh: Promise<void> | null = null;

    constructor(
        private readonly sendRequest: HttpTransport,
        private readonly cache: AccountCache,
        private readonly gateways: Gateways
    ) {}

    getAccessToken(): string | null {
        return this.tokens?.accessToken ?? null;
    }

    /** Loads the stored session at startup, and completes a sign-out that was interrupted by the app being killed. */
    async restore(): Promise<void> {
        this.tokens = await loadTokens(this.gateways.secureStorage);
        useSessionStore.setState({ userId: this.tokens?.userId ?? null });
        this.cache.openStorage();
        await Promise.all([loadAccountStores(), deleteOtherAccountsStorage()]);
    }

    async signIn(session: AuthSession): Promise<void> {
        const previousUserId = useSessionStore.getState().userId;
        if (previousUserId !== null && previousUserId !== session.user.id) await this.signOut();

        await this.setTokens(getSessionTokens(session));
        useSessionStore.setState({ userId: session.user.id, isExpired: false });
        saveAccountStores();
        await Promise.all([this.cache.switchToUser(session.user), deleteOtherAccountsStorage()]);
    }

    /** Wipes the account from this device. Works offline, in which case the server's session runs out by itself. */
    async signOut(): Promise<void> {
        const refreshToken = this.tokens?.refreshToken;
        const tokenRemoval = this.setTokens(null);
        useSessionStore.setState(({ signOutCount }) => ({
            userId: null,
            isExpired: false,
            signOutCount: signOutCount + 1
        }));
        resetAccountStores();
        this.cache.switchToGuest();

        if (refreshToken) this.sendRefreshToken(authRoutes.signOut, refreshToken).catch(() => undefined);
        await Promise.all([
            tokenRemoval,
            deleteOtherAccountsStorage(),
            this.gateways.sharing.deleteSharedFiles(),
            this.gateways.push.dismissAll()
        ]);
    }

    /**
     * Replaces `rejectedToken`; concurrent callers share one refresh. If the server refuses the refresh token, the
     * session becomes expired. Any other failure rejects and leaves the session as it is.
     */
    async renewAccessToken(rejectedToken: string): Promise<void> {
        if (this.tokens?.accessToken !== rejectedToken) return;
        this.pendingRefresh ??= this.refreshTokens(this.tokens).finally(() => {
            this.pendingRefresh = null;
        });
        await this.pendingRefresh;
    }

    /** Resolves when the user of an expired session has signed in again or declined to. */
    async waitWhileExpired(): Promise<void> {
        if (!useSessionStore.getState().isExpired) return;
        await new Promise<void>((resolve) => {
            const unsubscribe = useSessionStore.subscribe(({ isExpired }) => {
                if (isExpired) return;
                unsubscribe();
                resolve();
            });
        });
    }

    private async refreshTokens(staleTokens: SessionTokens): Promise<void> {
        const tokens = await this.requestTokens(staleTokens.refreshToken);
        // The user signed out while the request was in flight.
        if (this.tokens !== staleTokens) return;

        const tokenWrite = this.setTokens(tokens);
        if (!tokens) useSessionStore.setState({ isExpired: true });
        await tokenWrite;
    }

    /** Resolves to null when the server refuses `refreshToken`. */
    private async requestTokens(refreshToken: string): Promise<SessionTokens | null> {
        const route = authRoutes.refreshSession;
        try {
            return getSessionTokens(parseReply(route.response, await this.sendRefreshToken(route, refreshToken)));
        } catch (error) {
            if (hasErrorCode(error, 'invalid_refresh_token', 'account_suspended')) return null;
            throw error;
        }
    }

    private async sendRefreshToken(route: RouteDefinition, refreshToken: string): Promise<unknown> {
        const config = { method: route.method, url: buildRouteUrl(route), data: { refreshToken } };
        return (await this.sendRequest(config, null)).data;
    }

    private setTokens(tokens: SessionTokens | null): Promise<void> {
        this.tokens = tokens;
        // If the keystore fails, the session still works until the app closes.
        return saveTokens(this.gateways.secureStorage, tokens).catch(this.gateways.crashReports.reportError);
    }
}
