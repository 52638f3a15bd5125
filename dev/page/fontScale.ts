import { Dimensions } from 'react-native';
import { TYPE } from '@/theme';
import type { PagePhone } from './usePhone';

// From Android 14, text that is already large grows less.
const FULLY_SCALED_DP = 16;
const scaled = (dp: number, scale: number) => dp + Math.min(dp, FULLY_SCALED_DP) * (scale - 1);

// Text takes its type as an inline style. Icons are text too, but keep their size on Android.
const scaleRule = (property: string, dp: number, scale: number) =>
    `[style*="${property}: ${dp}px"]:not([style*=Feather]) { ${property}: ${scaled(dp, scale)}px !important; }`;

const rulesFor = (scale: number) =>
    Object.values(TYPE).flatMap((type) => [
        scaleRule('font-size', type.fontSize, scale),
        'lineHeight' in type ? scaleRule('line-height', type.lineHeight, scale) : '',
    ]);

/** Android's font size setting, which react-native-web lacks. */
export function followFontScale(phone: PagePhone) {
    const { system, watch } = phone.inside;
    const sheet = document.head.appendChild(document.createElement('style'));
    let scale = 1;

    // Added before the app's listeners, which are handed the same object.
    Dimensions.addEventListener('change', ({ window }) => {
        window.fontScale = scale;
    });

    watch(() => {
        if (scale !== system.state.fontScale) {
            scale = system.state.fontScale;
            sheet.textContent = scale === 1 ? '' : rulesFor(scale).join('\n');
            visualViewport?.dispatchEvent(new Event('resize'));
        }
    });
}
