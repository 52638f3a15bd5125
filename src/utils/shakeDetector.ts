/** Acceleration without gravity, in m/s², stamped in milliseconds on any steady clock. */
export interface MotionSample {
    x: number;
    y: number;
    z: number;
    at: number;
}

const REVERSALS_NEEDED = 4;
// A hand turns back 5 to 16 times a second. Steps are slower; a knock rings faster.
const SHORTEST_SWING_MS = 50;
const LONGEST_SWING_MS = 250;
// Cosine of the angle past which a swing counts as going back.
const TURNED_BACK = -0.5;

const strength = ({ x, y, z }: MotionSample) => Math.hypot(x, y, z);

const cosine = (a: MotionSample, b: MotionSample) =>
    (a.x * b.x + a.y * b.y + a.z * b.z) / (strength(a) * strength(b));

/** Returns the function to feed. Samples weaker than `force` are ignored, so may be left out. */
export function createShakeDetector(force: number, onShake: () => void) {
    let swing: MotionSample | null = null;
    let reversals = 0;

    return (sample: MotionSample): void => {
        if (strength(sample) < force) {
            return;
        }
        if (!swing || sample.at - swing.at > LONGEST_SWING_MS) {
            swing = sample;
            reversals = 0;
        } else if (cosine(swing, sample) < TURNED_BACK) {
            reversals = sample.at - swing.at < SHORTEST_SWING_MS ? 0 : reversals + 1;
            swing = sample;
            // Counting on past the mark makes a long shake one shake.
            if (reversals === REVERSALS_NEEDED) {
                onShake();
            }
        }
    };
}
