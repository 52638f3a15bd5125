import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ICON, SPACE, TYPE } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const ICONS = { muted: 'info', caution: 'alert-triangle', danger: 'alert-circle' } as const;

interface NoteProps {
    text: string;
    /** `danger` is an error, and is announced. */
    tone?: keyof typeof ICONS;
    icon?: IconName;
}

export function Note({ text, tone = 'muted', icon = ICONS[tone] }: NoteProps) {
    const firstLine = TYPE.detail.lineHeight * useWindowDimensions().fontScale;
    const announced =
        tone === 'danger' &&
        ({ role: 'alert', 'aria-live': 'polite', collapsable: false } as const);
    return (
        <View {...announced} style={styles.note}>
            <View style={[styles.icon, { height: firstLine }]}>
                <Icon name={icon} size={ICON.inline} tone={tone} />
            </View>
            <AppText variant="detail" tone={tone} style={styles.text}>
                {text}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    note: { flexDirection: 'row', gap: SPACE.sm },
    icon: { justifyContent: 'center' },
    text: { flex: 1 },
});
