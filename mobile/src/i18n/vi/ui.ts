export const ui = {
    back: 'Quay lại',
    close: 'Đóng',
    cancel: 'Không',
    retry: 'Thử lại',
    loading: 'Đang tải',
    seeAll: 'Xem tất cả',
    current: 'Hiện tại',
    verified: 'Đã xác minh',
    copy: { action: 'Sao chép', label: 'Sao chép {{name}}', done: 'Đã sao chép' },
    search: {
        placeholder: 'Tìm kiếm',
        clear: 'Xóa từ khóa',
        emptyTitle: 'Không tìm thấy',
        emptyMessage: 'Hãy kiểm tra chính tả hoặc gõ ngắn hơn.'
    },
    error: {
        title: 'Chưa tải được',
        offlineTitle: 'Không có kết nối',
        notFoundTitle: 'Nội dung không còn nữa',
        forbiddenTitle: 'Không xem được mục này'
    },
    discard: {
        title: 'Bỏ nội dung đã nhập?',
        message: 'Những thay đổi chưa lưu sẽ bị mất.',
        confirm: 'Bỏ thay đổi',
        cancel: 'Nhập tiếp'
    },
    form: {
        invalid: 'Vui lòng kiểm tra lại các mục được tô đỏ.',
        showPassword: 'Hiện mật khẩu',
        hidePassword: 'Ẩn mật khẩu',
        done: 'Xong',
        choose: 'Chọn',
        reason: 'Lý do'
    },
    location: {
        province: 'Tỉnh, thành phố',
        ward: 'Phường, xã',
        street: 'Số nhà, tên đường',
        provinceFirst: 'Chọn tỉnh, thành phố trước',
        searchProvince: 'Tìm theo tên mới hoặc tên cũ',
        searchWard: 'Tìm phường, xã hoặc quận, huyện cũ',
        mergedProvinces: 'Gồm {{names}} cũ',
        formerDistricts: 'Trước thuộc {{names}}'
    },
    quantity: {
        label: 'Số lượng',
        increase: 'Tăng số lượng',
        decrease: 'Giảm số lượng',
        remove: 'Xóa',
        maximum: 'Số lượng tối đa là {{max}}'
    },
    rating: { label: 'Đánh giá', stars: '{{count}} sao', summary: '{{rating}} trên 5 sao', none: 'Mới' },
    viewer: {
        title: 'Xem ảnh',
        image: 'Ảnh {{position}}/{{total}}',
        previous: 'Ảnh trước',
        next: 'Ảnh sau',
        failed: 'Chưa tải được ảnh. Hãy kiểm tra mạng rồi mở lại.'
    },
    product: {
        inStock: 'Còn {{quantity}}',
        lowStock: 'Chỉ còn {{quantity}}',
        outOfStock: 'Hết hàng',
        retailPrice: 'Giá lẻ {{price}}',
        retailTier: 'Giá lẻ',
        dealerTier: 'Giá hạng {{tier}}',
        add: 'Thêm {{name}} vào giỏ'
    },
    store: { productCount: '{{quantity}} mã hàng' }
} as const;
