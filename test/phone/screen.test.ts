import { barePhone } from './barePhone';

const FRAME = { x: 10, y: 100, width: 56, height: 56 };

test('the keyboard, the shade and our own overlay are reported as apps', () => {
    const { phone, device, heard } = barePhone();
    phone.openSystemWindow('keyboard');
    phone.openSystemWindow('shade');
    phone.goBack();
    device().overlay.show('button', FRAME);
    expect(heard()).toEqual(['com.example.keyboard', 'com.android.systemui', 'com.thumbwheel']);
    expect(device().apps.roles('com.example.keyboard')).toEqual({
        launchable: true,
        home: false,
        keyboard: true,
    });
});

test('nothing is reported without accessibility access', () => {
    const { phone, device, heard } = barePhone();
    phone.setAccess('accessibility', false);
    phone.openApp('com.example.music');
    expect(heard()).toEqual([]);
    expect(device().foregroundApp.latest()).toBeNull();
});

test.each([
    ['without the permission', (phone) => phone.setAccess('overlay', false)],
    ['on the lock screen', (phone) => phone.lock()],
    ['under the shade', (phone) => phone.openSystemWindow('shade')],
    ['over Settings', (phone) => phone.openSettings('battery')],
])('windows are hidden %s', (_name, cover) => {
    const { phone, device } = barePhone();
    device().overlay.show('button', FRAME);
    expect(phone.read().windows.button).toEqual({ ...FRAME, shown: true, visible: true });
    cover(phone);
    expect(phone.read().windows.button.visible).toBe(false);
});

test('a finger wakes the host, and only the app lets it sleep', () => {
    const { phone, device } = barePhone();
    phone.touchOverlay(true);
    device().overlay.wake();
    phone.touchOverlay(false);
    expect(phone.read()).toMatchObject({ hostAwake: true, hostWakes: 1 });
    device().overlay.sleep();
    expect(phone.read().hostAwake).toBe(false);
});

test('a permission dialog refused twice gives way to the settings page', async () => {
    const { phone, device } = barePhone({ denied: ['notifications'] });
    for (let refusal = 0; refusal < 2; refusal++) {
        const asked = device().permissions.request('notifications');
        phone.answerPrompt(false);
        await asked;
    }
    await device().permissions.request('notifications');
    expect(phone.read()).toMatchObject({ prompt: null, settingsPage: 'notifications' });
    phone.setAccess('notifications', true);
    expect(device().permissions.read().notifications).toBe(true);
    expect(device().screen.read().appInFront).toBe(true);
});

test('the time picker answers with minutes, or null when dismissed', async () => {
    const { phone, device } = barePhone();
    const picked = device().timePicker.pick(540);
    expect(() => phone.pickTime('24:00')).toThrow('not a time');
    phone.pickTime('17:30');
    const dismissed = device().timePicker.pick(540);
    phone.goBack();
    expect([await picked, await dismissed]).toEqual([1050, null]);
});

test('brightness needs its permission, and does not follow a write while adaptive', async () => {
    const { phone, device } = barePhone({ denied: ['writeSettings'] });
    const { brightness } = device();
    await expect(brightness.set(10)).rejects.toThrow('permission');
    phone.setAccess('writeSettings', true);
    await brightness.set(20);
    phone.setAdaptiveBrightness(true);
    await brightness.set(30);
    expect(brightness.read()).toEqual({ pct: 20, adaptive: true });
});

test('each shake is one shake, felt only with the screen on', () => {
    const { phone, device } = barePhone();
    const listener = jest.fn();
    const stop = device().shake.onShake(25, listener);
    phone.shake();
    phone.shake();
    phone.shake(20);
    phone.setScreen(false);
    phone.shake();
    expect(listener).toHaveBeenCalledTimes(2);
    expect(phone.read().sensorOn).toBe(true);
    stop();
    expect(phone.read().sensorOn).toBe(false);
});

test('an ad loads, hangs or is refused', async () => {
    const { phone, device } = barePhone();
    phone.setAd('slow');
    const slow = device()
        .adSlot.load()
        .then(() => 'slow');
    phone.setAd('ok');
    const quick = device()
        .adSlot.load()
        .then(() => 'quick');
    expect(await Promise.race([slow, quick])).toBe('quick');
    phone.setAd('refused');
    await expect(device().adSlot.load()).rejects.toThrow('No ad');
});
