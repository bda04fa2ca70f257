const SMS_TIMEOUT_MS = 15_000;

interface SmsMessage {
    /** National number, with the leading 0. */
    to: string;
    text: string;
}

export interface SmsGateway {
    send(message: SmsMessage): Promise<void>;
}

/** Posts `{to, text}` as JSON to `gatewayUrl`, with `token` as a bearer token when it is set. */
export function createHttpSmsGateway(gatewayUrl: string, token: string | undefined): SmsGateway {
    const headers = { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) };
    return {
        async send(message) {
            const response = await fetch(gatewayUrl, {
                method: 'POST',
                headers,
                body: JSON.stringify(message),
                signal: AbortSignal.timeout(SMS_TIMEOUT_MS)
            });
            if (!response.ok) throw new Error(`The SMS gateway responded with status ${response.status}.`);
        }
    };
}
