import type { ErrorDefinitions } from '../core';

export const orderErrors = {
    cart_changed: {
        status: 409,
        vi: 'Giá, phí giao hoặc tồn kho vừa thay đổi. Vui lòng xem lại giỏ hàng.',
        en: 'A price, fee or stock level has just changed. Please review your cart.'
    },
    points_exceed_subtotal: {
        status: 400,
        vi: 'Chỉ dùng được tối đa {{subtotal}} điểm. Điểm không trừ vào phí giao hàng.',
        en: 'You can use at most {{subtotal}} points. Points do not pay for shipping.'
    },
    order_too_large: {
        status: 400,
        vi: 'Giá trị mỗi lần đặt tối đa là {{maxAmount}} ₫. Vui lòng chia nhỏ đơn.',
        en: 'One checkout is limited to {{maxAmount}} ₫. Please split the order.'
    },
    own_store_order: {
        status: 403,
        vi: 'Bạn không thể đặt hàng từ cửa hàng của chính mình.',
        en: 'You cannot order from your own store.'
    },
    ordering_blocked_by_deletion: {
        status: 403,
        vi: 'Tài khoản đang chờ xóa. Hãy hủy yêu cầu xóa để tiếp tục đặt hàng.',
        en: 'Your account is due for deletion. Cancel the request to order again.'
    },
    vietqr_unavailable: {
        status: 409,
        vi: '{{storeName}} hiện chỉ nhận thanh toán khi giao hàng (COD).',
        en: '{{storeName}} takes cash on delivery only.'
    },
    order_state_conflict: {
        status: 409,
        vi: 'Đơn hàng đã thay đổi nên không thể thực hiện thao tác này. Vui lòng xem lại.',
        en: 'The order has changed, so this is no longer possible. Please review it.'
    },
    accounting_export_too_large: {
        status: 413,
        vi: 'Khoảng ngày này có hơn {{maxRows}} dòng. Hãy chọn khoảng ngắn hơn hoặc một cửa hàng.',
        en: 'This period has over {{maxRows}} rows. Choose a shorter period or one store.'
    },
    refund_exceeds_owed: {
        status: 409,
        vi: 'Đơn này chỉ còn phải hoàn {{refundOwed}} ₫.',
        en: 'Only {{refundOwed}} ₫ is owed on this order.'
    },
    quantity_exceeds_remaining: {
        status: 409,
        vi: 'Mã {{sku}} chỉ còn {{remainingQty}} chưa xếp vào đợt giao.',
        en: 'Only {{remainingQty}} of {{sku}} are not in a batch yet.'
    },
    tracking_required: {
        status: 400,
        vi: 'Nhập đơn vị vận chuyển và mã vận đơn trước khi gửi hàng.',
        en: 'Enter the carrier and tracking number before shipping.'
    },
    invalid_document: {
        status: 415,
        vi: 'Không đọc được tệp. Hãy chọn tệp PDF không đặt mật khẩu, hoặc ảnh JPEG, PNG.',
        en: 'The file could not be read. Choose a PDF without a password, or a JPEG or PNG photo.'
    },
    document_too_long: {
        status: 413,
        vi: 'Tệp có {{pageCount}} trang, vượt giới hạn {{maxPages}} trang.',
        en: 'The file has {{pageCount}} pages. The limit is {{maxPages}}.'
    },
    document_too_complex: {
        status: 413,
        vi: 'Tệp PDF quá nặng để hiển thị. Hãy lưu lại ở độ phân giải thấp hơn hoặc gửi ảnh chụp.',
        en: 'The PDF is too heavy to display. Save it at a lower resolution or send a photo.'
    },
    review_state_conflict: {
        status: 409,
        vi: 'Đánh giá này đã được báo cáo hoặc xử lý trước đó.',
        en: 'This review has already been reported or moderated.'
    }
} satisfies ErrorDefinitions;
