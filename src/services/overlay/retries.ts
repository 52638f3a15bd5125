import { FIRST_RETRY_MS } from '@/config/overlay';
import type { ServiceContext } from '@/services/ServiceContext';
import { createTimer } from '@/services/timer';
import type { OverlayStore } from './overlayState';

/** Has crashed windows drawn again: ever more rarely by itself, and at once for a waiting user. */
export function createRetries(context: ServiceContext, state: OverlayStore) {
    const timer = createTimer(context, 'overlay retry', retry);
    let failures = 0;
    let waiting = false;

    function retry() {
        waiting = false;
        timer.set(null);
        state.setState(({ attempt }) => ({ attempt: attempt + 1 }));
    }

    return {
        later() {
            waiting = true;
            timer.set(FIRST_RETRY_MS * 2 ** failures++);
        },
        now() {
            failures = 0;
            if (waiting) {
                retry();
            }
        },
    };
}
