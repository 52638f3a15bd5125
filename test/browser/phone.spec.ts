import { dragSlider, expect, expectAccessible, startWith, test } from './support';
import { button } from './support/app';

const DESK = { width: 1280, height: 800 };
const SERVICE_ON = { settings: { serviceEnabled: true } };

const press = (page, name) => button(page, name).click();

/** Taps what the page sends to the computer's speakers. */
function listenIn() {
    const { connect } = AudioNode.prototype;
    GainNode.prototype.connect = function (destination) {
        const analyser = connect.call(this, new AnalyserNode(this.context));
        window.hear = () => {
            const samples = new Float32Array(analyser.fftSize);
            analyser.getFloatTimeDomainData(samples);
            return { gain: this.gain.value, peak: Math.max(...samples) };
        };
        return connect.call(this, destination);
    };
}

const hear = (page, what) => expect.poll(() => page.evaluate((key) => window.hear?.()[key], what));

/** How light the screen's top left corner really is, from 0 to 255. */
async function cornerLightness(page) {
    const png = await page.screenshot({ clip: { x: 0, y: 0, width: 4, height: 4 } });
    return page.evaluate(
        async (bytes) => {
            const canvas = new OffscreenCanvas(4, 4).getContext('2d');
            canvas.drawImage(await createImageBitmap(new Blob([new Uint8Array(bytes)])), 0, 0);
            return canvas.getImageData(2, 2, 1, 1).data[0];
        },
        [...png],
    );
}

test('a newcomer grants access, then hears and sees the panel work over the music player', async ({
    page,
    phone,
}) => {
    await page.evaluate(listenIn);
    expect(Object.values((await phone.read()).grants)).not.toContain(true);

    for (const access of ['Draw over other apps', 'Modify system settings']) {
        await press(page, `Grant ${access}`);
        await page.getByRole('switch', { name: 'Allow Thumbwheel' }).click();
        await press(page, 'Return to Thumbwheel');
    }
    await press(page, 'Grant Notifications');
    await press(page, 'Allow');
    await expect(page.getByRole('button', { name: /^Grant/ })).toHaveCount(1);
    await press(page, 'Skip');
    await page.getByRole('switch', { name: 'Volume service' }).click();

    await press(page, 'Go to launcher');
    await press(page, 'Launch Music');
    await press(page, 'Start the tune');
    await hear(page, 'gain').toBeCloseTo(0.1);

    await press(page, 'Open volume panel');
    await dragSlider(page.getByRole('slider', { name: 'Media volume' }), 100);
    await dragSlider(page.getByRole('slider', { name: 'Brightness' }), 10);
    expect(await phone.read()).toMatchObject({
        steps: { media: 15 },
        brightnessPct: 10,
        crashes: [],
    });
    await hear(page, 'gain').toBeCloseTo(1);
    await hear(page, 'peak').toBeGreaterThan(0.05);
    expect(await cornerLightness(page)).toBeLessThan(180);

    // Nothing has advanced the clock: it is running by itself.
    await expect(page.getByRole('dialog', { name: 'Volume panel' })).toBeHidden();
});

test('the tune follows the booster and the media keys', async ({ page, phone }) => {
    await page.evaluate(listenIn);
    await startWith(phone, SERVICE_ON);
    await phone.openApp('com.example.music');
    await press(page, 'Open volume panel');
    await press(page, 'Play');
    await dragSlider(page.getByRole('slider', { name: 'Boost' }), 100);
    await hear(page, 'gain').toBeCloseTo(0.2);
    await press(page, 'Next track');
    await expect(page.getByRole('heading', { name: 'Paper Lanterns' })).toBeVisible();
    await press(page, 'Pause');
    await hear(page, 'peak').toBe(0);
});

test('a reload keeps the phone and the app’s data, and opens the app', async ({ page, phone }) => {
    await startWith(phone, {}, { denied: ['dnd'] });
    await page.getByRole('switch', { name: 'Volume service' }).click();
    await phone.setSteps('media', 9);
    await phone.setBrightness(40);
    await phone.openApp('com.example.maps');
    const { steps, brightnessPct, serviceRunning, grants, time } = await phone.read();

    await page.reload();
    await expect(page.getByRole('switch', { name: 'Volume service' })).toBeChecked();
    await expect(page.getByRole('button', { name: 'Open volume panel' })).toBeVisible();
    expect(await phone.read()).toMatchObject({
        steps,
        brightnessPct,
        serviceRunning,
        grants,
        time,
    });
});

