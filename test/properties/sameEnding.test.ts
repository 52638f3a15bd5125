import { CAR, HOME, LOUD, QUIET } from '../runtime/harness';
import { AUTOMATIC, events, EVERYDAY, OUTPUTS, perform, phones, startOn } from './generators';
import { holds } from './holds';

function sound(user) {
    const { volumeWrites, ...heard } = user.readAudio();
    return heard;
}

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
