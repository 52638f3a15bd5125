import type { EdgeSide, PanelTheme, PanelTimeout, ShakeThreshold } from '@/types/settings';

export const formatCount = (amount: number, noun: string) =>
    `${amount || 'No'} ${noun}${amount === 1 ? '' : 's'}`;
export const formatDp = (dp: number) => `${dp} dp`;
export const formatBoost = (pct: number) => (pct > 0 ? `+${pct}%` : 'Off');
export const formatDim = (pct: number) => (pct > 0 ? `−${pct}%` : 'Off');

export const EDGE_SIDE_TEXTS = {
    left: { label: 'Left', summary: 'Left edge' },
    right: { label: 'Right', summary: 'Right edge' },
    both: { label: 'Both', summary: 'Both edges' },
} satisfies Record<EdgeSide, object>;

export const SHAKE_TEXTS = {
    low: { label: 'Low', hint: 'A light shake' },
    medium: { label: 'Medium', hint: 'A firm shake' },
    high: { label: 'High', hint: 'A hard shake' },
} satisfies Record<ShakeThreshold, object>;

export const THEME_TEXTS = {
    default: { label: 'Default', hint: 'Clear in daylight' },
    dark: { label: 'Dark', hint: 'Gentle at night' },
    minimal: { label: 'Minimal', hint: 'Just the controls' },
} satisfies Record<PanelTheme, object>;

export const TIMEOUT_TEXTS = {
    '5s': { label: '5 s' },
    '15s': { label: '15 s' },
    never: { label: 'Never' },
} satisfies Record<PanelTimeout, object>;
