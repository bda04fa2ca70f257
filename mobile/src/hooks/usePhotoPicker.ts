import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesContext';
import type { LocalPhoto, PhotoSource } from '../gateways/files';
import { showToast } from '../stores/toastStore';
import { useOpenSettings } from './useOpenSettings';

/** Returns `pickPhotos`, which resolves to downscaled JPEG files. A cancellation or a toasted failure gives `[]`. */
export function usePhotoPicker(): (source: PhotoSource, maxCount?: number) => Promise<LocalPhoto[]> {
    const { t } = useTranslation();
    const { files } = useServices().gateways;
    const openSettings = useOpenSettings();

    return async (source, maxCount = 1) => {
        if (source === 'camera' && !(await files.requestCameraPermission())) {
            const action = { label: t('files.openSettings'), onPress: openSettings };
            showToast({ tone: 'error', message: t('files.cameraDenied'), action });
            return [];
        }
        try {
            return await files.pickPhotos(source, maxCount);
        } catch {
            showToast({ tone: 'error', message: t('files.photoUnreadable') });
            return [];
        }
    };
}
