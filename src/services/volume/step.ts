import { STREAMS, type AudioReading, type Stream } from '@/types/audio';
import { toPct } from '@/utils/steps';
import { ask, obey } from './commands';
import { forgetDeletedDevices } from './deletedDevices';
import { endClosedWindows, moveToApp } from './endings';
import { setByHand } from './handLevels';
import { beginTurn, type Turn, type VolumeEvent, type VolumeState, type World } from './model';
import { absorbReading } from './outsideChanges';
import { planWrites } from './planWrites';
import { readBack } from './readBack';
import { leaderOf, put, slotOf } from './slots';
import { followSurroundings } from './surroundings';
import { targetOf } from './targets';

/** A restart comes at a moment that the user did not choose, so it raises nothing that plays. */
function holdPlayingMedia(turn: Turn) {
    const wanted = targetOf(turn, 'media').steps;
    const actual = turn.phone.steps.media.current;
    if (turn.phone.playing && wanted > actual) {
        turn.holds = put(turn.holds, 'media', { wanted, actual, obstacle: 'playing' });
    }
}

function start(turn: Turn, bootCount: number, before: VolumeState) {
    const { ledger, phone, world } = turn;
    const media = phone.steps.media;
    if (ledger.bootCount !== bootCount) {
        ledger.bootCount = bootCount;
        moveToApp(turn, null);
    }
    const wasWriting = (stream: Stream) =>
        before.ledger.sent[slotOf(stream, phone.output)] !== undefined;
    // With the service off, nothing made the mute follow the output. What is audible stays so.
    if (!world.enabled && turn.mute.muted && media.current > 0 && !wasWriting('media')) {
        setByHand(turn, 'media', toPct(media.current, media));
    }
    // Any other unfinished write follows from its target, but these could be made to wait.
    const { ringerRequest } = before.ledger;
    if (ringerRequest && wasWriting(ringerRequest.stream)) {
        ask(turn, leaderOf(turn, ringerRequest.stream), ringerRequest.pct);
    }
    forgetDeletedDevices(turn);
    holdPlayingMedia(turn);
}

function retry(turn: Turn) {
    for (const stream of STREAMS) {
        const obstacle = turn.holds[stream]?.obstacle;
        if (obstacle === 'dnd' || obstacle === 'ignored') {
            turn.holds = put(turn.holds, stream, undefined);
        }
    }
    const { refusal } = turn;
    if (refusal?.stream === 'ring' && refusal.obstacle === 'dnd' && turn.world.dndAccess) {
        ask(turn, refusal.stream, refusal.pct);
    }
}

function handle(turn: Turn, event: VolumeEvent, before: VolumeState) {
    switch (event.type) {
        case 'check':
        case 'written':
            return;
        case 'start':
            return start(turn, event.bootCount, before);
        case 'retry':
            return retry(turn);
        case 'deviceDeleted':
            return forgetDeletedDevices(turn);
        case 'app':
            moveToApp(turn, event.packageName);
            if (event.atStart) {
                holdPlayingMedia(turn);
            }
            return;
        default:
            return obey(turn, event);
    }
}

/** The only code that decides a level. It is pure: the same arguments give the same outcome. */
export function step(
    state: VolumeState,
    event: VolumeEvent,
    phone: AudioReading,
    world: World,
): Readonly<Turn> {
    const turn = beginTurn(state, phone, world);
    followSurroundings(turn);
    if (event.type === 'written') {
        readBack(turn, event);
    }
    endClosedWindows(turn);
    if (!world.enabled) {
        moveToApp(turn, null);
    }
    absorbReading(turn);
    handle(turn, event, state);
    turn.writes = planWrites(turn);
    return turn;
}
