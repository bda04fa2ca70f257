import type { LocalizedText } from '@kho-zin/contract';
import { runInTransaction, type Context, type ServerContext } from '../../context';
import { enqueueJob } from '../jobs';
import { findNotificationSettings } from './notifications.repository';
import { findOrderMail, takePendingMailIds } from './order-mail.repository';

export const QUEUE_ORDER_MAIL_JOB = 'queue-order-mail';
export const SEND_ORDER_MAIL_JOB = 'send-order-mail';

const BATCH_SIZE = 500;
const MAIL_FOOTER: LocalizedText = {
    vi: 'Mở ứng dụng Kho Zin để xem chi tiết đơn hàng.\nBạn có thể tắt thư này trong Tài khoản > Cài đặt thông báo.',
    en: 'Open the Kho Zin app to see the order.\nYou can switch these e-mails off in Account > Notification settings.'
};

/** Queues one mail job for each notification that waits for one, and returns their number. */
export async function queueOrderMail(context: Context): Promise<number> {
    let queuedCount = 0;
    let batchSize: number;
    do {
        batchSize = await runInTransaction(context, async (context) => {
            const notificationIds = await takePendingMailIds(context.db, BATCH_SIZE);
            await enqueueJob(context, SEND_ORDER_MAIL_JOB, ...notificationIds);
            return notificationIds.length;
        });
        queuedCount += batchSize;
    } while (batchSize === BATCH_SIZE);
    return queuedCount;
}

/** Reads the address and the settings again, because a retry can run days after the notification. */
export async function sendOrderMail(context: ServerContext, notificationId: string): Promise<void> {
    const mail = await findOrderMail(context.db, notificationId);
    if (!mail?.email) return;
    const { isOrderMailEnabled } = await findNotificationSettings(context.db, mail.userId);
    if (!isOrderMailEnabled) return;
    await context.mail.send({
        to: mail.email,
        subject: `Kho Zin: ${mail.title}`,
        text: [mail.title, mail.body, MAIL_FOOTER[mail.language]].join('\n\n')
    });
}
