import { HOME, setUp, WORK } from '../runtime/harness';

function idlePhone(records) {
    const phone = setUp(records);
    phone.open(HOME);
    phone.advance(1000);
    return {
        ...phone,
        openPanel: () => phone.inApp(({ overlays }) => overlays.openPanel()),
        showing: () =>
            Object.entries(phone.read().windows).flatMap(([id, { shown }]) => (shown ? id : [])),
    };
}

describe('the host', () => {
    test('sleeps, with no timer left, once the panel has closed', () => {
        const phone = idlePhone();
        expect(phone.read()).toMatchObject({ hostAwake: false, pendingTimers: 0 });
        phone.openPanel();
        phone.advance(4999);
        expect(phone.read().hostAwake).toBe(true);
        phone.advance(1000);
        expect(phone.read()).toMatchObject({ hostAwake: false, pendingTimers: 0 });
    });

    test('stays awake under a finger, and sleeps after a touch that did nothing', () => {
        const phone = idlePhone();
        phone.touchOverlay(true);
        phone.advance(60_000);
        expect(phone.read().hostAwake).toBe(true);
        phone.touchOverlay(false);
        phone.advance(500);
        expect(phone.read().hostAwake).toBe(false);
    });

    test('is not woken by a day of schedules, rules, keys and the screen going off', () => {
        const phone = idlePhone({ schedules: [WORK] });
        const { hostWakes } = phone.read();
        phone.open('com.example.music');
        phone.setSteps('media', 2);
        phone.advance(12 * 3_600_000);
        phone.setScreen(false);
        phone.advance(12 * 3_600_000);
        phone.setScreen(true);
        expect(phone.read().volumeWrites).toBeGreaterThan(2);
        expect(phone.read().hostWakes).toBe(hostWakes);
    });

    test('draws a button made in the dark once the screen lights up', () => {
        const phone = idlePhone();
        phone.setScreen(false);
        phone.killApp();
        phone.advance(60_000);
        expect(phone.read().hostAwake).toBe(false);
        phone.setScreen(true);
        expect(phone.read().hostAwake).toBe(true);
    });

    test.each([{ buttonColor: '#FFFFFF' }, { buttonSizeDp: 80 }, { edgeEnabled: true }])(
        'wakes to draw %j',
        (change) => {
            const phone = idlePhone();
            phone.inApp(({ changeSettings }) => changeSettings(change));
            expect(phone.read().hostAwake).toBe(true);
        },
    );
});

describe('the panel', () => {
    test('closes with the screen and lets the host go at once', () => {
        const phone = idlePhone({ settings: { panelTimeout: 'never' } });
        phone.openPanel();
        phone.advance(3_600_000);
        expect(phone.showing()).toContain('panel');
        phone.setScreen(false);
        expect(phone.showing()).toEqual(['button']);
        expect(phone.read()).toMatchObject({ hostAwake: false, pendingTimers: 0 });
    });

    test('times out only once no screen reader is on', () => {
        const phone = idlePhone({ settings: { panelTimeout: '15s' } });
        phone.openPanel();
        phone.setScreenReader(true);
        phone.advance(60_000);
        phone.setScreenReader(false);
        phone.advance(14_999);
        expect(phone.showing()).toContain('panel');
        phone.advance(1);
        expect(phone.showing()).toEqual(['button']);
    });

    test('goes with the master switch and does not come back open', () => {
        const phone = idlePhone();
        phone.openPanel();
        phone.setService(false);
        expect(phone.read().windows).toEqual({});
        phone.setService(true);
        expect(phone.showing()).toEqual(['button']);
    });
});

test('strips switched on later still lie under the button', () => {
    const phone = idlePhone();
    phone.inApp(({ changeSettings }) => changeSettings({ edgeEnabled: true, edgeSide: 'both' }));
    expect(phone.showing()).toEqual(['edgeLeft', 'edgeRight', 'button']);
});

test('a hidden button comes back when the app in front can no longer be known', () => {
    const phone = idlePhone({ settings: { hiddenInApps: [HOME] } });
    expect(phone.showing()).toEqual([]);
    phone.setAccess('accessibility', false);
    expect(phone.showing()).toEqual(['button']);
});

test.each([
    ['over another app', () => {}, true],
    ['over our own app', (phone) => phone.open('com.thumbwheel'), false],
    ['while the panel is open', (phone) => phone.openPanel(), false],
    ['on a dark screen', (phone) => phone.setScreen(false), false],
])('whether a notice has its own window %s', (_, prepare, shown) => {
    const phone = idlePhone();
    prepare(phone);
    phone.inApp(({ notices }) => notices.show({ icon: 'check', text: 'Done' }));
    expect(phone.showing().includes('notice')).toBe(shown);
});
