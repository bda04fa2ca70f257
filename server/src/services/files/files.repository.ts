import { sql, type Insertable } from 'kysely';
import type pg from 'pg';
import { definePreparedQuery, type Database, type ParamFactory, type Tables } from '../../db';

export async function insertFile(db: Database, file: Insertable<Tables['files']>): Promise<void> {
    await db.insertInto('files').values(file).execute();
}

export const selectFile = definePreparedQuery((db, param: ParamFactory<{ fileId: string }>) =>
    db.selectFrom('files').select(['isPublic', 'contentType', 'name', 'width']).where('id', '=', param('fileId'))
);

/** Deletes the rows and schedules the removal of their bytes. */
export async function deleteFileRecords(db: Database, fileIds: string[]): Promise<void> {
    await sql`
        with deleted as (delete from files where id = any(${fileIds}) returning id)
        insert into file_removals select id from deleted`.execute(db);
}

/** Takes a pool, because the row must commit before the caller's transaction does. */
export async function insertFileRemoval(pool: pg.Pool, fileId: string): Promise<void> {
    await pool.query('insert into file_removals values ($1)', [fileId]);
}

export async function deleteFileRemoval(db: Database, fileId: string): Promise<void> {
    await db.deleteFrom('fileRemovals').where('fileId', '=', fileId).execute();
}

/** Deletes up to `limit` scheduled removals and returns their file ids. It skips those locked by a running upload. */
export async function takeFileRemovals(db: Database, limit: number): Promise<string[]> {
    const rows = await db
        .with('due', (db) => db.selectFrom('fileRemovals').select('fileId').limit(limit).forUpdate().skipLocked())
        .deleteFrom('fileRemovals')
        .using('due')
        .whereRef('fileRemovals.fileId', '=', 'due.fileId')
        .returning('fileRemovals.fileId')
        .execute();
    return rows.map((row) => row.fileId);
}
