import { diagramAdminRoutes as routes } from '@kho-zin/contract';
import {
    createDiagramDraft,
    deleteDiagram,
    findDraftPage,
    getDiagramDraft,
    parsePartsList,
    priceDiagramRows,
    publishDiagram,
    saveDiagramDraft,
    unpublishDiagram,
    uploadDiagramImage
} from '../../services/diagrams';
import { handleRoute } from '../route-handler';

export const diagramAdminHandlers = [
    handleRoute(routes.listDiagramDrafts, ({ context, query }) => findDraftPage(context.db, query)),
    handleRoute(routes.createDiagramDraft, ({ context, actor, body }) => createDiagramDraft(context, actor, body)),
    handleRoute(routes.getDiagramDraft, ({ context, params }) => getDiagramDraft(context, params.id)),
    handleRoute(routes.saveDiagramDraft, ({ context, actor, params, body }) =>
        saveDiagramDraft(context, actor, params.id, body)
    ),
    handleRoute(routes.deleteDiagram, ({ context, actor, params }) => deleteDiagram(context, actor, params.id)),
    handleRoute(routes.publishDiagram, ({ context, actor, params, body }) =>
        publishDiagram(context, actor, params.id, body)
    ),
    handleRoute(routes.unpublishDiagram, ({ context, actor, params }) => unpublishDiagram(context, actor, params.id)),
    handleRoute(routes.uploadDiagramImage, ({ context, file }) => uploadDiagramImage(context, file)),
    handleRoute(routes.parsePartsList, async ({ body }) => parsePartsList(body.text)),
    handleRoute(routes.previewPartsList, async ({ context, body }) => ({
        rows: await priceDiagramRows(context, body.rows, 'RETAIL')
    }))
];
