import { BOOST_UNSUPPORTED } from '@/native/AudioControl';
import { UNNAMED_BLUETOOTH } from '@/types/audio';
import { barePhone } from './barePhone';

test('a new phone has the documented defaults', () => {
    expect(barePhone().phone.read()).toMatchObject({
        steps: { media: 5, ring: 5, notification: 5, alarm: 5, call: 3 },
        ringerMode: 'normal',
        dnd: false,
        output: 'speaker',
        boostPct: 0,
        dimAlpha: 0,
        serviceRunning: false,
        mediaKeys: [],
        button: null,
        volumeWrites: 0,
        crashes: [],
        time: '2027-01-05T08:00',
        frontApp: 'com.thumbwheel',
    });
});

test('each kind of output has a media level, and Bluetooth devices share theirs', () => {
    const { phone } = barePhone();
    phone.route('buds');
    phone.setSteps('media', 9);
    const levels = ['wired', 'car', 'speaker'].map((output) => {
        phone.route(output);
        return phone.readAudio().steps.media;
    });
    expect(levels).toEqual([5, 9, 5]);
});

test('levels stay within each stream’s range', () => {
    const { phone, device } = barePhone({ maxSteps: { media: 25 } });
    device().audio.setSteps('alarm', 0, 'speaker');
    device().audio.setSteps('call', 0, 'speaker');
    device().audio.setSteps('media', 99, 'speaker');
    expect(phone.readAudio().steps).toMatchObject({ alarm: 1, call: 1, media: 25 });
});

test('a write echoes by itself, but only after the call has returned', async () => {
    const { audio } = barePhone().device();
    const listener = jest.fn();
    audio.onChange(listener);
    audio.setSteps('media', 7, 'speaker');
    expect(listener).not.toHaveBeenCalled();
    await Promise.resolve();
    expect(listener).toHaveBeenCalledTimes(1);
});

test('ring 0 is vibrate, and both levels come back with the ringer', () => {
    const { phone, device } = barePhone();
    phone.setSteps('notification', 2);
    device().audio.setSteps('ring', 0, 'speaker');
    expect(phone.readAudio()).toMatchObject({
        ringerMode: 'vibrate',
        steps: { ring: 0, notification: 0 },
    });
    device().audio.setRingerMode('normal');
    expect(phone.readAudio().steps).toMatchObject({ ring: 5, notification: 2 });
});

test('linked ring and notification move together', () => {
    const { phone } = barePhone({ linkedRing: true });
    phone.setSteps('notification', 2);
    expect(phone.readAudio().steps).toMatchObject({ ring: 2, notification: 2 });
    phone.setSteps('notification', 0);
    expect(phone.readAudio().ringerMode).toBe('vibrate');
});

describe('Do Not Disturb', () => {
    test('starts with silent and ends with it', () => {
        const { audio } = barePhone().device();
        audio.setRingerMode('silent');
        expect(audio.read().dnd).toBe(true);
        audio.setRingerMode('vibrate');
        expect(audio.read().dnd).toBe(false);
    });

    test('takes silent with it when the user ends it', () => {
        const { phone } = barePhone();
        phone.setRingerMode('silent');
        phone.setDnd(false);
        expect(phone.readAudio()).toMatchObject({ ringerMode: 'normal', steps: { ring: 5 } });
    });

    test('denies ringer writes without access, and lets media through', () => {
        const { phone, device } = barePhone({ denied: ['dnd'] });
        const { audio } = device();
        expect(audio.setRingerMode('silent')).toBe('denied');
        phone.setDnd(true);
        expect(audio.setSteps('ring', 2, 'speaker')).toBe('denied');
        expect(audio.setRingerMode('vibrate')).toBe('denied');
        expect(audio.setSteps('media', 2, 'speaker')).toBe('sent');
        expect(phone.readAudio()).toMatchObject({
            dnd: true,
            ringerMode: 'normal',
            steps: { ring: 5, media: 2 },
            volumeWrites: 4,
        });
    });

    test('is ended by an app with access that raises ring', () => {
        const { phone, device } = barePhone();
        phone.setDnd(true);
        device().audio.setSteps('ring', 6, 'speaker');
        expect(phone.readAudio().dnd).toBe(false);
    });

    test('can mute streams, which come back as they were', () => {
        const { phone, device } = barePhone();
        phone.setDnd(true, { mutesMedia: true, mutesRinger: true });
        device().audio.setSteps('media', 9, 'speaker');
        expect(phone.readAudio().steps).toMatchObject({ media: 0, ring: 0, notification: 0 });
        phone.setDnd(false);
        expect(phone.readAudio().steps).toMatchObject({ media: 5, ring: 5, notification: 5 });
    });
});

