import type { PanelArea } from '../panel-area';

export const importsArea: PanelArea = { routes: [], sidebarEntries: [] };
