/** The panel's name for each field that an audit entry can hold. */
export const FIELD_LABELS: Record<string, string> = {
    hotline: 'Số tổng đài',
    installRewardPoints: 'Điểm thưởng mỗi phiếu',
    defaultVatRate: 'Thuế suất mặc định',
    maxUnknownVoucherCodes: 'Số lần nhập sai mã',
    maxDailyRedemptions: 'Số phiếu mỗi ngày',
    pointsBalance: 'Điểm',
    tier: 'Hạng',
    tierHoldUntil: 'Giữ hạng đến',
    suspendedAt: 'Khóa lúc',
    isAdmin: 'Quản trị viên'
};
