import type { Schedule } from '@/types/records';
import type { ProfileWindow, WallTime } from '@/types/windows';
import { DAY_MINUTES, DAY_MS, dayOf, hasWeekday, MINUTE_MS, weekdayOf } from '@/utils/wallTime';

export interface Survey {
    /** The latest start first, then the shortest, then the newest schedule. */
    open: ProfileWindow[];
    /** The one that will take over next. */
    next: ProfileWindow | null;
}

const windowOf = ({ id, profileId }: Schedule, start: WallTime, end: WallTime): ProfileWindow => ({
    key: `${id}@${start / MINUTE_MS}`,
    profileId,
    start,
    end,
    timed: false,
});

/** Later schedules in the list are newer. */
export function surveyWindows(schedules: readonly Schedule[], now: WallTime): Survey {
    const today = dayOf(now);
    const open: ProfileWindow[] = [];
    let next: ProfileWindow | null = null;

    for (const schedule of schedules) {
        const { startMin, endMin, days, enabled } = schedule;
        const length = ((endMin - startMin + DAY_MINUTES) % DAY_MINUTES) * MINUTE_MS;
        // Yesterday's may run overnight, and the next may be a week away.
        for (let day = today - 1; enabled && day <= today + 7; day++) {
            const start = day * DAY_MS + startMin * MINUTE_MS;
            const end = start + length;
            if (end <= now || !hasWeekday(days, weekdayOf(day))) {
                continue;
            }
            if (start <= now) {
                open.push(windowOf(schedule, start, end));
                continue;
            }
            if (!next || start < next.start || (start === next.start && end <= next.end)) {
                next = windowOf(schedule, start, end);
            }
            break;
        }
    }
    // Hermes's sort is not known to be stable, so the list position is part of the order.
    const ranked = open
        .map((window, index) => ({ window, index }))
        .sort(
            (a, b) =>
                b.window.start - a.window.start || a.window.end - b.window.end || b.index - a.index,
        );
    return { open: ranked.map(({ window }) => window), next };
}
