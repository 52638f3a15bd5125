import type { ShakeThreshold } from '@/types/settings';

export const RANGES = {
    buttonSizeDp: { min: 32, max: 96 },
    buttonOpacity: { min: 20, max: 100 },
    edgeWidthDp: { min: 8, max: 40 },
    edgeHeightPct: { min: 30, max: 100 },
    edgeSensitivity: { min: 1, max: 10 },
    boostPct: { min: 0, max: 100 },
    dimFloorPct: { min: 0, max: 80 },
    headphoneLimitPct: { min: 10, max: 100 },
} as const;

export const PROFILE_NAME_MAX = 30;
export const HISTORY_LENGTH = 100;
export const TIMED_PROFILE_MINUTES = [30, 60, 120] as const;

/** What each swing must reach, in m/s². A runner falls at 9.8 at most, so even low is above it. */
export const SHAKE_FORCE: Record<ShakeThreshold, number> = { low: 11, medium: 15, high: 20 };
