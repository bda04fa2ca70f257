import type { ReactNode } from 'react';
import { closeDialog, useDialogStore } from '../../stores/dialogStore';
import { useIsTopLayer } from '../../stores/modalStore';
import { ConfirmDialog } from './ConfirmDialog';
import { WindowLayer } from './WindowLayer';

/** Mounted once. Draws the dialog of `confirmAction`, unless an open `AppModal` draws it. */
export function DialogHost(): ReactNode {
    const request = useDialogStore((state) => state.request);
    const isTopLayer = useIsTopLayer();
    if (!request || !isTopLayer) return null;
    return (
        <WindowLayer isStacked label={request.title} onRequestClose={() => closeDialog(false)}>
            <ConfirmDialog {...request} />
        </WindowLayer>
    );
}
