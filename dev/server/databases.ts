import { randomBytes } from 'node:crypto';
import os from 'node:os';
import pg from 'pg';
import { ConfigError } from '../../server/src/config/environment';

const DATABASE_DOES_NOT_EXIST = '3D000';

/** The dev database. Tests and benchmarks create their own databases on the same server. */
export function getDevDatabaseUrl(): string {
    return (
        process.env.DATABASE_URL ||
        `postgres://${encodeURIComponent(os.userInfo().username)}@localhost:5432/kho_zin_dev`
    );
}

function getQuotedName(databaseUrl: string): string {
    return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
    return Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
    const client = new pg.Client(databaseUrl);
    await client.connect().catch((error: NodeJS.ErrnoException) => {
        if (error.code === DATABASE_DOES_NOT_EXIST) throw error;
        const { host, username } = new URL(databaseUrl);
        throw new ConfigError(
            `Cannot connect to PostgreSQL at ${host} as ${username} (${error.message || error.code}): start a server there, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/kho_zin_dev.`
        );
    });
    try {
        await client.query(statement);
    } finally {
        await client.end();
    }
}

function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
    return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
    const template = templateUrl ? getQuotedName(templateUrl) : "template0 encoding 'UTF8'";
    return runMaintenanceStatement(databaseUrl, `create database ${getQuotedName(databaseUrl)} template ${template}`);
}

export async function ensureDatabase(databaseUrl: string): Promise<void> {
    try {
        await runStatement(databaseUrl, 'select 1');
    } catch (error) {
        if (!(error instanceof pg.DatabaseError && error.code === DATABASE_DOES_NOT_EXIST)) throw error;
        await createDatabase(databaseUrl);
    }
}

/** Creates a uniquely named database, empty or as a copy of `templateUrl`, and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
    const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), `kho_zin_test_${randomBytes(6).toString('hex')}`);
    await createDatabase(databaseUrl, templateUrl);
    return databaseUrl;
}

export function dropDatabase(databaseUrl: string): Promise<void> {
    return runMaintenanceStatement(databaseUrl, `drop database if exists ${getQuotedName(databaseUrl)} with (force)`);
}
