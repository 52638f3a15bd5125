import { memo } from 'react';
import { CAUSE_ICONS } from '@/components/causeTexts';
import type { IconName } from '@/components/Icon';
import { STREAM_ICONS } from '@/components/streamIcons';
import { OBSTACLE_TEXTS, STREAM_NAMES } from '@/config/messages';
import { useRuntime, useSelect } from '@/hooks/useRuntime';
import type { Stream } from '@/types/audio';
import type { Levels, StreamLevel } from '@/types/levels';
import { LevelRow } from './LevelRow';
import { RowToggle } from './RowToggle';

const MUTED_ICONS: Partial<Record<Stream, IconName>> = { media: 'volume-x', ring: 'bell-off' };
const RINGER_WORDS = { normal: undefined, vibrate: 'Vibrate', silent: 'Silent' };

function statusOf(stream: Stream, { streams, ringerMode }: Levels) {
    if (stream === 'ring') {
        return RINGER_WORDS[ringerMode];
    }
    return stream === 'media' && streams.media.muted ? 'Muted' : undefined;
}

/** Android lets neither an alarm nor a call go silent. */
function toggleName(stream: Stream, { muted, min }: StreamLevel) {
    if (min > 0) {
        return muted ? `Restore ${stream}` : `Set ${stream} to lowest`;
    }
    return muted ? `Unmute ${stream}` : `Mute ${stream}`;
}

function StreamRowView({ stream }: { stream: Stream }) {
    const { volume } = useRuntime();
    const level = useSelect('levels', ({ streams }) => streams[stream]);
    const status = useSelect('levels', (levels) => statusOf(stream, levels));
    const fixed = useSelect('levels', ({ fixedVolume }) => fixedVolume);
    const { pct, muted, cause, obstacle } = level;
    return (
        <LevelRow
            title={STREAM_NAMES[stream]}
            name={`${STREAM_NAMES[stream]} volume`}
            status={status}
            mark={cause && cause.kind !== 'mute' ? CAUSE_ICONS[cause.kind] : undefined}
            lead={
                <RowToggle
                    icon={(muted && MUTED_ICONS[stream]) || STREAM_ICONS[stream]}
                    label={toggleName(stream, level)}
                    on={muted}
                    disabled={fixed}
                    onPress={() => volume.toggleMute(stream)}
                />
            }
            value={Math.round(pct)}
            disabled={fixed}
            note={obstacle && !fixed ? OBSTACLE_TEXTS[obstacle] : null}
            mendedBy={obstacle === 'dnd' ? 'dnd' : undefined}
            onChange={(to) => volume.set(stream, to)}
            onStep={(direction) => volume.nudge(stream, direction)}
        />
    );
}

export const StreamRow = memo(StreamRowView);
