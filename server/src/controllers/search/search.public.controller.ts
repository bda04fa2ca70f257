import { searchRoutes } from '@kho-zin/contract';
import { getViewerTier } from '../../services/access';
import { getSearchFacets, getSearchOverview, listSearchSuggestions, searchProducts } from '../../services/search';
import { handleRoute } from '../route-handler';

export const publicSearchHandlers = [
    handleRoute(searchRoutes.searchProducts, ({ context, actor, query }) =>
        searchProducts(context, query, getViewerTier(actor))
    ),
    handleRoute(searchRoutes.getSearchOverview, ({ context, query }) => getSearchOverview(context, query)),
    handleRoute(searchRoutes.getSearchFacets, ({ context, query }) => getSearchFacets(context, query)),
    handleRoute(searchRoutes.listSearchSuggestions, ({ context, query }) => listSearchSuggestions(context, query.q))
];
