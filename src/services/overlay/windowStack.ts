import { shallow } from 'zustand/vanilla/shallow';
import type { Overlay } from '@/native/Overlay';
import type { SurfaceId } from '@/types/overlay';
import type { WindowPlan } from './planWindows';

/** Tells the phone only what differs from the last plan, calling `beforeChange` first. */
export function createWindowStack(overlay: Overlay, beforeChange: () => void) {
    const placed = new Map<SurfaceId, WindowPlan>();

    function place(plan: WindowPlan) {
        const { id, frame, shown } = plan;
        const before = placed.get(id);
        if (before?.shown === shown && shallow(before.frame, frame)) {
            return;
        }
        beforeChange();
        if (shown) {
            overlay.show(id, frame);
        } else if (before?.shown) {
            overlay.hide(id);
        } else {
            overlay.preload(id, frame);
        }
        placed.set(id, plan);
    }

    function clear() {
        if (placed.size > 0) {
            beforeChange();
            placed.clear();
            overlay.removeAll();
        }
    }

    return { place, clear, isShown: (id: SurfaceId) => placed.get(id)?.shown === true };
}
