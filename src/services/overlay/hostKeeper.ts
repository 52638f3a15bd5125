import { HOST_SETTLE_MS } from '@/config/overlay';
import type { ServiceContext } from '@/services/ServiceContext';
import { createTimer } from '@/services/timer';
import { watch } from '@/store/changes';

/** Returns a function that wakes the host. It sleeps a moment after the last call made while idle. */
export function createHostKeeper(context: ServiceContext, isInUse: () => boolean) {
    const { device, stores, guarded } = context;
    const settle = createTimer(context, 'overlay host', sleep);
    let awake = false;
    let owesDrawing = false;

    function sleep() {
        settle.set(null);
        awake = false;
        device.overlay.sleep();
    }

    function wake() {
        // A dark screen draws no frames, so the work waits for it to light up.
        owesDrawing = !stores.screen.getState().on;
        if (owesDrawing) {
            sleep();
            return;
        }
        if (!awake) {
            awake = true;
            device.overlay.wake();
        }
        settle.set(isInUse() ? null : HOST_SETTLE_MS);
    }

    const followScreen = guarded('overlay host', () => (awake || owesDrawing) && wake());
    watch(stores.screen, ['on'], followScreen);
    return wake;
}
