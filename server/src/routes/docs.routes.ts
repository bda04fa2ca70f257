import express, { type Router } from 'express';
import swaggerUi from 'swagger-ui-express';
import { createOpenApiDocument } from './openapi-document';

export const DOCS_PATH = '/api/docs';

export function createDocsRouter(): Router {
    let document: object | undefined;
    const swaggerOptions = { url: `${DOCS_PATH}/openapi.json`, validatorUrl: null };
    return express
        .Router()
        .get('/openapi.json', (_request, response) => response.json((document ??= createOpenApiDocument())))
        .use(swaggerUi.serve, swaggerUi.setup(null, { swaggerOptions, customSiteTitle: 'Kho Zin API' }));
}
