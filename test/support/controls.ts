import { expect, type Locator, type Page } from '@playwright/test';
import { createPhotoFile } from '../../server/test/support';

export function clickButton(scope: Page | Locator, name: string | RegExp) {
    return scope.getByRole('button', { name, exact: true }).click();
}

export function getVisibleText(page: Page, text: string) {
    return page.getByText(text).filter({ visible: true }).first();
}

export async function chooseOption(page: Page, label: string, optionName: string) {
    await clickButton(page, label);
    await page.getByRole('dialog').getByRole('searchbox').fill(optionName);
    await page.getByRole('radio', { name: optionName }).first().click();
    await expect(page.getByRole('dialog')).toBeHidden();
}

export async function pickPhoto(page: Page, buttonName: string) {
    await clickButton(page, buttonName);
    const fileChooser = page.waitForEvent('filechooser');
    await clickButton(page, /Chọn từ thư viện/);
    await (
        await fileChooser
    ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: (await createPhotoFile()).bytes });
}
