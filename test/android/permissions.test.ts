import { createPermissions } from '@/native/android/permissions';
import { createNativeModules } from './nativeModules';
import { createTimers } from './timers';

function setUp(apiLevel = 36) {
    const { Grants } = createNativeModules();
    Grants.isGranted.mockReturnValue(false);
    const dialog = { permission: 'POST', firstApi: 33, show: jest.fn(), openSettings: jest.fn() };
    const permissions = createPermissions(
        Grants,
        { notifications: dialog },
        createTimers(),
        apiLevel,
    );
    return { permissions, Grants, dialog };
}

test.each([
    ['is allowed', { before: false, after: false, granted: true }, 0],
    ['is refused for the first time', { before: false, after: true, granted: false }, 0],
    ['is refused for good', { before: true, after: false, granted: false }, 0],
    ['is used up', { before: false, after: false, granted: false }, 1],
])('settings open only in place of a dialog: one that %s', async (_name, answer, opened) => {
    const { permissions, Grants, dialog } = setUp();
    const seen = [];
    permissions.onChange(() => seen.push(permissions.read().notifications));
    Grants.wasRefusedOnce.mockReturnValue(answer.before);
    dialog.show.mockImplementation(async () => {
        Grants.wasRefusedOnce.mockReturnValue(answer.after);
        Grants.isGranted.mockReturnValue(answer.granted);
    });
    await permissions.request('notifications');
    expect(dialog.openSettings).toHaveBeenCalledTimes(opened);
    expect(seen).toEqual([answer.granted]);
});

test('a phone too old for the dialog goes straight to settings', async () => {
    const { permissions, dialog } = setUp(32);
    await permissions.request('notifications');
    expect(dialog.show).not.toHaveBeenCalled();
    expect(dialog.openSettings).toHaveBeenCalled();
});

test('Android 8 is seen to allow drawing over apps, though it admits it seconds late', () => {
    const { permissions, Grants } = setUp(26);
    const seen = [];
    permissions.onChange(() => seen.push(permissions.read().overlay));
    Grants.onChange.fire();
    jest.advanceTimersByTime(2000);
    expect(seen).not.toContain(true);
    Grants.isGranted.mockReturnValue(true);
    jest.advanceTimersByTime(1000);
    expect(seen.at(-1)).toBe(true);
});

test.each([
    [27, 3],
    [28, 0],
])('on API %i, a run of changes leaves %i looks waiting, and then none', (apiLevel, looks) => {
    const { Grants } = setUp(apiLevel);
    Grants.onChange.fire();
    Grants.onChange.fire();
    expect(jest.getTimerCount()).toBe(looks);
    jest.advanceTimersByTime(10_000);
    expect(jest.getTimerCount()).toBe(0);
});

test('App info stands in for a page that the maker left out', async () => {
    const { permissions, Grants } = setUp();
    await permissions.request('dnd');
    Grants.openPage.mockResolvedValueOnce(false);
    await permissions.request('overlay');
    expect(Grants.openPage.mock.calls.flat()).toEqual(['dnd', 'overlay', 'appInfo']);
});

test.each([
    [{ exempt: true, backgroundRestricted: false }, false, 'battery'],
    [{ exempt: false, backgroundRestricted: false }, true, 'battery'],
    [{ exempt: true, backgroundRestricted: true }, true, 'appInfo'],
])('battery %j: restricted is %s, and the page is %s', async (battery, restricted, page) => {
    const { permissions, Grants } = setUp();
    Grants.battery.mockReturnValue(battery);
    expect(permissions.isBatteryRestricted()).toBe(restricted);
    await permissions.open('battery');
    expect(Grants.openPage.mock.calls).toEqual([[page]]);
});
