import { PANEL } from '@/config/overlay';
import type { Frame, ScreenMetrics } from '@/types/overlay';
import { usableArea, type Side } from '@/utils/screenArea';

/** On the button's side and level with it, as far as the screen allows. */
export function panelPlace(button: Frame, contentHeight: number, metrics: ScreenMetrics) {
    const area = usableArea(metrics, PANEL.margin);
    const side: Side = button.x + button.width / 2 < area.x + area.width / 2 ? 'left' : 'right';
    const twoColumns = area.width > area.height && area.width >= PANEL.twoColumnsFrom;
    const width = Math.min(area.width, twoColumns ? PANEL.twoColumnWidth : PANEL.width);
    const left = side === 'left' ? area.x : area.x + area.width - width;
    const bottom = area.y + area.height;
    const lowest = Math.floor(bottom - contentHeight - PANEL.growingRoom);
    const top = Math.max(area.y, Math.min(button.y - PANEL.rise, lowest));
    return { side, twoColumns, box: { left, top, width, maxHeight: bottom - top } };
}
