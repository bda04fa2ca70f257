import type { ErrorDefinitions } from '../core';

export const chatErrors = {
    own_store_conversation: {
        status: 403,
        vi: 'Đây là cửa hàng của bạn. Tin nhắn của khách nằm trong chế độ đại lý.',
        en: 'This is your own store. Its customers’ messages are in dealer mode.'
    },
    conversation_blocked: {
        status: 403,
        vi: 'Cuộc trò chuyện đang bị chặn nên không gửi được tin nhắn.',
        en: 'This conversation is blocked, so the message was not sent.'
    },
    conversation_already_claimed: {
        status: 409,
        vi: '{{assigneeName}} đã nhận cuộc trò chuyện này.',
        en: '{{assigneeName}} has already claimed this conversation.'
    },
    chat_attachment_unavailable: {
        status: 409,
        vi: 'Nội dung đính kèm không còn gửi được trong cuộc trò chuyện này.',
        en: 'The attachment can no longer be sent in this conversation.'
    },
    chat_report_pending: {
        status: 409,
        vi: 'Kho Zin đang xem xét báo cáo trước của bạn về cuộc trò chuyện này.',
        en: 'Kho Zin is still reviewing your earlier report of this conversation.'
    },
    saved_reply_limit_reached: {
        status: 409,
        vi: 'Mỗi cửa hàng lưu được tối đa {{limit}} câu trả lời mẫu.',
        en: 'A store can keep at most {{limit}} saved replies.'
    }
} satisfies ErrorDefinitions;
