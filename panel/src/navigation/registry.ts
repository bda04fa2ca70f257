import { adminArea } from './areas/admin';
import { catalogArea } from './areas/catalog';
import { chatArea } from './areas/chat';
import { diagramsArea } from './areas/diagrams';
import { importsArea } from './areas/imports';
import { ordersArea } from './areas/orders';
import { partnersArea } from './areas/partners';
import { searchArea } from './areas/search';
import { storesArea } from './areas/stores';
import type { PanelRoute, SidebarEntry } from './panel-area';

const AREAS = [
    adminArea,
    catalogArea,
    chatArea,
    diagramsArea,
    importsArea,
    ordersArea,
    partnersArea,
    searchArea,
    storesArea
];

export const PANEL_ROUTES: PanelRoute[] = AREAS.flatMap((area) => area.routes);

export const SIDEBAR_ENTRIES: SidebarEntry[] = AREAS.flatMap((area) => area.sidebarEntries).sort(
    (left, right) => left.order - right.order
);
