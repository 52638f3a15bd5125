import { formatDays, formatPastTime } from '@/utils/timeTexts';
import { dayOf } from '@/utils/wallTime';

test.each([
    [0b1111111, 'Daily'],
    [0b0011111, 'Mon–Fri'],
    [0b1100000, 'Sat, Sun'],
    [0b1110101, 'Mon, Wed, Fri–Sun'],
    [0b0000010, 'Tue'],
])('days %d read "%s"', (days, text) => {
    expect(formatDays(days)).toBe(text);
});

test.each([
    ['2027-01-05T00:05Z', '12:05 AM'],
    ['2026-12-30T17:00Z', 'Wed 5:00 PM'],
    ['2026-12-29T17:00Z', '29 Dec 5:00 PM'],
    ['2027-01-06T12:00Z', '6 Jan 12:00 PM'],
])('on Tuesday 5 January, %s reads "%s"', (time, text) => {
    const today = dayOf(Date.parse('2027-01-05T08:00Z'));
    expect(formatPastTime(Date.parse(time), today, false)).toBe(text);
});
