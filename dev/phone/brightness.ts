import type { Brightness, BrightnessReading } from '@/native/Brightness';
import { clamp } from '@/utils/clamp';
import { promised, type AppProcess } from './appProcess';
import type { System } from './system';

function changeBrightness({ state, process }: System, change: Partial<BrightnessReading>) {
    const before = state.brightness;
    const { pct, adaptive } = { ...before, ...change };
    state.brightness = { pct: clamp(Math.round(pct), 0, 100), adaptive };
    if (state.brightness.pct !== before.pct || adaptive !== before.adaptive) {
        process?.events.brightness.emit();
    }
}

export function brightnessPort(system: System, process: AppProcess): Brightness {
    const { state } = system;
    const write = promised(
        process.effect((change: Partial<BrightnessReading>) => {
            if (!state.grants.writeSettings) {
                throw new Error('The permission to modify system settings is missing');
            }
            state.counts.brightnessWrites++;
            changeBrightness(system, change);
        }),
    );

    return {
        read: () => ({ ...state.brightness }),
        // The light sensor overrules a level written while brightness is adaptive.
        set: (pct) => write(state.brightness.adaptive ? {} : { pct }),
        setAdaptive: (adaptive) => write({ adaptive }),
        onChange: process.events.brightness.subscribe,
    };
}

export const brightnessControls = (system: System) => ({
    setBrightness: (pct: number) => changeBrightness(system, { pct }),
    setAdaptiveBrightness: (adaptive: boolean) => changeBrightness(system, { adaptive }),
});
