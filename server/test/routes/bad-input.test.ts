import {
    buildRouteUrl,
    businessRoutes,
    catalogRoutes,
    clientEvents,
    diagramAdminRoutes,
    ERROR_DEFINITIONS,
    referenceRoutes,
    searchRoutes,
    type RouteDefinition
} from '@kho-zin/contract';
import fc from 'fast-check';
import supertest from 'supertest';
import { AppError } from '../../src/errors';
import { importPriceList } from '../../src/services/imports';
import { connectSocket } from '../support';
import { readFixture } from '../support/imports';
import { ROUTE_CASES } from './cases';
import { SOCKET_CASES } from './cases/sockets';
import {
    badTextArbitrary,
    createBadValueArbitrary,
    createDamagedBytesArbitrary,
    drawSamples,
    FUZZ_FACTOR,
    listFields,
    replaceField
} from './mutations';
import type { Role, TestRequest } from './route-case';
import { setUpRouteSuite } from './route-suite';

const SAMPLES_PER_FIELD = 3;
const SAMPLES_PER_READER = 40;
const TIMEOUT_MS = 60_000 * FUZZ_FACTOR;

const suite = setUpRouteSuite();
const successfulCases = ROUTE_CASES.filter(({ allowed }) => allowed.length > 0);

function formatInput(input: unknown) {
    return String(JSON.stringify(input)).slice(0, 300);
}

/** A request must succeed with a valid reply, or get a 4xx error and change nothing. Returns what else it did. */
async function findFault(route: RouteDefinition, role: Role, request: TestRequest) {
    const { fixture, snapshot, errorLogs } = suite;
    const { ok, status, body } = await fixture.callers[role].send(route, request);
    const changedTables = route.method === 'GET' ? [] : await snapshot.restore();

    if (ok) return typeof route.response === 'string' ? undefined : route.response.safeParse(body).error?.message;
    if (status >= 500) return `status ${status}: ${errorLogs.at(-1)}`;
    if (!body.error?.code || !body.error.message) return `status ${status} without an error code and message`;
    return changedTables.length > 0 ? `${body.error.code} after changing ${changedTables}` : undefined;
}

function listMutations(title: string, route: RouteDefinition, request: TestRequest) {
    const fieldMutations = (['params', 'query', 'body'] as const).flatMap((part) =>
        listFields(route[part], request[part]).map(({ path, value }) => {
            const isJson = part === 'body' && !route.upload;
            // An empty or dot segment would address another route.
            const textArbitrary = badTextArbitrary.filter((text) => part !== 'params' || !/^\.{0,2}$/.test(text));
            return { path: [part, ...path], arbitrary: isJson ? createBadValueArbitrary(value) : textArbitrary };
        })
    );
    const fileMutations = request.file
        ? [{ path: ['file', 'bytes'], arbitrary: createDamagedBytesArbitrary(request.file.bytes) }]
        : [];
    return [...fieldMutations, ...fileMutations].flatMap(({ path, arbitrary }) =>
        drawSamples(arbitrary, `${title} ${path}`, SAMPLES_PER_FIELD).map((value) => ({ path, value }))
    );
}

describe('routes', () => {
    test.each(successfulCases)(
        '$title handles a bad value in each field',
        async ({ title, route, allowed: [role], buildRequest }) => {
            const request = buildRequest?.(suite.fixture, suite.fixture.callers[role]) ?? {};
            const faults = [];
            for (const { path, value } of listMutations(title, route, request)) {
                const fault = await findFault(route, role, replaceField(request, path, value));
                if (fault) faults.push(`${path.join('.')} = ${formatInput(value)}: ${fault}`);
            }
            expect(faults).toEqual([]);
        },
        TIMEOUT_MS
    );

    test.each([
        ['truncated JSON', 'application/json', '{"a":'],
        ['a JSON array', 'application/json', '[]'],
        ['deeply nested JSON', 'application/json', `${'{"a":'.repeat(5000)}1${'}'.repeat(5000)}`]
    ])('every route with a body refuses %s', async (_description, contentType, content) => {
        const { fixture, server } = suite;
        for (const { title, route, allowed, buildRequest } of successfulCases.filter(
            ({ route }) => route.body ?? route.upload
        )) {
            const caller = fixture.users[allowed[0]];
            const url = buildRouteUrl(route, buildRequest?.(fixture, caller).params);
            const request = supertest(server.url)[route.method.toLowerCase()](url);
            const { status } = await request
                .auth(caller.getAccessToken(), { type: 'bearer' })
                .type(contentType)
                .send(content);
            expect({ title, status }).toEqual({ title, status: 400 });
        }
    });
});

