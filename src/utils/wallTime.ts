import type { WallTime } from '@/types/windows';

export const MINUTE_MS = 60_000;
export const DAY_MINUTES = 1440;
export const DAY_MS = DAY_MINUTES * MINUTE_MS;

export const WEEKDAYS = [
    'Monday',
    'Tuesday',
    'Wednesday',
    'Thursday',
    'Friday',
    'Saturday',
    'Sunday',
] as const;

export const toWallTime = (instant: number, zone: { utcOffset(at: number): number }): WallTime =>
    instant + zone.utcOffset(instant);

/** Days since 1970. */
export const dayOf = (time: WallTime) => Math.floor(time / DAY_MS);

export const minuteOf = (time: WallTime) => Math.floor((time % DAY_MS) / MINUTE_MS);

/** Monday is 0. The first day of 1970 was a Thursday. */
export const weekdayOf = (day: number) => (day + 3) % 7;

/** What a weekday adds to a schedule's `days`. */
export const weekdayBit = (weekday: number) => 2 ** weekday;

export const hasWeekday = (days: number, weekday: number) =>
    Math.floor(days / weekdayBit(weekday)) % 2 === 1;

export function formatMinute(minuteOfDay: number, is24Hour: boolean): string {
    const hour = Math.floor(minuteOfDay / 60);
    const minute = String(minuteOfDay % 60).padStart(2, '0');
    return is24Hour
        ? `${String(hour).padStart(2, '0')}:${minute}`
        : `${hour % 12 || 12}:${minute} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "17:00" on the given day, "Wed 09:00" on another. */
export function formatWallTime(time: WallTime, today: number, is24Hour: boolean): string {
    const clock = formatMinute(minuteOf(time), is24Hour);
    const day = dayOf(time);
    return day === today ? clock : `${WEEKDAYS[weekdayOf(day)]?.slice(0, 3)} ${clock}`;
}
