import {
    calculateGoodsValue,
    formatDate,
    formatLocation,
    formatMoney,
    formatNumber,
    formatOrderAddress,
    formatPhoneNumber,
    sumAmounts,
    type OrderAddress,
    type StreetLocation
} from '@kho-zin/contract';
import { createPdf, drawFields, drawHeader, drawParties, drawSignatures, drawTable, type PdfTable } from '../pdf';
import { getBatchLines, type BatchRecord, type LineRecord, type OrderRecord } from './order-record';

const BLANK_FIELD = '.'.repeat(60);
const DECLARATION =
    'Bên nhận đã kiểm đếm và nhận đủ số lượng, đúng mã hàng như trên, hàng còn nguyên bao bì. ' +
    'Biên bản được lập thành hai bản, mỗi bên giữ một bản.';

interface HandoverDetails {
    order: OrderRecord;
    batch: BatchRecord;
    recipient: OrderAddress;
    storeLocation: StreetLocation;
    date: Date | string;
}

function buildItemTable(lines: LineRecord[]): PdfTable {
    const unitCount = sumAmounts(lines.map((line) => line.qty));
    return {
        columns: [
            { title: 'STT', weight: 7, align: 'center' },
            { title: 'Mã phụ tùng', weight: 21 },
            { title: 'Tên hàng', weight: 35 },
            { title: 'ĐVT', weight: 8 },
            { title: 'SL', weight: 9, align: 'right' },
            { title: 'Đơn giá', weight: 14, align: 'right' },
            { title: 'Thành tiền (₫)', weight: 18, align: 'right' }
        ],
        rows: lines.map(({ partNo, name, unit, qty, unitPrice }, index) => [
            String(index + 1),
            partNo,
            name,
            unit,
            formatNumber(qty),
            formatNumber(unitPrice),
            formatNumber(qty * unitPrice)
        ]),
        totalRow: ['', 'Tổng cộng', '', '', formatNumber(unitCount), '', formatNumber(calculateGoodsValue(lines))]
    };
}

/** Returns the handover record of a batch as a PDF, filled in and ready to sign. */
export function createHandoverForm({ order, batch, recipient, storeLocation, date }: HandoverDetails): Promise<Buffer> {
    const reference = `Đơn ${order.code} · Đợt ${batch.number}`;
    return createPdf(`Biên bản bàn giao · ${reference}`, (pdf) => {
        drawHeader(pdf, 'BIÊN BẢN BÀN GIAO HÀNG HÓA', `${reference} · Ngày ${formatDate(date)}`);
        drawParties(pdf, [
            {
                heading: 'Bên giao',
                name: order.store.name,
                details: [formatLocation(storeLocation), `Điện thoại: ${formatPhoneNumber(order.store.phone)}`]
            },
            {
                heading: 'Bên nhận',
                name: recipient.name,
                details: [formatOrderAddress(recipient), `Điện thoại: ${formatPhoneNumber(recipient.phone)}`]
            }
        ]);
        drawFields(pdf, [
            { label: 'Đơn vị vận chuyển', value: batch.carrier ?? BLANK_FIELD },
            { label: 'Mã vận đơn', value: batch.trackingNo ?? BLANK_FIELD },
            { label: 'Tiền thu hộ (COD)', value: batch.codAmount > 0 ? formatMoney(batch.codAmount) : 'Không thu tiền' }
        ]);
        drawTable(pdf, buildItemTable(getBatchLines(order, batch)));
        drawSignatures(pdf, DECLARATION, ['Bên giao', 'Người vận chuyển', 'Bên nhận']);
    });
}
