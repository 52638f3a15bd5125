import { undoableChanges } from '@/services/HistoryService';
import { BUDS, HOME, LOUD, setUp, WORK } from './harness';

const changes = (user) => user.stored('history');
const undoable = (user) => undoableChanges(user.state('history').items, user.state('levels'));

test('automatic changes are listed with their cause, and changes by hand are not', () => {
    const user = setUp();
    user.pick('normal');
    user.set('media', 30);
    user.open(LOUD);
    user.set('media', 60);
    user.open(HOME);
    const cause = { kind: 'rule', name: 'Music' };
    expect(changes(user)).toMatchObject([
        { stream: 'media', from: 60, to: 30, cause, ended: true },
        { stream: 'media', from: 30, to: 90, cause, ended: false },
    ]);
});

test('the last 100 are kept, until cleared', () => {
    const user = setUp();
    for (let visit = 0; visit < 60; visit++) {
        [LOUD, HOME].forEach((app) => user.open(app));
    }
    expect(changes(user)).toHaveLength(100);
    user.inApp(({ history }) => history.clear());
    expect(changes(user)).toEqual([]);
});

test('undo puts back all that the latest event changed, once', () => {
    const user = setUp({ schedules: [WORK] });
    const before = user.steps();
    user.at('Tue 9:00');
    user.inApp(({ history }) => history.undoLatest());
    user.advance(120_000);
    expect(user.steps()).toEqual(before);
    expect(undoable(user)).toEqual([]);
});

test('a change that is no longer in force cannot be undone', () => {
    const user = setUp();
    user.open(LOUD);
    expect(undoable(user)).toHaveLength(1);
    user.pressKey('down');
    expect(undoable(user)).toEqual([]);
});

test('the limit is listed for each output, but once for a key that keeps hitting it', () => {
    const user = setUp({ settings: { headphoneLimitPct: 20 } });
    ['wired', BUDS].forEach((output) => user.routeTo(output));
    user.pressKey('up');
    expect(changes(user).map(({ output }) => output)).toEqual([BUDS, 'wired']);
});
