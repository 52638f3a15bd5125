import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCramped } from '@/hooks/useCramped';
import { usePalette } from '@/hooks/usePalette';
import { RADIUS, SIZE, SPACE } from '@/theme';
import type { Notice } from '@/types/notices';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A notice, inverted so that it stands out from whatever is below. Its parent places it. */
export function Toast({ notice: { icon, text, action } }: { notice: Notice }) {
    const { accent, outline } = usePalette();
    const cramped = useCramped();
    const maxWidth = SIZE.dialog * useWindowDimensions().fontScale;
    return (
        <View
            role="status"
            aria-live="polite"
            collapsable={false}
            style={[
                styles.toast,
                cramped && styles.stacked,
                { maxWidth, backgroundColor: accent, borderColor: outline },
            ]}
        >
            {!cramped && <Icon name={icon} tone="onAccent" />}
            <AppText variant="label" tone="onAccent" style={styles.text}>
                {text}
            </AppText>
            {action && (
                <Touchable onPress={action.run} style={styles.action}>
                    <AppText variant="button" tone="onAccent" style={styles.actionLabel}>
                        {action.label}
                    </AppText>
                </Touchable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    toast: {
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.md,
        minHeight: SIZE.target,
        paddingHorizontal: SPACE.lg,
        borderRadius: RADIUS.card,
        borderWidth: 1,
    },
    stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
    text: { flexShrink: 1, flexGrow: 1, minWidth: 0, paddingVertical: SPACE.sm },
    action: { alignItems: 'center', justifyContent: 'center' },
    actionLabel: { textDecorationLine: 'underline' },
});
