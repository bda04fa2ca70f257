import type { PayMethod } from '@kho-zin/contract';
import {
    APPROVE,
    ATTACH_HANDOVER,
    CANCEL,
    CLOSE_LAST_LINE,
    CONFIRM,
    DECLINE,
    DELIVER,
    EXPIRE,
    packLines,
    PAY_REFUND,
    rateStore,
    RECORD_CASH,
    RECORD_TRANSFER,
    REJECT,
    RETURN_ORDER,
    RETURN_PARCEL,
    SHIP,
    SIGN_INVOICES,
    uploadReceipt,
    type Step
} from './steps';

export type OrderPlan = [
    ageDays: number,
    /** An account, or an index into `otherBuyers`. */
    buyer: 'retail' | 'c04' | 'c01' | number,
    storeIndex: number,
    payMethod: PayMethod,
    steps: Step[],
    pointsUsed?: number
];

const PAY_WITH_RECEIPT = [uploadReceipt(), APPROVE];
const SHIP_ALL = [packLines(), SHIP];
const DELIVER_FIRST_HALF = [packLines(0.5), SHIP, ATTACH_HANDOVER, DELIVER];
const SHIP_IN_TWO_BATCHES = [...DELIVER_FIRST_HALF, ...SHIP_ALL, ATTACH_HANDOVER];
export const COMPLETE_PREPAID = [RECORD_TRANSFER, ...SHIP_ALL, DELIVER, SIGN_INVOICES];
const COMPLETE_COD = [CONFIRM, ...SHIP_ALL, DELIVER, RECORD_CASH, SIGN_INVOICES];

// The review comments are model-written.
const HISTORY: OrderPlan[] = [
    [130, 'c01', 0, 'vietqr', [...COMPLETE_PREPAID, rateStore(5, 'Đủ mã, đóng thùng theo từng đời xe.')]],
    [110, 'c04', 0, 'cod', [...COMPLETE_COD, rateStore(5, 'Hàng zin, tem đầy đủ.')]],
    [95, 'retail', 0, 'vietqr', [...COMPLETE_PREPAID, rateStore(5, 'Đúng mã, lắp vừa khít.')]],
    [80, 3, 2, 'vietqr', [...COMPLETE_PREPAID, rateStore(5, 'Giá sỉ tốt, xuất hóa đơn nhanh.')]],
    [66, 'c01', 1, 'vietqr', [...COMPLETE_PREPAID, rateStore(4, 'Hàng chuẩn, nhà xe tới trễ một buổi.')]],
    [58, 4, 5, 'cod', [...COMPLETE_COD, rateStore(5, 'Ở xa mà hôm sau đã có hàng.')]],
    [47, 'retail', 1, 'cod', [...COMPLETE_COD, rateStore(5, 'Tư vấn kỹ theo số khung.')], 20_000],
    [40, 'c04', 0, 'vietqr', COMPLETE_PREPAID, 50_000],
    [36, 0, 3, 'vietqr', [...COMPLETE_PREPAID, rateStore(4, 'Hàng mới, hộp hơi móp.')]],
    [33, 1, 4, 'cod', [...COMPLETE_COD, rateStore(5, 'Giao nhanh, gói kỹ.')]],
    [29, 0, 0, 'vietqr', [...COMPLETE_PREPAID, rateStore(5, 'Gara lấy thường xuyên, chưa lần nào sai mã.')]],
    [27, 2, 0, 'cod', [...COMPLETE_COD, rateStore(4, '')]],
    [25, 'retail', 0, 'vietqr', [...COMPLETE_PREPAID, RETURN_ORDER, PAY_REFUND]],
    [23, 5, 1, 'cod', [...COMPLETE_COD, rateStore(5, 'Có phiếu lắp miễn phí, rất tiện.')]],
    [21, 'c01', 0, 'vietqr', [RECORD_TRANSFER, ...SHIP_IN_TWO_BATCHES, DELIVER, SIGN_INVOICES], 200_000],
    [19, 'c04', 1, 'cod', COMPLETE_COD],
    [18, 'retail', 2, 'vietqr', [EXPIRE]],
    [17, 1, 0, 'cod', [...COMPLETE_COD, rateStore(5, 'Đặt sáng, chiều có hàng cho khách.')]],
    [15, 5, 2, 'cod', [...COMPLETE_COD, rateStore(4, 'Đúng hàng chính hãng.')]],
    [14, 3, 0, 'vietqr', COMPLETE_PREPAID],
    [13, 4, 1, 'cod', [DECLINE]],
    [12, 'c04', 0, 'vietqr', [RECORD_TRANSFER, CLOSE_LAST_LINE, PAY_REFUND, ...SHIP_ALL, DELIVER, SIGN_INVOICES]],
    [11, 'retail', 1, 'vietqr', [CANCEL], 30_000],
    [10, 0, 1, 'vietqr', [...COMPLETE_PREPAID, rateStore(5, 'Đồ xe ga rất đầy đủ.')]],
    [9, 2, 0, 'vietqr', [EXPIRE]],
    [8, 4, 0, 'vietqr', [...COMPLETE_PREPAID, rateStore(5, 'Trả lời tin nhắn nhanh.')]],
    [7, 'c04', 0, 'cod', COMPLETE_COD, 40_000],
    [6, 'retail', 0, 'vietqr', [...PAY_WITH_RECEIPT, ...SHIP_ALL, DELIVER], 10_000],
    [5, 'c01', 1, 'vietqr', COMPLETE_PREPAID],
    [4, 0, 0, 'vietqr', COMPLETE_PREPAID],
    [1.05, 3, 0, 'vietqr', COMPLETE_PREPAID]
];

