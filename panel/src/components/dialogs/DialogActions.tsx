import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import classes from './DialogActions.module.css';

interface DialogActionsProps {
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
    isPending?: boolean;
    /** Without it, the confirm button submits the enclosing form. */
    onConfirm?: () => void;
    onCancel: () => void;
}

export function DialogActions({
    confirmLabel,
    cancelLabel = 'Quay lại',
    isDestructive,
    isPending,
    onConfirm,
    onCancel
}: DialogActionsProps): ReactElement {
    return (
        <div className={classes.actions}>
            <Button variant="default" disabled={isPending} onClick={onCancel}>
                {cancelLabel}
            </Button>
            <Button
                type={onConfirm ? 'button' : 'submit'}
                color={isDestructive ? 'red' : undefined}
                miw={96}
                loading={isPending}
                onClick={onConfirm}
            >
                {confirmLabel}
            </Button>
        </div>
    );
}
