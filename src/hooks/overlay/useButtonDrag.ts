import { useRef } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { TOUCH_SLOP_DP } from '@/config/overlay';
import { useRuntime } from '@/hooks/useRuntime';

/** The window moves with the finger, so only screen coordinates tell how far that has gone. */
export function useButtonDrag({ enabled }: { enabled: boolean }) {
    const { overlays } = useRuntime();
    const start = useRef({ x: 0, y: 0 });

    const follow = ({ absoluteX, absoluteY }: { absoluteX: number; absoluteY: number }) =>
        overlays.dragButton({ x: absoluteX - start.current.x, y: absoluteY - start.current.y });

    return usePanGesture({
        enabled,
        runOnJS: true,
        minDistance: TOUCH_SLOP_DP,
        maxPointers: 1,
        onBegin: ({ absoluteX, absoluteY }) => {
            start.current = { x: absoluteX, y: absoluteY };
        },
        onActivate: follow,
        onUpdate: follow,
        onDeactivate: () => overlays.dropButton(),
    });
}
