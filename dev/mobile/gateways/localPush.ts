import type { UserNotification } from '@kho-zin/contract';
import { getInstallationToken, type NotificationListener, type PushGateway } from '@kho-zin/mobile/src/gateways/push';

export interface LocalPushGateway extends PushGateway {
    /** The notifications that a phone's notification tray would hold. */
    presented: UserNotification[];
    tap: NotificationListener;
}

function addListener(listeners: Set<NotificationListener>, listener: NotificationListener): () => void {
    listeners.add(listener);
    return () => void listeners.delete(listener);
}

/** Emits each presented notification, such as an order status change, to the app instead of to the system. */
export function createLocalPushGateway(): LocalPushGateway {
    const messageListeners = new Set<NotificationListener>();
    const tapListeners = new Set<NotificationListener>();
    const presented: UserNotification[] = [];

    return {
        presented,
        register: getInstallationToken,
        onMessage: (listener) => addListener(messageListeners, listener),
        onTap: (listener) => addListener(tapListeners, listener),
        async present(notification) {
            presented.push(notification);
            for (const listener of messageListeners) listener(notification);
        },
        tap(notification) {
            for (const listener of tapListeners) listener(notification);
        },
        async dismissAll() {
            presented.length = 0;
        }
    };
}
