import {
    formatDate,
    formatMoney,
    formatNumber,
    formatPhoneNumber,
    palette,
    type PayMethod,
    type VatDetails
} from '@kho-zin/contract';
import { doReadNumber, ReadingConfig } from 'read-vietnamese-number';
import type { InvoiceLine } from '../../db/tables/invoices';
import {
    applyTextStyle,
    createPdf,
    drawFields,
    drawHeader,
    drawParagraph,
    drawParties,
    drawTable,
    type Pdf,
    type PdfParty,
    type PdfTable
} from '../pdf';
import { groupLinesByRate, sumVatTotals } from './invoice-amounts';
import type { InvoiceContent, InvoiceRecord } from './invoices.repository';

type PrintedInvoice = InvoiceRecord & InvoiceContent;

const WATERMARK = { text: 'BẢN NHÁP', fontSize: 96, angle: -35, opacity: 0.06 };
const DRAFT_NOTICE =
    'Bản nháp do Kho Zin lập theo hàng đã giao, không dùng để kê khai thuế. ' +
    'Chỉ hóa đơn điện tử do bên bán ký số mới có giá trị pháp lý.';
const PAY_METHOD_NAMES: Record<PayMethod, string> = { vietqr: 'Chuyển khoản', cod: 'Tiền mặt/Chuyển khoản' };

function spellAmount(amount: number): string {
    const config = Object.assign(new ReadingConfig(), { unit: ['đồng'] });
    const words = doReadNumber(BigInt(amount), config);
    return `${words.charAt(0).toUpperCase()}${words.slice(1)}.`;
}

/** A unit price before VAT is rarely whole, so it has two decimals. */
function formatUnitPrice(price: number): string {
    const [integerPart, decimals] = price.toFixed(2).split('.');
    return `${formatNumber(Number(integerPart))},${decimals}`;
}

function buildParty(heading: string, { company, taxCode, address }: VatDetails, ...details: string[]): PdfParty {
    return { heading, name: company, details: [`Mã số thuế: ${taxCode}`, `Địa chỉ: ${address}`, ...details] };
}

function buildParties({ seller, buyer }: PrintedInvoice): PdfParty[] {
    const { phone, bankAccount } = seller;
    const contacts = [`Điện thoại: ${formatPhoneNumber(phone)}`];
    if (bankAccount) contacts.push(`Tài khoản: ${bankAccount.accountNumber}, ${bankAccount.bankName}`);
    return [buildParty('Đơn vị bán hàng', seller, ...contacts), buildParty('Đơn vị mua hàng', buyer)];
}

function buildLineTable(lines: InvoiceLine[]): PdfTable {
    return {
        columns: [
            { title: 'STT', weight: 29, align: 'center' },
            { title: 'Tên hàng hóa, dịch vụ', weight: 130 },
            { title: 'ĐVT', weight: 38 },
            { title: 'Số lượng', weight: 43, align: 'right' },
            { title: 'Đơn giá chưa thuế', weight: 76, align: 'right' },
            { title: 'Thành tiền chưa thuế', weight: 82, align: 'right' },
            { title: 'Thuế suất', weight: 35, align: 'right' },
            { title: 'Tiền thuế', weight: 74, align: 'right' }
        ],
        rows: lines.map((line, index) => {
            const { netAmount, vatAmount } = sumVatTotals([line]);
            return [
                String(index + 1),
                // Non-breaking hyphens keep the part number on one line.
                line.partNo ? `${line.name} (${line.partNo.replaceAll('-', '\u2011')})` : line.name,
                line.unit,
                formatNumber(line.qty),
                formatUnitPrice(netAmount / line.qty),
                formatNumber(netAmount),
                `${line.vatRate}%`,
                formatNumber(vatAmount)
            ];
        })
    };
}

function buildRateRow(label: string, lines: InvoiceLine[]): string[] {
    const { netAmount, vatAmount, grossAmount } = sumVatTotals(lines);
    return [label, ...[netAmount, vatAmount, grossAmount].map(formatNumber)];
}

function buildRateTable(lines: InvoiceLine[]): PdfTable {
    return {
        columns: [
            { title: 'Tổng hợp', weight: 1 },
            { title: 'Tiền chưa thuế', weight: 1, align: 'right' },
            { title: 'Tiền thuế GTGT', weight: 1, align: 'right' },
            { title: 'Tiền thanh toán', weight: 1, align: 'right' }
        ],
        rows: groupLinesByRate(lines).map((group) => buildRateRow(`Thuế suất ${group.vatRate}%`, group.lines)),
        totalRow: buildRateRow('Tổng cộng', lines)
    };
}

function buildPaymentFields({
    lines,
    pointsUsed,
    total,
    payMethod
}: PrintedInvoice): { label: string; value: string }[] {
    const { grossAmount } = sumVatTotals(lines);
    const pointsFields = [
        { label: 'Trả bằng điểm Kho Zin', value: formatMoney(pointsUsed) },
        { label: 'Trả bằng tiền', value: formatMoney(total) }
    ];
    return [
        { label: 'Tổng tiền thanh toán', value: formatMoney(grossAmount) },
        { label: 'Số tiền viết bằng chữ', value: spellAmount(grossAmount) },
        ...(pointsUsed > 0 ? pointsFields : []),
        { label: 'Hình thức thanh toán', value: PAY_METHOD_NAMES[payMethod] }
    ];
}

function drawWatermarks(pdf: Pdf): void {
    const { width, height } = pdf.page;
    const { count: pageCount } = pdf.bufferedPageRange();
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
        pdf.switchToPage(pageIndex);
        applyTextStyle(pdf.save(), 'brand')
            .rotate(WATERMARK.angle, { origin: [width / 2, height / 2] })
            .fontSize(WATERMARK.fontSize)
            .fillColor(palette.brand, WATERMARK.opacity)
            .text(WATERMARK.text, 0, (height - WATERMARK.fontSize) / 2, { width, align: 'center' })
            .restore();
    }
}

/** Returns the whole invoice as a PDF that is marked as a draft on every page. */
export function createInvoicePdf(invoice: PrintedInvoice): Promise<Buffer> {
    const reference = `Đơn ${invoice.orderCode} · Đợt ${invoice.batchNumber}`;
    return createPdf(`Hóa đơn GTGT (bản nháp) · ${reference}`, (pdf) => {
        drawHeader(pdf, 'HÓA ĐƠN GIÁ TRỊ GIA TĂNG', `Bản nháp · ${reference} · Ngày ${formatDate(invoice.createdAt)}`);
        drawParties(pdf, buildParties(invoice));
        drawTable(pdf, buildLineTable(invoice.lines));
        drawTable(pdf, buildRateTable(invoice.lines));
        drawFields(pdf, buildPaymentFields(invoice));
        drawParagraph(pdf, DRAFT_NOTICE, 'caption');
        drawWatermarks(pdf);
    });
}
