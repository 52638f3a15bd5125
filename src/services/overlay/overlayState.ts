import { createStore } from 'zustand/vanilla';
import { SIZE } from '@/theme';
import type { ScreenMetrics } from '@/types/overlay';
import type { Side } from '@/utils/screenArea';

export interface OverlayState {
    metrics: ScreenMetrics;
    /** On any of our windows. */
    fingerDown: boolean;
    /** A finger has landed since the panel opened or the screen turned. */
    panelTouched: boolean;
    /** The strip being swiped, for as long as the level indicator shows. */
    swipedSide: Side | null;
    noticeHeight: number;
    /** Goes up each time crashed windows are to be drawn again. */
    attempt: number;
}

export const createOverlayState = (metrics: ScreenMetrics) =>
    createStore<OverlayState>(() => ({
        metrics,
        fingerDown: false,
        panelTouched: false,
        swipedSide: null,
        noticeHeight: SIZE.target,
        attempt: 0,
    }));

export type OverlayStore = ReturnType<typeof createOverlayState>;
