import { HOME, setUp } from './harness';

function dead(settings) {
    const user = setUp({ settings: { startOnBoot: false, ...settings } });
    user.reboot();
    expect(user.app()).toBeNull();
    return user;
}

const labels = (user) => user.read().notifications.controls?.buttons.map(({ label }) => label);

describe('the widget', () => {
    test('five taps on a dead process are five steps, and the service stops again', () => {
        const user = dead({ serviceEnabled: false });
        user.pressWidget('up', 5);
        expect(user.read()).toMatchObject({
            steps: { media: 10 },
            serviceRunning: false,
            button: null,
        });
        expect(user.read().notifications).toEqual({});
    });

    test('shows the mute, which the keys can end while the process is dead', () => {
        const user = dead({ serviceEnabled: false });
        user.pressWidget('mute');
        expect(user.read()).toMatchObject({ steps: { media: 0 }, widget: { muted: true } });
        user.killApp();
        user.setSteps('media', 8);
        user.pressWidget('up');
        expect(user.read()).toMatchObject({ steps: { media: 9 }, widget: { muted: false } });
    });
});

describe('the tile', () => {
    test('hides and shows the button while the service goes on', () => {
        const user = setUp();
        user.pressTile();
        expect(user.read()).toMatchObject({
            button: null,
            tile: { active: false },
            serviceRunning: true,
        });
        user.pressTile();
        expect(user.read()).toMatchObject({ button: { size: 56 }, tile: { active: true } });
    });

    test.each([true, false])('shows it when nothing runs, master switch %s', (serviceEnabled) => {
        const user = dead({ serviceEnabled });
        user.pressTile();
        expect(user.read()).toMatchObject({ button: { size: 56 }, serviceRunning: true });
    });
});

describe('the notification', () => {
    test('moves media, or the call stream in a call', () => {
        const user = setUp();
        user.pressNotification('Up');
        user.setCall(true);
        user.pressNotification('Down');
        expect(user.steps()).toMatchObject({ media: 6, call: 2 });
        user.setCall(false);
        user.pressNotification('Mute');
        expect([user.steps().media, labels(user)]).toEqual([0, ['Down', 'Unmute', 'Up']]);
    });

    test('the service runs without it, and it appears once allowed', () => {
        const user = setUp({}, { denied: ['notifications'] });
        expect([user.read().serviceRunning, labels(user)]).toEqual([true, undefined]);
        user.setAccess('notifications', true);
        expect(labels(user)).toEqual(['Down', 'Mute', 'Up']);
    });
});

test('an update brings the service back, even without start on boot', () => {
    const user = setUp({ settings: { startOnBoot: false } });
    user.updateApp();
    expect(user.read()).toMatchObject({ serviceRunning: true, button: { size: 56 } });
});

describe('shake', () => {
    test('mutes, rests for a second, then restores', () => {
        const user = setUp({ settings: { shakeEnabled: true } });
        user.open(HOME);
        user.shake();
        user.advance(999);
        user.shake();
        expect([user.steps().media, user.notice()]).toEqual([0, 'Media muted']);
        user.advance(1);
        user.shake();
        expect([user.steps().media, user.notice()]).toEqual([5, 'Media unmuted']);
    });

    test.each([
        ['the feature', (user) => user.inApp((app) => app.changeSettings({ shakeEnabled: false }))],
        ['the service', (user) => user.setService(false)],
        ['the screen', (user) => user.setScreen(false)],
    ])('the sensor is off when %s is', (_, turnOff) => {
        const user = setUp({ settings: { shakeEnabled: true } });
        expect(user.read().sensorOn).toBe(true);
        turnOff(user);
        expect(user.read().sensorOn).toBe(false);
    });
});
