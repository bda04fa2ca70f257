import { ConfigError } from './config';
import { AppError } from './errors';

const OPERATOR_HINTS: Record<string, string> = {
    ECONNREFUSED: 'No PostgreSQL server answers at DATABASE_URL: start one, or set DATABASE_URL to its address.',
    EADDRINUSE: 'The port is in use: stop the other server, or set PORT to a free one.',
    '28000': 'PostgreSQL does not know this user: create the role, or put a user and password in DATABASE_URL.',
    '28P01': 'PostgreSQL refused the password in DATABASE_URL.',
    '3D000': 'The database named in DATABASE_URL does not exist: create it first.',
    '42P01': 'The database has no tables yet: run "npm run -s cli -- migrate" first.'
};

/** Ends an entry point. An error that the operator can fix is printed as a sentence, without a stack trace. */
export function exitWithError(error: unknown): never {
    const isExpected = error instanceof ConfigError || error instanceof AppError;
    console.error(isExpected ? error.message : (OPERATOR_HINTS[String(Object(error).code)] ?? error));
    process.exit(1);
}
