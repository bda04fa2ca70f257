import { diagramRoutes } from '@kho-zin/contract';
import { getViewerTier } from '../../services/access';
import { findPartUsagePage, getDiagram, listDiagrams } from '../../services/diagrams';
import { getModelGroups } from '../../services/reference';
import { handleRoute } from '../route-handler';

export const diagramViewerHandlers = [
    handleRoute(diagramRoutes.listDiagrams, ({ context, actor, query }) =>
        listDiagrams(context, query, getViewerTier(actor))
    ),
    handleRoute(diagramRoutes.getDiagram, ({ context, actor, params }) =>
        getDiagram(context, params.id, getViewerTier(actor))
    ),
    handleRoute(diagramRoutes.getModelGroups, ({ context, params, query }) =>
        getModelGroups(context, params.code, query.q)
    ),
    handleRoute(diagramRoutes.listPartUsages, ({ context, query }) => findPartUsagePage(context.db, query))
];