test('the app keeps its place behind another, and the return key steps back', async ({
    page,
    phone,
}) => {
    const title = page.getByRole('heading', { name: 'Theme', exact: true });
    await startWith(phone);
    await press(page, /^Theme/);
    await press(page, 'Go to launcher');
    await expect(title).toBeHidden();
    await press(page, 'Launch Thumbwheel');
    await expect(title).toBeVisible();

    await press(page, 'System return key');
    await expect(page.getByRole('switch', { name: 'Volume service' })).toBeVisible();
    await press(page, 'System return key');
    await expect(page.getByRole('region', { name: 'Launcher' })).toBeVisible();
});

test('the time picker works by keyboard in the 12 hour format', async ({ page, phone }) => {
    const start = page.getByRole('button', { name: /^Start/ });
    await startWith(phone);
    await phone.set24Hour(false);
    await press(page, /^Profiles/);
    await press(page, 'Add profile');
    await press(page, 'Add schedule');
    await start.press('Enter');
    await expect(page.getByRole('textbox', { name: 'Hour' })).toBeFocused();
    await page.keyboard.type('13\n');
    await expect(page.getByRole('alert')).toHaveText('Enter an hour from 1 to 12.');
    await expectAccessible(page);

    for (const key of ['Backspace', '2', 'Tab', '5', 'Tab', 'ArrowRight', 'Enter']) {
        await page.keyboard.press(key);
    }
    await expect(start).toHaveAccessibleName(/12:05\sPM/i);
    await expect(start).toBeFocused();
});

test('the phone fills a phone-sized page', async ({ page, phone }) => {
    await startWith(phone, SERVICE_ON);
    for (const size of [
        { width: 320, height: 568 },
        { width: 844, height: 390 },
    ]) {
        await page.setViewportSize(size);
        await expect
            .poll(() => page.getByTestId('screen').boundingBox())
            .toEqual({ x: 0, y: 0, ...size });
        const { x, y } = (await phone.read()).button;
        expect(await page.getByTestId('window-button').boundingBox()).toMatchObject({ x, y });
    }
});

test.describe('on a desk', () => {
    test.use({ viewport: DESK });

    test('the app’s sheets stay inside its window and leave with it', async ({ page, phone }) => {
        await press(page, 'Grant Accessibility service');
        const sheet = page.getByRole('dialog');
        expect(await sheet.boundingBox()).toEqual(await page.getByTestId('app').boundingBox());
        await phone.openApp('com.example.maps');
        await expect(sheet).toBeHidden();
        await phone.openApp('com.thumbwheel');
        await expect(sheet).toBeVisible();
        await press(page, 'System return key');
        await expect(sheet).toBeHidden();
        expect((await phone.read()).frontApp).toBe('com.thumbwheel');
    });

    test('the control panel fires outside events', async ({ page, phone }) => {
        await startWith(phone);
        await page.getByRole('checkbox', { name: 'Link Pebble Buds' }).click();
        await press(page, 'Rocker +');
        await page.getByRole('combobox', { name: 'DND' }).selectOption('Priority only');
        await page.getByLabel('Jump to').fill('2027-03-01T21:30');
        await press(page, 'An hour on');
        expect(await phone.read()).toMatchObject({
            output: '00:11:22:33:44:01',
            steps: { media: 6 },
            dnd: true,
            time: '2027-03-01T22:30',
        });

        await press(page, 'Wipe it all');
        await press(page, 'Really wipe?');
        await expect(page.getByRole('button', { name: /^Grant/ })).toHaveCount(4);
    });
});

for (const colorScheme of ['light', 'dark']) {
    test(`the phone’s own screens are accessible (${colorScheme})`, async ({ page, phone }) => {
        test.slow();
        await page.emulateMedia({ colorScheme });
        await press(page, 'Grant Notifications');
        await expectAccessible(page);
        await startWith(phone, SERVICE_ON);
        await phone.setCall(true);
        for (const show of [
            () => phone.openApp('com.thumbwheel'),
            () => phone.openApp('com.example.launcher'),
            () => phone.openApp('com.example.music'),
            () => phone.openApp('com.example.maps'),
            () => phone.openSettings('overlay'),
            () => phone.openSystemWindow('shade'),
            () => phone.setScreen(false),
            () => phone.lock(),
            () => press(page, 'Simulator'),
            () => page.setViewportSize(DESK),
        ]) {
            await show();
            await expectAccessible(page);
        }
    });
}
