import type { UserNotification } from '@kho-zin/contract';
import { randomUUID } from 'node:crypto';
import { createDevicePushGateway } from '../../src/gateways/devicePush';
import { getLastNotificationResponse, scheduleNotificationAsync } from '../support/fakeExpoNotifications';

jest.mock('expo-notifications', () => jest.requireActual('../support/fakeExpoNotifications'));

const NOTIFICATION: UserNotification = {
    id: randomUUID(),
    kind: 'order',
    title: 'Đơn hàng đang giao',
    body: 'Đợt 1 đã rời kho.',
    target: { type: 'order', orderId: randomUUID() },
    isSilent: false,
    readAt: null,
    createdAt: '2027-01-07T03:00:00.000Z'
};

test('the push token is the same at every launch', async () => {
    const token = await createDevicePushGateway().register();

    expect(token).toHaveLength(36);
    expect(await createDevicePushGateway().register()).toBe(token);
});

test('the tap that launched the app is reported once, with the presented notification', async () => {
    const gateway = createDevicePushGateway();
    await gateway.present(NOTIFICATION);
    const [request] = scheduleNotificationAsync.mock.lastCall;
    getLastNotificationResponse.mockReturnValue({ notification: { request } });
    const listener = jest.fn();

    gateway.onTap(listener);
    gateway.onTap(listener);

    expect(listener.mock.calls).toEqual([[NOTIFICATION]]);
});
