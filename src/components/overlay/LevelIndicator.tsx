import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { formatPct } from '@/components/Slider';
import { useOverlayState } from '@/hooks/overlay/useOverlayState';
import { PaletteContext } from '@/hooks/usePalette';
import { useSelect } from '@/hooks/useRuntime';
import { DURATION_MS, PANEL_PALETTES, RADIUS, SPACE } from '@/theme';

const PALETTE = PANEL_PALETTES.dark;
// "100%" has to fit the window's fixed width.
const LARGEST_TEXT = 1.3;

function speakerIcon(pct: number): IconName {
    if (pct === 0) {
        return 'volume-x';
    }
    return pct < 50 ? 'volume-1' : 'volume-2';
}

function Gauge() {
    const pct = useSelect('levels', ({ streams }) => streams.media.pct);
    const share = useSharedValue(pct / 100);
    useEffect(
        () => share.set(withTiming(pct / 100, { duration: DURATION_MS.quick })),
        [pct, share],
    );
    const fill = useAnimatedStyle(() => ({ transform: [{ scaleY: share.get() }] }));
    return (
        <View accessible role="status" aria-label={`Media ${formatPct(pct)}`} style={styles.pill}>
            <AppText variant="value" maxFontSizeMultiplier={LARGEST_TEXT}>
                {formatPct(pct)}
            </AppText>
            <View style={styles.track}>
                <Animated.View style={[styles.fill, fill]} />
            </View>
            <Icon name={speakerIcon(pct)} />
        </View>
    );
}

export function LevelIndicator() {
    const shown = useOverlayState(({ swipedSide }) => swipedSide !== null);
    return <PaletteContext value={PALETTE}>{shown && <Gauge />}</PaletteContext>;
}

const styles = StyleSheet.create({
    pill: {
        flex: 1,
        alignItems: 'center',
        gap: SPACE.md,
        paddingVertical: SPACE.lg,
        borderRadius: RADIUS.panel,
        borderWidth: 1,
        borderColor: PALETTE.hairline,
        backgroundColor: PALETTE.page,
    },
    track: {
        flex: 1,
        width: 6,
        overflow: 'hidden',
        borderRadius: RADIUS.round,
        backgroundColor: PALETTE.outline,
    },
    fill: { flex: 1, transformOrigin: 'bottom', backgroundColor: PALETTE.accent },
});
