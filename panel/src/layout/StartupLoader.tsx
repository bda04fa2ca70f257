import { Center, Loader } from '@mantine/core';
import type { ReactElement } from 'react';

export function StartupLoader(): ReactElement {
    return (
        <Center h="100dvh" role="status" aria-label="Đang tải">
            <Loader />
        </Center>
    );
}
