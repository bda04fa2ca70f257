import type { Translation } from '../translation';
import type { business as vietnamese } from '../vi/business';

export const business: Translation<typeof vietnamese> = {
    tierProgress: {
        label: 'Progress to the next tier',
        remaining: 'Spend {{amount}} more to reach tier {{tier}}',
        reached: 'You have spent enough for tier {{tier}}. Tiers are reviewed every night.',
        topTier: 'You are in the top tier, with the best prices.'
    },
    shortcuts: {
        bikes: 'My bikes',
        diagrams: 'Diagrams',
        vouchers: 'Vouchers',
        partners: 'Partners',
        scan: 'Scan to cart',
        buyAgain: 'Buy again',
        quickOrder: 'Quick order',
        priceList: 'Price list',
        substitutes: 'Substitutes',
        becomePartner: 'Become a partner',
        redeem: 'Redeem'
    },
    tier: {
        title: 'Tier and points',
        yours: 'Your tier',
        name: 'Tier {{tier}}',
        retailName: 'Retail',
        spend: '12-month spend',
        ladder: 'Buy more, pay less',
        retailStep: 'Free installation vouchers',
        threshold: 'From {{amount}}',
        current: 'Current',
        rulesTitle: 'How tiers work',
        pointsTitle: 'Points',
        pointsHistory: 'Points history',
        pointsBalance: 'You have {{points}} points',
        rules: {
            spend: {
                title: 'Delivered orders count',
                body: 'The goods value of the last 12 months at all stores, before points and without shipping.'
            },
            promotion: {
                title: 'You move up overnight',
                body: 'Reach a threshold and you move up, even by several tiers, with no negotiation. A tier never drops by itself.'
            },
            prices: {
                title: 'Tier prices apply at once',
                body: 'Each store sets its own tier prices. A higher tier never pays more.'
            },
            vouchers: {
                title: 'Vouchers are for retail buyers',
                body: 'Orders at tier prices come with no vouchers. Those that you have stay valid.'
            },
            value: {
                title: '1 point is worth 1 ₫',
                body: 'Points pay for goods at checkout, but not for shipping. They do not expire.'
            },
            earning: {
                title: 'Installations earn points',
                body: 'A partner’s mechanic earns points for each voucher. Kho Zin can also award points.'
            },
            refund: {
                title: 'Cancelling returns points',
                body: 'Points come back when an order is cancelled or you delete its points payment.'
            }
        }
    },
    type: {
        title: 'Business type',
        question: 'Who do you buy parts as?',
        purpose:
            'Home gets shortcuts that suit your work, and stores can advise you better. It does not change your prices.',
        skip: 'Skip',
        continue: 'Continue',
        save: 'Save',
        groups: {
            rider: 'For my own bike',
            workshop: 'For customers’ bikes',
            trade: 'For resale',
            service: 'For service work with Kho Zin'
        },
        descriptions: {
            self_repairer: 'I fit parts myself or have them fitted',
            mechanic: 'Freelance, or with a small shop',
            garage: 'A workshop with several mechanics',
            showroom: 'Sells and services bikes',
            retail_shop: 'Sells parts to riders',
            wholesale_shop: 'Supplies mechanics and shops',
            distributor_level_3: 'Supplies a local area',
            distributor_level_2: 'Supplies a province or city',
            distributor_level_1: 'Supplies several provinces',
            service_shop: 'Wants to redeem vouchers and earn points'
        }
    },
    quickOrder: {
        title: 'Quick order',
        heading: 'Paste your list',
        instructions: 'Copy it from Excel or a chat, or type it. Each line has a part number and then a quantity.',
        listLabel: 'Part numbers and quantities',
        example: '06455-KVB-T01 10\n06430k44v80 x 5\n2ND-E4450-00, 4',
        rowCount: '{{rowCount}} of {{maxRows}} lines',
        tooLong: 'The list is too long. Split it into several orders.',
        paste: 'Paste',
        nothingToPaste: 'There is nothing to paste. Copy your list first.',
        clear: 'Clear',
        clearTitle: 'Clear this list?',
        check: 'Check prices and stock',
        remainder: 'These lines of your last list could not be added to the cart.',
        otherSources: 'Or start from',
        pickFile: 'An Excel or CSV file',
        pickFileHint: 'With “Part number” and “Quantity” columns'
    },
    preview: {
        title: 'Check the list',
        reorderTitle: 'Buy again',
        reorderSubtitle: 'At today’s prices and stock',
        oneSheet: 'The file has several sheets. Only “{{sheetName}}” was read.',
        preferredStore: 'Prefer to buy from',
        noPreferredStore: 'The suggested store of each part',
        storeCoverage: 'Can fill {{lineCount}} of {{total}} lines',
        lineCaption: '{{code}} · Row {{rows}}',
        statuses: {
            found: 'In stock',
            several_sellers: 'In stock · sold by {{sellerCount}} stores',
            substituted: 'Replaces {{code}}',
            reduced: 'Cut from {{requested}} to the {{available}} in stock',
            out_of_stock: 'Out of stock',
            superseded: 'Unavailable, but it has a substitute'
        },
        chooseSeller: 'Choose a store',
        chooseSubstitute: 'Choose a substitute',
        stock: '{{stock}} in stock',
        cell: 'Row {{row}} · {{column}} column',
        columns: {
            code: 'Part number',
            qty: 'Quantity'
        },
        reasons: {
            missing_code: 'The part number is missing',
            unknown_code: 'No store sells this part number',
            missing_qty: 'The quantity is missing',
            invalid_qty: 'The quantity must be a whole number from 1',
            ambiguous_qty: 'The quantity is unclear. Write it as: code x 10'
        },
        omitted: '{{count}} lines will not be added to the cart',
        omitted_one: '1 line will not be added to the cart',
        partCount: '{{count}} parts',
        partCount_one: '1 part',
        storeCount: '{{count}} stores',
        storeCount_one: '1 store',
        addToCart: 'Add to cart'
    },
    frequent: {
        title: 'Most bought',
        subtitle: 'The parts that you order most',
        hint: 'Tap + to add the quantity that you ordered last time.',
        reorder: 'Buy a whole order again',
        history: '{{count}} orders · last × {{qty}}',
        history_one: '1 order · × {{qty}}',
        emptyTitle: 'Nothing bought yet',
        emptyMessage: 'The parts that you order appear here, to buy again in one tap.',
        search: 'Find parts'
    },
    exports: {
        title: 'Export to Excel',
        priceList: 'Tier {{tier}} price list',
        retailPriceList: 'Retail price list',
        priceListHint: 'Your prices and the stock right now',
        store: 'Store',
        allStores: 'All stores',
        noStores: 'There are no stores yet',
        inStockOnly: 'Only parts in stock',
        exportPriceList: 'Export the price list',
        orders: 'My orders',
        ordersHint: 'Each order and each line, by order date',
        periods: {
            thisMonth: 'This month',
            lastMonth: 'Last month',
            thisYear: 'This year',
            lastYear: 'Last year'
        },
        from: 'From',
        to: 'To',
        exportOrders: 'Export orders'
    }
};
