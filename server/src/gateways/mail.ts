import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 15_000;

interface MailMessage {
    to: string;
    subject: string;
    /** Plain text only, so that users' text needs no escaping. */
    text: string;
}

export interface MailGateway {
    send(message: MailMessage): Promise<void>;
}

export function createSmtpMailGateway(smtpUrl: string, from: string): MailGateway {
    const transport = createTransport({
        url: smtpUrl,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS
    });
    return {
        async send(message) {
            await transport.sendMail({ ...message, from });
        }
    };
}
