import { expect, test, type Locator, type Page } from '@playwright/test';
import { getLoadingIndicators } from './capture-screen';

/** A locator, or the accessible name of a button. */
type Control = Locator | string | RegExp;

/** The buttons and the link that only a failed query, a crashed screen or an unknown route shows. */
const FAILURE_TEXT = /^(Thử lại|Mở lại|Về trang tổng quan)$/;

/** Asserts that the page has loaded `path` without an error. In `path`, `*` matches one segment. */
async function expectScreen(page: Page, path: string) {
    const pattern = new RegExp(`^https?://[^/]+${path.replaceAll('*', '[^/?]+')}/?(\\?.*)?$`);
    await expect(page).toHaveURL(pattern);
    await expect(getLoadingIndicators(page)).toHaveCount(0);
    await expect(page.getByText(FAILURE_TEXT).filter({ visible: true })).toHaveCount(0);
}

/** Navigates the phone app by taps alone, and asserts the screen that each tap opens. */
export class AppJourney {
    constructor(readonly page: Page) {}

    getByTestId(testId: string, hasText?: string) {
        return this.page.getByTestId(testId).filter({ visible: true, hasText });
    }

    getShortcut(name: string) {
        return this.getByTestId('home-shortcuts').getByRole('button', { name });
    }

    async openScreen(control: Control, path: string) {
        const isName = typeof control === 'string' || control instanceof RegExp;
        await (isName ? this.page.getByRole('button', { name: control }) : control).first().click();
        await expectScreen(this.page, path);
    }

    openTab(name: string, path: string) {
        return this.openScreen(this.page.getByRole('tab', { name }), path);
    }

    /** Opens `path`, runs `steps` there, and asserts that the header's back button returns to the first screen. */
    visitScreen(control: Control, path: string, steps?: () => Promise<unknown>) {
        return test.step(path, async () => {
            const originPath = new URL(this.page.url()).pathname;
            await this.openScreen(control, path);
            await steps?.();
            await this.openScreen(/^(Quay lại|Đóng)$/, originPath);
        });
    }
}

/** Navigates the panel by clicks alone. Paths omit the /admin prefix. */
export class PanelJourney {
    constructor(readonly page: Page) {}

    /** Opens a sidebar entry, then each of its tabs, and ends on the first. */
    async openSection(name: string, path: string) {
        await this.page.getByRole('navigation', { name: 'Điều hướng chính' }).getByRole('link', { name }).click();
        await expect(this.page.getByRole('heading', { level: 1, name })).toBeVisible();
        await expectScreen(this.page, `/admin${path}`);

        const tabs = await this.page.getByRole('navigation', { name: 'Các mục của trang' }).getByRole('link').all();
        for (const tab of tabs.reverse()) {
            await tab.click();
            await expect(tab).toHaveAttribute('aria-current', 'page');
            await expectScreen(this.page, (await tab.getAttribute('href'))!);
        }
    }

    /** Returns the first link of the page's content whose address starts with `hrefPrefix`. */
    getLink(hrefPrefix: string) {
        return this.page.getByRole('main').locator(`a[href^="/admin${hrefPrefix}"]`).first();
    }

    async followLink(hrefPrefix: string, expectedTitle: string | RegExp) {
        const link = this.getLink(hrefPrefix);
        const { pathname } = new URL((await link.getAttribute('href'))!, this.page.url());
        await link.click();
        await expect(this.page.getByRole('heading', { level: 1, name: expectedTitle })).toBeVisible();
        await expectScreen(this.page, pathname);
    }
}
