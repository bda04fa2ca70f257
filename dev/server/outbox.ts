import type { MailGateway, SmsGateway } from '../../server/src/gateways';

interface OutboxMessage {
    channel: 'mail' | 'sms';
    to: string;
    subject?: string;
    text: string;
}

/** Stands in for the SMTP server and the SMS gateway. */
export interface Outbox {
    /** Oldest first. */
    messages: OutboxMessage[];
    mail: MailGateway;
    sms: SmsGateway;
}

export function createOutbox(): Outbox {
    const messages: OutboxMessage[] = [];
    return {
        messages,
        mail: { send: async (message) => void messages.push({ channel: 'mail', ...message }) },
        sms: { send: async (message) => void messages.push({ channel: 'sms', ...message }) }
    };
}
