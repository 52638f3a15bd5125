import { createOverlay } from '@/native/android/overlay';
import { createNativeModules, PORTRAIT } from './nativeModules';
import { createTimers } from './timers';

const FRAME = { x: 10.1, y: 100, width: 56, height: 56 };

let Overlays;
beforeEach(() => {
    ({ Overlays } = createNativeModules());
});

test('places windows in whole pixels, and only the button keeps Back swipes off', () => {
    const overlay = createOverlay(Overlays, createTimers());
    overlay.show('button', FRAME);
    overlay.preload('edgeLeft', FRAME);
    const pixels = { x: 25, y: 250, width: 140, height: 140 };
    expect(Overlays.place.mock.calls).toEqual([
        ['button', { ...pixels, reveal: true, claimsEdge: true }],
        ['edgeLeft', { ...pixels, reveal: false, claimsEdge: false }],
    ]);
});

test('has the new metrics, in dp, by the time it reports a change', () => {
    const overlay = createOverlay(Overlays, createTimers());
    const seen = [];
    overlay.onMetricsChange(() => seen.push(overlay.metrics()));
    Overlays.metrics.mockReturnValue({ ...PORTRAIT, density: 2 });
    Overlays.onChange.fire();
    expect(seen).toEqual([
        { width: 500, height: 1000, insets: { top: 40, right: 0, bottom: 60, left: 0 } },
    ]);
    overlay.show('button', FRAME);
    expect(Overlays.place).toHaveBeenCalledWith('button', expect.objectContaining({ width: 112 }));
});

test.each([
    ['follows insets that come late', { top: 120, bottom: 80 }, [32, 48]],
    ['is reported once if they came in time', {}, [32]],
])('a half turn %s', (_name, late, tops) => {
    const overlay = createOverlay(Overlays, createTimers());
    const seen = [];
    overlay.onMetricsChange(() => seen.push(overlay.metrics().insets.top));
    Overlays.onChange.fire();
    Overlays.metrics.mockReturnValue({ ...PORTRAIT, ...late });
    jest.runAllTimers();
    expect(seen).toEqual(tops);
});

test.each([
    [Math.fround(0.8), 0.5, 0.5],
    [Math.fround(0.8), 0.8, 0.79],
    [0.6, 0.8, 0.59],
    [1, 0.8, 0.8],
])('where touches stop past %d, a dimmer of %d is drawn at %d', (limit, asked, drawn) => {
    Overlays.touchOpacityLimit.mockReturnValue(limit);
    createOverlay(Overlays, createTimers()).dim(asked);
    expect(Overlays.dim).toHaveBeenCalledWith(expect.closeTo(drawn, 5));
});

test('fingers on two windows are one touch, which outlasts a sleep that crossed it', () => {
    const touches = [];
    createOverlay(Overlays, createTimers()).onTouch((down) => touches.push(down));
    Overlays.onTouch.fire({ id: 'button', down: true });
    expect(Overlays.wake).toHaveBeenCalled();
    Overlays.onTouch.fire({ id: 'edgeLeft', down: true });
    Overlays.onTouch.fire({ id: 'button', down: false });
    expect(touches).toEqual([true]);
    Overlays.onTouch.fire({ id: 'edgeLeft', down: false });
    expect(touches).toEqual([true, false]);
});
