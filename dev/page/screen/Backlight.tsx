import { DEFAULT_BRIGHTNESS_PCT } from '../../phone/state';
import type { System } from '../../phone/system';
import { usePhonePaint, usePhoneValue } from '../usePhone';

const BLACK_PER_PCT = 0.45 / DEFAULT_BRIGHTNESS_PCT;
// A page cannot shine brighter than the monitor, and going further would wash its greys out.
const WHITE_PER_PCT = 0.06 / (100 - DEFAULT_BRIGHTNESS_PCT);

const offsetOf = ({ state }: System) => state.brightness.pct - DEFAULT_BRIGHTNESS_PCT;

/** At the starting brightness the screen shows its true colours. A filter would cost frames. */
export function Backlight() {
    const side = usePhoneValue((system) => Math.sign(offsetOf(system)));
    const veil = usePhonePaint(({ style }, system) => {
        const offset = offsetOf(system);
        style.opacity = `${offset < 0 ? -offset * BLACK_PER_PCT : offset * WHITE_PER_PCT}`;
    });
    const background = side < 0 ? 'black' : 'white';
    return side === 0 ? null : <div ref={veil} className="backlight" style={{ background }} />;
}
