export const stores = {
    header: {
        caption: 'Chế độ đại lý',
        suspendedCaption: 'Đại lý · Đang tạm ngưng',
        switchToBuying: 'Chuyển sang mua hàng'
    },
    list: {
        title: 'Cửa hàng đã xác minh',
        search: 'Tìm tên cửa hàng',
        allProvinces: 'Toàn quốc',
        apply: 'Mở cửa hàng trên Kho Zin',
        applyHint: 'Dành cho đại lý và nhà phân phối phụ tùng',
        emptyTitle: 'Chưa có cửa hàng nào',
        emptyMessage: 'Cửa hàng sẽ hiện ở đây ngay khi được xác minh.',
        noMatchTitle: 'Không có cửa hàng phù hợp',
        noMatchMessage: 'Thử tên khác hoặc bỏ chọn tỉnh thành. Mọi cửa hàng đều giao toàn quốc.',
        clearFilters: 'Xem tất cả cửa hàng'
    },
    page: {
        search: 'Tìm trong cửa hàng',
        officialDealer: 'Đại lý chính hãng',
        unrated: 'Mới',
        listings: 'Mã hàng',
        joined: 'Tham gia',
        nationwide: 'Giao hàng toàn quốc',
        freeShipping: 'Miễn phí giao cho đơn từ {{amount}}',
        suspended: 'Cửa hàng đang tạm ngưng nhận đơn mới. Các đơn đã đặt vẫn được xử lý.',
        tabs: { products: 'Sản phẩm', reviews: 'Đánh giá', about: 'Giới thiệu' },
        sorts: { relevance: 'Bán chạy', price_asc: 'Giá thấp trước', price_desc: 'Giá cao trước' },
        noProductsTitle: 'Chưa có sản phẩm đang bán',
        noProductsMessage: 'Hãy gọi hoặc nhắn tin để hỏi phụ tùng bạn cần.',
        shippingAndPayment: 'Giao hàng và thanh toán',
        payment: 'Thanh toán',
        vietQrOrCod: 'VietQR hoặc COD',
        codOnly: 'Chỉ nhận COD',
        call: 'Gọi điện',
        chat: 'Nhắn tin'
    },
    reviews: {
        title: 'Đánh giá của khách',
        count: '{{quantity}} đánh giá',
        summary: '{{quantity}} đánh giá từ khách đã nhận hàng',
        anonymous: 'Khách hàng',
        emptyTitle: 'Chưa có đánh giá',
        emptyMessage: 'Khách có thể đánh giá cửa hàng sau khi nhận hàng.',
        report: 'Báo cáo',
        reportTitle: 'Báo cáo đánh giá',
        reportHint: 'Đánh giá vẫn hiển thị trong khi Kho Zin xem xét.',
        sendReport: 'Gửi báo cáo',
        reported: 'Đã gửi báo cáo',
        reasons: { abusive: 'Lời lẽ xúc phạm', unrelated: 'Không liên quan đến đơn hàng', advertising: 'Quảng cáo' }
    },
    fields: {
        name: 'Tên cửa hàng',
        phone: 'Số điện thoại',
        taxCode: 'Mã số thuế',
        taxCodeHint: 'Hộ kinh doanh dùng số định danh cá nhân 12 số.',
        address: 'Địa chỉ'
    },
    photo: { camera: 'Chụp ảnh', library: 'Chọn từ thư viện', remove: 'Xóa ảnh' },
    license: {
        title: 'Giấy phép kinh doanh',
        add: 'Thêm ảnh giấy phép',
        replace: 'Đổi ảnh giấy phép',
        view: 'Xem giấy phép kinh doanh',
        hint: 'Chụp rõ tên, mã số thuế và con dấu. Chỉ chủ cửa hàng và Kho Zin xem được.'
    },
    application: {
        title: 'Mở cửa hàng',
        introTitle: 'Bán phụ tùng trên Kho\u00a0Zin',
        introMessage: 'Đưa kho hàng của bạn đến thợ, gara và cửa hàng ở 34 tỉnh thành. Đăng ký miễn phí.',
        benefits: {
            badge: { title: 'Gian hàng có dấu xác minh', message: 'Hàng của bạn hiện trong tìm kiếm và trên sơ đồ' },
            payment: { title: 'Tiền về thẳng tài khoản', message: 'Khách trả bằng VietQR hoặc khi nhận hàng' },
            phone: { title: 'Quản lý ngay trên điện thoại', message: 'Đơn hàng, tồn kho, giá sỉ và tin nhắn' }
        },
        requirements: 'Bạn cần mã số thuế, địa chỉ cửa hàng và ảnh giấy phép kinh doanh.',
        start: 'Bắt đầu đăng ký',
        formTitle: 'Hồ sơ cửa hàng',
        submit: 'Gửi hồ sơ',
        resubmit: 'Gửi lại hồ sơ',
        sent: 'Đã gửi hồ sơ',
        details: 'Thông tin đăng ký',
        states: {
            submitted: { title: 'Hồ sơ đang chờ xác minh', message: 'Bạn sẽ được báo khi có kết quả.' },
            declined: { title: 'Hồ sơ chưa được duyệt', message: 'Hãy sửa theo lý do bên dưới rồi gửi lại.' },
            verified: { title: 'Cửa hàng đã được xác minh', message: '{{name}} đã có mặt trên Kho Zin.' },
            suspended: { title: 'Cửa hàng đang tạm ngưng', message: 'Bạn vẫn xử lý được các đơn đã nhận.' },
            joined: { title: 'Bạn đã tham gia cửa hàng', message: 'Bạn là nhân viên của {{name}}.' }
        },
        steps: {
            submitted: 'Gửi hồ sơ',
            review: 'Kho Zin xác minh',
            reviewHint: 'Đối chiếu giấy phép và mã số thuế',
            open: 'Mở bán',
            openHint: 'Hoàn thiện gian hàng và đăng sản phẩm'
        },
        declineReason: 'Lý do chưa duyệt',
        correct: 'Sửa và gửi lại',
        edit: 'Sửa hồ sơ',
        openDealerMode: 'Vào chế độ đại lý',
        withdraw: 'Rút hồ sơ',
        withdrawTitle: 'Rút hồ sơ mở cửa hàng?',
        withdrawMessage: 'Hồ sơ và ảnh giấy phép sẽ bị xóa. Bạn có thể đăng ký lại sau.',
        withdrawn: 'Đã rút hồ sơ'
    },
    join: {
        entry: 'Tôi có mã mời',
        entryHint: 'Tham gia làm nhân viên của một cửa hàng',
        title: 'Nhập mã mời',
        code: 'Mã mời',
        hint: 'Mã gồm 8 ký tự do chủ cửa hàng gửi cho bạn.',
        submit: 'Tham gia'
    },
    access: {
        ownerOnly: 'Chỉ chủ cửa hàng mới thay đổi được cài đặt',
        staffOnly: 'Mục này dành cho thành viên của cửa hàng',
        back: 'Quay lại'
    },
    suspension: {
        title: 'Cửa hàng không nhận đơn mới',
        message: 'Lý do tạm ngưng: {{reason}}',
        callHotline: 'Gọi Kho Zin'
    },
    setup: {
        title: 'Chuẩn bị mở bán',
        done: 'Xong',
        steps: {
            StorefrontEditor: 'Giới thiệu gian hàng',
            ShippingFees: 'Đặt phí giao hàng',
            BankAccount: 'Thêm tài khoản nhận tiền',
            DealerStock: 'Đăng sản phẩm đầu tiên'
        }
    },
    sales: {
        title: 'Doanh số',
        today: 'Doanh số hôm nay',
        month: 'Tháng này',
        period: 'Khoảng thời gian',
        days: '{{count}} ngày',
        basis: 'Tiền hàng của {{quantity}} đơn đã giao',
        empty: 'Doanh số được tính khi đơn đã giao xong.',
        placedToday: '{{quantity}} đơn mới hôm nay',
        placedAmount: 'Tiền hàng {{amount}}'
    },
    menu: {
        books: 'Sổ sách',
        pointsThisMonth: 'Tháng này khách đã dùng {{points}} điểm',
        invoices: 'Hóa đơn VAT',
        invoicesHint: 'Ghi số và đính kèm hóa đơn đã ký',
        store: 'Cửa hàng',
        settingsHint: 'Gian hàng, phí giao, tài khoản nhận tiền',
        publicPage: 'Xem trang cửa hàng'
    },
    statement: {
        title: 'Đối soát điểm',
        month: 'Tháng {{month}}',
        previousMonth: 'Tháng trước',
        nextMonth: 'Tháng sau',
        owed: 'Kho Zin trả cửa hàng',
        explanation: 'Số điểm khách đã dùng trên các đơn giao xong trong tháng. 1 điểm = 1\u00a0₫.',
        entry: 'Giao {{date}} · {{amount}}',
        emptyTitle: 'Không có đơn dùng điểm',
        emptyMessage: 'Đơn có dùng điểm sẽ hiện ở đây sau khi giao xong.'
    },
    settings: {
        title: 'Cài đặt cửa hàng',
        storefrontHint: 'Logo, ảnh bìa, giới thiệu, giờ mở cửa',
        fees: 'Nội tỉnh {{sameProvinceFee}} · Tỉnh khác {{otherProvinceFee}}',
        bankChange: { pending: 'Tài khoản mới đang chờ duyệt', rejected: 'Yêu cầu gần nhất bị từ chối' },
        teamHint: 'Thành viên, vai trò và mã mời',
        identityHint: 'Tên, địa chỉ và mã số thuế đã được xác minh. Hãy liên hệ Kho Zin nếu cần thay đổi.',
        save: 'Lưu thay đổi',
        saved: 'Đã lưu thay đổi'
    },
    storefront: {
        title: 'Gian hàng',
        logo: { name: 'Logo', change: 'Đổi logo', saved: 'Đã cập nhật logo' },
        cover: { name: 'Ảnh bìa', change: 'Đổi ảnh bìa', saved: 'Đã cập nhật ảnh bìa' },
        description: 'Giới thiệu',
        descriptionHint: 'Bạn bán hàng gì, cho dòng xe nào, giao nhanh ra sao.',
        hours: 'Giờ mở cửa',
        hoursHint: 'Hiện trên trang cửa hàng và trong tin nhắn.',
        dailyHours: 'Hằng ngày, 07:00 – 19:00',
        weekdayHours: 'Thứ Hai – Thứ Bảy, 08:00 – 17:30'
    },
    fees: {
        title: 'Phí giao hàng',
        byDestination: 'Theo nơi nhận',
        sameProvince: 'Trong {{province}}',
        otherProvince: 'Tỉnh, thành khác',
        freeShipping: 'Ưu đãi đơn lớn',
        freeFrom: 'Miễn phí cho đơn từ',
        freeFromHint: 'Tính theo tiền hàng. Để trống nếu không áp dụng.',
        free: 'Miễn phí',
        notice: 'Phí tính một lần cho mỗi đơn, dù giao nhiều đợt. Đơn đã đặt giữ nguyên phí cũ.'
    },
    bank: {
        title: 'Tài khoản nhận tiền',
        bank: 'Ngân hàng',
        accountNumber: 'Số tài khoản',
        accountHolder: 'Chủ tài khoản',
        accountHolderHint: 'Tên doanh nghiệp hoặc chủ hộ như trên giấy phép.',
        inUse: 'Đang dùng',
        newAccount: 'Tài khoản mới',
        pending: 'Chờ duyệt',
        requestedAt: 'Gửi lúc',
        rejected: '{{bankName}} · {{accountNumber}} chưa được duyệt',
        emptyTitle: 'Cửa hàng đang chỉ nhận COD',
        emptyMessage: 'Thêm tài khoản ngân hàng để khách chuyển khoản VietQR thẳng cho bạn.',
        notice: 'Khách chuyển khoản vào tài khoản đang dùng cho đến khi Kho Zin duyệt tài khoản mới. Đơn đã đặt giữ nguyên tài khoản cũ.',
        firstAccountNotice: 'Cửa hàng chỉ nhận COD cho đến khi Kho Zin duyệt tài khoản này.',
        reviewNotice: 'Để bảo vệ tiền của cửa hàng, tài khoản mới chỉ được dùng sau khi Kho Zin duyệt.',
        add: 'Thêm tài khoản',
        change: 'Đổi tài khoản',
        submit: 'Gửi duyệt',
        requested: 'Đã gửi tài khoản để duyệt',
        withdraw: 'Rút yêu cầu',
        withdrawTitle: 'Rút yêu cầu đổi tài khoản?',
        withdrawn: 'Đã rút yêu cầu'
    },
    team: {
        title: 'Nhân viên',
        members: '{{count}} thành viên',
        currentUser: '{{name}} (bạn)',
        manage: 'Quản lý {{name}}',
        joined: 'Tham gia ngày {{date}}',
        rolesNotice:
            'Nhân viên xử lý đơn, thanh toán, kho và tin nhắn. Chủ cửa hàng có thêm quyền đổi cài đặt và quản lý thành viên.',
        promote: {
            action: 'Trao quyền chủ cửa hàng',
            title: 'Trao quyền chủ cho {{name}}?',
            message: 'Người này sẽ đổi được mọi cài đặt và xóa được thành viên khác, kể cả bạn.',
            confirm: 'Trao quyền'
        },
        demote: {
            action: 'Thu hồi quyền chủ cửa hàng',
            title: 'Thu hồi quyền chủ của {{name}}?',
            message: 'Người này vẫn là thành viên. Các mã mời chưa dùng sẽ hết hiệu lực.',
            confirm: 'Thu hồi'
        },
        remove: {
            action: 'Xóa khỏi cửa hàng',
            title: 'Xóa {{name}} khỏi cửa hàng?',
            message: 'Người này mất quyền truy cập ngay và cần mã mời mới để quay lại.',
            confirm: 'Xóa'
        },
        leave: {
            action: 'Rời cửa hàng',
            title: 'Rời {{teamName}}?',
            message: 'Bạn vẫn mua hàng được, nhưng cần mã mời mới để quay lại.'
        },
        roleChanged: 'Đã đổi vai trò',
        removed: 'Đã xóa thành viên',
        left: 'Bạn đã rời cửa hàng'
    },
    invitations: {
        title: 'Mời thành viên',
        description: 'Mỗi mã dùng cho một người, trong {{hours}} giờ.',
        create: 'Tạo mã mời',
        expiry: 'Hết hạn {{time}}',
        share: 'Gửi mã',
        shareMessage: 'Mời bạn tham gia {{teamName}} trên ứng dụng Kho Zin. Mã mời: {{code}} (hết hạn {{time}}).',
        revoke: 'Thu hồi',
        revokeCode: 'Thu hồi mã {{code}}',
        revokeTitle: 'Thu hồi mã {{code}}?',
        revokeMessage: 'Sẽ không ai dùng được mã này nữa.'
    }
} as const;
