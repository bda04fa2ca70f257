import { captureScreen, expect, test } from '../support';

const MODES = [
    { mode: 'buyer', account: 'retail', path: '/', tabCount: 5 },
    { mode: 'dealer', account: 'staff', path: '/dealer/orders', tabCount: 5 },
    { mode: 'partner', account: 'partner', path: '/partner/redeem', tabCount: 3 }
] as const;

for (const { mode, account, path, tabCount } of MODES) {
    test(`${mode} tabs in English at 320 wide`, async ({ openApp }) => {
        const page = await openApp({ account, path, language: 'en', width: 320 });
        const tabs = page.getByRole('tablist').last().getByRole('tab');
        await expect(tabs).toHaveCount(tabCount);
        for (let index = 0; index < tabCount; index += 1) {
            await tabs.nth(index).click();
            await captureScreen(page, `english-${mode}-tab-${index + 1}`);
        }
    });
}
