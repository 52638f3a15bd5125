import { PANEL_TIMEOUT_MS } from '@/config/timings';
import { setIfChanged, watch } from '@/store/changes';
import type { Point, SurfaceId } from '@/types/overlay';
import { buttonFrame, placeAfterDrop } from '@/utils/buttonPlace';
import type { NoticeService } from './NoticeService';
import { createEdgeSwipe } from './overlay/edgeSwipe';
import { createHostKeeper } from './overlay/hostKeeper';
import { createOverlayState } from './overlay/overlayState';
import { planWindows } from './overlay/planWindows';
import { createRetries } from './overlay/retries';
import { createWindowStack } from './overlay/windowStack';
import type { ServiceContext } from './ServiceContext';
import { createTimer } from './timer';
import type { VolumeService } from './VolumeService';

const PANEL_CRASH_TEXT = 'The panel ran into a problem. Tap the button to try again.';

/** Decides which windows lie over other apps, where, and when the host must be awake for them. */
export function createOverlayService(
    context: ServiceContext,
    volume: VolumeService,
    notices: NoticeService,
) {
    const { device, stores, guarded } = context;
    const { overlay } = device;
    const state = createOverlayState(overlay.metrics());
    let draggedTo: Point | null = null;

    const isOpen = () => stores.panel.getState().open;
    const canDraw = () =>
        stores.settings.getState().serviceEnabled && stores.access.getState().overlay;
    const closePanel = guarded('panel', () => setIfChanged(stores.panel, { open: false }));

    const wakeHost = createHostKeeper(context, () => state.getState().fingerDown || isOpen());
    const windows = createWindowStack(overlay, wakeHost);
    const retries = createRetries(context, state);
    const edge = createEdgeSwipe(context, volume, state);
    const timeout = createTimer(context, 'panel', closePanel);

    const redraw = guarded('overlay', () => canDraw() && wakeHost());

    const arrange = guarded('overlay', () => {
        if (!canDraw() || !stores.screen.getState().on) {
            // A window that goes away under a finger may never finish its gesture.
            draggedTo = null;
            edge.end();
            closePanel();
        }
        if (canDraw()) {
            planWindows(stores, state.getState(), draggedTo).forEach(windows.place);
        } else {
            windows.clear();
        }
    });

    const restartTimeout = guarded('panel', () => {
        const held = state.getState().fingerDown || stores.screen.getState().screenReader;
        const { panelTimeout } = stores.settings.getState();
        timeout.set(isOpen() && !held ? PANEL_TIMEOUT_MS[panelTimeout] : null);
    });

    function handleUseChange() {
        wakeHost();
        restartTimeout();
    }

    function handleTouch(fingerDown: boolean) {
        setIfChanged(state, fingerDown ? { fingerDown, panelTouched: isOpen() } : { fingerDown });
        handleUseChange();
    }

    function handleMetrics() {
        state.setState({ metrics: overlay.metrics(), panelTouched: false });
        // The text size may be all that has changed.
        redraw();
    }

    function dragButton(by: Point) {
        const { x, y } = buttonFrame(stores.settings.getState(), state.getState().metrics);
        draggedTo = { x: x + by.x, y: y + by.y };
        arrange();
    }

    function dropButton() {
        const corner = draggedTo;
        draggedTo = null;
        if (corner) {
            const size = stores.settings.getState().buttonSizeDp;
            stores.settings.setState(placeAfterDrop(corner, size, state.getState().metrics));
        }
    }

    arrange();
    const { settings, access, screen, frontApp, panel, notice } = stores;
    [settings, access, screen, frontApp, panel, notice].forEach((from) => from.subscribe(arrange));
    watch(state, ['metrics', 'swipedSide', 'noticeHeight'], arrange);
    watch(state, ['attempt'], redraw);
    watch(settings, ['buttonColor', 'buttonOpacity', 'theme', 'easyTouch'], redraw);
    watch(stores.levels, ['streams'], () => windows.isShown('indicator') && redraw());
    watch(notice, ['current'], () => windows.isShown('notice') && redraw());
    watch(screen, ['screenReader'], restartTimeout);
    watch(settings, ['panelTimeout'], restartTimeout);
    watch(panel, ['open'], () => {
        setIfChanged(state, { panelTouched: false });
        handleUseChange();
    });
    overlay.onTouch(guarded('overlay', handleTouch));
    overlay.onMetricsChange(guarded('overlay', handleMetrics));

    return {
        state,
        edge,
        redraw,
        openPanel: guarded('panel', () => {
            if (notice.getState().current?.text === PANEL_CRASH_TEXT) {
                notices.dismiss();
            }
            retries.now();
            setIfChanged(panel, { open: canDraw() });
        }),
        closePanel,
        /** For a use that involves no finger: a key, a switch or a voice command. */
        keepPanelOpen: restartTimeout,
        /** Moves the button this far from its saved place. Nothing is saved until the drop. */
        dragButton: guarded('button', dragButton),
        dropButton: guarded('button', dropButton),
        fitNotice: (height: number) => setIfChanged(state, { noticeHeight: Math.ceil(height) }),
        /** A crashed panel closes at once, since its window takes every touch on the screen. */
        recover: guarded('overlay', (surface: SurfaceId) => {
            if (surface === 'panel' && isOpen()) {
                closePanel();
                notices.show({ icon: 'alert-triangle', text: PANEL_CRASH_TEXT });
            }
            dropButton();
            edge.end();
            redraw();
            retries.later();
        }),
    };
}
