import type { ErrorDefinitions } from '../core';

export const authErrors = {
    invalid_credentials: {
        status: 401,
        vi: 'Số điện thoại, e-mail hoặc mật khẩu chưa đúng.',
        en: 'The phone, e-mail or password is not right.'
    },
    invalid_refresh_token: {
        status: 401,
        vi: 'Phiên đăng nhập đã kết thúc. Vui lòng đăng nhập lại.',
        en: 'Your session has ended. Please sign in again.'
    },
    account_suspended: {
        status: 403,
        vi: 'Tài khoản đang bị tạm khóa. Vui lòng gọi tổng đài để được hỗ trợ.',
        en: 'This account is suspended. Please call the hotline.'
    },
    incorrect_password: { status: 400, vi: 'Mật khẩu hiện tại chưa đúng.', en: 'The current password is not right.' },
    invalid_verification_code: {
        status: 400,
        vi: 'Mã xác nhận chưa đúng hoặc đã hết hạn.',
        en: 'The code is wrong or has expired.'
    },
    login_taken: {
        status: 409,
        vi: 'Số điện thoại hoặc e-mail này đã có tài khoản.',
        en: 'This phone or e-mail already has an account.'
    }
} satisfies ErrorDefinitions;
