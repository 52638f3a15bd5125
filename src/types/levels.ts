import type { AudioReading, OutputId, StepRange, Stream } from './audio';
import type { WallTime } from './windows';

/** The ringer is one scale, in percent as in steps: silent, then vibrate at 0, then 1 and up. */
export const SILENT = -1;

/** `media:<output>`, or another stream's name. */
export type Slot = string;
export type BySlot<Value = number> = Partial<Record<Slot, Value>>;

export const CAUSE_KINDS = ['rule', 'window', 'bluetooth', 'limit', 'lock', 'mute'] as const;

/** What sets a level when the user does not. `name` is the app's, profile's or device's. */
export interface Cause {
    kind: (typeof CAUSE_KINDS)[number];
    name: string;
}

export interface AutomaticChange {
    /** Shared by the changes that one event made. */
    batch: number;
    at: string;
    stream: Stream;
    output: OutputId;
    from: number;
    to: number;
    cause: Cause;
    /** The cause ended, and the level from before it came back. */
    ended: boolean;
    undone: boolean;
}

/** Why a stream is not at the level asked for. */
export type Obstacle = 'dnd' | 'ringerOff' | 'fixed' | 'safety' | 'device' | 'playing' | 'ignored';

/** What the volume step must remember across process death. Levels are percent unless noted. */
export interface Ledger {
    own: BySlot;
    visit: { packageName: string; hand: BySlot } | null;
    /** An app that has come forward and is waiting out the debounce. */
    nextApp: string | null;
    windowHands: { key: string; start: WallTime; hand: BySlot }[];
    pickedProfileId: string | null;
    /** The output whose level `restoreMedia` is. */
    mutedOn: OutputId | null;
    /** What a stream's mute icon brings back. */
    beforeLowest: BySlot;
    /** The level of the call in progress, which automation leaves alone. */
    callLevel: number | null;
    /** In steps: what the phone last showed, and writes not yet read back. */
    seen: BySlot;
    sent: BySlot;
    /** The user's change to the ringer or to a hidden stream, until it has been read back. */
    ringerRequest: { stream: Stream; pct: number } | null;
    /** When an outside change on Bluetooth was seen, until it is learned. */
    unconfirmed: BySlot;
    causes: BySlot<Cause>;
    output: OutputId | null;
    /** Whose level Android's one shared Bluetooth level was last. */
    lastBluetooth: OutputId | null;
    /** Since a remembered device became the output. */
    arrival: { at: number; putBacks: number } | null;
    dnd: 'off' | 'ours' | 'theirs';
    /** When we last asked for silent, which turns Do Not Disturb on a moment later. */
    silencedAt: number | null;
    mediaMutedByDnd: boolean;
    ringLinked: boolean;
    bootCount: number | null;
}

export interface StreamLevel extends StepRange {
    /** The requested percentage while it maps to the true step, else the step's own. */
    pct: number;
    steps: number;
    /** Media: muted. Other streams: at their lowest step. */
    muted: boolean;
    obstacle: Obstacle | null;
    cause: Cause | null;
}

export interface Levels extends Omit<AudioReading, 'steps'> {
    streams: Record<Stream, StreamLevel>;
    /** Silent is wanted, but without Do Not Disturb access the phone vibrates. */
    silentFallback: boolean;
    lastWriteIgnored: boolean;
}
