export const stores = {
    header: {
        caption: 'Chế độ đại lý',
        suspendedCaption: 'Đại lý · Đang tạm ngưng',
        switchToBuying: 'Chuyển sang mua hàng'
    }
} as const;
