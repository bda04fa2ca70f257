import express, { type Router } from 'express';
import { sql } from 'kysely';
import type { Context } from '../context';

export function createHealthRouter(context: Context): Router {
    return express.Router().get('/', async (_request, response) => {
        await sql`select 1`.execute(context.db);
        response.setHeader('Cache-Control', 'no-store').json({ status: 'ok' });
    });
}
