import type { Translation } from '../translation';
import type { search as vietnamese } from '../vi/search';

export const search: Translation<typeof vietnamese> = {
    placeholder: 'Name, number or model',
    storePlaceholder: 'Search this store',
    searchFor: 'Search for “{{query}}”',
    scan: 'Scan a barcode',
    start: {
        recent: 'Recent searches',
        clearRecent: 'Clear all',
        removeRecent: 'Remove “{{query}}” from history',
        popular: 'Often replaced',
        symptomsTitle: 'Don’t know the name? Describe the fault',
        symptomsMessage: 'Kho Zin reads mechanics’ Vietnamese, with or without accents.',
        scanHint: 'The code on a parts bag, an oil bottle or a tyre',
        diagrams: 'Find it on a diagram',
        diagramsHint: 'Pick your bike, then tap the part'
    },
    reading: {
        title: 'Kho Zin read this as',
        edit: 'Edit',
        remove: 'Remove {{label}}',
        ignored: 'Nothing matched “{{words}}”, so these results are for the other words.',
        bikeIgnored: 'Nothing for the {{bike}} yet. These results are for other bikes.',
        symptom: 'These parts often cause this fault. Have a mechanic check before you replace one.'
    },
    filters: {
        brand: 'Brand',
        anyBrand: 'Brand: All',
        modelLine: 'Model',
        myBike: 'My bike',
        all: { brand: 'All brands', modelLine: 'All models', storeId: 'All stores' },
        storeId: 'Store',
        inStock: 'In stock',
        clear: 'Clear filters'
    },
    sort: { title: 'Sort', relevance: 'Best match', price_asc: 'Lowest price', price_desc: 'Highest price' },
    results: {
        count: '{{count}} results',
        count_one: '1 result',
        manyCount: '{{count}}+ results',
        retail: 'Retail prices',
        tier: '{{tier}} prices'
    },
    diagram: { title: 'See the diagram: {{group}}', caption: '{{model}} · {{years}} · No. {{calloutNo}}' },
    empty: {
        title: 'We could not find this part',
        message: 'Try another name or the number on its bag, or ask someone who knows the bike.',
        filteredMessage: 'Nothing matches the selected filters.',
        askDealer: 'Ask a dealer',
        askConsultant: 'Call the gold board'
    },
    camera: {
        torchOn: 'Torch on',
        torchOff: 'Torch off',
        zoom: 'Zoom in',
        zoomLevel: 'Zoom level {{level}}',
        deniedTitle: 'Camera access is needed',
        deniedMessage: 'Kho Zin needs the camera to read barcodes and QR codes. Allow it in Settings, then come back.',
        openSettings: 'Open settings',
        askAgain: 'Allow now',
        failedTitle: 'The camera did not start',
        failedMessage: 'Close any other app that is using the camera and try again, or type the code.'
    },
    scanner: {
        stockTitle: 'Scan your stock',
        modes: { product: 'View product', cart: 'Scan to cart' },
        hints: {
            product: 'Put the barcode in the frame. Flatten a wrinkled bag and zoom in.',
            cart: 'Each time a code enters the frame, one unit goes into the cart.',
            stock: 'Scan the part whose price or stock you want to change.'
        },
        typeCode: 'Type the code',
        codeLabel: 'Barcode or part number',
        codeHint: 'With or without dashes.',
        lookUp: 'Look up',
        notFound: 'Product not found',
        notInStock: 'Not in your stock',
        code: 'Code {{code}}',
        searchManually: 'Search',
        addListing: 'Add listing',
        inCart: 'In cart: {{quantity}}',
        viewCart: 'View cart · {{count}} scanned'
    }
};
