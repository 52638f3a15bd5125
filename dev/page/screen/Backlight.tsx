import { DEFAULT_BRIGHTNESS_PCT } from '../../phone/state';
import { usePhoneValue } from '../usePhone';

const BLACK_PER_PCT = 0.45 / DEFAULT_BRIGHTNESS_PCT;
// A page cannot shine brighter than the monitor, and going further would wash its greys out.
const WHITE_PER_PCT = 0.06 / (100 - DEFAULT_BRIGHTNESS_PCT);

/** At the starting brightness the screen shows its true colours. A filter would cost frames. */
export function Backlight() {
    const offset = usePhoneValue(({ state }) => state.brightness.pct - DEFAULT_BRIGHTNESS_PCT);
    const style =
        offset < 0
            ? { background: 'black', opacity: -offset * BLACK_PER_PCT }
            : { background: 'white', opacity: offset * WHITE_PER_PCT };
    return offset === 0 ? null : <div className="backlight" style={style} />;
}
