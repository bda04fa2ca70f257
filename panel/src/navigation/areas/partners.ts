import type { PanelArea } from '../panel-area';

export const partnersArea: PanelArea = { routes: [], sidebarEntries: [] };
