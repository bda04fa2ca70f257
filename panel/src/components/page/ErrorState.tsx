import { Button } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { IoCloudOfflineOutline, IoRefreshOutline, IoSearchOutline } from 'react-icons/io5';
import { getErrorText, hasErrorCode } from '../../hooks';
import { EmptyState } from './EmptyState';

export function ErrorState({ query }: { query: UseQueryResult }): ReactElement {
    if (hasErrorCode(query.error, 'not_found')) {
        return (
            <EmptyState
                icon={IoSearchOutline}
                title="Không tìm thấy nội dung này"
                description="Nội dung có thể đã bị xóa hoặc đường dẫn không đúng."
            />
        );
    }
    return (
        <div role="alert">
            <EmptyState
                icon={IoCloudOfflineOutline}
                tone="red"
                title="Không tải được dữ liệu"
                description={getErrorText(query.error)}
                action={
                    <Button variant="outline" leftSection={<IoRefreshOutline />} onClick={() => void query.refetch()}>
                        Thử lại
                    </Button>
                }
            />
        </div>
    );
}
