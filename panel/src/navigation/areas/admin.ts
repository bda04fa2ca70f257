import { IoSettingsOutline } from 'react-icons/io5';
import type { PanelArea } from '../panel-area';

export const adminArea: PanelArea = {
    routes: [{ path: '/settings', load: () => import('../../pages/settings/SettingsPage') }],
    sidebarEntries: [{ section: 'system', order: 340, label: 'Cài đặt', icon: IoSettingsOutline, path: '/settings' }]
};
