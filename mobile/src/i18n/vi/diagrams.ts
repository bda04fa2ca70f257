export const diagrams = {
    findParts: 'Tìm phụ tùng',
    modelCaption: 'Đời {{years}} · Mã xe {{code}}',
    calloutNo: 'Số {{no}}',
    partCount: '{{count}} phụ tùng',
    diagramCount: '{{count}} sơ đồ',
    all: 'Tất cả',
    lines: {
        title: 'Sơ đồ phụ tùng',
        search: 'Tìm xe: Vision 2019, K66…',
        choose: 'Chọn dòng xe',
        emptyTitle: 'Chưa có dòng xe nào',
        emptyMessage: 'Sơ đồ đang được cập nhật. Bạn vẫn tìm được phụ tùng theo tên hoặc mã.'
    },
    models: {
        subtitle: 'Chọn đời xe',
        yearPrompt: 'Chỉ biết năm sản xuất? Chọn năm của xe',
        allYears: 'Mọi năm',
        findParts: 'Tìm phụ tùng {{modelLine}}',
        several: 'Năm {{year}} có {{count}} phiên bản. Hãy so dung tích ghi trên cà vẹt (giấy đăng ký xe).',
        years: 'Đời {{years}}',
        code: 'Mã xe {{code}}',
        mine: 'Xe của tôi',
        emptyTitle: 'Dòng xe này chưa có sơ đồ',
        noMatchTitle: 'Không thấy xe này',
        noMatchMessage: 'Thử gõ tên dòng xe kèm năm, ví dụ “Air Blade 2019”.'
    },
    groups: {
        search: 'Tìm nhóm, tên hoặc mã phụ tùng',
        emptyTitle: 'Chưa có sơ đồ',
        noMatchTitle: 'Không có trên sơ đồ của xe này',
        noMatchMessage: 'Thử tên gọi khác, hoặc tìm trong toàn bộ kho phụ tùng.'
    },
    viewer: {
        zoomIn: 'Phóng to',
        zoomOut: 'Thu nhỏ',
        fullScreen: 'Xem toàn màn hình',
        exitFullScreen: 'Thoát toàn màn hình',
        callout: 'Số {{no}}: {{name}}',
        locate: 'Xem số {{no}} trên hình',
        imageFailed: 'Chưa tải được hình',
        hint: 'Chạm vào một số trên hình để xem phụ tùng.',
        previous: 'Nhóm trước',
        next: 'Nhóm sau',
        allGroups: 'Nhóm {{position}}/{{total}}, xem tất cả các nhóm'
    },
    rows: {
        fitted: 'Xe lắp {{count}}',
        inCart: '{{count}} trong giỏ',
        unsold: 'Chưa có nơi bán',
        superseded: 'Đã đổi mã',
        substitute: 'Mã thay thế',
        substituteName: 'mã thay thế {{partNo}}',
        ask: 'Hỏi đại lý',
        askAbout: 'Hỏi đại lý về {{name}}',
        selectMany: 'Chọn nhiều',
        selectAll: 'Chọn hết',
        cancel: 'Hủy',
        selectedCount: 'Đã chọn {{count}}',
        select: 'Chọn {{name}}',
        selectHint: 'Chạm các số trên hình để chọn',
        addSelected: 'Thêm {{count}} món · {{total}}'
    },
    bikes: {
        title: 'Xe của tôi',
        invitationTitle: 'Bạn đi xe gì?',
        invitation: 'Lưu xe để thấy đồ lắp vừa',
        add: 'Thêm xe',
        addMine: 'Thêm xe của tôi',
        manage: 'Quản lý xe của tôi',
        saveModel: 'Lưu vào Xe của tôi',
        viewDiagrams: 'Xem {{count}} sơ đồ',
        chooseModel: 'Chọn xe',
        details: 'Thông tin xe',
        nickname: 'Tên gợi nhớ',
        nicknamePlaceholder: 'Ví dụ: Xe đi làm',
        year: 'Năm sản xuất',
        unknownYear: 'Không rõ',
        primary: 'Xe chính',
        primaryHint: 'Hiện ở Trang chủ và được ưu tiên khi tìm kiếm',
        makePrimary: 'Đặt làm xe chính',
        save: 'Lưu xe',
        saved: 'Đã lưu xe',
        edit: 'Sửa {{name}}',
        delete: 'Xóa {{name}}',
        deleteTitle: 'Xóa {{name}} khỏi danh sách?',
        deleteConfirm: 'Xóa xe',
        emptyTitle: 'Chưa lưu xe nào',
        emptyMessage: 'Lưu xe một lần để mở nhanh sơ đồ và biết ngay phụ tùng nào lắp vừa.',
        guestNotice: 'Xe đang lưu trên máy này và sẽ tự vào tài khoản khi bạn đăng nhập.'
    },
    fitment: {
        fits: 'Lắp vừa {{bike}} của bạn',
        fitsLine: 'Dùng cho {{line}}, hãy hỏi lại đời xe',
        notListed: 'Chưa ghi nhận lắp vừa {{bike}} của bạn',
        noBike: 'Xe lắp vừa',
        more: '+{{count}} xe'
    },
    usages: {
        open: 'Xem vị trí trên sơ đồ',
        title: 'Dùng ở {{count}} vị trí',
        subtitle: 'Mọi đời xe và nhóm có phụ tùng này',
        replaces: 'Thay cho mã {{partNo}}'
    },
    reference: {
        title: 'Bảng tra cứu',
        tabs: {
            prefix: 'Đầu mã',
            part: 'Phụ tùng',
            model: 'Mã xe',
            substitute: 'Mã thay thế'
        },
        search: {
            prefix: 'Đầu mã, tên hoặc cả mã phụ tùng',
            part: 'Tên hoặc mã phụ tùng',
            model: 'Mã xe, tên xe hoặc năm',
            substitute: 'Mã cũ hoặc mã mới'
        },
        sellerCount: '{{count}} nơi bán',
        substitution: '{{partNo}} được thay bằng {{substituteNo}}',
        currentNumber: 'Mã đang bán: {{partNo}}',
        emptyTitle: 'Không có dòng nào',
        emptyMessage: 'Hãy gõ ngắn hơn, hoặc xem ở bảng khác.',
        explanation: 'Cách đọc mã {{maker}}',
        segments: {
            component: 'Nhóm và chi tiết',
            model: 'Xe đầu tiên dùng',
            revision: 'Phiên bản thiết kế',
            color: 'Mã màu',
            size: 'Kích thước',
            finish: 'Màu, xử lý bề mặt'
        },
        modelNote: 'Mã xe trong mã phụ tùng không phải danh sách xe lắp vừa: nhiều đời xe dùng chung.'
    }
} as const;
