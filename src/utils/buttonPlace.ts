import type { Frame, Point, ScreenMetrics } from '@/types/overlay';
import type { Settings } from '@/types/settings';
import { clamp } from './clamp';
import { usableArea } from './screenArea';

const SNAP_DP = 16;

type Place = Pick<Settings, 'buttonX' | 'buttonY' | 'buttonDroppedOn'>;
type SizedPlace = Place & Pick<Settings, 'buttonSizeDp'>;

export function keepOnScreen({ x, y }: Point, size: number, metrics: ScreenMetrics): Frame {
    const area = usableArea(metrics);
    return {
        x: clamp(Math.round(x), area.x, area.x + area.width - size),
        y: clamp(Math.round(y), area.y, area.y + area.height - size),
        width: size,
        height: size,
    };
}

/** What the saved place refers to. One stored without it is taken for an upright screen's. */
export const placeBasis = (
    { buttonDroppedOn, buttonSizeDp: size }: SizedPlace,
    { width, height }: ScreenMetrics,
) => buttonDroppedOn ?? { width: Math.min(width, height), height: Math.max(width, height), size };

/** The saved place, carried over in proportion to the present screen and button size. */
export function buttonFrame(place: SizedPlace, metrics: ScreenMetrics): Frame {
    const { buttonX, buttonY, buttonSizeDp: size } = place;
    const { width, height } = metrics;
    const then = placeBasis(place, metrics);
    const carry = (at: number, before: number, now: number) =>
        (at * (now - size)) / Math.max(before - then.size, 1);
    const corner = {
        x: buttonX === null ? width : carry(buttonX, then.width, width),
        y: buttonY === null ? height / 3 : carry(buttonY, then.height, height),
    };
    return keepOnScreen(corner, size, metrics);
}

/** A snapped button is saved at the screen's very side, since the bars move when it turns. */
export function placeAfterDrop(corner: Point, size: number, metrics: ScreenMetrics): Place {
    const { width, height, insets } = metrics;
    const { x, y } = keepOnScreen(corner, size, metrics);
    let buttonX = x;
    if (x - insets.left <= SNAP_DP) {
        buttonX = 0;
    } else if (width - insets.right - size - x <= SNAP_DP) {
        buttonX = Math.ceil(width - size);
    }
    return { buttonX, buttonY: Math.round(y), buttonDroppedOn: { width, height, size } };
}
