import { memo } from 'react';
import { ACCESS_TEXTS } from '@/components/accessTexts';
import { formatPct } from '@/components/Slider';
import { PANEL_STEP_PCT } from '@/config/overlay';
import { usePreference, useRuntime, useSelect } from '@/hooks/useRuntime';
import { LevelRow } from './LevelRow';
import { RowToggle } from './RowToggle';

const NO_ACCESS_TEXT = `Brightness needs “${ACCESS_TEXTS.writeSettings.name}”.`;

const formatSigned = (level: number) => formatPct(level).replace('-', '−');

function AutoToggleView({ allowed }: { allowed: boolean }) {
    const { brightness } = useRuntime();
    const adaptive = useSelect('brightness', (reading) => reading.adaptive);
    return (
        <RowToggle
            icon="sun"
            word="Auto"
            label="Auto brightness"
            on={adaptive}
            disabled={!allowed}
            onPress={() => brightness.setAdaptive(!adaptive)}
        />
    );
}

const AutoToggle = memo(AutoToggleView);

export function BrightnessRow() {
    const { brightness } = useRuntime();
    const pct = useSelect('brightness', (reading) => reading.pct);
    const allowed = useSelect('access', ({ writeSettings }) => writeSettings);
    const level = Math.round(pct) - usePreference('dimPct');
    const floor = usePreference('dimFloorPct');
    return (
        <LevelRow
            title="Brightness"
            status={level < 0 ? 'Dimmed' : undefined}
            lead={<AutoToggle allowed={allowed} />}
            value={level}
            min={-floor}
            format={formatSigned}
            disabled={!allowed}
            note={allowed ? null : NO_ACCESS_TEXT}
            mendedBy="writeSettings"
            onChange={brightness.set}
            onStep={(direction) => brightness.set(level + direction * PANEL_STEP_PCT)}
        />
    );
}
