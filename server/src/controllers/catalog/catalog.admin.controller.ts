import { catalogRoutes } from '@kho-zin/contract';
import {
    addSubstitute,
    countListingsUnderReview,
    findListingOptions,
    removePartPrefix,
    removeSubstitute,
    savePartPrefix
} from '../../services/catalog';
import { handleRoute } from '../route-handler';

export const catalogAdminHandlers = [
    handleRoute(catalogRoutes.getListingOptions, ({ context }) => findListingOptions(context.db)),
    handleRoute(catalogRoutes.getListingQueueCounts, ({ context }) => countListingsUnderReview(context.db)),
    handleRoute(catalogRoutes.addSubstitute, ({ context, actor, body }) => addSubstitute(context, actor, body)),
    handleRoute(catalogRoutes.removeSubstitute, ({ context, actor, params }) =>
        removeSubstitute(context, actor, params)
    ),
    handleRoute(catalogRoutes.savePartPrefix, ({ context, actor, body }) => savePartPrefix(context, actor, body)),
    handleRoute(catalogRoutes.removePartPrefix, ({ context, actor, params }) =>
        removePartPrefix(context, actor, params.prefix)
    )
];
