import { create } from 'zustand';

const useModalStore = create<{ modalIds: string[] }>(() => ({ modalIds: [] }));

/** Records an open native modal and returns the function that removes the record. */
export function registerModal(modalId: string): () => void {
    useModalStore.setState(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));
    return () => useModalStore.setState(({ modalIds }) => ({ modalIds: modalIds.filter((id) => id !== modalId) }));
}

export function isAnyModalOpen(): boolean {
    return useModalStore.getState().modalIds.length > 0;
}

/**
 * Reports whether `modalId` is the topmost modal or, without `modalId`, whether no modal is open. A native modal covers
 * the whole view tree, so toasts and dialogs have to render inside the topmost one.
 */
export function useIsTopLayer(modalId?: string): boolean {
    return useModalStore(({ modalIds }) => modalIds.at(-1) === modalId);
}
