import type { IconName } from '@/components/Icon';
import {
    EDGE_SIDE_TEXTS,
    formatBoost,
    formatCount,
    formatDim,
    formatDp,
    SHAKE_TEXTS,
    THEME_TEXTS,
} from '@/components/settings/settingTexts';
import type { Grants } from '@/types/access';
import type { PlainRoute } from '@/types/routes';
import type { Settings } from '@/types/settings';

interface Facts {
    settings: Settings;
    access: Grants;
    boostUnsupported: boolean;
    profileCount: number;
    scheduleCount: number;
    ruleCount: number;
    deviceCount: number;
    /** The Bluetooth device that sound is going to. */
    deviceInUse: string | undefined;
}

export interface Feature {
    route: PlainRoute;
    name: string;
    icon: IconName;
    describe: (facts: Facts) => string;
    /** It is set up to do something, so missing access or the service being off holds it back. */
    inUse?: (facts: Facts) => boolean;
    needs?: keyof Grants;
}

export const FEATURES: Feature[] = [
    {
        route: 'FloatingButton',
        name: 'Floating button',
        icon: 'disc',
        needs: 'overlay',
        inUse: ({ settings }) => settings.buttonVisible,
        describe: ({ settings }) =>
            settings.buttonVisible
                ? `${formatDp(settings.buttonSizeDp)} · ${settings.buttonOpacity}%`
                : 'Hidden',
    },
    {
        route: 'EdgeSwipe',
        name: 'Edge swipe',
        icon: 'sidebar',
        needs: 'overlay',
        inUse: ({ settings }) => settings.edgeEnabled,
        describe: ({ settings }) =>
            settings.edgeEnabled ? EDGE_SIDE_TEXTS[settings.edgeSide].summary : 'Off',
    },
    {
        route: 'AppRules',
        name: 'Per-app',
        icon: 'grid',
        needs: 'accessibility',
        inUse: ({ ruleCount }) => ruleCount > 0,
        describe: ({ ruleCount }) => formatCount(ruleCount, 'rule'),
    },
    {
        route: 'Profiles',
        name: 'Profiles',
        icon: 'sliders',
        inUse: ({ scheduleCount }) => scheduleCount > 0,
        describe: ({ profileCount, scheduleCount }) =>
            scheduleCount > 0
                ? formatCount(scheduleCount, 'schedule')
                : formatCount(profileCount, 'profile'),
    },
    {
        route: 'Bluetooth',
        name: 'Bluetooth',
        icon: 'bluetooth',
        needs: 'bluetooth',
        inUse: ({ deviceCount }) => deviceCount > 0,
        describe: ({ deviceCount, deviceInUse }) =>
            deviceInUse ?? formatCount(deviceCount, 'device'),
    },
    {
        route: 'Booster',
        name: 'Booster and dimmer',
        icon: 'zap',
        inUse: ({ settings, boostUnsupported }) =>
            (settings.boostPct > 0 && !boostUnsupported) || settings.dimPct > 0,
        describe: ({ settings: { boostPct, dimPct }, boostUnsupported }) => {
            if (dimPct > 0) {
                return `Dimmed to ${formatDim(dimPct)}`;
            }
            if (boostUnsupported) {
                return 'Boost not supported';
            }
            return boostPct > 0 ? `Boost ${formatBoost(boostPct)}` : 'No default boost';
        },
    },
    {
        route: 'Shake',
        name: 'Shake',
        icon: 'activity',
        inUse: ({ settings }) => settings.shakeEnabled,
        describe: ({ settings }) =>
            settings.shakeEnabled
                ? `${SHAKE_TEXTS[settings.shakeThreshold].label} threshold`
                : 'Off',
    },
    {
        route: 'Theme',
        name: 'Theme',
        icon: 'droplet',
        describe: ({ settings }) => THEME_TEXTS[settings.theme].label,
    },
];

export type FeatureState = 'unused' | 'working' | 'paused';

export function stateOf({ inUse, needs }: Feature, facts: Facts): FeatureState {
    if (!inUse?.(facts)) {
        return 'unused';
    }
    return facts.settings.serviceEnabled && (!needs || facts.access[needs]) ? 'working' : 'paused';
}
