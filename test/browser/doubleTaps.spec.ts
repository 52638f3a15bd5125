import { btDevice, BUDS, CAR, LIBRARY } from '../runtime/harness';
import { expect, startWith, test } from './support';
import {
    button,
    dialog,
    heading,
    openFromHome,
    radio,
    RUNNING,
    slider,
    stored,
    textbox,
} from './support/app';

/** With the page's timers held, the two taps are a double tap on a slow machine too. */
async function doubleTap(control) {
    const { clock, mouse } = control.page();
    await control.hover();
    await clock.pauseAt((await control.evaluate(() => Date.now())) + 60_000);
    for (const clickCount of [1, 2]) {
        await mouse.down({ clickCount });
        await mouse.up({ clickCount });
        await clock.runFor(120);
    }
    await clock.resume();
}

test.beforeEach(async ({ page, phone }) => {
    await page.clock.install();
    await page.reload();
    await startWith(phone, {
        settings: RUNNING,
        profiles: [LIBRARY, { id: 'gym', name: 'Gym' }, { id: 'car', name: 'Car' }],
        btDevices: [btDevice(BUDS, { name: 'Buds' }), btDevice(CAR)],
    });
});

test('on a card, it changes nothing on the screen that opens', async ({ page }) => {
    await doubleTap(button(page, /^Floating button/));
    await expect(slider(page, 'Size')).toHaveAttribute('aria-valuenow', '56');
    await button(page, 'Back').click();
    await doubleTap(button(page, /^Theme/));
    await expect(radio(page, 'Default')).toBeChecked();
});

test('on Save, it activates no profile in the list below', async ({ page, phone }) => {
    await openFromHome(page, 'Profiles');
    await button(page, 'Edit Library').click();
    await doubleTap(button(page, 'Save'));
    await expect(heading(page, 'Profiles')).toBeVisible();
    expect((await phone.read()).volumeWrites).toBe(0);
});

test('two presses of Save in one batch of events save once', async ({ page, phone }) => {
    await openFromHome(page, 'Profiles');
    await button(page, 'Add profile').click();
    await textbox(page, 'Name').fill('Pool');
    await button(page, 'Save').evaluate((save) => [save.click(), save.click()]);
    await expect(heading(page, 'Profiles')).toBeVisible();
    expect(await stored(phone, 'profiles')).toHaveLength(8);
});

test('on Delete, it leaves the question open', async ({ page }) => {
    await openFromHome(page, 'Profiles');
    await button(page, 'Edit Library').click();
    await doubleTap(button(page, 'Delete'));
    await expect(dialog(page, 'Delete Library?')).toBeVisible();
});

test('on a device’s bin, it spares the device that moves up', async ({ page, phone }) => {
    await openFromHome(page, 'Bluetooth');
    await doubleTap(button(page, /^Delete/).first());
    expect(await stored(phone, 'btDevices')).toHaveLength(1);
});
