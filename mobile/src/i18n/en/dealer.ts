import type { Translation } from '../translation';
import type { dealer as vietnamese } from '../vi/dealer';

export const dealer: Translation<typeof vietnamese> = {
    search: {
        orders: 'Order code, name or phone',
        payments: 'Amount, order code or name',
        noMatchTitle: 'No matching orders',
        noMatchMessage: 'Try an order code, a name, a phone number or the exact order total.',
        clear: 'Back to the list'
    },
    empty: {
        needsAction: {
            title: 'All caught up',
            message: 'New orders appear here as soon as they are placed.'
        },
        shipping: {
            title: 'Nothing in transit',
            message: 'An order moves here when you ship a batch.'
        },
        delivered: {
            title: 'No delivered orders yet',
            message: 'An order moves here when every batch is delivered.'
        },
        awaitingPayment: {
            title: 'No unpaid orders',
            message: 'VietQR orders that are not fully paid appear here.'
        },
        cancelled: {
            title: 'No cancelled orders',
            message: 'Cancelled, declined and returned orders appear here.'
        },
        proofsToReview: {
            title: 'No photos to review',
            message: 'Transfer photos appear here as soon as buyers send them.'
        },
        codToCollect: {
            title: 'All COD is collected',
            message: 'The cash for shipped batches appears here.'
        },
        refundsOwed: {
            title: 'No refunds owed',
            message: 'Overpayments and payments for cancelled orders appear here.'
        }
    },
    card: {
        lineCount: '{{count}} parts',
        lineCount_one: '{{count}} part',
        proofSent: 'Transfer photo sent',
        batchCount: '{{count}} batches',
        batchCount_one: '{{count}} batch',
        noBatch: 'No batch yet',
        claimed: 'The buyer states {{amount}}',
        amounts: {
            proofsToReview: 'Amount due',
            codToCollect: 'COD to collect',
            refundsOwed: 'Refund owed'
        }
    },
    nextStep: {
        await_payment: 'Waiting for the buyer to transfer.',
        review_proof: 'Check the photo against your bank account.',
        confirm: 'Check the goods, then confirm.',
        create_batch: 'Some goods are not in a batch yet.',
        ship_batch: 'A batch is waiting to be shipped.',
        deliver_batch: 'Confirm once the buyer has the goods.',
        record_cash: 'Record the COD cash once it arrives.',
        pay_refund: 'You owe the buyer a refund.'
    },
    order: {
        title: 'Manage order',
        confirm: 'Confirm order',
        confirmed: 'Order confirmed',
        decline: 'Decline',
        invoices: 'VAT invoices'
    },
    actions: {
        create_batch: 'Create batch',
        record_transfer: 'Record a transfer',
        record_cash: 'Record COD cash',
        pay_refund: 'Record a refund',
        close_units: 'Remove unavailable units',
        decline: 'Decline order'
    },
    buyer: {
        erased: 'Deleted account',
        call: 'Call the buyer',
        chat: 'Message the buyer'
    },
    decline: {
        title: 'Decline order {{code}}',
        hint: 'The order is cancelled and the buyer sees this reason.',
        refundHint: 'The order is cancelled and you must refund {{amount}}.',
        submit: 'Decline and cancel',
        done: 'Order cancelled'
    },
    proof: {
        photo: 'Transfer photo',
        zoom: 'Enlarge the transfer photo',
        due: 'Amount due',
        claimed: 'Stated by the buyer',
        reference: 'Reference',
        hint: 'Enter the amount that reached your bank account.',
        approve: 'Approve',
        approved: 'Transfer approved',
        reject: 'Reject',
        rejectTitle: 'Reject the transfer photo',
        rejectHint: 'This is rejection {{number}}. Rejection {{max}} cancels the order.',
        rejectSubmit: 'Reject photo',
        rejected: 'Transfer photo rejected'
    },
    record: {
        receivedAmount: 'Amount received',
        refundedAmount: 'Amount refunded',
        note: 'Note',
        notePlaceholder: 'Optional. The buyer sees it too',
        record_transfer: {
            expected: 'Amount due',
            hint: 'For money that has arrived without a photo from the buyer.',
            submit: 'Money received',
            done: 'Transfer recorded'
        },
        record_cash: {
            expected: 'Amount due',
            hint: 'Record it once the cash has reached the store.',
            submit: 'Money received',
            done: 'COD cash recorded'
        },
        pay_refund: {
            expected: 'Refund owed',
            hint: 'Pay the buyer first. Kho Zin records the refund and moves no money.',
            submit: 'Refund paid',
            done: 'Refund recorded'
        }
    },
    mismatch: {
        title: 'Record {{amount}}?',
        confirm: 'Record it',
        cancel: 'Edit amount'
    },
    selection: {
        remaining: '{{remaining}} of {{ordered}} {{unit}} left',
        selectAll: 'Select all',
        clear: 'Clear all',
        search: 'Part name or number',
        noMatch: 'No matching parts',
        summary: '{{selectedCount}} of {{lineCount}} selected',
        changedTitle: 'The order has changed',
        changedMessage: 'These goods have been batched, shipped or cancelled.',
        leave: 'See the new status'
    },
    editor: {
        title: 'Batch',
        editTitle: 'Edit batch {{number}}',
        lines: 'Goods in this batch',
        save: 'Save batch',
        created: 'Batch created',
        saved: 'Batch saved'
    },
    tracking: {
        carrier: 'Carrier',
        trackingNo: 'Tracking number',
        placeholder: 'Or a receipt or plate number'
    },
    closure: {
        explanation: 'Choose the units that you cannot supply. The subtotal drops to match.',
        reason: 'Reason',
        lines: 'Units to remove',
        submit: 'Remove from order',
        confirmTitle: 'Remove goods worth {{amount}}?',
        confirmMessage: 'Removed units cannot be added back.',
        cancelsOrder: 'Nothing remains, so the order is cancelled.',
        confirm: 'Remove',
        done: 'Units removed'
    },
    batch: {
        menu: 'Options for batch {{number}}',
        ship: 'Ship batch {{number}}',
        deliver: 'Mark batch {{number}} delivered',
        record_cash: 'Record cash for batch {{number}}',
        edit: 'Edit batch {{number}}',
        return: 'Batch {{number}} came back',
        delete: 'Delete batch {{number}}'
    },
    ship: {
        hint: 'Shipping deducts the stock and locks the batch.',
        cod: 'Ask the carrier to collect {{amount}}.',
        submit: 'Confirm shipment',
        done: 'Batch {{number}} shipped'
    },
    deliver: {
        title: 'Has the buyer received batch {{number}}?',
        message: 'This cannot be undone.',
        confirm: 'Delivered',
        done: 'Batch {{number}} delivered'
    },
    delete: {
        title: 'Delete batch {{number}}?',
        message: 'Its goods stay in the order for another batch.',
        confirm: 'Delete batch',
        done: 'Batch {{number}} deleted'
    },
    return: {
        hint: 'The goods return to stock. You can ship them again or remove them.',
        submit: 'Goods are back',
        done: 'Batch {{number}} is back in stock'
    },
    handover: {
        title: 'Handover record',
        hint: 'The buyer can read it in the order.',
        placeholder: 'PDF or photo, now or later',
        pdf: 'Choose a PDF',
        camera: 'Take a photo',
        library: 'Choose a photo',
        remove: 'Remove the chosen file',
        print: 'Print record',
        attach: 'Attach',
        replace: 'Replace',
        attached: 'Handover record attached'
    }
};
