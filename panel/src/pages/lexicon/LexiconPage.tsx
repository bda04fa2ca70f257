import { searchRoutes } from '@kho-zin/contract';
import { Button } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { IoAdd } from 'react-icons/io5';
import { Outlet } from 'react-router';
import { PageHeader, PageTabs } from '../../components';
import { useApiQuery } from '../../hooks';
import { TermModal } from './TermModal';

export default function LexiconPage(): ReactElement {
    const targets = useApiQuery(searchRoutes.listSearchTargets, {}).data;
    const [isAdding, setIsAdding] = useState(false);
    return (
        <>
            <PageHeader
                breadcrumbs={[{ label: 'Danh mục' }]}
                title="Từ điển tìm kiếm"
                description={
                    targets &&
                    `Có sẵn ${targets.kinds.length} loại phụ tùng, ${targets.symptomCount} bệnh của xe và ${targets.modelLines.length} dòng xe, do mô hình AI soạn. Từ thêm vào có hiệu lực ngay.`
                }
                actions={
                    <Button leftSection={<IoAdd />} onClick={() => setIsAdding(true)}>
                        Thêm từ
                    </Button>
                }
            />
            <PageTabs
                tabs={[
                    { label: 'Tìm không ra', to: '/lexicon' },
                    { label: 'Từ đã thêm', to: '/lexicon/terms' },
                    { label: 'Thử tìm', to: '/lexicon/preview' }
                ]}
            />
            <Outlet />
            {isAdding && <TermModal onClose={() => setIsAdding(false)} />}
        </>
    );
}
