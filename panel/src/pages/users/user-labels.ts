import type { AccountStatus, Tier, UserRole } from '@kho-zin/contract';

export const TIER_NAMES: Record<Tier, string> = {
    RETAIL: 'Khách lẻ',
    C04: 'Hạng C04',
    C03: 'Hạng C03',
    C02: 'Hạng C02',
    C01: 'Hạng C01'
};

export const MEMBERSHIP_LABELS: Record<Exclude<UserRole, 'buyer'>, string> = {
    admin: 'Quản trị viên',
    dealer_staff: 'Nhân sự đại lý',
    partner: 'Đối tác lắp đặt'
};

export const ACCOUNT_STATUS_LABELS: Record<AccountStatus, string> = {
    active: 'Hoạt động',
    suspended: 'Đang khóa',
    deletion_pending: 'Chờ xóa'
};
