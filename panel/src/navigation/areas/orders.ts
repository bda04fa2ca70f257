import type { PanelArea } from '../panel-area';

export const ordersArea: PanelArea = { routes: [], sidebarEntries: [] };
