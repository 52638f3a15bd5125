import { BUDS, setUp } from './harness';

describe('boost', () => {
    const boost = (user, pct) => user.inApp((app) => app.boost.set(pct));
    const live = (user) => user.read().boostPct;

    test('the default applies on the speaker alone, while the service runs', () => {
        const user = setUp({ settings: { boostPct: 40 } });
        expect(live(user)).toBe(40);
        user.routeTo(BUDS);
        expect(live(user)).toBe(0);
        user.route('speaker');
        expect(live(user)).toBe(40);
        user.setService(false);
        expect(live(user)).toBe(0);
    });

    test('a new default is heard at once, for one storage write', () => {
        const user = setUp();
        const { storageWrites } = user.read();
        user.inApp((app) => app.changeSettings({ boostPct: 30 }));
        expect(user.read()).toMatchObject({ boostPct: 30, storageWrites: storageWrites + 1 });
    });

    test('the live one outlasts a kill but not a reboot', () => {
        const user = setUp({ settings: { boostPct: 40 } });
        boost(user, 10);
        user.killApp();
        expect(live(user)).toBe(10);
        user.reboot();
        expect(live(user)).toBe(40);
    });

    test('a device that refuses it shows 0 and says so', async () => {
        const user = setUp({}, { boostSupported: false });
        boost(user, 50);
        await user.flush();
        expect(user.state('boost')).toMatchObject({ pct: 0, unsupported: true });
        expect(user.read().crashes).toEqual([]);
    });

    test('a lost effect is attached again, and shown as off if it keeps going', () => {
        const user = setUp();
        boost(user, 50);
        user.loseBoost();
        expect(live(user)).toBe(50);
        user.loseBoost();
        expect([live(user), user.state('boost').pct]).toEqual([0, 0]);
    });
});

describe('the dimmer', () => {
    async function dimmed(prepare = () => {}) {
        const user = setUp();
        prepare(user);
        user.inApp(({ brightness }) => brightness.set(-80));
        await user.flush();
        return user;
    }

    test('starts at the system minimum, outlasts a kill and keeps to its floor', async () => {
        const user = await dimmed();
        user.killApp();
        expect(user.read()).toMatchObject({ brightnessPct: 0, dimAlpha: 0.8 });
        user.inApp((app) => app.changeSettings({ dimFloorPct: 30 }));
        expect(user.read().dimAlpha).toBe(0.3);
    });

    test('one notification button makes the screen readable', async () => {
        const user = await dimmed();
        user.pressNotification('clearDimmer');
        expect(user.read()).toMatchObject({ brightnessPct: 40, dimAlpha: 0 });
        expect(user.read().notifications.dimmer).toBeUndefined();
    });

    test('adaptive brightness gives way, and comes back with that button', async () => {
        const user = await dimmed((phone) => phone.setAdaptiveBrightness(true));
        expect(user.read()).toMatchObject({ adaptiveBrightness: false, brightnessPct: 0 });
        user.pressNotification('clearDimmer');
        expect(user.read().adaptiveBrightness).toBe(true);
    });

    test.each([
        ['a reboot', (user) => user.reboot()],
        ['stopping the service', (user) => user.setService(false)],
        ['losing the overlay', (user) => user.setAccess('overlay', false)],
        ["Android's own slider", (user) => user.setBrightness(50)],
    ])('%s clears it', async (_, event) => {
        const user = await dimmed();
        event(user);
        user.advance(1000);
        expect([user.read().dimAlpha, user.stored('settings').dimPct]).toEqual([0, 0]);
    });
});
