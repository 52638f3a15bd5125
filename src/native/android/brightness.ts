import type { Brightness } from '@/native/Brightness';
import type { KeyValueStorage } from '@/native/KeyValueStorage';
import type { Spec as Backlight } from '@/native/specs/NativeBacklight';
import { pctToSetting, settingToPct } from './brightnessCurve';
import { changesOf } from './feed';

const DOCUMENTED_TOP = 255;
const HIGHEST_SEEN_KEY = 'brightnessTop';
const FIRST_CURVED_API = 28;

function requireWritten(written: boolean) {
    if (!written) {
        throw new Error('The system settings permission is missing.');
    }
}

export function createBrightness(
    native: Backlight,
    storage: KeyValueStorage,
    apiLevel: number,
): Brightness {
    const highestSeen = parseInt(storage.getString(HIGHEST_SEEN_KEY) ?? '', 10) || 0;
    const scale = {
        top: Math.max(DOCUMENTED_TOP, native.declaredMaximum(), highestSeen),
        curved: apiLevel >= FIRST_CURVED_API,
    };
    // At the dark end many percentages share one value, and the slider must not jump between them.
    let lastSet: { pct: number; value: number } | null = null;

    return {
        read() {
            const { value, adaptive } = native.read();
            // Some makers go past 255 without declaring it.
            if (value > scale.top) {
                scale.top = value;
                storage.set(HIGHEST_SEEN_KEY, String(value));
            }
            const pct = lastSet?.value === value ? lastSet.pct : settingToPct(value, scale);
            return { pct, adaptive };
        },
        async set(pct) {
            const value = pctToSetting(pct, scale);
            requireWritten(native.write(value));
            lastSet = { pct, value };
        },
        setAdaptive: async (on) => requireWritten(native.writeAdaptive(on)),
        onChange: changesOf(native).subscribe,
    };
}
