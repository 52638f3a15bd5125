import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
    Easing,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import { keyProps } from '@/components/keyProps';
import { BOUNCE_MS, PANEL } from '@/config/overlay';
import { usePanelPlace } from '@/hooks/overlay/usePanelPlace';
import { usePanelRuntime } from '@/hooks/overlay/usePanelRuntime';
import { useFleeting } from '@/hooks/useFleeting';
import { RuntimeContext, usePreference, useSelect } from '@/hooks/useRuntime';
import { DURATION_MS, PANEL_PALETTES, RADIUS } from '@/theme';
import type { Frame } from '@/types/overlay';
import { PanelCard } from './PanelCard';

const ENTRANCE = { duration: DURATION_MS.quick, easing: Easing.out(Easing.cubic) };

/** Lies where the button was for a moment, or a double tap would land on a slider's loud end. */
function BounceGuard({ frame: { x, y, width, height } }: { frame: Frame }) {
    const [up] = useFleeting(BOUNCE_MS, true);
    const place = { left: x, top: y, width, height };
    return up && <View collapsable={false} style={[styles.floating, place]} />;
}

export function Panel() {
    const runtime = usePanelRuntime();
    const { closePanel, keepPanelOpen } = runtime.overlays;
    const open = useSelect('panel', (panel) => panel.open);
    const theme = usePreference('theme');
    const [contentHeight, setContentHeight] = useState(0);
    const { box, side, twoColumns, button } = usePanelPlace(contentHeight);

    // The card is whole in the first frame. Only its last few dp ease in.
    const entered = useSharedValue(0);
    useEffect(() => entered.set(open ? withTiming(1, ENTRANCE) : 0), [entered, open]);
    const offset = side === 'left' ? -PANEL.margin : PANEL.margin;
    const slide = useAnimatedStyle(() => ({
        transform: [{ translateX: (1 - entered.get()) * offset }],
    }));
    // A shadow and no scrim, so that brightness can be judged by the app behind.
    const shadow = { boxShadow: `0 8px 32px -4px ${PANEL_PALETTES[theme].scrim}` };
    const keys = { ...keyProps({ Escape: closePanel }), onKeyDownCapture: keepPanelOpen };

    return (
        <View collapsable={false} style={[styles.window, !open && styles.closed]}>
            <Pressable aria-hidden tabIndex={-1} onPress={closePanel} style={styles.window} />
            <Animated.View
                role="dialog"
                aria-label="Volume panel"
                {...keys}
                style={[styles.floating, styles.card, shadow, box, slide]}
            >
                <RuntimeContext value={runtime}>
                    <PanelCard
                        theme={theme}
                        streamsOn={twoColumns ? side : undefined}
                        withNotices
                        onContentHeight={setContentHeight}
                    />
                </RuntimeContext>
            </Animated.View>
            {open && <BounceGuard frame={button} />}
        </View>
    );
}

const styles = StyleSheet.create({
    window: { flex: 1 },
    // Android may reveal the window a frame before the rows have caught up.
    closed: { opacity: 0 },
    card: { borderRadius: RADIUS.panel },
    floating: { position: 'absolute' },
});
