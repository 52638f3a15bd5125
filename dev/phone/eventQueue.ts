// More than this in one go means that the app and the phone answer each other for ever.
const RUNAWAY_EVENTS = 100_000;

export type EventQueue = ReturnType<typeof createEventQueue>;

/** Keeps events out of the call that caused them, as Android's message loop does. */
export function createEventQueue() {
    const tasks: (() => void)[] = [];
    const watchers = new Set<() => void>();
    let held = false;
    let drainPlanned = false;

    function hold(work: () => void) {
        const wasHeld = held;
        held = true;
        try {
            work();
        } finally {
            held = wasHeld;
        }
    }

    function runTasks() {
        for (let count = 0; tasks.length > 0; count++) {
            if (count === RUNAWAY_EVENTS) {
                tasks.length = 0;
                throw new Error(`The app was still causing events after ${count} of them`);
            }
            tasks.shift()?.();
        }
    }

    function drain() {
        if (!held) {
            hold(runTasks);
        }
    }

    /** Something has changed: deliver what is waiting and tell the watchers, in a microtask. */
    function changed() {
        if (drainPlanned) {
            return;
        }
        drainPlanned = true;
        void Promise.resolve().then(() => {
            drainPlanned = false;
            drain();
            watchers.forEach((watcher) => watcher());
        });
    }

    return {
        hold,
        drain,
        changed,
        post(task: () => void) {
            tasks.push(task);
            changed();
        },
        watch(watcher: () => void) {
            watchers.add(watcher);
            return () => {
                watchers.delete(watcher);
            };
        },
    };
}
