import type { PanelArea } from '../panel-area';

export const catalogArea: PanelArea = { routes: [], sidebarEntries: [] };
