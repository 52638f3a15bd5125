import { StyleSheet, View } from 'react-native';
import { ButtonFace } from '@/components/overlay/ButtonFace';
import { useSelect } from '@/hooks/useRuntime';
import { APP_PALETTES, RADIUS, SPACE } from '@/theme';
import { PreviewStage } from './PreviewStage';
import type { Draft } from './SettingSlider';
import { formatDp } from './settingTexts';

const TEXT_LINES = ['55%', '100%', '85%', '100%', '40%'] as const;

/** The button at its true size, over a light app and a dark one. */
export function ButtonPreview({ draft }: { draft: Draft }) {
    const saved = useSelect('settings', (settings) => settings);
    const {
        buttonSizeDp: size,
        buttonOpacity: opacity,
        buttonColor: color,
    } = { ...saved, ...draft };
    return (
        <PreviewStage label={`${formatDp(size)}, ${opacity}%, ${color}`}>
            {Object.values(APP_PALETTES).map(({ page, hairline }) => (
                <View key={page} style={[styles.app, { backgroundColor: page }]}>
                    <View style={[StyleSheet.absoluteFill, styles.lines]}>
                        {TEXT_LINES.map((width, index) => (
                            <View
                                key={index}
                                style={[styles.line, { width, backgroundColor: hairline }]}
                            />
                        ))}
                    </View>
                    <ButtonFace size={size} color={color} opacity={opacity} />
                </View>
            ))}
        </PreviewStage>
    );
}

const styles = StyleSheet.create({
    app: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    lines: { justifyContent: 'space-between', padding: SPACE.gutter },
    line: { height: 8, borderRadius: RADIUS.round },
});
