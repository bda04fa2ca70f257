import type { Translation } from '../translation';
import type { stores as vietnamese } from '../vi/stores';

export const stores: Translation<typeof vietnamese> = {
    header: { caption: 'Dealer mode', suspendedCaption: 'Dealer · Suspended', switchToBuying: 'Switch to buying' },
    list: {
        title: 'Verified stores',
        search: 'Search by store name',
        allProvinces: 'Nationwide',
        apply: 'Open a store on Kho Zin',
        applyHint: 'For parts dealers and distributors',
        emptyTitle: 'No stores yet',
        emptyMessage: 'Stores appear here as soon as they are verified.',
        noMatchTitle: 'No store matches',
        noMatchMessage: 'Try another name or clear the province. Every store ships nationwide.',
        clearFilters: 'Show all stores'
    },
    page: {
        search: 'Search this store',
        officialDealer: 'Official dealer',
        unrated: 'New',
        listings: 'Listings',
        joined: 'Joined',
        nationwide: 'Ships nationwide',
        freeShipping: 'Free shipping from {{amount}}',
        suspended: 'This store is not taking new orders. Orders already placed are still handled.',
        tabs: { products: 'Products', reviews: 'Reviews', about: 'About' },
        sorts: { relevance: 'Best selling', price_asc: 'Lowest price', price_desc: 'Highest price' },
        noProductsTitle: 'Nothing on sale yet',
        noProductsMessage: 'Call or message the store to ask for the part you need.',
        shippingAndPayment: 'Shipping and payment',
        payment: 'Payment',
        vietQrOrCod: 'VietQR or COD',
        codOnly: 'COD only',
        call: 'Call',
        chat: 'Chat'
    },
    reviews: {
        title: 'Customer reviews',
        count: '{{quantity}} reviews',
        count_one: '{{quantity}} review',
        summary: '{{quantity}} reviews from delivered orders',
        summary_one: '{{quantity}} review from a delivered order',
        anonymous: 'Customer',
        emptyTitle: 'No reviews yet',
        emptyMessage: 'Buyers can rate the store after a delivery.',
        report: 'Report',
        reportTitle: 'Report this review',
        reportHint: 'It stays public while Kho Zin looks at it.',
        sendReport: 'Send report',
        reported: 'Report sent',
        reasons: { abusive: 'Abusive language', unrelated: 'Not about the order', advertising: 'Advertising' }
    },
    fields: {
        name: 'Store name',
        phone: 'Phone number',
        taxCode: 'Tax code',
        taxCodeHint: 'A household business uses the 12-digit personal ID.',
        address: 'Address'
    },
    photo: { camera: 'Take a photo', library: 'Choose from library', remove: 'Remove photo' },
    license: {
        title: 'Business licence',
        add: 'Add a licence photo',
        replace: 'Change the licence photo',
        view: 'View the business licence',
        hint: 'Show the name, tax code and seal clearly. Only owners and Kho Zin can see it.'
    },
    application: {
        title: 'Open a store',
        introTitle: 'Sell parts on Kho Zin',
        introMessage: 'Reach mechanics, garages and shops in all 34 provinces. Applying is free.',
        benefits: {
            badge: { title: 'A verified storefront', message: 'Your parts appear in search and on the diagrams' },
            payment: { title: 'Paid straight to your bank', message: 'Buyers pay by VietQR or on delivery' },
            phone: { title: 'Run it from your phone', message: 'Orders, stock, tier prices and chat' }
        },
        requirements: 'You need a tax code, the store address and a photo of the business licence.',
        start: 'Start the application',
        formTitle: 'Store application',
        submit: 'Submit application',
        resubmit: 'Submit again',
        sent: 'Application sent',
        details: 'Registered details',
        states: {
            submitted: { title: 'Under review', message: 'You will be notified as soon as there is a decision.' },
            declined: { title: 'Application declined', message: 'Correct it as explained below and submit it again.' },
            verified: { title: 'Your store is verified', message: '{{name}} is now on Kho Zin.' },
            suspended: { title: 'Your store is suspended', message: 'You can still handle the orders already placed.' },
            joined: { title: 'You have joined the store', message: 'You are on the staff of {{name}}.' }
        },
        steps: {
            submitted: 'Application sent',
            review: 'Kho Zin reviews it',
            reviewHint: 'We check the licence and the tax code',
            open: 'Start selling',
            openHint: 'Set shipping fees, add a bank account and list parts'
        },
        declineReason: 'Why it was declined',
        correct: 'Correct and resubmit',
        edit: 'Edit application',
        openDealerMode: 'Open dealer mode',
        withdraw: 'Withdraw',
        withdrawTitle: 'Withdraw the application?',
        withdrawMessage: 'The application and the licence photo are deleted. You can apply again later.',
        withdrawn: 'Application withdrawn'
    },
    join: {
        entry: 'I have an invitation code',
        entryHint: 'Join the staff of a store',
        title: 'Enter your invitation code',
        code: 'Invitation code',
        hint: 'The 8 characters that the owner sent you.',
        submit: 'Join'
    },
    access: {
        ownerOnly: 'Only an owner can change the settings',
        staffOnly: 'This is for members of a store',
        back: 'Go back'
    },
    suspension: {
        title: 'The store is not taking new orders',
        message: 'Reason for the suspension: {{reason}}',
        callHotline: 'Call Kho Zin'
    },
    setup: {
        title: 'Get ready to sell',
        done: 'Done',
        steps: {
            StorefrontEditor: 'Describe your store',
            ShippingFees: 'Set shipping fees',
            BankAccount: 'Add a bank account',
            DealerStock: 'List your first part'
        }
    },
    sales: {
        title: 'Sales',
        today: 'Sales today',
        month: 'This month',
        period: 'Period',
        days: '{{count}} days',
        basis: 'Goods on {{quantity}} delivered orders',
        basis_one: 'Goods on {{quantity}} delivered order',
        empty: 'An order counts once it is delivered.',
        placedToday: '{{quantity}} new orders today',
        placedToday_one: '{{quantity}} new order today',
        placedAmount: 'Goods worth {{amount}}'
    },
    menu: {
        books: 'Books',
        pointsThisMonth: 'Buyers used {{points}} points this month',
        invoices: 'VAT invoices',
        invoicesHint: 'Record and attach signed invoices',
        store: 'Store',
        settingsHint: 'Storefront, shipping fees, bank account',
        publicPage: 'View the public page'
    },
    statement: {
        title: 'Points statement',
        month: '{{month}}',
        previousMonth: 'Previous month',
        nextMonth: 'Next month',
        owed: 'Kho Zin pays the store',
        explanation: 'The points that buyers used on orders delivered in the month. 1 point = 1\u00a0₫.',
        entry: 'Delivered {{date}} · {{amount}}',
        emptyTitle: 'No orders used points',
        emptyMessage: 'An order that uses points appears here once it is delivered.'
    },
    settings: {
        title: 'Store settings',
        storefrontHint: 'Logo, cover, description, opening hours',
        fees: 'Local {{sameProvinceFee}} · Elsewhere {{otherProvinceFee}}',
        bankChange: { pending: 'A new account is awaiting approval', rejected: 'The last request was rejected' },
        teamHint: 'Members, roles and invitation codes',
        identityHint: 'The name, address and tax code are verified. Contact Kho Zin to change them.',
        save: 'Save changes',
        saved: 'Changes saved'
    },
    storefront: {
        title: 'Storefront',
        logo: { name: 'Logo', change: 'Change logo', saved: 'Logo updated' },
        cover: { name: 'Cover', change: 'Change cover', saved: 'Cover updated' },
        description: 'Description',
        descriptionHint: 'What you sell, for which bikes, and how fast you ship.',
        hours: 'Opening hours',
        hoursHint: 'Shown on the store page and in chat.',
        dailyHours: 'Daily, 07:00 – 19:00',
        weekdayHours: 'Monday – Saturday, 08:00 – 17:30'
    },
    fees: {
        title: 'Shipping fees',
        byDestination: 'By destination',
        sameProvince: 'Within {{province}}',
        otherProvince: 'Other provinces',
        freeShipping: 'Large orders',
        freeFrom: 'Free shipping from',
        freeFromHint: 'By goods value. Leave it empty to always charge.',
        free: 'Free',
        notice: 'The fee is charged once an order, however many batches it takes. Existing orders keep their fee.'
    },
    bank: {
        title: 'Bank account',
        bank: 'Bank',
        accountNumber: 'Account number',
        accountHolder: 'Account holder',
        accountHolderHint: 'The business or the person named on the licence.',
        inUse: 'In use',
        newAccount: 'New account',
        pending: 'Pending',
        requestedAt: 'Sent at',
        rejected: '{{bankName}} · {{accountNumber}} was rejected',
        emptyTitle: 'The store takes COD only',
        emptyMessage: 'Add a bank account so that buyers can pay you directly by VietQR.',
        notice: 'Buyers pay the account in use until Kho Zin approves a new one. Existing orders keep the old account.',
        firstAccountNotice: 'The store takes COD only until Kho Zin approves this account.',
        reviewNotice: 'To protect your money, a new account is used only after Kho Zin approves it.',
        add: 'Add an account',
        change: 'Change account',
        submit: 'Send for approval',
        requested: 'Sent for approval',
        withdraw: 'Withdraw request',
        withdrawTitle: 'Withdraw the account request?',
        withdrawn: 'Request withdrawn'
    },
    team: {
        title: 'Staff',
        members: '{{count}} members',
        members_one: '{{count}} member',
        currentUser: '{{name}} (you)',
        manage: 'Manage {{name}}',
        joined: 'Joined on {{date}}',
        rolesNotice:
            'Staff handle orders, payments, stock and chat. Owners also change the settings and manage members.',
        promote: {
            action: 'Make an owner',
            title: 'Make {{name}} an owner?',
            message: 'They will be able to change every setting and remove other members, including you.',
            confirm: 'Make owner'
        },
        demote: {
            action: 'Remove owner role',
            title: 'Remove the owner role from {{name}}?',
            message: 'They stay a member. Unused invitation codes stop working.',
            confirm: 'Remove role'
        },
        remove: {
            action: 'Remove from the shop',
            title: 'Remove {{name}}?',
            message: 'They lose access at once and need a new code to come back.',
            confirm: 'Remove'
        },
        leave: {
            action: 'Leave the shop',
            title: 'Leave {{teamName}}?',
            message: 'You can still buy, but you need a new code to come back.'
        },
        roleChanged: 'Role changed',
        removed: 'Member removed',
        left: 'You have left the shop'
    },
    invitations: {
        title: 'Invite a member',
        description: 'Each code admits one person within {{hours}} hours.',
        create: 'Create a code',
        expiry: 'Expires {{time}}',
        share: 'Share',
        shareMessage: 'Join {{teamName}} in the Kho Zin app. Invitation code: {{code}} (expires {{time}}).',
        revoke: 'Revoke',
        revokeCode: 'Revoke code {{code}}',
        revokeTitle: 'Revoke code {{code}}?',
        revokeMessage: 'Nobody will be able to use it.'
    }
};
