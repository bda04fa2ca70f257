import { TEAM_ROLE_LABELS, type LocalizedText, type PartnerDecision, type PartnerRole } from '@kho-zin/contract';
import type { NotificationDraft } from '../notifications';

type PartnerNotification = Omit<NotificationDraft, 'recipients'>;

const PARTNER_NEWS = { kind: 'account', target: { type: 'partnerApplication' } } as const;

const DECISION_TITLES: Record<PartnerDecision['action'], LocalizedText> = {
    certify: { vi: 'Tiệm của bạn đã được chứng nhận', en: 'Your shop is certified' },
    request_info: { vi: 'Hồ sơ đối tác cần bổ sung', en: 'Your partner application needs more information' },
    reject: { vi: 'Hồ sơ đối tác chưa được duyệt', en: 'Your partner application was rejected' },
    suspend: { vi: 'Tiệm bị tạm ngưng nhận phiếu', en: 'Your shop is suspended' },
    restore: { vi: 'Tiệm đã được nhận phiếu trở lại', en: 'Your shop can take vouchers again' }
};

export function buildDecisionNotification(decision: PartnerDecision, partnerCode: string | null): PartnerNotification {
    const body =
        'reason' in decision
            ? { vi: decision.reason, en: decision.reason }
            : {
                  vi: `Mã đối tác của tiệm là ${partnerCode}. Vào chế độ đối tác để nhận phiếu lắp đặt.`,
                  en: `Your partner code is ${partnerCode}. Switch to partner mode to take vouchers.`
              };
    return { ...PARTNER_NEWS, title: DECISION_TITLES[decision.action], body };
}

export function buildJoinNotification(memberName: string): PartnerNotification {
    return {
        ...PARTNER_NEWS,
        title: { vi: 'Tiệm có thợ mới', en: 'A new mechanic joined' },
        body: { vi: `${memberName} đã tham gia bằng mã mời.`, en: `${memberName} joined with an invitation code.` }
    };
}

export function buildRemovalNotification(partnerName: string): PartnerNotification {
    return {
        ...PARTNER_NEWS,
        title: { vi: `Bạn không còn là thợ của ${partnerName}`, en: `You were removed from ${partnerName}` },
        body: { vi: 'Điểm đã nhận vẫn thuộc về bạn.', en: 'The points that you earned are still yours.' }
    };
}

export function buildRoleNotification(partnerName: string, role: PartnerRole): PartnerNotification {
    const { vi, en } = TEAM_ROLE_LABELS[role];
    return {
        ...PARTNER_NEWS,
        title: { vi: 'Vai trò của bạn đã thay đổi', en: 'Your role has changed' },
        body: { vi: `${partnerName}: ${vi}`, en: `${partnerName}: ${en}` }
    };
}
