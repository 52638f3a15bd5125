import { formatPct } from '@/components/Slider';
import { STREAM_ICONS } from '@/components/streamIcons';
import { SwitchRow } from '@/components/SwitchRow';
import { STREAM_NAMES } from '@/config/messages';
import { usePreference, useRuntime, useSelect } from '@/hooks/useRuntime';
import type { Stream } from '@/types/audio';

export function LockRow({ stream }: { stream: Stream }) {
    const { guard } = useRuntime();
    const locked = useSelect('settings', ({ lockedStreams }) => lockedStreams.includes(stream));
    const held = usePreference('serviceEnabled') && locked;
    const level = useSelect('levels', ({ streams }) => formatPct(streams[stream].pct));
    return (
        <SwitchRow
            label={`Lock ${STREAM_NAMES[stream].toLowerCase()}`}
            description={held ? `Held at ${level}` : `Now ${level}`}
            icon={STREAM_ICONS[stream]}
            inverted={held}
            value={locked}
            onChange={(on) => guard.setLocked(stream, on)}
        />
    );
}
