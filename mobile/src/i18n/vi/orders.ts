export const orders = {
    lineCount: '{{count}} mã hàng',
    showAllLines: 'Xem tất cả {{count}} mã hàng',
    amounts: {
        subtotal: 'Tiền hàng',
        shippingFee: 'Phí giao hàng',
        free: 'Miễn phí',
        pointsUsed: 'Dùng {{points}} điểm',
        pointsRefunded: 'Dùng {{points}} điểm (đã hoàn)',
        total: 'Tổng cộng',
        paid: 'Đã thanh toán',
        refunded: 'Đã hoàn lại',
        due: 'Còn phải trả',
        refundOwed: 'Cửa hàng cần hoàn'
    },
    paymentSummary: {
        paid: 'Đã thanh toán {{amount}}',
        paidWithPoints: 'Đã trả bằng điểm',
        inReview: 'Chờ duyệt {{amount}}',
        vietqr: 'Cần chuyển {{amount}}',
        cod: 'COD {{amount}}',
        refundOwed: 'Chờ hoàn {{amount}}',
        refunded: 'Đã hoàn {{amount}}'
    },
    lines: {
        title: 'Phụ tùng trong đơn',
        closed: 'Không cung cấp được {{quantity}} {{unit}}',
        delivered: 'Đã giao {{delivered}}/{{ordered}}'
    },
    batch: {
        title: 'Đợt {{number}}',
        titleWithCount: 'Đợt {{number}}/{{lastNumber}}',
        trackingNo: 'Mã vận đơn',
        trackingName: 'mã vận đơn đợt {{number}}',
        carrier: 'Đơn vị vận chuyển',
        handover: 'Biên bản bàn giao',
        handoverTitle: 'Biên bản bàn giao đợt {{number}}',
        codAmount: 'Tiền thu hộ (COD)',
        codCollected: 'Đã thu COD'
    },
    payments: {
        title: 'Thanh toán',
        photo: 'Ảnh chuyển khoản',
        openPhoto: 'Xem ảnh chuyển khoản',
        claimed: 'Số tiền đã khai: {{amount}}'
    },
    reason: 'Lý do: {{reason}}',
    delivery: {
        title: 'Thông tin nhận hàng',
        erased: 'Thông tin người nhận đã được xóa cùng tài khoản.',
        note: 'Lời nhắn cho cửa hàng',
        vat: 'Hóa đơn VAT · MST {{taxCode}}'
    },
    timeline: {
        title: 'Hành trình đơn hàng',
        details: 'Chi tiết',
        confirmation: 'Cửa hàng xác nhận',
        preparing: 'Đang soạn hàng',
        payBefore: 'Hạn chuyển khoản {{time}}',
        shippedAt: 'Đợt {{number}} gửi lúc {{time}}',
        whenReceived: 'Khi nhận đủ hàng'
    },
    document: {
        share: 'Chia sẻ tệp',
        pageCount: '{{count}} trang',
        page: 'Trang {{number}}'
    },
    cart: {
        title: 'Giỏ hàng',
        emptyTitle: 'Giỏ hàng đang trống',
        emptyMessage: 'Tìm theo tên, mã phụ tùng hoặc chọn ngay trên sơ đồ xe.',
        search: 'Tìm phụ tùng',
        diagrams: 'Xem sơ đồ xe',
        selectStore: 'Đặt hàng của {{name}}',
        remove: 'Xóa {{name}} khỏi giỏ',
        clear: 'Xóa cả giỏ hàng',
        clearTitle: 'Xóa cả giỏ hàng?',
        clearConfirm: 'Xóa hết',
        removed: 'Đã xóa {{count}} mã hàng khỏi giỏ',
        undo: 'Hoàn tác',
        alternatives: 'Tìm hàng thay thế',
        ownStore: 'Bạn không thể đặt hàng từ cửa hàng của mình.',
        freeShippingGap: 'Mua thêm {{amount}} để được miễn phí giao',
        freeShipping: 'Đơn này được miễn phí giao',
        saving: 'Tiết kiệm {{amount}} so với giá lẻ',
        subtotal: 'Tạm tính · {{count}} mã',
        checkOut: 'Mua hàng'
    },
    changes: {
        title: 'Giỏ hàng vừa thay đổi',
        soldOut: '{{name}} đã hết hàng.',
        restocked: '{{name}} đã có hàng lại.',
        reduced: '{{name}}: số lượng giảm từ {{previous}} còn {{current}} theo tồn kho.',
        repriced: '{{name}}: giá đổi từ {{previous}} thành {{current}}.',
        more: 'Và {{count}} thay đổi khác.',
        fee: 'Cửa hàng vừa đổi phí giao hàng.',
        dismiss: 'Đã hiểu',
        notPlaced: 'Đơn chưa được đặt. Bạn vẫn muốn đặt chứ?',
        newTotal: 'Tổng mới',
        accept: 'Đặt hàng với tổng mới'
    },
    checkout: {
        title: 'Đặt hàng',
        address: 'Địa chỉ nhận hàng',
        savedAddresses: 'Địa chỉ đã lưu',
        addAddress: 'Thêm địa chỉ mới',
        fee: 'Phí giao {{amount}}',
        freeShipping: 'Miễn phí giao',
        feeUnknown: 'Tính theo địa chỉ',
        installation: 'Tặng phiếu lắp đặt miễn phí',
        vat: 'Xuất hóa đơn VAT',
        vatOff: 'Bật để nhập mã số thuế',
        vatOn: 'Thông tin được lưu cho lần sau',
        points: 'Dùng điểm',
        pointsBalance: 'Có {{points}} điểm',
        maxPoints: 'Tối đa',
        pointsCapped: 'Dùng được tối đa {{points}} điểm. Điểm không trừ vào phí giao hàng.',
        payMethod: 'Cách thanh toán',
        vietqr: 'Chuyển khoản',
        cod: 'Trả khi nhận hàng',
        codOnly: '{{names}} hiện chỉ nhận COD.',
        codOnlyHint: 'Muốn chuyển khoản cho cửa hàng khác, hãy đặt riêng từ giỏ hàng.',
        notePlaceholder: 'Không bắt buộc. Ví dụ: gọi trước khi giao',
        totalOfOrders: 'Tổng cộng · {{count}} đơn',
        totalBeforeShipping: 'Chưa gồm phí giao',
        place: 'Đặt hàng',
        placed: 'Đã đặt {{count}} đơn hàng',
        emptyTitle: 'Không còn món nào để đặt',
        emptyMessage: 'Hãy xem lại giỏ và chọn những món còn hàng.',
        deletionPending: 'Tài khoản đang chờ xóa nên chưa đặt hàng được.',
        reviewDeletion: 'Xem yêu cầu xóa',
        backToCart: 'Về giỏ hàng'
    },
    attempt: {
        title: 'Chưa rõ đơn đã được đặt chưa',
        message:
            'Kho Zin chưa nhận được kết quả của lần đặt {{amount}}. Hãy gửi lại: nếu đơn đã có, bạn sẽ không bị đặt trùng.',
        resend: 'Gửi lại',
        discard: 'Không gửi lại',
        discardTitle: 'Không gửi lại lần đặt này?',
        discardMessage: 'Đơn có thể đã được tạo. Hãy xem mục Đơn hàng trước khi đặt lại để tránh đặt trùng.',
        keep: 'Quay lại'
    },
    payment: {
        title: 'Thanh toán',
        position: 'Đơn {{position}}/{{total}}',
        goodsAndShipping: 'Tiền hàng và phí giao',
        due: 'Cần chuyển',
        qrCode: 'Mã VietQR',
        scanHint: 'Mở ứng dụng ngân hàng để quét',
        timeLeft: 'Còn lại',
        saveQr: 'Lưu mã QR',
        accountHolder: 'Chủ tài khoản',
        bank: 'Ngân hàng',
        accountNumber: 'Số tài khoản',
        amount: 'Số tiền',
        reference: 'Nội dung chuyển khoản',
        autoCancel: 'Đơn tự hủy nếu chưa thanh toán khi hết giờ.',
        upload: 'Tải ảnh chuyển khoản lên',
        skip: 'Để sau, sang đơn tiếp theo',
        next: 'Sang đơn tiếp theo',
        viewOrder: 'Xem đơn hàng',
        expiredTitle: 'Đã hết hạn thanh toán',
        expiredMessage: 'Đừng chuyển khoản cho đơn này nữa. Nếu đã chuyển, hãy tải ảnh lên để cửa hàng đối chiếu.'
    },
    proof: {
        title: 'Gửi ảnh chuyển khoản',
        subtitle: 'Ảnh cần thấy rõ số tiền và nội dung {{code}}.',
        library: 'Chọn ảnh',
        camera: 'Chụp ảnh',
        amount: 'Số tiền đã chuyển',
        send: 'Gửi cho cửa hàng',
        sent: 'Đã gửi ảnh. Cửa hàng sẽ đối chiếu và xác nhận.'
    },
    list: {
        title: 'Đơn hàng',
        all: 'Tất cả',
        search: 'Mã đơn, người nhận, số tiền',
        signInTitle: 'Đăng nhập để xem đơn hàng',
        signInMessage: 'Theo dõi thanh toán và từng đợt giao của mỗi đơn.',
        emptyTitle: 'Chưa có đơn hàng nào',
        emptyMessage: 'Đơn bạn đặt sẽ hiện ở đây, kèm từng đợt giao.',
        noMatchTitle: 'Không có đơn nào phù hợp',
        noMatchMessage: 'Hãy thử trạng thái hoặc từ khóa khác.',
        showAll: 'Xem tất cả đơn',
        moreLines: 'và {{count}} mã hàng khác',
        nextActions: {
            pay: 'Thanh toán ngay',
            confirm_receipt: 'Theo dõi và nhận hàng',
            rate: 'Đánh giá cửa hàng'
        }
    },
    status: {
        pending_payment: 'Chuyển khoản để cửa hàng soạn hàng.',
        partlyPaid: 'Cửa hàng đã nhận một phần. Hãy chuyển nốt.',
        awaiting_confirmation: 'Cửa hàng sẽ sớm xác nhận đơn.',
        proofInReview: 'Cửa hàng đang đối chiếu chuyển khoản.',
        confirmed: 'Cửa hàng đang soạn hàng.',
        shipping: 'Đợt {{shipped}} đang trên đường.',
        partlyDelivered: 'Đợt {{delivered}} đã giao, đợt {{shipped}} đang trên đường.',
        awaitingNextBatch: 'Đợt {{delivered}} đã giao, phần còn lại sẽ gửi sau.',
        delivered: 'Giao xong lúc {{time}}.'
    },
    detail: {
        title: 'Chi tiết đơn hàng',
        copyCode: 'Sao chép mã đơn {{code}}',
        hotline: 'Gọi tổng đài 24/7',
        chat: 'Nhắn cho cửa hàng',
        callStore: 'Gọi cho cửa hàng',
        pay: 'Thanh toán {{amount}}',
        buyAgain: 'Mua lại',
        buyAgainHint: 'Theo giá và tồn kho hôm nay',
        invoices: 'Hóa đơn VAT',
        lateProofHint: 'Đã lỡ chuyển khoản? Gửi ảnh để được hoàn tiền',
        refundTitle: 'Cửa hàng cần hoàn bạn {{amount}}',
        refundMessage: 'Hãy nhắn số tài khoản nhận tiền cho cửa hàng.',
        rejectedTitle: 'Ảnh chuyển khoản bị từ chối'
    },
    cancel: {
        action: 'Hủy đơn',
        title: 'Hủy đơn {{code}}?',
        message: 'Đơn đã hủy không mở lại được.',
        points: '{{points}} điểm sẽ được hoàn ngay.',
        transfer: 'Cửa hàng sẽ hoàn lại số tiền bạn đã chuyển.',
        keep: 'Giữ đơn',
        done: 'Đã hủy đơn hàng'
    },
    receipt: {
        action: 'Đã nhận đợt {{number}}',
        title: 'Bạn đã nhận đủ hàng đợt {{number}}?',
        message: 'Hãy kiểm hàng trước, vì xác nhận rồi sẽ không đổi lại được.',
        confirm: 'Đã nhận đủ',
        notYet: 'Chưa',
        done: 'Đã xác nhận nhận hàng'
    },
    deletePhoto: {
        action: 'Xóa ảnh',
        title: 'Xóa ảnh chuyển khoản?',
        message: 'Hạn thanh toán không được kéo dài. Nếu đã quá hạn mà không còn ảnh nào, đơn sẽ tự hủy.',
        confirm: 'Xóa ảnh',
        done: 'Đã xóa ảnh'
    },
    deletePoints: {
        action: 'Xóa thanh toán bằng điểm',
        title: 'Xóa thanh toán bằng điểm?',
        message:
            '{{points}} điểm sẽ được hoàn lại và tổng đơn tăng lên {{total}}. Bạn không dùng lại điểm cho đơn này được.',
        confirm: 'Xóa và hoàn điểm',
        done: 'Đã hoàn điểm vào tài khoản'
    },
    vouchers: {
        title: 'Phiếu lắp đặt miễn phí',
        coming: 'Nhận phiếu khi đơn giao xong',
        issued: '{{code}} · Chưa dùng',
        redeemed: '{{code}} · Đã dùng',
        void: '{{code}} · Đã hủy'
    },
    review: {
        prompt: 'Bạn thấy {{name}} thế nào?',
        title: 'Đánh giá cửa hàng',
        comment: 'Nhận xét (không bắt buộc)',
        publicHint: 'Đánh giá hiển thị công khai với tên {{name}}.',
        send: 'Gửi đánh giá',
        sent: 'Cảm ơn bạn đã đánh giá',
        yours: 'Đánh giá của bạn'
    },
    points: {
        title: 'Điểm thưởng',
        balance: 'Số dư hiện có',
        amount: '{{points}} điểm',
        explanation: '1 điểm bằng 1 ₫, trừ thẳng vào tiền hàng khi đặt. Điểm không hết hạn.',
        history: 'Lịch sử điểm',
        balanceAfter: 'Còn {{points}}',
        emptyTitle: 'Chưa có giao dịch điểm',
        emptyMessage: 'Đối tác lắp đặt nhận điểm cho mỗi phiếu đã lắp.',
        becomePartner: 'Làm đối tác lắp đặt'
    }
} as const;
