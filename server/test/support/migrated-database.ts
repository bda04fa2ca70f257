import { createTemporaryDatabase, dropDatabase } from '../../../dev/server/databases';
import { createLogger } from '../../src/config';
import { prepareDatabase } from '../../src/runtime';

export async function createMigratedDatabase() {
    const url = await createTemporaryDatabase();
    await prepareDatabase(url, createLogger('error'));
    return { url, drop: () => dropDatabase(url) };
}
