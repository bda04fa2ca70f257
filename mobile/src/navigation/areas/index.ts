import type { AreaDefinition } from '../types';
import { accountArea, type AccountParamList } from './account';
import { authArea, type AuthParamList } from './auth';
import { businessArea, type BusinessParamList } from './business';
import { catalogArea, type CatalogParamList } from './catalog';
import { chatArea, type ChatParamList } from './chat';
import { dealerArea, type DealerParamList } from './dealer';
import { diagramsArea, type DiagramsParamList } from './diagrams';
import { invoicesArea, type InvoicesParamList } from './invoices';
import { notificationsArea, type NotificationsParamList } from './notifications';
import { ordersArea, type OrdersParamList } from './orders';
import { partnersArea, type PartnersParamList } from './partners';
import { searchArea, type SearchParamList } from './search';
import { storesArea, type StoresParamList } from './stores';

export type AreaParamLists = AccountParamList &
    AuthParamList &
    BusinessParamList &
    CatalogParamList &
    ChatParamList &
    DealerParamList &
    DiagramsParamList &
    InvoicesParamList &
    NotificationsParamList &
    OrdersParamList &
    PartnersParamList &
    SearchParamList &
    StoresParamList;

export const AREAS: AreaDefinition[] = [
    accountArea,
    authArea,
    businessArea,
    catalogArea,
    chatArea,
    dealerArea,
    diagramsArea,
    invoicesArea,
    notificationsArea,
    ordersArea,
    partnersArea,
    searchArea,
    storesArea
];
