import { randomUUID } from 'node:crypto';
import {
    MAX_SAVED_BIKES,
    vehicleAdminRoutes as adminRoutes,
    vehicleRoutes,
    type IdentifiedBikeInput
} from '@kho-zin/contract';
import { findOrCreateModelLines } from '../../src/services/vehicles';
import {
    createAdmin,
    createGuest,
    createPhotoFile,
    createProduct,
    createStore,
    createUser,
    setUpTestServer,
    type ApiClient
} from '../support';
import { createDraft, createModel } from '../support/diagrams';

const server = setUpTestServer();
let admin: ApiClient;

beforeAll(async () => {
    admin = await createAdmin(server);
    await createModel(admin, {
        code: 'K44',
        modelLine: 'Honda Vision',
        name: 'Vision 110',
        yearFrom: 2014,
        yearTo: 2020
    });
    await createModel(admin, {
        code: 'K2C',
        modelLine: 'VISION',
        name: 'Vision Cá tính',
        yearFrom: 2021,
        yearTo: null
    });
});

async function searchModels(q: string) {
    return (await createGuest(server).call(vehicleRoutes.listModelCodes, { query: { q } })).items;
}

function buildLine(name: string, makerId: number | null = null) {
    return { name, makerId, bodyStyle: 'scooter' as const, sortOrder: 1 };
}

describe('model lines', () => {
    test('spellings of one name resolve to one line', async () => {
        const lineIds = await findOrCreateModelLines(server.context, [
            'Honda Air Blade',
            'AIRBLADE',
            'honda - air blade',
            '???'
        ]);
        expect([...lineIds.values()]).toEqual(Array(3).fill(lineIds.get('AIRBLADE')));
    });

    test('buyers see only lines that have model codes, under their maker', async () => {
        await findOrCreateModelLines(server.context, ['Honda Cub', 'Yamaha Janus']);
        const page = await createGuest(server).call(vehicleRoutes.listModelLines, { query: { maker: 'honda' } });
        expect(page).toMatchObject({ makers: ['Honda'], items: [{ name: 'Vision', maker: 'Honda' }] });
    });

    test('a name that differs only by its maker is taken', async () => {
        const error = await admin.callExpectingError(adminRoutes.createModelLine, { body: buildLine('Honda vision') });
        expect(error.code).toBe('vehicle_name_taken');
    });

    test('a renamed line is found by its new name at once', async () => {
        const { id } = await admin.call(adminRoutes.createModelLine, { body: buildLine('Tên cũ') });
        const { code } = await createModel(admin, { modelLine: 'Tên cũ' });
        await admin.call(vehicleRoutes.listModelCodes, { query: { modelLine: 'Tên cũ' } });
        await admin.call(adminRoutes.updateModelLine, { params: { id }, body: buildLine('Tên mới') });
        expect(
            (await admin.call(vehicleRoutes.listModelCodes, { query: { modelLine: 'Tên mới' } })).items
        ).toMatchObject([{ code }]);
    });

    test('a maker can be deleted only after its lines', async () => {
        const maker = await admin.call(adminRoutes.createMaker, { body: { name: 'Kymco' } });
        const line = await admin.call(adminRoutes.createModelLine, { body: buildLine('Like', maker.id) });
        expect((await admin.callExpectingError(adminRoutes.deleteMaker, { params: maker })).code).toBe('maker_in_use');
        await admin.call(adminRoutes.deleteModelLine, { params: line });
        expect((await admin.send(adminRoutes.deleteMaker, { params: maker })).status).toBe(204);
    });

    test('a line that a listing names cannot be deleted', async () => {
        const line = await admin.call(adminRoutes.createModelLine, { body: buildLine('Spacy') });
        await createProduct(server, (await createStore(server)).id, { modelLineIds: [line.id] });
        expect((await admin.callExpectingError(adminRoutes.deleteModelLine, { params: line })).code).toBe(
            'model_line_in_use'
        );
    });
});

