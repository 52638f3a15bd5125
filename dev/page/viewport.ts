import { useSyncExternalStore } from 'react';
import type { Size } from '@/types/overlay';
import { metricsOf } from '../phone/screen';
import { DEFAULT_SIZE } from '../phone/state';
import type { PagePhone } from './usePhone';

const DESK_MARGIN = 64;

/** A page with room for the control panel beside the phone. */
const desk = matchMedia('(min-width: 900px) and (min-height: 560px)');

function watchDesk(listener: () => void) {
    desk.addEventListener('change', listener);
    return () => desk.removeEventListener('change', listener);
}

export const useIsDesk = () => useSyncExternalStore(watchDesk, () => desk.matches);

export const screenSizeForPage = (): Size =>
    desk.matches
        ? { ...DEFAULT_SIZE, height: Math.min(DEFAULT_SIZE.height, innerHeight - DESK_MARGIN) }
        : { width: innerWidth, height: innerHeight };

/** Keeps the phone's screen, the style sheets and React Native's idea of the window in step. */
export function fitToPage(phone: PagePhone) {
    const { system, watch } = phone.inside;
    const { style, classList } = document.documentElement;
    const viewport = visualViewport!;
    let published: Size | null = null;

    // react-native-web takes `Dimensions` from here, and the app's window is the phone's screen.
    Object.defineProperties(viewport, {
        width: { get: () => system.state.size.width / viewport.scale },
        height: { get: () => system.state.size.height / viewport.scale },
    });

    function publish() {
        if (published === system.state.size) {
            return;
        }
        published = system.state.size;
        const { insets, ...size } = metricsOf(published);
        for (const [name, dp] of Object.entries(size)) {
            style.setProperty(`--screen-${name}`, `${dp}px`);
        }
        for (const [side, dp] of Object.entries(insets)) {
            style.setProperty(`--inset-${side}`, `${dp}px`);
        }
        classList.toggle('desk', desk.matches);
        classList.toggle('landscape', size.width > size.height);
        viewport.dispatchEvent(new Event('resize'));
    }

    watch(publish);
    // The web slider measures its place on the page again only after a scroll, and windows move.
    addEventListener(
        'pointerdown',
        ({ isPrimary }) => isPrimary && document.dispatchEvent(new Event('scroll')),
        { capture: true },
    );
    addEventListener('resize', () => {
        const { width, height } = screenSizeForPage();
        phone.setScreenSize(width, height);
    });
}
