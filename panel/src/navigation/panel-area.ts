import type { ComponentType } from 'react';
import type { IconType } from 'react-icons';

export interface PanelRoute {
    /** Absolute under /admin, or relative for a child. The child with the empty path is the default tab. */
    path: string;
    /** Imports the module whose default export is the page. */
    load: () => Promise<{ default: ComponentType }>;
    /** Pages that render in this page's <Outlet>. */
    children?: PanelRoute[];
}

export type SidebarSection = 'overview' | 'queues' | 'catalog' | 'system';

export interface SidebarEntry {
    section: SidebarSection;
    /** Ascending position in the sidebar. */
    order: number;
    label: string;
    icon: IconType;
    path: string;
    /** Returns the number of items that wait for an admin; undefined until it is known. */
    useQueueCount?: () => number | undefined;
    /** What the count means, as it reads after the number: "hồ sơ chờ xác minh". */
    queueLabel?: string;
    /** The list of the counted items, if `path` does not open on it. */
    queuePath?: string;
}

export interface PanelArea {
    routes: PanelRoute[];
    sidebarEntries: SidebarEntry[];
}
