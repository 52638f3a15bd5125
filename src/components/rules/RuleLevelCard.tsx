import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Note } from '@/components/Note';
import { formatPct, Slider } from '@/components/Slider';
import { SliderValue } from '@/components/SliderValue';
import { STREAM_ICONS } from '@/components/streamIcons';
import { LEVEL_KEY_STEP } from '@/config/editors';
import { STREAM_NAMES } from '@/config/messages';
import type { RuleFields } from '@/services/ruleDraft';
import { SPACE } from '@/theme';
import type { RuleStream } from '@/types/records';

const FIRST_PCT = 50;
/** Room for "100%". */
const VALUE_WIDTH = 48;

interface RuleLevelCardProps {
    control: Control<RuleFields>;
    stream: RuleStream;
    note?: string;
}

/** A level that can be left unchanged. Moving the slider is enough to set it. */
export function RuleLevelCard({ control, stream, note }: RuleLevelCardProps) {
    const { field } = useController({ control, name: stream, rules: { deps: 'media' } });
    const [restingPct, setRestingPct] = useState(FIRST_PCT);
    const pct = field.value ?? restingPct;
    const unchanged = field.value === null;
    const name = STREAM_NAMES[stream];

    const handleToggle = () => {
        setRestingPct(pct);
        field.onChange(unchanged ? pct : null);
    };

    return (
        <Card style={[styles.card, !!note && styles.noted]}>
            <View style={styles.heading}>
                <View aria-hidden style={styles.name}>
                    <Icon name={STREAM_ICONS[stream]} />
                    <AppText variant="row">{name}</AppText>
                </View>
                <Chip
                    role="checkbox"
                    label="Unchanged"
                    icon={unchanged ? 'check-square' : 'square'}
                    aria-label={`${name} unchanged`}
                    selected={unchanged}
                    onPress={handleToggle}
                />
            </View>
            <View style={styles.level}>
                <SliderValue
                    text={unchanged ? '–' : formatPct(pct)}
                    tone={unchanged ? 'muted' : 'text'}
                    room={VALUE_WIDTH}
                />
                <Slider
                    label={name}
                    value={pct}
                    keyStep={LEVEL_KEY_STEP}
                    tone={unchanged ? 'outline' : 'accent'}
                    format={unchanged ? () => 'Unchanged' : formatPct}
                    onChange={field.onChange}
                    style={styles.slider}
                />
            </View>
            {!!note && <Note text={note} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
    noted: { paddingBottom: SPACE.lg },
    heading: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
    },
    name: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
    level: { flexDirection: 'row', alignItems: 'center' },
    slider: { flex: 1 },
});
