import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { Note } from '@/components/Note';
import { SliderCard } from '@/components/SliderCard';
import { STREAM_ICONS } from '@/components/streamIcons';
import { OBSTACLE_TEXTS, STREAM_NAMES } from '@/config/messages';
import { LEVEL_KEY_STEP, LINKED_RING_TEXT } from '@/config/editors';
import { useSelect } from '@/hooks/useRuntime';
import type { ProfileDraft } from '@/services/profileDraft';
import type { Stream } from '@/types/audio';
import { RingerModeField } from './RingerModeField';

const FAINT_ALARM_PCT = 30;

interface ProfileLevelCardProps {
    control: Control<ProfileDraft>;
    stream: Stream;
}

export function ProfileLevelCard({ control, stream }: ProfileLevelCardProps) {
    const { field } = useController({ control, name: stream });
    const ringerOff = useWatch({ control, name: 'ring' }) === 0;
    const ringLinked = useSelect('ledger', (ledger) => ledger.ringLinked);

    let extra: ReactNode = null;
    if (stream === 'ring' && ringerOff) {
        extra = <RingerModeField control={control} />;
    } else if (stream === 'notification' && ringLinked) {
        extra = <Note text={LINKED_RING_TEXT} />;
    } else if (stream === 'notification' && ringerOff && field.value > 0) {
        extra = <Note text={OBSTACLE_TEXTS.ringerOff} />;
    } else if (stream === 'alarm' && field.value < FAINT_ALARM_PCT) {
        extra = <Note tone="caution" text="An alarm this faint may not wake you." />;
    }

    return (
        <SliderCard
            icon={STREAM_ICONS[stream]}
            label={STREAM_NAMES[stream]}
            value={field.value}
            keyStep={LEVEL_KEY_STEP}
            onCommit={field.onChange}
        >
            {extra}
        </SliderCard>
    );
}
