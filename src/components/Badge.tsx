import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { RADIUS, SPACE, TYPE } from '@/theme';
import { AppText, type Tone } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
    label: string;
    icon?: IconName;
    tone?: Tone;
}

export function Badge({ label, icon, tone }: BadgeProps) {
    const { well, hairline } = usePalette();
    return (
        <View style={[styles.badge, { backgroundColor: well, borderColor: hairline }]}>
            {icon && <Icon name={icon} size={TYPE.badge.fontSize} tone={tone} />}
            <AppText variant="badge" tone={tone} style={styles.label}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.xs,
        maxWidth: '100%',
        paddingVertical: 2,
        paddingHorizontal: SPACE.sm,
        borderRadius: RADIUS.badge,
        borderWidth: 1,
    },
    label: { flexShrink: 1 },
});
