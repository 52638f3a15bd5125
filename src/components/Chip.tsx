import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { ICON, RADIUS, SPACE } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { selectionColors } from './selectionColors';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'role' | 'onLongPress'> {
    label: string;
    role?: 'button' | 'radio' | 'checkbox';
    selected?: boolean;
    icon?: IconName;
    /** A disc, for a label of a few letters. */
    round?: boolean;
    onLongPress?: () => void;
    /** What a screen reader calls the long press. */
    longPressLabel?: string;
}

export function Chip({
    label,
    role = 'button',
    selected,
    icon,
    round,
    onLongPress,
    longPressLabel,
    style,
    ...rest
}: ChipProps) {
    const colors = selectionColors(usePalette(), !!selected);
    const tone = selected ? 'onAccent' : 'text';
    const state =
        role === 'button'
            ? { 'aria-pressed': selected, accessibilityState: { selected } }
            : { 'aria-checked': !!selected };
    const longPress = onLongPress && {
        onLongPress,
        accessibilityActions: [{ name: 'longpress', label: longPressLabel }],
        onAccessibilityAction: onLongPress,
    };
    return (
        <Touchable role={role} {...state} {...longPress} {...rest} style={[styles.target, style]}>
            <View style={[styles.face, round && styles.round, colors]}>
                {icon && <Icon name={icon} size={ICON.inline} tone={tone} />}
                <AppText variant="chip" tone={tone} numberOfLines={1} style={styles.label}>
                    {label}
                </AppText>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: { justifyContent: 'center', borderRadius: RADIUS.round },
    face: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACE.xs,
        minHeight: 40,
        paddingHorizontal: SPACE.lg,
        borderRadius: RADIUS.round,
        borderWidth: 1,
    },
    round: { marginHorizontal: SPACE.xs, paddingHorizontal: 0 },
    label: { flexShrink: 1 },
});
