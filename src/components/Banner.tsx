import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { RADIUS, SPACE } from '@/theme';
import { AppText, type Tone } from './AppText';
import { Icon, type IconName } from './Icon';

/** With less room than this for the message, the buttons move below it. */
const MESSAGE_MIN_WIDTH = 150;

interface BannerProps {
    icon: IconName;
    title: string;
    text?: string;
    tone?: Tone;
    /** Compact buttons. */
    children?: ReactNode;
}

export function Banner({ icon, title, text, tone = 'caution', children }: BannerProps) {
    const flexBasis = MESSAGE_MIN_WIDTH * useWindowDimensions().fontScale;
    return (
        <View style={[styles.banner, { borderColor: usePalette().hairline }]}>
            <View style={[styles.message, { flexBasis }]}>
                <Icon name={icon} tone={tone} />
                <View accessible style={styles.texts}>
                    <AppText variant="label">{title}</AppText>
                    {!!text && (
                        <AppText variant="caption" tone="muted">
                            {text}
                        </AppText>
                    )}
                </View>
            </View>
            {children && <View style={styles.actions}>{children}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        columnGap: SPACE.md,
        paddingVertical: SPACE.xs,
        paddingStart: SPACE.lg,
        paddingEnd: SPACE.md,
        borderRadius: RADIUS.card,
        borderWidth: 1,
    },
    message: {
        flexGrow: 1,
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.md,
        paddingVertical: SPACE.sm,
    },
    texts: { flex: 1 },
    actions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: SPACE.sm },
});
