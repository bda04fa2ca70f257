import { useId, useLayoutEffect, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { closeDialog, useDialogStore } from '../../stores/dialogStore';
import { registerModal, useIsTopLayer } from '../../stores/modalStore';
import { ConfirmDialog } from './ConfirmDialog';
import { ToastOutlet } from './ToastHost';

interface AppModalProps {
    label: string;
    onRequestClose: () => void;
    children: ReactNode;
}

/**
 * A full-window native modal, open while mounted, with toasts and dialogs above its content. It has no native
 * transition, because iOS refuses to present another modal while one is animating out.
 */
export function AppModal({ label, onRequestClose, children }: AppModalProps): ReactNode {
    const modalId = useId();
    const isTopLayer = useIsTopLayer(modalId);
    const dialog = useDialogStore((state) => (isTopLayer ? state.request : null));
    useLayoutEffect(() => registerModal(modalId), [modalId]);

    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={label}
            onRequestClose={dialog ? () => closeDialog(false) : onRequestClose}
        >
            {/* A modal is a separate native hierarchy, with its own gesture root and insets. */}
            <GestureHandlerRootView style={styles.fill}>
                <SafeAreaProvider>
                    <View aria-hidden={dialog !== null} style={styles.fill}>
                        {children}
                    </View>
                    {dialog && <ConfirmDialog {...dialog} />}
                    <ToastOutlet modalId={modalId} />
                </SafeAreaProvider>
            </GestureHandlerRootView>
        </Modal>
    );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
