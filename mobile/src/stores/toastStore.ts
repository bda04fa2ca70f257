import { create } from 'zustand';

export type ToastTone = 'success' | 'error' | 'info';

export interface ToastOptions {
    message: string;
    title?: string;
    tone?: ToastTone;
    action?: { label: string; onPress: () => void };
}

interface ToastState {
    toast: ToastOptions | null;
    /** Increments with each toast, so that a repeated message animates in again. */
    sequence: number;
}

export const useToastStore = create<ToastState>(() => ({ toast: null, sequence: 0 }));

/** Shows a toast in place of the current one. */
export function showToast(toast: ToastOptions): void {
    useToastStore.setState(({ sequence }) => ({ toast, sequence: sequence + 1 }));
}

export function hideToast(): void {
    useToastStore.setState({ toast: null });
}
