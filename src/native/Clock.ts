import type { Cancel, Subscribe } from '@/types/events';

/** Instants are milliseconds since 1970, UTC. */
export interface Clock {
    now(): number;
    /** What the phone's present time zone adds to UTC at that instant, in milliseconds. */
    utcOffset(instant: number): number;
    is24Hour(): boolean;
    /** Unlike `setTimeout`, these run with no screen showing. They stall while the phone sleeps. */
    after(ms: number, run: () => void): Cancel;
    every(ms: number, run: () => void): Cancel;
    /** Replaces the one alarm, which wakes the phone with the service's `alarm` action. */
    setAlarm(instant: number | null): void;
    /** The time, the zone or the hour format was changed. */
    onChange: Subscribe;
}
