export const account = {
    addressFields: { name: 'Tên người nhận', phone: 'Số điện thoại' },
    vatFields: {
        taxCode: 'Mã số thuế',
        taxCodeHint: '10 số, 13 số với chi nhánh, hoặc 12 số định danh cá nhân',
        company: 'Tên công ty, hộ kinh doanh',
        address: 'Địa chỉ xuất hóa đơn'
    },
    addresses: { default: 'Mặc định' }
} as const;
