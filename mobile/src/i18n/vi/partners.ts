export const partners = {
    call: 'Gọi {{phone}}',
    callName: 'Gọi {{phone}}, {{name}}',
    points: '{{points}} điểm',
    installations: '{{quantity}} lượt lắp đặt',
    hotline: 'Tổng đài kỹ thuật 24/7',
    callHotline: 'Gọi tổng đài',
    ticket: {
        title: 'Phiếu lắp đặt miễn phí',
        screenTitle: 'Chi tiết phiếu',
        qrCode: 'Mã QR của phiếu {{code}}',
        showHint: 'Đưa mã QR cho thợ quét khi bạn đến tiệm. Đừng gửi mã cho người khác.',
        findPartner: 'Tìm điểm lắp đặt',
        store: 'Nơi bán',
        issuedOn: 'Ngày cấp',
        order: 'Đơn hàng {{code}}',
        redeemedTitle: 'Đã lắp đặt xong',
        redeemedBy: 'Lắp tại',
        redeemedAt: 'Lắp lúc',
        dispute: 'Bạn chưa được lắp, hoặc bị thu tiền công? Hãy báo để Kho Zin kiểm tra và cấp lại phiếu.',
        voidTitle: 'Phiếu không còn hiệu lực',
        returnedMessage: 'Đơn hàng của phiếu này đã được trả lại.',
        replacedMessage: 'Phiếu thay thế của bạn là {{code}}.',
        openReplacement: 'Mở phiếu mới'
    },
    vouchers: {
        title: 'Phiếu lắp đặt',
        shop: 'Mua phụ tùng',
        empty: {
            issued: {
                title: 'Bạn không có phiếu chưa dùng',
                message: 'Mua giá lẻ phụ tùng có ghi “Lắp đặt miễn phí”, phiếu sẽ đến đây khi đơn được giao.'
            },
            redeemed: { title: 'Bạn chưa dùng phiếu nào', message: 'Phiếu chuyển sang đây khi thợ xác nhận đã lắp.' },
            void: { title: 'Không có phiếu bị hủy', message: 'Phiếu bị hủy khi bạn trả hàng hoặc được cấp mã mới.' }
        }
    },
    directory: {
        title: 'Điểm lắp đặt',
        search: 'Tìm tên tiệm hoặc mã đối tác',
        allProvinces: 'Toàn quốc',
        allWards: 'Mọi phường, xã',
        emptyWard: 'Chưa có đối tác ở {{ward}}',
        emptyWardMessage: 'Phiếu dùng được ở mọi tiệm đối tác, kể cả phường, xã khác.',
        emptyProvince: 'Chưa có đối tác ở {{province}}',
        empty: 'Chưa có đối tác nào',
        emptyMessage: 'Phiếu không hết hạn và dùng được ở mọi tiệm đối tác trên toàn quốc.',
        noMatch: 'Không tìm thấy tiệm nào',
        noMatchMessage: 'Hãy xem lại tên hoặc mã đối tác, hoặc tìm ở khu vực rộng hơn.',
        showProvince: 'Xem cả {{province}}',
        showCountry: 'Xem toàn quốc',
        apply: 'Bạn có tiệm sửa xe?',
        applyHint: 'Làm đối tác để có thêm khách và nhận điểm thưởng'
    },
    board: {
        title: 'Bảng vàng tư vấn',
        plaque: 'Bảng vàng',
        plaqueCaption: 'Chuyên gia phụ tùng Kho Zin',
        plaqueMessage: 'Gọi để chọn đúng mã, đúng đời xe.',
        emptyTitle: 'Bảng vàng chưa có chuyên gia',
        emptyMessage: 'Trong lúc chờ, bạn có thể nhắn tin hỏi đại lý.',
        openStores: 'Xem đại lý'
    },
    header: {
        caption: 'Đối tác · Mã {{code}}',
        suspendedCaption: 'Tạm ngưng · Mã {{code}}',
        balance: 'Điểm hiện có',
        month: 'Tháng này'
    },
    redeem: {
        code: 'Mã phiếu lắp đặt',
        codePlaceholder: 'Nhập 6 chữ số',
        codeFormat: 'Mã phiếu gồm 6 chữ số',
        scan: 'Quét mã',
        scanTitle: 'Quét phiếu lắp đặt',
        scanHint: 'Đưa mã QR trên điện thoại của khách vào khung',
        valid: 'Hợp lệ',
        customer: 'Khách hàng',
        reward: 'Điểm thưởng của bạn',
        confirm: 'Xác nhận đã lắp đặt',
        singleUse: 'Mỗi phiếu chỉ dùng được một lần.',
        successTitle: 'Đã ghi nhận lắp đặt',
        next: 'Nhận phiếu khác',
        spend: 'Dùng điểm mua phụ tùng',
        typeAgain: 'Nhập mã khác',
        guideTitle: 'Khách mang phiếu đến?',
        today: 'Hôm nay {{count}}/{{maxCount}}',
        guide: {
            check: 'Quét mã QR hoặc nhập mã để kiểm tra phiếu trước khi làm.',
            install: 'Lắp đúng phụ tùng trên phiếu, không thu tiền công.',
            confirm: 'Xác nhận để nhận ngay điểm thưởng. Mỗi điểm bằng 1\u00a0₫ khi mua phụ tùng.'
        },
        refusals: {
            voucher_already_used: 'Phiếu đã được dùng',
            voucher_void: 'Phiếu đã bị hủy',
            voucher_unknown: 'Không tìm thấy phiếu',
            voucher_qr_invalid: 'Mã QR không hợp lệ',
            voucher_own: 'Phiếu của người trong tiệm',
            voucher_own_store: 'Hàng do tiệm mình bán',
            voucher_entry_locked: 'Tạm khóa nhập mã',
            daily_redemption_limit: 'Đã đủ số phiếu hôm nay',
            partner_suspended: 'Chưa thể nhận phiếu'
        }
    },
    history: {
        title: 'Lịch sử điểm',
        points: 'Điểm của tôi',
        shop: 'Lắp đặt của tiệm',
        today: 'hôm nay',
        reversed: 'Đã thu hồi',
        emptyTitle: 'Chưa có lượt lắp đặt nào',
        emptyMessage: 'Mỗi phiếu được xác nhận sẽ hiện ở đây cùng điểm thưởng.'
    },
    account: {
        editListing: 'Sửa thông tin tiệm',
        editListingHint: 'Tên, số điện thoại, giờ mở cửa, địa chỉ',
        save: 'Lưu thay đổi',
        saved: 'Đã lưu thông tin tiệm'
    },
    suspension: {
        title: 'Tiệm đang bị tạm ngưng',
        message: 'Tiệm không hiện trong danh bạ và chưa nhận được phiếu; điểm của bạn vẫn dùng được. Lý do: {{reason}}'
    },
    team: {
        title: 'Thợ của tiệm',
        hint: 'Mời thợ bằng mã, trao quyền chủ',
        rolesNotice: 'Ai xác nhận lắp đặt thì người đó nhận điểm. Chủ có thêm quyền sửa thông tin tiệm và quản lý thợ.'
    },
    fields: {
        name: 'Tên tiệm',
        phone: 'Số điện thoại của tiệm',
        openingHours: 'Giờ mở cửa',
        openingHoursPlaceholder: 'Ví dụ: 07:00 – 19:00 hằng ngày',
        address: 'Địa chỉ tiệm',
        note: 'Giới thiệu thêm (không bắt buộc)',
        noteHint: 'Kinh nghiệm, số thợ, thiết bị. Không hiện trong danh bạ.'
    },
    photos: {
        title: 'Ảnh tiệm',
        hint: 'Chụp mặt tiền có biển hiệu và khu sửa chữa. Tối đa {{maxCount}} ảnh, chỉ Kho Zin xem.',
        add: 'Thêm ảnh',
        photo: 'Ảnh tiệm {{number}}',
        remove: 'Xóa ảnh {{number}}'
    },
    application: {
        title: 'Làm đối tác lắp đặt',
        formTitle: 'Hồ sơ đối tác',
        introTitle: 'Thêm khách, thêm điểm mua phụ tùng',
        introMessage: 'Khách mua lẻ trên Kho Zin mang phiếu đến tiệm bạn để được lắp miễn phí.',
        benefits: {
            reward: { title: '{{points}} điểm mỗi lượt lắp', message: '1 điểm = 1 ₫, trừ thẳng khi bạn mua phụ tùng.' },
            directory: { title: 'Có tên trong danh bạ', message: 'Khách ở gần tìm thấy và gọi cho tiệm.' },
            team: { title: 'Mời thợ cùng nhận phiếu', message: 'Mỗi thợ có tài khoản và điểm của riêng mình.' }
        },
        requirements: 'Bạn cần địa chỉ, số điện thoại và ảnh của tiệm. Đăng ký và tham gia đều miễn phí.',
        joinHint: 'Tham gia làm thợ của một tiệm đối tác',
        start: 'Bắt đầu đăng ký',
        edit: 'Sửa hồ sơ',
        correct: 'Bổ sung và gửi lại',
        submit: 'Gửi hồ sơ',
        sent: 'Đã gửi hồ sơ',
        openPartnerMode: 'Vào chế độ đối tác',
        feedback: 'Phản hồi của Kho Zin',
        withdrawMessage: 'Hồ sơ và ảnh sẽ bị xóa. Bạn có thể đăng ký lại bất cứ lúc nào.',
        states: {
            submitted: { title: 'Hồ sơ đang chờ duyệt', message: 'Kho Zin sẽ báo cho bạn ngay khi có kết quả.' },
            needs_info: { title: 'Hồ sơ cần bổ sung', message: 'Hãy xem phản hồi bên dưới rồi gửi lại.' },
            rejected: { title: 'Hồ sơ chưa được duyệt', message: 'Bạn có thể sửa theo phản hồi rồi gửi lại.' },
            certified: { title: 'Tiệm đã được chứng nhận', message: 'Bạn đã có thể nhận phiếu lắp đặt cho {{name}}.' },
            suspended: { title: 'Tạm ngưng nhận phiếu', message: 'Hãy liên hệ Kho Zin để mở lại {{name}}.' }
        },
        steps: {
            submitted: 'Gửi hồ sơ',
            review: 'Kho Zin xét duyệt',
            reviewHint: 'Xem ảnh và xác nhận thông tin tiệm',
            certified: 'Nhận mã đối tác',
            certifiedHint: 'Có tên trong danh bạ và bắt đầu nhận phiếu'
        }
    }
} as const;
