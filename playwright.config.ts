import { defineConfig } from '@playwright/test';
import { findChromium } from './test/support/chromium';

export default defineConfig({
    testDir: 'test',
    globalSetup: './test/support/global-setup.ts',
    // Each worker runs a browser, a server and a copy of the sample database.
    workers: 2,
    timeout: 180_000,
    expect: { timeout: 20_000 },
    forbidOnly: Boolean(process.env.CI),
    // A test that passes only on a retry is listed as flaky in the report.
    retries: process.env.CI ? 2 : 0,
    reporter: 'list',
    use: {
        launchOptions: { executablePath: findChromium() },
        actionTimeout: 30_000,
        locale: 'vi-VN',
        timezoneId: 'Asia/Ho_Chi_Minh',
        screenshot: 'only-on-failure'
    },
    projects: [
        { name: 'browser', testMatch: '**/*.spec.ts' },
        { name: 'screenshots', testMatch: 'screenshots/*.screens.ts', use: { deviceScaleFactor: 2 } }
    ]
});
