import { authRoutes, buildRouteUrl } from '@kho-zin/contract';
import { getCredentials, type Account } from './accounts';
import type { PageFactory } from './page-factory';

export interface PanelOptions {
    /** With or without the /admin prefix. */
    path?: string;
    /** Defaults to the sample admin; null opens the panel signed out. */
    account?: Account | null;
    colorScheme?: 'light' | 'dark';
    width?: number;
}

export async function openPanel(pages: PageFactory, server: { url: string }, options: PanelOptions = {}) {
    const { path = '/', account = 'admin', colorScheme, width = 1440 } = options;
    const page = await pages.openPage({
        baseURL: server.url,
        viewport: { width, height: 900 },
        deviceScaleFactor: 1,
        colorScheme
    });
    if (account) {
        // `page.request` shares the page's cookies, so the panel finds the refresh cookie.
        await page.request.post(buildRouteUrl(authRoutes.signInToPanel), {
            data: getCredentials(account),
            failOnStatusCode: true
        });
    }
    await page.goto(path.replace(/^(\/admin\b)?/, '/admin'));
    return page;
}
