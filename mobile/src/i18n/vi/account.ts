import { privacy, terms } from './legal';

export const account = {
    save: 'Lưu',
    askHotline: 'Cần hỏi thêm? Gọi tổng đài',
    card: { tier: 'Hạng giá', retailTier: 'Giá lẻ', points: 'Điểm thưởng', spend: 'Đã mua trong 12 tháng' },
    guest: {
        title: 'Chào mừng đến Kho Zin',
        message: 'Đăng nhập để đặt hàng, nhận phiếu lắp đặt và hưởng giá sỉ theo hạng.'
    },
    modes: { buyer: 'Chuyển sang mua hàng', dealer: 'Chuyển sang bán hàng', partner: 'Chuyển sang đối tác lắp đặt' },
    menu: {
        shopping: 'Mua hàng',
        bikes: 'Xe của tôi',
        referenceTables: 'Bảng tra cứu',
        vouchers: 'Phiếu lắp đặt',
        frequentParts: 'Hàng hay mua',
        business: 'Kinh doanh',
        businessType: 'Loại hình',
        quickOrder: 'Đặt hàng nhanh',
        exports: 'Xuất bảng giá, đơn hàng',
        support: 'Hỗ trợ',
        partners: 'Tìm điểm lắp đặt',
        consultants: 'Bảng vàng tư vấn',
        hotline: 'Tổng đài kỹ thuật 24/7',
        membership: 'Hợp tác với Kho Zin',
        storeApplication: 'Mở cửa hàng trên Kho Zin',
        partnerApplication: 'Làm đối tác lắp đặt',
        followApplication: 'Xem hồ sơ của {{name}}',
        settings: 'Cài đặt',
        notifications: 'Cài đặt thông báo'
    },
    signOut: {
        action: 'Đăng xuất',
        title: 'Đăng xuất khỏi máy này?',
        message: 'Giỏ hàng trên máy sẽ bị xóa. Đơn hàng và điểm vẫn còn trong tài khoản.'
    },
    emailNotice: {
        add: 'Kho Zin chưa gửi được mã qua tin nhắn. Hãy thêm e-mail để tự lấy lại mật khẩu khi quên.',
        verify: 'E-mail của bạn chưa được xác minh nên chưa nhận được tin về đơn hàng.'
    },
    profile: {
        title: 'Hồ sơ và bảo mật',
        name: 'Tên của bạn hoặc tên tiệm',
        nameHint: 'Cửa hàng thấy tên này trong đơn hàng và tin nhắn.',
        changeName: 'Đổi tên',
        nameSaved: 'Đã đổi tên.',
        memberSince: 'Tham gia từ {{date}}',
        logins: 'Đăng nhập bằng',
        verified: 'Đã xác minh',
        unverified: 'Chưa xác minh',
        smsUnavailable: 'Chưa đổi được số vì Kho Zin chưa gửi mã qua tin nhắn.',
        security: 'Bảo mật'
    },
    login: {
        email: {
            label: 'E-mail',
            newLabel: 'E-mail mới',
            add: 'Thêm e-mail',
            verify: 'Xác minh e-mail',
            change: 'Đổi e-mail',
            purpose:
                'E-mail dùng để đăng nhập, lấy lại mật khẩu và nhận tin về đơn hàng. Kho Zin sẽ gửi mã xác nhận tới địa chỉ bạn nhập.',
            verified: 'Đã xác minh e-mail.'
        },
        phone: {
            label: 'Số di động',
            newLabel: 'Số di động mới',
            add: 'Thêm số điện thoại',
            verify: 'Xác minh số điện thoại',
            change: 'Đổi số điện thoại',
            purpose:
                'Số điện thoại dùng để đăng nhập và lấy lại mật khẩu. Kho Zin sẽ nhắn mã xác nhận tới số bạn nhập.',
            verified: 'Đã xác minh số điện thoại.'
        },
        sendCode: 'Gửi mã xác nhận',
        codeTitle: 'Nhập mã xác nhận',
        codeSent: 'Mã 6 số đã được gửi tới {{login}} và dùng được trong {{minutes}} phút.',
        code: 'Mã xác nhận',
        confirm: 'Xác nhận'
    },
    addressFields: { name: 'Tên người nhận', phone: 'Số điện thoại' },
    vatFields: {
        taxCode: 'Mã số thuế',
        taxCodeHint: '10 số, 13 số (chi nhánh) hoặc 12 số căn cước',
        company: 'Tên công ty, hộ kinh doanh',
        address: 'Địa chỉ xuất hóa đơn'
    },
    addresses: {
        title: 'Sổ địa chỉ',
        default: 'Mặc định',
        add: 'Thêm địa chỉ',
        edit: 'Sửa địa chỉ',
        save: 'Lưu địa chỉ',
        saved: 'Đã lưu địa chỉ.',
        makeDefault: 'Địa chỉ mặc định',
        defaultHint: 'Được chọn sẵn khi đặt hàng',
        delete: 'Xóa địa chỉ',
        deleteTitle: 'Xóa địa chỉ này?',
        deleteMessage: 'Các đơn đã đặt vẫn giao tới địa chỉ ghi trên đơn.',
        deleted: 'Đã xóa địa chỉ.',
        full: 'Sổ đã đủ {{count}} địa chỉ. Hãy xóa bớt để thêm địa chỉ mới.',
        emptyTitle: 'Chưa có địa chỉ nào',
        emptyMessage: 'Lưu địa chỉ nhà, tiệm hoặc kho để đặt hàng nhanh hơn.'
    },
    invoiceDetails: {
        title: 'Thông tin hóa đơn VAT',
        purpose: 'Thông tin này được điền sẵn mỗi khi bạn chọn xuất hóa đơn VAT lúc đặt hàng.',
        saved: 'Đã lưu thông tin hóa đơn.',
        delete: 'Xóa thông tin đã lưu',
        deleteTitle: 'Xóa thông tin hóa đơn?',
        deleteMessage: 'Hóa đơn của các đơn đã đặt không thay đổi.',
        deleted: 'Đã xóa thông tin hóa đơn.'
    },
    password: {
        title: 'Đổi mật khẩu',
        current: 'Mật khẩu hiện tại',
        submit: 'Lưu mật khẩu mới',
        notice: 'Sau khi đổi, mọi thiết bị khác sẽ bị đăng xuất. Máy này vẫn giữ đăng nhập.',
        changed: 'Đã đổi mật khẩu.'
    },
    devices: {
        title: 'Thiết bị đã đăng nhập',
        current: 'Máy bạn đang dùng',
        unnamed: 'Thiết bị không rõ tên',
        lastActive: 'Dùng lần cuối: {{time}}',
        signedIn: 'Đăng nhập ngày {{date}}',
        end: 'Đăng xuất {{name}}',
        endTitle: 'Đăng xuất {{name}}?',
        endMessage: 'Nếu thấy thiết bị lạ, bạn nên đổi cả mật khẩu.',
        ended: 'Đã đăng xuất {{name}}.',
        endOthers: 'Đăng xuất các máy khác',
        endOthersTitle: 'Đăng xuất mọi thiết bị khác?',
        othersEnded: 'Đã đăng xuất các thiết bị khác.',
        emptyTitle: 'Không có thiết bị nào khác',
        emptyMessage: 'Tài khoản của bạn chỉ đang đăng nhập trên máy này.'
    },
    preferences: {
        title: 'Ngôn ngữ và giao diện',
        language: 'Ngôn ngữ',
        languageHint: 'Thông báo và e-mail cũng dùng ngôn ngữ này.',
        theme: 'Giao diện',
        themes: { system: 'Theo cài đặt của máy', light: 'Sáng', dark: 'Tối' }
    },
    deletion: {
        title: 'Xóa tài khoản',
        intro: 'Tài khoản bị xóa vĩnh viễn sau {{hours}} giờ kể từ lúc bạn yêu cầu. Trong thời gian đó bạn vẫn hủy được yêu cầu, nhưng không đặt được đơn mới.',
        points: 'Điểm sẽ mất',
        vouchers: 'Phiếu sẽ mất',
        openOrders: '{{count}} đơn chưa xong',
        orderCancelled: 'Sẽ bị hủy nếu {{storeName}} chưa xác nhận',
        orderContinues: '{{storeName}} vẫn xử lý đến khi xong',
        moreOrders: 'Và {{count}} đơn khác',
        erased: 'Những gì bị xóa',
        profile: 'Hồ sơ của bạn',
        profileDetail: 'Tên, số điện thoại, e-mail, địa chỉ, xe, thông tin hóa đơn, hạng giá và hồ sơ đăng ký hợp tác.',
        activity: 'Tin nhắn và tệp',
        activityDetail: 'Các cuộc trò chuyện, thông báo, lời đánh giá, ảnh chuyển khoản và biên bản bàn giao.',
        kept: 'Những gì được giữ lại',
        books: 'Sổ sách của cửa hàng',
        booksDetail: 'Số tiền của các đơn và hóa đơn VAT đã xuất, không còn gắn với tài khoản của bạn.',
        unsettled: 'Đơn còn dang dở',
        unsettledDetail:
            'Đơn đang giao, chờ duyệt chứng từ hoặc chờ hoàn tiền giữ thông tin nhận hàng và chứng từ đến khi kết thúc.',
        handoverTitle: 'Cần bàn giao trước',
        handover: 'Đi bàn giao',
        blockers: {
            last_admin: 'Bạn là quản trị viên duy nhất. Hãy cấp quyền quản trị cho người khác trong trang quản trị.',
            store_owner: 'Bạn là chủ duy nhất của cửa hàng. Hãy giao quyền chủ cho một nhân viên.',
            partner_owner: 'Bạn là chủ duy nhất của điểm lắp đặt. Hãy giao quyền chủ cho một thợ trong tiệm.'
        },
        continue: 'Tiếp tục xóa tài khoản',
        confirmTitle: 'Xác nhận xóa tài khoản',
        confirmMessage: 'Nhập mật khẩu để xác nhận. Sau {{hours}} giờ, dữ liệu không thể khôi phục.',
        submit: 'Xóa tài khoản của tôi',
        pendingTitle: 'Tài khoản đang chờ xóa',
        pendingHint: 'Đổi ý? Hủy yêu cầu là mọi thứ còn nguyên.',
        pendingMessage: 'Dữ liệu sẽ bị xóa vĩnh viễn lúc {{time}} ngày {{date}}. Bạn không đặt được đơn mới.',
        promptMessage:
            'Tài khoản sẽ bị xóa vĩnh viễn lúc {{time}} ngày {{date}}. Bạn có muốn hủy yêu cầu và giữ lại tài khoản không?',
        erasureTime: 'Xóa vĩnh viễn lúc',
        cancel: 'Hủy yêu cầu xóa',
        keepRequest: 'Vẫn xóa tài khoản',
        cancelled: 'Đã hủy yêu cầu xóa. Tài khoản của bạn còn nguyên.'
    },
    terms,
    privacy
} as const;
