import type { PanelTheme } from '@/types/settings';

export interface Palette {
    /** The ground of a screen, or the panel's own surface. */
    page: string;
    card: string;
    /** Behind icons, badges and previews. */
    well: string;
    /** Decoration only. A control's edge or empty track takes `outline`. */
    hairline: string;
    outline: string;
    text: string;
    muted: string;
    accent: string;
    onAccent: string;
    danger: string;
    granted: string;
    caution: string;
    /** Sound above 100%, and nothing else. */
    boost: string;
    scrim: string;
}

export const BLACK = '#000000';
export const WHITE = '#FFFFFF';

const light: Palette = {
    page: WHITE,
    card: '#F9FAFB',
    well: '#F3F4F6',
    hairline: '#E5E7EB',
    outline: '#858B96',
    text: BLACK,
    muted: '#5B6270',
    accent: BLACK,
    onAccent: WHITE,
    danger: '#B91C1C',
    granted: '#047857',
    caution: '#92400E',
    boost: '#C2410C',
    scrim: '#00000080',
};

const dark: Palette = {
    page: BLACK,
    card: '#121212',
    well: '#1A1A1A',
    hairline: '#262626',
    outline: '#6B6B6B',
    text: WHITE,
    muted: '#A0A0A0',
    accent: WHITE,
    onAccent: BLACK,
    danger: '#F87171',
    granted: '#34D399',
    caution: '#FBBF24',
    boost: '#FF8C00',
    scrim: '#000000A6',
};

export const APP_PALETTES = { light, dark };

/** Opaque: with no blur, the app behind would show through as ghost controls. */
export const PANEL_PALETTES: Record<PanelTheme, Palette> = {
    default: light,
    dark: { ...dark, page: '#0C0C0C', card: '#171717', well: '#222222', outline: '#757575' },
    minimal: { ...dark, page: '#141414', card: '#141414', well: '#242424', outline: '#757575' },
};

/** Offered for the floating button. Orange is left out, since it means boost. */
export const BUTTON_SWATCHES = [
    { name: 'Black', color: BLACK },
    { name: 'White', color: WHITE },
    { name: 'Grey', color: '#64748B' },
    { name: 'Red', color: '#DC2626' },
    { name: 'Yellow', color: '#FACC15' },
    { name: 'Green', color: '#16A34A' },
    { name: 'Teal', color: '#0D9488' },
    { name: 'Blue', color: '#2563EB' },
    { name: 'Violet', color: '#7C3AED' },
    { name: 'Pink', color: '#DB2777' },
];
