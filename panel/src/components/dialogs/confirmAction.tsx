import { Stack, Text } from '@mantine/core';
import { modals } from '@mantine/modals';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ErrorAlert } from '../form/ErrorAlert';
import { DialogActions } from './DialogActions';

interface ConfirmOptions {
    title: string;
    message: ReactNode;
    confirmLabel: string;
    isDestructive?: boolean;
    /** The dialog awaits the result, and stays open with the error if it rejects. */
    onConfirm: () => unknown;
}

function Confirmation({
    message,
    confirmLabel,
    isDestructive,
    onConfirm,
    onClose
}: ConfirmOptions & { onClose: () => void }): ReactElement {
    const action = useMutation({ mutationFn: async () => onConfirm(), onSuccess: onClose });
    return (
        <Stack>
            <Text component="div">{message}</Text>
            <ErrorAlert error={action.error} />
            <DialogActions
                confirmLabel={confirmLabel}
                isDestructive={isDestructive}
                isPending={action.isPending}
                onConfirm={() => action.mutate()}
                onCancel={onClose}
            />
        </Stack>
    );
}

export function confirmAction(options: ConfirmOptions): void {
    const modalId: string = modals.open({
        title: options.title,
        children: <Confirmation {...options} onClose={() => modals.close(modalId)} />
    });
}
