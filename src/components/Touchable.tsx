import type { Ref } from 'react';
import {
    Pressable,
    StyleSheet,
    type GestureResponderEvent,
    type PressableProps,
    type StyleProp,
    type View,
    type ViewStyle,
} from 'react-native';
import { useTapShield } from '@/hooks/useTapShield';
import { OPACITY, SIZE } from '@/theme';
import { keyProps } from './keyProps';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
    ref?: Ref<View>;
    onPress?: () => void;
    style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a thumb-sized target, and pressed and disabled looks. */
export function Touchable({ role = 'button', disabled, onPress, style, ...rest }: TouchableProps) {
    const raiseShield = useTapShield();
    const handlePress = (tap: GestureResponderEvent) => {
        if (role === 'button') {
            raiseShield?.(tap);
        }
        onPress?.();
    };
    return (
        <Pressable
            // Pressable answers the space bar only as a button.
            {...(role !== 'button' && !disabled && keyProps({ ' ': onPress }))}
            {...rest}
            role={role}
            disabled={disabled}
            onPress={handlePress}
            style={({ pressed }) => [
                styles.target,
                style,
                pressed && styles.pressed,
                disabled && styles.disabled,
            ]}
        />
    );
}

const styles = StyleSheet.create({
    target: { minWidth: SIZE.target, minHeight: SIZE.target },
    pressed: { opacity: OPACITY.pressed },
    disabled: { opacity: OPACITY.disabled },
});
