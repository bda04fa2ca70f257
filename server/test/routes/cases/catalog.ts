import { ADMIN, allowRoles, ANY_STORE, EVERYONE, STORE_OR_ADMIN, type RouteCases } from '../route-case';

export const catalogCases: RouteCases = {
    getHome: allowRoles(EVERYONE),
    getProduct: allowRoles(EVERYONE, ({ product }) => ({ params: product })),
    getProductByBarcode: allowRoles(EVERYONE, ({ product }) => ({ params: { code: product.barcode } })),
    getProductAlternatives: allowRoles(EVERYONE, ({ product }) => ({ params: product })),
    listListings: allowRoles(STORE_OR_ADMIN, ({ store }) => ({ query: { storeId: store.id } })),
    getListing: allowRoles(STORE_OR_ADMIN, ({ product }) => ({ params: product })),
    createListing: allowRoles(STORE_OR_ADMIN, ({ store }) => ({
        body: { storeId: store.id, partNo: 'MOI-0001', name: 'Lọc gió', retailPrice: 90_000 }
    })),
    updateListing: [
        allowRoles(STORE_OR_ADMIN, ({ product }) => ({
            params: product,
            body: { version: product.version, name: 'Tên mới' }
        })),
        allowRoles(ADMIN, ({ product }) => ({
            params: product,
            body: { version: product.version, isRetailServiceable: false }
        }))
    ],
    uploadListingImage: allowRoles([...ANY_STORE, 'admin'], ({ file }) => ({ file })),
    previewPriceChange: allowRoles(STORE_OR_ADMIN, ({ priceChange }) => ({ body: priceChange })),
    applyPriceChange: allowRoles(STORE_OR_ADMIN, ({ priceChange }) => ({ body: priceChange })),
    listStockMovements: [
        allowRoles(STORE_OR_ADMIN, ({ product }) => ({ query: { sku: product.sku } })),
        allowRoles(ADMIN)
    ],
    getListingOptions: allowRoles(ADMIN),
    getListingQueueCounts: allowRoles(ADMIN),
    addSubstitute: allowRoles(ADMIN, ({ substitution }) => ({ body: { ...substitution, partNo: 'CU-0002' } })),
    removeSubstitute: allowRoles(ADMIN, ({ substitution }) => ({ params: substitution })),
    savePartPrefix: allowRoles(ADMIN, ({ partPrefix }) => ({ body: partPrefix })),
    removePartPrefix: allowRoles(ADMIN, ({ partPrefix }) => ({ params: partPrefix }))
};

export const searchCases: RouteCases = {
    searchProducts: allowRoles(EVERYONE, () => ({ query: { q: 'má phanh' } })),
    getSearchOverview: allowRoles(EVERYONE, () => ({ query: { q: 'má phanh' } })),
    getSearchFacets: allowRoles(EVERYONE, () => ({ query: { q: 'má phanh' } })),
    listSearchSuggestions: allowRoles(EVERYONE, () => ({ query: { q: 'má' } })),
    listSearchTargets: allowRoles(ADMIN),
    listSearchTerms: allowRoles(ADMIN),
    createSearchTerm: allowRoles(ADMIN, () => ({ body: { phrase: 'hột quẹt', type: 'part', targets: ['sparkPlug'] } })),
    deleteSearchTerm: allowRoles(ADMIN, ({ searchTerm }) => ({ params: searchTerm })),
    listSearchMisses: allowRoles(ADMIN),
    dismissSearchMiss: allowRoles(ADMIN, ({ searchMiss }) => ({ params: searchMiss }))
};

export const importCases: RouteCases = {
    listImports: allowRoles(ADMIN),
    uploadImport: allowRoles(ADMIN, ({ store, priceListFile }) => ({
        body: { kind: 'listings', storeId: store.id },
        file: priceListFile
    })),
    getImport: allowRoles(ADMIN, ({ previewedImport }) => ({ params: previewedImport })),
    previewImport: allowRoles(ADMIN, ({ previewedImport }) => ({ params: previewedImport, body: previewedImport })),
    applyImport: allowRoles(ADMIN, ({ previewedImport }) => ({ params: previewedImport })),
    listImportRows: allowRoles(ADMIN, ({ previewedImport }) => ({ params: previewedImport })),
    downloadImportErrors: allowRoles(ADMIN, ({ previewedImport }) => ({ params: previewedImport })),
    downloadImportTemplate: allowRoles(ADMIN, () => ({ query: { kind: 'listings' } })),
    exportCatalog: allowRoles(ADMIN, ({ store }) => ({ query: { kind: 'listings', storeId: store.id } }))
};

export const mediaCases: RouteCases = {
    getPublicImage: [
        allowRoles(EVERYONE, ({ draft }) => ({ params: { id: draft.image!.id } })),
        allowRoles([], ({ chatPhoto }) => ({ params: chatPhoto }), ['not_found']),
        allowRoles([], ({ handover }) => ({ params: { id: handover.page } }), ['not_found'])
    ]
};
