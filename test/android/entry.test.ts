import path from 'node:path';
import { createNativeModules, settle } from './nativeModules';

// With a cold cache, the whole app is transpiled inside these tests.
jest.setTimeout(300_000);

const ROOT = path.resolve(__dirname, '../..');
const DRAWING =
    /^(App\.tsx|src.(OverlayRoot|navigation|screens|components|hooks)|.*@react-navigation)/;
const APP_SCREENS = /^(App\.tsx|src.(navigation|screens)|.*@react-navigation)/;

const loaded = (pattern) =>
    Object.keys(require.cache)
        .map((file) => path.relative(ROOT, file))
        .filter((file) => pattern.test(file));

/** Runs the real entry point, adapters and runtime, as a service started with these actions does. */
async function startProcess(settings, actions) {
    jest.resetModules();
    const native = createNativeModules();
    for (const [name, module] of Object.entries(native)) {
        jest.doMock(`../../src/native/specs/Native${name}`, () => module);
    }
    const stored = new Map([['settings', JSON.stringify(settings)]]);
    jest.doMock('react-native-mmkv', () => ({
        createMMKV: () => Object.assign(stored, { getString: stored.get }),
    }));
    jest.doMock('react-native-background-timer', () => ({ setTimeout() {}, clearTimeout() {} }));
    jest.doMock('@react-native-community/datetimepicker', () => ({}));
    jest.doMock('@notifee/react-native', () => ({}));
    jest.doMock('@react-native-community/netinfo', () => ({}));
    jest.doMock('react-native-device-info', () =>
        require('react-native-device-info/jest/react-native-device-info-mock'),
    );

    const roots = {};
    jest.spyOn(require('react-native'), 'AppRegistry', 'get').mockReturnValue({
        registerComponent: (name, load) => (roots[name] = load),
    });

    // As Android 17 does, drop the writes made without the service.
    const write = native.Streams.writeSteps.getMockImplementation();
    native.Streams.writeSteps.mockImplementation(
        (...args) => !native.Control.isRunning() || write(...args),
    );

    actions.forEach(native.Control.startWith);
    require('../../index');
    await settle();
    return { ...native, roots };
}

test('five widget taps on a dead process are five steps, and load nothing that draws', async () => {
    const { Streams, Control, Shade } = await startProcess({}, Array(5).fill('widgetUp'));
    expect(Streams.levels.media).toBe(10);
    expect(Control.isRunning()).toBe(false);
    expect(Shade.post).not.toHaveBeenCalled();
    expect(loaded(/createRuntime/)).toHaveLength(1);
    expect(loaded(DRAWING)).toEqual([]);
});

test('a boot shows the button and the notification, and loads no screen until the app opens', async () => {
    const { Overlays, Shade, roots } = await startProcess({ serviceEnabled: true }, ['started']);
    expect(Shade.post.mock.lastCall[0]).toBe('controls');
    expect(Overlays.place).toHaveBeenCalledWith(
        'button',
        expect.objectContaining({ reveal: true }),
    );
    roots.ThumbwheelOverlay();
    expect(loaded(APP_SCREENS)).toEqual([]);
    roots.Thumbwheel();
    expect(loaded(APP_SCREENS)).toContain('App.tsx');
});