test('a write for an output that has gone is stale', () => {
    const { phone, device } = barePhone();
    phone.route('wired');
    expect(device().audio.setSteps('media', 15, 'speaker')).toBe('stale');
    expect(phone.read().mediaByOutput).toEqual({ speaker: 5, wired: 5, bluetooth: 5 });
});

test.each([
    ['from the background', (phone) => phone.openApp('com.example.maps')],
    ['with the screen off', (phone) => phone.setScreen(false)],
    ['on a phone that ignores writes', (phone) => phone.setIgnoreWrites(true)],
    ['with fixed volume', (phone) => phone.setFixedVolume(true)],
    ['past the hearing limit', (phone) => phone.setSafeStep(10)],
])('a write %s is dropped without a word', (_name, arrange) => {
    const { phone, device, heard } = barePhone();
    phone.route('wired');
    arrange(phone);
    heard();
    expect(device().audio.setSteps('media', 11, 'wired')).toBe('sent');
    expect(phone.readAudio().steps.media).toBe(5);
    expect(heard()).toEqual([]);
});

test('a running service makes background writes count', () => {
    const { phone, device } = barePhone();
    device().service.start();
    phone.openApp('com.example.maps');
    device().audio.setSteps('media', 11, 'speaker');
    expect(phone.readAudio().steps.media).toBe(11);
});

test('the hardware keys move media, or the call stream in a call', () => {
    const { phone } = barePhone();
    phone.pressKey('up');
    phone.setCall(true);
    phone.pressKey('down');
    expect(phone.readAudio().steps).toMatchObject({ media: 6, call: 2 });
});

test('a stuck key repeats 20 times a second', () => {
    const { phone } = barePhone({ maxSteps: { media: 150 } });
    phone.setStuckKey('up');
    phone.advance(1000);
    phone.setStuckKey(null);
    phone.advance(1000);
    expect(phone.readAudio().steps.media).toBe(25);
});

test('linking moves no audio, and unlinking sends it back to the speaker first', () => {
    const { phone, heard } = barePhone();
    phone.link('buds', 'Buds');
    expect(phone.readAudio().output).toBe('speaker');
    phone.route('buds');
    phone.unlink('buds');
    expect(phone.readAudio().output).toBe('speaker');
    expect(heard()).toEqual(['connected', 'audio', 'audio', 'disconnected']);
});

test('without the permission a Bluetooth device has no address and no events', async () => {
    const { phone, device, heard } = barePhone({ denied: ['bluetooth'] });
    phone.link('buds', 'Buds');
    phone.route('buds');
    expect(device().audio.read().output).toBe(UNNAMED_BLUETOOTH);
    expect(heard()).toEqual(['audio']);
    await expect(device().bluetooth.list()).rejects.toThrow('permission');
});

test('boost can be refused, and taken away', async () => {
    const { phone, device, heard } = barePhone({ boostSupported: false });
    await expect(device().audio.setBoost(50)).rejects.toMatchObject({ code: BOOST_UNSUPPORTED });
    await device().audio.setBoost(0);
    phone.setBoostSupported(true);
    await device().audio.setBoost(50);
    expect(phone.readAudio().boostPct).toBe(50);
    phone.loseBoost();
    expect(phone.readAudio().boostPct).toBe(0);
    expect(heard()).toEqual(['boostLost']);
});
