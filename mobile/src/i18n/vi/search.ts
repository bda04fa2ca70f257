export const search = {
    placeholder: 'Tìm tên, mã, đời xe',
    storePlaceholder: 'Tìm trong cửa hàng',
    searchFor: 'Tìm “{{query}}”',
    scan: 'Quét mã vạch',
    start: {
        recent: 'Tìm gần đây',
        clearRecent: 'Xóa hết',
        removeRecent: 'Xóa “{{query}}” khỏi lịch sử',
        popular: 'Phụ tùng hay thay',
        symptomsTitle: 'Không biết tên món? Cứ tả bệnh của xe',
        symptomsMessage: 'Kho Zin hiểu tiếng thợ Bắc, Nam và cả chữ không dấu.',
        scanHint: 'Mã trên túi phụ tùng, chai nhớt, lốp',
        diagrams: 'Tìm trên sơ đồ',
        diagramsHint: 'Chọn xe rồi chạm vào món cần mua'
    },
    reading: {
        title: 'Kho Zin hiểu bạn đang tìm',
        edit: 'Sửa',
        remove: 'Bỏ {{label}}',
        ignored: 'Không có món nào khớp “{{words}}” nên Kho Zin đã tìm theo các từ còn lại.',
        bikeIgnored: 'Chưa có món này cho {{bike}}. Kết quả dưới đây là của xe khác.',
        symptom: 'Đây là những món hay gây ra bệnh này. Nên nhờ thợ kiểm tra trước khi thay.'
    },
    filters: {
        brand: 'Hãng',
        anyBrand: 'Hãng: Tất cả',
        modelLine: 'Dòng xe',
        myBike: 'Xe của tôi',
        all: { brand: 'Tất cả các hãng', modelLine: 'Tất cả dòng xe', storeId: 'Tất cả cửa hàng' },
        storeId: 'Cửa hàng',
        inStock: 'Còn hàng',
        clear: 'Bỏ bộ lọc'
    },
    sort: { title: 'Sắp xếp', relevance: 'Phù hợp nhất', price_asc: 'Giá thấp trước', price_desc: 'Giá cao trước' },
    results: {
        count: '{{count}} kết quả',
        manyCount: '{{count}}+ kết quả',
        retail: 'Giá lẻ',
        tier: 'Giá hạng {{tier}}'
    },
    diagram: { title: 'Xem trên sơ đồ: {{group}}', caption: '{{model}} · {{years}} · Số {{calloutNo}}' },
    empty: {
        title: 'Chưa tìm thấy phụ tùng này',
        message: 'Thử tên gọi khác, mã in trên túi phụ tùng, hoặc nhờ người rành xe tìm giúp.',
        filteredMessage: 'Không có món nào khớp các bộ lọc đang chọn.',
        askDealer: 'Hỏi đại lý',
        askConsultant: 'Gọi bảng vàng tư vấn'
    },
    camera: {
        torchOn: 'Bật đèn',
        torchOff: 'Tắt đèn',
        zoom: 'Phóng to',
        zoomLevel: 'Phóng mức {{level}}',
        deniedTitle: 'Cần quyền dùng camera',
        deniedMessage: 'Kho Zin cần camera để đọc mã vạch và mã QR. Hãy bật quyền Camera trong Cài đặt rồi quay lại.',
        openSettings: 'Mở cài đặt',
        askAgain: 'Cho phép ngay',
        failedTitle: 'Không mở được camera',
        failedMessage: 'Hãy đóng ứng dụng khác đang dùng camera rồi thử lại, hoặc nhập mã bằng tay.'
    },
    scanner: {
        stockTitle: 'Quét tìm trong kho',
        modes: { product: 'Xem sản phẩm', cart: 'Quét vào giỏ' },
        hints: {
            product: 'Đưa mã vạch vào khung. Túi nhăn thì vuốt phẳng và phóng to.',
            cart: 'Mỗi lần đưa mã vào khung, giỏ thêm một món.',
            stock: 'Quét mã của món cần sửa giá hoặc tồn kho.'
        },
        typeCode: 'Nhập mã bằng tay',
        codeLabel: 'Mã vạch hoặc mã phụ tùng',
        codeHint: 'Có hay không có dấu gạch đều được.',
        lookUp: 'Tra mã',
        notFound: 'Không tìm thấy sản phẩm',
        notInStock: 'Kho chưa có món này',
        code: 'Mã {{code}}',
        searchManually: 'Tìm thủ công',
        addListing: 'Thêm vào kho',
        inCart: 'Trong giỏ: {{quantity}}',
        viewCart: 'Xem giỏ · đã quét {{count}}'
    }
} as const;
