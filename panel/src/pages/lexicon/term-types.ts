import type { SearchTermType, Tone } from '@kho-zin/contract';

export const TERM_TYPES: Record<SearchTermType, { label: string; tone: Tone; example: string; targetLabel: string }> = {
    part: { label: 'Tên phụ tùng', tone: 'blue', example: 'cục sặc', targetLabel: 'Nghĩa là' },
    symptom: { label: 'Bệnh của xe', tone: 'amber', example: 'xe bị ngáp', targetLabel: 'Phụ tùng hay gây ra bệnh' },
    model: { label: 'Tên gọi của xe', tone: 'violet', example: 'xe ninja', targetLabel: 'Dòng xe' }
};
