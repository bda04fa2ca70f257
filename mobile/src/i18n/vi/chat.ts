export const chat = {
    title: 'Tin nhắn',
    list: {
        you: 'Bạn',
        draft: 'Nháp: {{text}}',
        failedMessage: 'Có tin nhắn chưa gửi được',
        muted: 'Đã tắt thông báo',
        unreadCount: '{{count}} tin chưa đọc',
        newChat: 'Cuộc trò chuyện mới',
        guestTitle: 'Đăng nhập để hỏi đại lý',
        emptyTitle: 'Chưa có cuộc trò chuyện',
        noMatchTitle: 'Không tìm thấy cuộc trò chuyện',
        noMatchMessage: 'Kiểm tra lại tên hoặc gõ ngắn hơn.'
    },
    stores: { title: 'Hỏi đại lý', search: 'Tìm theo tên cửa hàng', emptyTitle: 'Không tìm thấy đại lý' },
    inbox: {
        search: 'Tìm theo tên khách',
        showAll: 'Xem tất cả',
        filters: { needsReply: 'Cần trả lời', mine: 'Của tôi', all: 'Tất cả' },
        empty: {
            needsReply: { title: 'Đã trả lời hết', message: 'Khi khách nhắn, cuộc trò chuyện sẽ hiện ngay ở đây.' },
            mine: {
                title: 'Bạn chưa phụ trách khách nào',
                message: 'Mở một cuộc trò chuyện và chọn Nhận để đồng nghiệp biết bạn đang trả lời.'
            },
            all: {
                title: 'Chưa có khách nhắn tin',
                message: 'Khách nhắn được từ trang cửa hàng, sản phẩm, sơ đồ và đơn hàng.'
            }
        }
    },
    thread: {
        intro: 'Gửi ảnh món đồ cần thay hoặc đời xe, đại lý sẽ tìm đúng mã cho bạn.',
        online: 'Đang trực tuyến',
        away: 'Chưa trực tuyến',
        openingHours: 'Mở cửa: {{hours}}',
        typing: 'Đang soạn tin…',
        colleagueTyping: '{{name}} đang soạn tin…',
        call: 'Gọi cửa hàng',
        copy: 'Sao chép tin nhắn',
        today: 'Hôm nay',
        yesterday: 'Hôm qua',
        unread: 'Tin nhắn chưa đọc',
        loadOlder: 'Xem tin nhắn cũ hơn',
        scrollToLatest: 'Xuống tin mới nhất'
    },
    delivery: { sending: 'Đang gửi', failed: 'Chưa gửi được', sent: 'Đã gửi', read: 'Đã xem' },
    outbox: { retry: 'Gửi lại', discard: 'Xóa tin nhắn', discardTitle: 'Xóa tin nhắn chưa gửi?' },
    composer: {
        label: 'Tin nhắn',
        placeholder: 'Nhập tin nhắn…',
        send: 'Gửi',
        attach: 'Đính kèm',
        removeCard: 'Bỏ đính kèm',
        tooLong: 'Tin nhắn dài tối đa {{limit}} ký tự. Hãy bớt {{excess}} ký tự.'
    },
    attachments: { camera: 'Chụp ảnh', library: 'Thư viện', product: 'Sản phẩm', order: 'Đơn hàng' },
    quickReplies: {
        inStock: 'Còn hàng không?',
        fits: 'Có vừa xe tôi không?',
        genuine: 'Đúng đồ zin chứ?',
        delivery: 'Khi nào giao?',
        vat: 'Có VAT không?',
        thanks: 'Cảm ơn nhé'
    },
    photo: {
        label: 'Ảnh {{position}}',
        open: 'Phóng to ảnh {{position}}',
        remove: 'Bỏ ảnh {{position}}',
        uploading: 'Đang tải ảnh lên',
        limit: 'Mỗi tin nhắn gửi được tối đa {{count}} ảnh.'
    },
    card: {
        addToCart: 'Thêm vào giỏ',
        inCart: 'Đã thêm {{count}} · Xem giỏ',
        seeAlternatives: 'Xem hàng thay thế',
        openCallout: 'Xem số {{calloutNo}} trên sơ đồ',
        order: 'Đơn {{code}}',
        orderLines: '{{name}} và {{count}} món khác',
        unavailable: 'Nội dung đính kèm không còn nữa.'
    },
    products: {
        title: 'Gửi sản phẩm',
        search: 'Tìm tên hoặc mã phụ tùng',
        emptyTitle: 'Cửa hàng chưa có món này',
        emptyMessage: 'Thử tên gọi khác hoặc vài ký tự đầu của mã.'
    },
    orders: {
        title: 'Gửi đơn hàng',
        emptyTitle: 'Chưa có đơn hàng',
        emptyMessage: 'Các đơn đặt tại cửa hàng này sẽ hiện ở đây.'
    },
    options: {
        open: 'Tùy chọn trò chuyện với {{name}}',
        openingHours: 'Giờ mở cửa',
        viewStore: 'Xem cửa hàng',
        mute: 'Tắt thông báo',
        muteHint: 'Vẫn nhận tin nhắn nhưng không báo',
        needsReplyHint: 'Tắt khi khách không chờ phản hồi'
    },
    block: {
        action: 'Chặn tin nhắn',
        title: 'Chặn {{name}}?',
        message: 'Hai bên sẽ không nhắn được cho nhau đến khi bỏ chặn. Đơn hàng không bị ảnh hưởng.',
        confirm: 'Chặn',
        undo: 'Bỏ chặn',
        byViewer: 'Bạn đã chặn cuộc trò chuyện này.',
        byPeer: 'Bên kia hiện không nhận tin nhắn của bạn.'
    },
    report: {
        title: 'Báo cáo vi phạm',
        disclosure: 'Kho Zin sẽ đọc {{count}} tin nhắn gần nhất để xem xét.',
        submit: 'Gửi báo cáo',
        sent: 'Đã gửi báo cáo. Kho Zin sẽ báo lại kết quả.',
        reasons: {
            spam: 'Tin rác, quảng cáo',
            fraud: 'Có dấu hiệu lừa đảo',
            counterfeit: 'Chào bán hàng giả',
            abuse: 'Lời lẽ xúc phạm'
        }
    },
    assignment: {
        unassigned: 'Chưa ai phụ trách',
        claim: 'Nhận',
        mine: 'Bạn đang phụ trách',
        assignedTo: '{{name}} đang phụ trách',
        handOver: 'Chuyển',
        handOverTitle: 'Chuyển người phụ trách',
        handOverHint: 'Chỉ người phụ trách được báo khi có tin mới.',
        release: 'Trả về hộp thư chung'
    },
    buyer: {
        title: 'Thông tin khách',
        retail: 'Khách mua giá lẻ',
        tier: 'Khách hạng {{tier}}',
        orderCount: 'Số đơn đã đặt',
        deliveredTotal: 'Tiền hàng đã giao',
        bikes: 'Xe của khách',
        noBikes: 'Khách chưa lưu xe nào. Hãy hỏi đời xe trước khi báo mã.',
        diagrams: 'Sơ đồ',
        orders: 'Đơn tại cửa hàng'
    },
    savedReplies: {
        title: 'Trả lời mẫu',
        hint: 'Dùng chung cho cả cửa hàng.',
        add: 'Thêm câu trả lời',
        edit: 'Sửa: {{text}}',
        editTitle: 'Sửa câu trả lời',
        text: 'Nội dung',
        save: 'Lưu',
        delete: 'Xóa',
        deleteTitle: 'Xóa câu trả lời này?',
        deleteMessage: 'Đồng nghiệp của bạn cũng sẽ không dùng được nữa.',
        emptyTitle: 'Chưa có câu trả lời mẫu',
        emptyMessage: 'Lưu những câu hay dùng để trả lời khách nhanh hơn.'
    }
} as const;
