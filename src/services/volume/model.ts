import type { WriteResult } from '@/native/AudioControl';
import type { AudioReading, OutputId, Stream } from '@/types/audio';
import type { Cause, Ledger, Obstacle } from '@/types/levels';
import type { AppRule, BtDevice, MuteState, Profile } from '@/types/records';
import type { ProfileWindow } from '@/types/windows';

export interface Request {
    stream: Stream;
    pct: number;
}

/** A target, in steps, that the phone is not at and is not to be asked for again. */
export interface Hold {
    wanted: number;
    actual: number;
    obstacle: Obstacle;
}

export interface Refusal extends Request {
    obstacle: Obstacle;
    at: number;
    /** The window in force then. The request does not outlive it. */
    windowKey: string | undefined;
}

/** The first three are saved. The rest lasts as long as the process. */
export interface VolumeState {
    ledger: Ledger;
    mute: MuteState;
    devices: BtDevice[];
    holds: Partial<Record<Stream, Hold>>;
    /** The user's last request, when the phone would not have it. */
    refusal: Refusal | null;
    lastWriteIgnored: boolean;
}

/** What the step reads but never changes. */
export interface World {
    now: number;
    /** The master switch. */
    enabled: boolean;
    dndAccess: boolean;
    profiles: Profile[];
    rules: AppRule[];
    /** Open and not dismissed, the one in force first. */
    windows: ProfileWindow[];
    locked: Stream[];
    headphoneLimitPct: number | null;
    linkNames: ReadonlyMap<string, string>;
}

export type Command =
    | ({ type: 'set' } & Request)
    | { type: 'nudge'; stream: Stream; by: number }
    | { type: 'toggleMute'; stream: Stream }
    | { type: 'undo'; levels: Request[] }
    | { type: 'pick'; profile: Profile }
    | { type: 'edit'; before: Profile; profile: Profile };

export interface Write extends Request {
    output: OutputId;
    from: number;
    steps: number;
    /** Null when the user asked for it. */
    reason: { cause: Cause; ended: boolean } | null;
}

export interface Written {
    type: 'written';
    planned: Readonly<Turn>;
    results: WriteResult[];
}

export type VolumeEvent =
    | Command
    | Written
    // Something in the phone or the world may have changed.
    | { type: 'check' }
    | { type: 'start'; bootCount: number }
    // What refused a write may have gone.
    | { type: 'retry' }
    | { type: 'deviceDeleted' }
    // `atStart` is the app that a new process finds in front.
    | { type: 'app'; packageName: string | null; atStart: boolean };

export interface OutsideChange {
    stream: Stream;
    from: number;
    to: number;
}

/** What working out a target needs. */
export interface Scene extends VolumeState {
    phone: AudioReading;
    world: World;
}

/**
 * The step's working copy, and then its outcome: the new state and the writes to make. The step's
 * parts assign to the fields of the turn and of `ledger`, and never change what those fields point
 * to, so the state handed in stays as it was.
 */
export interface Turn extends Scene {
    writes: Write[];
    /** The last step's writes that the phone took. */
    landed: Write[];
    outside: OutsideChange[];
    /** The user caused this step. */
    manual: boolean;
    /** The one level that a control asked for, and the state to go back to if it is refused. */
    asked: (Request & { before: VolumeState }) | null;
}

export const beginTurn = (state: VolumeState, phone: AudioReading, world: World): Turn => ({
    ledger: { ...state.ledger },
    mute: state.mute,
    devices: state.devices,
    holds: state.holds,
    refusal: state.refusal,
    lastWriteIgnored: state.lastWriteIgnored,
    phone,
    world,
    writes: [],
    landed: [],
    outside: [],
    manual: false,
    asked: null,
});
