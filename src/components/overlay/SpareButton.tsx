import { Pressable } from 'react-native';
import { BUTTON_NAME } from '@/config/overlay';
import { usePreference, useRuntime } from '@/hooks/useRuntime';
import { BLACK, OPACITY } from '@/theme';
import { ButtonFace } from './ButtonFace';

/** Stands in for a crashed button, so it uses neither gestures nor animation. */
export function SpareButton() {
    const { overlays } = useRuntime();
    const size = usePreference('buttonSizeDp');
    return (
        <Pressable role="button" aria-label={BUTTON_NAME} onPress={overlays.openPanel}>
            {({ pressed }) => (
                <ButtonFace
                    size={size}
                    color={BLACK}
                    opacity={100 * (pressed ? OPACITY.pressed : 1)}
                />
            )}
        </Pressable>
    );
}
