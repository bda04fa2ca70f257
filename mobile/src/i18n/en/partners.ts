import type { Translation } from '../translation';
import type { partners as vietnamese } from '../vi/partners';

export const partners: Translation<typeof vietnamese> = {
    call: 'Call {{phone}}',
    callName: 'Call {{phone}}, {{name}}',
    points: '{{points}} points',
    installations: '{{quantity}} installations',
    installations_one: '1 installation',
    hotline: '24/7 technical hotline',
    callHotline: 'Call the hotline',
    ticket: {
        title: 'Free installation voucher',
        screenTitle: 'Voucher',
        qrCode: 'QR code of voucher {{code}}',
        showHint: 'Let the mechanic scan the QR code at the shop. Do not send the code to anyone else.',
        findPartner: 'Find a partner',
        store: 'Sold by',
        issuedOn: 'Issued',
        order: 'Order {{code}}',
        redeemedTitle: 'Installation complete',
        redeemedBy: 'Installed by',
        redeemedAt: 'Installed at',
        dispute: 'Not installed, or charged for labour? Tell Kho Zin, which will check and reissue the voucher.',
        voidTitle: 'This voucher no longer works',
        returnedMessage: 'Its order was returned.',
        replacedMessage: 'Kho Zin issued voucher {{code}} in its place.',
        openReplacement: 'Open the new voucher'
    },
    vouchers: {
        title: 'Installation vouchers',
        shop: 'Shop for parts',
        empty: {
            issued: {
                title: 'You have no unused vouchers',
                message:
                    'Buy a part marked with free installation at retail price, and its voucher arrives on delivery.'
            },
            redeemed: {
                title: 'No vouchers redeemed yet',
                message: 'A voucher moves here when the mechanic confirms the job.'
            },
            void: {
                title: 'No void vouchers',
                message: 'A voucher is voided when you return the order or get a new code.'
            }
        }
    },
    directory: {
        title: 'Service partners',
        search: 'Search by name or partner code',
        allProvinces: 'Nationwide',
        allWards: 'All wards',
        emptyWard: 'No partner in {{ward}} yet',
        emptyWardMessage: 'A voucher works at every partner, in other wards too.',
        emptyProvince: 'No partner in {{province}} yet',
        empty: 'No partners yet',
        emptyMessage: 'Vouchers never expire and work at every partner nationwide.',
        noMatch: 'No shop found',
        noMatchMessage: 'Check the name or partner code, or search a wider area.',
        showProvince: 'Show all of {{province}}',
        showCountry: 'Show nationwide',
        apply: 'Do you run a repair shop?',
        applyHint: 'Become a partner for more customers and reward points'
    },
    board: {
        title: 'Consultants',
        plaque: 'Gold board',
        plaqueCaption: 'Kho Zin parts experts',
        plaqueMessage: 'Call to find the right part for your model before you order.',
        emptyTitle: 'No consultants on the board yet',
        emptyMessage: 'Meanwhile, you can ask a dealer by chat.',
        openStores: 'See dealers'
    },
    header: {
        caption: 'Partner · Code {{code}}',
        suspendedCaption: 'Suspended · Code {{code}}',
        balance: 'Your points',
        month: 'This month'
    },
    redeem: {
        code: 'Voucher code',
        codePlaceholder: 'Type 6 digits',
        codeFormat: 'A code has 6 digits',
        scan: 'Scan',
        scanTitle: 'Scan a voucher',
        scanHint: "Aim at the QR code on the customer's phone",
        valid: 'Valid',
        customer: 'Customer',
        reward: 'Your reward',
        confirm: 'Confirm installation',
        singleUse: 'Each voucher works only once.',
        successTitle: 'Installation recorded',
        next: 'Take another voucher',
        spend: 'Spend points on parts',
        typeAgain: 'Type another code',
        guideTitle: 'A customer has a voucher?',
        today: 'Today {{count}}/{{maxCount}}',
        guide: {
            check: 'Scan the QR code or type the code to check it before you start.',
            install: 'Fit the part on the voucher, with no labour charge.',
            confirm: 'Confirm to earn your points at once. 1 point = 1 ₫ on parts.'
        },
        refusals: {
            voucher_already_used: 'Already used',
            voucher_void: 'Void voucher',
            voucher_unknown: 'Voucher not found',
            voucher_qr_invalid: 'Invalid QR code',
            voucher_own: "Your own shop's voucher",
            voucher_own_store: 'Sold by your own store',
            voucher_entry_locked: 'Typing is locked',
            daily_redemption_limit: "Today's limit is reached",
            partner_suspended: 'Vouchers are unavailable'
        }
    },
    history: {
        title: 'Points history',
        points: 'My points',
        shop: 'Shop installations',
        today: 'today',
        reversed: 'Reversed',
        emptyTitle: 'No installations yet',
        emptyMessage: 'Each confirmed voucher shows here with its reward.'
    },
    account: {
        editListing: 'Edit the listing',
        editListingHint: 'Name, phone, opening hours, address',
        save: 'Save changes',
        saved: 'Listing saved'
    },
    suspension: {
        title: 'The shop is suspended',
        message: 'It is hidden from the directory and cannot take vouchers; your points still work. Reason: {{reason}}'
    },
    team: {
        title: 'Mechanics',
        hint: 'Invite by code, hand over ownership',
        rolesNotice:
            'Whoever confirms an installation earns its points. Owners also edit the listing and manage mechanics.'
    },
    fields: {
        name: 'Shop name',
        phone: 'Shop phone number',
        openingHours: 'Opening hours',
        openingHoursPlaceholder: 'For example: 07:00 – 19:00 daily',
        address: 'Shop address',
        note: 'More about the shop (optional)',
        noteHint: 'Experience, mechanics, equipment. Not shown in the directory.'
    },
    photos: {
        title: 'Shop photos',
        hint: 'Show the front with its sign, and the work area. Up to {{maxCount}} photos, seen only by Kho Zin.',
        add: 'Add a photo',
        photo: 'Shop photo {{number}}',
        remove: 'Remove photo {{number}}'
    },
    application: {
        title: 'Become a partner',
        formTitle: 'Partner application',
        introTitle: 'More customers, and points for parts',
        introMessage: 'Retail buyers on Kho Zin bring their vouchers to your shop for free installation.',
        benefits: {
            reward: {
                title: '{{points}} points per installation',
                message: '1 point = 1 ₫, deducted when you buy parts.'
            },
            directory: { title: 'A place in the directory', message: 'Buyers in your ward find and call your shop.' },
            team: { title: 'Invite your mechanics', message: 'Each has their own account and their own points.' }
        },
        requirements: "You need the shop's address, phone number and photos. Applying and taking part are free.",
        joinHint: 'Join a partner shop as a mechanic',
        start: 'Start the application',
        edit: 'Edit the application',
        correct: 'Update and send again',
        submit: 'Send the application',
        sent: 'Application sent',
        openPartnerMode: 'Open partner mode',
        feedback: "Kho Zin's reply",
        withdrawMessage: 'The application and its photos are deleted. You can apply again at any time.',
        states: {
            submitted: { title: 'Under review', message: 'Kho Zin will notify you as soon as it decides.' },
            needs_info: { title: 'More information needed', message: 'Read the reply below, then send it again.' },
            rejected: { title: 'Not approved', message: 'You can correct it and send it again.' },
            certified: { title: 'The shop is certified', message: 'You can now take vouchers for {{name}}.' },
            suspended: { title: 'Vouchers are paused', message: 'Contact Kho Zin to restore {{name}}.' }
        },
        steps: {
            submitted: 'Application sent',
            review: 'Kho Zin reviews it',
            reviewHint: "Checks the photos and the shop's details",
            certified: 'Get a partner code',
            certifiedHint: 'Appear in the directory and start taking vouchers'
        }
    }
};
