import type { Browser, BrowserContext, BrowserContextOptions, LaunchOptions } from '@playwright/test';

const EXTERNAL_URL = /^https?:\/\/(?!(localhost|127\.0\.0\.1)[:/])/;

/** Chromium's own log lines for a 4xx reply and for an unreachable server, both of which tests provoke on purpose. */
const EXPECTED_BROWSER_ERROR =
    /^Failed to load resource: (the server responded with a status of 4\d\d|net::ERR_)|^WebSocket connection to .* failed/;

/** Opens isolated pages that cannot leave localhost, and collects their errors. */
export class PageFactory {
    readonly errors: string[] = [];
    private readonly resources: (Browser | BrowserContext)[] = [];

    constructor(
        private readonly browser: Browser,
        private readonly launchOptions: LaunchOptions
    ) {}

    /** `browserArgs` apply to a whole Chromium process, so a page that has any gets its own. */
    async openPage(options: BrowserContextOptions, browserArgs: string[] = []) {
        const browser = browserArgs.length > 0 ? await this.launchBrowser(browserArgs) : this.browser;
        // The production test's TLS proxy has a self-signed certificate.
        const context = await browser.newContext({ ...options, ignoreHTTPSErrors: true });
        this.resources.unshift(context);

        await context.route(EXTERNAL_URL, (route) => {
            this.errors.push(`Request to an external host: ${route.request().url()}`);
            return route.abort();
        });
        context.on('weberror', (webError) => this.errors.push(webError.error().stack ?? webError.error().message));
        context.on('console', (message) => {
            if (message.type() === 'error' && !EXPECTED_BROWSER_ERROR.test(message.text())) {
                this.errors.push(message.text());
            }
        });
        return context.newPage();
    }

    async close() {
        for (const resource of this.resources) await resource.close();
    }

    private async launchBrowser(args: string[]) {
        const browser = await this.browser.browserType().launch({ ...this.launchOptions, args });
        this.resources.unshift(browser);
        return browser;
    }
}
