import { createStore } from 'zustand/vanilla';
import type { Device } from '@/native/Device';
import type { AudioReading, Stream } from '@/types/audio';
import type { Levels } from '@/types/levels';
import type { Notice } from '@/types/notices';
import type { ProfileWindow } from '@/types/windows';
import { toPct } from '@/utils/steps';
import { mapStreams } from '@/utils/streams';

export interface Agenda {
    /** The open windows that count, the one in force first. */
    open: ProfileWindow[];
    next: ProfileWindow | null;
    /** Days since 1970, by the wall clock. */
    today: number;
    is24Hour: boolean;
}

export interface LiveBoost {
    pct: number;
    /** The device refused the last attempt. */
    unsupported: boolean;
    /** What keeps it at 0 for now. */
    blockedBy: 'call' | 'limit' | null;
}

const plainLevels = ({ steps, ...phone }: AudioReading): Levels => ({
    ...phone,
    streams: mapStreams((stream) => {
        const { current, ...range } = steps[stream];
        const pct = toPct(current, range);
        return { ...range, pct, steps: current, muted: false, obstacle: null, cause: null };
    }),
    silentFallback: false,
    lastWriteIgnored: false,
});

export const readAccess = ({ permissions }: Device) => ({
    ...permissions.read(),
    batteryRestricted: permissions.isBatteryRestricted(),
});

/** What the app knows of the phone right now. None of it is saved. */
export const createLiveStores = (device: Device) => ({
    access: createStore(() => readAccess(device)),
    screen: createStore(() => device.screen.read()),
    levels: createStore(() => plainLevels(device.audio.read())),
    brightness: createStore(() => device.brightness.read()),
    boost: createStore<LiveBoost>(() => ({ pct: 0, unsupported: false, blockedBy: null })),
    agenda: createStore<Agenda>(() => ({ open: [], next: null, today: 0, is24Hour: true })),
    /** The app in use, after the debounce. Null while it cannot be known. */
    frontApp: createStore<{ packageName: string | null }>(() => ({ packageName: null })),
    /** The names of connected Bluetooth devices, by address. */
    links: createStore<{ names: ReadonlyMap<string, string> }>(() => ({ names: new Map() })),
    /** The master switch is on and Android has started the service. */
    service: createStore(() => ({ running: false })),
    panel: createStore(() => ({ open: false })),
    notice: createStore<{ current: Notice | null }>(() => ({ current: null })),
    saveFailure: createStore<{ error: unknown }>(() => ({ error: null })),
    /** A stream that a stuck key seems to drive, until the user answers. */
    lockOffer: createStore<{ stream: Stream | null }>(() => ({ stream: null })),
});
