import { useEffect, useState } from 'react';
import { stepsOf } from '../../phone/soundLevels';
import type { System } from '../../phone/system';
import { GlyphButton } from '../Glyph';
import { outputName } from '../outputs';
import { tuneAt } from '../tunes';
import { usePhone, usePhoneValue } from '../usePhone';

const LOOK_EVERY_MS = 500;
const GROOVES = [44, 53, 62, 71, 80, 89];

const Record = () => (
    <svg className="record" viewBox="-100 -100 200 200" aria-hidden>
        <circle r="99" fill="#111" stroke="#444" />
        {GROOVES.map((radius) => (
            <circle key={radius} r={radius} fill="none" stroke="#333" />
        ))}
        <path d="M-71 0A71 71 0 0 1 0-71M71 0A71 71 0 0 1 0 71" fill="none" stroke="#999" />
        <circle r="32" fill="#fff" />
        <path d="M-32 0a32 32 0 0 0 64 0z" fill="#ccc" />
        <circle r="4" fill="#111" />
    </svg>
);

function loudnessOf({ state, process }: System) {
    const { current, max } = stepsOf(state.sound, 'media');
    const boost = process?.boostPct ? `, boosted ×${(100 + process.boostPct) / 100}` : '';
    return `${outputName(state)} at step ${current} of ${max}${boost}`;
}

/** It looks for itself now and then, so that a drag on the panel does not lay this app out too. */
function Loudness() {
    const { system } = usePhone().inside;
    const [text, setText] = useState(() => loudnessOf(system));
    useEffect(() => {
        const timer = setInterval(() => setText(loudnessOf(system)), LOOK_EVERY_MS);
        return () => clearInterval(timer);
    }, [system]);
    return <p className="muted">{text}</p>;
}

export function MusicPlayer() {
    const phone = usePhone();
    const { title, playing } = usePhoneValue(({ state }) => ({
        title: tuneAt(state.track).title,
        playing: state.sound.playing,
    }));

    return (
        <section className="view middle player" aria-label="Sample music app">
            <Record />
            <div className="stack">
                <h2>{title}</h2>
                <Loudness />
                <div className="transport">
                    <GlyphButton
                        glyph="skip-back"
                        label="Earlier tune"
                        onClick={() => phone.skipTrack(-1)}
                    />
                    <GlyphButton
                        glyph={playing ? 'pause' : 'play'}
                        label={playing ? 'Stop the tune' : 'Start the tune'}
                        className="solid"
                        onClick={() => phone.setPlaying(!playing)}
                    />
                    <GlyphButton
                        glyph="skip-forward"
                        label="Later tune"
                        onClick={() => phone.skipTrack(1)}
                    />
                </div>
            </div>
        </section>
    );
}
