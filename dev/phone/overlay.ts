import { OWN_PACKAGE } from '@/config/identity';
import type { Overlay } from '@/native/Overlay';
import type { Frame, SurfaceId } from '@/types/overlay';
import type { AppProcess } from './appProcess';
import { reportWindow } from './frontApp';
import { metricsOf } from './screen';
import type { System } from './system';

function wakeHost({ state, process }: System) {
    if (process && !process.hostAwake) {
        process.hostAwake = true;
        state.counts.hostWakes++;
    }
}

export function overlayPort(system: System, process: AppProcess): Overlay {
    const { state } = system;
    const { windows, effect } = process;
    let created = 0;

    function windowFor(id: SurfaceId, frame: Frame) {
        const window = windows.get(id) ?? { frame: { ...frame }, shown: false, serial: created++ };
        windows.set(id, window);
        return window;
    }

    return {
        preload: effect((id, frame) => {
            if (state.grants.overlay) {
                windowFor(id, frame);
            }
        }),
        show: effect((id, frame) => {
            if (!state.grants.overlay) {
                return;
            }
            const window = windowFor(id, frame);
            window.frame = { ...frame };
            if (!window.shown) {
                window.shown = true;
                reportWindow(system, OWN_PACKAGE);
            }
        }),
        hide: effect((id) => {
            const window = windows.get(id);
            if (window) {
                window.shown = false;
            }
        }),
        removeAll: effect(() => {
            windows.clear();
            process.dimAlpha = 0;
        }),
        dim: effect((alpha) => {
            if (state.grants.overlay || alpha === 0) {
                process.dimAlpha = alpha;
            }
        }),
        metrics: () => metricsOf(state.size),
        onMetricsChange: process.events.metrics.subscribe,
        wake: effect(() => wakeHost(system)),
        sleep: effect(() => {
            process.hostAwake = false;
        }),
        onTouch: process.events.touch.subscribe,
    };
}

export const overlayControls = (system: System) => ({
    /** The first finger lands on an overlay window, or the last one leaves. */
    touchOverlay(down: boolean) {
        if (down) {
            wakeHost(system);
        }
        system.process?.events.touch.emit(down);
    },
});
