import { test as baseTest, expect, type Page } from '@playwright/test';
import type { ApiClient, TestServer } from '../../server/test/support';
import { createAccountClient, type Account } from './accounts';
import { openApp, type AppOptions } from './open-app';
import { openPanel, type PanelOptions } from './open-panel';
import { PageFactory } from './page-factory';
import { startSampleServer, stopSampleServer } from './sample-server';

interface TestFixtures {
    /** The worker's server. Tests share its data, so a test that changes an account creates its own. */
    server: TestServer;
    pages: PageFactory;
    api: (account?: Account) => Promise<ApiClient>;
    openApp: (options?: AppOptions) => Promise<Page>;
    openPanel: (options?: PanelOptions) => Promise<Page>;
}

export const test = baseTest.extend<TestFixtures, { sampleServer: TestServer }>({
    sampleServer: [
        // Playwright reads a fixture's dependencies from this pattern.
        // eslint-disable-next-line no-empty-pattern
        async ({}, use) => {
            const server = await startSampleServer();
            await use(server);
            await stopSampleServer(server);
        },
        { scope: 'worker' }
    ],
    server: async ({ sampleServer }, use) => {
        await use(sampleServer);
        sampleServer.clock.reset();
    },
    pages: async ({ browser, launchOptions }, use) => {
        const pages = new PageFactory(browser, launchOptions);
        await use(pages);
        await pages.close();
        expect(pages.errors, 'console errors, page errors and external requests').toEqual([]);
    },
    api: ({ server }, use) => use((account) => createAccountClient(server, account)),
    openApp: ({ server, pages }, use) => use((options) => openApp(pages, server, options)),
    openPanel: ({ server, pages }, use) => use((options) => openPanel(pages, server, options))
});
