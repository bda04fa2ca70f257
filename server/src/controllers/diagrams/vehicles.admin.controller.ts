import { vehicleAdminRoutes as routes } from '@kho-zin/contract';
import {
    createMaker,
    createModelCode,
    createModelLine,
    deleteMaker,
    deleteModelCode,
    deleteModelLine,
    findManagedModelLinePage,
    listMakers,
    renameMaker,
    setModelCodeImage,
    setModelLineImage,
    updateModelCode,
    updateModelLine
} from '../../services/vehicles';
import { handleRoute } from '../route-handler';

export const vehicleAdminHandlers = [
    handleRoute(routes.listMakers, ({ context }) => listMakers(context)),
    handleRoute(routes.createMaker, ({ context, actor, body }) => createMaker(context, actor, body.name)),
    handleRoute(routes.renameMaker, ({ context, actor, params, body }) =>
        renameMaker(context, actor, params.id, body.name)
    ),
    handleRoute(routes.deleteMaker, ({ context, actor, params }) => deleteMaker(context, actor, params.id)),

    handleRoute(routes.listManagedModelLines, ({ context, query }) => findManagedModelLinePage(context.db, query)),
    handleRoute(routes.createModelLine, ({ context, actor, body }) => createModelLine(context, actor, body)),
    handleRoute(routes.updateModelLine, ({ context, actor, params, body }) =>
        updateModelLine(context, actor, params.id, body)
    ),
    handleRoute(routes.deleteModelLine, ({ context, actor, params }) => deleteModelLine(context, actor, params.id)),
    handleRoute(routes.setModelLineImage, ({ context, actor, params, file }) =>
        setModelLineImage(context, actor, params.id, file)
    ),
    handleRoute(routes.deleteModelLineImage, ({ context, actor, params }) =>
        setModelLineImage(context, actor, params.id, null)
    ),

    handleRoute(routes.createModelCode, ({ context, actor, body }) => createModelCode(context, actor, body)),
    handleRoute(routes.updateModelCode, ({ context, actor, params, body }) =>
        updateModelCode(context, actor, params.code, body)
    ),
    handleRoute(routes.deleteModelCode, ({ context, actor, params }) => deleteModelCode(context, actor, params.code)),
    handleRoute(routes.setModelCodeImage, ({ context, actor, params, file }) =>
        setModelCodeImage(context, actor, params.code, file)
    ),
    handleRoute(routes.deleteModelCodeImage, ({ context, actor, params }) =>
        setModelCodeImage(context, actor, params.code, null)
    )
];
