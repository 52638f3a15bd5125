import { btDevice, CAR, LOUD, setUp } from './harness';

const locked = (records = {}) => setUp({ settings: { lockedStreams: ['media'] }, ...records });

describe('a lock', () => {
    test.each(['up', 'down'])('holds against a key stuck %s for ten minutes', (key) => {
        const user = locked({ btDevices: [btDevice(CAR, { media: 60 })] });
        user.routeTo(CAR);
        user.setStuckKey(key);
        user.advance(1000);
        const before = user.read();
        user.advance(600_000);
        const after = user.read();
        expect([after.steps.media, user.memory(CAR).media]).toEqual([9, 60]);
        expect(after.volumeWrites - before.volumeWrites).toBe(20 * 600);
        expect(after.stored).toEqual(before.stored);
    });

    test('lets our own controls and rules through, and keeps a mute', () => {
        const user = locked();
        user.pressWidget('up');
        expect(user.steps().media).toBe(6);
        user.open(LOUD);
        expect(user.steps().media).toBe(14);
        user.toggleMute();
        user.pressKey('up');
        expect(user.steps().media).toBe(0);
    });

    test('does not fight the phone lowering loud headphones', () => {
        const user = locked();
        user.routeTo('wired');
        user.set('media', 100);
        user.setSteps('media', 10);
        expect([user.steps().media, user.writes.length]).toEqual([10, 1]);
    });

    test("accepts a refused level that lands once the user confirms the phone's warning", () => {
        const user = locked();
        user.routeTo('wired');
        user.setSafeStep(10);
        user.set('media', 80);
        user.setSteps('media', 12);
        expect(user.shown('media')).toMatchObject({ steps: 12, obstacle: null });
    });

    test('still holds when the phone refuses the target', () => {
        const user = locked();
        user.routeTo('wired');
        user.setSafeStep(10);
        user.open(LOUD);
        user.pressKey('down');
        user.pressKey('down');
        expect(user.writes.map(({ steps }) => steps)).toEqual([14, 5, 5]);
    });
});

describe('the offer of a lock', () => {
    function fight(user, rounds) {
        user.setStuckKey('down');
        for (let round = 0; round < rounds; round++) {
            user.set('media', 60);
            user.advance(2000);
        }
        return user.state('lockOffer').stream;
    }

    test('comes when a second correction is driven back, and locks at the corrected level', () => {
        const user = setUp();
        expect(fight(user, 1)).toBeNull();
        expect(fight(user, 1)).toBe('media');
        user.inApp(({ guard }) => guard.acceptOffer());
        user.advance(2000);
        expect([user.steps().media, user.state('lockOffer').stream]).toEqual([9, null]);
    });

    test.each([
        ['on another output', (user) => user.routeTo('wired'), 5],
        ['over a profile picked since', (user) => user.pick('meeting'), 2],
    ])('locks without bringing the corrected level back %s', (_, moveOn, steps) => {
        const user = setUp();
        fight(user, 2);
        moveOn(user);
        user.inApp(({ guard }) => guard.acceptOffer());
        user.advance(2000);
        expect(user.steps().media).toBe(steps);
    });

    test('comes once', () => {
        const user = setUp();
        fight(user, 2);
        user.inApp(({ guard }) => guard.declineOffer());
        user.reboot();
        expect(fight(user, 3)).toBeNull();
    });
});

describe('the headphone limit', () => {
    const limited = () => setUp({ settings: { headphoneLimitPct: 50 } });

    test.each([
        ['the slider', (user) => user.set('media', 100)],
        ['the widget', (user) => user.pressWidget('up', 9)],
        ['the keys', (user) => user.setSteps('media', 15)],
        ['a rule', (user) => user.open(LOUD)],
    ])('stops %s', (_, raise) => {
        const user = limited();
        user.routeTo('wired');
        raise(user);
        expect(user.steps().media).toBe(7);
    });

    test('stays when the service is switched off, and still stops our own controls', () => {
        const user = limited();
        user.routeTo('wired');
        user.set('media', 100);
        user.setService(false);
        expect(user.steps().media).toBe(7);
        user.set('media', 100);
        expect(user.steps().media).toBe(7);
        user.killApp();
        user.pressWidget('up', 9);
        expect(user.steps().media).toBe(7);
    });

    test('needs the service to stop the keys, and catches up at the next start', () => {
        const user = limited();
        user.routeTo('wired');
        user.setService(false);
        user.killApp();
        user.setSteps('media', 14);
        expect(user.steps().media).toBe(14);
        user.pressWidget('up');
        expect(user.steps().media).toBe(7);
    });

    test('stops boost, and leaves the speaker alone', () => {
        const user = limited();
        user.set('media', 100);
        expect(user.steps().media).toBe(15);
        user.routeTo(CAR);
        user.inApp(({ boost }) => boost.set(50));
        expect([user.read().boostPct, user.state('boost').blockedBy]).toEqual([0, 'limit']);
    });
});
