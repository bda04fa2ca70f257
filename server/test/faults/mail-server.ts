import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on loopback that can be stopped, and started again on the same port. */
export async function startMailServer() {
    const messages: { to: string; body: string }[] = [];
    let smtpServer: SMTPServer;
    let port = 0;

    async function startListening() {
        smtpServer = new SMTPServer({
            disabledCommands: ['AUTH', 'STARTTLS'],
            disableReverseLookup: true,
            closeTimeout: 1,
            async onData(stream, { envelope }, done) {
                const content = await text(stream);
                messages.push({ to: envelope.rcptTo[0].address, body: content.slice(content.indexOf('\r\n\r\n')) });
                done();
            }
        });
        // A killed sender resets its connection.
        smtpServer.on('error', () => undefined);
        await once(smtpServer.listen(port, '127.0.0.1'), 'listening');
        port = smtpServer.server.address().port;
    }

    await startListening();
    return {
        url: `smtp://127.0.0.1:${port}`,
        start: startListening,
        stop: () => new Promise((resolve) => smtpServer.close(resolve)),
        /** Delivery is at least once, so a repeated message counts as one. */
        countMessages: (recipient: string) =>
            new Set(messages.filter(({ to }) => to === recipient).map(({ body }) => body)).size
    };
}
