import { serializeError } from '../../config';
import type { ServerContext } from '../../context';
import { AppError } from '../../errors';
import type { Actor } from '../access';
import { recordAudit } from '../audit';

/** Sends at once, not through the queue, so that the admin sees the SMTP server's answer. */
export async function sendTestMail(context: ServerContext, actor: Actor, to: string): Promise<void> {
    try {
        await context.mail.send({
            to,
            subject: 'Thư thử từ Kho Zin',
            text: 'Kho Zin đã gửi được thư qua máy chủ thư của bạn.'
        });
    } catch (error) {
        const { message } = serializeError(error);
        throw new AppError('test_mail_failed', `The server at SMTP_URL did not accept the message: ${message}`, {
            cause: message
        });
    }
    await recordAudit(context, {
        actorId: actor.userId,
        action: 'settings.test_mail',
        entityId: 'settings',
        entityLabel: 'Cài đặt'
    });
}
