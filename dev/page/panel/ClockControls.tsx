import { useState } from 'react';
import { HOST_ZONE, toLocalTime } from '../../phone/zone';
import { usePhone, usePhoneValue } from '../usePhone';
import { Action, Check, Choice, Group } from './fields';

const ZONES = [HOST_ZONE, 'Europe/Berlin', 'America/New_York', 'Asia/Kolkata'];
const ZONE_OPTIONS = Object.fromEntries(ZONES.map((zone) => [zone, zone]));

function TimeField() {
    const phone = usePhone();
    const time = usePhoneValue(({ state }) => toLocalTime(state.zone, state.now));
    // What is being typed must not be overwritten by the running clock.
    const [draft, setDraft] = useState<string | null>(null);

    return (
        <label className="field">
            Jump to
            <input
                type="datetime-local"
                min="2000-01-01T00:00"
                max="2099-12-31T23:59"
                required
                value={draft ?? time}
                onBlur={() => setDraft(null)}
                onChange={({ target }) => {
                    setDraft(target.value);
                    if (target.validity.valid) {
                        phone.setTime(target.value);
                    }
                }}
            />
        </label>
    );
}

export function ClockControls() {
    const phone = usePhone();
    return (
        <Group title="Clock">
            <div className="actions">
                <Action
                    glyph="chevron-right"
                    label="A minute on"
                    onPress={() => phone.advance(60_000)}
                />
                <Action
                    glyph="chevrons-right"
                    label="An hour on"
                    onPress={() => phone.advance(3_600_000)}
                />
            </div>
            <TimeField />
            <Choice
                label="Zone"
                options={ZONE_OPTIONS}
                read={({ zone }) => zone}
                onChange={phone.setZone}
            />
            <Check
                label="Runs by itself"
                read={({ realTime }) => realTime}
                onChange={phone.setRealTime}
            />
            <Check
                label="24 h format"
                read={({ is24Hour }) => is24Hour}
                onChange={phone.set24Hour}
            />
        </Group>
    );
}
