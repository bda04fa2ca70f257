import {
    dateSchema,
    formatDate,
    formatDateTime,
    formatNumber,
    timestampSchema,
    type AuditEntry
} from '@kho-zin/contract';
import { FIELD_LABELS } from './field-labels';

type AuditChange = AuditEntry['changes'][number];

function formatValue(value: unknown): string {
    if (value === null || value === '') return 'trống';
    if (typeof value === 'boolean') return value ? 'Có' : 'Không';
    if (typeof value === 'number') return formatNumber(value);
    if (Array.isArray(value)) return value.map(formatValue).join(', ') || 'trống';
    if (typeof value === 'object') {
        return Object.entries(value)
            .map(([field, fieldValue]) => `${FIELD_LABELS[field] ?? field} ${formatValue(fieldValue)}`)
            .join(' · ');
    }
    const text = String(value);
    if (timestampSchema.safeParse(text).success) return formatDateTime(text);
    return dateSchema.safeParse(text).success ? formatDate(text) : text;
}

export function describeChange(
    _entry: AuditEntry,
    { field, from, to }: AuditChange
): { label: string; from: string; to: string } {
    return { label: FIELD_LABELS[field] ?? field, from: formatValue(from), to: formatValue(to) };
}
