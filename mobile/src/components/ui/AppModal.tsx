import { useIsFocused } from '@react-navigation/native';
import { useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { closeDialog, useDialogStore } from '../../stores/dialogStore';
import { isAnyModalOpen, registerModal, useIsTopLayer } from '../../stores/modalStore';
import { ConfirmDialog } from './ConfirmDialog';
import { ToastOutlet } from './ToastHost';
import { WindowLayer } from './WindowLayer';

interface AppModalProps {
    label: string;
    onRequestClose: () => void;
    children: ReactNode;
}

function OpenModal({ label, onRequestClose, children }: AppModalProps): ReactNode {
    const modalId = useId();
    // Also true when this modal replaces another, which stays registered until the commit.
    const [isStacked] = useState(isAnyModalOpen);
    const isTopLayer = useIsTopLayer(modalId);
    const dialog = useDialogStore((state) => (isTopLayer ? state.request : null));
    useLayoutEffect(() => registerModal(modalId), [modalId]);

    return (
        <WindowLayer
            label={label}
            isStacked={isStacked}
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
        </WindowLayer>
    );
}

/**
 * A full-window modal with toasts and dialogs above its content. It is open while mounted, except while another
 * screen covers its own: otherwise it would hide sign-in, or the target of a link or notification.
 */
export function AppModal(props: AppModalProps): ReactNode {
    return useIsFocused() ? <OpenModal {...props} /> : null;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
