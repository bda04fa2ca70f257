import type { ErrorDefinitions } from '../core';

export const adminErrors = {
    own_account_change: {
        status: 409,
        vi: 'Bạn không thể làm việc này với tài khoản của chính mình.',
        en: 'You cannot do this to your own account.'
    },
    admin_password_protected: {
        status: 409,
        vi: 'Hãy thu hồi quyền quản trị trước khi cấp lại mật khẩu cho tài khoản này.',
        en: 'Revoke admin access before replacing this account’s password.'
    },
    test_mail_failed: {
        status: 422,
        vi: 'Không gửi được thư. Máy chủ thư báo: {{cause}}',
        en: 'The mail was not sent. The mail server said: {{cause}}'
    }
} satisfies ErrorDefinitions;
