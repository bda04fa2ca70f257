import { act, screen } from '@testing-library/react-native';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

// Stands in for expo-camera.

let isCameraAllowed = true;

export function setCameraPermission(isAllowed: boolean) {
    isCameraAllowed = isAllowed;
}

/** Reports `code` on `frameCount` consecutive frames, as a camera does. */
export async function showCodeToCamera(code: string, frameCount = 3) {
    const { onBarcodeScanned } = (await screen.findByTestId('camera')).props;
    await act(async () => {
        for (let frame = 0; frame < frameCount; frame++) onBarcodeScanned({ data: code });
    });
}

export const CameraView = View;

export function useCameraPermissions() {
    const [permission, setPermission] = useState<object | null>(null);
    const readPermission = useCallback(async () => setPermission({ granted: isCameraAllowed, canAskAgain: false }), []);
    return [permission, readPermission, readPermission];
}
