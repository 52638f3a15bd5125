import { Icon } from '@/components/Icon';
import { formatPct } from '@/components/Slider';
import { BOOST_UNSUPPORTED_TEXT } from '@/config/messages';
import { PANEL_STEP_PCT } from '@/config/overlay';
import { useRuntime, useSelect } from '@/hooks/useRuntime';
import { LevelRow } from './LevelRow';

const BLOCKED_TEXTS = {
    call: 'Boost is off during a call.',
    limit: 'Your headphone limit keeps boost off.',
};

const formatGain = (pct: number) => (pct > 0 ? '+' : '') + formatPct(pct);

export function BoostRow() {
    const { boost } = useRuntime();
    const { pct, unsupported, blockedBy } = useSelect('boost', (live) => live);
    const refusal = unsupported ? BOOST_UNSUPPORTED_TEXT : null;
    return (
        <LevelRow
            title="Boost"
            lead={<Icon name="zap" tone={pct > 0 ? 'boost' : 'text'} />}
            value={pct}
            format={formatGain}
            boosted
            disabled={blockedBy !== null}
            note={blockedBy ? BLOCKED_TEXTS[blockedBy] : refusal}
            onChange={boost.set}
            onStep={(direction) => boost.set(pct + direction * PANEL_STEP_PCT)}
        />
    );
}
