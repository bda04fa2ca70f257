import { IoGridOutline, IoPeopleOutline, IoPulseOutline, IoSettingsOutline, IoTimeOutline } from 'react-icons/io5';
import type { PanelArea } from '../panel-area';

export const adminArea: PanelArea = {
    routes: [
        { path: '/', load: () => import('../../pages/overview/OverviewPage') },
        { path: '/users', load: () => import('../../pages/users/UsersPage') },
        { path: '/users/:id', load: () => import('../../pages/users/UserPage') },
        { path: '/audit', load: () => import('../../pages/audit/AuditPage') },
        { path: '/jobs', load: () => import('../../pages/jobs/JobsPage') },
        { path: '/settings', load: () => import('../../pages/settings/SettingsPage') }
    ],
    sidebarEntries: [
        { section: 'overview', order: 10, label: 'Tổng quan', icon: IoGridOutline, path: '/' },
        { section: 'system', order: 310, label: 'Người dùng và điểm', icon: IoPeopleOutline, path: '/users' },
        { section: 'system', order: 320, label: 'Nhật ký thao tác', icon: IoTimeOutline, path: '/audit' },
        { section: 'system', order: 330, label: 'Tác vụ nền', icon: IoPulseOutline, path: '/jobs' },
        { section: 'system', order: 340, label: 'Cài đặt', icon: IoSettingsOutline, path: '/settings' }
    ]
};
