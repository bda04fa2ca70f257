import { partnerRoutes } from '@kho-zin/contract';
import { createConsultant, deleteConsultant, findConsultants, updateConsultant } from '../../services/consultants';
import { handleRoute } from '../route-handler';

export const consultantHandlers = [
    handleRoute(partnerRoutes.listConsultants, ({ context, query }) =>
        findConsultants(context.db, { ...query, active: true })
    ),
    handleRoute(partnerRoutes.listManagedConsultants, ({ context, query }) => findConsultants(context.db, query)),
    handleRoute(partnerRoutes.createConsultant, ({ context, actor, body, idempotencyKey }) =>
        createConsultant(context, actor, body, idempotencyKey)
    ),
    handleRoute(partnerRoutes.updateConsultant, ({ context, actor, params, body }) =>
        updateConsultant(context, actor, params.id, body)
    ),
    handleRoute(partnerRoutes.deleteConsultant, ({ context, actor, params }) =>
        deleteConsultant(context, actor, params.id)
    )
];
