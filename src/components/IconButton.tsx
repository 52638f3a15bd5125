import { StyleSheet } from 'react-native';
import { RADIUS } from '@/theme';
import type { Tone } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconWell } from './IconWell';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
    icon: IconName;
    label: string;
    variant?: 'plain' | 'well' | 'solid';
    tone?: Tone;
    /** Of a plain button's icon. */
    size?: number;
}

export function IconButton({
    icon,
    label,
    variant = 'plain',
    tone,
    size,
    style,
    ...rest
}: IconButtonProps) {
    return (
        <Touchable {...rest} aria-label={label} style={[styles.target, style]}>
            {variant === 'plain' ? (
                <Icon name={icon} tone={tone} size={size} />
            ) : (
                <IconWell icon={icon} tone={tone} inverted={variant === 'solid'} />
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.well },
});
