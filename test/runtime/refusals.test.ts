import { OBSTACLE_TEXTS, SAVE_FAILED_TEXT } from '@/config/messages';
import { HOME, LOUD, setUp, WORK } from './harness';

describe('under Do Not Disturb', () => {
    function refusedRing() {
        const user = setUp({}, { denied: ['dnd'] });
        user.setDnd(true);
        user.set('ring', 100);
        return user;
    }

    test('the ring slider gives a notice and the true level without access', () => {
        const user = refusedRing();
        expect(user.notice()).toBe(OBSTACLE_TEXTS.dnd);
        expect(user.shown('ring')).toMatchObject({ steps: 5, pct: 71.43, obstacle: 'dnd' });
        expect(user.read().crashes).toEqual([]);
    });

    test('granting access carries the refused move out', () => {
        const user = refusedRing();
        user.setAccess('dnd', true);
        expect(user.shown('ring')).toMatchObject({ steps: 7, obstacle: null });
    });

    test.each([
        ['a profile is picked', (user) => user.pick('silent')],
        ['a window opens', (user) => user.inApp(({ profiles }) => profiles.pickFor('silent', 30))],
    ])('a refused move does not go off with access once %s', (_, overtake) => {
        const user = refusedRing();
        overtake(user);
        user.setAccess('dnd', true);
        expect(user.readAudio()).toMatchObject({ dnd: true, steps: { ring: 5 } });
    });

    test('a refused move does not go off when it ends', () => {
        const user = refusedRing();
        user.setDnd(false);
        expect(user.shown('ring')).toMatchObject({ steps: 5, obstacle: null });
    });

    test('a window applies what is allowed, and the rest when it ends', () => {
        const user = setUp({ schedules: [WORK] });
        user.setDnd(true);
        user.at('Tue 9:00');
        expect(user.readAudio()).toMatchObject({ dnd: true, steps: { media: 2, ring: 5 } });
        user.setDnd(false);
        expect(user.readAudio().ringerMode).toBe('vibrate');
    });

    test('an old level that it uncovers does not end a mute', () => {
        const user = setUp();
        user.setCall(true);
        user.routeTo('wired');
        user.setSteps('media', 15);
        user.routeTo('speaker');
        user.setCall(false);
        user.toggleMute();
        user.setDnd(true, { mutesMedia: true });
        user.routeTo('wired');
        user.setDnd(false);
        expect(user.shown('media')).toMatchObject({ steps: 0, muted: true });
    });

    test('the zeros that it causes are not learned', () => {
        const user = setUp();
        user.setDnd(true, { mutesMedia: true, mutesRinger: true });
        user.set('media', 100);
        expect(user.shown('media')).toMatchObject({ steps: 0, obstacle: 'dnd' });
        user.open(LOUD);
        user.setDnd(false);
        expect(user.steps().media).toBe(14);
        user.open(HOME);
        expect(user.steps()).toMatchObject({ media: 5, ring: 5, notification: 5 });
    });
});

test('Silent asks for access from its notice, and goes silent once it has it', () => {
    const user = setUp({}, { denied: ['dnd'] });
    user.pick('silent');
    user.inApp(() => user.state('notice').current.action.run());
    expect(user.read().settingsPage).toBe('dnd');
    user.setAccess('dnd', true);
    expect(user.readAudio().ringerMode).toBe('silent');
});

describe('a phone that ignores writes', () => {
    test('leaves the slider at the true level, with the reason', () => {
        const user = setUp();
        user.setIgnoreWrites(true);
        [79, 80, 81].forEach((pct) => user.set('media', pct));
        expect(user.shown('media')).toMatchObject({ pct: 33.33, obstacle: 'ignored' });
        expect([user.writes.length, user.state('levels').lastWriteIgnored]).toEqual([1, true]);
        user.setIgnoreWrites(false);
        user.set('media', 60);
        expect(user.shown('media')).toMatchObject({ pct: 60, obstacle: null });
        expect(user.state('levels').lastWriteIgnored).toBe(false);
    });

    test('is not asked again until the target changes', () => {
        const user = setUp({ schedules: [WORK] });
        user.setIgnoreWrites(true);
        user.open(LOUD);
        user.advance(30 * 60_000);
        expect([user.writes.length, user.state('settings').manualOverride]).toEqual([1, false]);
    });

    test('is asked again by a later tap on the same step', () => {
        const user = setUp();
        user.setIgnoreWrites(true);
        user.set('media', 79);
        user.setIgnoreWrites(false);
        user.advance(1000);
        user.set('media', 80);
        expect(user.steps().media).toBe(12);
    });

    test('is asked again when the same profile is picked again', () => {
        const user = setUp();
        user.setIgnoreWrites(true);
        user.pick('meeting');
        user.setIgnoreWrites(false);
        user.pick('meeting');
        expect(user.steps()).toMatchObject({ media: 2, ring: 0 });
    });

    test('is no longer blamed once it takes a write', () => {
        const user = setUp();
        user.setIgnoreWrites(true);
        user.set('media', 60);
        user.setIgnoreWrites(false);
        user.open(LOUD);
        expect(user.shown('media')).toMatchObject({ steps: 14, obstacle: null });
    });

    test('is not shown as muted', () => {
        const user = setUp();
        user.setIgnoreWrites(true);
        user.pressWidget('mute');
        expect(user.read().widget.muted).toBe(false);
    });
});

test('a fixed volume and a hearing limit are named as such', () => {
    const user = setUp();
    user.routeTo('wired');
    user.setSafeStep(10);
    user.set('media', 100);
    expect(user.shown('media')).toMatchObject({ steps: 5, obstacle: 'safety' });
    user.setFixedVolume(true);
    user.set('alarm', 100);
    expect(user.shown('alarm')).toMatchObject({ steps: 5, obstacle: 'fixed' });
});

test('an error in a handler is reported, and the next event still works', () => {
    const user = setUp();
    jest.spyOn(user.app().device.audio, 'read').mockImplementationOnce(() => {
        throw new Error('audio server died');
    });
    user.pressWidget('up', 2);
    expect(user.read().crashes).toEqual([expect.stringContaining('audio server died')]);
    expect(user.steps().media).toBe(6);
});

test('a phone too full to save still changes the volume, and says so', () => {
    const user = setUp();
    jest.spyOn(user.app().device.storage, 'set').mockImplementation(() => {
        throw new Error('no space');
    });
    user.set('media', 60);
    expect([user.steps().media, user.notice()]).toEqual([9, SAVE_FAILED_TEXT]);
});

test.each([
    ['the same change is made again', (user) => user.editProfile('library', { media: 40 })],
    ['anything else is saved', (user) => user.set('alarm', 100)],
])('what a full phone could not save is saved when there is room and %s', (_, act) => {
    const user = setUp();
    const set = jest.spyOn(user.app().device.storage, 'set').mockImplementation(() => {
        throw new Error('no space');
    });
    user.editProfile('library', { media: 40 });
    set.mockRestore();
    act(user);
    expect(user.stored('profiles').at(-1).media).toBe(40);
});
