import type { TextStyle } from 'react-native';

// Android finds a bundled font by its file name, so each weight is a family of its own.
const REGULAR = 'Inter-Regular';
const MEDIUM = 'Inter-Medium';
const SEMIBOLD = 'Inter-SemiBold';
const BOLD = 'Inter-Bold';

export const TYPE = {
    display: { fontFamily: BOLD, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
    title: { fontFamily: BOLD, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
    subtitle: { fontFamily: BOLD, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
    heading: { fontFamily: BOLD, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
    row: { fontFamily: MEDIUM, fontSize: 16, lineHeight: 22 },
    rowStrong: { fontFamily: SEMIBOLD, fontSize: 16, lineHeight: 22 },
    input: { fontFamily: REGULAR, fontSize: 16 },
    button: { fontFamily: SEMIBOLD, fontSize: 15, lineHeight: 20, letterSpacing: 0.2 },
    body: { fontFamily: REGULAR, fontSize: 14, lineHeight: 20 },
    label: { fontFamily: SEMIBOLD, fontSize: 14, lineHeight: 20 },
    value: { fontFamily: SEMIBOLD, fontSize: 14, lineHeight: 20, fontVariant: ['tabular-nums'] },
    chip: { fontFamily: SEMIBOLD, fontSize: 13, lineHeight: 18 },
    detail: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
    caption: { fontFamily: REGULAR, fontSize: 12, lineHeight: 16 },
    badge: { fontFamily: SEMIBOLD, fontSize: 12, lineHeight: 16 },
    overline: {
        fontFamily: BOLD,
        fontSize: 12,
        lineHeight: 16,
        letterSpacing: 1.2,
        textTransform: 'uppercase',
    },
} satisfies Record<string, TextStyle>;

export type TypeVariant = keyof typeof TYPE;
