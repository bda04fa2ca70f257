import { IoCloudUploadOutline } from 'react-icons/io5';
import type { PanelArea } from '../panel-area';

export const importsArea: PanelArea = {
    routes: [
        { path: '/imports', load: () => import('../../pages/imports/ImportsPage') },
        { path: '/imports/:id', load: () => import('../../pages/imports/ImportPage') }
    ],
    sidebarEntries: [
        { section: 'catalog', order: 220, label: 'Nhập và xuất', icon: IoCloudUploadOutline, path: '/imports' }
    ]
};
