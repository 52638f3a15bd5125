import type { PanelTimeout } from '@/types/settings';

export const APP_DEBOUNCE_MS = 300;
export const SCHEDULE_CHECK_MS = 60_000;
export const SHAKE_COOLDOWN_MS = 1000;
export const NOTICE_MS = 3000;
export const NOTICE_WITH_ACTION_MS = 10_000;

/** Audio can leave a device before Android says so, and its memory must not take that level. */
export const BLUETOOTH_LEARN_MS = 500;
/** For this long after it becomes the output, a device may announce a level of its own. */
export const BLUETOOTH_ANNOUNCE_MS = 8000;

export const PANEL_TIMEOUT_MS: Record<PanelTimeout, number | null> = {
    '5s': 5000,
    '15s': 15_000,
    never: null,
};
