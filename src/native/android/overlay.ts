import type { Overlay } from '@/native/Overlay';
import type { PixelMetrics, Spec as Overlays } from '@/native/specs/NativeOverlays';
import type { Frame, ScreenMetrics, SurfaceId } from '@/types/overlay';
import { matchesFields } from '@/utils/matchesFields';
import { changesOf, createFeed } from './feed';
import { createLateLooks, type Timers } from './lateLooks';

// At Android's limit itself, a rounding error would block every touch on the phone.
const TOUCH_LIMIT_MARGIN = 0.01;
const INSETS_LAGS_MS = [1000];

const toDp = ({ density, ...px }: PixelMetrics): ScreenMetrics => ({
    width: px.width / density,
    height: px.height / density,
    insets: {
        top: px.top / density,
        right: px.right / density,
        bottom: px.bottom / density,
        left: px.left / density,
    },
});

export function createOverlay(native: Overlays, clock: Timers): Overlay {
    const darkest = native.touchOpacityLimit() - TOUCH_LIMIT_MARGIN;

    let pixels = native.metrics();
    let metrics = toDp(pixels);
    const changes = changesOf(native);
    changes.subscribe(() => {
        pixels = native.metrics();
        metrics = toDp(pixels);
    });
    // Android does not promise that the insets have turned by the time it reports a rotation.
    native.onChange(
        createLateLooks(clock, INSETS_LAGS_MS, () => {
            if (!matchesFields(pixels, native.metrics())) {
                changes.emit();
            }
        }),
    );

    const touches = createFeed<boolean>();
    const touched = new Set<string>();
    native.onTouch(({ id, down }) => {
        const wasTouched = touched.size > 0;
        if (down) {
            touched.add(id);
            // Kotlin woke the host, but a `sleep` already on its way may have undone that.
            native.wake();
        } else {
            touched.delete(id);
        }
        if (wasTouched !== touched.size > 0) {
            touches.emit(down);
        }
    });

    function place(id: SurfaceId, frame: Frame, reveal: boolean) {
        const toPixels = (dp: number) => Math.round(dp * pixels.density);
        native.place(id, {
            x: toPixels(frame.x),
            y: toPixels(frame.y),
            width: toPixels(frame.width),
            height: toPixels(frame.height),
            reveal,
            claimsEdge: id === 'button',
        });
    }

    return {
        preload: (id, frame) => place(id, frame, false),
        show: (id, frame) => place(id, frame, true),
        hide: (id) => native.hide(id),
        removeAll: () => native.removeAll(),
        dim: (alpha) => native.dim(Math.min(alpha, darkest)),
        metrics: () => metrics,
        onMetricsChange: changes.subscribe,
        wake: () => native.wake(),
        sleep: () => native.sleep(),
        onTouch: touches.subscribe,
    };
}
