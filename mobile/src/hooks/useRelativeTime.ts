import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRelativeTime } from '../utils/relativeTime';
import { useNow } from './useNow';

/** Returns a formatter for texts such as "5 phút trước" and "hôm qua", and re-renders every minute. */
export function useRelativeTime(): (timestamp: string) => string {
    const { t } = useTranslation();
    const now = useNow();
    return useCallback((timestamp) => formatRelativeTime(timestamp, now, t), [now, t]);
}
