import { orderRoutes } from '@kho-zin/contract';
import {
    approveProof,
    deleteProof,
    readProofImage,
    recordCash,
    recordRefund,
    recordTransfer,
    rejectProof,
    uploadProof
} from '../../services/orders';
import { handleRoute } from '../route-handler';

export const paymentHandlers = [
    handleRoute(orderRoutes.uploadProof, ({ context, actor, params, body, file, idempotencyKey }) =>
        uploadProof(context, actor, params.id, { photoBytes: file.bytes, amount: body.amount }, idempotencyKey)
    ),
    handleRoute(orderRoutes.deleteProof, ({ context, actor, params }) => deleteProof(context, actor, params)),
    handleRoute(orderRoutes.getProofImage, ({ context, actor, params, query }) =>
        readProofImage(context, actor, params, query.variant)
    ),
    handleRoute(orderRoutes.approveProof, ({ context, actor, params, body }) =>
        approveProof(context, actor, params, body.amount)
    ),
    handleRoute(orderRoutes.rejectProof, ({ context, actor, params, body }) =>
        rejectProof(context, actor, params, body.reason)
    ),
    handleRoute(orderRoutes.recordTransfer, ({ context, actor, params, body, idempotencyKey }) =>
        recordTransfer(context, actor, params.id, body, idempotencyKey)
    ),
    handleRoute(orderRoutes.recordCash, ({ context, actor, params, body, idempotencyKey }) =>
        recordCash(context, actor, params.id, body, idempotencyKey)
    ),
    handleRoute(orderRoutes.recordRefund, ({ context, actor, params, body, idempotencyKey }) =>
        recordRefund(context, actor, params.id, body, idempotencyKey)
    )
];
