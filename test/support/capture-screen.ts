import { mkdir, writeFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

const OUTPUT_DIRECTORY = new URL('../../screenshots/', import.meta.url);
const MAX_CAPTURE_ATTEMPTS = 8;
const CAPTURE_INTERVAL_MS = 150;

/** The skeletons and spinners of the app and of the panel. A progress bar with a value is content. */
const LOADING_SELECTOR =
    '[role=progressbar]:not([aria-valuenow]), .mantine-Skeleton-root[data-visible], .mantine-Loader-root';

const ACCESSIBILITY_RULES = [
    'aria-command-name',
    'aria-input-field-name',
    'aria-toggle-field-name',
    'button-name',
    'color-contrast',
    'image-alt',
    'label',
    'link-name',
    'role-img-alt',
    'select-name'
];

export function getLoadingIndicators(page: Page) {
    return page.locator(LOADING_SELECTOR).filter({ visible: true });
}

async function waitForContent(page: Page, isLoading: boolean) {
    await page.waitForFunction(() => document.body.innerText.trim() !== '');
    await expect(getLoadingIndicators(page).first()).toBeVisible({ visible: isLoading });
    await page.waitForFunction(() => {
        // A lazy image outside the viewport never loads.
        const visibleImages = [...document.images].filter((image) => {
            const { top, left, width } = image.getBoundingClientRect();
            return width > 0 && top < innerHeight && left < innerWidth;
        });
        return document.fonts.status === 'loaded' && visibleImages.every((image) => image.complete);
    });
}

/** Captures until two frames match, because animations that JavaScript drives cannot be fast-forwarded. */
async function captureStableFrame(page: Page, fullPage: boolean) {
    let previousFrame: Buffer | undefined;
    for (let attempt = 1; ; attempt += 1) {
        const frame = await page.screenshot({ animations: 'disabled', fullPage });
        if (previousFrame?.equals(frame) || attempt === MAX_CAPTURE_ATTEMPTS) return frame;
        previousFrame = frame;
        await page.waitForTimeout(CAPTURE_INTERVAL_MS);
    }
}

async function findAccessibilityViolations(page: Page) {
    await page.evaluate(axe.source);
    const { violations } = await page.evaluate(
        (rules) => (window as unknown as { axe: typeof axe }).axe.run({ runOnly: rules, iframes: false }),
        ACCESSIBILITY_RULES
    );
    return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/**
 * Writes screenshots/<name>.png once the page has loaded, or with `isLoading` once it shows a skeleton, and asserts
 * that labels exist and contrast is at least 4.5.
 */
export async function captureScreen(page: Page, name: string, { fullPage = false, isLoading = false } = {}) {
    await waitForContent(page, isLoading);
    await mkdir(OUTPUT_DIRECTORY, { recursive: true });
    await writeFile(new URL(`${name}.png`, OUTPUT_DIRECTORY), await captureStableFrame(page, fullPage));
    expect.soft(await findAccessibilityViolations(page), `accessibility violations in ${name}`).toEqual([]);
}
