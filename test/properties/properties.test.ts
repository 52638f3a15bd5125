import fc from 'fast-check';
import { followsRinger } from '@/utils/streams';
import { CAR, HOME, LOUD, QUIET, setUp } from '../runtime/harness';
import {
    AUTOMATIC,
    BY_HAND,
    CHOICES,
    events,
    FAULTS,
    OUTPUTS,
    perform,
    phones,
    RUNS,
    schedules,
    startOn,
} from './generators';
import { ALWAYS, snapshot, WHEN_OBEYED } from './invariants';

const EVERYDAY = [...AUTOMATIC, ...BY_HAND, ...CHOICES, 'dnd'];

/** Asynchronous, so that each run's promises settle and its phone can be collected. */
function holds(first, second, check, numRuns = RUNS.numRuns) {
    const property = fc.asyncProperty(first, second, async (a, b) => check(a, b));
    return fc.assert(property, { ...RUNS, numRuns, unbiased: true });
}

jest.setTimeout(3_600_000);

function sound(user) {
    const { volumeWrites, ...heard } = user.readAudio();
    return heard;
}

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
};

test('the invariants hold through everyday use, kills and reboots', () =>
    holds(phones, events(...EVERYDAY, 'play'), keeps({ ...ALWAYS, ...WHEN_OBEYED })));

test('they hold through revoked access, refused writes and deaths between writes', () =>
    holds(phones, events(...EVERYDAY, ...FAULTS, 'play'), keeps(ALWAYS)));

test('a kill before, between or after the writes ends in the same levels as no kill', () =>
    // The list of changes is written last, so a kill can cost it an entry, and undo its subject.
    holds(
        phones,
        events(...EVERYDAY.filter((kind) => kind !== 'undo'), 'killAtWrite', 'killAtWrite'),
        (setup, history) => {
            const [killed, spared] = [startOn(setup), startOn(setup)];
            for (const drawn of history) {
                // A request that the phone refuses is taken back by the read-back, which a kill skips.
                const event = drawn[0] === 'dnd' ? drawn.slice(0, 2) : drawn;
                perform(killed, event);
                if (!event[0].startsWith('kill')) {
                    perform(spared, event);
                }
                expect(sound(killed)).toEqual(sound(spared));
            }
        },
    ));

test('automatic events leave no residue', () =>
    holds(phones, events(...AUTOMATIC, 'pickFor', 'limit'), (setup, history) => {
        const [busy, idle] = [startOn(setup), startOn({ ...setup, schedules: [] })];
        history.forEach((event) => perform(busy, event));
        busy.inApp(({ stores }) => stores.schedules.setState({ items: [] }));
        [
            ['limit', null],
            ['call', false],
            ['open', HOME],
        ].forEach((event) => perform(busy, event));
        busy.setTime('2027-02-01T00:00');
        // The car's own memory may differ from the level that Bluetooth devices share.
        const comparable = OUTPUTS.filter(
            (output) => !setup.carAutoApply || !output.includes(':') || output === CAR,
        );
        for (const output of comparable) {
            [busy, idle].forEach((user) => user.routeTo(output));
            expect(sound(busy)).toEqual(sound(idle));
        }
    }));

test('one app to another ends as it does by way of the home screen', () =>
    holds(phones, events(...EVERYDAY), (setup, history) => {
        const [direct, byHome] = [startOn(setup), startOn(setup)];
        // An outside change that the ringer hides is found whenever the ringer next comes on.
        const visible = history.filter(
            ([kind, name]) => kind !== 'outside' || name !== 'notification',
        );
        [direct, byHome].forEach((user) => visible.forEach((event) => perform(user, event)));
        [direct, byHome].forEach((user) => user.advance(500));
        const next = direct.state('frontApp').packageName === LOUD ? QUIET : LOUD;
        direct.advance(300);
        byHome.open(HOME);
        [direct, byHome].forEach((user) => user.open(next));
        expect(sound(direct)).toEqual(sound(byHome));
    }));

describe.each([
    ['an ordinary night', '2027-01-09T20:00'],
    ['the night the clocks go forward', '2027-03-27T20:00'],
    ['the night the clocks go back', '2027-10-30T20:00'],
])('on %s', (_, saturdayEvening) => {
    const zone = 'Europe/Berlin';
    const DAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
    const WEEK = 7 * 1440;
    const format = new Intl.DateTimeFormat('en-GB', {
        timeZone: zone,
        weekday: 'short',
        hour: '2-digit',
        minute: '2-digit',
    });

    /** Walks back minute by minute to the latest start whose window reaches the present. */
    function oracle(list, instant) {
        const [day, hour, minute] = format.format(instant).split(/\W+/);
        const now = DAYS.indexOf(day) * 1440 + hour * 60 + Number(minute);
        const lengthOf = ({ startMin, endMin }) => (endMin - startMin + 1440) % 1440;
        for (let ago = 0; ago < 1440; ago++) {
            const then = (now - ago + WEEK) % WEEK;
            const started = list.filter(
                (item) =>
                    item.enabled &&
                    item.startMin === then % 1440 &&
                    item.days.toString(2).padStart(7, '0')[6 - Math.floor(then / 1440)] === '1' &&
                    lengthOf(item) > ago,
            );
            if (started.length > 0) {
                return started.reduce((a, b) => (lengthOf(b) <= lengthOf(a) ? b : a)).profileId;
            }
        }
        return null;
    }

    test('the open window matches a minute-by-minute oracle, awake or asleep', () =>
        holds(
            schedules,
            fc.boolean(),
            (list, awake) => {
                const user = setUp({ schedules: list }, { zone });
                user.setTime(saturdayEvening);
                user.setScreen(awake);
                // Boundaries fall on quarter hours, so this looks at each and at the minute before it.
                for (let look = 0; look < 80; look++) {
                    user.advance((look % 2 === 0 ? 14 : 1) * 60_000);
                    const now = user.app().device.clock.now();
                    expect(user.state('settings').activeProfileId).toBe(oracle(list, now));
                }
            },
            Math.ceil(RUNS.numRuns / 4),
        ));
});
