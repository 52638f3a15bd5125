export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const RADIUS = {
    badge: 4,
    well: 12,
    card: 16,
    dialog: 20,
    panel: 24,
    sheet: 32,
    round: 999,
} as const;

export const SIZE = {
    /** The least that a thumb can hit. */
    target: 48,
    button: 52,
    well: 44,
    /** Content stops growing here, in landscape and on tablets. */
    page: 640,
    dialog: 420,
} as const;

export const ICON = { inline: 16, regular: 20, action: 24, empty: 56 } as const;

export const OPACITY = { pressed: 0.7, disabled: 0.4 } as const;
