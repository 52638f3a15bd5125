import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useEdgeSwipe } from '@/hooks/overlay/useEdgeSwipe';
import { useOverlayState } from '@/hooks/overlay/useOverlayState';
import { usePalette } from '@/hooks/usePalette';
import { DURATION_MS, RADIUS } from '@/theme';
import type { Side } from '@/utils/screenArea';

const RESTING_OPACITY = 0.25;

/** A faint line shows where the strip lies, and firms up during a swipe. */
export function EdgeStrip({ side }: { side: Side }) {
    const gesture = useEdgeSwipe({ side });
    const backgroundColor = usePalette().outline;
    const swiped = useOverlayState(({ swipedSide }) => swipedSide === side);
    const fade = useAnimatedStyle(() => ({
        opacity: withTiming(swiped ? 1 : RESTING_OPACITY, { duration: DURATION_MS.quick }),
    }));
    return (
        <GestureHandlerRootView>
            <GestureDetector gesture={gesture}>
                <View aria-hidden collapsable={false} style={[styles.strip, styles[side]]}>
                    <Animated.View style={[styles.line, { backgroundColor }, fade]} />
                </View>
            </GestureDetector>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    strip: { flex: 1, paddingHorizontal: 1 },
    left: { alignItems: 'flex-start' },
    right: { alignItems: 'flex-end' },
    line: { flex: 1, width: 3, borderRadius: RADIUS.round },
});
