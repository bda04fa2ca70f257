import { API_PREFIX, authRoutes, type AuthSession, type PanelSession } from '@kho-zin/contract';
import type { CookieOptions, Request, Response } from 'express';
import { AppError } from '../errors';
import {
    changePassword,
    refreshSession,
    registerUser,
    requestPasswordReset,
    resetPassword,
    signIn,
    signOut
} from '../services/auth';
import { getUser } from '../services/users';
import { handleRoute } from './route-handler';

export const PANEL_COOKIE_PATH = `${API_PREFIX}/auth/panel`;
const PANEL_COOKIE_NAME = 'kho_zin_panel';

function getPanelCookieOptions(request: Request): CookieOptions {
    return { httpOnly: true, sameSite: 'strict', secure: request.secure, path: PANEL_COOKIE_PATH };
}

function readPanelCookie(request: Request): string {
    const value: unknown = request.cookies[PANEL_COOKIE_NAME];
    return typeof value === 'string' ? value : '';
}

function moveRefreshTokenToCookie(response: Response, { refreshToken, ...session }: AuthSession): PanelSession {
    response.cookie(PANEL_COOKIE_NAME, refreshToken, getPanelCookieOptions(response.req));
    return session;
}

export const authHandlers = [
    handleRoute(authRoutes.register, ({ context, body, clientAddress }) => registerUser(context, body, clientAddress)),
    handleRoute(authRoutes.signIn, ({ context, body, clientAddress }) => signIn(context, body, { clientAddress })),
    handleRoute(authRoutes.refreshSession, ({ context, body }) => refreshSession(context, body.refreshToken)),
    handleRoute(authRoutes.signOut, ({ context, body }) => signOut(context, body.refreshToken)),
    handleRoute(authRoutes.requestPasswordReset, ({ context, body, clientAddress }) =>
        requestPasswordReset(context, body.login, clientAddress)
    ),
    handleRoute(authRoutes.resetPassword, ({ context, body, clientAddress }) =>
        resetPassword(context, body, clientAddress)
    ),
    handleRoute(authRoutes.changePassword, ({ context, actor, body }) => changePassword(context, actor, body)),
    handleRoute(authRoutes.getCurrentUser, ({ context, actor }) => getUser(context, actor.userId)),
    handleRoute(authRoutes.signInToPanel, async ({ context, body, clientAddress, response }) =>
        moveRefreshTokenToCookie(response, await signIn(context, body, { clientAddress, requireAdmin: true }))
    ),
    handleRoute(authRoutes.refreshPanelSession, async ({ context, request, response }) => {
        try {
            return {
                session: moveRefreshTokenToCookie(response, await refreshSession(context, readPanelCookie(request)))
            };
        } catch (error) {
            if (error instanceof AppError && error.code === 'invalid_refresh_token') return { session: null };
            throw error;
        }
    }),
    handleRoute(authRoutes.signOutOfPanel, async ({ context, request, response }) => {
        await signOut(context, readPanelCookie(request));
        response.clearCookie(PANEL_COOKIE_NAME, getPanelCookieOptions(request));
    })
];
