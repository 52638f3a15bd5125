import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { usePalette } from '@/hooks/usePalette';
import { useRuntime, useSelect } from '@/hooks/useRuntime';
import { RADIUS, SPACE } from '@/theme';
import { formatMinute } from '@/utils/wallTime';

const MIN_WIDTH = 120;

interface TimeButtonProps {
    label: string;
    minute: number;
    nextDay?: boolean;
    invalid: boolean;
    onChange: (minute: number) => void;
}

/** A time of day that opens the phone's own picker. */
export function TimeButton({ label, minute, nextDay = false, invalid, onChange }: TimeButtonProps) {
    const { timePicker } = useRuntime().device;
    const time = useSelect('agenda', ({ is24Hour }) => formatMinute(minute, is24Hour));
    const borderColor = usePalette()[invalid ? 'danger' : 'outline'];
    const flexBasis = MIN_WIDTH * useWindowDimensions().fontScale;

    const handlePress = async () => {
        const picked = await timePicker.pick(minute);
        if (picked !== null) {
            onChange(picked);
        }
    };

    return (
        <Touchable
            aria-label={`${label} ${time}${nextDay ? ' next day' : ''}`}
            onPress={handlePress}
            style={[styles.button, { borderColor, flexBasis }]}
        >
            <AppText variant="caption" tone="muted">
                {label}
            </AppText>
            <View style={styles.value}>
                <AppText variant="heading">{time}</AppText>
                {nextDay && <AppText variant="badge">next day</AppText>}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        flexGrow: 1,
        flexShrink: 1,
        gap: 2,
        padding: SPACE.md,
        borderRadius: RADIUS.well,
        borderWidth: 1,
    },
    value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
});
