import { SliderCard, type SliderCardProps } from '@/components/SliderCard';
import { RANGES } from '@/config/ranges';
import { usePreference, useRuntime } from '@/hooks/useRuntime';
import type { Settings } from '@/types/settings';

/** Values under the finger, not saved yet. */
export type Draft = Partial<Settings>;

interface SettingSliderProps extends Omit<
    SliderCardProps,
    'value' | 'min' | 'max' | 'onChange' | 'onCommit'
> {
    setting: Exclude<keyof typeof RANGES, 'headphoneLimitPct'>;
    onDraft?: (draft: Draft) => void;
}

/** Saves once, on release. */
export function SettingSlider({ setting, onDraft, ...card }: SettingSliderProps) {
    const { changeSettings } = useRuntime();
    const saved = usePreference(setting);
    return (
        <SliderCard
            {...card}
            {...RANGES[setting]}
            value={saved}
            onChange={(value) => onDraft?.({ [setting]: value })}
            onCommit={(value) => {
                changeSettings({ [setting]: value });
                onDraft?.({});
            }}
        />
    );
}
