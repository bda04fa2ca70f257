export const common = {
    appName: 'Kho Zin',
    offlineBanner: 'Đang ngoại tuyến. Tạm dừng đặt hàng và nhắn tin.',
    notificationChannel: 'Đơn hàng và tin nhắn',
    callUnavailable: 'Chưa gọi được từ máy này. Số cần gọi là {{phone}}.',
    tabs: {
        Home: 'Trang chủ',
        ModelLines: 'Sơ đồ',
        Orders: 'Đơn hàng',
        Conversations: 'Tin nhắn',
        Account: 'Tài khoản',
        DealerOrders: 'Đơn hàng',
        DealerPayments: 'Chứng từ',
        DealerStock: 'Kho hàng',
        DealerInbox: 'Tin nhắn',
        DealerStore: 'Cửa hàng',
        PartnerRedeem: 'Nhận phiếu',
        PartnerHistory: 'Lịch sử điểm',
        PartnerAccount: 'Tài khoản'
    },
    errors: {
        offline: 'Không kết nối được với Kho Zin. Hãy kiểm tra mạng rồi thử lại.',
        timeout: 'Máy chủ phản hồi quá lâu. Vui lòng thử lại.',
        invalid_response: 'Không đọc được dữ liệu từ máy chủ. Hãy thử lại hoặc cập nhật ứng dụng.',
        unexpected: 'Đã có lỗi xảy ra. Vui lòng thử lại.'
    },
    screenError: {
        title: 'Màn hình này gặp trục trặc',
        message: 'Giỏ hàng và đơn hàng của bạn vẫn còn nguyên. Hãy thử mở lại.',
        retry: 'Mở lại'
    },
    insecureServer: {
        title: 'Không thể kết nối an toàn',
        message:
            'Bản cài đặt này chưa có địa chỉ máy chủ HTTPS nên Kho Zin không gửi đi dữ liệu nào. Hãy cài bản chính thức mới nhất.'
    },
    files: {
        cameraDenied: 'Kho Zin cần quyền dùng máy ảnh để chụp hình.',
        openSettings: 'Mở cài đặt',
        photoUnreadable: 'Không mở được ảnh. Hãy thử ảnh khác.',
        documentUnreadable: 'Không mở được tệp. Hãy tải tệp về máy rồi chọn lại.'
    },
    time: {
        justNow: 'vừa xong',
        minutesAgo: '{{count}} phút trước',
        hoursAgo: '{{count}} giờ trước',
        yesterday: 'hôm qua',
        daysAgo: '{{count}} ngày trước'
    }
} as const;
