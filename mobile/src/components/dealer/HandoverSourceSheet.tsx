import { MAX_PDF_BYTES } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalFile, PhotoSource } from '../../gateways/files';
import { useDocumentPicker } from '../../hooks/useDocumentPicker';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { BottomSheet, MenuRow, Stack, type SheetProps } from '../ui';

interface HandoverSourceSheetProps extends SheetProps {
    onPick: (file: LocalFile) => void;
    /** Adds a row that removes the chosen file. */
    onRemove?: () => void;
}

export function HandoverSourceSheet({ onPick, onRemove, ...sheetProps }: HandoverSourceSheetProps): ReactNode {
    const { t } = useTranslation('dealer');
    const pickDocument = useDocumentPicker();
    const pickPhotos = usePhotoPicker();

    async function pickFile(source: PhotoSource | 'pdf'): Promise<void> {
        const file =
            source === 'pdf'
                ? await pickDocument({ mimeTypes: ['application/pdf'], maxBytes: MAX_PDF_BYTES })
                : (await pickPhotos(source))[0];
        sheetProps.onClose();
        if (file) onPick(file);
    }

    function removeFile(): void {
        sheetProps.onClose();
        onRemove?.();
    }

    return (
        <BottomSheet {...sheetProps} title={t('handover.title')} subtitle={t('handover.hint')}>
            <Stack>
                <MenuRow icon="document-outline" title={t('handover.pdf')} onPress={() => void pickFile('pdf')} />
                <MenuRow icon="camera-outline" title={t('handover.camera')} onPress={() => void pickFile('camera')} />
                <MenuRow icon="images-outline" title={t('handover.library')} onPress={() => void pickFile('library')} />
                {onRemove && (
                    <MenuRow icon="trash-outline" tone="red" title={t('handover.remove')} onPress={removeFile} />
                )}
            </Stack>
        </BottomSheet>
    );
}
