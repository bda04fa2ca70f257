export const dealer = {
    search: {
        orders: 'Tìm mã đơn, tên, số điện thoại',
        payments: 'Tìm số tiền, mã đơn, tên khách',
        noMatchTitle: 'Không có đơn nào phù hợp',
        noMatchMessage: 'Hãy thử mã đơn, tên khách, số điện thoại hoặc đúng tổng tiền của đơn.',
        clear: 'Về danh sách đơn'
    },
    empty: {
        needsAction: {
            title: 'Đã xử lý hết đơn',
            message: 'Đơn mới sẽ hiện ở đây ngay khi khách đặt.'
        },
        shipping: {
            title: 'Không có đơn đang giao',
            message: 'Gửi một đợt giao, đơn sẽ chuyển sang đây.'
        },
        delivered: {
            title: 'Chưa có đơn giao xong',
            message: 'Đơn chuyển sang đây khi mọi đợt đã giao.'
        },
        awaitingPayment: {
            title: 'Không có đơn chờ thanh toán',
            message: 'Đơn VietQR khách chưa chuyển đủ tiền sẽ hiện ở đây.'
        },
        cancelled: {
            title: 'Không có đơn bị hủy',
            message: 'Đơn bị hủy, từ chối hoặc trả lại sẽ hiện ở đây.'
        },
        proofsToReview: {
            title: 'Không có ảnh chờ duyệt',
            message: 'Ảnh chuyển khoản sẽ hiện ở đây ngay khi khách gửi.'
        },
        codToCollect: {
            title: 'Đã thu hết tiền COD',
            message: 'Tiền thu hộ của các đợt đã gửi sẽ hiện ở đây.'
        },
        refundsOwed: {
            title: 'Không có khoản cần hoàn',
            message: 'Tiền khách trả thừa hoặc trả cho đơn đã hủy sẽ hiện ở đây.'
        }
    },
    card: {
        lineCount: '{{count}} mã hàng',
        proofSent: 'Đã gửi ảnh chuyển khoản',
        batchCount: '{{count}} đợt giao',
        noBatch: 'Chưa có đợt giao',
        claimed: 'Khách báo đã chuyển {{amount}}',
        amounts: {
            proofsToReview: 'Cần thu',
            codToCollect: 'Tiền thu hộ',
            refundsOwed: 'Cần hoàn khách'
        }
    },
    nextStep: {
        await_payment: 'Đang chờ khách chuyển khoản.',
        review_proof: 'Đối chiếu ảnh với tài khoản ngân hàng.',
        confirm: 'Kiểm tra hàng rồi xác nhận đơn.',
        create_batch: 'Còn hàng chưa xếp vào đợt giao.',
        ship_batch: 'Có đợt đang soạn, chờ gửi đi.',
        deliver_batch: 'Xác nhận khi khách đã nhận hàng.',
        record_cash: 'Ghi nhận khi tiền thu hộ đã về.',
        pay_refund: 'Cửa hàng cần hoàn tiền cho khách.'
    },
    order: {
        title: 'Xử lý đơn hàng',
        confirm: 'Xác nhận đơn',
        confirmed: 'Đã xác nhận đơn',
        decline: 'Từ chối',
        invoices: 'Hóa đơn VAT'
    },
    actions: {
        create_batch: 'Tạo đợt giao',
        record_transfer: 'Ghi nhận chuyển khoản',
        record_cash: 'Ghi nhận tiền thu hộ',
        pay_refund: 'Ghi nhận hoàn tiền',
        close_units: 'Bớt hàng thiếu',
        decline: 'Từ chối đơn'
    },
    buyer: {
        erased: 'Tài khoản đã xóa',
        call: 'Gọi cho khách',
        chat: 'Nhắn cho khách'
    },
    decline: {
        title: 'Từ chối đơn {{code}}',
        hint: 'Đơn sẽ bị hủy và khách thấy lý do này.',
        refundHint: 'Đơn sẽ bị hủy và cửa hàng phải hoàn khách {{amount}}.',
        submit: 'Từ chối và hủy đơn',
        done: 'Đã hủy đơn'
    },
    proof: {
        photo: 'Ảnh chuyển khoản',
        zoom: 'Phóng to ảnh chuyển khoản',
        due: 'Cần thu',
        claimed: 'Khách báo đã chuyển',
        reference: 'Nội dung',
        hint: 'Nhập đúng số tiền đã về tài khoản ngân hàng.',
        approve: 'Duyệt',
        approved: 'Đã duyệt chuyển khoản',
        reject: 'Từ chối',
        rejectTitle: 'Từ chối ảnh chuyển khoản',
        rejectHint: 'Đây là lần từ chối thứ {{number}}. Đến lần thứ {{max}}, đơn sẽ tự hủy.',
        rejectSubmit: 'Từ chối ảnh',
        rejected: 'Đã từ chối ảnh chuyển khoản'
    },
    record: {
        receivedAmount: 'Số tiền thực nhận',
        refundedAmount: 'Số tiền đã hoàn',
        note: 'Ghi chú',
        notePlaceholder: 'Không bắt buộc. Khách cũng thấy',
        record_transfer: {
            expected: 'Cần thu',
            hint: 'Dùng khi tiền đã về tài khoản mà khách không gửi ảnh.',
            submit: 'Đã nhận tiền',
            done: 'Đã ghi nhận chuyển khoản'
        },
        record_cash: {
            expected: 'Cần thu',
            hint: 'Ghi nhận khi tiền thu hộ đã về tới cửa hàng.',
            submit: 'Đã nhận tiền',
            done: 'Đã ghi nhận tiền thu hộ'
        },
        pay_refund: {
            expected: 'Cần hoàn',
            hint: 'Hãy trả tiền cho khách trước. Kho Zin chỉ ghi nhận, không chuyển tiền.',
            submit: 'Đã hoàn tiền',
            done: 'Đã ghi nhận hoàn tiền'
        }
    },
    mismatch: {
        title: 'Ghi nhận {{amount}}?',
        confirm: 'Vẫn ghi nhận',
        cancel: 'Sửa số tiền'
    },
    selection: {
        remaining: 'Còn {{remaining}}/{{ordered}} {{unit}}',
        selectAll: 'Chọn tất cả',
        clear: 'Bỏ chọn hết',
        search: 'Tìm tên hoặc mã phụ tùng',
        noMatch: 'Không có mã hàng nào phù hợp',
        summary: 'Đã chọn {{selectedCount}}/{{lineCount}} mã hàng',
        changedTitle: 'Đơn hàng vừa thay đổi',
        changedMessage: 'Phần hàng này đã được xếp đợt, gửi đi hoặc hủy.',
        leave: 'Xem tình trạng mới'
    },
    editor: {
        title: 'Đợt giao',
        editTitle: 'Sửa đợt {{number}}',
        lines: 'Hàng trong đợt',
        save: 'Lưu đợt giao',
        created: 'Đã tạo đợt giao',
        saved: 'Đã lưu đợt giao'
    },
    tracking: {
        carrier: 'Đơn vị vận chuyển',
        trackingNo: 'Mã vận đơn',
        placeholder: 'Hoặc số phiếu gửi, biển số xe'
    },
    closure: {
        explanation: 'Chọn số lượng cửa hàng không cung cấp được. Tiền hàng sẽ giảm tương ứng.',
        reason: 'Lý do',
        lines: 'Hàng cần bớt',
        submit: 'Bớt khỏi đơn',
        confirmTitle: 'Bớt {{amount}} tiền hàng?',
        confirmMessage: 'Hàng đã bớt không thêm lại vào đơn được.',
        cancelsOrder: 'Đơn không còn hàng nào nên sẽ bị hủy.',
        confirm: 'Bớt hàng',
        done: 'Đã bớt hàng khỏi đơn'
    },
    batch: {
        menu: 'Tùy chọn đợt {{number}}',
        ship: 'Gửi hàng đợt {{number}}',
        deliver: 'Xác nhận đã giao đợt {{number}}',
        record_cash: 'Ghi nhận tiền thu hộ đợt {{number}}',
        edit: 'Sửa đợt {{number}}',
        return: 'Đợt {{number}} bị hoàn về',
        delete: 'Xóa đợt {{number}}'
    },
    ship: {
        hint: 'Gửi rồi sẽ trừ kho và không sửa đợt được nữa.',
        cod: 'Báo đơn vị vận chuyển thu hộ {{amount}}.',
        submit: 'Xác nhận gửi hàng',
        done: 'Đã gửi đợt {{number}}'
    },
    deliver: {
        title: 'Khách đã nhận đợt {{number}}?',
        message: 'Xác nhận rồi sẽ không đổi lại được.',
        confirm: 'Đã giao',
        done: 'Đã giao đợt {{number}}'
    },
    delete: {
        title: 'Xóa đợt {{number}}?',
        message: 'Hàng vẫn ở trong đơn và có thể xếp vào đợt khác.',
        confirm: 'Xóa đợt',
        done: 'Đã xóa đợt {{number}}'
    },
    return: {
        hint: 'Hàng được nhập lại kho. Bạn có thể gửi lại hoặc bớt khỏi đơn.',
        submit: 'Đã nhận lại hàng',
        done: 'Đã nhập lại hàng đợt {{number}}'
    },
    handover: {
        title: 'Biên bản bàn giao',
        hint: 'Khách xem được biên bản ngay trong đơn hàng.',
        placeholder: 'PDF hoặc ảnh, có thể thêm sau',
        pdf: 'Chọn tệp PDF',
        camera: 'Chụp ảnh biên bản',
        library: 'Chọn ảnh từ thư viện',
        remove: 'Bỏ tệp đã chọn',
        print: 'In biên bản',
        attach: 'Đính kèm',
        replace: 'Đổi tệp',
        attached: 'Đã đính kèm biên bản'
    }
} as const;
