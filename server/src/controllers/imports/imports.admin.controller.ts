import { importRoutes } from '@kho-zin/contract';
import {
    createImportTemplate,
    exportCatalog,
    exportImportErrors,
    findImportPage,
    getImport,
    listImportRows,
    startImportApply,
    startImportPreview,
    uploadImport
} from '../../services/imports';
import { handleRoute } from '../route-handler';

export const importsHandlers = [
    handleRoute(importRoutes.listImports, ({ context, query }) => findImportPage(context.db, query)),
    handleRoute(importRoutes.uploadImport, ({ context, actor, body, file }) =>
        uploadImport(context, actor, body, file)
    ),
    handleRoute(importRoutes.getImport, ({ context, params }) => getImport(context, params.id)),
    handleRoute(importRoutes.previewImport, ({ context, actor, params, body }) =>
        startImportPreview(context, actor, params.id, body.layouts)
    ),
    handleRoute(importRoutes.applyImport, ({ context, actor, params }) => startImportApply(context, actor, params.id)),
    handleRoute(importRoutes.listImportRows, ({ context, params, query }) => listImportRows(context, params.id, query)),
    handleRoute(importRoutes.downloadImportErrors, ({ context, params }) => exportImportErrors(context, params.id)),
    handleRoute(importRoutes.downloadImportTemplate, ({ query }) => createImportTemplate(query.kind)),
    handleRoute(importRoutes.exportCatalog, ({ context, query }) => exportCatalog(context, query))
];