describe('socket events', () => {
    test.each(SOCKET_CASES)(
        '$name acknowledges a bad value in each field',
        async ({ name, buildPayload }) => {
            const { fixture, server, snapshot } = suite;
            const { socket } = await connectSocket(server, fixture.users.buyer);
            const validPayload = buildPayload(fixture);
            const fields = [{ path: [], value: validPayload }, ...listFields(clientEvents[name].payload, validPayload)];
            const payloads = fields.flatMap(({ path, value }) =>
                drawSamples(createBadValueArbitrary(value), `${name} ${path}`, 10).map((sample) =>
                    replaceField(validPayload, path, sample)
                )
            );
            const faults = [];
            for (const payload of payloads) {
                const { error } = await socket.emitWithAck(name, payload);
                const hasChanged = (await snapshot.restore()).length > 0;
                if (error && (hasChanged || ERROR_DEFINITIONS[error.code].status >= 500))
                    faults.push(`${formatInput(payload)}: ${error.code}`);
            }
            expect(faults).toEqual([]);
        },
        TIMEOUT_MS
    );

    test.each(['unknown.event', 'constructor', 'error', 7])('the event name %j gets not_found', async (name) => {
        const { socket } = await connectSocket(suite.server);
        expect(await socket.emitWithAck(name as string, {})).toMatchObject({ error: { code: 'not_found' } });
    });
});

describe('readers', () => {
    // prettier-ignore
    const tradeWordArbitrary = fc.constantFrom(
        'má phanh', 'bố thắng', 'trước', 'air blade', 'ab', 'wave', '2019', '125', 'xe không nổ', 'dưới 200k', '90/90-14',
        '10W-30', '06455-KVB-T01', '06455', '2ND-E4450-00', 'x2', '1,000', '1.5', '9'.repeat(25), '1e9', 'Tổng cộng'
    );
    const wordArbitrary = fc.oneof(
        { weight: 3, arbitrary: tradeWordArbitrary },
        badTextArbitrary.filter((text) => text.length < 100)
    );
    const createJoinedArbitrary = (partArbitrary: fc.Arbitrary<string>, separators: string[]) =>
        fc
            .tuple(fc.array(partArbitrary, { minLength: 1, maxLength: 6 }), fc.constantFrom(...separators))
            .map(([parts, separator]) => parts.join(separator));
    const lineArbitrary = createJoinedArbitrary(wordArbitrary, [' ', '', '-', ',', ';', '\t']);
    const listArbitrary = createJoinedArbitrary(lineArbitrary, ['\n', '\r\n', '\r']);

    test.each([
        ['search query', searchRoutes.searchProducts, lineArbitrary, (q) => ({ query: { q } })],
        ['search suggestion', searchRoutes.listSearchSuggestions, lineArbitrary, (q) => ({ query: { q } })],
        ['listing search', catalogRoutes.listListings, lineArbitrary, (q) => ({ query: { q } })],
        ['part number', referenceRoutes.explainPartNumber, lineArbitrary, (q) => ({ query: { q } })],
        ['order list', businessRoutes.previewOrderList, listArbitrary, (text) => ({ body: { text } })],
        ['parts list', diagramAdminRoutes.parsePartsList, listArbitrary, (text) => ({ body: { text } })]
    ])(
        'the %s reader handles generated text',
        async (name, route, arbitrary, buildRequest) => {
            const faults = [];
            for (const text of drawSamples(arbitrary, name, SAMPLES_PER_READER)) {
                const fault = await findFault(route, 'admin', buildRequest(text));
                if (fault) faults.push(`${formatInput(text)}: ${fault}`);
            }
            expect(faults).toEqual([]);
        },
        TIMEOUT_MS
    );

    const [header, ...rows] = readFixture('price-list.csv').bytes.toString().split('\n');
    const cells = rows[0]!.split(',');
    const badCellsArbitrary = fc
        .array(fc.tuple(fc.nat(cells.length - 1), fc.oneof(tradeWordArbitrary, badTextArbitrary)), { minLength: 1 })
        .map((changes) => {
            const badRows = changes.map(([column, text], index) =>
                cells.with(0, `MA-${index}`).with(column, `"${text.replaceAll('"', '""')}"`)
            );
            return Buffer.from([header, ...badRows.map((row) => row.join(','))].join('\n'));
        });

    test.each([
        ['bad cells', badCellsArbitrary],
        ['a damaged CSV file', createDamagedBytesArbitrary(readFixture('price-list-as-saved.csv').bytes)],
        ['a damaged workbook', createDamagedBytesArbitrary(readFixture('price-list.xlsx').bytes)]
    ])(
        'the price list reader handles %s',
        async (name, arbitrary) => {
            const { fixture, server, snapshot } = suite;
            const faults = [];
            for (const bytes of drawSamples(arbitrary, name, SAMPLES_PER_READER)) {
                const error = await importPriceList(
                    server.context,
                    { bytes, name },
                    { storeId: fixture.store.id }
                ).then(
                    () => undefined,
                    (error) => error
                );
                const hasChanged = (await snapshot.restore()).length > 0;
                if (error && (hasChanged || !(error instanceof AppError)))
                    faults.push(`${formatInput(bytes.toString())}: ${error.stack}`);
            }
            expect(faults).toEqual([]);
        },
        TIMEOUT_MS
    );
});
