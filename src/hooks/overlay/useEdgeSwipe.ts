import { useRef } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { TOUCH_SLOP_DP } from '@/config/overlay';
import { useRuntime } from '@/hooks/useRuntime';
import type { Side } from '@/utils/screenArea';

export function useEdgeSwipe({ side }: { side: Side }) {
    const { edge } = useRuntime().overlays;
    const start = useRef({ x: 0, y: 0 });

    return usePanGesture({
        runOnJS: true,
        minDistance: TOUCH_SLOP_DP,
        // A second finger would move the pan's position, and so the volume, in one jump.
        maxPointers: 1,
        onBegin: ({ absoluteX, absoluteY }) => {
            start.current = { x: absoluteX, y: absoluteY };
        },
        onActivate: ({ absoluteX, absoluteY }) =>
            edge.start(side, start.current, { x: absoluteX, y: absoluteY }),
        onUpdate: ({ absoluteY }) => edge.move(absoluteY),
        onDeactivate: ({ absoluteY, canceled }) => {
            if (!canceled) {
                edge.move(absoluteY);
            }
            edge.end();
        },
    });
}
