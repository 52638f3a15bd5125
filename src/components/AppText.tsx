import { StyleSheet, Text, type TextProps } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { TYPE, type TypeVariant } from '@/theme';

export type Tone = 'text' | 'muted' | 'onAccent' | 'danger' | 'granted' | 'caution' | 'boost';

interface AppTextProps extends TextProps {
    variant?: TypeVariant;
    tone?: Tone;
    centered?: boolean;
}

export function AppText({
    variant = 'body',
    tone = 'text',
    centered,
    style,
    ...rest
}: AppTextProps) {
    const color = usePalette()[tone];
    return (
        <Text {...rest} style={[TYPE[variant], { color }, centered && styles.centered, style]} />
    );
}

const styles = StyleSheet.create({
    centered: { textAlign: 'center' },
});
