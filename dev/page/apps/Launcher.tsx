import { GlyphButton } from '../Glyph';
import { ClockFace } from '../screen/ClockFace';
import { usePhone, usePhoneValue } from '../usePhone';
import { AppIcon } from './AppIcon';

function Widget() {
    const phone = usePhone();
    const muted = usePhoneValue(({ state }) => state.flags.muted);

    return (
        <div className="sheet widget" role="group" aria-label="Thumbwheel widget">
            <GlyphButton
                glyph="minus"
                label="Widget: down"
                onClick={() => phone.pressWidget('down')}
            />
            <GlyphButton
                glyph={muted ? 'volume-x' : 'volume-2'}
                label={muted ? 'Widget: unmute' : 'Widget: mute'}
                className={muted ? 'solid' : ''}
                onClick={() => phone.pressWidget('mute')}
            />
            <GlyphButton glyph="plus" label="Widget: up" onClick={() => phone.pressWidget('up')} />
        </div>
    );
}

export function Launcher() {
    const phone = usePhone();
    const apps = usePhoneValue(({ state }) => state.apps);

    return (
        <section className="view" aria-label="Launcher">
            <ClockFace />
            <Widget />
            <div className="app-grid last">
                {apps.map(({ packageName, label }) => (
                    <button
                        key={packageName}
                        className="key"
                        aria-label={`Launch ${label}`}
                        onClick={() => phone.openApp(packageName)}
                    >
                        <AppIcon packageName={packageName} size={56} />
                        <span>{label}</span>
                    </button>
                ))}
            </div>
        </section>
    );
}
