import type { AppProcess } from './appProcess';
import type { EventQueue } from './eventQueue';
import type { PhoneState } from './state';

/**
 * What the parts of the phone share. Each part has a port, its side of one process's Device, and
 * controls, the things that happen to it from outside.
 */
export interface System {
    state: PhoneState;
    process: AppProcess | null;
    queue: EventQueue;
    /** Starts the app's JavaScript unless it is running. */
    ensureProcess(): AppProcess;
}
