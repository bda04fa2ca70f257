import { Keyboard } from 'react-native';
import { create } from 'zustand';

export interface ConfirmOptions {
    title: string;
    message?: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
}

interface ConfirmRequest extends ConfirmOptions {
    resolve: (isConfirmed: boolean) => void;
}

export const useDialogStore = create<{ request: ConfirmRequest | null }>(() => ({ request: null }));

export function closeDialog(isConfirmed: boolean): void {
    useDialogStore.getState().request?.resolve(isConfirmed);
    useDialogStore.setState({ request: null });
}

/** Opens a confirmation dialog. Resolves to false when it is cancelled, dismissed or replaced by another. */
export function confirmAction(options: ConfirmOptions): Promise<boolean> {
    closeDialog(false);
    Keyboard.dismiss();
    return new Promise((resolve) => useDialogStore.setState({ request: { ...options, resolve } }));
}
