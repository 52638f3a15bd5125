import { memo } from 'react';
import { ACCESSES } from '@/types/access';
import { SETTINGS_PAGES } from '../apps/settingsPages';
import { useLayerFocus } from '../useLayerFocus';
import { usePhone, usePhoneValue } from '../usePhone';
import { ClockControls } from './ClockControls';
import { FaultControls } from './FaultControls';
import { Check, Group } from './fields';
import { HandsetControls } from './HandsetControls';
import { OutputControls } from './OutputControls';
import { SoundControls } from './SoundControls';

function AccessControls() {
    const phone = usePhone();
    return (
        <Group title="What Android allows">
            {ACCESSES.map((access) => (
                <Check
                    key={access}
                    label={SETTINGS_PAGES[access].title}
                    read={({ grants }) => grants[access]}
                    onChange={(granted) => phone.setAccess(access, granted)}
                />
            ))}
        </Group>
    );
}

function Vitals() {
    const vitals = usePhoneValue(({ state, process }) => ({
        Process: process ? 'alive' : 'dead',
        Service: state.serviceRunning ? 'up' : 'down',
        Writes: state.counts.volumeWrites,
        'Last crash': state.crashes.at(-1) ?? 'none',
    }));
    return (
        <dl className="vitals">
            {Object.entries(vitals).map(([name, value]) => (
                <div key={name}>
                    <dt className="muted">{name}</dt>
                    <dd>{value}</dd>
                </div>
            ))}
        </dl>
    );
}

export const ControlPanel = memo(() => (
    <>
        <div className="intro">
            <h2>Simulator</h2>
            <p className="muted">
                The real app runs on this model of Android. Give it access and switch it on, then
                press the round key and launch the music app. The status bar opens the shade.
            </p>
            <Vitals />
        </div>
        <div className="groups">
            <SoundControls />
            <ClockControls />
            <AccessControls />
            <HandsetControls />
            <OutputControls />
            <FaultControls />
        </div>
    </>
));

/** At phone width it opens over the screen, from the navigation bar. */
export function FoldedControlPanel({ onClose }: { onClose: () => void }) {
    return (
        <div
            className="view system controls"
            role="region"
            aria-label="Simulator"
            {...useLayerFocus(onClose)}
        >
            <ControlPanel />
        </div>
    );
}
