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
    const { device, reportCrash } = useRuntime();
    const time = useSelect('agenda', ({ is24Hour }) => formatMinute(minute, is24Hour));
    const borderColor = usePalette()[invalid ? 'danger' : 'outline'];
    const flexBasis = MIN_WIDTH * useWindowDimensions().fontScale;

    const handlePress = () =>
        device.timePicker.pick(minute).then(
            (picked) => picked !== null && onChange(picked),
            (error) => reportCrash(error, 'time picker'),
        );

    return (
        <Touchable
            aria-label={`${label} ${time}${nextDay ? ' next day' : ''}`}
            onPress={handlePress}
            style={[styles.button, { borderColor, flexBasis }]}
        >
            <View style={styles.caption}>
                <AppText variant="caption" tone="muted">
                    {label}
                </AppText>
                {nextDay && <AppText variant="badge">next day</AppText>}
            </View>
            <AppText variant="heading">{time}</AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        flexGrow: 1,
        flexShrink: 1,
        justifyContent: 'space-between',
        gap: 2,
        padding: SPACE.md,
        borderRadius: RADIUS.well,
        borderWidth: 1,
    },
    caption: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: SPACE.sm,
    },
});
