import { STREAMS, type StreamSteps } from '@/types/audio';
import { stepsOf } from '../../phone/soundLevels';
import type { PhoneState } from '../../phone/state';
import { GlyphButton } from '../Glyph';
import { usePhone, usePhoneValue } from '../usePhone';
import { Check, Choice, Group } from './fields';

// Android's own names, which keep these rows apart from the app's.
const STREAM_NAMES = {
    media: 'MUSIC',
    ring: 'RING',
    notification: 'NOTIF',
    alarm: 'ALARM',
    call: 'VOICE',
};

interface LevelProps {
    name: string;
    stride?: number;
    read: (state: PhoneState) => StreamSteps;
    onChange: (level: number) => void;
}

function Level({ name, stride = 1, read, onChange }: LevelProps) {
    const { current, max } = usePhoneValue(({ state }) => read(state));
    const fill = { width: `${(100 * current) / max}%` };
    return (
        <div className="level">
            <span className="grow">
                <span className="level-text">
                    {name}
                    <span className="muted">{`${current}/${max}`}</span>
                </span>
                <span className="meter">
                    <span style={fill} />
                </span>
            </span>
            <GlyphButton
                glyph="minus"
                label={`Simulate ${name} −`}
                onClick={() => onChange(current - stride)}
            />
            <GlyphButton
                glyph="plus"
                label={`Simulate ${name} +`}
                onClick={() => onChange(current + stride)}
            />
        </div>
    );
}

function readDnd({ sound: { dnd } }: PhoneState) {
    if (!dnd) {
        return 'off';
    }
    return dnd.mutesMedia ? 'total' : 'on';
}

export function SoundControls() {
    const phone = usePhone();
    return (
        <Group title="The phone’s levels">
            {STREAMS.map((stream) => (
                <Level
                    key={stream}
                    name={STREAM_NAMES[stream]}
                    read={({ sound }) => stepsOf(sound, stream)}
                    onChange={(steps) => phone.setSteps(stream, steps)}
                />
            ))}
            <Level
                name="LIGHT"
                stride={10}
                read={({ brightness }) => ({ current: brightness.pct, min: 0, max: 100 })}
                onChange={phone.setBrightness}
            />
            <Choice
                label="Ringer"
                options={{ normal: 'Audible', vibrate: 'Vibrating', silent: 'Soundless' }}
                read={({ sound }) => sound.ringerMode}
                onChange={phone.setRingerMode}
            />
            <Choice
                label="DND"
                options={{ off: 'Off', on: 'Priority only', total: 'Total silence' }}
                read={readDnd}
                onChange={(mode) =>
                    phone.setDnd(mode !== 'off', {
                        mutesMedia: mode === 'total',
                        mutesRinger: mode === 'total',
                    })
                }
            />
            <Check
                label="The tune is running"
                read={({ sound }) => sound.playing}
                onChange={phone.setPlaying}
            />
            <Check
                label="Talking on the phone"
                read={({ sound }) => sound.inCall}
                onChange={phone.setCall}
            />
        </Group>
    );
}
