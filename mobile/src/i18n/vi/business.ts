export const business = {
    tierProgress: {
        label: 'Tiến độ lên hạng',
        remaining: 'Mua thêm {{amount}} để lên hạng {{tier}}',
        reached: 'Đã đủ doanh số hạng {{tier}}. Hạng được xét lại mỗi đêm.',
        topTier: 'Bạn đang ở hạng cao nhất, với giá tốt nhất.'
    }
} as const;
