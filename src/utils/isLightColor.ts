const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];
// At this luminance black and white have the same contrast, 4.58:1.
const MIDDLE_LUMINANCE = 0.179;

const toLinear = (value: number) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;

/** Whether black reads better than white on this `#RRGGBB`, by WCAG's luminance. */
export function isLightColor(color: string): boolean {
    const luminance = CHANNEL_WEIGHTS.reduce((sum, weight, index) => {
        const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16);
        return sum + weight * toLinear(channel / 255);
    }, 0);
    return luminance > MIDDLE_LUMINANCE;
}
