import type { Stream } from '@/types/audio';
import { SILENT, type Cause } from '@/types/levels';
import { pctFor } from '@/utils/steps';
import { followsRinger } from '@/utils/streams';
import type { Scene, Turn, Write } from './model';
import { ceilingOf, heardSteps, isLocked, isMasked, leaderOf, put, slotOf } from './slots';
import { targetOf, type Target } from './targets';

// Ring goes last: it wins where the two are linked, and silent can block the others.
const WRITE_ORDER: Stream[] = ['media', 'alarm', 'call', 'notification', 'ring'];
const LOCK: Cause = { kind: 'lock', name: '' };

/** Writing ring or notification could end a Do Not Disturb that the user started. */
export const waitsForDnd = (scene: Scene, stream: Stream) =>
    followsRinger(stream)
        ? scene.ledger.dnd === 'theirs'
        : scene.phone.dnd && isMasked(scene, stream);

const waits = (turn: Turn, stream: Stream) =>
    isMasked(turn, stream) ||
    waitsForDnd(turn, stream) ||
    (stream === 'notification' && targetOf(turn, 'ring').steps <= 0);

/** The step to write now: the target, unless something says to leave the phone as it is. */
function goalOf(turn: Turn, stream: Stream, target: Target, present: number): number {
    const hold = turn.holds[stream];
    const asItIs = Math.min(present, ceilingOf(turn, stream));
    const holdStands =
        hold?.wanted === target.steps &&
        present !== target.steps &&
        (hold.obstacle !== 'playing' || turn.phone.playing);
    if (holdStands && present === hold.actual) {
        return hold.obstacle === 'device' ? asItIs : present;
    }
    if (turn.ledger.unconfirmed[slotOf(stream, turn.phone.output)] !== undefined) {
        return asItIs;
    }
    if (holdStands && (hold.obstacle === 'safety' || hold.obstacle === 'playing')) {
        return hold.actual;
    }
    turn.holds = put(turn.holds, stream, undefined);
    return target.steps;
}

function reasonFor(turn: Turn, stream: Stream, { cause, replaces }: Target): Write['reason'] {
    const { ledger } = turn;
    const slot = slotOf(stream, turn.phone.output);
    const last = ledger.causes[slot];
    const present = cause ?? replaces;
    if (last?.kind !== present?.kind || last?.name !== present?.name) {
        ledger.causes = put(ledger.causes, slot, present);
    }
    if (turn.manual) {
        return null;
    }
    if (isLocked(turn, stream) && turn.outside.some((change) => change.stream === stream)) {
        return { cause: LOCK, ended: false };
    }
    const named = cause ?? last;
    return named ? { cause: named, ended: cause === null } : null;
}

/** Also notes each write in the ledger, which is saved before any is made. */
export function planWrites(turn: Turn): Write[] {
    const { ledger, phone } = turn;
    const { output } = phone;
    const writes: Write[] = [];
    ledger.ringerRequest = null;
    for (const stream of WRITE_ORDER) {
        const byHand = turn.asked?.stream === stream;
        if (leaderOf(turn, stream) !== stream || (!byHand && waits(turn, stream))) {
            continue;
        }
        const target = targetOf(turn, stream);
        const from = heardSteps(phone, stream);
        const steps = goalOf(turn, stream, target, from);
        if (steps === from && steps !== target.steps) {
            continue;
        }
        const reason = reasonFor(turn, stream, target);
        if (steps !== from) {
            ledger.sent = put(ledger.sent, slotOf(stream, output), steps);
            ledger.silencedAt = steps === SILENT ? turn.world.now : ledger.silencedAt;
            const pct = pctFor(steps, target.pct, phone.steps[stream]);
            if (byHand && (followsRinger(stream) || isMasked(turn, stream))) {
                ledger.ringerRequest = { stream, pct };
            }
            writes.push({ stream, output, from, steps, pct, reason });
        }
    }
    return writes;
}
