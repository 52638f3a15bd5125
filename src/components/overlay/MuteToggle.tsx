import { memo } from 'react';
import type { IconName } from '@/components/Icon';
import { STREAM_ICONS } from '@/components/streamIcons';
import { useRuntime } from '@/hooks/useRuntime';
import type { Stream } from '@/types/audio';
import { RowToggle } from './RowToggle';

const MUTED_ICONS: Partial<Record<Stream, IconName>> = { media: 'volume-x', ring: 'bell-off' };

interface MuteToggleProps {
    stream: Stream;
    muted: boolean;
    /** Android lets neither an alarm nor a call go silent. */
    canSilence: boolean;
    disabled: boolean;
}

function MuteToggleView({ stream, muted, canSilence, disabled }: MuteToggleProps) {
    const { volume } = useRuntime();
    const [down, back] = canSilence
        ? [`Mute ${stream}`, `Unmute ${stream}`]
        : [`Set ${stream} to lowest`, `Restore ${stream}`];
    return (
        <RowToggle
            icon={(muted && MUTED_ICONS[stream]) || STREAM_ICONS[stream]}
            label={muted ? back : down}
            on={muted}
            disabled={disabled}
            onPress={() => volume.toggleMute(stream)}
        />
    );
}

export const MuteToggle = memo(MuteToggleView);
