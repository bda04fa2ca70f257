import type { Translation } from '../translation';
import type { orders as vietnamese } from '../vi/orders';

export const orders: Translation<typeof vietnamese> = {
    lineCount: '{{count}} items',
    lineCount_one: '{{count}} item',
    showAllLines: 'See all {{count}} items',
    amounts: {
        subtotal: 'Goods',
        shippingFee: 'Shipping',
        free: 'Free',
        pointsUsed: '{{points}} points used',
        pointsRefunded: '{{points}} points used (refunded)',
        total: 'Total',
        paid: 'Paid',
        refunded: 'Refunded',
        due: 'Still to pay',
        refundOwed: 'Refund owed'
    },
    paymentSummary: {
        paid: 'Paid {{amount}}',
        paidWithPoints: 'Paid with points',
        inReview: '{{amount}} in review',
        vietqr: '{{amount}} to transfer',
        cod: 'COD {{amount}}',
        refundOwed: '{{amount}} to be refunded',
        refunded: 'Refunded {{amount}}'
    },
    lines: {
        title: 'Parts in this order',
        closed: '{{quantity}} could not be supplied',
        delivered: '{{delivered}} of {{ordered}} delivered'
    },
    batch: {
        title: 'Batch {{number}}',
        titleWithCount: 'Batch {{number}}/{{lastNumber}}',
        trackingNo: 'Tracking number',
        trackingName: 'the tracking number of batch {{number}}',
        carrier: 'Carrier',
        handover: 'Handover record',
        handoverTitle: 'Handover record, batch {{number}}',
        codAmount: 'Cash on delivery',
        codCollected: 'Cash collected'
    },
    payments: {
        title: 'Payment',
        photo: 'Transfer photo',
        openPhoto: 'View the transfer photo',
        claimed: 'Stated amount: {{amount}}'
    },
    reason: 'Reason: {{reason}}',
    delivery: {
        title: 'Delivery details',
        erased: "The recipient's details were erased with the account.",
        note: 'Note to the store',
        vat: 'VAT invoice · tax code {{taxCode}}'
    },
    timeline: {
        title: 'Order progress',
        details: 'Details',
        confirmation: 'Store confirmation',
        preparing: 'Preparing the parts',
        payBefore: 'Pay by {{time}}',
        shippedAt: 'Batch {{number}} shipped at {{time}}',
        whenReceived: 'Once everything has arrived'
    },
    document: {
        share: 'Share the file',
        pageCount: '{{count}} pages',
        pageCount_one: '{{count}} page',
        page: 'Page {{number}}'
    },
    cart: {
        title: 'Cart',
        emptyTitle: 'Your cart is empty',
        emptyMessage: 'Search by name or part number, or pick from a diagram.',
        search: 'Find parts',
        diagrams: 'Browse diagrams',
        selectStore: 'Order from {{name}}',
        remove: 'Remove {{name}} from the cart',
        clear: 'Empty the cart',
        clearTitle: 'Empty the cart?',
        clearConfirm: 'Remove all',
        removed: 'Removed {{count}} items from the cart',
        removed_one: 'Removed {{count}} item from the cart',
        undo: 'Undo',
        alternatives: 'Find an alternative',
        ownStore: 'You cannot order from your own store.',
        freeShippingGap: 'Add {{amount}} for free shipping',
        freeShipping: 'This order ships free',
        saving: 'You save {{amount}} against retail',
        subtotal: 'Subtotal · {{count}} items',
        subtotal_one: 'Subtotal · {{count}} item',
        checkOut: 'Check out'
    },
    changes: {
        title: 'Your cart has changed',
        soldOut: '{{name}} is out of stock.',
        restocked: '{{name}} is back in stock.',
        reduced: '{{name}}: quantity lowered from {{previous}} to the {{current}} in stock.',
        repriced: '{{name}}: price changed from {{previous}} to {{current}}.',
        more: 'And {{count}} more changes.',
        more_one: 'And {{count}} more change.',
        fee: 'A store has just changed its shipping fee.',
        dismiss: 'Got it',
        notPlaced: 'Nothing has been ordered yet. Do you still want to order?',
        newTotal: 'New total',
        accept: 'Order at the new total'
    },
    checkout: {
        title: 'Checkout',
        address: 'Delivery address',
        savedAddresses: 'Saved addresses',
        addAddress: 'Add a new address',
        fee: 'Shipping {{amount}}',
        freeShipping: 'Free shipping',
        feeUnknown: 'Set by the address',
        installation: 'Free installation voucher',
        vat: 'VAT invoice',
        vatOff: 'Turn on to enter a tax code',
        vatOn: 'Saved for your next order',
        points: 'Use points',
        pointsBalance: '{{points}} available',
        maxPoints: 'Max',
        pointsCapped: 'You can use up to {{points}} points. Points do not pay for shipping.',
        payMethod: 'Payment method',
        vietqr: 'Bank transfer',
        cod: 'Pay on delivery',
        codOnly: 'Only COD is available from {{names}}.',
        codOnlyHint: 'To pay the other stores by transfer, check them out separately.',
        notePlaceholder: 'Optional. For example: call before delivery',
        totalOfOrders: 'Total · {{count}} orders',
        totalBeforeShipping: 'Before shipping',
        place: 'Place order',
        placed: '{{count}} orders placed',
        placed_one: 'Order placed',
        emptyTitle: 'Nothing left to order',
        emptyMessage: 'Review your cart and choose parts that are in stock.',
        deletionPending: 'You cannot order while your account is due for deletion.',
        reviewDeletion: 'Review the request',
        backToCart: 'Back to the cart'
    },
    attempt: {
        title: 'We could not confirm your order',
        message:
            'Your order for {{amount}} got no reply. Send it again: if it went through, it will not be placed twice.',
        resend: 'Send again',
        discard: 'Do not resend',
        discardTitle: 'Stop resending this order?',
        discardMessage: 'It may have gone through. Check Orders before you order these parts again.',
        keep: 'Go back'
    },
    payment: {
        title: 'Payment',
        position: 'Order {{position}}/{{total}}',
        goodsAndShipping: 'Goods and shipping',
        due: 'To transfer',
        qrCode: 'VietQR code',
        scanHint: 'Scan it with your banking app',
        timeLeft: 'Time left',
        saveQr: 'Save QR',
        accountHolder: 'Account holder',
        bank: 'Bank',
        accountNumber: 'Account number',
        amount: 'Amount',
        reference: 'Transfer reference',
        autoCancel: 'The order is cancelled if unpaid when time runs out.',
        upload: 'Upload transfer photo',
        skip: 'Pay later, go to the next order',
        next: 'Next order',
        viewOrder: 'View order',
        expiredTitle: 'The time to pay has run out',
        expiredMessage: 'Do not pay for this order now. If you already have, upload the photo for the store to check.'
    },
    proof: {
        title: 'Send a transfer photo',
        subtitle: 'It should show the amount and the reference {{code}}.',
        library: 'Choose photo',
        camera: 'Take photo',
        amount: 'Amount transferred',
        send: 'Send to the store',
        sent: 'Photo sent. The store will check it and confirm.'
    },
    list: {
        title: 'Orders',
        all: 'All',
        search: 'Order code, recipient, amount',
        signInTitle: 'Sign in to see your orders',
        signInMessage: 'Follow the payment and each batch of every order.',
        emptyTitle: 'No orders yet',
        emptyMessage: 'Orders that you place appear here, batch by batch.',
        noMatchTitle: 'No matching orders',
        noMatchMessage: 'Try another status or search.',
        showAll: 'Show all orders',
        moreLines: 'and {{count}} more items',
        moreLines_one: 'and {{count}} more item',
        nextActions: {
            pay: 'Pay now',
            confirm_receipt: 'Track and confirm receipt',
            rate: 'Rate the store'
        }
    },
    status: {
        pending_payment: 'Pay so that the store can prepare it.',
        partlyPaid: 'Part of it is paid. Transfer the rest.',
        awaiting_confirmation: 'The store will confirm it shortly.',
        proofInReview: 'The store is checking your transfer.',
        confirmed: 'The store is preparing the parts.',
        shipping: 'Batch {{shipped}} on the way.',
        partlyDelivered: 'Batch {{delivered}} delivered, batch {{shipped}} on the way.',
        awaitingNextBatch: 'Batch {{delivered}} delivered, the rest follows.',
        delivered: 'Completed at {{time}}.'
    },
    detail: {
        title: 'Order details',
        copyCode: 'Copy the order code {{code}}',
        hotline: 'Call the 24/7 hotline',
        chat: 'Message the store',
        callStore: 'Call the store',
        pay: 'Pay {{amount}}',
        buyAgain: 'Buy again',
        buyAgainHint: "At today's prices and stock",
        invoices: 'VAT invoices',
        lateProofHint: 'Already paid? Send the photo to get a refund',
        refundTitle: 'The store owes you {{amount}}',
        refundMessage: 'Message the store with the account to pay it into.',
        rejectedTitle: 'Your transfer photo was rejected'
    },
    cancel: {
        action: 'Cancel order',
        title: 'Cancel order {{code}}?',
        message: 'A cancelled order cannot be reopened.',
        points: '{{points}} points are refunded at once.',
        transfer: 'The store will refund what you transferred.',
        keep: 'Keep order',
        done: 'Order cancelled'
    },
    receipt: {
        action: 'I received batch {{number}}',
        title: 'Did all of batch {{number}} arrive?',
        message: 'Check the parts first. This cannot be undone.',
        confirm: 'Received',
        notYet: 'Not yet',
        done: 'Receipt confirmed'
    },
    deletePhoto: {
        action: 'Delete photo',
        title: 'Delete this transfer photo?',
        message: 'The time to pay is not extended. If it has passed and no photo remains, the order is cancelled.',
        confirm: 'Delete',
        done: 'Photo deleted'
    },
    deletePoints: {
        action: 'Delete points payment',
        title: 'Delete the points payment?',
        message:
            '{{points}} points are refunded and the total rises to {{total}}. Points cannot be applied to this order again.',
        confirm: 'Delete and refund',
        done: 'Points refunded'
    },
    vouchers: {
        title: 'Free installation vouchers',
        coming: 'Issued once the order is delivered',
        issued: '{{code}} · Ready to use',
        redeemed: '{{code}} · Used',
        void: '{{code}} · Void'
    },
    review: {
        prompt: 'How was {{name}}?',
        title: 'Rate the store',
        comment: 'Comment (optional)',
        publicHint: 'Your review is public under the name {{name}}.',
        send: 'Send review',
        sent: 'Thank you for your review',
        yours: 'Your review'
    },
    points: {
        title: 'Points',
        balance: 'Your balance',
        amount: '{{points}} points',
        explanation: '1 point is 1 ₫ off the goods at checkout. Points never expire.',
        history: 'History',
        balanceAfter: 'Balance {{points}}',
        emptyTitle: 'No points yet',
        emptyMessage: 'Service partners earn points for each voucher installation.',
        becomePartner: 'Become a partner'
    }
};
