import fc from 'fast-check';
import { DEFAULT_SETTINGS } from '@/config/defaults';
import { panelPlace } from '@/services/overlay/panelPlace';
import { buttonFrame, placeAfterDrop } from '@/utils/buttonPlace';
import { stripFrame } from '@/utils/edgeStrips';
import { isLightColor } from '@/utils/isLightColor';
import { setUp } from '../runtime/harness';

const UPRIGHT = { width: 390, height: 844, insets: { top: 32, right: 0, bottom: 48, left: 0 } };
const TURNED = { width: 844, height: 390, insets: { top: 24, right: 48, bottom: 0, left: 30 } };

const between = (min, max) => fc.integer({ min, max });
const inset = between(0, 50);
const screens = fc.record({
    width: between(320, 1280),
    height: between(320, 1280),
    insets: fc.record({ top: inset, right: inset, bottom: inset, left: inset }),
});
const points = fc.record({ x: between(-500, 2000), y: between(-500, 2000) });
const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 7, numRuns: 500 });

const dropped = (corner, on, size = 56) => ({
    ...placeAfterDrop(corner, 56, on),
    buttonSizeDp: size,
});

function expectClearOfBars({ x, y, width, height }, screen) {
    expect(x).toBeGreaterThanOrEqual(screen.insets.left);
    expect(y).toBeGreaterThanOrEqual(screen.insets.top);
    expect(x + width).toBeLessThanOrEqual(screen.width - screen.insets.right);
    expect(y + height).toBeLessThanOrEqual(screen.height - screen.insets.bottom);
}

describe('the button', () => {
    test('starts on the right, a third of the way down', () => {
        expect(buttonFrame(DEFAULT_SETTINGS, UPRIGHT)).toEqual({
            x: 334,
            y: 281,
            width: 56,
            height: 56,
        });
    });

    test.each([
        [16, 0],
        [17, 17],
        [317, 317],
        [318, 334],
    ])('dropped at x = %d rests at %d', (x, rest) => {
        expect(buttonFrame(dropped({ x, y: 400 }, UPRIGHT), UPRIGHT)).toMatchObject({
            x: rest,
            y: 400,
        });
    });

    test('keeps its side when the bars move or its size changes', () => {
        expect(buttonFrame(dropped({ x: 735, y: 99 }, TURNED), UPRIGHT).x).toBe(334);
        expect(buttonFrame(dropped({ x: 40, y: 99 }, TURNED), UPRIGHT).x).toBe(0);
        expect(buttonFrame(dropped({ x: 334, y: 99 }, UPRIGHT, 32), UPRIGHT).x).toBe(358);
    });

    test('takes a place stored without its screen for an upright one', () => {
        const stored = { ...DEFAULT_SETTINGS, buttonX: 334, buttonY: 394 };
        expect(buttonFrame(stored, UPRIGHT)).toMatchObject({ x: 334, y: 394 });
        expect(buttonFrame(stored, TURNED)).toMatchObject({ x: 740, y: 167 });
    });

    test.each([56, 80])('keeps the side of such a place when it shrinks from %d', (size) => {
        const user = setUp({ settings: { buttonX: 390 - size, buttonY: 394, buttonSizeDp: size } });
        user.inApp((app) => app.changeSettings({ buttonSizeDp: 32 }));
        expect(user.read().button).toMatchObject({ x: 358, size: 32 });
    });

    test('is clear of the bars wherever it was dropped, on any later screen', () => {
        holds(points, screens, screens, between(32, 96), (corner, then, now, size) =>
            expectClearOfBars(buttonFrame(dropped(corner, then, size), now), now),
        );
    });

    test.each([
        ['#757575', false],
        ['#767676', true],
        ['#0000FF', false],
        ['#FF0000', true],
        ['#FACC15', true],
    ])('on %s has a black icon: %s', (color, black) => expect(isLightColor(color)).toBe(black));
});

test('a strip is clear of the bars at any size', () => {
    holds(
        screens,
        fc.constantFrom('left', 'right'),
        between(8, 40),
        between(30, 100),
        (screen, side, edgeWidthDp, edgeHeightPct) =>
            expectClearOfBars(stripFrame(side, { edgeWidthDp, edgeHeightPct }, screen), screen),
    );
});

describe('the panel', () => {
    test('is clear of the bars however tall its content', () => {
        holds(points, screens, between(0, 2000), (corner, screen, content) => {
            const button = buttonFrame(dropped(corner, screen), screen);
            const { left, top, width, maxHeight } = panelPlace(button, content, screen).box;
            expectClearOfBars({ x: left, y: top, width, height: maxHeight }, screen);
        });
    });

    test('opens beside the button on a tablet', () => {
        const tablet = { ...UPRIGHT, width: 800, height: 1280 };
        const beside = (x, y) => panelPlace({ x, y, width: 56, height: 56 }, 620, tablet).box;
        expect(beside(0, 100)).toMatchObject({ left: 8, top: 40 });
        expect(beside(744, 700)).toMatchObject({ left: 428, top: 490 });
    });
});
