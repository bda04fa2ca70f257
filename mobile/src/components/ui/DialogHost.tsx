import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { closeDialog, useDialogStore } from '../../stores/dialogStore';
import { useIsTopLayer } from '../../stores/modalStore';
import { ConfirmDialog } from './ConfirmDialog';

/** Mounted once. Draws the dialog of `confirmAction`, unless an open `AppModal` draws it. */
export function DialogHost(): ReactNode {
    const request = useDialogStore((state) => state.request);
    const isTopLayer = useIsTopLayer();
    if (!request || !isTopLayer) return null;
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={request.title}
            onRequestClose={() => closeDialog(false)}
        >
            <ConfirmDialog {...request} />
        </Modal>
    );
}
