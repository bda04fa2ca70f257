import type { ErrorDefinitions } from '../core';

export const partnerErrors = {
    already_partner_member: {
        status: 409,
        vi: 'Tài khoản này đã thuộc một tiệm đối tác hoặc đang có hồ sơ đối tác.',
        en: 'This account already belongs to a partner or has a partner application.'
    },
    partner_status_conflict: {
        status: 409,
        vi: 'Trạng thái của đối tác vừa thay đổi. Hãy xem lại rồi thử lần nữa.',
        en: "The partner's status has just changed. Review it and try again."
    },
    partner_photo_missing: {
        status: 400,
        vi: 'Có ảnh không còn trên máy chủ. Hãy xóa ảnh đó rồi thêm lại.',
        en: 'A photo is no longer on the server. Remove it and add it again.'
    },
    partner_suspended: {
        status: 403,
        vi: 'Tiệm đang bị tạm ngưng nên chưa nhận được phiếu. Hãy liên hệ Kho Zin.',
        en: 'The shop is suspended and cannot take vouchers. Contact Kho Zin.'
    },
    voucher_unknown: {
        status: 404,
        vi: 'Không có phiếu nào mang mã này. Hãy xem lại từng số hoặc quét mã QR. Số lần nhập còn lại: {{remainingCount}}.',
        en: 'No voucher has this code. Check each digit or scan the QR code. Attempts left: {{remainingCount}}.'
    },
    voucher_qr_invalid: {
        status: 404,
        vi: 'Mã QR này không phải phiếu lắp đặt của Kho Zin. Hãy nhờ khách mở phiếu trong ứng dụng.',
        en: 'This QR code is not a Kho Zin installation voucher. Ask the customer to open the voucher in the app.'
    },
    voucher_entry_locked: {
        status: 429,
        vi: 'Đã nhập sai quá nhiều mã nên việc gõ mã bị khóa đến {{unlockTime}}. Bạn vẫn quét được mã QR của khách.',
        en: "Too many unknown codes: typing is locked until {{unlockTime}}. You can still scan the customer's QR code."
    },
    voucher_already_used: {
        status: 409,
        vi: 'Phiếu này đã được xác nhận lắp đặt trước đó. Mỗi phiếu chỉ dùng được một lần.',
        en: 'This voucher is already used. Each voucher works only once.'
    },
    voucher_void: {
        status: 409,
        vi: 'Phiếu này không còn hiệu lực. Nếu đã được cấp lại, khách sẽ thấy mã mới trong ứng dụng.',
        en: 'This voucher is void. If it was reissued, the customer has the new code in the app.'
    },
    voucher_own: {
        status: 403,
        vi: 'Không thể nhận phiếu của chính bạn hoặc của người trong tiệm. Hãy mang phiếu đến đối tác khác.',
        en: 'You cannot redeem your own voucher or that of someone in your shop. Take it to another partner.'
    },
    voucher_own_store: {
        status: 403,
        vi: 'Phụ tùng này do cửa hàng của bạn hoặc của người trong tiệm bán. Khách cần đến đối tác khác.',
        en: 'This part was sold by your store or that of someone in your shop. The customer needs another partner.'
    },
    daily_redemption_limit: {
        status: 429,
        vi: 'Hôm nay tiệm đã nhận đủ {{maxCount}} phiếu. Phiếu của khách vẫn dùng được vào ngày mai.',
        en: "The shop has reached today's limit of {{maxCount}}. The customer's voucher still works tomorrow."
    },
    redemption_already_reversed: {
        status: 409,
        vi: 'Lượt lắp đặt này đã được thu hồi.',
        en: 'This redemption is already reversed.'
    }
} satisfies ErrorDefinitions;
