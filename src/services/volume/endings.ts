import type { BySlot } from '@/types/levels';
import { without } from '@/utils/lists';
import { findWindow } from '@/utils/lookup';
import { toSteps } from '@/utils/steps';
import { handTo } from './handLevels';
import type { Turn } from './model';
import { streamOf } from './slots';
import { chargeOf, presentLayers, type Layers } from './targets';

/** The quieter of a hand level and the returning one stays. A hand-set alarm always does. */
function carryOver(turn: Turn, hand: BySlot, next: Layers) {
    for (const [slot, pct] of Object.entries(hand)) {
        const returning = chargeOf(turn, slot, next);
        if (pct === undefined || returning.cause?.kind === 'bluetooth') {
            continue;
        }
        const range = turn.phone.steps[streamOf(slot)];
        const steps = toSteps(pct, range);
        if (slot === 'alarm' || steps < toSteps(returning.pct, range)) {
            handTo(turn, slot, pct, next);
        } else if (slot === 'ring' && steps <= 0) {
            // The ringer stays off either way, but as the user's choice no rule can undo it.
            handTo(turn, slot, returning.pct, next);
        }
    }
}

export function endClosedWindows(turn: Turn) {
    const { ledger, world } = turn;
    for (const ended of ledger.windowHands) {
        if (!findWindow(world.windows, ended.key)) {
            ledger.windowHands = without(ledger.windowHands, ended);
            // One that opened later applies afresh, so the hand level goes beneath it.
            const resumed = world.windows.find(
                ({ start, end }) => start <= ended.start && end > ended.start,
            );
            carryOver(turn, ended.hand, { visit: null, window: resumed });
        }
    }
}

export function moveToApp(turn: Turn, packageName: string | null) {
    const { ledger } = turn;
    const left = ledger.visit;
    ledger.nextApp = null;
    if (left?.packageName === packageName) {
        return;
    }
    ledger.visit = null;
    carryOver(turn, left?.hand ?? {}, presentLayers(turn));
    ledger.visit = packageName === null ? null : { packageName, hand: {} };
}
