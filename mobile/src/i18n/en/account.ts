import type { Translation } from '../translation';
import type { account as vietnamese } from '../vi/account';
import { privacy, terms } from './legal';

export const account: Translation<typeof vietnamese> = {
    save: 'Save',
    askHotline: 'Questions? Call the hotline',
    card: { tier: 'Price tier', retailTier: 'Retail', points: 'Points', spend: 'Spent in 12 months' },
    guest: {
        title: 'Welcome to Kho Zin',
        message: 'Sign in to order, get installation vouchers and see your tier prices.'
    },
    modes: { buyer: 'Switch to buying', dealer: 'Switch to dealer mode', partner: 'Switch to partner mode' },
    menu: {
        shopping: 'Shopping',
        bikes: 'My bikes',
        referenceTables: 'Reference tables',
        vouchers: 'Installation vouchers',
        frequentParts: 'Frequently bought',
        business: 'Business',
        businessType: 'Business type',
        quickOrder: 'Quick order',
        exports: 'Export prices and orders',
        support: 'Support',
        partners: 'Find a service partner',
        consultants: 'Consultants’ gold board',
        hotline: '24/7 technical hotline',
        membership: 'Work with Kho Zin',
        storeApplication: 'Open a store on Kho Zin',
        partnerApplication: 'Become a service partner',
        followApplication: 'See the application of {{name}}',
        settings: 'Settings',
        notifications: 'Notification settings'
    },
    signOut: {
        action: 'Sign out',
        title: 'Sign out of this phone?',
        message: 'The cart on this phone will be emptied. Your orders and points stay in your account.'
    },
    emailNotice: {
        add: 'Kho Zin cannot send codes by text message yet. Add an e-mail so that you can reset a forgotten password.',
        verify: 'Your e-mail is not verified, so it does not get order news yet.'
    },
    profile: {
        title: 'Profile and security',
        name: 'Your name or shop name',
        nameHint: 'Stores see this name on orders and in chats.',
        changeName: 'Change name',
        nameSaved: 'Name changed.',
        memberSince: 'Member since {{date}}',
        logins: 'Sign in with',
        verified: 'Verified',
        unverified: 'Not verified',
        smsUnavailable: 'It cannot be changed until Kho Zin sends codes by text message.',
        security: 'Security'
    },
    login: {
        email: {
            label: 'E-mail',
            newLabel: 'New e-mail',
            add: 'Add an e-mail',
            verify: 'Verify e-mail',
            change: 'Change e-mail',
            purpose:
                'Your e-mail signs you in, resets your password and gets order news. We will send a code to the address that you enter.',
            verified: 'E-mail verified.'
        },
        phone: {
            label: 'Mobile number',
            newLabel: 'New mobile number',
            add: 'Add a phone number',
            verify: 'Verify phone number',
            change: 'Change phone number',
            purpose:
                'Your number signs you in and resets your password. We will text a code to the number that you enter.',
            verified: 'Phone number verified.'
        },
        sendCode: 'Send code',
        codeTitle: 'Enter the code',
        codeSent: 'We sent a 6-digit code to {{login}}. It works for {{minutes}} minutes.',
        code: 'Code',
        confirm: 'Confirm'
    },
    addressFields: { name: 'Recipient', phone: 'Phone number' },
    vatFields: {
        taxCode: 'Tax code',
        taxCodeHint: '10 digits, 13 for a branch, or a 12-digit personal ID',
        company: 'Company or business name',
        address: 'Invoice address'
    },
    addresses: {
        title: 'Addresses',
        default: 'Default',
        add: 'Add an address',
        edit: 'Edit address',
        save: 'Save address',
        saved: 'Address saved.',
        makeDefault: 'Default address',
        defaultHint: 'Selected for you at checkout',
        delete: 'Delete address',
        deleteTitle: 'Delete this address?',
        deleteMessage: 'Orders already placed still go to the address on the order.',
        deleted: 'Address deleted.',
        full: 'You have {{count}} addresses, the most that can be saved. Delete one to add another.',
        emptyTitle: 'No addresses yet',
        emptyMessage: 'Save your home, shop or warehouse to check out faster.'
    },
    invoiceDetails: {
        title: 'VAT invoice details',
        purpose: 'These details are filled in whenever you ask for a VAT invoice at checkout.',
        saved: 'Invoice details saved.',
        delete: 'Delete saved details',
        deleteTitle: 'Delete the invoice details?',
        deleteMessage: 'Invoices of orders already placed do not change.',
        deleted: 'Invoice details deleted.'
    },
    password: {
        title: 'Change password',
        current: 'Current password',
        submit: 'Save new password',
        notice: 'Every other device will be signed out. This phone stays signed in.',
        changed: 'Password changed.'
    },
    devices: {
        title: 'Signed-in devices',
        current: 'This device',
        unnamed: 'Unnamed device',
        lastActive: 'Active {{time}}',
        signedIn: 'Signed in on {{date}}',
        end: 'Sign out {{name}}',
        endTitle: 'Sign out {{name}}?',
        endMessage: 'If you do not recognize a device, change your password too.',
        ended: '{{name}} is signed out.',
        endOthers: 'Sign out other devices',
        endOthersTitle: 'Sign out every other device?',
        othersEnded: 'The other devices are signed out.',
        emptyTitle: 'No other devices',
        emptyMessage: 'Your account is signed in on this device only.'
    },
    preferences: {
        title: 'Language and theme',
        language: 'Language',
        languageHint: 'Notifications and e-mails use this language too.',
        theme: 'Theme',
        themes: { system: 'Same as the phone', light: 'Light', dark: 'Dark' }
    },
    deletion: {
        title: 'Delete account',
        intro: 'Your account is erased for good {{hours}} hours after you ask. Until then you can cancel the request, but you cannot place new orders.',
        points: 'Points you lose',
        vouchers: 'Vouchers you lose',
        openOrders: '{{count}} open orders',
        openOrders_one: '1 open order',
        orderCancelled: 'Cancelled unless {{storeName}} confirms it first',
        orderContinues: '{{storeName}} still sees it through',
        moreOrders: 'And {{count}} more',
        erased: 'What is erased',
        profile: 'Your profile',
        profileDetail: 'Name, phone, e-mail, addresses, bikes, invoice details, price tier and applications.',
        activity: 'Messages and files',
        activityDetail: 'Chats, notifications, review comments, transfer photos and handover records.',
        kept: 'What is kept',
        books: 'The stores’ books',
        booksDetail: 'Order amounts and issued VAT invoices, no longer linked to your account.',
        unsettled: 'Unfinished orders',
        unsettledDetail:
            'An order that is under way, or waits for a proof review or a refund, keeps its contact and proofs until it closes.',
        handoverTitle: 'Hand over first',
        handover: 'Hand over',
        blockers: {
            last_admin: 'You are the only admin. Make someone else an admin in the panel.',
            store_owner: 'You are your store’s only owner. Make a staff member an owner.',
            partner_owner: 'You are your service shop’s only owner. Make one of its mechanics an owner.'
        },
        continue: 'Continue to delete',
        confirmTitle: 'Confirm deletion',
        confirmMessage: 'Enter your password to confirm. After {{hours}} hours your data cannot be recovered.',
        submit: 'Delete my account',
        pendingTitle: 'Deletion is pending',
        pendingHint: 'Changed your mind? Cancel and nothing is lost.',
        pendingMessage: 'Your data will be erased for good at {{time}} on {{date}}. You cannot place new orders.',
        promptMessage:
            'This account will be erased for good at {{time}} on {{date}}. Do you want to cancel the request and keep it?',
        erasureTime: 'Erased for good at',
        cancel: 'Cancel the deletion',
        keepRequest: 'Still delete it',
        cancelled: 'Deletion cancelled. Your account is unchanged.'
    },
    terms,
    privacy
};
