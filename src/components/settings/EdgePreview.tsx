import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { AppText } from '@/components/AppText';
import { useOverlayState } from '@/hooks/overlay/useOverlayState';
import { usePalette } from '@/hooks/usePalette';
import { useSelect } from '@/hooks/useRuntime';
import { SPACE } from '@/theme';
import type { Settings } from '@/types/settings';
import { stripFrame, stripSides } from '@/utils/edgeStrips';
import { PreviewStage } from './PreviewStage';
import type { Draft } from './SettingSlider';
import { EDGE_SIDE_TEXTS, formatDp } from './settingTexts';

// In the drawn screen's own dp, of which about seven make one here.
const BEZEL = 28;
const LINE = 12;

const FULL_CAPTION_MAX_SCALE = 1.3;

function PhoneMap({ settings }: { settings: Settings }) {
    const { page, outline, accent } = usePalette();
    const metrics = useOverlayState((state) => state.metrics);
    const { width, height } = metrics;
    const margin = BEZEL + LINE;
    return (
        <Svg
            width="100%"
            height="100%"
            viewBox={[-margin, -margin, width + 2 * margin, height + 2 * margin].join(' ')}
        >
            <Rect
                x={-BEZEL}
                y={-BEZEL}
                width={width + 2 * BEZEL}
                height={height + 2 * BEZEL}
                rx={3 * BEZEL}
                fill={page}
                stroke={outline}
                strokeWidth={LINE}
            />
            {stripSides(settings.edgeSide).map((side) => (
                <Rect
                    key={side}
                    {...stripFrame(side, settings, metrics)}
                    rx={LINE}
                    fill={accent}
                    stroke={accent}
                    strokeWidth={LINE}
                />
            ))}
        </Svg>
    );
}

/** A length of strip at its true width, with a mark for each step. */
function StripSample({ settings: { edgeWidthDp, edgeSensitivity } }: { settings: Settings }) {
    const x = edgeWidthDp / 2;
    const gap = 2;
    return (
        <View style={{ width: edgeWidthDp }}>
            <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
                <Line
                    x1={x}
                    x2={x}
                    y1={0}
                    y2="100%"
                    stroke={usePalette().accent}
                    strokeWidth={edgeWidthDp}
                    strokeDasharray={[100 / edgeSensitivity - gap, gap]}
                />
            </Svg>
        </View>
    );
}

export function EdgePreview({ draft }: { draft: Draft }) {
    const settings = { ...useSelect('settings', (saved) => saved), ...draft };
    const { edgeSide, edgeWidthDp, edgeHeightPct } = settings;
    const largeText = useWindowDimensions().fontScale > FULL_CAPTION_MAX_SCALE;
    return (
        <PreviewStage
            label={`${EDGE_SIDE_TEXTS[edgeSide].summary}, ${formatDp(edgeWidthDp)} wide, ${edgeHeightPct}% high`}
        >
            <View style={styles.map}>
                <View style={StyleSheet.absoluteFill}>
                    <PhoneMap settings={settings} />
                </View>
            </View>
            <View style={styles.sample}>
                <StripSample settings={settings} />
                <AppText variant="caption" tone="muted" style={styles.caption}>
                    {largeText ? 'Actual size' : 'Actual size. Each block is one step.'}
                </AppText>
            </View>
        </PreviewStage>
    );
}

const styles = StyleSheet.create({
    map: { flex: 2, margin: SPACE.md },
    sample: { flex: 3, flexDirection: 'row', gap: SPACE.md, margin: SPACE.md },
    caption: { flex: 1, alignSelf: 'center' },
});
