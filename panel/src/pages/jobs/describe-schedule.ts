/** Describes the cron forms that the jobs use: every N minutes, hourly and daily. */
export function describeSchedule(cron: string | null): string {
    if (cron === null) return 'Chạy khi có việc';
    const [minute = '', hour = ''] = cron.split(' ');
    if (minute === '*') return 'Mỗi phút';
    if (minute.startsWith('*/')) return `Mỗi ${minute.slice(2)} phút`;
    if (hour === '*') return 'Mỗi giờ';
    return `Hằng ngày lúc ${hour.padStart(2, '0')}:${minute.padStart(2, '0')}`;
}
