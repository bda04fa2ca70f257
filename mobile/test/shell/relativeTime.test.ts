import { i18n } from '../../src/i18n';
import { formatRelativeTime } from '../../src/utils/relativeTime';

const NOW = Date.parse('2027-01-07T10:00:00+07:00');

test.each([
    ['2027-01-07T10:03:00+07:00', 'vừa xong'],
    ['2027-01-07T09:59:30+07:00', 'vừa xong'],
    ['2027-01-07T09:55:00+07:00', '5 phút trước'],
    ['2027-01-07T00:30:00+07:00', '9 giờ trước'],
    ['2027-01-06T23:30:00+07:00', 'hôm qua'],
    ['2027-01-01T12:00:00+07:00', '6 ngày trước'],
    ['2026-12-31T12:00:00+07:00', '31/12/2026']
])('%s is formatted as "%s"', (timestamp, expectedText) => {
    expect(formatRelativeTime(timestamp, NOW, i18n.t)).toBe(expectedText);
});
