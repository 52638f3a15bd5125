import type { Frame, ScreenMetrics } from '@/types/overlay';

export type Side = 'left' | 'right';

/** The screen without its system bars and cutout, and without a margin inside those. */
export const usableArea = ({ width, height, insets }: ScreenMetrics, margin = 0): Frame => ({
    x: insets.left + margin,
    y: insets.top + margin,
    width: width - insets.left - insets.right - 2 * margin,
    height: height - insets.top - insets.bottom - 2 * margin,
});

/** A frame against one side of the area, halfway down it. */
export const againstSide = (area: Frame, side: Side, width: number, height: number): Frame => ({
    x: side === 'left' ? area.x : area.x + area.width - width,
    y: area.y + Math.floor((area.height - height) / 2),
    width,
    height,
});
