import { referenceRoutes } from '@kho-zin/contract';
import { getViewerTier } from '../../services/access';
import {
    explainPartNumber,
    findPrefixPage,
    listReferenceParts,
    listReferenceSubstitutes
} from '../../services/reference';
import { handleRoute } from '../route-handler';

export const referenceHandlers = [
    handleRoute(referenceRoutes.listReferencePrefixes, ({ context, query }) => findPrefixPage(context.db, query)),
    handleRoute(referenceRoutes.listReferenceParts, ({ context, actor, query }) =>
        listReferenceParts(context, query, getViewerTier(actor))
    ),
    handleRoute(referenceRoutes.listReferenceSubstitutes, ({ context, actor, query }) =>
        listReferenceSubstitutes(context, query, getViewerTier(actor))
    ),
    handleRoute(referenceRoutes.explainPartNumber, async ({ context, query }) => ({
        explanation: await explainPartNumber(context, query.q)
    }))
];
