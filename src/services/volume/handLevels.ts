import type { Stream } from '@/types/audio';
import type { Slot } from '@/types/levels';
import type { BtDevice } from '@/types/records';
import { replaceOrAdd, without } from '@/utils/lists';
import { findDevice } from '@/utils/lookup';
import { pctFor, toSteps } from '@/utils/steps';
import type { Turn } from './model';
import { forgetObstacle } from './obstacles';
import { ceilingOf, outputOf, put, slotOf } from './slots';
import { autoAppliedDevice, chargeOf, presentLayers } from './targets';

export function changeDevice(turn: Turn, address: string | null, change: Partial<BtDevice>) {
    const device = findDevice(turn.devices, address);
    if (device) {
        turn.devices = replaceOrAdd(turn.devices, device, { ...device, ...change });
    }
}

/** Gives a level to whichever layer is in charge of the slot. */
export function handTo(turn: Turn, slot: Slot, pct: number, layers = presentLayers(turn)) {
    const { ledger } = turn;
    const { visit, window } = layers;
    const { layer } = chargeOf(turn, slot, layers);
    if (layer === 'visit' && visit) {
        ledger.visit = { ...visit, hand: put(visit.hand, slot, pct) };
    } else if (layer === 'window' && window) {
        const old = ledger.windowHands.find(({ key }) => key === window.key);
        const hand = put(old?.hand ?? {}, slot, pct);
        // Last in the list, so that the latest hand wins when several windows end together.
        ledger.windowHands = [
            ...without(ledger.windowHands, old),
            { key: window.key, start: window.start, hand },
        ];
    } else {
        ledger.own = put(ledger.own, slot, pct);
        changeDevice(turn, outputOf(slot), { media: pct });
    }
}

/** Once the user sets an audible level, the mute icon must not bring back an older, louder one. */
export function outdateBeforeLowest({ ledger, phone }: Turn, stream: Stream, pct: number) {
    const range = phone.steps[stream];
    if (ledger.beforeLowest[stream] !== undefined && toSteps(pct, range) > range.min) {
        ledger.beforeLowest = put(ledger.beforeLowest, stream, undefined);
    }
}

/** A change by the user, through our controls or around them. */
export function setByHand(turn: Turn, stream: Stream, wantedPct: number) {
    const { ledger, phone } = turn;
    const range = phone.steps[stream];
    const steps = Math.min(toSteps(wantedPct, range), ceilingOf(turn, stream));
    const pct = pctFor(steps, wantedPct, range);
    const slot = slotOf(stream, phone.output);
    ledger.unconfirmed = put(ledger.unconfirmed, slot, undefined);
    forgetObstacle(turn, stream);
    outdateBeforeLowest(turn, stream, pct);

    if (stream === 'media' && turn.mute.muted) {
        turn.mute = { ...turn.mute, muted: false };
    }
    if (stream === 'call' && phone.inCall) {
        changeDevice(turn, phone.output, { call: pct });
        if (autoAppliedDevice(turn, phone.output)) {
            return;
        }
        ledger.callLevel = pct;
    }
    handTo(turn, slot, pct);
    if (stream === 'ring') {
        // Turning the ringer back on lets the app's rule in, which must not then take it over.
        handTo(turn, slot, pct);
    }
}
