import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import {
    GestureDetector,
    GestureHandlerRootView,
    useCompetingGestures,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { keyProps } from '@/components/keyProps';
import { BUTTON_NAME } from '@/config/overlay';
import { useButtonDrag } from '@/hooks/overlay/useButtonDrag';
import { useButtonTap } from '@/hooks/overlay/useButtonTap';
import { usePreference, useRuntime, useSelect } from '@/hooks/useRuntime';
import { RADIUS, SPRING } from '@/theme';
import { ButtonFace } from './ButtonFace';

// It shrinks, because its window has no room for it to grow.
const PRESSED_SCALE = 0.88;
const READER_ACTIONS = [{ name: 'activate' }];

function SavedFace() {
    const size = usePreference('buttonSizeDp');
    const color = usePreference('buttonColor');
    const opacity = usePreference('buttonOpacity');
    const underPanel = useSelect('panel', ({ open }) => open);
    return <ButtonFace size={size} color={color} opacity={underPanel ? 0 : opacity} />;
}

export function FloatingButton() {
    const { overlays, stores } = useRuntime();
    const target = useRef<View>(null);
    const openedByKey = useRef(false);
    const tap = useButtonTap();
    const drag = useButtonDrag({ enabled: !usePreference('easyTouch') });
    const gesture = useCompetingGestures(drag, tap.gesture);
    const { pressed } = tap;
    const press = useAnimatedStyle(() => ({
        transform: [{ scale: withSpring(pressed.get() ? PRESSED_SCALE : 1, SPRING.held) }],
    }));

    useEffect(
        () =>
            stores.panel.subscribe(({ open }) => {
                if (!open && openedByKey.current) {
                    openedByKey.current = false;
                    target.current?.focus();
                }
            }),
        [stores],
    );

    const handleKey = () => {
        openedByKey.current = true;
        overlays.openPanel();
    };

    return (
        <GestureHandlerRootView>
            <View
                ref={target}
                accessible
                role="button"
                aria-label={BUTTON_NAME}
                tabIndex={0}
                accessibilityActions={READER_ACTIONS}
                onAccessibilityAction={overlays.openPanel}
                {...keyProps({ Enter: handleKey, ' ': handleKey, Escape: overlays.closePanel })}
                style={styles.target}
            >
                <GestureDetector gesture={gesture}>
                    <View collapsable={false}>
                        <Animated.View style={press}>
                            <SavedFace />
                        </Animated.View>
                    </View>
                </GestureDetector>
            </View>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    target: { flex: 1, borderRadius: RADIUS.round, outlineOffset: -2 },
});
