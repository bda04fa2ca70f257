import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { IoAdd, IoCloudUploadOutline } from 'react-icons/io5';
import { Link, Outlet } from 'react-router';
import { PageHeader, PageTabs } from '../../components';
import { useDataChanged } from '../../hooks';
import { LISTING_ROUTES } from './listing-links';

const TABS = [
    { label: 'Sản phẩm', to: '/products' },
    { label: 'Nhật ký kho', to: '/products/stock-movements' }
];

export default function CatalogPage(): ReactElement {
    useDataChanged('catalog', LISTING_ROUTES);
    return (
        <>
            <PageHeader
                breadcrumbs={[{ label: 'Danh mục' }]}
                title="Sản phẩm và kho"
                actions={
                    <>
                        <Button component={Link} to="/imports" variant="outline" leftSection={<IoCloudUploadOutline />}>
                            Nhập từ tệp
                        </Button>
                        <Button component={Link} to="/products/new" leftSection={<IoAdd />}>
                            Thêm sản phẩm
                        </Button>
                    </>
                }
            />
            <PageTabs tabs={TABS} />
            <Outlet />
        </>
    );
}
