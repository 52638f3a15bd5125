import type { ScreenState } from '@/native/ScreenState';
import type { ScreenMetrics, Size } from '@/types/overlay';
import type { AppProcess } from './appProcess';
import type { PhoneState } from './state';
import type { System } from './system';
import { isAppInFront } from './visibility';

const STATUS_BAR_DP = 32;
const NAVIGATION_BAR_DP = 48;

/** The navigation bar stays on the phone's short side, so it is on the right in landscape. */
export function metricsOf({ width, height }: Size): ScreenMetrics {
    const right = width > height ? NAVIGATION_BAR_DP : 0;
    const bottom = NAVIGATION_BAR_DP - right;
    return { width, height, insets: { top: STATUS_BAR_DP, right, bottom, left: 0 } };
}

const readScreen = (state: PhoneState) => ({
    on: state.display !== 'off',
    appInFront: isAppInFront(state),
    screenReader: state.screenReader,
});

export function changeScreen({ state, process }: System, change: Partial<PhoneState>) {
    const before = readScreen(state);
    const { on, appInFront, screenReader } = readScreen(Object.assign(state, change));
    if (
        on !== before.on ||
        appInFront !== before.appInFront ||
        screenReader !== before.screenReader
    ) {
        process?.events.screen.emit();
    }
    if (appInFront && !before.appInFront) {
        process?.events.permissions.emit();
    }
}

export const screenPort = ({ state }: System, { events }: AppProcess): ScreenState => ({
    read: () => readScreen(state),
    onChange: events.screen.subscribe,
});

export function screenControls(system: System) {
    const setDisplay = (display: PhoneState['display']) =>
        changeScreen(system, { display, shadeOpen: false });

    function setScreenSize(width: number, height: number) {
        system.state.size = { width, height };
        system.process?.events.metrics.emit();
    }

    return {
        /** Off is asleep and locked; on is awake and unlocked. */
        setScreen: (on: boolean) => setDisplay(on ? 'unlocked' : 'off'),
        /** Awake, on the lock screen. */
        lock: () => setDisplay('locked'),
        setScreenReader: (screenReader: boolean) => changeScreen(system, { screenReader }),
        setFontScale: (fontScale: number) => changeScreen(system, { fontScale }),
        setScreenSize,
        rotate: () => setScreenSize(system.state.size.height, system.state.size.width),
    };
}
