import {
    dateSchema,
    DIAGRAM_SECTION_LABELS,
    formatDate,
    formatDateTime,
    formatNumber,
    getProvinceName,
    IMPORT_KIND_LABELS,
    LISTING_STATUS_LABELS,
    ORDER_STATUS_LABELS,
    PARTNER_STATUS_LABELS,
    PROVINCES,
    REVIEW_STATUS_LABELS,
    STORE_STATUS_LABELS,
    TEAM_ROLE_LABELS,
    timestampSchema,
    type AuditEntry,
    type LocalizedText
} from '@kho-zin/contract';
import { BODY_STYLE_LABELS } from '../diagrams/ModelLineModal';
import { CHAT_REPORT_STATUS_LABELS } from '../reports/ChatReportStatusBadge';
import { TIER_NAMES } from '../users/user-labels';
import { FIELD_LABELS } from './field-labels';

const EMPTY_TEXT = 'trống';

/** Labels of enum values, by field name or, where a name has several meanings, by "entity.field". */
const ENUM_LABELS: Record<string, Record<string, string | LocalizedText>> = {
    tier: TIER_NAMES,
    role: TEAM_ROLE_LABELS,
    section: DIAGRAM_SECTION_LABELS,
    bodyStyle: BODY_STYLE_LABELS,
    'store.status': STORE_STATUS_LABELS,
    'partner.status': PARTNER_STATUS_LABELS,
    'order.status': ORDER_STATUS_LABELS,
    'review.status': REVIEW_STATUS_LABELS,
    'listing.status': LISTING_STATUS_LABELS,
    'chat_report.status': CHAT_REPORT_STATUS_LABELS,
    'import.kind': IMPORT_KIND_LABELS,
    'listing.kind': { percent: 'theo phần trăm', amount: 'theo số tiền', tier_discounts: 'chiết khấu theo hạng' }
};

function formatText(entity: string, field: string, text: string): string {
    const label = (ENUM_LABELS[`${entity}.${field}`] ?? ENUM_LABELS[field])?.[text];
    if (label) return typeof label === 'string' ? label : label.vi;
    if (field === 'province') return getProvinceName(text);
    if (field === 'ward')
        return PROVINCES.flatMap(({ wards }) => wards).find(({ code }) => code === text)?.name ?? text;
    if (timestampSchema.safeParse(text).success) return formatDateTime(text);
    return dateSchema.safeParse(text).success ? formatDate(text) : text;
}

function formatValue(entity: string, field: string, value: unknown): string {
    if (value === null || value === '') return EMPTY_TEXT;
    if (typeof value === 'boolean') return value ? 'Có' : 'Không';
    if (typeof value === 'number')
        return Number.isInteger(value) && !field.startsWith('year') ? formatNumber(value) : String(value);
    if (Array.isArray(value)) return field === 'imageIds' ? String(value.length) : value.join(', ') || EMPTY_TEXT;
    if (typeof value !== 'object') return formatText(entity, field, String(value));
    return Object.entries(value)
        .filter(([name]) => name in FIELD_LABELS)
        .map(([name, childValue]) => `${FIELD_LABELS[name]} ${formatValue(entity, name, childValue)}`)
        .join(' · ');
}

export interface ChangeDescription {
    field: string;
    label: string;
    /** Null when the field had no value before. */
    from: string | null;
    to: string;
}

export function describeChanges({ action, changes }: AuditEntry): ChangeDescription[] {
    const [entity = ''] = action.split('.');
    return changes.flatMap(({ field, from, to }) => {
        const label = FIELD_LABELS[field];
        if (!label) return [];
        return {
            field,
            label,
            from: from === null ? null : formatValue(entity, field, from),
            to: formatValue(entity, field, to)
        };
    });
}
