/** Every action that the audit log records, with the panel's name for it. */
export const AUDIT_ACTION_LABELS = {
    'settings.update': 'Đổi cài đặt',
    'settings.test_mail': 'Gửi thư thử',
    'job.run': 'Chạy tác vụ nền',
    'user.adjust_points': 'Điều chỉnh điểm',
    'user.change_tier': 'Đổi hạng',
    'user.suspend': 'Khóa tài khoản',
    'user.restore': 'Mở khóa tài khoản',
    'user.set_admin': 'Đổi quyền quản trị',
    'user.replace_password': 'Cấp lại mật khẩu'
};
export type AuditAction = keyof typeof AUDIT_ACTION_LABELS;
