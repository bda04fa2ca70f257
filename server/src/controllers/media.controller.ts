import { mediaRoutes } from '@kho-zin/contract';
import { readPublicImage } from '../services/files';
import { handleRoute } from './route-handler';

export const mediaHandlers = [
    handleRoute(mediaRoutes.getPublicImage, ({ context, params, query }) =>
        readPublicImage(context, params.id, query.variant)
    )
];
