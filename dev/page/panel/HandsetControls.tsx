import { useState } from 'react';
import { ACCESSES } from '@/types/access';
import { usePhone, usePhoneValue } from '../usePhone';
import { useIsDesk } from '../viewport';
import { Action, Check, Group } from './fields';

function WipeAction() {
    const phone = usePhone();
    const [armed, setArmed] = useState(false);

    function handlePress() {
        setArmed(!armed);
        if (armed) {
            phone.reset({ denied: ACCESSES });
            phone.setTime(new Date().toISOString());
            phone.setRealTime(true);
        }
    }

    return (
        <span className="contents" onBlur={() => setArmed(false)}>
            <Action
                glyph="trash-2"
                label={armed ? 'Really wipe?' : 'Wipe it all'}
                onPress={handlePress}
            />
        </span>
    );
}

export function HandsetControls() {
    const phone = usePhone();
    const isDesk = useIsDesk();
    const asleep = usePhoneValue(({ state }) => state.display === 'off');

    return (
        <Group title="In the hand">
            <div className="actions">
                <Action glyph="volume-1" label="Rocker −" onPress={() => phone.pressKey('down')} />
                <Action glyph="volume-2" label="Rocker +" onPress={() => phone.pressKey('up')} />
                <Action
                    glyph="power"
                    label="Power key"
                    onPress={() => (asleep ? phone.lock() : phone.setScreen(false))}
                />
                <Action glyph="smartphone" label="Shaking" onPress={phone.shake} />
                <Action glyph="x-octagon" label="Kill process" onPress={phone.killApp} />
                <Action glyph="refresh-cw" label="Reboot" onPress={phone.reboot} />
                {isDesk && <Action glyph="rotate-cw" label="Rotate" onPress={phone.rotate} />}
                <WipeAction />
            </div>
            <Check
                label="Double-size text"
                read={({ fontScale }) => fontScale > 1}
                onChange={(on) => phone.setFontScale(on ? 2 : 1)}
            />
            <Check
                label="TalkBack is on"
                read={({ screenReader }) => screenReader}
                onChange={phone.setScreenReader}
            />
        </Group>
    );
}
