import { clamp } from '@/utils/clamp';

export interface BrightnessScale {
    top: number;
    /** From Android 9 the system slider follows the hybrid log-gamma curve of ITU-R BT.2100. */
    curved: boolean;
}

// Some screens go black at 0.
const BOTTOM = 1;

const A = 0.17883277;
const B = 1 - 4 * A;
const C = 0.5 - A * Math.log(4 * A);

const lightAt = (position: number) =>
    position <= 0.5 ? position ** 2 / 3 : (Math.exp((position - C) / A) + B) / 12;

const positionOf = (light: number) =>
    light <= 1 / 12 ? Math.sqrt(3 * light) : A * Math.log(12 * light - B) + C;

export function pctToSetting(pct: number, { top, curved }: BrightnessScale): number {
    const position = clamp(pct / 100, 0, 1);
    return Math.round(BOTTOM + (curved ? lightAt(position) : position) * (top - BOTTOM));
}

export function settingToPct(value: number, { top, curved }: BrightnessScale): number {
    const light = clamp((value - BOTTOM) / (top - BOTTOM), 0, 1);
    return Math.round(100 * (curved ? positionOf(light) : light));
}