describe('model codes', () => {
    test.each([
        ['vision 2019', ['K44']],
        ['vision 2030', ['K2C']],
        ['ca tinh', ['K2C']],
        ['honda vision', ['K2C', 'K44']],
        ['k44', ['K44']]
    ])('"%s" finds %j', async (q, expectedCodes) => {
        expect((await searchModels(q)).map(({ code }) => code)).toEqual(expectedCodes);
    });

    test('an existing code is not overwritten', async () => {
        await expect(createModel(admin, { code: 'k44' })).rejects.toThrow('model_code_taken');
    });

    test('reversed years are refused', async () => {
        await expect(createModel(admin, { yearFrom: 2020, yearTo: 2019 })).rejects.toThrow('model_years_reversed');
    });

    test('a code with a draft cannot be deleted', async () => {
        const { modelCode: code } = await createDraft(admin);
        expect((await admin.callExpectingError(adminRoutes.deleteModelCode, { params: { code } })).code).toBe(
            'model_code_in_use'
        );
    });

    test('removing a picture deletes its file', async () => {
        const { code } = await createModel(admin);
        await admin.call(adminRoutes.setModelCodeImage, { params: { code }, file: await createPhotoFile() });
        const imageUrl = (await searchModels(code))[0]!.imageUrl!;
        expect((await admin.download(imageUrl)).status).toBe(200);
        await admin.call(adminRoutes.deleteModelCodeImage, { params: { code } });
        expect((await admin.download(imageUrl)).status).toBe(404);
    });
});

describe('saved bikes', () => {
    function buildBike(nickname: string, overrides: Partial<IdentifiedBikeInput> = {}) {
        return { id: randomUUID(), modelCode: 'K44', nickname, year: null, isPrimary: false, ...overrides };
    }
    const saveBike = (user: ApiClient, { id, ...body }: IdentifiedBikeInput) =>
        user.call(vehicleRoutes.saveBike, { params: { id }, body });
    const mergeBikes = (user: ApiClient, bikes: IdentifiedBikeInput[]) =>
        user.call(vehicleRoutes.mergeGuestBikes, { body: { bikes } });

    test('the first bike becomes primary', async () => {
        const { items } = await saveBike(await createUser(server), buildBike('A'));
        expect(items).toMatchObject([{ isPrimary: true, model: { code: 'K44', modelLine: 'Vision' } }]);
    });

    test('concurrent saves keep every bike and one primary', async () => {
        const user = await createUser(server);
        await Promise.all(['A', 'B', 'C'].map((nickname) => saveBike(user, buildBike(nickname, { isPrimary: true }))));
        const { items } = await user.call(vehicleRoutes.listSavedBikes);
        expect(items.map(({ isPrimary }) => isPrimary).sort()).toEqual([false, false, true]);
    });

    test('deleting the primary bike promotes another', async () => {
        const user = await createUser(server);
        const primaryBike = buildBike('A', { isPrimary: true });
        await mergeBikes(user, [primaryBike, buildBike('B')]);
        const { items } = await user.call(vehicleRoutes.deleteBike, { params: { id: primaryBike.id } });
        expect(items).toMatchObject([{ nickname: 'B', isPrimary: true }]);
    });

    test("another user's bike id gives no access to it", async () => {
        const [owner, otherUser] = [await createUser(server), await createUser(server)];
        const bike = buildBike('A');
        await saveBike(owner, bike);
        await saveBike(otherUser, { ...bike, nickname: 'B' });
        await otherUser.call(vehicleRoutes.deleteBike, { params: { id: bike.id } });
        expect((await owner.call(vehicleRoutes.listSavedBikes)).items).toMatchObject([{ nickname: 'A' }]);
    });

    test("a repeated merge adds each new guest bike once and keeps the account's primary bike", async () => {
        const user = await createUser(server);
        await saveBike(user, buildBike('A'));
        const guestBikes = [
            buildBike(''),
            buildBike('B', { modelCode: 'K2C', isPrimary: true }),
            buildBike('C', { modelCode: 'DELETED' })
        ];
        await mergeBikes(user, guestBikes);
        expect((await mergeBikes(user, guestBikes)).items).toMatchObject([
            { nickname: 'A', isPrimary: true },
            { nickname: 'B', isPrimary: false }
        ]);
    });

    test('a bike beyond the limit is refused', async () => {
        const user = await createUser(server);
        await mergeBikes(
            user,
            Array.from({ length: MAX_SAVED_BIKES }, (_, index) => buildBike(`Xe ${index}`))
        );
        await expect(saveBike(user, buildBike('A'))).rejects.toThrow('too_many_bikes');
    });
});
