import type { PagePhone } from './usePhone';

const TICK_MS = 50;

/** Moves the phone's clock with the computer's, for as long as the phone asks for that. */
export function followRealTime(phone: PagePhone) {
    let ticker: number | null = null;
    let lastTick = 0;

    function tick() {
        const elapsed = Date.now() - lastTick;
        lastTick += elapsed;
        phone.advance(Math.max(0, elapsed));
    }

    phone.inside.watch(() => {
        const { realTime } = phone.inside.system.state;
        if (realTime && ticker === null) {
            lastTick = Date.now();
            ticker = window.setInterval(tick, TICK_MS);
        } else if (!realTime && ticker !== null) {
            window.clearInterval(ticker);
            ticker = null;
        }
    });
}
