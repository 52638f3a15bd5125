export const BUTTON_NAME = 'Open volume panel';

/** A finger that has moved less than this is still tapping. */
export const TOUCH_SLOP_DP = 10;
/** A second tap this soon after the panel opened is a bounce. It allows for a shaky hand. */
export const BOUNCE_MS = 400;

/** How long the host stays awake after a change, which outlasts every overlay animation. */
export const HOST_SETTLE_MS = 500;
/** The wait before a crashed window is drawn again. It doubles with each failure. */
export const FIRST_RETRY_MS = 1000;

export const PANEL = {
    width: 364,
    /** In landscape, on a screen with at least `twoColumnsFrom` to spare. */
    twoColumnWidth: 700,
    twoColumnsFrom: 560,
    margin: 8,
    /** How far above the button its top lies, which puts the volume rows beside the thumb. */
    rise: 210,
    /** Kept free below it, so that a note has room to appear without moving a row. */
    growingRoom: 72,
} as const;

/** How far a key, a screen reader or an easy touch button moves brightness and boost. */
export const PANEL_STEP_PCT = 5;

export const INDICATOR = { width: 60, height: 196, margin: 12, lingerMs: 800 } as const;

export const NOTICE_WINDOW = { width: 360, margin: 16 } as const;
