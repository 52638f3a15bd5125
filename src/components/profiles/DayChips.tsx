import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { SIZE, SPACE } from '@/theme';
import { hasWeekday, weekdayBit, WEEKDAYS } from '@/utils/wallTime';

const SATURDAY = 5;
const LABEL_WIDTH = 40;

interface DayChipsProps {
    days: number;
    onChange: (days: number) => void;
}

export function DayChips({ days, onChange }: DayChipsProps) {
    const width = Math.max(SIZE.target, LABEL_WIDTH * useWindowDimensions().fontScale);
    const chips = WEEKDAYS.map((name, weekday) => {
        const chosen = hasWeekday(days, weekday);
        return (
            <Chip
                key={name}
                round
                role="checkbox"
                label={name.slice(0, 3)}
                aria-label={name}
                selected={chosen}
                onPress={() => onChange(days + (chosen ? -1 : 1) * weekdayBit(weekday))}
                style={{ width }}
            />
        );
    });
    // Where seven do not fit, the weekend moves to the next line as one.
    return (
        <View role="group" aria-label="Days" style={styles.week}>
            {chips.slice(0, SATURDAY)}
            <View style={styles.weekend}>{chips.slice(SATURDAY)}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    week: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        marginHorizontal: -SPACE.sm,
    },
    weekend: { flexDirection: 'row' },
});
