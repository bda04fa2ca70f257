import { sql, type Insertable } from 'kysely';
import { definePreparedQuery, type Database, type ParamFactory, type Tables } from '../../db';

export async function insertFile(db: Database, file: Insertable<Tables['files']>): Promise<void> {
    await db.insertInto('files').values(file).execute();
}

export const selectFile = definePreparedQuery((db, param: ParamFactory<{ fileId: string }>) =>
    db.selectFrom('files').select(['isPublic', 'contentType', 'name', 'width']).where('id', '=', param('fileId'))
);

export async function deleteFileRecords(db: Database, fileIds: string[]): Promise<void> {
    await db
        .deleteFrom('files')
        .where('id', '=', sql<string>`any(${fileIds})`)
        .execute();
}
