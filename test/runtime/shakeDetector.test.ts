import { SHAKE_FORCE } from '@/config/ranges';
import { createShakeDetector } from '@/utils/shakeDetector';

const wave = (hertz, peak, t) => peak * Math.sin(2 * Math.PI * hertz * t);
const knock = (hertz, peak, t) => wave(hertz, peak, t) * Math.exp(-t / 0.06);

// Acceleration along three axes, by time in seconds.
const NOT_SHAKES = {
    walking: (t) => [wave(0.9, 3, t), wave(1.8, 9, t) + knock(12, 14, t % 0.55), 0],
    running: (t) => [wave(1.4, 5, t), wave(2.8, 8, t) + Math.max(0, wave(2.8, 14, t)), 0],
    'a tremor': (t) => [wave(6, 5, t), wave(9, 3, t), 0],
    'one bump': (t) => [0, 0, knock(18, 70, t)],
    'one flick': (t) => [t < 0.25 ? wave(4, 40, t) : 0, 0, 0],
};

function shakesIn(trace, force) {
    const onShake = jest.fn();
    const feed = createShakeDetector(force, onShake);
    for (let at = 0; at < 10_000; at += 20) {
        const [x, y, z] = trace(at / 1000);
        feed({ x, y, z, at });
    }
    return onShake.mock.calls.length;
}

describe.each(Object.entries(SHAKE_FORCE))('at the %s threshold', (_, force) => {
    const shaking = (hertz, peak, seconds) => (t) =>
        t < seconds ? [wave(hertz, peak, t), wave(hertz, peak / 4, t + 0.02), 0] : [0, 0, 0];

    test.each([3, 5, 7])('a second of shaking at %d Hz is a shake', (hertz) => {
        expect(shakesIn(shaking(hertz, force * 1.3, 1), force)).toBe(1);
    });

    test('a long shake is still one, and a feeble one is none', () => {
        expect(shakesIn(shaking(5, force * 1.5, 4), force)).toBe(1);
        expect(shakesIn(shaking(5, force * 0.8, 4), force)).toBe(0);
    });

    test.each(Object.keys(NOT_SHAKES))('%s is not', (name) => {
        expect(shakesIn(NOT_SHAKES[name], force)).toBe(0);
    });
});
