/**
 * A wall time is what the clock on the wall shows, counted in milliseconds as if it were UTC.
 * Read its parts with `Date`'s UTC getters.
 */
export type WallTime = number;

/** One run of a schedule, or a profile picked for a while. */
export interface ProfileWindow {
    key: string;
    profileId: string;
    start: WallTime;
    end: WallTime;
    timed: boolean;
}

/** Kept as instants, so that 30 minutes stay 30 minutes when the clocks change. */
export interface TimedProfile {
    profileId: string;
    startedAt: number;
    endsAt: number;
}

export interface WindowChoices {
    /** Keys of open windows that picking a profile has dismissed. */
    dismissed: string[];
    timed: TimedProfile | null;
}
