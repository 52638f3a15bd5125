import type { RingerMode, Stream } from './audio';

// Levels are percentages and dates are ISO strings.

export interface Profile extends Record<Stream, number> {
    id: string;
    name: string;
    builtIn: boolean;
    /** Chooses between vibrate and silent when `ring` is 0. */
    ringerMode: RingerMode;
    createdAt: string;
}

export interface Schedule {
    id: string;
    profileId: string;
    /** Minutes after midnight. An end before the start is on the next day. */
    startMin: number;
    endMin: number;
    /** The days it starts on: Monday is 1 and Sunday is 64. */
    days: number;
    enabled: boolean;
}

export const RULE_STREAMS = ['media', 'ring', 'notification'] as const;
export type RuleStream = (typeof RULE_STREAMS)[number];

/** Null leaves a stream unchanged. */
export interface AppRule extends Record<RuleStream, number | null> {
    packageName: string;
    label: string;
    updatedAt: string;
}

export interface BtDevice {
    address: string;
    name: string;
    media: number;
    call: number | null;
    autoApply: boolean;
    lastSeen: string;
}

export interface MuteState {
    muted: boolean;
    restoreMedia: number;
}
