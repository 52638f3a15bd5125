import { dragSlider, expect, startWith, test } from './support';
import { button } from './support/app';

const SERVICE_ON = { settings: { serviceEnabled: true } };

const steps = async (phone) => (await phone.read()).steps;

test.describe('the widget', () => {
    test('check 10: its up button raises media by one step', async ({ page, phone }) => {
        await startWith(phone, SERVICE_ON);
        const before = await steps(phone);
        await button(page, 'Go to launcher').click();
        await button(page, 'Widget: up').click();
        expect(await steps(phone)).toEqual({ ...before, media: before.media + 1 });
        await button(page, 'Widget: down').click();
        expect(await steps(phone)).toEqual(before);
    });

    test('shows the mute state, and unmutes after a reboot', async ({ page, phone }) => {
        await startWith(phone);
        await button(page, 'Go to launcher').click();
        await button(page, 'Widget: mute').click();
        expect((await steps(phone)).media).toBe(0);
        await phone.reboot();
        await button(page, 'Widget: unmute').click();
        expect((await steps(phone)).media).toBe(5);
        await expect(button(page, 'Widget: mute')).toBeVisible();
    });

    test('works with the process dead and the switch off, and leaves nothing on', async ({
        page,
        phone,
    }) => {
        await startWith(phone);
        await phone.killApp();
        await phone.pressWidget('up', 5);
        await button(page, 'Widget: up').click();
        await phone.advance(10_000);
        expect(await phone.read()).toMatchObject({
            steps: { media: 11 },
            serviceRunning: false,
            button: null,
        });
        await expect(page.getByTestId('app')).toBeEmpty();
    });
});

test.describe('the tile', () => {
    const tile = (page) => button(page.getByRole('region', { name: 'Shade' }), /^Volume button/);

    test('check 11: it toggles the button’s visibility', async ({ page, phone }) => {
        await startWith(phone, SERVICE_ON);
        await expect(button(page, 'Open volume panel')).toBeVisible();
        for (const visible of [false, true]) {
            await button(page, 'Pull the shade').click();
            await tile(page).click();
            await expect(tile(page)).toHaveAttribute('aria-pressed', String(visible));
            await button(page, 'Fold the shade').click();
            await expect(button(page, 'Open volume panel')).toBeVisible({ visible });
            expect((await phone.read()).serviceRunning).toBe(true);
        }
    });

    test('starts a service that is off, and shows the button', async ({ page, phone }) => {
        await startWith(phone, { settings: { buttonVisible: false } });
        await phone.killApp();
        await button(page, 'Pull the shade').click();
        await tile(page).click();
        await expect(button(page, 'Open volume panel')).toBeVisible();
    });

    test('opens Home on a long press', async ({ page, phone }) => {
        await startWith(phone, SERVICE_ON);
        await button(page, /^Profiles/).click();
        await phone.openApp('com.example.maps');
        await button(page, 'Pull the shade').click();
        await tile(page).hover();
        await page.mouse.down();
        await expect(page.getByRole('switch', { name: 'Volume service' })).toBeVisible();
        await page.mouse.up();
        await expect(button(page, 'Open volume panel')).toBeVisible();
    });
});

test('Home offers to add the widget and the tile', async ({ page, phone }) => {
    await startWith(phone);
    for (const [offer, place] of [
        [/^Add the widget/, 'Launcher'],
        [/^Add the quick/, 'Shade'],
    ]) {
        await phone.openApp('com.thumbwheel');
        await button(page, offer).click();
        await button(page, 'Place it').click();
        await expect(page.getByRole('region', { name: place })).toBeVisible();
    }
});

test.describe('the lock screen', () => {
    test.beforeEach(({ phone }) => startWith(phone, SERVICE_ON));

    async function levelsAfter(page, phone, labels, stream) {
        const levels = [];
        for (const label of labels) {
            await button(page.getByTestId('notification-controls'), label).click();
            levels.push((await steps(phone))[stream]);
        }
        return levels;
    }

    test('has buttons that move media without unlocking', async ({ page, phone }) => {
        await phone.setScreen(false);
        await button(page, 'Tap to wake').click();
        await expect(button(page, 'Open volume panel')).toBeHidden();
        const labels = ['Up', 'Up', 'Down', 'Mute', 'Unmute'];
        expect(await levelsAfter(page, phone, labels, 'media')).toEqual([6, 7, 6, 0, 6]);
        expect((await phone.read()).display).toBe('locked');
    });

    test('moves the call stream in a call', async ({ page, phone }) => {
        await phone.lock();
        await phone.setCall(true);
        await expect(page.getByTestId('notification-controls')).toContainText('Call volume');
        const labels = ['Up', 'Mute', 'Unmute', 'Down'];
        expect(await levelsAfter(page, phone, labels, 'call')).toEqual([4, 1, 4, 3]);
        await button(page, 'Hang up').click();
        expect(await levelsAfter(page, phone, ['Up'], 'media')).toEqual([6]);
    });

    test('still has its buttons after a kill and a reboot', async ({ page, phone }) => {
        await phone.lock();
        await phone.killApp();
        expect(await levelsAfter(page, phone, ['Up'], 'media')).toEqual([6]);
        await phone.reboot();
        await phone.lock();
        expect(await levelsAfter(page, phone, ['Up'], 'media')).toEqual([7]);
    });
});

test('one tap on a notification clears the dimmer', async ({ page, phone }) => {
    await startWith(phone, SERVICE_ON);
    await button(page, 'Open volume panel').click();
    await dragSlider(page.getByRole('slider', { name: 'Brightness' }), -80);
    expect((await phone.read()).dimAlpha).toBeCloseTo(0.8, 1);

    await button(page, 'Pull the shade').click();
    await button(page, 'Turn off dimmer').click();
    expect((await phone.read()).dimAlpha).toBe(0);
    await expect(page.getByTestId('notification-dimmer')).toBeHidden();
});
