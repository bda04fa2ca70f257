import { getBarcodeKey } from '@kho-zin/contract';
import { createProduct, createStore } from '../../server/test/support';
import { expect, test } from '../support';
import { drawBarcode } from '../support/barcode';

const LABELS = [
    {
        title: "a maker's Code 39 with the dashless number",
        symbology: 'code39',
        text: '06455ZZAT01',
        partNo: '06455-ZZA-T01'
    },
    { title: 'a Code 128', symbology: 'code128', text: 'SCAN-128', partNo: 'SCAN-128' },
    { title: 'a QR code', symbology: 'qrcode', text: 'SCAN-QR-1', partNo: 'SCAN-QR-1' },
    { title: 'a Data Matrix', symbology: 'datamatrix', text: 'SCAN-DM-1', partNo: 'SCAN-DM-1' },
    { title: 'an EAN-13', symbology: 'ean13', text: '2999999999991', partNo: 'SCAN-EAN', barcode: '2999999999991' },
    {
        title: 'a UPC-A that is stored as an EAN-13',
        symbology: 'upca',
        text: '400000000015',
        partNo: 'SCAN-UPC',
        barcode: '0400000000015'
    }
];

for (const { title, symbology, text, partNo, barcode } of LABELS) {
    test(`scanning ${title} opens its product`, async ({ openApp, server }) => {
        const store = await createStore(server);
        const barcodeKey = barcode && getBarcodeKey(barcode);
        const { sku } = await createProduct(server, store.id, { name: 'Hàng có mã vạch', partNo, barcode, barcodeKey });
        const page = await openApp({ account: 'retail', cameraImage: await drawBarcode(symbology, text) });

        await page.getByRole('button', { name: 'Quét mã vạch' }).click();

        await expect(page).toHaveURL(`/products/${sku}`);
        await expect(page.getByText(sku).filter({ visible: true }).first()).toBeVisible();
    });
}

test('scanning an unknown code offers a manual search', async ({ openApp }) => {
    const page = await openApp({ path: '/scanner', cameraImage: await drawBarcode('code128', '99999ZZZ999') });
    await page.getByRole('button', { name: 'Tìm thủ công' }).click();

    await expect(page.getByRole('searchbox')).toHaveValue('99999ZZZ999');
});
