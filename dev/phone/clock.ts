import type { Clock } from '@/native/Clock';
import type { AppProcess, Timer } from './appProcess';
import { KEY_REPEAT_MS, pressKey } from './audioControls';
import { startService } from './service';
import type { PhoneState } from './state';
import type { System } from './system';
import { toInstant, utcOffset } from './zone';

/** How late the alarm comes without the exact-alarm permission. Android allows up to an hour. */
export const INEXACT_ALARM_DELAY_MS = 15 * 60_000;

export function clockPort({ state }: System, process: AppProcess): Clock {
    function addTimer(ms: number, period: number | null, run: () => void) {
        const timer = { due: state.uptime + Math.max(0, ms), period, run };
        process.timers.add(timer);
        return () => {
            process.timers.delete(timer);
        };
    }

    return {
        now: () => state.now,
        utcOffset: (instant) => utcOffset(state.zone, instant),
        is24Hour: () => state.is24Hour,
        after: (ms, run) => addTimer(ms, null, run),
        every: (ms, run) => addTimer(ms, Math.max(1, ms), run),
        setAlarm: process.effect((instant) => {
            const delay = state.grants.exactAlarm ? 0 : INEXACT_ALARM_DELAY_MS;
            state.alarm = instant === null ? null : instant + delay;
        }),
        onChange: process.events.clock.subscribe,
    };
}

function firstTimer({ process }: System): Timer | null {
    let first: Timer | null = null;
    for (const timer of process?.timers ?? []) {
        if (!first || timer.due < first.due) {
            first = timer;
        }
    }
    return first;
}

function fireTimer({ process, queue }: System, timer: Timer) {
    if (timer.period === null) {
        process?.timers.delete(timer);
    } else {
        timer.due += timer.period;
    }
    queue.post(timer.run);
}

function advance(system: System, ms: number) {
    if (!Number.isFinite(ms) || ms < 0) {
        throw new Error(`Cannot advance by ${ms} ms; setTime goes back in time`);
    }
    const { state } = system;
    const end = state.now + ms;
    const awake = state.display !== 'off';
    const waitFor = (task: { due: number } | null) =>
        task && awake ? task.due - state.uptime : Infinity;

    for (;;) {
        const timer = firstTimer(system);
        const untilAlarm = Math.max(0, (state.alarm ?? Infinity) - state.now);
        const wait = Math.min(end - state.now, untilAlarm, waitFor(timer), waitFor(state.stuckKey));
        state.now += wait;
        state.uptime += awake ? wait : 0;

        if (wait === untilAlarm) {
            state.alarm = null;
            state.counts.alarmsFired++;
            startService(system, 'alarm');
        } else if (timer && waitFor(timer) <= 0) {
            fireTimer(system, timer);
        } else if (state.stuckKey && waitFor(state.stuckKey) <= 0) {
            state.stuckKey.due += KEY_REPEAT_MS;
            pressKey(system, state.stuckKey.key);
        } else {
            return;
        }
        system.queue.drain();
    }
}

export function clockControls(system: System) {
    function changeClock(change: Partial<PhoneState>) {
        Object.assign(system.state, change);
        system.process?.events.clock.emit();
    }

    return {
        advance: (ms: number) => advance(system, ms),
        setTime: (local: string) => changeClock({ now: toInstant(system.state.zone, local) }),
        setZone(zone: string) {
            // An unknown zone throws here, before the phone is in it.
            utcOffset(zone, system.state.now);
            changeClock({ zone });
        },
        set24Hour: (is24Hour: boolean) => changeClock({ is24Hour }),
        setRealTime(on: boolean) {
            system.state.realTime = on;
        },
    };
}
