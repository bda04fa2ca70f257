import {
    formatDate,
    MAX_ACCOUNTING_EXPORT_ROWS,
    ORDER_STATUS_LABELS,
    PAY_METHOD_LABELS,
    PROOF_KIND_LABELS,
    type AccountingExportQuery
} from '@kho-zin/contract';
import type { Context } from '../../context';
import { AppError } from '../../errors';
import type { FileContent } from '../files';
import { createXlsxFile, type XlsxColumn } from '../spreadsheets';
import {
    exceedsRowLimit,
    iterateDeliveredLines,
    iteratePayments,
    iteratePlacedOrders,
    type DeliveredLineRow,
    type OrderReference,
    type OrderRow,
    type PaymentRow
} from './accounting.repository';

const REFERENCE_COLUMNS: XlsxColumn<OrderReference>[] = [
    { header: 'Mã đơn', width: 20, getValue: (row) => row.code },
    { header: 'Cửa hàng', width: 28, getValue: (row) => row.storeName },
    { header: 'Khách hàng', width: 28, getValue: (row) => row.buyerName }
];

const ORDER_COLUMNS: XlsxColumn<OrderRow>[] = [
    { header: 'Ngày đặt', getValue: (order) => formatDate(order.createdAt) },
    ...REFERENCE_COLUMNS,
    { header: 'Trạng thái', getValue: (order) => ORDER_STATUS_LABELS[order.status].vi },
    { header: 'Thanh toán', getValue: (order) => PAY_METHOD_LABELS[order.payMethod].vi },
    { header: 'Tiền hàng', format: 'number', getValue: (order) => order.subtotal },
    { header: 'Phí giao', format: 'number', getValue: (order) => order.shippingFee },
    { header: 'Điểm đã dùng', format: 'number', getValue: (order) => order.pointsUsed },
    { header: 'Tổng cộng', format: 'number', getValue: (order) => order.total },
    { header: 'Đã thu', format: 'number', getValue: (order) => order.cashAccepted },
    { header: 'Đã hoàn', format: 'number', getValue: (order) => order.cashRefunded },
    { header: 'Còn phải thu', format: 'number', getValue: (order) => Math.max(order.due, 0) },
    { header: 'Còn phải hoàn', format: 'number', getValue: (order) => Math.max(-order.due, 0) },
    { header: 'Ngày giao xong', getValue: (order) => order.deliveredAt && formatDate(order.deliveredAt) },
    { header: 'MST người mua', getValue: (order) => order.vat?.taxCode },
    { header: 'Đơn vị mua', width: 36, getValue: (order) => order.vat?.company }
];

const DELIVERED_LINE_COLUMNS: XlsxColumn<DeliveredLineRow>[] = [
    { header: 'Ngày giao xong', getValue: (line) => line.deliveredAt && formatDate(line.deliveredAt) },
    ...REFERENCE_COLUMNS,
    { header: 'Mã phụ tùng', width: 20, getValue: (line) => line.partNo },
    { header: 'Tên hàng', width: 40, getValue: (line) => line.name },
    { header: 'Đơn vị', width: 10, getValue: (line) => line.unit },
    { header: 'Số lượng', format: 'number', width: 10, getValue: (line) => line.deliveredQty },
    { header: 'Đơn giá gồm VAT', format: 'number', width: 18, getValue: (line) => line.unitPrice },
    { header: 'Thành tiền', format: 'number', getValue: (line) => line.unitPrice * line.deliveredQty },
    { header: 'VAT (%)', format: 'number', width: 10, getValue: (line) => line.vatRate }
];

function getPaymentLabel({ type }: PaymentRow): string {
    if (type === 'refund_paid') return 'Hoàn tiền';
    return PROOF_KIND_LABELS[type === 'cash_recorded' ? 'cash' : 'transfer'].vi;
}

const PAYMENT_COLUMNS: XlsxColumn<PaymentRow>[] = [
    { header: 'Ngày ghi nhận', getValue: (payment) => formatDate(payment.createdAt) },
    ...REFERENCE_COLUMNS,
    { header: 'Loại', getValue: getPaymentLabel },
    { header: 'Thu', format: 'number', getValue: ({ type, amount }) => (type === 'refund_paid' ? null : amount) },
    { header: 'Hoàn', format: 'number', getValue: ({ type, amount }) => (type === 'refund_paid' ? amount : null) },
    { header: 'Ghi chú', width: 40, getValue: (payment) => payment.note }
];

/** Each sheet is filtered by its own date: placement, delivery, or the recording of the payment. */
export async function exportAccounting({ db }: Context, scope: AccountingExportQuery): Promise<FileContent> {
    const maxRows = MAX_ACCOUNTING_EXPORT_ROWS;
    if (await exceedsRowLimit(db, scope, maxRows)) {
        throw new AppError(
            'accounting_export_too_large',
            `A sheet for ${scope.from} to ${scope.to} exceeds ${maxRows} rows.`,
            { maxRows }
        );
    }
    return createXlsxFile(
        `ke-toan_${scope.from}_${scope.to}.xlsx`,
        { name: 'Đơn hàng', columns: ORDER_COLUMNS, rows: iteratePlacedOrders(db, scope) },
        { name: 'Hàng đã giao', columns: DELIVERED_LINE_COLUMNS, rows: iterateDeliveredLines(db, scope) },
        { name: 'Thu và hoàn tiền', columns: PAYMENT_COLUMNS, rows: iteratePayments(db, scope) }
    );
}
