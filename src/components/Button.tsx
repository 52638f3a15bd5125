import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { ICON, RADIUS, SIZE, SPACE } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const COMPACT_HEIGHT = 36;
const TONES = { solid: 'onAccent', outlined: 'text', quiet: 'muted', danger: 'danger' } as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
    label: string;
    variant?: keyof typeof TONES;
    icon?: IconName;
    /** Drawn smaller, for rows and banners. The target stays full size. */
    compact?: boolean;
}

export function Button({ label, variant = 'solid', icon, compact, style, ...rest }: ButtonProps) {
    const palette = usePalette();
    const tone = TONES[variant];
    const face = {
        solid: { backgroundColor: palette.accent },
        outlined: [styles.outlined, { borderColor: palette.outline }],
        quiet: null,
        danger: [styles.outlined, { borderColor: palette.danger }],
    }[variant];
    return (
        <Touchable {...rest} style={[styles.target, compact && styles.compactTarget, style]}>
            <View style={[styles.face, compact ? styles.compact : styles.regular, face]}>
                {icon && <Icon name={icon} size={ICON.inline} tone={tone} />}
                <AppText
                    variant={compact ? 'chip' : 'button'}
                    tone={tone}
                    centered
                    style={styles.label}
                >
                    {label}
                </AppText>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: { justifyContent: 'center', borderRadius: RADIUS.card },
    // Keeps the space around the face when large text has outgrown the target.
    compactTarget: { paddingVertical: (SIZE.target - COMPACT_HEIGHT) / 2 },
    face: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACE.sm,
        paddingVertical: SPACE.xs,
        paddingHorizontal: SPACE.lg,
    },
    regular: { minWidth: 120, minHeight: SIZE.button, borderRadius: RADIUS.card },
    compact: { minHeight: COMPACT_HEIGHT, borderRadius: RADIUS.well },
    outlined: { borderWidth: 1.5 },
    label: { flexShrink: 1 },
});
