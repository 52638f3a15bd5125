import { INDICATOR } from '@/config/overlay';
import type { ServiceContext } from '@/services/ServiceContext';
import { createTimer } from '@/services/timer';
import type { VolumeService } from '@/services/VolumeService';
import { setIfChanged } from '@/store/changes';
import type { Point } from '@/types/overlay';
import type { Side } from '@/utils/screenArea';
import { createSwipeStepper, type Direction } from '@/utils/swipeStepper';
import type { OverlayStore } from './overlayState';

const TICK_MS = 10;

export function createEdgeSwipe(
    context: ServiceContext,
    volume: VolumeService,
    state: OverlayStore,
) {
    const { device, stores, guarded } = context;
    const linger = createTimer(context, 'edge', () => state.setState({ swipedSide: null }));
    let follow: ((y: number) => void) | null = null;

    function step(direction: Direction) {
        const moved = volume.controls.nudge('media', direction) !== 0;
        if (moved && stores.settings.getState().haptics) {
            device.haptics.buzz(TICK_MS);
        }
        return moved;
    }

    return {
        /** A finger has moved too far for a tap. Mostly sideways, it is Android's Back. */
        start: guarded('edge', (side: Side, from: Point, to: Point) => {
            if (Math.abs(to.y - from.y) > Math.abs(to.x - from.x)) {
                const { edgeSensitivity } = stores.settings.getState();
                linger.set(null);
                setIfChanged(state, { swipedSide: side });
                follow = createSwipeStepper(from.y, edgeSensitivity, step);
                follow(to.y);
            }
        }),
        move: guarded('edge', (y: number) => follow?.(y)),
        end: guarded('edge', () => {
            if (follow) {
                follow = null;
                linger.set(INDICATOR.lingerMs);
            }
        }),
    };
}
