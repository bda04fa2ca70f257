import { Button, Center } from '@mantine/core';
import type { ReactElement } from 'react';
import { IoWarningOutline } from 'react-icons/io5';
import { EmptyState } from '../../components/page/EmptyState';
import { usePageTitle } from '../../hooks/usePageTitle';

/** The error boundary of every route. A reload also recovers from a chunk that a deployment removed. */
export function CrashPage(): ReactElement {
    usePageTitle('Trang gặp sự cố');
    return (
        <Center flex={1}>
            <EmptyState
                icon={IoWarningOutline}
                tone="red"
                title="Trang này gặp sự cố"
                description="Dữ liệu đã lưu không bị ảnh hưởng. Hãy tải lại trang để tiếp tục."
                action={<Button onClick={() => window.location.reload()}>Tải lại trang</Button>}
            />
        </Center>
    );
}
