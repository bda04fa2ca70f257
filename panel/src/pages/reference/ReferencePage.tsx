import type { ReactElement } from 'react';
import { Outlet } from 'react-router';
import { PageHeader, PageTabs } from '../../components';

const TABS = [
    { label: 'Đầu mã', to: '/reference' },
    { label: 'Phụ tùng', to: '/reference/parts' },
    { label: 'Mã xe', to: '/reference/models' },
    { label: 'Mã thay thế', to: '/reference/substitutes' }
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
