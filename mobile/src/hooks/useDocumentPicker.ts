import { BYTES_PER_MEGABYTE } from '@kho-zin/contract';
import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesContext';
import type { LocalDocument } from '../gateways/files';
import { showToast } from '../stores/toastStore';
import { ApiError } from '../utils/ApiError';
import { useErrorText } from './useErrorText';

interface DocumentConstraints {
    mimeTypes: string[];
    /** The `upload.maxBytes` of the route, so that an oversized file is refused before it is sent. */
    maxBytes: number;
}

/** Returns `pickDocument`. A cancellation or a toasted failure resolves to null. */
export function useDocumentPicker(): (constraints: DocumentConstraints) => Promise<LocalDocument | null> {
    const { t } = useTranslation();
    const { files } = useServices().gateways;
    const getErrorText = useErrorText();

    return async ({ mimeTypes, maxBytes }) => {
        try {
            const document = await files.pickDocument(mimeTypes);
            if (!document || document.byteCount <= maxBytes) return document;
            const error = new ApiError('file_too_large', { maxMegabytes: maxBytes / BYTES_PER_MEGABYTE });
            showToast({ tone: 'error', message: getErrorText(error) });
        } catch {
            showToast({ tone: 'error', message: t('files.documentUnreadable') });
        }
        return null;
    };
}
