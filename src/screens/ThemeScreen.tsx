import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { PanelPreview } from '@/components/overlay/PanelPreview';
import { RadioMark } from '@/components/RadioMark';
import { Screen } from '@/components/Screen';
import { ServiceBanner } from '@/components/ServiceBanner';
import { THEME_TEXTS } from '@/components/settings/settingTexts';
import { Touchable } from '@/components/Touchable';
import { useLandscape } from '@/hooks/useLandscape';
import { usePalette } from '@/hooks/usePalette';
import { usePreference, useRuntime } from '@/hooks/useRuntime';
import { RADIUS, SPACE } from '@/theme';
import { PANEL_THEMES, type PanelTheme } from '@/types/settings';

const PREVIEW_WIDTH = 124;
/** With less room than this, the texts move above the preview. */
const TEXTS_MIN_WIDTH = 104;

function ThemeOption({ theme }: { theme: PanelTheme }) {
    const { changeSettings } = useRuntime();
    const { accent } = usePalette();
    const landscape = useLandscape();
    const chosen = usePreference('theme') === theme;
    const flexBasis = TEXTS_MIN_WIDTH * useWindowDimensions().fontScale;
    const { label, hint } = THEME_TEXTS[theme];
    return (
        <Touchable
            role="radio"
            aria-label={label}
            aria-checked={chosen}
            accessibilityHint={hint}
            onPress={() => changeSettings({ theme })}
            style={[styles.target, landscape && styles.column]}
        >
            <Card flush style={[styles.card, chosen && { borderColor: accent }]}>
                <View style={styles.preview}>
                    <PanelPreview theme={theme} />
                </View>
                <View style={[styles.texts, { flexBasis }]}>
                    <View style={styles.name}>
                        <RadioMark on={chosen} />
                        <AppText variant="heading">{label}</AppText>
                    </View>
                    <AppText variant="detail" tone="muted">
                        {hint}
                    </AppText>
                </View>
            </Card>
        </Touchable>
    );
}

export default function ThemeScreen() {
    const landscape = useLandscape();
    return (
        <Screen title="Theme" subtitle="For the panel">
            <ServiceBanner />
            <View
                role="radiogroup"
                aria-label="Panel theme"
                style={[styles.options, landscape && styles.across]}
            >
                {PANEL_THEMES.map((theme) => (
                    <ThemeOption key={theme} theme={theme} />
                ))}
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    options: { gap: SPACE.md },
    across: { flexDirection: 'row' },
    column: { flex: 1 },
    target: { borderRadius: RADIUS.card },
    card: {
        flexDirection: 'row',
        flexGrow: 1,
        flexWrap: 'wrap-reverse',
        alignContent: 'flex-end',
        alignItems: 'center',
        gap: SPACE.lg,
        padding: SPACE.md,
        borderWidth: 2,
    },
    preview: { width: PREVIEW_WIDTH },
    texts: { flexGrow: 1, flexShrink: 1, gap: SPACE.sm },
    name: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
