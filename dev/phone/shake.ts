import type { Shake } from '@/native/Shake';
import { createShakeDetector } from '@/utils/shakeDetector';
import type { AppProcess } from './appProcess';
import type { System } from './system';
import { isInForeground } from './visibility';

const FIRM_PEAK = 35;
const SAMPLE_MS = 20;
const CYCLE_MS = 200;
const SHAKE_MS = 700;
const PAUSE_MS = 1000;

export const shakePort = ({ events }: AppProcess): Shake => ({
    onShake: (force, listener) => events.motion.subscribe(createShakeDetector(force, listener)),
});

export function shakeControls(system: System) {
    // The sensor has its own clock, so two shakes are apart even when the phone's stands still.
    let sensorTime = 0;

    return {
        /** `peak` is the hardest acceleration, in m/s². */
        shake(peak = FIRM_PEAK) {
            const { state, process } = system;
            if (state.display === 'off' || !isInForeground(state)) {
                return;
            }
            for (let ms = 0; ms < SHAKE_MS; ms += SAMPLE_MS) {
                const swing = peak * Math.sin((2 * Math.PI * ms) / CYCLE_MS);
                const at = sensorTime + ms;
                process?.events.motion.emit({ x: swing * 0.8, y: swing * 0.6, z: 0, at });
            }
            sensorTime += SHAKE_MS + PAUSE_MS;
        },
    };
}
