import type { ErrorDefinitions } from '../core';

export const storeErrors = {
    already_store_member: {
        status: 409,
        vi: 'Tài khoản này đã thuộc một cửa hàng hoặc đang có hồ sơ mở cửa hàng.',
        en: 'This account already belongs to a store or has a store application.'
    },
    store_status_conflict: {
        status: 409,
        vi: 'Trạng thái của cửa hàng vừa thay đổi. Hãy xem lại rồi thử lần nữa.',
        en: "The store's status has just changed. Review it and try again."
    },
    store_owner_not_found: {
        status: 400,
        vi: 'Chưa có tài khoản nào đăng nhập bằng số điện thoại hoặc e-mail này.',
        en: 'No account signs in with this phone number or e-mail address.'
    },
    team_owner_unavailable: {
        status: 409,
        vi: 'Tài khoản đang bị khóa hoặc chờ xóa nên không thể làm chủ cửa hàng.',
        en: 'An account that is suspended or due for deletion cannot be an owner.'
    },
    team_needs_owner: {
        status: 409,
        vi: 'Cửa hàng cần ít nhất một chủ. Hãy trao quyền chủ cho một thành viên khác trước.',
        en: 'The shop needs at least one owner. Make another member an owner first.'
    },
    team_full: {
        status: 409,
        vi: 'Cửa hàng đã đủ {{maxCount}} thành viên.',
        en: 'The shop already has {{maxCount}} members.'
    },
    invitation_invalid: {
        status: 400,
        vi: 'Mã mời không đúng, đã được dùng hoặc đã hết hạn.',
        en: 'The invitation code is wrong, used or expired.'
    },
    too_many_invitations: {
        status: 409,
        vi: 'Đang có {{maxCount}} mã mời chưa dùng. Hãy thu hồi bớt trước khi tạo mã mới.',
        en: 'There are {{maxCount}} unused codes. Revoke one before creating another.'
    },
    bank_not_supported: {
        status: 400,
        vi: 'Ngân hàng này chưa nhận chuyển khoản VietQR. Hãy chọn trong danh sách.',
        en: 'This bank does not take VietQR transfers. Choose one from the list.'
    },
    bank_account_unchanged: {
        status: 409,
        vi: 'Đây là tài khoản cửa hàng đang dùng.',
        en: 'The store already uses this account.'
    },
    bank_change_closed: {
        status: 409,
        vi: 'Yêu cầu này đã được xử lý hoặc đã được rút lại.',
        en: 'This request has already been decided or withdrawn.'
    }
} satisfies ErrorDefinitions;
