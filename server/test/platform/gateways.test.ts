import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { json, text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { createHttpSmsGateway, createSmtpMailGateway } from '../../src/gateways';

describe('the SMTP gateway', () => {
    let receivedMessage = '';
    const smtpServer = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        async onData(stream, _session, done) {
            receivedMessage = await text(stream);
            done();
        }
    });
    beforeAll(() => once(smtpServer.listen(0, '127.0.0.1'), 'listening'));
    afterAll(() => new Promise((resolve) => smtpServer.close(resolve)));

    function sendMail(subject: string) {
        const gateway = createSmtpMailGateway(
            `smtp://127.0.0.1:${smtpServer.server.address().port}`,
            'no-reply@example.test'
        );
        return gateway.send({ to: 'buyer@example.test', subject, text: 'Body' });
    }

    test('delivers a message', async () => {
        await sendMail('Order');
        expect(receivedMessage.split('\r\n')).toEqual(
            expect.arrayContaining(['To: buyer@example.test', 'Subject: Order', 'Body'])
        );
    });

    test('does not let a subject add a header', async () => {
        await sendMail('Order\r\nBcc: other@example.test');
        expect(receivedMessage).not.toMatch(/^Bcc:/m);
    });
});

describe('the SMS gateway', () => {
    let receivedBody: unknown;
    const gatewayServer = http.createServer(async (request, response) => {
        receivedBody = await json(request);
        response
            .writeHead(request.headers.authorization === 'Bearer valid-token' ? 200 : 401, { Connection: 'close' })
            .end();
    });
    beforeAll(() => once(gatewayServer.listen(0, '127.0.0.1'), 'listening'));
    afterAll(() => once(gatewayServer.close(), 'close'));

    function sendSms(token: string) {
        const { port } = gatewayServer.address() as AddressInfo;
        return createHttpSmsGateway(`http://127.0.0.1:${port}`, token).send({ to: '0900000000', text: 'Mã 123456' });
    }

    test('posts the message as JSON', async () => {
        await sendSms('valid-token');
        expect(receivedBody).toEqual({ to: '0900000000', text: 'Mã 123456' });
    });

    test('fails when the gateway refuses the message', async () => {
        await expect(sendSms('invalid-token')).rejects.toThrow('status 401');
    });
});
