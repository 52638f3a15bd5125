import { createBrightness } from '@/native/android/brightness';
import { pctToSetting, settingToPct } from '@/native/android/brightnessCurve';
import { createNativeModules } from './nativeModules';

const PERCENTAGES = Array.from({ length: 101 }, (_, pct) => pct);

function setUp(stored = new Map()) {
    const { Backlight } = createNativeModules();
    const storage = {
        getString: (key) => stored.get(key),
        set: (key, text) => stored.set(key, text),
    };
    return { Backlight, open: (apiLevel = 36) => createBrightness(Backlight, storage, apiLevel) };
}

test.each([
    [28, [1, 6, 22, 68, 149, 255]],
    [27, [1, 65, 128, 192, 230, 255]],
])("follows the system slider's scale on API %i, and never writes 0", async (apiLevel, values) => {
    const { Backlight, open } = setUp();
    await Promise.all([0, 25, 50, 75, 90, 100].map(open(apiLevel).set));
    expect(Backlight.write.mock.calls.flat()).toEqual(values);
});

test('the curve and its inverse agree', () => {
    const scale = { top: 1_000_000, curved: true };
    const back = PERCENTAGES.map((pct) => settingToPct(pctToSetting(pct, scale), scale));
    expect(back).toEqual(PERCENTAGES);
});

test('reads back the percentage that was set until something else changes it', async () => {
    const { Backlight, open } = setUp();
    const brightness = open();
    for (const pct of PERCENTAGES) {
        await brightness.set(pct);
        expect(brightness.read().pct).toBe(pct);
    }
    Backlight.setting.value = 22;
    expect(brightness.read().pct).toBe(50);
    Backlight.setting.value = 0;
    expect(brightness.read().pct).toBe(0);
});

test('goes as high as the maker declares', async () => {
    const { Backlight, open } = setUp();
    Backlight.declaredMaximum.mockReturnValue(4095);
    await open().set(100);
    expect(Backlight.setting.value).toBe(4095);
});

test('remembers an undeclared top after a restart', async () => {
    const { Backlight, open } = setUp();
    Backlight.setting.value = 2047;
    expect(open().read().pct).toBe(100);
    Backlight.setting.value = 10;
    await open().set(100);
    expect(Backlight.setting.value).toBe(2047);
});

test.each(['', '{"cut', 'Infinity', '-4'])('ignores a stored top of %j', async (text) => {
    const { Backlight, open } = setUp(new Map([['brightnessTop', text]]));
    await open().set(100);
    expect(Backlight.setting.value).toBe(255);
});

test('rejects without the settings permission', async () => {
    const { Backlight, open } = setUp();
    Backlight.write.mockReturnValue(false);
    Backlight.writeAdaptive.mockReturnValue(false);
    await expect(open().set(50)).rejects.toThrow('permission');
    await expect(open().setAdaptive(true)).rejects.toThrow('permission');
});
