import type { Frame, ScreenMetrics } from '@/types/overlay';
import type { EdgeSide, Settings } from '@/types/settings';
import { againstSide, usableArea, type Side } from './screenArea';

export const stripSides = (edgeSide: EdgeSide): Side[] =>
    edgeSide === 'both' ? ['left', 'right'] : [edgeSide];

/** However tall it is asked to be, a strip stays clear of the system bars. */
export function stripFrame(
    side: Side,
    { edgeWidthDp, edgeHeightPct }: Pick<Settings, 'edgeWidthDp' | 'edgeHeightPct'>,
    metrics: ScreenMetrics,
): Frame {
    const area = usableArea(metrics);
    const height = Math.min(Math.round((metrics.height * edgeHeightPct) / 100), area.height);
    return againstSide(area, side, edgeWidthDp, height);
}
