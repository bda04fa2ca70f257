import { IMPORT_KIND_LABELS, type ImportOutcome, type ImportSummary } from '@kho-zin/contract';

export const OUTCOME_LABELS: Record<ImportOutcome, string> = {
    created: 'Thêm mới',
    updated: 'Thay đổi',
    unchanged: 'Không đổi',
    faulty: 'Lỗi'
};

export function describeImportTarget({ kind, storeName }: ImportSummary): string {
    return [IMPORT_KIND_LABELS[kind], storeName].filter(Boolean).join(' · ');
}
