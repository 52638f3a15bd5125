import type { Cancel } from '@/types/events';

export interface Shake {
    /** Runs the accelerometer until cancelled. `force` is what a swing must reach, in m/s². */
    onShake(force: number, listener: () => void): Cancel;
}
