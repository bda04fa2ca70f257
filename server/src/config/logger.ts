import { types } from 'node:util';
import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

const EMAIL_ADDRESS = /[\w.+-]+@[\w-]+\.[\w.-]+/g;

/** Keeps only what locates a fault. PostgreSQL and SMTP errors carry row values and recipients in other fields. */
export function serializeError(error: unknown): { type: string; message: string; code?: string; frames?: string[] } {
    if (!types.isNativeError(error)) return { type: typeof error, message: 'A non-error value was thrown.' };
    const frames = error.stack?.split('\n').filter((line) => line.trimStart().startsWith('at '));
    if (error instanceof pg.DatabaseError) {
        return { type: 'DatabaseError', code: error.code, message: error.message.replace(/: ".*/s, ''), frames };
    }
    return { type: error.name, message: error.message.replace(EMAIL_ADDRESS, '[address]'), frames };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
    return pino({ level, base: { pid: process.pid }, serializers: { error: serializeError } }, destination);
}
