import { createPhone } from '../../dev/phone/createPhone';
import { barePhone } from './barePhone';

const FRAME = { x: 10, y: 100, width: 56, height: 56 };
const FLAGS = { enabled: true, startAtBoot: true, buttonShown: true, muted: true };

test('death takes the timers, windows, dimmer and boost, and leaves storage', async () => {
    const { phone, device } = barePhone();
    const timer = jest.fn();
    device().clock.after(10, timer);
    device().overlay.show('button', FRAME);
    device().overlay.dim(0.5);
    device().storage.set('key', 'value');
    await device().audio.setBoost(40);
    phone.killApp();
    phone.advance(100);
    expect(device()).toBeNull();
    expect(timer).not.toHaveBeenCalled();
    expect(phone.read()).toMatchObject({
        button: null,
        dimAlpha: 0,
        boostPct: 0,
        stored: { key: 'value' },
        frontApp: 'com.example.launcher',
    });
});

test('a dead process hears nothing and changes nothing', async () => {
    const { phone, device } = barePhone();
    const dead = device();
    const listener = jest.fn();
    dead.audio.onChange(listener);
    phone.killApp();
    phone.openApp('com.thumbwheel');
    phone.pressKey('up');
    const before = phone.read();

    dead.audio.setSteps('media', 1, 'speaker');
    dead.audio.setRingerMode('silent');
    dead.audio.mediaKey('next');
    dead.storage.set('key', 'value');
    dead.overlay.show('button', FRAME);
    dead.overlay.wake();
    dead.service.start();
    dead.service.mirror(FLAGS);
    dead.clock.setAlarm(0);
    dead.clock.after(0, listener);
    dead.haptics.buzz(10);
    await dead.audio.setBoost(10);
    await dead.brightness.set(1);
    await dead.permissions.open('battery');
    await dead.notifications.post('dimmer', { title: '', text: '', buttons: [] });
    phone.advance(0);

    expect(phone.read()).toEqual(before);
    expect(listener).not.toHaveBeenCalled();
});

test('each start of the service is one action, and the system restarts it after a kill', () => {
    const { phone, device, heard } = barePhone();
    const first = device();
    first.service.start();
    first.service.start();
    expect(first.service.isRunning()).toBe(false);
    expect(heard()).toEqual(['started', 'started']);
    phone.killApp();
    expect(heard()).toEqual(['started']);
    expect(device()).not.toBe(first);
    expect(device().info.bootCount).toBe(first.info.bootCount);
});

test.each([
    ['before', 6],
    ['after', 7],
])('the process can die %s a chosen write', (when, media) => {
    const { phone, device, heard } = barePhone();
    const { audio, service } = device();
    service.start();
    heard();
    phone.killAtWrite(2, when);
    [6, 7, 8].forEach((steps) => audio.setSteps('media', steps, 'speaker'));
    expect(heard()).toEqual(['started']);
    expect(phone.readAudio().steps.media).toBe(media);
});

test.each([true, false])('a reboot follows the mirrored flags (start: %s)', (startAtBoot) => {
    const { phone, device } = barePhone();
    device().service.mirror({ ...FLAGS, startAtBoot });
    device().service.start();
    phone.route('wired');
    phone.setPlaying(true);
    phone.reboot();
    expect(device()?.info.bootCount).toBe(startAtBoot ? 2 : undefined);
    expect(phone.read()).toMatchObject({
        serviceRunning: startAtBoot,
        frontApp: 'com.example.launcher',
        output: 'speaker',
        playing: false,
        widget: { muted: true },
        tile: { active: true },
    });
});

test('actions wait in order until there is a listener', () => {
    const phone = createPhone({ launch: (device) => device });
    phone.killApp();
    phone.pressWidget('up', 2);
    phone.pressTile();
    const actions = [];
    phone.app().service.onAction((action) => actions.push(action));
    expect(actions).toEqual([]);
    phone.settle();
    expect(actions).toEqual(['widgetUp', 'widgetUp', 'tile']);
});

test('a notification outlives the process, and its press starts no service', async () => {
    const { phone, device, heard } = barePhone();
    const buttons = [{ label: 'Clear', action: 'clearDimmer' }];
    await device().notifications.post('dimmer', { title: 'Dimmed', text: '', buttons });
    phone.killApp();
    phone.pressNotification('Clear');
    expect(heard()).toEqual(['clearDimmer']);
    expect(phone.read().serviceRunning).toBe(false);
    phone.setAccess('notifications', false);
    expect(() => phone.pressNotification('Clear')).toThrow('No notification');
});

test('together holds every event back until all have happened', () => {
    const { phone, device } = barePhone();
    const outputs = [];
    device().audio.onChange(() => outputs.push(device().audio.read().output));
    phone.together(() => {
        phone.route('car');
        phone.route('wired');
    });
    expect(outputs).toEqual(['wired', 'wired']);
});

test('an app that answers its own echo for ever is stopped with an error', () => {
    const { phone, device } = barePhone();
    const { audio } = device();
    audio.onChange(() => audio.setSteps('media', 9 - audio.getSteps('media').current, 'speaker'));
    expect(() => phone.pressKey('up')).toThrow('still causing events');
});

test('reset starts the app on the raw stored values', () => {
    const { device } = barePhone({ stored: { settings: '{"cut sho' } });
    expect(device().storage.getString('settings')).toBe('{"cut sho');
    expect(device().storage.getString('profiles')).toBeUndefined();
});
