import { formatErrorText, parseVoucherQrPayload, type VoucherCredential } from '@kho-zin/contract';
import type { BarcodeType } from 'expo-camera';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { showToast } from '../../stores/toastStore';
import { CodeScanner } from '../scanner';
import { BottomSheet, type SheetProps } from '../ui';

const BARCODE_TYPES: BarcodeType[] = ['qr'];

export function VoucherScanSheet({
    onScan,
    ...sheetProps
}: SheetProps & { onScan: (credential: VoucherCredential) => void }): ReactNode {
    const { t } = useTranslation('partners');
    const language = useLanguage();

    function handleScan(payload: string): void {
        const credential = parseVoucherQrPayload(payload);
        if (!credential)
            return showToast({ tone: 'error', message: formatErrorText('voucher_qr_invalid', {}, language) });
        sheetProps.onClose();
        onScan(credential);
    }

    return (
        <BottomSheet {...sheetProps} title={t('redeem.scanTitle')} isScrollable={false}>
            <CodeScanner barcodeTypes={BARCODE_TYPES} hint={t('redeem.scanHint')} onScan={handleScan} />
        </BottomSheet>
    );
}
