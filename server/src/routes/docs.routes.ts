import express, { type RequestHandler, type Router } from 'express';

export const DOCS_PATH = '/api/docs';

async function loadDocsRouter(): Promise<Router> {
    const { default: swaggerUi } = await import('swagger-ui-express');
    const { createOpenApiDocument } = await import('./openapi-document');
    const document = createOpenApiDocument();
    const swaggerOptions = { url: `${DOCS_PATH}/openapi.json`, validatorUrl: null };
    return express
        .Router()
        .get('/openapi.json', (_request, response) => response.json(document))
        .use(swaggerUi.serve, swaggerUi.setup(null, { swaggerOptions, customSiteTitle: 'Kho Zin API' }));
}

/** Loads its libraries at the first request, which most processes never receive. */
export function createDocsRouter(): RequestHandler {
    let router: Promise<Router> | undefined;
    return async (request, response, next) => {
        router ??= loadDocsRouter();
        (await router)(request, response, next);
    };
}
