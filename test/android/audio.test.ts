import { createAudio } from '@/native/android/audio';
import { createFeed } from '@/native/android/feed';
import { createOutputs } from '@/native/android/outputs';
import { createNativeModules, EARBUDS, SPEAKER } from './nativeModules';
import { createTimers } from './timers';

const EARBUDS_FOR_CALLS = { ...EARBUDS, type: 7 };
const USB_HEADSET = { type: 22, address: 'card=1;device=0', productName: 'USB' };

function setUp(apiLevel = 36) {
    const { Streams, Boost, Outputs } = createNativeModules();
    const accessChanges = createFeed();
    const access = { isGranted: jest.fn(() => true), onChange: accessChanges.subscribe };
    const { route, bluetooth } = createOutputs(Outputs, access);
    const polls = new Set();
    const clock = {
        ...createTimers(),
        every: (_ms, run) => polls.add(run) && (() => polls.delete(run)),
    };
    const audio = createAudio({ streams: Streams, boost: Boost, route, clock, apiLevel });

    function connect(...devices) {
        Outputs.connected.mockReturnValue([SPEAKER, ...devices]);
        Outputs.onChange.fire();
    }

    function setAccess(granted) {
        access.isGranted.mockReturnValue(granted);
        accessChanges.emit();
    }

    return { audio, bluetooth, Streams, Boost, Outputs, polls, connect, setAccess };
}

describe('the output', () => {
    test.each([
        ['nothing', [], 'speaker'],
        ['a USB headset', [USB_HEADSET], 'wired'],
        ['earbuds and a USB headset', [USB_HEADSET, EARBUDS], EARBUDS.address],
        ['a hearing aid', [{ ...EARBUDS, type: 23 }], EARBUDS.address],
        ['a watch that only takes calls', [EARBUDS_FOR_CALLS], 'speaker'],
        ['earbuds with no address', [{ ...EARBUDS, address: '' }], 'bluetooth'],
        ['earbuds with a masked one', [{ ...EARBUDS, address: 'XX:XX:XX:XX:11:22' }], 'bluetooth'],
        ['earbuds with a blank one', [{ ...EARBUDS, address: '02:00:00:00:00:00' }], 'bluetooth'],
    ])('is worked out from %s connected', (_name, devices, output) => {
        const { audio, connect } = setUp();
        connect(...devices);
        expect(audio.read().output).toBe(output);
    });

    test('is the route where Android tells it, whatever is connected', () => {
        const { audio, connect, Outputs } = setUp();
        connect(EARBUDS);
        Outputs.routed.mockReturnValue([SPEAKER]);
        expect(audio.read().output).toBe('speaker');
        Outputs.routed.mockReturnValue([EARBUDS_FOR_CALLS]);
        expect(audio.read().output).toBe(EARBUDS.address);
    });

    test('has no address without the Bluetooth permission', () => {
        const { audio, connect, setAccess } = setUp();
        connect(EARBUDS);
        setAccess(false);
        expect(audio.read().output).toBe('bluetooth');
    });

    test('is never paired with the levels of the one before', () => {
        const { audio, Outputs, Streams } = setUp();
        Outputs.routed.mockReturnValueOnce([EARBUDS]).mockImplementation(() => {
            Streams.levels.media = 0;
            return [SPEAKER];
        });
        expect(audio.read()).toMatchObject({ output: 'speaker', steps: { media: { current: 0 } } });
    });

    test('prompts a reading when it changes', () => {
        const { audio, connect } = setUp();
        const outputs = [];
        audio.onChange(() => outputs.push(audio.read().output));
        connect(USB_HEADSET);
        expect(outputs).toEqual(['wired']);
    });
});

describe('writes', () => {
    test('can be read back at once', () => {
        const { audio } = setUp();
        expect(audio.setSteps('media', 9, 'speaker')).toBe('sent');
        expect(audio.getSteps('media').current).toBe(9);
    });

    test('meant for earbuds that have gone never reach the speaker', () => {
        const { audio, Streams } = setUp();
        expect(audio.setSteps('media', 15, EARBUDS.address)).toBe('stale');
        expect(Streams.writeSteps).not.toHaveBeenCalled();
    });

    test('say when Do Not Disturb refuses them', () => {
        const { audio, Streams } = setUp();
        Streams.writeSteps.mockReturnValue(false);
        Streams.writeRingerMode.mockReturnValue(false);
        expect(audio.setSteps('ring', 3, 'speaker')).toBe('denied');
        expect(audio.setRingerMode('silent')).toBe('denied');
    });
});

