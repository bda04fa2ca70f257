import type { User } from '@kho-zin/contract';
import { createServices, startServices } from '../../src/services';
import { resetProcessState } from './deviceState';
import { createFakeGateways, TEST_CONFIG } from './fakeGateways';
import { createFakeServer } from './fakeServer';
import { issueSession } from './users';

let stopServices: (() => void) | undefined;
afterEach(() => stopServices?.());

/** Starts the app's services against the stand-ins, without rendering. They stop after the test. */
export async function startTestServices(user?: User) {
    const server = createFakeServer();
    const gateways = createFakeGateways(server);
    await resetProcessState();

    const services = createServices({ config: TEST_CONFIG, gateways });
    if (user) await services.session.signIn(issueSession(server.api, user));
    stopServices = startServices(services);
    return { ...services, gateways, server };
}
