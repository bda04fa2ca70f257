import { ROUTE_GROUPS } from '@kho-zin/contract';
import type { RouteCases } from '../route-case';
import { accountCases, authCases, notificationCases, pointsCases } from './accounts';
import { adminCases, settingsCases } from './admin';
import { catalogCases, importCases, mediaCases, searchCases } from './catalog';
import { chatCases } from './chat';
import { diagramCases, referenceCases, vehicleCases } from './diagrams';
import { businessCases, invoiceCases, orderCases } from './orders';
import { partnerCases } from './partners';
import { storeCases } from './stores';

const CASES_BY_GROUP: Record<string, RouteCases> = {
    account: accountCases,
    admin: adminCases,
    auth: authCases,
    business: businessCases,
    catalog: catalogCases,
    chat: chatCases,
    diagrams: diagramCases,
    imports: importCases,
    invoices: invoiceCases,
    media: mediaCases,
    notifications: notificationCases,
    orders: orderCases,
    partners: partnerCases,
    points: pointsCases,
    reference: referenceCases,
    search: searchCases,
    settings: settingsCases,
    stores: storeCases,
    vehicles: vehicleCases
};

export const ROUTE_CASES = Object.entries(CASES_BY_GROUP).flatMap(([group, cases]) =>
    Object.entries(cases).flatMap(([name, routeCases]) =>
        [routeCases].flat().map((routeCase, index) => ({
            ...routeCase,
            title: `${group}.${name}${index > 0 ? ` (case ${index + 1})` : ''}`,
            route: ROUTE_GROUPS[group]![name]!
        }))
    )
);
