import { IoBookOutline } from 'react-icons/io5';
import type { PanelArea } from '../panel-area';

export const searchArea: PanelArea = {
    routes: [
        {
            path: '/lexicon',
            load: () => import('../../pages/lexicon/LexiconPage'),
            children: [
                { path: '', load: () => import('../../pages/lexicon/MissesTab') },
                { path: 'terms', load: () => import('../../pages/lexicon/TermsTab') },
                { path: 'preview', load: () => import('../../pages/lexicon/PreviewTab') }
            ]
        }
    ],
    sidebarEntries: [
        { section: 'catalog', order: 250, label: 'Từ điển tìm kiếm', icon: IoBookOutline, path: '/lexicon' }
    ]
};
