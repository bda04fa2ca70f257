import type { ReactElement } from 'react';
import { Outlet } from 'react-router';
import { PageHeader, PageTabs } from '../../components';

const TABS = [
    { label: 'Phụ tùng', to: '/reference' },
    { label: 'Mã xe', to: '/reference/models' }
];

export default function ReferencePage(): ReactElement {
    return (
        <>
            <PageHeader breadcrumbs={[{ label: 'Danh mục' }]} title="Bảng tra cứu" />
            <PageTabs tabs={TABS} />
            <Outlet />
        </>
    );
}
