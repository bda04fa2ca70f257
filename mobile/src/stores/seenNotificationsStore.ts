import type { UserNotification } from '@kho-zin/contract';
import { createAccountStore } from './createAccountStore';

const MAX_STORED_ENTRIES = 100;

interface SeenNotificationsState {
    /** Latest first. A conversation's notification keeps its id and gets a new `createdAt` with each message. */
    entries: Pick<UserNotification, 'id' | 'createdAt'>[];
    /** False until the inbox was read once on this device. */
    hasBaseline: boolean;
}

export const useSeenNotificationsStore = createAccountStore<SeenNotificationsState>('seenNotifications', () => ({
    entries: [],
    hasBaseline: false
}));

/** Records that this device knows `notifications`, and returns those that it did not know before. */
export function takeUnseenNotifications(notifications: UserNotification[]): UserNotification[] {
    const { entries } = useSeenNotificationsStore.getState();
    const unseenNotifications = notifications.filter(
        ({ id, createdAt }) => !entries.some((entry) => entry.id === id && entry.createdAt >= createdAt)
    );
    const keptEntries = entries.filter((entry) => !unseenNotifications.some(({ id }) => id === entry.id));
    const newEntries = unseenNotifications.map(({ id, createdAt }) => ({ id, createdAt }));
    useSeenNotificationsStore.setState({ entries: [...newEntries, ...keptEntries].slice(0, MAX_STORED_ENTRIES) });
    return unseenNotifications;
}
