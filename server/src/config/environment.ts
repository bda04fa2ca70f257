import path from 'node:path';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_DISTINCT_CHARACTERS = 12;
const PLACEHOLDER_SECRET = /secret|change|example|password|replace|012345|abcdef/i;

const secretSchema = z
    .string()
    .refine(
        (secret) =>
            secret.length >= MIN_SECRET_LENGTH &&
            new Set(secret).size >= MIN_SECRET_DISTINCT_CHARACTERS &&
            !PLACEHOLDER_SECRET.test(secret),
        `must be at least ${MIN_SECRET_LENGTH} random characters; generate one with "openssl rand -base64 48"`
    );

const commaSeparatedSchema = z.string().transform((value) => value.split(',').map((entry) => entry.trim()));
const proxyAddressSchema = z.union(
    [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
    'must list IP addresses, CIDR ranges, "loopback" or "uniquelocal"'
);

export const coreEnvironmentSchema = z.object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(2).max(200).default(16),
    FILES_DIRECTORY: z
        .string()
        .default('.data/files')
        .transform((directory) => path.resolve(directory)),
    RATE_LIMIT_FACTOR: z.coerce.number().positive().default(1),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info')
});

export const portSchema = z.coerce.number().int().min(0).max(65_535).default(4000);

export const productionEnvironmentSchema = coreEnvironmentSchema.extend({
    HOST: z.string().default('0.0.0.0'),
    PORT: portSchema,
    TOKEN_SECRET: secretSchema,
    TRUSTED_PROXIES: commaSeparatedSchema.pipe(z.array(proxyAddressSchema)),
    CORS_ORIGINS: commaSeparatedSchema.pipe(z.array(z.url())).default([]),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().includes('@'),
    SMS_GATEWAY_URL: z.url({ protocol: /^https$/ }).optional(),
    SMS_GATEWAY_TOKEN: z.string().optional()
});

/** A missing or invalid setting. Entry points print its message without a stack trace. */
export class ConfigError extends Error {}

/** Validates the process environment. An empty variable counts as unset. */
export function readEnvironment<Schema extends z.ZodType>(
    schema: Schema,
    variables: NodeJS.ProcessEnv = process.env
): z.output<Schema> {
    const definedVariables = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
    const result = schema.safeParse(definedVariables, {
        error: (issue) => (issue.input === undefined ? 'is required' : undefined)
    });
    if (result.success) return result.data;
    const problems = result.error.issues.map((issue) => `  ${String(issue.path[0])}: ${issue.message}`);
    throw new ConfigError(['Invalid settings:', ...problems].join('\n'));
}
