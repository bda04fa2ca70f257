import { formatDate, getVietnamDate } from '@kho-zin/contract';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

const MAX_RELATIVE_DAYS = 6;

/** Words a past `timestamp` by its distance from `now`, in Vietnam's calendar days. After a week it is the date. */
export function formatRelativeTime(timestamp: string, now: number, t: TFunction): string {
    const minuteCount = differenceInMinutes(now, timestamp);
    if (minuteCount < 1) return t('time.justNow');
    if (minuteCount < 60) return t('time.minutesAgo', { count: minuteCount });

    const dayCount = differenceInCalendarDays(parseISO(getVietnamDate(now)), parseISO(getVietnamDate(timestamp)));
    if (dayCount === 0) return t('time.hoursAgo', { count: differenceInHours(now, timestamp) });
    if (dayCount === 1) return t('time.yesterday');
    return dayCount <= MAX_RELATIVE_DAYS ? t('time.daysAgo', { count: dayCount }) : formatDate(timestamp);
}
