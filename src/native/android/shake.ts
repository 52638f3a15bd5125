import type { Shake } from '@/native/Shake';
import type { Spec as Motion } from '@/native/specs/NativeMotion';
import { createShakeDetector, type MotionSample } from '@/utils/shakeDetector';

export function createShake(native: Motion): Shake {
    const forces = new Map<(sample: MotionSample) => void, number>();

    native.onSample((sample) => [...forces.keys()].forEach((feed) => feed(sample)));

    function tuneSensor() {
        if (forces.size > 0) {
            native.start(Math.min(...forces.values()));
        } else {
            native.stop();
        }
    }

    return {
        onShake(force, listener) {
            const feed = createShakeDetector(force, listener);
            forces.set(feed, force);
            tuneSensor();
            return () => {
                forces.delete(feed);
                tuneSensor();
            };
        },
    };
}
