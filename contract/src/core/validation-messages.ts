import type { z } from 'zod';
import { formatNumber } from '../text/number-format';
import type { Language, LocalizedText } from './localized-text';

const REQUIRED: LocalizedText = { vi: 'Vui lòng điền mục này', en: 'This field is required' };
const INVALID: LocalizedText = { vi: 'Giá trị chưa hợp lệ', en: 'This value is not valid' };

/** Options for `refine` and `addIssue` that carry the text which forms show under the field. */
export function createIssueOptions(text: LocalizedText): { message: string; params: LocalizedText } {
    return { message: text.en, params: text };
}

function describeMinimum(issue: z.core.$ZodIssueTooSmall): LocalizedText {
    const minimum = formatNumber(Number(issue.minimum));
    if (issue.origin === 'string') {
        return issue.minimum === 1
            ? REQUIRED
            : { vi: `Cần ít nhất ${minimum} ký tự`, en: `Use at least ${minimum} characters` };
    }
    if (issue.origin === 'array') {
        return { vi: `Chọn ít nhất ${minimum} mục`, en: `Choose at least ${minimum}` };
    }
    return issue.inclusive
        ? { vi: `Tối thiểu là ${minimum}`, en: `The minimum is ${minimum}` }
        : { vi: `Phải lớn hơn ${minimum}`, en: `Must be more than ${minimum}` };
}

function describeMaximum(issue: z.core.$ZodIssueTooBig): LocalizedText {
    const maximum = formatNumber(Number(issue.maximum));
    return issue.origin === 'string'
        ? { vi: `Tối đa ${maximum} ký tự`, en: `Use at most ${maximum} characters` }
        : { vi: `Tối đa là ${maximum}`, en: `The maximum is ${maximum}` };
}

/** Returns the user-facing text of a zod issue, so that forms and the server share one schema. */
export function formatIssue(issue: z.core.$ZodIssue, language: Language): string {
    switch (issue.code) {
        case 'too_small':
            return describeMinimum(issue)[language];
        case 'too_big':
            return describeMaximum(issue)[language];
        case 'invalid_type':
        case 'invalid_value':
            return REQUIRED[language];
        case 'custom':
            return String(issue.params?.[language] ?? INVALID[language]);
        default:
            return INVALID[language];
    }
}
