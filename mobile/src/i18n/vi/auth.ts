export const auth = {
    tagline: 'Phụ tùng xe máy chính hãng',
    close: 'Đóng',
    back: 'Quay lại',
    fields: {
        login: 'Số điện thoại hoặc e-mail',
        password: 'Mật khẩu',
        newPassword: 'Mật khẩu mới',
        passwordHint: 'Ít nhất 8 ký tự',
        displayName: 'Tên của bạn hoặc tên tiệm',
        code: 'Mã xác nhận'
    },
    benefits: {
        tierPrices: 'Giá sỉ theo hạng',
        installation: 'Lắp đặt miễn phí',
        delivery: 'Giao toàn quốc'
    },
    prompt: {
        title: 'Đăng nhập để tiếp tục',
        message: 'Đặt hàng, theo dõi đơn và nhắn tin với cửa hàng bằng tài khoản Kho Zin.'
    },
    signIn: {
        title: 'Đăng nhập',
        subtitle: 'Để đặt hàng, dùng điểm và xem giá theo hạng của bạn.',
        expired: 'Phiên đăng nhập đã kết thúc. Đăng nhập lại để tiếp tục việc đang làm.',
        submit: 'Đăng nhập',
        forgotPassword: 'Quên mật khẩu?',
        register: 'Tạo tài khoản miễn phí'
    },
    register: {
        title: 'Tạo tài khoản',
        subtitle: 'Miễn phí, không quảng cáo. Chỉ cần số điện thoại hoặc e-mail.',
        submit: 'Tạo tài khoản',
        consent: 'Khi tạo tài khoản, bạn đồng ý với',
        terms: 'Điều khoản',
        privacy: 'Quyền riêng tư',
        signIn: 'Đã có tài khoản? Đăng nhập',
        welcome: 'Chào mừng bạn đến với Kho Zin!'
    },
    forgotPassword: {
        title: 'Quên mật khẩu',
        subtitle: 'Nhập số điện thoại hoặc e-mail của tài khoản để nhận mã xác nhận.',
        submit: 'Gửi mã xác nhận',
        smsUnavailable: 'Chưa gửi được mã qua tin nhắn',
        useHotline: 'Hãy nhập e-mail của tài khoản, hoặc gọi tổng đài để được đặt lại mật khẩu.',
        useEmail: 'Hãy nhập e-mail của tài khoản để nhận mã.',
        callHotline: 'Gọi tổng đài {{phone}}'
    },
    resetPassword: {
        title: 'Đặt mật khẩu mới',
        subtitle: 'Nếu {{login}} có tài khoản, mã 6 số đã được gửi tới đó và dùng được trong {{minutes}} phút.',
        submit: 'Lưu và đăng nhập',
        resend: 'Gửi lại mã',
        resendCountdown: 'Gửi lại mã sau {{seconds}} giây',
        resent: 'Đã gửi mã mới.',
        success: 'Đã đổi mật khẩu.'
    }
} as const;
