import type { WriteResult } from '@/native/AudioControl';
import type { Obstacle } from '@/types/levels';
import { isHeadphones } from '@/utils/outputs';
import { setByHand } from './handLevels';
import type { Turn, VolumeState, Write, Written } from './model';
import { forgetRefusal, refuse } from './obstacles';
import { heardSteps, leaderOf, put } from './slots';
import { targetOf } from './targets';

function obstacleTo(turn: Turn, write: Write, result: WriteResult | undefined): Obstacle {
    const { phone } = turn;
    if (phone.fixedVolume) {
        return 'fixed';
    }
    if (result === 'denied' || (phone.dnd && heardSteps(phone, write.stream) <= 0)) {
        return 'dnd';
    }
    const loudInEars =
        write.stream === 'media' &&
        isHeadphones(phone.output) &&
        write.steps > Math.max(write.from, phone.steps.media.max / 2);
    return loudInEars ? 'safety' : 'ignored';
}

/** A refused request must not lie in wait and go off later. */
function takeBack(turn: Turn, { ledger, mute, devices, holds }: VolumeState) {
    const { own, visit, windowHands, beforeLowest, callLevel, mutedOn, causes } = ledger;
    Object.assign(turn.ledger, {
        own,
        visit,
        windowHands,
        beforeLowest,
        callLevel,
        mutedOn,
        causes,
    });
    Object.assign(turn, { mute, devices, holds });
}

/** Compares the writes just made with what the phone now reads. */
export function readBack(turn: Turn, { planned, results }: Written) {
    const { phone } = turn;
    const { asked } = planned;
    turn.manual = planned.manual;

    planned.writes.forEach((write, index) => {
        const { stream } = write;
        const result = results[index];
        if (result === 'stale' || write.output !== phone.output) {
            return;
        }
        if (leaderOf(turn, stream) !== stream) {
            // This write has just shown that the two are linked.
            if (asked?.stream === stream) {
                setByHand(turn, 'ring', asked.pct);
            }
            return;
        }
        const actual = heardSteps(phone, stream);
        if (actual !== write.from) {
            // Any third value is someone else's change, which the comparison picks up.
            turn.lastWriteIgnored = false;
            forgetRefusal(turn, stream);
            turn.landed.push(write);
            return;
        }
        const obstacle = obstacleTo(turn, write, result);
        turn.lastWriteIgnored = obstacle === 'ignored';
        if (asked?.stream === stream) {
            takeBack(turn, asked.before);
            refuse(turn, asked, obstacle);
        } else {
            const wanted = targetOf(turn, stream).steps;
            turn.holds = put(turn.holds, stream, { wanted, actual, obstacle });
        }
    });
}
