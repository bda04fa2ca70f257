import type { LocalizedText } from '../core';

/** Common reasons that dealer mode and the panel offer; the buyer reads the one that is sent. */
export const ORDER_REASON_PRESETS = {
    decline: [
        { vi: 'Hết hàng', en: 'Out of stock' },
        { vi: 'Không liên lạc được với khách', en: 'Could not reach the buyer' },
        { vi: 'Khách yêu cầu hủy', en: 'The buyer asked to cancel' }
    ],
    closeUnits: [
        { vi: 'Hết hàng', en: 'Out of stock' },
        { vi: 'Hàng bị lỗi', en: 'Faulty goods' },
        { vi: 'Khách không lấy nữa', en: 'No longer needed' }
    ],
    rejectProof: [
        { vi: 'Chưa thấy tiền về tài khoản', en: 'The money has not arrived' },
        { vi: 'Ảnh mờ, không đọc được', en: 'The photo is unreadable' },
        { vi: 'Ảnh của giao dịch khác', en: 'The photo shows another transfer' }
    ],
    returnBatch: [
        { vi: 'Khách từ chối nhận', en: 'The buyer refused the parcel' },
        { vi: 'Sai địa chỉ', en: 'Wrong address' },
        { vi: 'Hàng hư hỏng khi vận chuyển', en: 'Damaged in transit' }
    ]
} satisfies Record<string, LocalizedText[]>;
