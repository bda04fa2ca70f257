import { expect, type Locator, type Page } from '@playwright/test';
import { createPhotoFile } from '../../server/test/support';

export function getButton(scope: Page | Locator, name: string | RegExp) {
    return scope.getByRole('button', { name, exact: true });
}

export function clickButton(scope: Page | Locator, name: string | RegExp) {
    return getButton(scope, name).click();
}

/** Ignores the screens that stay mounted under the current one. */
export function getVisibleByTestId(page: Page, testId: string) {
    return page.getByTestId(testId).filter({ visible: true });
}

export function getVisibleText(page: Page, text: string) {
    return page.getByText(text).filter({ visible: true }).first();
}

/** Operates a searchable picker of the app. */
export async function chooseOption(page: Page, label: string, optionName: string) {
    await clickButton(page, label);
    await page.getByRole('dialog').getByRole('searchbox').fill(optionName);
    await page.getByRole('radio', { name: optionName }).first().click();
    await expect(page.getByRole('dialog')).toBeHidden();
}

/** Operates a select of the panel. */
export async function selectOption(page: Page, label: string, optionName: string) {
    await page.getByRole('combobox', { name: label, exact: true }).click();
    await page.getByRole('option', { name: optionName, exact: true }).click();
}

/** Clicks `buttonName` in the open dialog and waits until the dialog closes. */
export async function submitDialog(page: Page, buttonName: string) {
    await page.getByRole('dialog').getByRole('button', { name: buttonName, exact: true }).click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
}

export function clickDialogSubmitButton(page: Page) {
    return page.getByRole('dialog').locator('button[type=submit]').click();
}

export async function pickPhoto(page: Page, buttonName: string) {
    await clickButton(page, buttonName);
    const fileChooser = page.waitForEvent('filechooser');
    await clickButton(page, /Chọn từ thư viện/);
    await (
        await fileChooser
    ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: (await createPhotoFile()).bytes });
}
