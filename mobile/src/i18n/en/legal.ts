import type { Translation } from '../translation';
import type { privacy as vietnamesePrivacy, terms as vietnameseTerms } from '../vi/legal';

export const terms: Translation<typeof vietnameseTerms> = {
    title: 'Terms of use',
    summary: 'Kho Zin is a marketplace for genuine motorbike parts. It is free to join and to use, with no ads.',
    sections: {
        sellers: {
            title: 'Who sells to you',
            body: 'The sellers are stores that Kho Zin has verified. Each sets its own prices and delivery fees and answers for its goods. A cart with several stores becomes several orders.\nDiagrams and substitute codes are there for reference. If you are not sure that a part fits, ask the store before you order.'
        },
        account: {
            title: 'Your account',
            body: 'You need an account to order and to chat. Keep your password and your codes to yourself.\nKho Zin may suspend an account for fraud or harassment. You can ask in the app to have your account deleted.'
        },
        prices: {
            title: 'Prices and tiers',
            body: 'Prices include VAT. An order keeps the prices at which it was placed.\nTiers C04 to C01 are reviewed every night, by the value of goods delivered in 12 months, starting at {{firstTierSpend}}. A tier never drops by itself, but an admin may adjust it.'
        },
        payment: {
            title: 'Payment',
            body: 'You pay the store directly, by VietQR transfer or cash on delivery. Kho Zin never holds your money.\nAn unpaid VietQR order is cancelled after {{paymentHours}} hours.'
        },
        cancellation: {
            title: 'Delivery, cancellation and refunds',
            body: 'An order may ship in several batches, for one delivery fee. You can cancel until the store confirms it. A store that cancels or cannot supply an item must give a reason.\nThe points of a cancelled order come back automatically. The store refunds money directly, and the order shows what is owed until it is paid. For a return after delivery, message the store or call the hotline.'
        },
        points: {
            title: 'Points',
            body: '1 point is worth 1 dong. Points pay for goods and not for delivery, never expire and cannot be cashed. They come from a partner’s installations or are granted by Kho Zin.'
        },
        vouchers: {
            title: 'Installation vouchers',
            body: 'When an order is delivered, a retail buyer gets one voucher for each item that includes installation. A voucher works once, at any certified partner. An unused voucher is void if its order is cancelled.'
        },
        invoices: {
            title: 'VAT invoices',
            body: 'Ask for an invoice at checkout; each delivered batch gets one. The copy that Kho Zin makes is a draft. Only the e-invoice that the store signs is valid for tax.'
        }
    }
};

export const privacy: Translation<typeof vietnamesePrivacy> = {
    title: 'Privacy',
    summary: 'Kho Zin stores only what your purchases need. No ads, no location tracking, no access to your contacts.',
    sections: {
        stored: {
            title: 'What Kho Zin stores',
            body: 'The name, phone or e-mail, addresses, bikes and invoice details that you enter; your orders, points, vouchers, reviews, messages, photos and applications; and the model names of your signed-in devices.\nSearches that find nothing are counted to improve search, with no link to an account. Search runs on Kho Zin’s own server.'
        },
        access: {
            title: 'Who can see it',
            body: 'Orders, proofs and invoices: you, the selling store’s staff and admins.\nMessages: you and that store’s staff. Admins see only the part of a chat that is reported.\nA store sees your name, tier and business type. A partner who takes your voucher sees your phone number masked. Store reviews are public, under your name.'
        },
        device: {
            title: 'On your phone',
            body: 'Your password is never stored on the phone. The app keeps your session in the phone’s secure storage, and your cart and the pages that you have seen for use offline. Signing out removes the account’s data from the phone.\nThe camera is on only while you scan or take a photo. Uploaded photos have their location removed.'
        },
        security: {
            title: 'Security',
            body: 'Every connection uses HTTPS. The server keeps only a one-way hash of your password. You can see each device and sign it out in Profile and security.'
        },
        processors: {
            title: 'Outside services',
            body: 'The e-mail and text message services get your address and the message to deliver. The carrier gets the delivery details from the store.\nWhen the app fails, a technical report may go to Sentry, with no name, phone, address or search text.'
        },
        deletion: {
            title: 'Deleting your account',
            body: '{{deletionHours}} hours after you ask, your profile, addresses, messages, notifications, points and files are erased for good. Unconfirmed orders are cancelled.\nOrder amounts, star ratings and issued VAT invoices stay in the store’s books, no longer linked to an account. An unfinished order keeps its contact and proofs until it closes. Replies that you sent as a store’s staff stay with the store, without your name.'
        }
    }
};
