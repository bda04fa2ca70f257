// In a section's body, each line is a paragraph.

export const terms = {
    title: 'Điều khoản sử dụng',
    summary: 'Kho Zin là chợ phụ tùng xe máy chính hãng. Đăng ký miễn phí, không phí sử dụng, không quảng cáo.',
    sections: {
        sellers: {
            title: 'Ai bán hàng cho bạn',
            body: 'Người bán là các cửa hàng đã được Kho Zin xác minh. Mỗi cửa hàng tự đặt giá, phí giao và chịu trách nhiệm về hàng của mình. Giỏ hàng có nhiều cửa hàng sẽ thành nhiều đơn.\nSơ đồ và mã thay thế giúp bạn tra cứu. Nếu chưa chắc phụ tùng vừa xe, hãy hỏi cửa hàng trước khi đặt.'
        },
        account: {
            title: 'Tài khoản',
            body: 'Bạn cần tài khoản để đặt hàng và nhắn tin. Hãy giữ kín mật khẩu và mã xác nhận.\nKho Zin có thể tạm khóa tài khoản gian lận hoặc quấy rối người khác. Bạn có thể yêu cầu xóa tài khoản ngay trong ứng dụng.'
        },
        prices: {
            title: 'Giá và hạng',
            body: 'Giá đã gồm VAT. Đơn đã đặt giữ nguyên giá lúc đặt.\nHạng C04 đến C01 được xét mỗi đêm theo tiền hàng đã giao trong 12 tháng, bắt đầu từ {{firstTierSpend}}. Hạng không tự giảm, nhưng quản trị viên có thể điều chỉnh.'
        },
        payment: {
            title: 'Thanh toán',
            body: 'Bạn chuyển khoản VietQR thẳng cho cửa hàng hoặc trả tiền khi nhận hàng. Kho Zin không giữ tiền của bạn.\nĐơn VietQR chưa thanh toán tự hủy sau {{paymentHours}} giờ.'
        },
        cancellation: {
            title: 'Giao hàng, hủy đơn và hoàn tiền',
            body: 'Một đơn có thể được giao thành nhiều đợt, phí giao chỉ tính một lần. Bạn tự hủy được đơn khi cửa hàng chưa xác nhận. Cửa hàng hủy đơn hoặc báo thiếu hàng phải nêu lý do.\nĐiểm của đơn bị hủy được hoàn tự động. Tiền do cửa hàng hoàn trực tiếp, và khoản cần hoàn hiện trên đơn cho đến khi trả xong. Muốn đổi trả sau khi nhận, hãy nhắn cửa hàng hoặc gọi tổng đài.'
        },
        points: {
            title: 'Điểm thưởng',
            body: '1 điểm bằng 1 đồng. Điểm trừ vào tiền hàng, không trừ vào phí giao, không hết hạn và không đổi ra tiền mặt. Điểm có từ việc lắp đặt của đối tác hoặc do Kho Zin cộng.'
        },
        vouchers: {
            title: 'Phiếu lắp đặt',
            body: 'Khách mua giá lẻ nhận một phiếu cho mỗi mặt hàng có kèm lắp đặt khi đơn giao xong. Mỗi phiếu dùng một lần tại bất kỳ đối tác nào được chứng nhận. Phiếu chưa dùng mất hiệu lực khi đơn bị hủy.'
        },
        invoices: {
            title: 'Hóa đơn VAT',
            body: 'Bạn yêu cầu hóa đơn lúc đặt hàng, mỗi đợt đã giao có một hóa đơn. Bản Kho Zin tạo là bản nháp. Chỉ hóa đơn điện tử do cửa hàng ký mới dùng để kê khai thuế.'
        }
    }
} as const;

export const privacy = {
    title: 'Quyền riêng tư',
    summary: 'Kho Zin chỉ lưu những gì cần để bạn mua hàng. Không quảng cáo, không theo dõi vị trí, không đọc danh bạ.',
    sections: {
        stored: {
            title: 'Kho Zin lưu những gì',
            body: 'Tên, số điện thoại hoặc e-mail, địa chỉ, xe và thông tin hóa đơn bạn nhập; đơn hàng, điểm, phiếu, đánh giá, tin nhắn, ảnh và hồ sơ bạn gửi; tên kiểu máy của các thiết bị đã đăng nhập.\nTừ khóa không tìm ra hàng được đếm để cải thiện tìm kiếm, không gắn với tài khoản. Việc tìm kiếm chạy trên máy chủ của Kho Zin.'
        },
        access: {
            title: 'Ai xem được',
            body: 'Đơn hàng, chứng từ và hóa đơn: bạn, nhân viên cửa hàng bán và quản trị viên.\nTin nhắn: bạn và nhân viên cửa hàng đó. Quản trị viên chỉ xem phần trò chuyện bị báo cáo.\nCửa hàng thấy tên, hạng và loại hình của bạn. Đối tác nhận phiếu chỉ thấy số điện thoại đã che bớt. Đánh giá cửa hàng được hiện công khai kèm tên của bạn.'
        },
        device: {
            title: 'Trên điện thoại của bạn',
            body: 'Mật khẩu không bao giờ được lưu trên máy. Ứng dụng giữ phiên đăng nhập trong vùng bảo mật của máy, cùng giỏ hàng và các trang đã xem để dùng khi mất mạng. Đăng xuất sẽ xóa dữ liệu của tài khoản khỏi máy.\nMáy ảnh chỉ bật khi bạn quét mã hoặc chụp hình. Ảnh tải lên được xóa thông tin vị trí.'
        },
        security: {
            title: 'Bảo mật',
            body: 'Mọi kết nối đều dùng HTTPS. Máy chủ chỉ giữ bản băm một chiều của mật khẩu. Bạn xem và đăng xuất được từng thiết bị trong Hồ sơ và bảo mật.'
        },
        processors: {
            title: 'Dịch vụ bên ngoài',
            body: 'Dịch vụ gửi e-mail và tin nhắn nhận địa chỉ của bạn cùng nội dung cần gửi. Đơn vị vận chuyển nhận thông tin giao hàng từ cửa hàng.\nKhi ứng dụng gặp lỗi, báo cáo kỹ thuật có thể được gửi tới Sentry, không kèm tên, số điện thoại, địa chỉ hay từ khóa tìm kiếm.'
        },
        deletion: {
            title: 'Xóa tài khoản',
            body: 'Sau {{deletionHours}} giờ kể từ khi bạn yêu cầu, hồ sơ, địa chỉ, tin nhắn, thông báo, điểm và tệp của bạn bị xóa vĩnh viễn. Đơn chưa xác nhận bị hủy.\nSố tiền của các đơn, số sao đánh giá và hóa đơn VAT đã xuất ở lại trong sổ sách của cửa hàng, không còn gắn với tài khoản. Đơn dang dở giữ thông tin nhận hàng và chứng từ đến khi kết thúc. Tin bạn trả lời khách với tư cách nhân viên ở lại với cửa hàng, không kèm tên bạn.'
        }
    }
} as const;
