import type { ErrorDefinitions } from '../core';

export const accountErrors = {
    address_limit_reached: {
        status: 409,
        vi: 'Sổ địa chỉ lưu được tối đa {{maxCount}} địa chỉ. Hãy xóa bớt rồi thêm lại.',
        en: 'You can save up to {{maxCount}} addresses. Delete one to add another.'
    },
    sms_unavailable: {
        status: 409,
        vi: 'Kho Zin chưa gửi được mã qua tin nhắn. Hãy dùng e-mail.',
        en: 'Kho Zin cannot send codes by text message yet. Please use an e-mail address.'
    }
} satisfies ErrorDefinitions;
