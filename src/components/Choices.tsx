import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { RADIUS, SPACE } from '@/theme';
import { AppText } from './AppText';
import { selectionColors } from './selectionColors';
import { Touchable } from './Touchable';

const TILE_MIN_WIDTH = 72;

export interface Choice<Value> {
    value: Value;
    label: string;
    hint?: string;
}

interface ChoicesProps<Value> {
    label: string;
    options: readonly Choice<Value>[];
    value: Value;
    onChange: (value: Value) => void;
}

/** One of a few, as equal tiles. They stack when the text is too large for a row. */
export function Choices<Value>({ label, options, value, onChange }: ChoicesProps<Value>) {
    const palette = usePalette();
    const flexBasis = TILE_MIN_WIDTH * useWindowDimensions().fontScale;
    return (
        <View role="radiogroup" aria-label={label} style={styles.group}>
            {options.map((option) => {
                const chosen = option.value === value;
                const tone = chosen ? 'onAccent' : 'text';
                return (
                    <Touchable
                        key={option.label}
                        role="radio"
                        aria-label={option.label}
                        aria-checked={chosen}
                        accessibilityHint={option.hint}
                        onPress={() => onChange(option.value)}
                        style={[styles.tile, { flexBasis }, selectionColors(palette, chosen)]}
                    >
                        <AppText variant="label" tone={tone} centered>
                            {option.label}
                        </AppText>
                        {!!option.hint && (
                            <AppText variant="caption" tone={chosen ? tone : 'muted'} centered>
                                {option.hint}
                            </AppText>
                        )}
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
    tile: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACE.xs,
        paddingVertical: SPACE.md,
        paddingHorizontal: SPACE.xs,
        borderRadius: RADIUS.well,
        borderWidth: 1,
    },
});
