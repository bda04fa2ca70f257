import { accountRoutes } from '@kho-zin/contract';
import { findBookBreaches } from '../../src/services/books';
import { createAdmin, createProduct, createStore, createUser, runJob, setUpTestServer } from '../support';
import { findColumnsContaining, findFilesContaining, listStoredFiles } from './data-scan';
import { MARKED_DATA_SEEDERS, MARKED_PHONE, MARKED_TAX_CODE, MARKER } from './marked-data';

const server = setUpTestServer();
const personalValues = [MARKER, MARKED_PHONE, MARKED_TAX_CODE];
const retainedFileIds: string[] = [];
let columnsBeforeErasure: string[];
let filesBeforeErasure: string[];

beforeAll(async () => {
    const user = await createUser(server, {
        displayName: `Khách ${MARKER}`,
        email: `${MARKER}@example.test`,
        phone: MARKED_PHONE,
        isEmailVerified: true
    });
    const [admin, store] = await Promise.all([createAdmin(server), createStore(server)]);
    const product = await createProduct(server, store.id, { isRetailServiceable: true, onHand: 100 });
    for (const seedFeature of MARKED_DATA_SEEDERS)
        await seedFeature({ server, user, admin, store, product, retainedFileIds });

    personalValues.push(user.id);
    columnsBeforeErasure = await findColumnsContaining(server, personalValues);
    filesBeforeErasure = await findFilesContaining(server, personalValues);

    await user.call(accountRoutes.requestDeletion, { body: { password: user.password } });
    server.clock.advance({ hours: 24 });
    await runJob(server, 'erase-accounts');
}, 120_000);

test('the scan finds the marked values before the erasure', () => {
    expect(columnsBeforeErasure).toEqual(
        expect.arrayContaining([
            'public.audit_entries.reason',
            'public.messages.text',
            'public.notifications.body',
            'public.orders.address',
            'public.search_misses.query',
            'public.users.folded_name'
        ])
    );
    expect(filesBeforeErasure).not.toEqual([]);
});

test("no column of any schema holds a personal value or the user id, except an issued invoice's buyer", async () => {
    expect(await findColumnsContaining(server, personalValues)).toEqual(['public.invoices.buyer']);
});

test('no stored file holds a personal value', async () => {
    expect(await findFilesContaining(server, personalValues)).toEqual([]);
});

test("only the store's own files remain on disk", async () => {
    const fileIds = (await listStoredFiles(server)).map((filePath) => filePath.match(/[\da-f-]{36}$/)![0]);
    expect(new Set(fileIds)).toEqual(new Set(retainedFileIds));
});

test('the books still balance', async () => {
    expect(await findBookBreaches(server.context.db)).toEqual([]);
});

test('every foreign key to users is indexed, and cascades or is set to null', async () => {
    const { rows } = await server.context.auxiliaryPool.query(`
        select conname from pg_constraint where confrelid = 'users'::regclass and (
            confdeltype not in ('c', 'n')
            or not exists (select from pg_index where indrelid = conrelid and indkey[0] = conkey[1]))`);
    expect(rows).toEqual([]);
});
