import { formatDate, ORDER_STATUS_LABELS, PAY_METHOD_LABELS, type Tier } from '@kho-zin/contract';
import type { XlsxColumn } from '../spreadsheets';
import type { ExportedLine, ExportedOrder, PriceListRow } from './exports.repository';

export function listPriceListColumns(tier: Tier): XlsxColumn<PriceListRow>[] {
    const tierColumns: XlsxColumn<PriceListRow>[] =
        tier === 'RETAIL' ? [] : [{ header: `Giá hạng ${tier}`, getValue: (row) => row.price, format: 'number' }];
    return [
        { header: 'Mã hàng', getValue: (row) => row.sku, width: 24 },
        { header: 'Mã phụ tùng', getValue: (row) => row.partNo, width: 20 },
        { header: 'Tên hàng', getValue: (row) => row.name, width: 46 },
        { header: 'Hãng', getValue: (row) => row.brand },
        { header: 'Cửa hàng', getValue: (row) => row.storeName, width: 28 },
        { header: 'ĐVT', getValue: (row) => row.unit, width: 8 },
        { header: 'Giá lẻ', getValue: (row) => row.retailPrice, format: 'number' },
        ...tierColumns,
        { header: 'Đã gồm VAT (%)', getValue: (row) => row.vatRate, format: 'number' },
        { header: 'Tồn kho', getValue: (row) => row.stock, format: 'number' }
    ];
}

const ORDER_REFERENCE_COLUMNS: XlsxColumn<ExportedOrder | ExportedLine>[] = [
    { header: 'Mã đơn', getValue: (row) => row.code, width: 20 },
    { header: 'Ngày đặt', getValue: (row) => formatDate(row.createdAt), width: 12 },
    { header: 'Cửa hàng', getValue: (row) => row.storeName, width: 28 },
    { header: 'Trạng thái', getValue: (row) => ORDER_STATUS_LABELS[row.status].vi }
];

export const ORDER_COLUMNS: XlsxColumn<ExportedOrder>[] = [
    ...ORDER_REFERENCE_COLUMNS,
    { header: 'Ngày giao', getValue: (order) => order.deliveredAt && formatDate(order.deliveredAt), width: 12 },
    { header: 'Thanh toán', getValue: (order) => PAY_METHOD_LABELS[order.payMethod].vi, width: 12 },
    { header: 'Tiền hàng', getValue: (order) => order.subtotal, format: 'number' },
    { header: 'Phí giao', getValue: (order) => order.shippingFee, format: 'number' },
    { header: 'Điểm đã dùng', getValue: (order) => order.pointsUsed, format: 'number' },
    { header: 'Tổng cộng', getValue: (order) => order.total, format: 'number' },
    { header: 'Còn phải trả', getValue: (order) => order.due, format: 'number' },
    { header: 'Số hóa đơn', getValue: (order) => order.invoiceNumbers, width: 24 },
    { header: 'Ghi chú', getValue: (order) => order.note, width: 40 }
];

export const LINE_COLUMNS: XlsxColumn<ExportedLine>[] = [
    ...ORDER_REFERENCE_COLUMNS,
    { header: 'Mã phụ tùng', getValue: (line) => line.partNo, width: 20 },
    { header: 'Tên hàng', getValue: (line) => line.name, width: 46 },
    { header: 'ĐVT', getValue: (line) => line.unit, width: 8 },
    { header: 'Số lượng đặt', getValue: (line) => line.qty, format: 'number' },
    { header: 'Đã giao', getValue: (line) => line.deliveredQty, format: 'number' },
    { header: 'Không giao', getValue: (line) => line.closedQty, format: 'number' },
    { header: 'Đơn giá', getValue: (line) => line.unitPrice, format: 'number' },
    { header: 'Thành tiền', getValue: (line) => (line.qty - line.closedQty) * line.unitPrice, format: 'number' },
    { header: 'Đã gồm VAT (%)', getValue: (line) => line.vatRate, format: 'number' }
];
