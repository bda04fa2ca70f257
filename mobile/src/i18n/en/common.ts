import type { Translation } from '../translation';
import type { common as vietnamese } from '../vi/common';

export const common: Translation<typeof vietnamese> = {
    appName: 'Kho Zin',
    offlineBanner: 'Offline. Ordering and chat are paused.',
    notificationChannel: 'Orders and messages',
    callUnavailable: 'The call could not be placed here. The number is {{phone}}.',
    tabs: {
        Home: 'Home',
        ModelLines: 'Diagrams',
        Orders: 'Orders',
        Conversations: 'Chats',
        Account: 'Account',
        DealerOrders: 'Orders',
        DealerPayments: 'Payments',
        DealerStock: 'Stock',
        DealerInbox: 'Chats',
        DealerStore: 'Store',
        PartnerRedeem: 'Redeem',
        PartnerHistory: 'Points history',
        PartnerAccount: 'Account'
    },
    errors: {
        offline: 'Kho Zin cannot be reached. Check your connection and try again.',
        timeout: 'The server took too long to answer. Please try again.',
        invalid_response: 'The reply from the server could not be read. Try again or update the app.',
        unexpected: 'Something went wrong. Please try again.'
    },
    screenError: {
        title: 'This screen ran into a problem',
        message: 'Your cart and orders are safe. Try opening it again.',
        retry: 'Reopen'
    },
    insecureServer: {
        title: 'No secure connection',
        message:
            'This build has no HTTPS server address, so Kho Zin sends no data. Install the latest official release.'
    },
    files: {
        cameraDenied: 'Kho Zin needs camera access to take a photo.',
        openSettings: 'Open settings',
        photoUnreadable: 'The photo could not be opened. Try another one.',
        documentUnreadable: 'The file could not be opened. Download it to this phone and choose it again.'
    },
    time: {
        justNow: 'just now',
        minutesAgo: '{{count}} min ago',
        hoursAgo: '{{count}} h ago',
        yesterday: 'yesterday',
        daysAgo: '{{count}} days ago'
    }
};
