import type { Frame, SurfaceId } from '@/types/overlay';
import { mapStreams } from '@/utils/streams';
import { metricsOf } from './screen';
import { levelOf } from './soundLevels';
import type { System } from './system';
import { overlaysCanShow } from './visibility';
import { toLocalTime } from './zone';

export interface WindowReading extends Frame {
    /** The app wants it on the screen. */
    shown: boolean;
    /** It is shown, and Android is not hiding it. */
    visible: boolean;
}

export const readAudio = ({ state: { sound, counts }, process }: System) => ({
    steps: mapStreams((stream) => levelOf(sound, stream)),
    ringerMode: sound.ringerMode,
    dnd: sound.dnd !== null,
    output: sound.output,
    playing: sound.playing,
    inCall: sound.inCall,
    boostPct: process?.boostPct ?? 0,
    volumeWrites: counts.volumeWrites,
});

function readWindows(system: System) {
    const windows: Partial<Record<SurfaceId, WindowReading>> = {};
    system.process?.windows.forEach(({ frame, shown }, id) => {
        windows[id] = { ...frame, shown, visible: shown && overlaysCanShow(system) };
    });
    return windows;
}

export function readPhone(system: System) {
    const { state, process } = system;
    const windows = readWindows(system);
    const button = state.grants.overlay && windows.button?.shown ? windows.button : null;
    return {
        ...state.counts,
        ...readAudio(system),
        mediaByOutput: { ...state.sound.media },
        mediaKeys: [...state.mediaKeys],
        brightnessPct: state.brightness.pct,
        adaptiveBrightness: state.brightness.adaptive,
        dimAlpha: state.grants.overlay && process ? process.dimAlpha : 0,
        button: button && { x: button.x, y: button.y, size: button.width },
        windows,
        screen: metricsOf(state.size),
        display: state.display,
        frontApp: state.frontApp,
        shadeOpen: state.shadeOpen,
        settingsPage: state.settings?.page ?? null,
        prompt: process?.dialog ? { ...process.dialog.prompt } : null,
        grants: { ...state.grants },
        alive: process !== null,
        serviceRunning: state.serviceRunning,
        notifications: { ...state.notifications },
        widget: { muted: state.flags.muted },
        tile: { active: state.flags.buttonShown },
        flags: { ...state.flags },
        now: state.now,
        time: toLocalTime(state.zone, state.now),
        pendingTimers: process?.timers.size ?? 0,
        pendingAlarm: state.alarm,
        hostAwake: process?.hostAwake ?? false,
        // The alarm's receiver holds one until JavaScript has taken the action.
        wakeLockHeld: state.waitingActions.includes('alarm'),
        sensorOn: process?.events.motion.isHeard() ?? false,
        stored: { ...state.stored },
        crashes: [...state.crashes],
    };
}