test('the call stream stops at step 1 even where Android names no minimum', () => {
    const { steps } = setUp(26).audio.read();
    expect([steps.call.min, steps.media.min]).toEqual([1, 0]);
});

test.each([
    ['normal', 0, false],
    ['ringing', 1, true],
    ['mobile call', 2, true],
    ['internet call', 3, true],
])('the %s audio mode', (_name, audioMode, inCall) => {
    const { audio, Streams } = setUp();
    Streams.state.audioMode = audioMode;
    expect(audio.read().inCall).toBe(inCall);
});

test.each([
    [0, [true, false]],
    [4000, [true, true, false]],
])('a pause is seen though Android says playing for %i ms more', (lagMs, readings) => {
    const { audio, Streams } = setUp();
    const seen = [];
    audio.onChange(() => seen.push(audio.read().playing));
    Streams.state.playing = true;
    Streams.onPlayback.fire();
    jest.advanceTimersByTime(lagMs);
    Streams.state.playing = false;
    jest.advanceTimersByTime(1000);
    expect(seen).toEqual(readings);
});

describe('boost', () => {
    test.each([
        [1, 9],
        [50, 352],
        [100, 602],
    ])('of %i%% is %i millibels', async (pct, millibels) => {
        const { audio, Boost } = setUp();
        await audio.setBoost(pct);
        expect(Boost.setGain.mock.calls).toEqual([[millibels]]);
    });

    test('rejects where the phone refuses it, but 0 never does', async () => {
        const { audio, Boost, polls } = setUp(30);
        Boost.setGain.mockResolvedValue(false);
        await expect(audio.setBoost(40)).rejects.toMatchObject({ code: 'BOOST_UNSUPPORTED' });
        expect(polls.size).toBe(0);
        await expect(audio.setBoost(0)).resolves.toBeUndefined();
    });

    test('is not called unsupported because an old effect has died', async () => {
        const { audio, Boost } = setUp();
        Boost.setGain.mockResolvedValueOnce(false);
        await expect(audio.setBoost(40)).resolves.toBeUndefined();
    });

    test('is not tried again once it has been turned off', async () => {
        const { audio, Boost } = setUp();
        Boost.setGain.mockResolvedValueOnce(false);
        await Promise.all([audio.setBoost(40), audio.setBoost(0)]);
        expect(Boost.setGain).toHaveBeenCalledTimes(1);
    });

    test('that was taken away is released before the app hears of it', () => {
        const { audio, Boost } = setUp();
        const releasesWhenHeard = [];
        audio.onBoostLost(() => releasesWhenHeard.push(Boost.release.mock.calls.length));
        Boost.onLost.fire();
        expect(releasesWhenHeard).toEqual([1]);
    });

    test.each([
        [30, 1],
        [31, 0],
    ])('on API %i keeps %i poll for calls, and none when off', async (apiLevel, count) => {
        const { audio, polls } = setUp(apiLevel);
        await audio.setBoost(20);
        expect(polls.size).toBe(count);
        await audio.setBoost(0);
        expect(polls.size).toBe(0);
    });
});

describe('Bluetooth', () => {
    function listen(bluetooth) {
        const events = [];
        bluetooth.onConnected(({ name }) => events.push(`+${name}`));
        bluetooth.onDisconnected(({ address }) => events.push(`-${address}`));
        return events;
    }

    test('a headset listed for calls and for media connects once and disconnects once', () => {
        const { bluetooth, connect } = setUp();
        const events = listen(bluetooth);
        connect(EARBUDS_FOR_CALLS);
        connect(EARBUDS_FOR_CALLS, EARBUDS);
        connect(EARBUDS, USB_HEADSET);
        connect();
        expect(events).toEqual(['+Buds', `-${EARBUDS.address}`]);
    });

    test("goes by the name in Android's settings", async () => {
        const { bluetooth, connect, Outputs } = setUp();
        Outputs.pairedDevice.mockReturnValue({ name: 'Gym buds' });
        connect(EARBUDS);
        expect(await bluetooth.list()).toEqual([{ address: EARBUDS.address, name: 'Gym buds' }]);
    });

    test('is silent without the permission, and catches up when it is granted', async () => {
        const { bluetooth, connect, setAccess } = setUp();
        const events = listen(bluetooth);
        setAccess(false);
        connect(EARBUDS);
        await expect(bluetooth.list()).rejects.toThrow('permission');
        expect(events).toEqual([]);
        setAccess(true);
        expect(events).toEqual(['+Buds']);
    });
});
