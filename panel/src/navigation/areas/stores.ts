import type { PanelArea } from '../panel-area';

export const storesArea: PanelArea = { routes: [], sidebarEntries: [] };
