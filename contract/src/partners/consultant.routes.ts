import { createPageSchema, defineRoute, idParamsSchema, pageQuerySchema } from '../core';
import {
    consultantInputSchema,
    consultantListQuerySchema,
    consultantSchema,
    consultantUpdateSchema
} from './consultant.schemas';

export const consultantRoutes = {
    listConsultants: defineRoute({
        method: 'GET',
        path: '/consultants',
        summary: 'List the active consultants of the gold board',
        access: 'public',
        ignoresToken: true,
        query: pageQuerySchema,
        response: createPageSchema(consultantSchema)
    }),
    listManagedConsultants: defineRoute({
        method: 'GET',
        path: '/admin/consultants',
        summary: 'List all consultants; `q` matches a name, specialty or phone number',
        access: 'admin',
        query: consultantListQuerySchema,
        response: createPageSchema(consultantSchema)
    }),
    createConsultant: defineRoute({
        method: 'POST',
        path: '/admin/consultants',
        summary: 'Add a consultant',
        access: 'admin',
        body: consultantInputSchema,
        idempotent: true,
        response: consultantSchema
    }),
    updateConsultant: defineRoute({
        method: 'PUT',
        path: '/admin/consultants/:id',
        summary: 'Edit, hide or show a consultant',
        access: 'admin',
        params: idParamsSchema,
        body: consultantUpdateSchema,
        response: consultantSchema
    }),
    deleteConsultant: defineRoute({
        method: 'DELETE',
        path: '/admin/consultants/:id',
        summary: 'Delete a consultant',
        access: 'admin',
        params: idParamsSchema,
        response: 'empty'
    })
};
