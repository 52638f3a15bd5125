import type { Subscribe } from '@/types/events';
import type { Frame, ScreenMetrics, SurfaceId } from '@/types/overlay';

/**
 * Windows over other apps. Each holds `<OverlayRoot surface={id} />`, takes every touch inside its
 * frame and lies above those created before it. Without the permission the calls do nothing.
 */
export interface Overlay {
    /** Creates the window hidden, so that `show` has nothing left to build. */
    preload(id: SurfaceId, frame: Frame): void;
    /** Creates, moves, resizes or reveals the window. */
    show(id: SurfaceId, frame: Frame): void;
    /** The window stays mounted, unseen and untouchable. */
    hide(id: SurfaceId): void;
    /** Unmounts every window and takes the dimmer away. */
    removeAll(): void;
    /** Black at this alpha, under the other windows, letting touches through. 0 hides it. */
    dim(alpha: number): void;
    metrics(): ScreenMetrics;
    onMetricsChange: Subscribe;
    /**
     * Overlays redraw and animate only while the host is awake, which costs work on every frame.
     * A finger going down on a window wakes it too; only `sleep` lets go.
     */
    wake(): void;
    sleep(): void;
    /** True when the first finger lands on any window, false when the last leaves or is cancelled. */
    onTouch: Subscribe<boolean>;
}
