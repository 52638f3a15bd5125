import { ToastAndroid } from 'react-native';
import { createService } from '@/native/android/service';
import { createNativeModules, settle } from './nativeModules';

function setUp() {
    const { Control, Shortcuts, WallClock } = createNativeModules();
    return { service: createService(Control, Shortcuts, WallClock), Control, Shortcuts, WallClock };
}

test('actions wait, in order, for a listener that has finished subscribing', async () => {
    const { service, Control } = setUp();
    ['widgetUp', 'widgetMute', 'tile'].forEach(Control.startWith);
    await settle();
    const heard = [];
    service.onAction((action) => heard.push(action));
    expect(heard).toEqual([]);
    await settle();
    expect(heard).toEqual(['widgetUp', 'widgetMute', 'tile']);
});

test('an action that no longer exists is a plain start', async () => {
    const { service, Control } = setUp();
    const listener = jest.fn();
    service.onAction(listener);
    Control.startWith('widgetLouder');
    await settle();
    expect(listener.mock.calls).toEqual([['started']]);
});

test("the alarm's wake lock is released once its listener has returned, and only then", async () => {
    const { service, Control, WallClock } = setUp();
    const order = [];
    WallClock.releaseWakeLock.mockImplementation(() => order.push('released'));
    service.onAction((action) => order.push(action));
    ['widgetUp', 'alarm', 'started'].forEach(Control.startWith);
    await settle();
    expect(order).toEqual(['widgetUp', 'alarm', 'released', 'started']);
});

test.each(['enabled', 'startAtBoot', 'buttonShown', 'muted'].map((flag, place) => [flag, place]))(
    '%s is mirrored in place %i',
    (flag, place) => {
        const { service, Control } = setUp();
        service.mirror({ [flag]: true });
        expect(Control.mirror.mock.lastCall.indexOf(true)).toBe(place);
    },
);

test.each([
    [true, 1],
    [false, 0],
])('offering a tile that is there already (%s) shows %i toasts', async (alreadyThere, toasts) => {
    const { service, Shortcuts } = setUp();
    const show = jest.spyOn(ToastAndroid, 'show').mockReset();
    Shortcuts.offerTile.mockResolvedValue(alreadyThere);
    service.offer('tile');
    await settle();
    expect(show).toHaveBeenCalledTimes(toasts);
});
