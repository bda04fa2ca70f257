import { fromUnixTime } from 'date-fns/fromUnixTime';
import { getUnixTime } from 'date-fns/getUnixTime';
import jwt from 'jsonwebtoken';
import type { ServerContext } from '../../context';

export const SESSION_IDLE_DAYS = 60;
const LIFETIME_SECONDS = { access: 15 * 60, refresh: SESSION_IDLE_DAYS * 24 * 60 * 60 };

type TokenKind = keyof typeof LIFETIME_SECONDS;

export interface TokenClaims {
    sessionId: string;
    generation: number;
}

export function signToken({ tokenKey, clock }: ServerContext, kind: TokenKind, claims: TokenClaims): string {
    return jwt.sign({ ...claims, iat: getUnixTime(clock.now()) }, tokenKey, {
        audience: kind,
        expiresIn: LIFETIME_SECONDS[kind]
    });
}

/** Returns the token's claims, or null when it is malformed, expired, forged or of the other kind. */
export function verifyToken({ tokenKey, clock }: ServerContext, kind: TokenKind, token: string): TokenClaims | null {
    try {
        return jwt.verify(token, tokenKey, {
            algorithms: ['HS256'],
            audience: kind,
            clockTimestamp: getUnixTime(clock.now())
        }) as TokenClaims;
    } catch {
        return null;
    }
}

/** `token` must have been verified. */
export function getTokenExpiry(token: string): Date {
    return fromUnixTime((jwt.decode(token) as { exp: number }).exp);
}
