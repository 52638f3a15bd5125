import type { Subscribe } from '@/types/events';

export interface BrightnessReading {
    /** A whole number on the scale of Android's own slider; 0 is the system minimum. */
    pct: number;
    adaptive: boolean;
}

export interface Brightness {
    /** Gives back the percentage last set, for as long as the phone holds its value. */
    read(): BrightnessReading;
    /** Rejects without the settings permission, as does `setAdaptive`. */
    set(pct: number): Promise<void>;
    setAdaptive(on: boolean): Promise<void>;
    /** Our own writes echo here too, possibly late. */
    onChange: Subscribe;
}
