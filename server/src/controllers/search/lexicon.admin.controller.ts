import { searchRoutes } from '@kho-zin/contract';
import {
    createSearchTerm,
    deleteSearchTerm,
    dismissSearchMiss,
    findSearchMissPage,
    listSearchTargets,
    listSearchTerms
} from '../../services/search';
import { handleRoute } from '../route-handler';

export const adminLexiconHandlers = [
    handleRoute(searchRoutes.listSearchTargets, ({ context }) => listSearchTargets(context)),
    handleRoute(searchRoutes.listSearchTerms, ({ context, query }) => listSearchTerms(context, query)),
    handleRoute(searchRoutes.createSearchTerm, ({ context, actor, body }) => createSearchTerm(context, actor, body)),
    handleRoute(searchRoutes.deleteSearchTerm, ({ context, actor, params }) =>
        deleteSearchTerm(context, actor, params.id)
    ),
    handleRoute(searchRoutes.listSearchMisses, ({ context, query }) => findSearchMissPage(context.db, query)),
    handleRoute(searchRoutes.dismissSearchMiss, ({ context, actor, params }) =>
        dismissSearchMiss(context, actor, params.id)
    )
];
