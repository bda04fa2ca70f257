export const invoices = {
    title: 'Hóa đơn VAT',
    statuses: {
        draft: 'Chờ xuất',
        signed: 'Đã xuất',
        cancelled: 'Đã hủy'
    },
    batch: 'Hóa đơn đợt {{number}}',
    orderBatch: '{{code}} · Đợt {{number}}',
    deliveredOn: 'Giao ngày {{date}}',
    taxCode: 'Mã số thuế',
    number: 'Số hóa đơn',
    netAmount: 'Tiền chưa thuế',
    vatAmount: 'Thuế GTGT',
    grossAmount: 'Tổng hóa đơn',
    pointsUsed: 'Trong đó trả bằng điểm',
    draftDocument: 'Bản nháp',
    signedDocument: 'Bản đã ký',
    draftNotice: 'Bản nháp chỉ để đối chiếu. Bạn sẽ nhận thông báo khi cửa hàng xuất bản đã ký để kê khai thuế.',
    cancelledDraft: 'Đơn đã được trả lại nên không cần xuất hóa đơn này.',
    cancelledSigned: 'Đơn đã được trả lại. Cửa hàng cần lập hóa đơn điều chỉnh cho bản đã ký.',
    emptyTitle: 'Chưa có hóa đơn',
    emptyMessage: 'Mỗi đợt giao xong sẽ có một hóa đơn ở đây.',
    backToOrder: 'Về đơn hàng',
    queueEmpty: {
        draft: {
            title: 'Không còn hóa đơn nào chờ xuất',
            message: 'Khi giao xong một đợt của đơn có yêu cầu VAT, bản nháp sẽ hiện ở đây.'
        },
        signed: {
            title: 'Chưa xuất hóa đơn nào',
            message: 'Hãy ghi nhận hóa đơn đã ký ở mục Chờ xuất.'
        },
        cancelled: {
            title: 'Không có hóa đơn bị hủy',
            message: 'Hóa đơn của đơn bị trả lại sẽ nằm ở đây.'
        }
    },
    signing: {
        title: 'Ghi nhận hóa đơn đã ký',
        edit: 'Sửa',
        series: 'Ký hiệu',
        seriesPlaceholder: 'Không bắt buộc. Ví dụ: 1C27TAA',
        file: 'Tệp hóa đơn',
        filePlaceholder: 'Chọn tệp PDF hoặc ảnh',
        fileHint: 'Tải từ phần mềm hóa đơn điện tử của cửa hàng.',
        submit: 'Lưu và gửi cho khách',
        saved: 'Đã gửi hóa đơn cho khách.'
    }
} as const;
