import type { RingerMode } from '@/types/audio';
import type { Profile } from '@/types/records';
import type { Settings } from '@/types/settings';

export const NO_DATE = new Date(0).toISOString();
export const UNNAMED_DEVICE = 'Bluetooth device';

export const DEFAULT_SETTINGS: Settings = {
    serviceEnabled: false,
    startOnBoot: true,
    onboardingDone: false,
    buttonVisible: true,
    buttonSizeDp: 56,
    buttonOpacity: 90,
    buttonColor: '#000000',
    buttonX: null,
    buttonY: null,
    buttonDroppedOn: null,
    hiddenInApps: [],
    theme: 'default',
    panelTimeout: '5s',
    easyTouch: false,
    edgeEnabled: false,
    edgeSide: 'right',
    edgeWidthDp: 16,
    edgeHeightPct: 40,
    edgeSensitivity: 4,
    haptics: true,
    shakeEnabled: false,
    shakeThreshold: 'medium',
    boostPct: 0,
    dimPct: 0,
    dimFloorPct: 80,
    lockedStreams: [],
    lockOffered: [],
    headphoneLimitPct: null,
    activeProfileId: null,
    manualOverride: false,
};

const builtIn = (
    name: string,
    [media, ring, notification, alarm, call]: [number, number, number, number, number],
    ringerMode: RingerMode,
): Profile => ({
    id: name.toLowerCase(),
    name,
    builtIn: true,
    media,
    ring,
    notification,
    alarm,
    call,
    ringerMode,
    createdAt: NO_DATE,
});

export const NORMAL_PROFILE = builtIn('Normal', [50, 70, 70, 70, 70], 'normal');

export const BUILT_IN_PROFILES = [
    NORMAL_PROFILE,
    builtIn('Meeting', [10, 0, 0, 70, 70], 'vibrate'),
    builtIn('Silent', [0, 0, 0, 70, 70], 'silent'),
    builtIn('Outdoor', [100, 100, 100, 100, 100], 'normal'),
];
