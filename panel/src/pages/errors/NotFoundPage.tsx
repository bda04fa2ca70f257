import { Button, Center } from '@mantine/core';
import type { ReactElement } from 'react';
import { IoCompassOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { EmptyState } from '../../components/page/EmptyState';
import { usePageTitle } from '../../hooks/usePageTitle';

export function NotFoundPage(): ReactElement {
    usePageTitle('Không tìm thấy trang');
    return (
        <Center flex={1}>
            <EmptyState
                icon={IoCompassOutline}
                title="Không tìm thấy trang"
                description="Đường dẫn này không đúng hoặc không còn được dùng."
                action={
                    <Button component={Link} to="/">
                        Về trang tổng quan
                    </Button>
                }
            />
        </Center>
    );
}
