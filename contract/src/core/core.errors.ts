import type { ErrorDefinitions } from './error-definition';

export const coreErrors = {
    validation_failed: {
        status: 400,
        vi: 'Thông tin chưa hợp lệ. Vui lòng kiểm tra lại.',
        en: 'Some details are not valid. Please check them.'
    },
    malformed_request: {
        status: 400,
        vi: 'Không đọc được yêu cầu. Vui lòng thử lại.',
        en: 'The request could not be read. Please try again.'
    },
    file_required: { status: 400, vi: 'Vui lòng chọn một tệp.', en: 'Please choose a file.' },
    unauthenticated: { status: 401, vi: 'Vui lòng đăng nhập để tiếp tục.', en: 'Please sign in to continue.' },
    forbidden: {
        status: 403,
        vi: 'Bạn không có quyền thực hiện thao tác này.',
        en: 'You have no permission to do this.'
    },
    https_required: {
        status: 403,
        vi: 'Kho Zin chỉ nhận kết nối bảo mật HTTPS.',
        en: 'Kho Zin accepts only secure HTTPS connections.'
    },
    not_found: { status: 404, vi: 'Không tìm thấy nội dung này.', en: 'We could not find this.' },
    stale_version: {
        status: 409,
        vi: 'Dữ liệu vừa được người khác thay đổi. Hãy xem lại rồi lưu lần nữa.',
        en: 'Someone has just changed this. Review it and save again.'
    },
    idempotency_key_reused: {
        status: 409,
        vi: 'Yêu cầu này đã được gửi với nội dung khác. Vui lòng tải lại.',
        en: 'This request was already sent with different details. Please reload.'
    },
    payload_too_large: { status: 413, vi: 'Nội dung gửi đi quá lớn.', en: 'The request is too large.' },
    file_too_large: {
        status: 413,
        vi: 'Tệp quá lớn. Dung lượng tối đa là {{maxMegabytes}} MB.',
        en: 'The file is too large. The limit is {{maxMegabytes}} MB.'
    },
    image_too_large: {
        status: 413,
        vi: 'Ảnh quá lớn. Kích thước tối đa là {{maxMegapixels}} megapixel.',
        en: 'The image is too large. The limit is {{maxMegapixels}} megapixels.'
    },
    invalid_image: {
        status: 415,
        vi: 'Không đọc được ảnh. Hãy chọn ảnh {{formats}}.',
        en: 'The image could not be read. Choose a {{formats}} image.'
    },
    rate_limited: {
        status: 429,
        vi: 'Bạn thao tác quá nhanh. Vui lòng thử lại sau ít phút.',
        en: 'Too many attempts. Please try again in a few minutes.'
    },
    internal_error: {
        status: 500,
        vi: 'Hệ thống đang gặp sự cố. Vui lòng thử lại.',
        en: 'Something went wrong on our side. Please try again.'
    },
    service_unavailable: {
        status: 503,
        vi: 'Hệ thống tạm thời gián đoạn. Vui lòng thử lại.',
        en: 'The service is briefly unavailable. Please try again.'
    }
} satisfies ErrorDefinitions;
