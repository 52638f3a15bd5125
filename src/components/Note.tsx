import { StyleSheet, View } from 'react-native';
import { ICON, SPACE } from '@/theme';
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
    const announced =
        tone === 'danger' &&
        ({ role: 'alert', 'aria-live': 'polite', collapsable: false } as const);
    return (
        <View {...announced} style={styles.note}>
            <View style={styles.icon}>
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
    icon: { paddingTop: 1 },
    text: { flex: 1 },
});
