import type { Translation } from '../translation';
import type { chat as vietnamese } from '../vi/chat';

export const chat: Translation<typeof vietnamese> = {
    title: 'Chats',
    list: {
        you: 'You',
        draft: 'Draft: {{text}}',
        failedMessage: 'A message was not sent',
        muted: 'Muted',
        unreadCount: '{{count}} unread',
        newChat: 'New conversation',
        guestTitle: 'Sign in to ask a dealer',
        emptyTitle: 'No conversations yet',
        noMatchTitle: 'No conversation found',
        noMatchMessage: 'Check the name or type less of it.'
    },
    stores: { title: 'Ask a dealer', search: 'Search by store name', emptyTitle: 'No dealer found' },
    inbox: {
        search: 'Search by customer name',
        showAll: 'Show all',
        filters: { needsReply: 'Needs reply', mine: 'Mine', all: 'All' },
        empty: {
            needsReply: { title: 'All answered', message: 'A conversation appears here as soon as a customer writes.' },
            mine: {
                title: 'You have claimed no conversations',
                message: 'Open one and choose Claim, so that colleagues know you are answering.'
            },
            all: {
                title: 'No customer has written yet',
                message: 'Customers write from your store page, products, diagrams and orders.'
            }
        }
    },
    thread: {
        intro: 'Send a photo of the worn part or name your bike, and a dealer finds the right part.',
        online: 'Online',
        away: 'Not online',
        openingHours: 'Open: {{hours}}',
        typing: 'Typing…',
        colleagueTyping: '{{name}} is typing…',
        call: 'Call the store',
        copy: 'Copy message',
        today: 'Today',
        yesterday: 'Yesterday',
        unread: 'Unread messages',
        loadOlder: 'Show older messages',
        scrollToLatest: 'Go to the latest message'
    },
    delivery: { sending: 'Sending', failed: 'Not sent', sent: 'Sent', read: 'Read' },
    outbox: { retry: 'Retry', discard: 'Delete message', discardTitle: 'Delete the unsent message?' },
    composer: {
        label: 'Message',
        placeholder: 'Type a message…',
        send: 'Send',
        attach: 'Attach',
        removeCard: 'Remove attachment',
        tooLong: 'A message holds at most {{limit}} characters. Remove {{excess}}.'
    },
    attachments: { camera: 'Camera', library: 'Photos', product: 'Product', order: 'Order' },
    quickReplies: {
        inStock: 'Is it in stock?',
        fits: 'Does it fit my bike?',
        genuine: 'Is it genuine?',
        delivery: 'When will it ship?',
        vat: 'VAT invoice?',
        thanks: 'Thank you'
    },
    photo: {
        label: 'Photo {{position}}',
        open: 'Enlarge photo {{position}}',
        remove: 'Remove photo {{position}}',
        uploading: 'Uploading photos',
        limit: 'A message holds at most {{count}} photos.'
    },
    card: {
        addToCart: 'Add to cart',
        inCart: '{{count}} added · View cart',
        seeAlternatives: 'See alternatives',
        openCallout: 'See no. {{calloutNo}} on the diagram',
        order: 'Order {{code}}',
        orderLines: '{{name}} and {{count}} more',
        unavailable: 'The attachment is no longer available.'
    },
    products: {
        title: 'Send a product',
        search: 'Search by name or part number',
        emptyTitle: 'The store does not list this',
        emptyMessage: 'Try another name or the start of the part number.'
    },
    orders: {
        title: 'Send an order',
        emptyTitle: 'No orders yet',
        emptyMessage: 'Orders placed with this store appear here.'
    },
    options: {
        open: 'Options for the conversation with {{name}}',
        openingHours: 'Opening hours',
        viewStore: 'View store',
        mute: 'Mute',
        muteHint: 'Messages arrive without an alert',
        needsReplyHint: 'Switch off when no answer is due'
    },
    block: {
        action: 'Block messages',
        title: 'Block {{name}}?',
        message: 'Neither side can write until you unblock. Orders are not affected.',
        confirm: 'Block',
        undo: 'Unblock',
        byViewer: 'You blocked this conversation.',
        byPeer: 'The other side is not accepting your messages.'
    },
    report: {
        title: 'Report',
        disclosure: 'Kho Zin will read the latest {{count}} messages to review it.',
        submit: 'Send report',
        sent: 'Report sent. Kho Zin will tell you the outcome.',
        reasons: {
            spam: 'Spam or advertising',
            fraud: 'Suspected fraud',
            counterfeit: 'Offers counterfeit parts',
            abuse: 'Abusive language'
        }
    },
    assignment: {
        unassigned: 'Nobody has claimed this',
        claim: 'Claim',
        mine: 'You are handling this',
        assignedTo: '{{name}} is handling this',
        handOver: 'Hand over',
        handOverTitle: 'Hand over to',
        handOverHint: 'Only that person is notified of new messages.',
        release: 'Return to the shared inbox'
    },
    buyer: {
        title: 'Customer details',
        retail: 'Retail customer',
        tier: 'Tier {{tier}} customer',
        orderCount: 'Orders placed',
        deliveredTotal: 'Goods delivered',
        bikes: 'Bikes',
        noBikes: 'No saved bikes. Ask for the model year before naming a part.',
        diagrams: 'Diagrams',
        orders: 'Orders with this store'
    },
    savedReplies: {
        title: 'Saved replies',
        hint: 'Shared by the whole store.',
        add: 'Add a reply',
        edit: 'Edit: {{text}}',
        editTitle: 'Edit reply',
        text: 'Text',
        save: 'Save',
        delete: 'Delete',
        deleteTitle: 'Delete this reply?',
        deleteMessage: 'Your colleagues lose it too.',
        emptyTitle: 'No saved replies yet',
        emptyMessage: 'Save what you write often to answer faster.'
    }
};
