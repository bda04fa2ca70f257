import {
    API_PREFIX,
    errorResponseSchema,
    IDEMPOTENCY_KEY_HEADER,
    ROUTE_GROUPS,
    type RouteDefinition
} from '@kho-zin/contract';
import { z } from 'zod';
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';

const NO_PARAMETERS = z.object({});
const IDEMPOTENCY_HEADERS = z.object({ [IDEMPOTENCY_KEY_HEADER]: z.string().optional() });

function describeRequestBody({ body, upload }: RouteDefinition): ZodOpenApiOperationObject['requestBody'] {
    if (!upload) return body && { content: { 'application/json': { schema: body } } };
    const file = z.string().meta({ format: 'binary', description: `At most ${upload.maxBytes} bytes.` });
    const fields = body instanceof z.ZodObject ? body.shape : {};
    return { content: { 'multipart/form-data': { schema: z.object({ ...fields, file }) } } };
}

function describeSuccess({ response }: RouteDefinition): ZodOpenApiOperationObject['responses'] {
    if (response === 'empty') return { 204: { description: 'Done' } };
    if (response === 'file') return { 200: { description: 'The file', content: { 'application/octet-stream': {} } } };
    return { 200: { description: 'The result', content: { 'application/json': { schema: response } } } };
}

function describeOperation(tag: string, name: string, route: RouteDefinition): ZodOpenApiOperationObject {
    return {
        tags: [tag],
        operationId: `${tag}.${name}`,
        summary: route.summary,
        description: `Access: ${route.access}.`,
        security: route.access === 'public' ? [{}, { bearer: [] }] : [{ bearer: [] }],
        requestParams: {
            path: route.params ?? NO_PARAMETERS,
            query: route.query ?? NO_PARAMETERS,
            header: route.idempotent ? IDEMPOTENCY_HEADERS : NO_PARAMETERS
        },
        requestBody: describeRequestBody(route),
        responses: {
            ...describeSuccess(route),
            default: { description: 'An error', content: { 'application/json': { schema: errorResponseSchema } } }
        }
    };
}

export function createOpenApiDocument(): object {
    const paths: ZodOpenApiPathsObject = {};
    for (const [tag, routes] of Object.entries(ROUTE_GROUPS)) {
        for (const [name, route] of Object.entries(routes)) {
            const path = route.path.replace(/:(\w+)/g, '{$1}');
            paths[path] = { ...paths[path], [route.method.toLowerCase()]: describeOperation(tag, name, route) };
        }
    }
    return createDocument({
        openapi: '3.1.0',
        info: { title: 'Kho Zin API', version: '1' },
        servers: [{ url: API_PREFIX }],
        components: {
            schemas: { Error: errorResponseSchema },
            securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } }
        },
        paths
    });
}
