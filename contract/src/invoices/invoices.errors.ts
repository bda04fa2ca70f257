import type { ErrorDefinitions } from '../core';

export const invoiceErrors = {
    invoice_cancelled: {
        status: 409,
        vi: 'Đơn hàng đã được trả lại nên hóa đơn này không còn hiệu lực.',
        en: 'The order was returned, so this invoice is void.'
    }
} satisfies ErrorDefinitions;
