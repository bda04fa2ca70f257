import { orderRoutes } from '@kho-zin/contract';
import {
    attachHandover,
    createBatch,
    deleteBatch,
    deliverBatch,
    describeHandover,
    printHandoverForm,
    readHandoverFile,
    returnBatch,
    shipBatch,
    updateBatch
} from '../../services/orders';
import { handleRoute } from '../route-handler';

export const batchHandlers = [
    handleRoute(orderRoutes.createBatch, ({ context, actor, params, body, idempotencyKey }) =>
        createBatch(context, actor, params.id, body, idempotencyKey)
    ),
    handleRoute(orderRoutes.updateBatch, ({ context, actor, params, body }) =>
        updateBatch(context, actor, params.id, body)
    ),
    handleRoute(orderRoutes.deleteBatch, ({ context, actor, params }) => deleteBatch(context, actor, params.id)),
    handleRoute(orderRoutes.shipBatch, ({ context, actor, params, body }) =>
        shipBatch(context, actor, params.id, body)
    ),
    handleRoute(orderRoutes.deliverBatch, ({ context, actor, params }) => deliverBatch(context, actor, params.id)),
    handleRoute(orderRoutes.returnBatch, ({ context, actor, params, body }) =>
        returnBatch(context, actor, params.id, body.reason)
    ),
    handleRoute(orderRoutes.attachHandover, ({ context, actor, params, file }) =>
        attachHandover(context, actor, params.id, file.bytes)
    ),
    handleRoute(orderRoutes.getHandover, ({ context, actor, params }) => describeHandover(context, actor, params.id)),
    handleRoute(orderRoutes.getHandoverFile, ({ context, actor, params }) =>
        readHandoverFile(context, actor, params.id, params.fileId)
    ),
    handleRoute(orderRoutes.printHandoverForm, ({ context, actor, params }) =>
        printHandoverForm(context, actor, params.id)
    )
];
