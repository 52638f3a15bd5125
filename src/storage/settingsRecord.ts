import * as v from 'valibot';
import { DEFAULT_SETTINGS } from '@/config/defaults';
import { RANGES } from '@/config/ranges';
import {
    EDGE_SIDES,
    PANEL_THEMES,
    PANEL_TIMEOUTS,
    SHAKE_THRESHOLDS,
    type Settings,
} from '@/types/settings';
import { parseHexColor } from '@/utils/hexColor';
import { amount, flag, stream, text, within } from './fieldSchemas';
import { objectReader } from './salvage';

const length = v.pipe(amount, v.minValue(1));

export const readSettings = objectReader<Settings>(
    {
        serviceEnabled: flag,
        startOnBoot: flag,
        onboardingDone: flag,
        buttonVisible: flag,
        buttonSizeDp: within(RANGES.buttonSizeDp),
        buttonOpacity: within(RANGES.buttonOpacity),
        buttonColor: v.pipe(v.string(), v.transform(parseHexColor), v.string()),
        buttonX: v.nullable(amount),
        buttonY: v.nullable(amount),
        buttonDroppedOn: v.nullable(v.object({ width: length, height: length, size: length })),
        hiddenInApps: v.array(text),
        theme: v.picklist(PANEL_THEMES),
        panelTimeout: v.picklist(PANEL_TIMEOUTS),
        easyTouch: flag,
        edgeEnabled: flag,
        edgeSide: v.picklist(EDGE_SIDES),
        edgeWidthDp: within(RANGES.edgeWidthDp),
        edgeHeightPct: within(RANGES.edgeHeightPct),
        edgeSensitivity: within(RANGES.edgeSensitivity),
        haptics: flag,
        shakeEnabled: flag,
        shakeThreshold: v.picklist(SHAKE_THRESHOLDS),
        boostPct: within(RANGES.boostPct),
        dimPct: within(RANGES.dimFloorPct),
        dimFloorPct: within(RANGES.dimFloorPct),
        lockedStreams: v.array(stream),
        lockOffered: v.array(stream),
        headphoneLimitPct: v.nullable(within(RANGES.headphoneLimitPct)),
        activeProfileId: v.nullable(text),
        manualOverride: flag,
    },
    DEFAULT_SETTINGS,
);
