import { useEffect, useState, type ComponentProps } from 'react';
import { Glyph, type GlyphName } from '../Glyph';
import { useClockFace } from '../useClockFace';
import { useLayerFocus } from '../useLayerFocus';
import { usePhone, usePhoneValue } from '../usePhone';
import { NotificationList } from './NotificationList';

const LONG_PRESS_MS = 500;

interface TileProps extends ComponentProps<'button'> {
    glyph: GlyphName;
    label: string;
    active: boolean;
    status?: string;
}

const Tile = ({ glyph, label, active, status = active ? 'On' : 'Off', ...rest }: TileProps) => (
    <button className={`key line tile ${active ? 'solid' : ''}`} aria-pressed={active} {...rest}>
        <Glyph name={glyph} />
        <span className="grow">
            <strong>{label}</strong>
            {status}
        </span>
    </button>
);

function AppTile() {
    const phone = usePhone();
    const active = usePhoneValue(({ state }) => state.flags.buttonShown);
    const [held, setHeld] = useState(false);

    useEffect(() => {
        const timeout = held ? setTimeout(phone.holdTile, LONG_PRESS_MS) : undefined;
        return () => clearTimeout(timeout);
    }, [held, phone]);

    return (
        <Tile
            glyph="sliders"
            label="Volume button"
            active={active}
            status={active ? 'Shown' : 'Hidden'}
            onClick={() => phone.pressTile()}
            onPointerDown={() => setHeld(true)}
            onPointerUp={() => setHeld(false)}
            onPointerLeave={() => setHeld(false)}
            // The menu key is the keyboard's long press.
            onContextMenu={(event) => {
                event.preventDefault();
                phone.holdTile();
            }}
        />
    );
}

export function Shade() {
    const phone = usePhone();
    const { date } = useClockFace();
    const { dnd, online, adaptive } = usePhoneValue(({ state }) => ({
        dnd: state.sound.dnd !== null,
        online: state.online,
        adaptive: state.brightness.adaptive,
    }));

    return (
        <div
            className="view system"
            role="region"
            aria-label="Shade"
            {...useLayerFocus(phone.goBack)}
        >
            <h2>{date}</h2>
            <div className="tiles">
                <AppTile />
                <Tile
                    glyph="minus-circle"
                    label="Do Not Disturb"
                    active={dnd}
                    onClick={() => phone.setDnd(!dnd)}
                />
                <Tile
                    glyph="wifi"
                    label="Internet"
                    active={online}
                    onClick={() => phone.setOnline(!online)}
                />
                <Tile
                    glyph="sun"
                    label="Auto light"
                    active={adaptive}
                    onClick={() => phone.setAdaptiveBrightness(!adaptive)}
                />
            </div>
            <NotificationList />
            <button className="key pill last" onClick={() => phone.goBack()}>
                <Glyph name="chevron-up" />
                Fold the shade
            </button>
        </div>
    );
}
