import { useTapGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useRuntime } from '@/hooks/useRuntime';

// The button has no long press, so a slow tap is a tap.
const LONGEST_TAP_MS = 60_000;

/** Any touch that does not become a drag opens the panel, wherever the finger lifts. */
export function useButtonTap() {
    const { overlays } = useRuntime();
    const pressed = useSharedValue(false);
    const gesture = useTapGesture({
        runOnJS: true,
        maxDuration: LONGEST_TAP_MS,
        shouldCancelWhenOutside: false,
        onBegin: () => pressed.set(true),
        onActivate: () => overlays.openPanel(),
        onFinalize: () => pressed.set(false),
    });
    return { gesture, pressed };
}
