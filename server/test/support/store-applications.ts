import { storeRoutes } from '@kho-zin/contract';
import type { DevServer } from '../../../dev/server/dev-server';
import { createPhotoFile } from './files';
import { TEST_ADDRESS, TEST_TAX_CODE } from './stores';
import { createUser } from './users';

export const TEST_STORE_IDENTITY = { ...TEST_ADDRESS, name: 'Phụ tùng Hồ Tây', taxCode: TEST_TAX_CODE };

/** Submits a store application as a new user. */
export async function createStoreApplication(server: DevServer, overrides: Partial<typeof TEST_STORE_IDENTITY> = {}) {
    const applicant = await createUser(server);
    const store = await applicant.call(storeRoutes.submitStoreApplication, {
        body: { ...TEST_STORE_IDENTITY, ...overrides },
        file: await createPhotoFile()
    });
    return { applicant, store, params: { id: store.id } };
}
