import type { PanelArea } from '../panel-area';

export const searchArea: PanelArea = { routes: [], sidebarEntries: [] };
