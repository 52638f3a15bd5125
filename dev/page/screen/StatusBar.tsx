import { SPEAKER } from '@/types/audio';
import type { System } from '../../phone/system';
import { Glyph, type GlyphName } from '../Glyph';
import { useClockFace } from '../useClockFace';
import { usePhone, usePhoneValue } from '../usePhone';

function stateGlyphs({ state: { sound, links, online } }: System) {
    const glyphs: (GlyphName | false)[] = [
        sound.dnd !== null && 'minus-circle',
        sound.ringerMode === 'silent' && 'bell-off',
        sound.ringerMode === 'vibrate' && 'activity',
        sound.output !== SPEAKER && 'headphones',
        links.length > 0 && 'bluetooth',
        online ? 'wifi' : 'wifi-off',
        'battery',
    ];
    return glyphs.filter((glyph) => glyph !== false);
}

export function StatusBar() {
    const phone = usePhone();
    const { time } = useClockFace();
    const glyphs = usePhoneValue(stateGlyphs);
    const { shadeOpen, locked, inCall, playing, notified } = usePhoneValue(({ state }) => ({
        shadeOpen: state.shadeOpen,
        locked: state.display !== 'unlocked',
        inCall: state.sound.inCall,
        playing: state.sound.playing,
        notified: Object.keys(state.notifications).length > 0,
    }));

    return (
        <button
            className="key status-bar"
            aria-label="Pull the shade"
            title="Pull the shade"
            aria-expanded={shadeOpen}
            disabled={locked}
            // Capturing makes a pull that ends lower down count as a press too.
            onPointerDown={(event) => event.currentTarget.setPointerCapture(event.pointerId)}
            onClick={() => (shadeOpen ? phone.goBack() : phone.openSystemWindow('shade'))}
        >
            <span aria-hidden data-text={time} />
            {inCall && (
                <span className="call-chip">
                    <Glyph name="phone" />
                </span>
            )}
            {notified && <Glyph name="sliders" />}
            {playing && <Glyph name="music" />}
            <span className="grow" />
            {glyphs.map((name) => (
                <Glyph key={name} name={name} />
            ))}
        </button>
    );
}
