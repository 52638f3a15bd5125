import { APP_PALETTES, BLACK, PANEL_PALETTES, WHITE } from '@/theme';

const TEXT_TONES = ['text', 'muted', 'danger', 'granted', 'caution', 'boost'];
const CONTROL_TONES = ['accent', 'outline'];

function luminance(color) {
    expect(color).toMatch(/^#[0-9A-F]{6}$/);
    const [red, green, blue] = color
        .match(/\w\w/g)
        .map((pair) => parseInt(pair, 16) / 255)
        .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(ink, ground) {
    const ratio = (luminance(ink) + 0.05) / (luminance(ground) + 0.05);
    return Math.max(ratio, 1 / ratio);
}

const pairsBelow = (least, palette, tones) =>
    tones.flatMap((tone) =>
        ['page', 'card', 'well']
            .filter((ground) => !(contrast(palette[tone], palette[ground]) >= least))
            .map((ground) => `${tone} on ${ground}`),
    );

test('the measure agrees with known ratios', () => {
    expect(contrast(BLACK, WHITE)).toBeCloseTo(21);
    expect(contrast('#767676', WHITE)).toBeCloseTo(4.54);
});

describe.each([
    ...Object.entries(APP_PALETTES).map(([name, palette]) => [`${name} app`, palette]),
    ...Object.entries(PANEL_PALETTES).map(([name, palette]) => [`${name} panel`, palette]),
])('the %s palette', (_name, palette) => {
    test('has text at 4.5:1 on every ground', () => {
        expect(pairsBelow(4.5, palette, TEXT_TONES)).toEqual([]);
        expect(contrast(palette.onAccent, palette.accent)).toBeGreaterThanOrEqual(4.5);
    });

    test('has controls at 3:1 on every ground', () => {
        expect(pairsBelow(3, palette, CONTROL_TONES)).toEqual([]);
    });
});
