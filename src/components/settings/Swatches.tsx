import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/Touchable';
import { usePalette } from '@/hooks/usePalette';
import { BUTTON_SWATCHES, RADIUS, SIZE } from '@/theme';

interface SwatchesProps {
    chosen: string;
    onChange: (color: string) => void;
}

export function Swatches({ chosen, onChange }: SwatchesProps) {
    const { accent, outline } = usePalette();
    return (
        <View role="radiogroup" aria-label="Swatches" style={styles.grid}>
            {BUTTON_SWATCHES.map(({ name, color }) => (
                <Touchable
                    key={name}
                    role="radio"
                    aria-label={name}
                    aria-checked={color === chosen}
                    onPress={() => onChange(color)}
                    style={styles.target}
                >
                    {color === chosen && <View style={[styles.ring, { borderColor: accent }]} />}
                    <View style={[styles.disc, { backgroundColor: color, borderColor: outline }]} />
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
    target: {
        flexBasis: '19%',
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.well,
    },
    ring: {
        position: 'absolute',
        width: SIZE.well,
        height: SIZE.well,
        borderRadius: RADIUS.round,
        borderWidth: 2,
    },
    disc: {
        width: 34,
        height: 34,
        borderRadius: RADIUS.round,
        borderWidth: StyleSheet.hairlineWidth,
    },
});
