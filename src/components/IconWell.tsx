import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { RADIUS, SIZE } from '@/theme';
import type { Tone } from './AppText';
import { Icon, type IconName } from './Icon';

interface IconWellProps {
    icon: IconName;
    tone?: Tone;
    inverted?: boolean;
}

export function IconWell({ icon, tone, inverted = false }: IconWellProps) {
    const { accent, well, hairline } = usePalette();
    const colors = inverted
        ? { backgroundColor: accent, borderColor: accent }
        : { backgroundColor: well, borderColor: hairline };
    return (
        <View style={[styles.well, colors]}>
            <Icon name={icon} tone={inverted ? 'onAccent' : tone} />
        </View>
    );
}

const styles = StyleSheet.create({
    well: {
        width: SIZE.well,
        height: SIZE.well,
        borderRadius: RADIUS.well,
        borderWidth: 1,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
