import { formatDate, formatTime, getErasureTime } from '@kho-zin/contract';

/** Returns the `time` and `date` values of the texts that name the erasure deadline. */
export function formatErasureTime(deletionRequestedAt: string): { time: string; date: string } {
    const erasureTime = getErasureTime(deletionRequestedAt);
    return { time: formatTime(erasureTime), date: formatDate(erasureTime) };
}
