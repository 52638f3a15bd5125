import { NORMAL_PROFILE } from '@/config/defaults';
import type { Stream } from '@/types/audio';
import { clamp } from '@/utils/clamp';
import { isRecent } from '@/utils/isRecent';
import { pctFor, toPct, toSteps } from '@/utils/steps';
import { setByHand } from './handLevels';
import { beginTurn, type Command, type Request, type Turn } from './model';
import { forgetObstacle, refuse } from './obstacles';
import { learnUnconfirmed } from './outsideChanges';
import { applyEdit, pickProfile } from './profileCommands';
import { ceilingOf, heardSteps, leaderOf, put, slotOf } from './slots';
import { chargeOf, targetOf } from './targets';

const SAME_DRAG_MS = 1000;

function presentPct(turn: Turn, stream: Stream) {
    const range = turn.phone.steps[stream];
    return pctFor(range.current, targetOf(turn, stream).pct, range);
}

const waitsForRinger = ({ phone }: Turn, stream: Stream) =>
    stream === 'notification' && phone.ringerMode !== 'normal';

function beginRequest(turn: Turn, stream: Stream, pct: number) {
    const { ledger, phone } = turn;
    // The user changes the level that they see, so a call hides it no longer.
    if (stream === 'media' && !ledger.mediaMutedByDnd) {
        ledger.seen = put(ledger.seen, slotOf(stream, phone.output), phone.steps.media.current);
    }
    turn.asked = { stream, pct, before: beginTurn(turn, phone, turn.world) };
}

export function ask(turn: Turn, stream: Stream, pct: number) {
    turn.manual = true;
    beginRequest(turn, stream, pct);
    setByHand(turn, stream, pct);
    if (waitsForRinger(turn, stream)) {
        refuse(turn, { stream, pct }, turn.ledger.dnd === 'theirs' ? 'dnd' : 'ringerOff');
        turn.asked = null;
    }
}

function rememberBeforeLowest(turn: Turn, stream: Stream) {
    turn.ledger.beforeLowest = put(turn.ledger.beforeLowest, stream, presentPct(turn, stream));
}

function set(turn: Turn, stream: Stream, pct: number) {
    const range = turn.phone.steps[stream];
    const steps = toSteps(pct, range);
    const refusal = waitsForRinger(turn, stream) ? null : turn.refusal;
    // A drag passes many percents within one step, and the phone has just refused this one.
    if (
        refusal?.stream === stream &&
        refusal.pct !== pct &&
        toSteps(refusal.pct, range) === steps &&
        isRecent(refusal.at, turn.world.now, SAME_DRAG_MS)
    ) {
        return;
    }
    if (stream !== 'media' && steps === range.min && range.current > range.min + 1) {
        rememberBeforeLowest(turn, stream);
    }
    ask(turn, stream, pct);
}

function nudge(turn: Turn, stream: Stream, by: number) {
    const range = turn.phone.steps[stream];
    const steps = clamp(range.current + by, range.min, ceilingOf(turn, stream));
    if (steps !== range.current) {
        ask(turn, stream, toPct(steps, range));
    }
}

function toggleLowest(turn: Turn, stream: Stream) {
    const { ledger } = turn;
    const range = turn.phone.steps[stream];
    if (range.current > range.min) {
        rememberBeforeLowest(turn, stream);
        ask(turn, stream, 0);
        return;
    }
    const before = [ledger.beforeLowest[stream], ledger.own[stream]].find(
        (pct) => pct !== undefined && toSteps(pct, range) > range.min,
    );
    ask(turn, stream, before ?? NORMAL_PROFILE[stream]);
}

function toggleMediaMute(turn: Turn) {
    const { ledger, mute, phone } = turn;
    if (mute.muted) {
        const target = chargeOf(turn, slotOf('media', phone.output)).pct;
        const savedCounts =
            ledger.mutedOn === phone.output && toSteps(mute.restoreMedia, phone.steps.media) > 0;
        ask(turn, 'media', savedCounts ? Math.min(mute.restoreMedia, target) : target);
        return;
    }
    learnUnconfirmed(turn, 'media');
    beginRequest(turn, 'media', 0);
    turn.mute = { muted: true, restoreMedia: presentPct(turn, 'media') };
    ledger.mutedOn = phone.output;
    forgetObstacle(turn, 'media');
}

function undo(turn: Turn, levels: Request[]) {
    const { ledger, phone } = turn;
    const waitingSteps = ledger.seen.notification;
    const ringerReturns = levels.some(({ stream, pct }) => stream === 'ring' && pct > 0);
    // Otherwise the change that waited for the ringer would follow the undo.
    if (ringerReturns && heardSteps(phone, 'ring') <= 0 && waitingSteps !== undefined) {
        setByHand(turn, 'notification', toPct(waitingSteps, phone.steps.notification));
    }
    levels.forEach(({ stream, pct }) => setByHand(turn, leaderOf(turn, stream), pct));
}

export function obey(turn: Turn, command: Command) {
    turn.manual = true;
    switch (command.type) {
        case 'set':
            return set(turn, leaderOf(turn, command.stream), clamp(command.pct, 0, 100));
        case 'nudge':
            return nudge(turn, leaderOf(turn, command.stream), command.by);
        case 'toggleMute':
            return command.stream === 'media'
                ? toggleMediaMute(turn)
                : toggleLowest(turn, leaderOf(turn, command.stream));
        case 'undo':
            return undo(turn, command.levels);
        case 'pick':
            return pickProfile(turn, command.profile);
        case 'edit':
            return applyEdit(turn, command.before, command.profile);
    }
}
