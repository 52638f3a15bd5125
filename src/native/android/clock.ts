import BackgroundTimer from 'react-native-background-timer';
import type { Clock } from '@/native/Clock';
import type { Spec as WallClock } from '@/native/specs/NativeWallClock';
import { changesOf } from './feed';

/** Leaves out the timer library's `start()`, which would hold a wake lock. */
export function createClock(native: WallClock, mayBeExact: () => boolean): Clock {
    return {
        now: () => Date.now(),
        // Asked of Android, since the engine may go on using the zone that it started in.
        utcOffset: (instant) => native.utcOffset(instant),
        is24Hour: () => native.is24Hour(),
        after(ms, run) {
            const id = BackgroundTimer.setTimeout(run, ms);
            return () => BackgroundTimer.clearTimeout(id);
        },
        every(ms, run) {
            const id = BackgroundTimer.setInterval(run, ms);
            return () => BackgroundTimer.clearInterval(id);
        },
        setAlarm: (instant) =>
            instant === null ? native.cancelAlarm() : native.setAlarm(instant, mayBeExact()),
        onChange: changesOf(native).subscribe,
    };
}
