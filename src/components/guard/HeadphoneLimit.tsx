import { useState } from 'react';
import { Card } from '@/components/Card';
import { Note } from '@/components/Note';
import { SliderCard } from '@/components/SliderCard';
import { SwitchRow } from '@/components/SwitchRow';
import { LEVEL_KEY_STEP } from '@/config/editors';
import { RANGES } from '@/config/ranges';
import { usePreference, useRuntime } from '@/hooks/useRuntime';

const FIRST_LIMIT_PCT = 60;

export function HeadphoneLimit() {
    const { changeSettings } = useRuntime();
    const limit = usePreference('headphoneLimitPct');
    const [lastLimit, setLastLimit] = useState(FIRST_LIMIT_PCT);

    const handleSwitch = (on: boolean) => {
        setLastLimit(limit ?? lastLimit);
        changeSettings({ headphoneLimitPct: on ? lastLimit : null });
    };

    return (
        <>
            <Card flush>
                <SwitchRow
                    label="Headphone limit"
                    description="Keeps media at or below a level, and boost off, on headphones."
                    value={limit !== null}
                    onChange={handleSwitch}
                />
            </Card>
            {limit !== null && (
                <SliderCard
                    {...RANGES.headphoneLimitPct}
                    icon="headphones"
                    label="Media limit"
                    value={limit}
                    keyStep={LEVEL_KEY_STEP}
                    onCommit={(headphoneLimitPct) => changeSettings({ headphoneLimitPct })}
                >
                    <Note text="Every wired or Bluetooth device counts as headphones, a car kit too." />
                </SliderCard>
            )}
        </>
    );
}
