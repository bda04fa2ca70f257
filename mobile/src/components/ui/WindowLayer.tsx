import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface WindowLayerProps {
    label: string;
    /** The layer may open or close together with another one. On iOS it then also covers system pickers. */
    isStacked: boolean;
    /** Called by Android's back button. */
    onRequestClose: () => void;
    children: ReactNode;
}

/** Draws `children` above the whole app, without a native transition. */
export function WindowLayer({ label, isStacked, onRequestClose, children }: WindowLayerProps): ReactNode {
    // UIKit drops a presentation or dismissal that overlaps another, which can leave an invisible modal that blocks
    // every touch. An overlay is a plain view and needs neither.
    if (isStacked && Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={label}
            onRequestClose={onRequestClose}
        >
            {children}
        </Modal>
    );
}
