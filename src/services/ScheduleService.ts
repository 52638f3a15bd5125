import { watch } from '@/store/changes';
import type { Cancel } from '@/types/events';
import type { ProfileWindow, TimedProfile } from '@/types/windows';
import { SCHEDULE_CHECK_MS } from '@/config/timings';
import { findProfile, findWindow } from '@/utils/lookup';
import { DAY_MS, dayOf, MINUTE_MS } from '@/utils/wallTime';
import { instantOf } from './schedule/instantOf';
import { surveyWindows } from './schedule/surveyWindows';
import type { ServiceContext } from './ServiceContext';

function withTimed(open: ProfileWindow[], timed: TimedProfile, now: number, offset: number) {
    const window: ProfileWindow = {
        key: `timed:${timed.profileId}@${timed.startedAt}`,
        profileId: timed.profileId,
        start: Math.min(timed.startedAt, now) + offset,
        end: timed.endsAt + offset,
        timed: true,
    };
    const later = open.filter(({ start }) => start > window.start);
    return [...later, window, ...open.slice(later.length)];
}

/** Knows which windows are open, and keeps one alarm set for the next time that changes. */
export function createScheduleService({ device, stores, guarded }: ServiceContext) {
    const { clock } = device;
    /** The instants for which the agenda holds. */
    let valid: { from: number; until: number } | null = null;
    let stopMinuteCheck: Cancel | null = null;
    let onDue = () => {};

    function stillTimed(now: number) {
        const { timed } = stores.windowChoices.getState();
        if (!timed || !findProfile(stores.profiles.getState().items, timed.profileId)) {
            return null;
        }
        // A clock set far back must not stretch half an hour into days.
        const earliest = timed.startedAt - (timed.endsAt - timed.startedAt);
        return now > earliest && now < timed.endsAt ? timed : null;
    }

    function keepWatch(alarmAt: number | null) {
        clock.setAlarm(alarmAt);
        if (alarmAt === null) {
            stopMinuteCheck?.();
            stopMinuteCheck = null;
        } else {
            stopMinuteCheck ??= clock.every(SCHEDULE_CHECK_MS, () => onDue());
        }
    }

    function refresh(now: number) {
        const offset = clock.utcOffset(now);
        const today = dayOf(now + offset);
        const { serviceEnabled } = stores.settings.getState();
        const survey = surveyWindows(stores.schedules.getState().items, now + offset);
        const timed = serviceEnabled ? stillTimed(now) : null;
        const dismissed = stores.windowChoices
            .getState()
            .dismissed.filter((key) => findWindow(survey.open, key));
        stores.windowChoices.setState({ dismissed, timed });

        const skipped = new Set(dismissed);
        const scheduled = survey.open.filter(({ key }) => serviceEnabled && !skipped.has(key));
        const open = timed ? withTimed(scheduled, timed, now, offset) : scheduled;
        const next = serviceEnabled ? survey.next : null;
        const boundary = survey.open.reduce(
            (soonest, { end }) => Math.min(soonest, end),
            Math.min(next?.start ?? Infinity, (timed?.endsAt ?? Infinity) + offset),
        );
        keepWatch(next || timed ? instantOf(boundary, now, clock) : null);
        valid = {
            from: now,
            until: instantOf(Math.min(boundary, (today + 1) * DAY_MS), now, clock),
        };
        stores.agenda.setState({ open, next, today, is24Hour: clock.is24Hour() });
    }

    /** Costs nothing between boundaries, so every volume event can ask. */
    function openWindows() {
        const now = clock.now();
        if (!valid || now < valid.from || now >= valid.until) {
            refresh(now);
        }
        return stores.agenda.getState().open;
    }

    const outdate = () => (valid = null);
    const recheck = guarded('schedule', () => {
        outdate();
        onDue();
    });

    stores.schedules.subscribe(outdate);
    stores.windowChoices.subscribe(outdate);
    watch(stores.settings, ['serviceEnabled'], outdate);

    return {
        openWindows,
        recheck,
        start(listener: () => void) {
            onDue = listener;
            clock.onChange(recheck);
            watch(stores.access, ['exactAlarm'], recheck);
            stores.screen.subscribe(({ on }) => on && onDue());
        },
        dismissOpenWindows() {
            const keys = openWindows().map(({ key }) => key);
            stores.windowChoices.setState(({ dismissed }) => ({
                dismissed: [...dismissed, ...keys],
                timed: null,
            }));
        },
        closeTimedWindow: () => stores.windowChoices.setState({ timed: null }),
        openTimedWindow(profileId: string, minutes: number) {
            const startedAt = clock.now();
            const endsAt = startedAt + minutes * MINUTE_MS;
            stores.windowChoices.setState({ timed: { profileId, startedAt, endsAt } });
        },
    };
}

export type ScheduleService = ReturnType<typeof createScheduleService>;
