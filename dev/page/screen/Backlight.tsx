import { DEFAULT_BRIGHTNESS_PCT } from '../../phone/state';
import { usePhoneValue } from '../usePhone';

const DARKEST = 0.55;
// A page cannot shine brighter than the monitor, and going further would wash its greys out.
const BRIGHTEST = 1.06;

/** At the phone's starting brightness the screen shows its true colours. */
export function Backlight() {
    const offset = usePhoneValue(({ state }) => state.brightness.pct - DEFAULT_BRIGHTNESS_PCT);
    const perPct =
        offset < 0
            ? (1 - DARKEST) / DEFAULT_BRIGHTNESS_PCT
            : (BRIGHTEST - 1) / (100 - DEFAULT_BRIGHTNESS_PCT);
    const style = { backdropFilter: `brightness(${1 + offset * perPct})` };
    return offset === 0 ? null : <div className="backlight" style={style} />;
}
