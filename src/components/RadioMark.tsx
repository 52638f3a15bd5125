import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { RADIUS } from '@/theme';

/** The picture of a radio button. The row around it is the control. */
export function RadioMark({ on }: { on: boolean }) {
    const { accent, outline } = usePalette();
    return (
        <View style={[styles.ring, { borderColor: on ? accent : outline }]}>
            {on && <View style={[styles.dot, { backgroundColor: accent }]} />}
        </View>
    );
}

const styles = StyleSheet.create({
    ring: { width: 22, height: 22, padding: 3, borderWidth: 2, borderRadius: RADIUS.round },
    dot: { flex: 1, borderRadius: RADIUS.round },
});
