export const ACCESSES = [
    'overlay',
    'writeSettings',
    'accessibility',
    'notifications',
    'bluetooth',
    'dnd',
    'exactAlarm',
] as const;
export type Access = (typeof ACCESSES)[number];

export type Grants = Record<Access, boolean>;

/** Pages of Android's settings that mend something other than a missing permission. */
export type SystemPage = 'appInfo' | 'battery' | 'sound';
