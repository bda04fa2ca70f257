import Constants from 'expo-constants';
import { z } from 'zod';
import type { AppConfig } from './services';

const httpsUrlSchema = z.url().regex(/^https:\/\//i);

export function createConfig(apiUrl: string): AppConfig {
    return { apiUrl: apiUrl.replace(/\/+$/, ''), appVersion: Constants.expoConfig?.version ?? '' };
}

/** Returns null unless `apiUrl` is an HTTPS URL, because passwords and tokens travel to it. */
export function parseProductionConfig(apiUrl: string | undefined): AppConfig | null {
    const result = httpsUrlSchema.safeParse(apiUrl);
    return result.success ? createConfig(result.data) : null;
}
