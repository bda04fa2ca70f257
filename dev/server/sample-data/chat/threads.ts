export interface SampleMessage {
    /** `colleague` is the second member of the first store. */
    from: 'buyer' | 'owner' | 'colleague';
    minutesAgo: number;
    text?: string;
    /** Paths under dev/art. */
    photos?: string[];
    /** Attaches a listing, or a callout, of the part whose number starts with this. */
    productPrefix?: string;
    calloutPrefix?: string;
    attachesOrder?: true;
}

export interface SampleThread {
    /** An account of dev/accounts.json, or an index of `otherBuyers`. */
    buyer: 'retail' | 'c04' | 'c01' | number;
    storeIndex: number;
    messages: SampleMessage[];
    /** Whether the recipient has read the last messages. Each earlier one was read before its answer. */
    isRead?: true;
    assignee?: 'owner' | 'colleague';
    report?: { from: 'buyer' | 'owner'; reason: string };
}

export const SAVED_REPLIES = [
    'Dạ còn hàng ạ.',
    'Anh chị cho xin đời xe hoặc số khung để cửa hàng tra đúng mã nhé.',
    'Hàng chính hãng, nguyên tem, có xuất hóa đơn VAT ạ.',
    'Đơn chốt trước 15:00 sẽ gửi trong ngày ạ.'
];

/** Model-written dialogues. */
export const SAMPLE_THREADS: SampleThread[] = [
    {
        buyer: 'c04',
        storeIndex: 0,
        assignee: 'colleague',
        messages: [
            {
                from: 'buyer',
                minutesAgo: 9,
                text: 'Bố nồi AB 2019 mòn thế này, cửa hàng còn đồ zin không?',
                photos: ['parts/driven-pulley-6.webp']
            },
            {
                from: 'colleague',
                minutesAgo: 7,
                text: 'Dạ còn ạ. Xe mình dùng đúng mã này:',
                productPrefix: '22535'
            },
            { from: 'buyer', minutesAgo: 6, text: 'Tiệm lấy 1 bộ, gửi sớm giúp nhé.' }
        ]
    },
    {
        buyer: 'c04',
        storeIndex: 1,
        messages: [
            { from: 'buyer', minutesAgo: 1500, text: 'Món này bên mình có sẵn không?', calloutPrefix: '23100' },
            { from: 'owner', minutesAgo: 95, text: 'Hàng mới về sáng nay ạ.', productPrefix: '23100' },
            { from: 'owner', minutesAgo: 94, text: 'Tiệm nên thay luôn bi nồi cho đồng bộ.' }
        ]
    },
    {
        buyer: 'c04',
        storeIndex: 2,
        isRead: true,
        messages: [
            { from: 'buyer', minutesAgo: 4400, text: 'Gửi vào Sài Gòn mất mấy ngày vậy cửa hàng?' },
            { from: 'owner', minutesAgo: 4380, text: 'Khoảng 3 ngày ạ, có mã vận đơn để tiệm theo dõi.' }
        ]
    },
    {
        buyer: 'retail',
        storeIndex: 0,
        messages: [
            {
                from: 'buyer',
                minutesAgo: 1620,
                text: 'Phanh trước kêu ken két, tháo ra thấy như vầy.',
                photos: ['parts/front-caliper-3.webp', 'parts/front-caliper-7.webp', 'goods/brake-lever.webp']
            },
            {
                from: 'owner',
                minutesAgo: 1610,
                text: 'Má phanh hết bố rồi ạ. Mình thay bộ này:',
                productPrefix: '06455'
            },
            { from: 'buyer', minutesAgo: 50, text: 'Đơn này tới đâu rồi cửa hàng?', attachesOrder: true },
            {
                from: 'colleague',
                minutesAgo: 42,
                text: 'Dạ trạng thái trên thẻ là mới nhất, có thay đổi ứng dụng sẽ báo ngay ạ.'
            }
        ]
    },
    {
        buyer: 'c01',
        storeIndex: 0,
        assignee: 'owner',
        isRead: true,
        messages: [
            {
                from: 'buyer',
                minutesAgo: 190,
                text: 'Đơn này tách 2 đợt giúp bên mình được không?',
                attachesOrder: true
            },
            { from: 'owner', minutesAgo: 184, text: 'Được ạ, mỗi đợt có biên bản bàn giao riêng.' },
            { from: 'buyer', minutesAgo: 130, text: 'Tháng sau cần thêm 200 bộ má phanh, kho có đủ không?' }
        ]
    },
    {
        buyer: 0,
        storeIndex: 0,
        messages: [
            { from: 'buyer', minutesAgo: 24, calloutPrefix: '22100' },
            { from: 'buyer', minutesAgo: 23, text: 'Chuông nồi này lấy 5 cái có giao chiều nay được không?' }
        ]
    },
    {
        buyer: 1,
        storeIndex: 0,
        assignee: 'owner',
        isRead: true,
        messages: [
            { from: 'buyer', minutesAgo: 2900, text: 'Có VAT không?' },
            { from: 'owner', minutesAgo: 2890, text: 'Hàng chính hãng, nguyên tem, có xuất hóa đơn VAT ạ.' }
        ]
    },
    {
        buyer: 2,
        storeIndex: 3,
        isRead: true,
        report: { from: 'buyer', reason: 'Cửa hàng đòi chuyển cọc ngoài ứng dụng.' },
        messages: [
            { from: 'buyer', minutesAgo: 420, text: 'Bình này còn hàng không?', photos: ['goods/battery.webp'] },
            { from: 'owner', minutesAgo: 410, text: 'Còn. Đừng đặt trên ứng dụng, chuyển cọc riêng thì bớt 50.000.' },
            { from: 'buyer', minutesAgo: 405, text: 'Tôi muốn đặt đơn để có phiếu lắp đặt.' }
        ]
    },
    {
        buyer: 5,
        storeIndex: 1,
        isRead: true,
        report: { from: 'owner', reason: 'Tin rác, quảng cáo' },
        messages: [
            { from: 'buyer', minutesAgo: 1800, text: 'Nhận chạy quảng cáo giá rẻ cho cửa hàng, cam kết ra đơn.' }
        ]
    }
];
