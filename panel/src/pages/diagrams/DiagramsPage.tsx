import type { ReactElement } from 'react';
import { Outlet } from 'react-router';
import { PageHeader, PageTabs } from '../../components';

const TABS = [
    { label: 'Sơ đồ', to: '/diagrams' },
    { label: 'Mã xe', to: '/diagrams/models' },
    { label: 'Dòng xe', to: '/diagrams/lines' },
    { label: 'Hãng xe', to: '/diagrams/makers' }
];

export default function DiagramsPage(): ReactElement {
    return (
        <>
            <PageHeader breadcrumbs={[{ label: 'Danh mục' }]} title="Sơ đồ phụ tùng" />
            <PageTabs tabs={TABS} />
            <Outlet />
        </>
    );
}
