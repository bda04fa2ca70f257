import type { PanelArea } from '../panel-area';

export const diagramsArea: PanelArea = { routes: [], sidebarEntries: [] };
