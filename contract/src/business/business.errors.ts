import type { ErrorDefinitions } from '../core';

export const businessErrors = {
    order_list_empty: {
        status: 400,
        vi: 'Không thấy mã hàng nào. Mỗi dòng cần một mã và số lượng, ví dụ: 06455-KVB-T01 x 10.',
        en: 'No part numbers were found. Each line needs a part number and a quantity, such as 06455-KVB-T01 x 10.'
    },
    order_list_too_long: {
        status: 413,
        vi: 'Danh sách có hơn {{maxRows}} dòng. Hãy chia thành nhiều lần đặt.',
        en: 'The list has more than {{maxRows}} lines. Split it into several orders.'
    },
    order_list_column_unclear: {
        status: 400,
        vi: 'Dòng tiêu đề (dòng {{row}}) cần có đúng một cột “{{column}}”. Hãy sửa tên cột rồi thử lại.',
        en: 'The header (row {{row}}) needs exactly one “{{column}}” column. Rename the columns and try again.'
    }
} satisfies ErrorDefinitions;
