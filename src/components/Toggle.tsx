import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { usePalette } from '@/hooks/usePalette';
import { DURATION_MS, RADIUS } from '@/theme';

const TRAVEL = 20;

/** The picture of a switch. The row around it is the control. */
export function Toggle({ on }: { on: boolean }) {
    const { accent, onAccent, outline, well } = usePalette();
    const slide = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(on ? TRAVEL : 0, { duration: DURATION_MS.quick }) }],
    }));
    const colors = { backgroundColor: on ? accent : well, borderColor: on ? accent : outline };
    return (
        <View style={[styles.track, colors]}>
            <Animated.View
                style={[styles.thumb, { backgroundColor: on ? onAccent : outline }, slide]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    track: { width: 50, padding: 3, borderWidth: 2, borderRadius: RADIUS.round },
    thumb: { width: 20, height: 20, borderRadius: RADIUS.round },
});
