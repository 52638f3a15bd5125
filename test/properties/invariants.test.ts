import { followsRinger } from '@/utils/streams';
import { BY_HAND, events, EVERYDAY, FAULTS, perform, phones, startOn } from './generators';
import { holds } from './holds';
import { ALWAYS, snapshot, WHEN_OBEYED } from './invariants';

function brokenBy(user, event, invariants) {
    const before = snapshot(user);
    perform(user, event);
    const after = snapshot(user);
    const movedRinger = BY_HAND.includes(event[0]) && followsRinger(event[1]);
    user.movedRingerUnderDnd = before.dnd && (user.movedRingerUnderDnd || movedRinger);
    const broken = Object.keys(invariants).filter(
        (name) => !invariants[name](event, before, after, user),
    );

    const isSound = ({ stream, steps, result }) => {
        const { min, max } = after.levels.streams[stream];
        return Number.isInteger(steps) && steps >= min && steps <= max && result !== 'stale';
    };
    if (!user.writes.splice(0).every(isSound)) {
        broken.push('writes are whole steps, in range, to the current output');
    }
    user.setPlaying(after.playing);
    const echoed = snapshot(user);
    const isQuiet =
        echoed.volumeWrites === after.volumeWrites && echoed.ledger.own === after.ledger.own;
    // With late alarms, any event may be the first to notice a boundary.
    if (!isQuiet && echoed.windows === after.windows) {
        broken.push('an echo writes nothing and changes no own level');
    }
    return broken;
}

const keeps = (invariants) => (setup, history) => {
    const user = startOn(setup);
    const broken = history.flatMap((event) => brokenBy(user, event, invariants));
    expect([...broken, ...user.read().crashes]).toEqual([]);
    // Whatever was saved along the way must open with no repair.
    user.killApp();
    expect(user.state('format').repaired).toBe(false);
};

test('the invariants hold through everyday use, kills and reboots', () =>
    holds(phones, events(...EVERYDAY, 'play'), keeps({ ...ALWAYS, ...WHEN_OBEYED })));

test('they hold through revoked access, refused writes and deaths between writes', () =>
    holds(phones, events(...EVERYDAY, ...FAULTS, 'play'), keeps(ALWAYS)));
