import { drag, expect, startWith, test } from './support';
import { buttonOf, controlOf, panelOf, startOverMusic } from './support/overlay';

const HOME_PLACE = { x: 334, y: 281, size: 56 };
const CENTRE = { x: 362, y: 309 };
const placeOf = async (phone) => (await phone.read()).button;

test('acceptance check 1: a dragged button is in the same place after a restart', async ({
    page,
    phone,
}) => {
    await startWith(phone);
    await expect(buttonOf(page)).toBeHidden();
    await page.getByRole('switch', { name: 'Volume service' }).click();
    expect(await buttonOf(page).boundingBox()).toEqual({ x: 334, y: 281, width: 56, height: 56 });

    await drag(page, CENTRE, { x: 148, y: 528 });
    await expect(panelOf(page)).toBeHidden();
    await phone.reboot();
    expect(await buttonOf(page).boundingBox()).toEqual({ x: 120, y: 500, width: 56, height: 56 });
});

test('it follows the finger, then snaps and is saved once', async ({ page, phone }) => {
    await startOverMusic(phone);
    const { storageWrites } = await phone.read();
    await drag(page, CENTRE, { x: 44, y: 428 }, { release: false });
    expect(await phone.read()).toMatchObject({ button: { x: 16, y: 400 }, storageWrites });
    await page.mouse.up();
    expect(await phone.read()).toMatchObject({
        button: { x: 0, y: 400 },
        storageWrites: storageWrites + 1,
    });
});

test('it stays clear of the bars, and is back in place after a turn and back', async ({
    page,
    phone,
}) => {
    await startOverMusic(phone);
    await drag(page, CENTRE, { x: 388, y: 842 });
    const corner = { x: 334, y: 740, size: 56 };
    expect(await placeOf(phone)).toEqual(corner);
    await page.setViewportSize({ width: 844, height: 390 });
    await expect.poll(() => placeOf(phone)).toEqual({ x: 740, y: 314, size: 56 });
    await page.setViewportSize({ width: 390, height: 844 });
    await expect.poll(() => placeOf(phone)).toEqual(corner);
});

test('a slow tap, or one that slips a little, opens the panel', async ({ page, phone }) => {
    await startOverMusic(phone);
    await buttonOf(page).click({ delay: 900 });
    await controlOf(page, 'Close panel').click();
    await drag(page, CENTRE, { x: 357, y: 314 });
    await expect(panelOf(page)).toBeVisible();
    expect(await placeOf(phone)).toEqual(HOME_PLACE);
});

test('with easy touch it is locked, and a shaky tap is a tap', async ({ page, phone }) => {
    await startOverMusic(phone, { settings: { easyTouch: true } });
    await drag(page, CENTRE, { x: 315, y: 350 });
    await expect(panelOf(page)).toBeVisible();
    expect(await placeOf(phone)).toEqual(HOME_PLACE);
});

test('it and the strips are hidden in chosen apps only', async ({ page, phone }) => {
    await startOverMusic(phone, {
        settings: { edgeEnabled: true, hiddenInApps: ['com.example.music'] },
    });
    await expect(buttonOf(page)).toBeHidden();
    await expect(page.getByTestId('window-edgeRight')).toBeHidden();
    await phone.openApp('com.example.maps');
    await phone.advance(300);
    await expect(buttonOf(page)).toBeVisible();
    await expect(page.getByTestId('window-edgeRight')).toBeVisible();
});

test('it goes with the overlay access, even mid-drag, and comes back working', async ({
    page,
    phone,
}) => {
    await startOverMusic(phone);
    await drag(page, CENTRE, { x: 200, y: 500 }, { release: false });
    await phone.setAccess('overlay', false);
    await page.mouse.up();
    await expect(buttonOf(page)).toBeHidden();
    await phone.setAccess('overlay', true);
    await buttonOf(page).click();
    await expect(panelOf(page)).toBeVisible();
    expect(await phone.read()).toMatchObject({ button: HOME_PLACE, crashes: [] });
});

test.describe('on a touch screen', () => {
    test.use({ hasTouch: true });

    test('a double tap opens the panel and moves no slider', async ({ page, phone }) => {
        await page.clock.install();
        // The page's real-time ticker was started on the real clock, and only that one can stop it.
        await page.reload();
        await startOverMusic(phone);
        await buttonOf(page).tap({ trial: true });
        await page.clock.pauseAt(Date.now() + 60_000);
        await page.touchscreen.tap(345, CENTRE.y);
        await page.clock.runFor(200);
        await expect(panelOf(page)).toBeVisible();
        await page.touchscreen.tap(345, CENTRE.y);
        await expect(panelOf(page)).toBeVisible();
        expect((await phone.read()).volumeWrites).toBe(0);

        await page.clock.runFor(500);
        await phone.settle();
        await page.touchscreen.tap(345, CENTRE.y);
        expect((await phone.read()).volumeWrites).toBe(1);
    });
});
