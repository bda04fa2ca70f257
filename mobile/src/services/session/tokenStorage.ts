import { z } from 'zod';
import type { SecureStorageGateway } from '../../gateways/secureStorage';

const STORAGE_KEY = 'session';

const tokensSchema = z.object({ userId: z.string(), accessToken: z.string(), refreshToken: z.string() });

/** A token pair and the account that it was issued to. */
export type SessionTokens = z.output<typeof tokensSchema>;

export async function loadTokens(storage: SecureStorageGateway): Promise<SessionTokens | null> {
    const json = await storage.getItem(STORAGE_KEY);
    return json ? tokensSchema.parse(JSON.parse(json)) : null;
}

export function saveTokens(storage: SecureStorageGateway, tokens: SessionTokens | null): Promise<void> {
    return tokens ? storage.setItem(STORAGE_KEY, JSON.stringify(tokens)) : storage.removeItem(STORAGE_KEY);
}
