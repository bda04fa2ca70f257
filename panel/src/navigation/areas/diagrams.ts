import { IoLayersOutline, IoListOutline } from 'react-icons/io5';
import type { PanelArea } from '../panel-area';

export const diagramsArea: PanelArea = {
    routes: [
        {
            path: '/diagrams',
            load: () => import('../../pages/diagrams/DiagramsPage'),
            children: [
                { path: '', load: () => import('../../pages/diagrams/DiagramListTab') },
                { path: 'models', load: () => import('../../pages/diagrams/ModelCodesTab') },
                { path: 'lines', load: () => import('../../pages/diagrams/ModelLinesTab') },
                { path: 'makers', load: () => import('../../pages/diagrams/MakersTab') }
            ]
        },
        { path: '/diagrams/:id', load: () => import('../../pages/diagrams/editor/DiagramEditorPage') },
        {
            path: '/reference',
            load: () => import('../../pages/reference/ReferencePage'),
            children: [
                { path: '', load: () => import('../../pages/reference/PrefixesTab') },
                { path: 'parts', load: () => import('../../pages/reference/PartsTab') },
                { path: 'models', load: () => import('../../pages/diagrams/ModelCodesTab') },
                { path: 'substitutes', load: () => import('../../pages/reference/SubstitutesTab') }
            ]
        }
    ],
    sidebarEntries: [
        { section: 'catalog', order: 230, label: 'Sơ đồ phụ tùng', icon: IoLayersOutline, path: '/diagrams' },
        { section: 'catalog', order: 240, label: 'Bảng tra cứu', icon: IoListOutline, path: '/reference' }
    ]
};