const IN_PROGRESS: OrderPlan[] = [
    [4.1, 2, 0, 'cod', [CONFIRM, ...SHIP_ALL, RETURN_PARCEL]],
    [3.1, 1, 0, 'cod', [CONFIRM, ...SHIP_ALL, DELIVER]],
    [3, 5, 3, 'cod', []],
    [2.9, 'c01', 0, 'vietqr', [RECORD_TRANSFER, ...DELIVER_FIRST_HALF]],
    [2.2, 4, 1, 'cod', [CONFIRM, ...SHIP_ALL, DELIVER]],
    [2.1, 'c04', 0, 'cod', [CONFIRM, ...SHIP_IN_TWO_BATCHES]],
    [2, 'retail', 0, 'vietqr', [...PAY_WITH_RECEIPT, ...SHIP_IN_TWO_BATCHES], 20_000],
    [1.9, 5, 0, 'vietqr', [EXPIRE, ...PAY_WITH_RECEIPT]],
    [1.2, 'c04', 1, 'vietqr', [RECORD_TRANSFER, DECLINE]],
    [1.1, 'c01', 1, 'vietqr', [RECORD_TRANSFER, ...SHIP_ALL]],
    [1, 0, 0, 'cod', [CONFIRM, ...SHIP_ALL]],
    [0.95, 2, 1, 'cod', [CONFIRM, ...SHIP_ALL]],
    [0.9, 4, 0, 'vietqr', [RECORD_TRANSFER, ...SHIP_ALL]],
    [0.25, 'c04', 0, 'vietqr', [uploadReceipt(0.5), APPROVE]],
    [0.22, 2, 0, 'vietqr', [uploadReceipt(), REJECT]],
    [0.2, 3, 0, 'vietqr', [RECORD_TRANSFER, packLines(0.5)]],
    [0.18, 'retail', 1, 'cod', [CONFIRM]],
    [0.15, 'c01', 0, 'vietqr', [uploadReceipt()]],
    [0.12, 1, 1, 'vietqr', []],
    [0.1, 'c04', 1, 'cod', []],
    [0.08, 'retail', 1, 'vietqr', [uploadReceipt()]],
    [0.06, 'c01', 4, 'vietqr', []],
    [0.045, 1, 0, 'vietqr', [RECORD_TRANSFER]],
    [0.03, 'retail', 0, 'vietqr', []],
    [0.0125, 2, 0, 'cod', []],
    [0.004, 0, 0, 'vietqr', [uploadReceipt()]]
];

export const ORDER_PLANS = [...HISTORY, ...IN_PROGRESS];
