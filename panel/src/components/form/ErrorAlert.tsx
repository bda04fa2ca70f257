import { Alert } from '@mantine/core';
import type { ReactElement } from 'react';
import { IoAlertCircleOutline } from 'react-icons/io5';
import { getErrorText, hasErrorCode } from '../../hooks';

function scrollIntoView(element: HTMLElement | null): void {
    element?.scrollIntoView({ block: 'center' });
}

/** Shows why an action failed. Renders nothing without an `error`. */
export function ErrorAlert({ error }: { error: unknown }): ReactElement | null {
    if (!error) return null;
    const isConflict = hasErrorCode(error, 'stale_version');
    return (
        <Alert
            ref={scrollIntoView}
            color={isConflict ? 'amber' : 'red'}
            icon={<IoAlertCircleOutline size={20} />}
            p="sm"
        >
            {getErrorText(error)}
            {isConflict && ' Nội dung bạn đã nhập vẫn được giữ nguyên.'}
        </Alert>
    );
}
