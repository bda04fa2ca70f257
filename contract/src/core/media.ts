import { z } from 'zod';
import { idParamsSchema } from './primitives';
import { API_PREFIX, defineRoute } from './route';

export const imageQuerySchema = z.object({ variant: z.enum(['original', 'thumbnail']).default('original') });
export type ImageVariant = z.output<typeof imageQuerySchema>['variant'];

export const mediaRoutes = {
    getPublicImage: defineRoute({
        method: 'GET',
        path: '/media/:id',
        summary: 'Download a public image, such as a product picture or a diagram',
        access: 'public',
        ignoresToken: true,
        params: idParamsSchema,
        query: imageQuerySchema,
        response: 'file'
    })
};

export function buildMediaUrl(fileId: string): string {
    return `${API_PREFIX}/media/${fileId}`;
}

/** Every image route also serves a small variant for lists. */
export function buildThumbnailUrl(imageUrl: string): string {
    return `${imageUrl}?variant=thumbnail`;
}
