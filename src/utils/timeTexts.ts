import type { Schedule } from '@/types/records';
import type { WallTime } from '@/types/windows';
import { dayOf, formatMinute, formatWallTime, hasWeekday, minuteOf, WEEKDAYS } from './wallTime';

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

export function formatDuration(minutes: number): string {
    const hours = minutes / 60;
    return Number.isInteger(hours)
        ? `${hours} ${hours === 1 ? 'hour' : 'hours'}`
        : `${minutes} minutes`;
}

/** "Daily", "Mon–Fri" or "Mon, Wed, Fri–Sun". */
export function formatDays(days: number): string {
    const runs: string[][] = [[]];
    WEEKDAYS.forEach((name, weekday) =>
        hasWeekday(days, weekday) ? runs.at(-1)?.push(name.slice(0, 3)) : runs.push([]),
    );
    return runs.length === 1
        ? 'Daily'
        : runs.flatMap((run) => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run)).join(', ');
}

export function formatHours({ startMin, endMin }: Schedule, is24Hour: boolean): string {
    const times = `${formatMinute(startMin, is24Hour)}–${formatMinute(endMin, is24Hour)}`;
    return endMin < startMin ? `${times} next day` : times;
}

/** "17:00" today, "Mon 17:00" within the week before, and "4 Jan 17:00" otherwise. */
export function formatPastTime(time: WallTime, today: number, is24Hour: boolean): string {
    const daysAgo = today - dayOf(time);
    if (daysAgo >= 0 && daysAgo < WEEKDAYS.length) {
        return formatWallTime(time, today, is24Hour);
    }
    const date = new Date(time);
    const clock = formatMinute(minuteOf(time), is24Hour);
    return `${date.getUTCDate()} ${MONTHS[date.getUTCMonth()]} ${clock}`;
}
