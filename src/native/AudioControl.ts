import type {
    AudioReading,
    MediaKey,
    OutputId,
    RingerMode,
    Stream,
    StreamSteps,
} from '@/types/audio';
import type { Subscribe } from '@/types/events';

/** The `code` of the error that `setBoost` rejects with. */
export const BOOST_UNSUPPORTED = 'BOOST_UNSUPPORTED';

/**
 * `sent` is no promise: Android drops some writes quietly, and only a reading shows it.
 * `denied` needs Do Not Disturb access. `stale` was meant for an output that has since changed.
 */
export type WriteResult = 'sent' | 'denied' | 'stale';

export interface AudioControl {
    read(): AudioReading;
    getSteps(stream: Stream): StreamSteps;
    setSteps(stream: Stream, steps: number, output: OutputId): WriteResult;
    setRingerMode(mode: RingerMode): WriteResult;
    /** Attaches the effect if it is not attached; 0 releases it and never rejects. */
    setBoost(pct: number): Promise<void>;
    mediaKey(key: MediaKey): void;
    /** Something in `read()` may have changed. Our own writes echo here too. */
    onChange: Subscribe;
    /** The system or another app took the effect away. */
    onBoostLost: Subscribe;
}
