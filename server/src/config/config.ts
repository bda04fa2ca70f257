import type { z } from 'zod';
import type { coreEnvironmentSchema } from './environment';

/** What services need, in the server and in CLI commands alike. */
export interface CoreConfig {
    databaseUrl: string;
    databasePoolSize: number;
    rateLimitFactor: number;
}

export interface ServerConfig extends CoreConfig {
    host: string;
    port: number;
    tokenSecret: string;
    requireHttps: boolean;
    trustedProxies: string[];
    corsOrigins: (string | RegExp)[];
    /** Directory of the built panel. */
    panelDirectory: string;
}

export function createCoreConfig(environment: z.output<typeof coreEnvironmentSchema>): CoreConfig {
    return {
        databaseUrl: environment.DATABASE_URL,
        databasePoolSize: environment.DATABASE_POOL_SIZE,
        rateLimitFactor: environment.RATE_LIMIT_FACTOR
    };
}

export function scaleRateLimit(config: CoreConfig, limit: number): number {
    return Math.ceil(limit * config.rateLimitFactor);
}
