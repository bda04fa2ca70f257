import { Writable } from 'node:stream';
import {
    authRoutes,
    buildRouteUrl,
    catalogRoutes,
    MAX_JSON_BODY_BYTES,
    pointsRoutes,
    ROUTE_GROUPS,
    settingsRoutes
} from '@kho-zin/contract';
import supertest from 'supertest';
import { createLogger } from '../../src/config';
import { ROUTE_HANDLERS } from '../../src/controllers';
import { encodeCursor } from '../../src/db';
import {
    createAdmin,
    createGuest,
    createProduct,
    createStore,
    createUser,
    setUpTestServer,
    waitUntil
} from '../support';

let logOutput = '';
const logStream = new Writable({
    write(chunk, _encoding, done) {
        logOutput += chunk;
        done();
    }
});
const server = setUpTestServer({ dependencies: { logger: createLogger('info', logStream) } });
const contractRoutes = Object.values(ROUTE_GROUPS).flatMap((routes) => Object.values(routes));

function postRawJson(body: string) {
    return supertest(server.url).post(buildRouteUrl(authRoutes.register)).type('json').send(body);
}

describe('the contract', () => {
    test('has exactly one handler for each route', () => {
        const formatRoute = ({ method, path }: { method: string; path: string }) =>
            `${method} ${path.replace(/:\w+/g, ':')}`;
        expect(ROUTE_HANDLERS.map(({ route }) => formatRoute(route)).sort()).toEqual(
            [...new Set(contractRoutes.map(formatRoute))].sort()
        );
    });

    test('is published whole as an OpenAPI document', async () => {
        const { body } = await supertest(server.url).get('/api/docs/openapi.json');
        expect(Object.values<object>(body.paths).flatMap(Object.keys)).toHaveLength(contractRoutes.length);
    });
});

describe('errors', () => {
    test('carry the request id of the response header', async () => {
        const response = await supertest(server.url).get('/api/v1/unknown');
        expect(response.body).toEqual({
            error: { code: 'not_found', message: expect.any(String), requestId: response.headers['x-request-id'] }
        });
    });

    test('name the invalid field', async () => {
        const { body } = await postRawJson(
            JSON.stringify({ login: 'a@example.test', password: 'short', displayName: 'A' })
        );
        expect(body.error.details.issues).toMatchObject([{ path: 'body.password' }]);
    });

    test.each([
        ['broken JSON', '{"login":', 'malformed_request'],
        ['an oversize body', JSON.stringify({ login: 'a'.repeat(MAX_JSON_BODY_BYTES) }), 'payload_too_large'],
        ['deep nesting', '['.repeat(100_000) + ']'.repeat(100_000), 'validation_failed'],
        [
            'a NUL character',
            '{"login":"a@example.test","password":"long enough","displayName":"a\\u0000"}',
            'validation_failed'
        ]
    ])('refuse %s', async (_description, body, expectedCode) => {
        expect((await postRawJson(body)).body.error.code).toBe(expectedCode);
    });

    test.each(['not-a-cursor', encodeCursor(['text instead of a number'])])('refuse the cursor %s', async (cursor) => {
        const user = await createUser(server);
        expect(await user.callExpectingError(pointsRoutes.getPointsHistory, { query: { cursor } })).toMatchObject({
            status: 400
        });
    });
});

describe('the log', () => {
    test('holds no login, password, token or query text', async () => {
        const body = { login: 'private-login@example.test', password: 'private-password', displayName: 'private-name' };
        const response = await createGuest(server).send(authRoutes.register, { body, query: { q: 'private-query' } });
        await waitUntil(() => logOutput.includes(response.headers['x-request-id']!), 'the request to be logged');
        expect(logOutput).not.toContain('private-');
        expect(logOutput).not.toContain(response.body.accessToken);
    });

    test('holds no row values of a database error', async () => {
        await createUser(server, { email: 'private-duplicate@example.test' });
        const update = server.context.db
            .updateTable('users')
            .set({ email: 'private-duplicate@example.test' })
            .execute();
        server.context.logger.error({ error: await update.catch((error) => error) }, 'Update failed');
        expect(logOutput).toContain('users_email_key');
        expect(logOutput).not.toContain('private-');
    });
});

test('a changed hotline reaches guests', async () => {
    const admin = await createAdmin(server);
    await admin.call(settingsRoutes.updateSettings, { body: { hotline: '1900 0000' } });
    expect(await createGuest(server).call(settingsRoutes.getPublicSettings)).toMatchObject({
        hotline: '19000000',
        installRewardPoints: 20_000
    });
});

describe('a large JSON reply', () => {
    const description = 'Má phanh chính hãng. '.repeat(100);

    test.each([
        ['gzip, br', 'gzip'],
        ['identity', undefined],
        ['gzip;q=0', undefined]
    ])('with Accept-Encoding "%s" has the encoding %s', async (acceptedEncodings, expectedEncoding) => {
        const { sku } = await createProduct(server, (await createStore(server)).id, { description });
        const { headers, body } = await supertest(server.url)
            .get(buildRouteUrl(catalogRoutes.getProduct, { sku }))
            .set('Accept-Encoding', acceptedEncodings);
        expect([headers['content-encoding'], body.description]).toEqual([expectedEncoding, description]);
    });
});
