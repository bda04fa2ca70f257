import type { ReactElement } from 'react';
import classes from './CountBadge.module.css';

const MAX_BADGE_COUNT = 99;

export function formatBadgeCount(count: number): string {
    return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

/** The number of items that need action. Renders nothing for zero or an unknown count. */
export function CountBadge({ count }: { count: number | undefined }): ReactElement | null {
    return count ? <span className={classes.badge}>{formatBadgeCount(count)}</span> : null;
}
