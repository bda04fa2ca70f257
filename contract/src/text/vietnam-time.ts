import { UTCDateMini } from '@date-fns/utc';
import { addHours } from 'date-fns/addHours';
import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';

// Vietnam has no daylight saving time, so a fixed offset avoids Intl time zones, which Hermes supports only in part.
export const VIETNAM_UTC_OFFSET_HOURS = 7;
export const VIETNAM_TIME_ZONE = 'Asia/Ho_Chi_Minh';

type Instant = Date | string | number;

/** A half-open interval: `start` is included and `end` is excluded. */
export interface TimeRange {
    start: Date;
    end: Date;
}

/** Formats `instant` in Vietnam's time zone with a date-fns `lightFormat` pattern. */
export function formatInVietnamTime(instant: Instant, pattern: string): string {
    return lightFormat(addHours(new UTCDateMini(instant), VIETNAM_UTC_OFFSET_HOURS), pattern);
}

export function formatDate(instant: Instant): string {
    return formatInVietnamTime(instant, 'dd/MM/yyyy');
}

export function formatTime(instant: Instant): string {
    return formatInVietnamTime(instant, 'HH:mm');
}

export function formatDateTime(instant: Instant): string {
    return formatInVietnamTime(instant, 'HH:mm · dd/MM/yyyy');
}

/** Returns the Vietnam calendar day of `instant` as YYYY-MM-DD. */
export function getVietnamDate(instant: Instant): string {
    return formatInVietnamTime(instant, 'yyyy-MM-dd');
}

/** Returns the Vietnam calendar month of `instant` as YYYY-MM. */
export function getVietnamMonth(instant: Instant): string {
    return formatInVietnamTime(instant, 'yyyy-MM');
}

/** Returns the instants covered by the Vietnam days `firstDate` to `lastDate` (YYYY-MM-DD), both included. */
export function getVietnamDateRange(firstDate: string, lastDate: string = firstDate): TimeRange {
    return {
        start: addHours(new Date(firstDate), -VIETNAM_UTC_OFFSET_HOURS),
        end: addHours(new Date(lastDate), 24 - VIETNAM_UTC_OFFSET_HOURS)
    };
}

/** Returns the instants covered by the Vietnam month `month` (YYYY-MM). */
export function getVietnamMonthRange(month: string): TimeRange {
    const firstDay = new UTCDateMini(`${month}-01`);
    return {
        start: addHours(firstDay.getTime(), -VIETNAM_UTC_OFFSET_HOURS),
        end: addHours(addMonths(firstDay, 1).getTime(), -VIETNAM_UTC_OFFSET_HOURS)
    };
}

/** Formats a YYYY-MM month as MM/YYYY. */
export function formatMonth(month: string): string {
    return formatInVietnamTime(`${month}-01`, 'MM/yyyy');
}

/** Returns the YYYY-MM month that is `offset` months after `month`. */
export function shiftMonth(month: string, offset: number): string {
    return getVietnamMonth(addMonths(new UTCDateMini(`${month}-01`), offset));
}

export type DayPeriod = 'morning' | 'afternoon' | 'evening';

export function getDayPeriod(instant: Instant): DayPeriod {
    const hour = Number(formatInVietnamTime(instant, 'H'));
    if (hour >= 4 && hour < 12) return 'morning';
    return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}
