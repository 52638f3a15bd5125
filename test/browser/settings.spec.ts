import { drag, dragSlider, expect, startWith, test } from './support';
import {
    button,
    byKeyboard,
    openFromHome,
    radio,
    RUNNING,
    shownText,
    slider,
    stored,
    submitText,
    textbox,
    toggle,
} from './support/app';

const preview = (page) => page.getByRole('img', { name: /^Preview/ });
const writes = async (phone) => (await phone.read()).storageWrites;
const expectSaved = (phone, settings) =>
    expect.poll(() => stored(phone, 'settings')).toMatchObject(settings);

for (const [screen, label, setting, value, previewed] of [
    ['Floating button', 'Size', 'buttonSizeDp', 96, /96 dp/],
    ['Floating button', 'Opacity', 'buttonOpacity', 20, /20%/],
    ['Edge swipe', 'Strip width', 'edgeWidthDp', 40, /40 dp wide/],
    ['Edge swipe', 'Strip height', 'edgeHeightPct', 100, /100% high/],
    ['Edge swipe', 'Sensitivity', 'edgeSensitivity', 10],
    ['Booster and dimmer', 'Default boost', 'boostPct', 60],
    ['Booster and dimmer', 'Dimmer floor', 'dimFloorPct', 0],
]) {
    test(`a drag of ${label} makes one storage write, on release`, async ({ page, phone }) => {
        await startWith(phone);
        await openFromHome(page, screen);
        const before = await writes(phone);
        await dragSlider(slider(page, label), value, { release: false });
        if (previewed) {
            await expect(preview(page)).toHaveAccessibleName(previewed);
        }
        expect(await writes(phone)).toBe(before);
        await page.mouse.up();
        await expectSaved(phone, { [setting]: value });
        expect(await writes(phone)).toBe(before + 1);
    });
}

test.describe('the button’s colour', () => {
    test.beforeEach(async ({ page, phone }) => {
        await startWith(phone, { settings: RUNNING });
        await openFromHome(page, 'Floating button');
    });

    test('takes hex as people type it', async ({ page, phone }) => {
        const field = textbox(page, 'Hex colour');
        for (const [typed, buttonColor] of [
            ['#1a2b3c', '#1A2B3C'],
            ['ff8800', '#FF8800'],
            ['  # 00 aa 55 ', '#00AA55'],
            ['f0c', '#FF00CC'],
            ['＃１２３４５６', '#123456'],
        ]) {
            await submitText(field, typed);
            await expect(field).toHaveValue(buttonColor);
            await expectSaved(phone, { buttonColor });
        }
    });

    test('explains bad hex, and keeps both the text and the colour', async ({ page, phone }) => {
        const field = textbox(page, 'Hex colour');
        await radio(page, 'Blue').click();
        for (const typed of ['12345z', '#1234', '1234567', 'red']) {
            await submitText(field, typed);
            await expect(page.getByRole('alert')).toContainText('3 or 6 hex digits');
            await expect(field).toHaveValue(typed);
            await expectSaved(phone, { buttonColor: '#2563EB' });
        }
        await radio(page, 'Green').click();
        await expect(field).toHaveValue('#16A34A');
        await expect(page.getByRole('alert')).toBeHidden();
    });

    test('keeps a typed colour when the user leaves without pressing Done', async ({
        page,
        phone,
    }) => {
        await textbox(page, 'Hex colour').fill('0af');
        await phone.goBack();
        await expectSaved(phone, { buttonColor: '#00AAFF' });
    });

    test('follows a drag on the picker, and saves once', async ({ page, phone }) => {
        await button(page, 'Picker').click();
        await slider(page, 'Shade').hover();
        const { x, y, width } = await slider(page, 'Shade').boundingBox();
        const before = await writes(phone);
        await drag(
            page,
            { x: x + 40, y: y + 60 },
            { x: x + width - 2, y: y + 2 },
            { release: false },
        );
        await expect(preview(page)).toHaveAccessibleName(/#ff0000/i);
        await page.mouse.up();
        await expect(textbox(page, 'Hex colour')).toHaveValue('#FF0000');
        expect(await writes(phone)).toBe(before + 1);
    });
});

test('Reset position returns the button to where it began', async ({ page, phone }) => {
    await startWith(phone, { settings: { serviceEnabled: true } });
    await openFromHome(page, 'Floating button');
    const { button: start } = await phone.read();
    await drag(page, { x: start.x + 28, y: start.y + 28 }, { x: 200, y: 160 });
    await expect.poll(phone.read).not.toMatchObject({ button: start });
    await button(page, 'Reset position').click();
    await expect.poll(phone.read).toMatchObject({ button: start });
    await expect(shownText(page, /The button is back/)).toBeVisible();
});

test('the booster names the phone, warns, and says when boost is refused', async ({
    page,
    phone,
}) => {
    const info = { maker: 'Acme', model: 'A1', androidVersion: '15' };
    await startWith(phone, { settings: RUNNING }, { boostSupported: false, info });
    await openFromHome(page, 'Booster and dimmer');
    await expect(shownText(page, 'Acme A1, Android 15')).toBeVisible();
    await expect(shownText(page, /damage your hearing/)).toBeVisible();
    await dragSlider(slider(page, 'Default boost'), 40);
    await expect(shownText(page, 'Boost not supported on this device.')).toBeVisible();
});

test('every setting can be changed by keyboard alone', async ({ page, phone }) => {
    const presses = {
        'Floating button': [
            [slider, 'Size', 'ArrowRight', 'ArrowRight'],
            [slider, 'Opacity', 'Home'],
            [radio, 'Teal', 'Space'],
            [toggle, 'Show the button', 'Space'],
            [toggle, 'Easy touch', 'Enter'],
            [radio, 'Never', 'Enter'],
        ],
        'Edge swipe': [
            [toggle, 'Edge swipe', 'Space'],
            [radio, 'Both', 'Space'],
            [slider, 'Strip width', 'ArrowUp'],
            [slider, 'Strip height', 'End'],
            [slider, 'Sensitivity', 'ArrowDown'],
            [toggle, 'Haptic feedback', 'Space'],
        ],
        Booster: [
            [slider, 'Default boost', 'ArrowRight'],
            [slider, 'Dimmer floor', 'ArrowLeft'],
        ],
        Shake: [
            [toggle, 'Shake to mute', 'Space'],
            [radio, 'High', 'Space'],
        ],
        Theme: [[radio, 'Minimal', 'Space']],
    };
    await startWith(phone);
    for (const [screen, steps] of Object.entries(presses)) {
        await byKeyboard(button(page, new RegExp(`^${screen}`)), 'Enter');
        for (const [control, name, ...keys] of steps) {
            await byKeyboard(control(page, name), ...keys);
        }
        await byKeyboard(button(page, 'Back'), 'Enter');
    }
    await expectSaved(phone, {
        buttonSizeDp: 64,
        buttonOpacity: 20,
        buttonColor: '#0D9488',
        buttonVisible: false,
        easyTouch: true,
        panelTimeout: 'never',
        edgeEnabled: true,
        edgeSide: 'both',
        edgeWidthDp: 18,
        edgeHeightPct: 100,
        edgeSensitivity: 3,
        haptics: false,
        boostPct: 5,
        dimFloorPct: 75,
        shakeEnabled: true,
        shakeThreshold: 'high',
        theme: 'minimal',
    });
});
