import { BLUETOOTH_ANNOUNCE_MS, BLUETOOTH_LEARN_MS } from '@/config/timings';
import { STREAMS, type Stream } from '@/types/audio';
import { isRecent } from '@/utils/isRecent';
import { isBluetooth, isHeadphones } from '@/utils/outputs';
import { toPct, toSteps } from '@/utils/steps';
import { setByHand } from './handLevels';
import type { OutsideChange, Turn } from './model';
import { heardSteps, isLocked, isMasked, leaderOf, put, slotOf } from './slots';
import { meetDevice } from './surroundings';
import { targetOf } from './targets';

const MOST_PUT_BACKS = 3;

export function learnUnconfirmed(turn: Turn, stream: Stream) {
    const { ledger, phone } = turn;
    const slot = slotOf(stream, phone.output);
    const steps = ledger.seen[slot];
    if (ledger.unconfirmed[slot] !== undefined && steps !== undefined) {
        setByHand(turn, stream, toPct(steps, phone.steps[stream]));
    }
    ledger.unconfirmed = put(ledger.unconfirmed, slot, undefined);
}

/** A key moves one step. The phone's hearing protection drops loud headphones to a middle level. */
const looksLikeHearingProtection = ({ phone }: Turn, { stream, from, to }: OutsideChange) =>
    stream === 'media' &&
    isHeadphones(phone.output) &&
    from - to >= 2 &&
    to >= phone.steps.media.max / 2;

/** Decides whether it was the user. A change that is not learned gets undone by the next write. */
function judge(turn: Turn, change: OutsideChange) {
    const { ledger, phone, world } = turn;
    const { stream, from, to } = change;
    const slot = slotOf(stream, phone.output);
    const { arrival } = ledger;
    turn.outside.push(change);
    ledger.unconfirmed = put(ledger.unconfirmed, slot, undefined);
    if (stream === 'media' && to === 0 && turn.mute.muted) {
        return;
    }

    const announced =
        stream === 'media' &&
        Math.abs(to - from) >= 2 &&
        isRecent(arrival?.at, world.now, BLUETOOTH_ANNOUNCE_MS);
    if (arrival && announced) {
        ledger.arrival = { ...arrival, putBacks: arrival.putBacks + 1 };
        if (arrival.putBacks >= MOST_PUT_BACKS && !isLocked(turn, stream)) {
            const wanted = targetOf(turn, stream).steps;
            turn.holds = put(turn.holds, stream, { wanted, actual: to, obstacle: 'device' });
        }
        return;
    }
    if (isLocked(turn, stream) && !looksLikeHearingProtection(turn, change)) {
        return;
    }
    if (isBluetooth(phone.output) && (stream === 'media' || (stream === 'call' && phone.inCall))) {
        ledger.unconfirmed = put(ledger.unconfirmed, slot, world.now);
    } else {
        setByHand(turn, stream, toPct(to, phone.steps[stream]));
    }
}

/** A write that read back as refused can still land, as when the user confirms Android's warning. */
function acceptLateWrite(turn: Turn, stream: Stream, steps: number): boolean {
    const { refusal } = turn;
    const requested =
        refusal?.stream === stream && toSteps(refusal.pct, turn.phone.steps[stream]) === steps;
    if (requested) {
        setByHand(turn, stream, refusal.pct);
    } else if (turn.holds[stream]?.wanted !== steps) {
        return false;
    }
    turn.lastWriteIgnored = false;
    return true;
}

function compare(turn: Turn, stream: Stream) {
    const { ledger, phone } = turn;
    const slot = slotOf(stream, phone.output);
    const steps = heardSteps(phone, stream);
    const seen = ledger.seen[slot];
    const isEcho = steps === ledger.sent[slot];
    ledger.sent = put(ledger.sent, slot, undefined);
    if (isMasked(turn, stream) && !isEcho) {
        return;
    }
    ledger.seen = put(ledger.seen, slot, steps);
    if (ledger.own[slot] === undefined) {
        ledger.own = put(ledger.own, slot, toPct(steps, phone.steps[stream]));
        if (stream === 'media') {
            meetDevice(turn);
        }
    } else if (
        seen !== undefined &&
        steps !== seen &&
        !isEcho &&
        !acceptLateWrite(turn, stream, steps)
    ) {
        judge(turn, { stream, from: seen, to: steps });
    }
}

/** Finds what differs from what we last saw or sent. */
export function absorbReading(turn: Turn) {
    for (const stream of STREAMS) {
        if (leaderOf(turn, stream) === stream) {
            compare(turn, stream);
            const since = turn.ledger.unconfirmed[slotOf(stream, turn.phone.output)];
            if (!isRecent(since, turn.world.now, BLUETOOTH_LEARN_MS)) {
                learnUnconfirmed(turn, stream);
            }
        }
    }
}
