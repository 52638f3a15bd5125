import { INDICATOR, NOTICE_WINDOW } from '@/config/overlay';
import type { Stores } from '@/store/createStores';
import type { Frame, Point, SurfaceId } from '@/types/overlay';
import { buttonFrame, keepOnScreen } from '@/utils/buttonPlace';
import { stripFrame, stripSides } from '@/utils/edgeStrips';
import { againstSide, usableArea, type Side } from '@/utils/screenArea';
import type { OverlayState } from './overlayState';

export interface WindowPlan {
    id: SurfaceId;
    frame: Frame;
    shown: boolean;
}

function indicatorFrame({ metrics, swipedSide }: OverlayState): Frame {
    const { width, height, margin } = INDICATOR;
    const awayFromFinger = swipedSide === 'left' ? 'right' : 'left';
    return againstSide(usableArea(metrics, margin), awayFromFinger, width, height);
}

function noticeFrame({ metrics, noticeHeight: height }: OverlayState): Frame {
    const area = usableArea(metrics, NOTICE_WINDOW.margin);
    const width = Math.min(area.width, NOTICE_WINDOW.width);
    return { x: area.x + (area.width - width) / 2, y: area.y, width, height };
}

/** Every window, lowest first. All exist from the start, so that no strip can bury the button. */
export function planWindows(
    stores: Stores,
    state: OverlayState,
    draggedTo: Point | null,
): WindowPlan[] {
    const { metrics } = state;
    const settings = stores.settings.getState();
    const screen = stores.screen.getState();
    const { open } = stores.panel.getState();
    const { packageName } = stores.frontApp.getState();
    const welcome = packageName === null || !settings.hiddenInApps.includes(packageName);
    const hasNotice = stores.notice.getState().current !== null;

    const strip = (id: SurfaceId, side: Side) => ({
        id,
        frame: stripFrame(side, settings, metrics),
        shown: welcome && settings.edgeEnabled && stripSides(settings.edgeSide).includes(side),
    });

    return [
        strip('edgeLeft', 'left'),
        strip('edgeRight', 'right'),
        { id: 'indicator', frame: indicatorFrame(state), shown: state.swipedSide !== null },
        {
            id: 'notice',
            frame: noticeFrame(state),
            shown: hasNotice && screen.on && !screen.appInFront && !open,
        },
        {
            id: 'button',
            frame: draggedTo
                ? keepOnScreen(draggedTo, settings.buttonSizeDp, metrics)
                : buttonFrame(settings, metrics),
            shown: welcome && settings.buttonVisible,
        },
        {
            id: 'panel',
            frame: { x: 0, y: 0, width: metrics.width, height: metrics.height },
            shown: open,
        },
    ];
}
