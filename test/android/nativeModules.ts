// Stand-ins for the Kotlin modules, written from their specs. They show that the adapters handle
// each answer, not that Android gives it.

function emitter() {
    const handlers = new Set();
    const subscribe = (handler) => {
        handlers.add(handler);
        return { remove: () => handlers.delete(handler) };
    };
    return Object.assign(subscribe, {
        fire: (payload) => handlers.forEach((handler) => handler(payload)),
    });
}

const spies = (...names) => Object.fromEntries(names.map((name) => [name, jest.fn()]));

const observable = () => ({ observe: jest.fn(), onChange: emitter() });

export const SPEAKER = { type: 2, address: '', productName: 'Pixel' };
export const EARBUDS = { type: 8, address: 'AA:BB:CC:00:11:22', productName: 'Buds' };

function streams() {
    const levels = { media: 5, ring: 5, notification: 5, alarm: 5, call: 3 };
    const state = {
        ringerMode: 'normal',
        audioMode: 0,
        dnd: false,
        playing: false,
        fixedVolume: false,
    };
    return {
        ...observable(),
        onPlayback: emitter(),
        levels,
        state,
        readSteps: (stream) => ({ current: levels[stream], min: 0, max: 15 }),
        readState: () => ({ ...state }),
        writeSteps: jest.fn((stream, steps) => {
            levels[stream] = steps;
            return true;
        }),
        writeRingerMode: jest.fn(() => true),
    };
}

function backlight() {
    const setting = { value: 128, adaptive: false };
    return {
        ...observable(),
        setting,
        read: () => ({ ...setting }),
        declaredMaximum: jest.fn(() => 0),
        write: jest.fn((value) => {
            setting.value = value;
            return true;
        }),
        writeAdaptive: jest.fn(() => true),
    };
}

function control() {
    const module = observable();
    const waiting = [];
    let running = false;

    function startWith(action) {
        running = true;
        waiting.push(action);
        setImmediate(module.onChange.fire);
    }

    return {
        ...module,
        startWith,
        start: () => startWith('started'),
        stop: () => (running &&= waiting.length > 0),
        isRunning: () => running,
        takeAction: () => waiting.shift() ?? null,
        mirror: jest.fn(),
    };
}

export const PORTRAIT = {
    density: 2.5,
    width: 1000,
    height: 2000,
    top: 80,
    right: 0,
    bottom: 120,
    left: 0,
};

export const createNativeModules = () => ({
    Streams: streams(),
    Backlight: backlight(),
    Control: control(),
    Outputs: {
        ...observable(),
        connected: jest.fn(() => [SPEAKER]),
        routed: jest.fn(() => []),
        pairedDevice: jest.fn(() => ({ name: null })),
    },
    Boost: { setGain: jest.fn(async () => true), release: jest.fn(), onLost: emitter() },
    Overlays: {
        ...observable(),
        ...spies('place', 'hide', 'removeAll', 'dim', 'wake', 'sleep'),
        touchOpacityLimit: jest.fn(() => 0.8),
        metrics: jest.fn(() => PORTRAIT),
        onTouch: emitter(),
    },
    Grants: {
        ...observable(),
        isGranted: jest.fn(() => true),
        wasRefusedOnce: jest.fn(() => false),
        battery: jest.fn(() => ({ exempt: true, backgroundRestricted: false })),
        openPage: jest.fn(async () => true),
    },
    WallClock: {
        ...observable(),
        ...spies('setAlarm', 'cancelAlarm', 'releaseWakeLock'),
        utcOffset: () => 0,
        is24Hour: () => true,
        bootCount: () => 1,
    },
    Apps: {
        ...spies('launcherEntries', 'icon'),
        roles: () => ({ launchable: true, home: false, keyboard: false }),
    },
    AppSwitch: { ...observable(), latest: () => null },
    Presence: {
        ...observable(),
        read: () => ({ on: true, appInFront: false, screenReader: false }),
    },
    Motion: { ...spies('start', 'stop'), onSample: emitter() },
    Shade: spies('post', 'cancel'),
    Shortcuts: spies('canOfferTile', 'offerTile', 'canOfferWidget', 'offerWidget'),
});

/** Lets the events that are on their way arrive. */
export const settle = () => new Promise(setImmediate);
