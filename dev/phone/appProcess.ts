import type { BluetoothLink } from '@/native/BluetoothEvents';
import type { ServiceAction, Shortcut } from '@/native/ForegroundService';
import type { Frame, SurfaceId } from '@/types/overlay';
import type { MotionSample } from '@/utils/shakeDetector';
import type { EventQueue } from './eventQueue';

export interface Timer {
    /** On the phone's uptime. */
    due: number;
    period: number | null;
    run(): void;
}

export type Prompt =
    | { kind: 'permission'; access: 'notifications' | 'bluetooth' }
    | { kind: 'shortcut'; shortcut: Shortcut }
    | { kind: 'time'; minute: number };

interface OpenDialog {
    prompt: Prompt;
    close(accepted: boolean): void;
}

export type AppProcess = ReturnType<typeof createProcess>;

/** What the app holds in memory, and so loses when it dies. */
export function createProcess(queue: EventQueue, pid: number) {
    function channel<Payload = void>() {
        const listeners = new Set<(payload: Payload) => void>();

        function deliver(payload: Payload) {
            for (const listener of [...listeners]) {
                if (life.alive && listeners.has(listener)) {
                    listener(payload);
                }
            }
        }

        return {
            deliver,
            emit: (payload: Payload) => queue.post(() => deliver(payload)),
            isHeard: () => listeners.size > 0,
            subscribe(listener: (payload: Payload) => void) {
                // Its own function, so that one listener can be subscribed twice.
                const entry = (payload: Payload) => listener(payload);
                listeners.add(entry);
                return () => {
                    listeners.delete(entry);
                };
            },
        };
    }

    const life = { alive: true };

    return {
        pid,
        life,
        events: {
            audio: channel(),
            boostLost: channel(),
            brightness: channel(),
            connected: channel<BluetoothLink>(),
            disconnected: channel<{ address: string }>(),
            clock: channel(),
            window: channel<{ packageName: string }>(),
            action: channel<ServiceAction>(),
            metrics: channel(),
            touch: channel<boolean>(),
            permissions: channel(),
            screen: channel(),
            motion: channel<MotionSample>(),
            online: channel<boolean>(),
        },
        timers: new Set<Timer>(),
        /** In order of creation, which is bottom to top. */
        windows: new Map<SurfaceId, { frame: Frame; shown: boolean; serial: number }>(),
        dimAlpha: 0,
        boostPct: 0,
        hostAwake: false,
        /** How often the app's own screens have been started. A widget or a boot starts none. */
        activityStarts: 0,
        dialog: null as OpenDialog | null,

        /** Wraps a Device call that changes the phone, so that it does nothing after death. */
        effect<Args extends unknown[]>(change: (...args: Args) => void) {
            return (...args: Args): void => {
                if (life.alive) {
                    change(...args);
                    queue.changed();
                }
            };
        },
    };
}

/** The same call as a promise, which rejects with what it throws. */
export const promised =
    <Args extends unknown[]>(call: (...args: Args) => void) =>
    async (...args: Args) =>
        call(...args);
