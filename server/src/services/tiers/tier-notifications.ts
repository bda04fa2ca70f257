import type { LocalizedText, Tier } from '@kho-zin/contract';
import type { Context } from '../../context';
import { sendNotification } from '../notifications';

interface TierNotice {
    userIds: string[];
    tier: Tier;
    cause: 'promotion' | 'adjustment';
}

function describePrices(tier: Tier): LocalizedText {
    if (tier === 'RETAIL') return { vi: 'Từ bây giờ bạn mua theo giá lẻ.', en: 'You now pay retail prices.' };
    return {
        vi: `Từ bây giờ bạn mua theo giá hạng ${tier}. Phiếu lắp đặt miễn phí chỉ dành cho khách lẻ.`,
        en: `You now pay ${tier} prices. Free installation vouchers are for retail buyers only.`
    };
}

export function notifyTierChange(context: Context, { userIds, tier, cause }: TierNotice): Promise<void> {
    const titles = {
        promotion: { vi: `Chúc mừng! Bạn đã lên hạng ${tier}`, en: `Congratulations! You have reached tier ${tier}` },
        adjustment: { vi: 'Kho Zin đã điều chỉnh hạng của bạn', en: 'Kho Zin has changed your tier' }
    };
    return sendNotification(context, {
        recipients: { userIds },
        kind: 'account',
        title: titles[cause],
        body: describePrices(tier),
        target: { type: 'tier' }
    });
}
