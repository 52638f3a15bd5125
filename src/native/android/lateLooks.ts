import type { Clock } from '@/native/Clock';
import type { Cancel } from '@/types/events';

export type Timers = Pick<Clock, 'after'>;

/**
 * For what lags behind its event, and sends no other when it catches up. Call the result on each
 * event: it runs `look` after each delay, and drops the looks left from the event before.
 */
export function createLateLooks(clock: Timers, delaysMs: number[], look: () => void): () => void {
    let waiting: Cancel[] = [];
    return () => {
        waiting.forEach((cancel) => cancel());
        waiting = delaysMs.map((ms) => clock.after(ms, look));
    };
}
