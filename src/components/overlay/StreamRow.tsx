import { memo } from 'react';
import { CAUSE_ICONS } from '@/components/causeTexts';
import { OBSTACLE_TEXTS, STREAM_NAMES } from '@/config/messages';
import { useRuntime, useSelect } from '@/hooks/useRuntime';
import type { Stream } from '@/types/audio';
import type { Levels } from '@/types/levels';
import { toSteps } from '@/utils/steps';
import { LevelRow } from './LevelRow';
import { MuteToggle } from './MuteToggle';

const RINGER_WORDS = { normal: undefined, vibrate: 'Vibrate', silent: 'Silent' };

function statusOf(stream: Stream, { streams, ringerMode }: Levels) {
    if (stream === 'ring') {
        return RINGER_WORDS[ringerMode];
    }
    return stream === 'media' && streams.media.muted ? 'Muted' : undefined;
}

function StreamRowView({ stream }: { stream: Stream }) {
    const { volume, stores } = useRuntime();
    const level = useSelect('levels', ({ streams }) => streams[stream]);
    const status = useSelect('levels', (levels) => statusOf(stream, levels));
    const fixed = useSelect('levels', ({ fixedVolume }) => fixedVolume);
    const { pct, min, muted, cause, obstacle } = level;
    return (
        <LevelRow
            title={STREAM_NAMES[stream]}
            name={`${STREAM_NAMES[stream]} volume`}
            status={status}
            mark={cause && cause.kind !== 'mute' ? CAUSE_ICONS[cause.kind] : undefined}
            lead={
                <MuteToggle stream={stream} muted={muted} canSilence={min === 0} disabled={fixed} />
            }
            value={Math.round(pct)}
            disabled={fixed}
            note={obstacle && !fixed ? OBSTACLE_TEXTS[obstacle] : null}
            mendedBy={obstacle === 'dnd' ? 'dnd' : undefined}
            isPresentStep={(at) =>
                toSteps(at, level) === stores.levels.getState().streams[stream].steps
            }
            onChange={(to) => volume.set(stream, to)}
            onStep={(direction) => volume.nudge(stream, direction)}
        />
    );
}

export const StreamRow = memo(StreamRowView);
