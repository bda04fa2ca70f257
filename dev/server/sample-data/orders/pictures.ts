import {
    foldText,
    formatDate,
    formatDateTime,
    formatNumber,
    type Batch,
    type Invoice,
    type Order,
    type SignedInvoiceInput
} from '@kho-zin/contract';
import sharp from 'sharp';

function drawText(x: number, y: number, text: string, attributes = ''): string {
    const escapedText = text.replace(/[<>&]/g, (character) => `&#${character.charCodeAt(0)};`);
    return `<text x="${x}" y="${y}" ${attributes}>${escapedText}</text>`;
}

function rasterizeSvg(width: number, height: number, elements: string[]): Promise<Buffer> {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
        font-family="Helvetica Neue, Segoe UI, DejaVu Sans, sans-serif" font-size="17" fill="#1f2937">${elements.join('')}</svg>`;
    return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}

/** Draws a banking app's confirmation screen for a transfer of `amount`. */
export function drawBankReceipt(order: Order, amount: number, time: Date): Promise<Buffer> {
    const fields = {
        'Người chuyển': foldText(order.buyer?.displayName ?? '').toUpperCase(),
        'Người nhận': order.bankAccount?.accountHolder,
        'Số tài khoản': order.bankAccount?.accountNumber,
        'Ngân hàng': order.bankAccount?.bankName,
        'Nội dung': order.code,
        'Mã giao dịch': `FT${time.getTime()}`
    };
    const centered = 'text-anchor="middle"';
    return rasterizeSvg(540, 900, [
        '<rect width="540" height="900" fill="#eef4f3"/><rect width="540" height="230" fill="#0b6b5d"/>',
        drawText(270, 66, 'Ngân hàng Mẫu', `${centered} font-size="26" font-weight="bold" fill="white"`),
        '<rect x="24" y="110" width="492" height="700" rx="22" fill="white"/>',
        '<circle cx="270" cy="184" r="38" fill="#16a34a"/>',
        '<path d="M252 185l13 13 24-27" fill="none" stroke="white" stroke-width="7" stroke-linecap="round"/>',
        drawText(270, 264, 'Chuyển tiền thành công', `${centered} font-size="23" font-weight="bold"`),
        drawText(
            270,
            318,
            `${formatNumber(amount)} VND`,
            `${centered} font-size="40" font-weight="bold" fill="#0b6b5d"`
        ),
        drawText(270, 354, formatDateTime(time), `${centered} fill="#6b7280"`),
        ...Object.entries(fields).flatMap(([label, value = ''], index) => [
            `<path d="M48 ${392 + index * 68}h444" stroke="#e5e7eb"/>`,
            drawText(48, 433 + index * 68, label, 'fill="#6b7280"'),
            drawText(492, 433 + index * 68, value, 'text-anchor="end" font-weight="bold"')
        ]),
        drawText(270, 860, 'Ảnh mẫu, không phải giao dịch thật', `${centered} font-size="16" fill="#6b7280"`)
    ]);
}

function drawSignature(x: number, y: number, signerRole: string): string {
    return `${drawText(x, y, signerRole, 'text-anchor="middle" font-weight="bold"')}
        <path d="M${x - 80} ${y + 80}c30-70 50-70 30-10s30-50 40-20 20-30 30-5 30-15 60-12m-150 48l130-22"
            transform="rotate(${x % 11} ${x} ${y + 60})" fill="none" stroke="#1d3fa8" stroke-width="2.5"/>`;
}

/** Draws the scan of a signed handover record. */
export function drawSignedHandover(order: Order, batch: Batch): Promise<Buffer> {
    const details = [
        `Bên giao: ${order.store.name}`,
        `Bên nhận: ${order.address?.name}`,
        `Vận chuyển: ${batch.carrier} · ${batch.trackingNo}`
    ];
    const rows = [
        ['Mã phụ tùng', 'Tên hàng', 'Số lượng'],
        ...batch.items.map(({ partNo, name, qty, unit }) => [partNo, name.slice(0, 42), `${qty} ${unit.toLowerCase()}`])
    ];
    const tableBottom = 290 + rows.length * 42;
    return rasterizeSvg(800, 1130, [
        '<rect width="800" height="1130" fill="#fbfaf6"/><rect x="56" y="290" width="688" height="42" fill="#ecebe6"/>',
        drawText(400, 96, 'BIÊN BẢN BÀN GIAO HÀNG HÓA', 'text-anchor="middle" font-size="28" font-weight="bold"'),
        drawText(
            400,
            130,
            `Đơn ${order.code} · Đợt ${batch.number} · Ngày ${formatDate(batch.createdAt)}`,
            'text-anchor="middle"'
        ),
        ...details.map((text, index) => drawText(56, 192 + index * 32, text)),
        ...rows.flatMap(([partNo = '', name = '', quantity = ''], index) => [
            drawText(64, 318 + index * 42, partNo),
            drawText(270, 318 + index * 42, name),
            drawText(736, 318 + index * 42, quantity, 'text-anchor="end"'),
            `<path d="M56 ${332 + index * 42}h688" stroke="#c9c7bf"/>`
        ]),
        drawText(56, tableBottom + 44, 'Bên nhận đã kiểm đếm và nhận đủ hàng, còn nguyên bao bì.'),
        drawSignature(220, tableBottom + 110, 'Bên giao'),
        drawSignature(580, tableBottom + 110, 'Bên nhận')
    ]);
}

/** Draws the summary page of a store's signed e-invoice. */
export function drawSignedInvoice(
    order: Order,
    invoice: Invoice,
    { series, number }: SignedInvoiceInput
): Promise<Buffer> {
    const details = [
        `Ký hiệu ${series} · Số ${number} · Ngày ${formatDate(invoice.createdAt)}`,
        `Đơn vị bán: ${order.store.name}`,
        `Đơn vị mua: ${invoice.buyer.company}`,
        `Mã số thuế: ${invoice.buyer.taxCode}`,
        `Thuế GTGT: ${formatNumber(invoice.vatAmount)} VND`,
        `Tổng tiền thanh toán: ${formatNumber(invoice.subtotal + invoice.shippingFee)} VND`
    ];
    return rasterizeSvg(640, 440, [
        '<rect width="640" height="440" fill="white"/>',
        '<rect x="12" y="12" width="616" height="416" fill="none" stroke="#1d3fa8" stroke-width="2"/>',
        drawText(320, 64, 'HÓA ĐƠN GIÁ TRỊ GIA TĂNG', 'text-anchor="middle" font-size="24" font-weight="bold"'),
        ...details.map((text, index) => drawText(40, 114 + index * 32, text)),
        '<rect x="330" y="310" width="270" height="56" fill="#f0fdf4" stroke="#16a34a"/>',
        drawText(465, 344, 'Đã ký số', 'text-anchor="middle" font-weight="bold" fill="#166534"'),
        drawText(320, 406, 'Ảnh mẫu, không phải hóa đơn thật', 'text-anchor="middle" font-size="14" fill="#6b7280"')
    ]);
}
