import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

interface CameraAccess {
    status: 'pending' | 'granted' | 'denied';
    /** Undefined when the system no longer shows its prompt. */
    requestAgain?: () => void;
}

/** Asks for the camera on mount, and checks again whenever the app returns from the system settings. */
export function useCameraAccess(): CameraAccess {
    const [permission, requestPermission, refreshPermission] = useCameraPermissions({ get: false });
    const [hasAsked, setHasAsked] = useState(false);

    useEffect(() => {
        const finishPermissionRequest = () => setHasAsked(true);
        requestPermission().then(finishPermissionRequest, finishPermissionRequest);
        const subscription = AppState.addEventListener('change', (state) => {
            if (state === 'active') void refreshPermission();
        });
        return () => subscription.remove();
    }, [refreshPermission, requestPermission]);

    if (permission?.granted) return { status: 'granted' };
    if (!hasAsked) return { status: 'pending' };
    return { status: 'denied', requestAgain: permission?.canAskAgain ? () => void requestPermission() : undefined };
}
