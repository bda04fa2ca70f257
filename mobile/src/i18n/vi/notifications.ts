export const notifications = {
    title: 'Thông báo',
    open: 'Xem',
    unread: 'Chưa đọc',
    unreadCount: '{{count}} thông báo chưa đọc',
    manyUnread: 'Hơn 99 thông báo chưa đọc',
    markAllRead: 'Đọc tất cả',
    empty: {
        title: 'Chưa có thông báo',
        message: 'Tin về đơn hàng, tin nhắn và phiếu lắp đặt của bạn sẽ hiện ở đây.',
        action: 'Tìm phụ tùng'
    },
    settings: {
        title: 'Cài đặt thông báo',
        alerts: 'Báo trên điện thoại',
        alertsHint: 'Loại đã tắt vẫn được lưu trong mục Thông báo.',
        mail: 'Qua e-mail',
        orderMail: 'Thư báo đơn hàng',
        mailAddress: 'Gửi tới {{email}}',
        mailUnverified: 'Thêm và xác minh e-mail để nhận thư.',
        verifyEmail: 'Xác minh e-mail',
        system: 'Cài đặt của điện thoại',
        systemHint: 'Quyền hiện thông báo, âm thanh và rung'
    },
    kinds: {
        order: { title: 'Đơn hàng', description: 'Thanh toán, xác nhận và từng đợt giao' },
        chat: { title: 'Tin nhắn', description: 'Tin mới trong các cuộc trò chuyện' },
        voucher: { title: 'Phiếu lắp đặt', description: 'Khi phiếu được cấp hoặc sử dụng' },
        account: { title: 'Tài khoản', description: 'Hạng giá, điểm và hồ sơ đăng ký' },
        store: { title: 'Cửa hàng của tôi', description: 'Đơn mới và chứng từ chờ duyệt' }
    }
} as const;
