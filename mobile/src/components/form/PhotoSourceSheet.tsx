import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalPhoto, PhotoSource } from '../../gateways/files';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { BottomSheet, MenuRow, Stack, type SheetProps } from '../ui';

interface PhotoSourceSheetProps extends SheetProps {
    title: string;
    onPick: (photo: LocalPhoto) => void;
    /** Adds a row that removes the current photo. */
    onRemove?: () => void;
}

/** Asks for one photo, from the camera or the library. */
export function PhotoSourceSheet({ onPick, onRemove, ...sheetProps }: PhotoSourceSheetProps): ReactNode {
    const { t } = useTranslation('stores');
    const pickPhotos = usePhotoPicker();

    async function pickPhoto(source: PhotoSource): Promise<void> {
        const [photo] = await pickPhotos(source);
        sheetProps.onClose();
        if (photo) onPick(photo);
    }

    function removePhoto(): void {
        sheetProps.onClose();
        onRemove?.();
    }

    return (
        <BottomSheet {...sheetProps}>
            <Stack>
                <MenuRow icon="camera-outline" title={t('photo.camera')} onPress={() => void pickPhoto('camera')} />
                <MenuRow icon="images-outline" title={t('photo.library')} onPress={() => void pickPhoto('library')} />
                {onRemove && (
                    <MenuRow icon="trash-outline" tone="red" title={t('photo.remove')} onPress={removePhoto} />
                )}
            </Stack>
        </BottomSheet>
    );
}
