import { expect, type Locator, type Page } from '@playwright/test';
import { getButton, getVisibleByTestId } from './controls';
import { getField } from './forms';

export function getBatchCard(page: Page, number: number) {
    return getVisibleByTestId(page, 'batch-card').nth(number - 1);
}

/** Clicks `opener`, then picks `bytes` as the handover PDF. */
export async function pickHandoverPdf(opener: Locator, bytes: Buffer) {
    const page = opener.page();
    await opener.click();
    const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        getButton(page, /Chọn tệp PDF/).click()
    ]);
    await fileChooser.setFiles({ name: 'biên bản.pdf', mimeType: 'application/pdf', buffer: bytes });
    await expect(page.getByRole('dialog')).toBeHidden();
}

export async function fillTracking(page: Page, carrier: string, trackingNo: string) {
    await page.getByRole('radio', { name: carrier, exact: true }).click();
    await getField(page, 'Mã vận đơn').fill(trackingNo);
}

export async function markBatchDelivered(page: Page, number: number) {
    await getButton(page, `Xác nhận đã giao đợt ${number}`).click();
    await getButton(page, 'Đã giao').click();
}
