import type { PhrasePatterns } from './lexicon-types';

/** Listings with the attribute come first. Those that have only its opposite are left out. */
export const ATTRIBUTES: Record<string, [label: string, names: PhrasePatterns, opposite?: string]> = {
    front: ['Trước', '[phía|đằng|bánh] trước, trc, fr, front', 'rear'],
    rear: ['Sau', '[phía|đằng|bánh] sau, rr, rear', 'front'],
    left: ['Bên trái', '[bên|phía] trái, lh, left', 'right'],
    right: ['Bên phải', '[bên|phía] phải, rh, right', 'left'],
    scooter: ['Xe ga', 'xe [tay] ga, tay ga, scooter'],
    manual: ['Xe số', 'xe (số|côn|côn tay|tay côn), côn tay'],
    tubeless: ['Không săm', '(không|ko|k) [dùng] (săm|ruột|xăm), tubeless, tl'],
    tubeType: ['Có săm', '(có|dùng|xài) (săm|ruột), tt'],
    injected: ['Fi', 'fi, pgm fi, efi, phun xăng điện tử'],
    abs: ['ABS', '[bản] abs'],
    led: ['LED', 'led'],
    black: ['Màu đen', '[màu] đen'],
    white: ['Màu trắng', '[màu] trắng'],
    red: ['Màu đỏ', '[màu] đỏ'],
    blue: ['Màu xanh', '[màu] xanh'],
    yellow: ['Màu vàng', '[màu] vàng'],
    gray: ['Màu xám', '[màu] xám, màu ghi'],
    brown: ['Màu nâu', '[màu] nâu'],
    silver: ['Màu bạc', 'màu bạc'],
    orange: ['Màu cam', 'màu cam']
};

/** Words that say nothing about which part is meant: politeness, questions, classifiers and sales talk. */
export const FILLERS: PhrasePatterns = [
    '[cho] (mình|em|tôi|anh|chị|tui|cháu|e|mk) [xin] [hỏi], cho hỏi, hỏi, (shop|sốp|ad|bạn|bác|chú|anh|em) [ơi], ơi, alo',
    '[xin] chào, cảm ơn, cám ơn, làm ơn, vui lòng, giúp, giùm, dùm, tư vấn, ạ, à, nhé, nha, nhỉ, vậy, thế, hả, với, đi',
    '[cần|muốn|đang] (mua|tìm|kiếm|thay|đặt|lấy|đổi|sửa), cần, muốn, tìm kiếm, thay thế, bán, có bán, ship, xem',
    '[báo|xin] giá [bao nhiêu|sao|rẻ|sỉ|tốt|nhiêu|bn|cả], bao nhiêu [tiền], bao tiền, nhiêu [tiền], bn, mấy, rẻ [nhất]',
    '(có|còn) [hàng|sẵn], không, ko, k, hông, hem, chưa, được, đc, nào, gì, sao, ở đâu, bên (mình|shop|em|bạn), thế nào',
    '[dùng|dành|xài|lắp|gắn|sử dụng] cho, dùng [chung], tất cả, mọi, universal, xài, (lắp|gắn) [vừa|được], vừa, phù hợp, của, và, hoặc, hay, là, thì, mà, nên',
    '[hàng] (chính hãng|zin|xịn|chuẩn|hãng|thật|chính hiệu|nguyên bản), theo xe, hàng, loại [nào|tốt], tốt [nhất], bền, hiệu',
    'xe [máy|gắn máy|mô tô|điện|máy điện], chống (trượt|trơn|nước), siêu (sáng|bền), phụ tùng, linh kiện, đồ, đời [mới|cũ], năm, dòng, mẫu, bản, phiên bản, mới, cũ, mã [số|hàng], size, cỡ',
    '[1|một|2|hai] (cái|chiếc|bộ|cặp|đôi|chai|lon|sợi|cây|cục|con), [nguyên|trọn|full] (bộ|cụm), combo, set, tấm, miếng, các, những, này, đó',
    'bị, hư, hỏng, mòn, gãy, bể, vỡ, nứt, đứt, rách, cháy, cong, trầy, xước, móp, kêu, rò, rỉ, yếu, mất, kẹt, rồi, quá, lắm, hết, đã, đang',
    'sau khi, trước khi, (có|thì|cần|không) phải, phải (thay|làm|mua|không), trước sau, trước và sau, trái phải, phải trái, (2|hai) bên'
].join(', ');

/** Each names a part when it stands alone, but also begins the names of unrelated parts. */
export const AMBIGUOUS_NOUNS =
    'vỏ ruột bình dầu kính bi cam chống bánh bố bóng mâm đĩa càng khung cùm khóa pin mũ sườn thùng lòng chế phanh biên cốp';

/** Words that can stand inside the name of a part. */
export const NAME_INFIXES = 'trước sau trái phải trên dưới bên phía bộ cụm của cho xe a b';

/** Words that can stand inside the key phrase of a symptom. */
export const COMPLAINT_INFIXES = 'bị rất quá cứ hay khá nó lại thì mà vẫn có thấy đi chạy ra';

/** Words that tell a complaint from the name of a product. */
export const COMPLAINT_MARKERS = 'không ko k chẳng bị cứ mà tự khi lúc thì vẫn quá hoài mãi nghe thấy khó là';
