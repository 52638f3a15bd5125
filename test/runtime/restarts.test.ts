import { HOME, LOUD, QUIET, setUp } from './harness';

test('a restart never raises playing media, and the level is not lost either', () => {
    const user = setUp();
    user.set('media', 80);
    user.open(QUIET);
    user.setPlaying(true);
    user.killAtWrite(1, 'before');
    user.open(HOME);
    expect(user.shown('media')).toMatchObject({ steps: 2, obstacle: 'playing' });
    user.setPlaying(false);
    expect(user.steps().media).toBe(12);
});

test.each([
    ['left a quiet app', QUIET, HOME, 2, 5],
    ['opened a loud app', HOME, LOUD, 5, 14],
])('nor does it when the user %s in the meantime', (_, from, to, playing, stopped) => {
    const user = setUp();
    user.open(from);
    user.setPlaying(true);
    user.together(() => {
        user.killApp();
        user.openApp(to);
    });
    user.advance(1000);
    expect(user.steps().media).toBe(playing);
    user.setPlaying(false);
    expect(user.steps().media).toBe(stopped);
});

test.each([
    ['a restart', (user) => user.killApp(), 14],
    ['a reboot', (user) => user.reboot(), 5],
])('%s just after an app came forward ends at the level of what is in front', (_, die, steps) => {
    const user = setUp();
    user.open(QUIET);
    user.openApp(LOUD);
    user.advance(100);
    die(user);
    expect(user.steps().media).toBe(steps);
});

describe.each(['before', 'after'])('a kill just %s the write', (when) => {
    test('does not lose a ring change made under Do Not Disturb', () => {
        const user = setUp();
        user.setDnd(true);
        user.killAtWrite(1, when);
        user.set('ring', 30);
        expect(user.steps().ring).toBe(2);
    });

    test('does not lose a media change made during a call', () => {
        const user = setUp();
        user.setCall(true);
        user.setSteps('media', 11);
        user.killAtWrite(1, when);
        user.set('media', 20);
        expect(user.steps().media).toBe(3);
    });

    test('does not lose a media change while Do Not Disturb only seems to mute media', () => {
        const user = setUp();
        user.setCall(true);
        user.setSteps('media', 0);
        user.setDnd(true);
        user.killAtWrite(1, when);
        user.set('media', 20);
        expect(user.steps().media).toBe(3);
    });

    test('does not lose the notification change that shows the link to ring', () => {
        const user = setUp({}, { linkedRing: true });
        user.killAtWrite(1, when);
        user.set('notification', 30);
        expect(user.steps()).toMatchObject({ ring: 2, notification: 2 });
    });
});
