import type { ErrorDefinitions } from '../core';

export const accountErrors = {
    address_limit_reached: {
        status: 409,
        vi: 'Sổ địa chỉ lưu được tối đa {{maxCount}} địa chỉ. Hãy xóa bớt rồi thêm lại.',
        en: 'You can save up to {{maxCount}} addresses. Delete one to add another.'
    },
    role_handover_required: {
        status: 409,
        vi: 'Hãy bàn giao quyền chủ hoặc quyền quản trị cho người khác trước khi xóa tài khoản.',
        en: 'Hand your owner or admin role to someone else before you delete the account.'
    },
    sms_unavailable: {
        status: 409,
        vi: 'Kho Zin chưa gửi được mã qua tin nhắn. Hãy dùng e-mail.',
        en: 'Kho Zin cannot send codes by text message yet. Please use an e-mail address.'
    }
} satisfies ErrorDefinitions;
