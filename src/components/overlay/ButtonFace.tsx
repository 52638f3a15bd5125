import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { BLACK, RADIUS, WHITE } from '@/theme';
import { isLightColor } from '@/utils/isLightColor';

const ICON_SHARE = 0.44;
const RIM_ALPHA = '73';

interface ButtonFaceProps {
    size: number;
    /** `#RRGGBB`. */
    color: string;
    /** Percent. */
    opacity: number;
}

/** Its rim keeps it in sight over an app of its own colour. */
export function ButtonFace({ size, color, opacity }: ButtonFaceProps) {
    const ink = isLightColor(color) ? BLACK : WHITE;
    const look = {
        width: size,
        height: size,
        backgroundColor: color,
        borderColor: ink + RIM_ALPHA,
        opacity: opacity / 100,
    };
    return (
        <View needsOffscreenAlphaCompositing style={[styles.face, look]}>
            <Icon name="volume-2" size={Math.round(size * ICON_SHARE)} color={ink} />
        </View>
    );
}

const styles = StyleSheet.create({
    face: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.round,
        borderWidth: 1.5,
    },
});
