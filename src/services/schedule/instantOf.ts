import type { Clock } from '@/native/Clock';
import type { WallTime } from '@/types/windows';

/**
 * When the wall clock will show `time`, or when the clocks change if that is sooner: a change can
 * skip a boundary or reopen a window, so it is a moment to look again.
 */
export function instantOf(time: WallTime, now: number, zone: Pick<Clock, 'utcOffset'>): number {
    const offset = zone.utcOffset(now);
    let late = time - offset;
    if (zone.utcOffset(late) === offset) {
        return late;
    }
    for (let early = now; late - early > 1;) {
        const middle = Math.floor((early + late) / 2);
        if (zone.utcOffset(middle) === offset) {
            early = middle;
        } else {
            late = middle;
        }
    }
    return late;
}
