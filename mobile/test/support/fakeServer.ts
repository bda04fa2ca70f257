import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { FakeApi } from './FakeApi';
import { FakeSocketServer } from './FakeSocketServer';

const FIXTURE_DIRECTORY = join(__dirname, 'fixtures');

export interface FakeServer {
    api: FakeApi;
    socket: FakeSocketServer;
}

/** Returns fresh stand-ins with the default handlers that each file in fixtures/ installs. */
export function createFakeServer(): FakeServer {
    const api = new FakeApi();
    const server = { api, socket: new FakeSocketServer(api) };
    for (const fileName of readdirSync(FIXTURE_DIRECTORY)) {
        jest.requireActual(join(FIXTURE_DIRECTORY, fileName)).installHandlers(server);
    }
    return server;
}
