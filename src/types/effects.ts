import type { OutputId } from './audio';

/** What lets boost and dimming outlive a process, though not a reboot. */
export interface Effects {
    bootCount: number | null;
    /** The live boost and the output it was set on. Null while it is that output's default. */
    boost: { pct: number; output: OutputId } | null;
    /** Adaptive brightness was on before the slider took over. */
    wasAdaptive: boolean;
}
