import { usePhone } from '../usePhone';
import { Action, Check, Choice, Group } from './fields';

const SAFE_STEP = 10;

export function FaultControls() {
    const phone = usePhone();
    return (
        <Group title="Things that go wrong">
            <Choice
                label="Jammed rocker"
                options={{ free: 'No', up: 'Held at +', down: 'Held at −' }}
                read={({ stuckKey }) => stuckKey?.key ?? 'free'}
                onChange={(key) => phone.setStuckKey(key === 'free' ? null : key)}
            />
            <Check
                label="Writes are dropped"
                read={({ sound }) => sound.ignoreWrites}
                onChange={phone.setIgnoreWrites}
            />
            <Check
                label="Levels are fixed"
                read={({ sound }) => sound.fixedVolume}
                onChange={phone.setFixedVolume}
            />
            <Check
                label={`Headsets stop at step ${SAFE_STEP}`}
                read={({ sound }) => sound.safeStep !== null}
                onChange={(on) => phone.setSafeStep(on ? SAFE_STEP : null)}
            />
            <Check
                label="Audio effects are refused"
                read={({ sound }) => !sound.boostSupported}
                onChange={(on) => phone.setBoostSupported(!on)}
            />
            <Check
                label="Power use is restricted"
                read={({ batteryRestricted }) => batteryRestricted}
                onChange={phone.setBatteryRestricted}
            />
            <Check
                label="No network"
                read={({ online }) => !online}
                onChange={(on) => phone.setOnline(!on)}
            />
            <Choice
                label="An ad request"
                options={{ ok: 'Succeeds', slow: 'Hangs', refused: 'Is refused' }}
                read={({ ad }) => ad}
                onChange={phone.setAd}
            />
            <div className="actions">
                <Action glyph="zap-off" label="Lose the effect" onPress={phone.loseBoost} />
                <Action
                    glyph="type"
                    label="Keyboard event"
                    onPress={() => phone.openSystemWindow('keyboard')}
                />
            </div>
        </Group>
    );
}
