export const business = {
    tierProgress: {
        label: 'Tiến độ lên hạng',
        remaining: 'Mua thêm {{amount}} để lên hạng {{tier}}',
        reached: 'Đã đủ doanh số hạng {{tier}}. Hạng được xét lại mỗi đêm.',
        topTier: 'Bạn đang ở hạng cao nhất, với giá tốt nhất.'
    },
    shortcuts: {
        bikes: 'Xe của tôi',
        diagrams: 'Tra sơ đồ',
        vouchers: 'Phiếu lắp',
        partners: 'Điểm lắp',
        scan: 'Quét vào giỏ',
        buyAgain: 'Mua lại',
        quickOrder: 'Đặt nhanh',
        priceList: 'Bảng giá',
        substitutes: 'Mã thay thế',
        becomePartner: 'Làm đối tác',
        redeem: 'Nhận phiếu'
    },
    tier: {
        title: 'Hạng và điểm',
        yours: 'Hạng của bạn',
        name: 'Hạng {{tier}}',
        retailName: 'Khách lẻ',
        spend: 'Đã mua trong 12 tháng',
        ladder: 'Mua càng nhiều, giá càng tốt',
        retailStep: 'Có phiếu lắp đặt miễn phí',
        threshold: 'Từ {{amount}}',
        current: 'Hiện tại',
        rulesTitle: 'Cách xét hạng',
        pointsTitle: 'Điểm thưởng',
        pointsHistory: 'Lịch sử điểm',
        pointsBalance: 'Bạn đang có {{points}} điểm',
        rules: {
            spend: {
                title: 'Tính theo đơn đã giao xong',
                body: 'Tiền hàng của 12 tháng gần nhất ở mọi cửa hàng, trước khi trừ điểm và không gồm phí giao.'
            },
            promotion: {
                title: 'Tự động lên hạng mỗi đêm',
                body: 'Đủ mốc là lên, có thể vượt nhiều hạng, không cần thương lượng. Hạng không tự giảm.'
            },
            prices: {
                title: 'Giá hạng áp dụng ngay',
                body: 'Mỗi cửa hàng tự đặt giá cho từng hạng. Hạng cao hơn không bao giờ trả đắt hơn.'
            },
            vouchers: {
                title: 'Phiếu lắp đặt dành cho khách lẻ',
                body: 'Đơn đặt theo giá hạng không kèm phiếu. Phiếu đã nhận vẫn dùng được.'
            },
            value: {
                title: '1 điểm bằng 1 ₫',
                body: 'Trừ thẳng vào tiền hàng khi đặt, không trừ vào phí giao. Điểm không hết hạn.'
            },
            earning: {
                title: 'Nhận điểm khi lắp đặt',
                body: 'Thợ của đối tác nhận điểm cho mỗi phiếu đã lắp. Kho Zin cũng có thể tặng điểm.'
            },
            refund: {
                title: 'Hủy đơn là hoàn điểm',
                body: 'Điểm tự về ví khi đơn bị hủy hoặc khi bạn xóa khoản trả bằng điểm.'
            }
        }
    },
    type: {
        title: 'Loại hình',
        question: 'Bạn thuộc nhóm nào?',
        purpose:
            'Trang chủ sẽ có lối tắt hợp với công việc của bạn, và cửa hàng tư vấn đúng hơn. Giá không thay đổi theo loại hình.',
        skip: 'Bỏ qua',
        continue: 'Tiếp tục',
        save: 'Lưu',
        groups: {
            rider: 'Cho xe của mình',
            workshop: 'Cho xe của khách',
            trade: 'Để bán lại',
            service: 'Làm dịch vụ cùng Kho Zin'
        },
        descriptions: {
            self_repairer: 'Tự thay hoặc mang ra tiệm nhờ lắp',
            mechanic: 'Làm tự do hoặc có tiệm nhỏ',
            garage: 'Xưởng sửa chữa có nhiều thợ',
            showroom: 'Bán xe, có bảo hành và bảo dưỡng',
            retail_shop: 'Bán phụ tùng cho người đi xe',
            wholesale_shop: 'Bỏ mối cho thợ và cửa hàng',
            distributor_level_3: 'Phân phối trong một địa bàn',
            distributor_level_2: 'Phân phối trong tỉnh, thành phố',
            distributor_level_1: 'Phân phối cho nhiều tỉnh',
            service_shop: 'Muốn nhận phiếu lắp đặt và tích điểm'
        }
    },
    quickOrder: {
        title: 'Đặt hàng nhanh',
        heading: 'Dán danh sách cần mua',
        instructions: 'Chép từ Excel, Zalo hoặc gõ tay. Mỗi dòng một mã phụ tùng, rồi đến số lượng.',
        listLabel: 'Mã hàng và số lượng',
        example: '06455-KVB-T01 10\n06430k44v80 x 5\n2ND-E4450-00, 4',
        rowCount: '{{rowCount}}/{{maxRows}} dòng',
        tooLong: 'Danh sách quá dài. Hãy chia thành nhiều lần đặt.',
        paste: 'Dán',
        nothingToPaste: 'Chưa có gì để dán. Hãy sao chép danh sách trước.',
        clear: 'Xóa hết',
        clearTitle: 'Xóa danh sách này?',
        check: 'Kiểm tra giá và tồn kho',
        remainder: 'Đây là những dòng chưa thêm được vào giỏ ở lần trước.',
        otherSources: 'Hoặc lấy từ',
        pickFile: 'Tệp Excel hoặc CSV',
        pickFileHint: 'Có cột “Mã hàng” và cột “Số lượng”'
    },
    preview: {
        title: 'Kiểm tra danh sách',
        reorderTitle: 'Mua lại',
        reorderSubtitle: 'Theo giá và tồn kho hôm nay',
        oneSheet: 'Tệp có nhiều trang tính. Kho Zin chỉ đọc trang “{{sheetName}}”.',
        preferredStore: 'Ưu tiên mua của',
        noPreferredStore: 'Cửa hàng gợi ý cho từng mã',
        storeCoverage: 'Đủ hàng cho {{lineCount}}/{{total}} mã',
        lineCaption: '{{code}} · Dòng {{rows}}',
        statuses: {
            found: 'Đủ hàng',
            several_sellers: 'Đủ hàng · {{sellerCount}} cửa hàng bán',
            substituted: 'Thay cho {{code}}',
            reduced: 'Cần {{requested}}, kho chỉ còn {{available}}',
            out_of_stock: 'Hết hàng',
            superseded: 'Hết hàng, có mã thay thế'
        },
        chooseSeller: 'Chọn cửa hàng',
        chooseSubstitute: 'Chọn mã thay thế',
        stock: 'Còn {{stock}}',
        cell: 'Dòng {{row}} · Cột {{column}}',
        columns: {
            code: 'Mã hàng',
            qty: 'Số lượng'
        },
        reasons: {
            missing_code: 'Thiếu mã hàng',
            unknown_code: 'Không cửa hàng nào bán mã này',
            missing_qty: 'Thiếu số lượng',
            invalid_qty: 'Số lượng phải là số nguyên từ 1 trở lên',
            ambiguous_qty: 'Chưa rõ số lượng. Hãy ghi theo dạng: mã x 10'
        },
        omitted: '{{count}} dòng sẽ không được thêm vào giỏ',
        partCount: '{{count}} mã',
        storeCount: '{{count}} cửa hàng',
        addToCart: 'Thêm vào giỏ'
    },
    frequent: {
        title: 'Hàng hay mua',
        subtitle: 'Những mã bạn đặt nhiều nhất',
        hint: 'Bấm + để thêm đúng số lượng bạn đặt lần trước.',
        reorder: 'Mua lại cả một đơn cũ',
        history: '{{count}} đơn · lần trước × {{qty}}',
        emptyTitle: 'Chưa có hàng hay mua',
        emptyMessage: 'Những mã bạn đã đặt sẽ hiện ở đây để mua lại chỉ với một chạm.',
        search: 'Tìm phụ tùng'
    },
    exports: {
        title: 'Xuất tệp Excel',
        priceList: 'Bảng giá hạng {{tier}}',
        retailPriceList: 'Bảng giá lẻ',
        priceListHint: 'Giá của bạn và tồn kho ngay lúc này',
        store: 'Cửa hàng',
        allStores: 'Tất cả cửa hàng',
        noStores: 'Chưa có cửa hàng nào',
        inStockOnly: 'Chỉ lấy mã còn hàng',
        exportPriceList: 'Xuất bảng giá',
        orders: 'Đơn hàng của tôi',
        ordersHint: 'Từng đơn và từng mã hàng, theo ngày đặt',
        periods: {
            thisMonth: 'Tháng này',
            lastMonth: 'Tháng trước',
            thisYear: 'Năm nay',
            lastYear: 'Năm trước'
        },
        from: 'Từ ngày',
        to: 'Đến ngày',
        exportOrders: 'Xuất đơn hàng'
    }
} as const;
