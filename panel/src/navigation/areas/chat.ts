import type { PanelArea } from '../panel-area';

export const chatArea: PanelArea = { routes: [], sidebarEntries: [] };
