import { TEAM_ROLE_LABELS, type BankAccount, type StoreRole } from '@kho-zin/contract';
import type { NotificationDraft } from '../notifications';

export type StoreNotification = Omit<NotificationDraft, 'recipients'>;

const APPLICATION_NEWS = { kind: 'account', target: { type: 'storeApplication' } } as const;
const STORE_NEWS = { kind: 'store', target: { type: 'storeSettings' } } as const;

function formatMaskedAccount({ bankName, accountNumber }: BankAccount): string {
    return `${bankName} ···${accountNumber.slice(-4)}`;
}

export const storeNotifications = {
    verified: (storeName: string): StoreNotification => ({
        ...APPLICATION_NEWS,
        title: { vi: 'Cửa hàng đã được xác minh', en: 'Your store is verified' },
        body: {
            vi: `${storeName} đã mở trên Kho Zin. Vào chế độ đại lý để bắt đầu bán.`,
            en: `${storeName} is open on Kho Zin. Switch to dealer mode to start selling.`
        }
    }),
    declined: (reason: string): StoreNotification => ({
        ...APPLICATION_NEWS,
        title: { vi: 'Hồ sơ cửa hàng chưa được duyệt', en: 'Your store application was declined' },
        body: { vi: reason, en: reason }
    }),
    suspended: (reason: string): StoreNotification => ({
        ...STORE_NEWS,
        title: { vi: 'Cửa hàng bị tạm ngưng', en: 'Your store is suspended' },
        body: { vi: reason, en: reason }
    }),
    restored: (storeName: string): StoreNotification => ({
        ...STORE_NEWS,
        title: { vi: 'Cửa hàng đã hoạt động lại', en: 'Your store is open again' },
        body: { vi: `Khách đã có thể đặt hàng tại ${storeName}.`, en: `Buyers can order from ${storeName} again.` }
    }),
    bankChangeRequested: (account: BankAccount): StoreNotification => ({
        ...STORE_NEWS,
        title: { vi: 'Có yêu cầu đổi tài khoản nhận tiền', en: 'A bank account change was requested' },
        body: {
            vi: `${formatMaskedAccount(account)} đang chờ Kho Zin duyệt.`,
            en: `${formatMaskedAccount(account)} is awaiting approval.`
        }
    }),
    bankChangeApproved: (account: BankAccount): StoreNotification => ({
        ...STORE_NEWS,
        title: { vi: 'Tài khoản nhận tiền đã được duyệt', en: 'Your bank account is approved' },
        body: {
            vi: `Đơn VietQR mới sẽ chuyển vào ${formatMaskedAccount(account)}.`,
            en: `New VietQR orders are paid to ${formatMaskedAccount(account)}.`
        }
    }),
    bankChangeRejected: (reason: string): StoreNotification => ({
        ...STORE_NEWS,
        title: { vi: 'Tài khoản nhận tiền chưa được duyệt', en: 'Your bank account was rejected' },
        body: { vi: reason, en: reason }
    }),
    memberJoined: (memberName: string): StoreNotification => ({
        ...STORE_NEWS,
        title: { vi: 'Cửa hàng có nhân viên mới', en: 'A new staff member joined' },
        body: { vi: `${memberName} đã tham gia bằng mã mời.`, en: `${memberName} joined with an invitation code.` }
    }),
    memberLeft: (memberName: string): StoreNotification => ({
        ...STORE_NEWS,
        title: { vi: 'Một thành viên đã rời cửa hàng', en: 'A member left the store' },
        body: {
            vi: `Các cuộc trò chuyện của ${memberName} đã trở về hộp thư chung.`,
            en: `The chats of ${memberName} are back in the shared inbox.`
        }
    }),
    memberRemoved: (storeName: string): StoreNotification => ({
        ...APPLICATION_NEWS,
        title: { vi: `Bạn không còn là thành viên của ${storeName}`, en: `You were removed from ${storeName}` },
        body: { vi: 'Tài khoản của bạn vẫn mua hàng như bình thường.', en: 'You can still buy with your account.' }
    }),
    roleChanged: (storeName: string, role: StoreRole): StoreNotification => ({
        ...STORE_NEWS,
        title: { vi: 'Vai trò của bạn đã thay đổi', en: 'Your role has changed' },
        body: { vi: `${storeName}: ${TEAM_ROLE_LABELS[role].vi}`, en: `${storeName}: ${TEAM_ROLE_LABELS[role].en}` }
    })
};
