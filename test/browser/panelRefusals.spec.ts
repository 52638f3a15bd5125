import { dragSlider, expect, test } from './support';
import { controlOf, openPanel, panelOf, sliderOf, startOverMusic } from './support/overlay';

const topOf = async (locator) => (await locator.boundingBox()).y;

test('an ignored write shows the true level and why, and no row moves', async ({ page, phone }) => {
    await startOverMusic(phone, { settings: { buttonX: 334, buttonY: 740 } });
    await phone.setIgnoreWrites(true);
    await openPanel(page);
    // The percentages that map to step 5 of 15, and to step 5 of 7.
    for (const [name, pct] of [
        ['Media volume', /^3[0-6]$/],
        ['Alarm volume', /^(6[5-9]|7[0-8])$/],
    ]) {
        const slider = sliderOf(page, name);
        const top = await topOf(slider);
        await dragSlider(slider, 10, { release: false });
        await expect(
            panelOf(page).getByText('The phone ignored this change.').last(),
        ).toBeVisible();
        expect(await topOf(slider)).toBe(top);
        await page.mouse.up();
        await expect(slider).toHaveAttribute('aria-valuenow', pct);
        await expect(page.getByText('The phone ignored this change.')).toHaveCount(1);
    }
});

test('ring under Do Not Disturb says so once and offers the access', async ({ page, phone }) => {
    await startOverMusic(phone, {}, { denied: ['dnd'] });
    await phone.setDnd(true);
    await openPanel(page);
    await dragSlider(sliderOf(page, 'Ring volume'), 50);
    await expect(page.getByText('Do Not Disturb is holding this level.')).toHaveCount(1);
    await controlOf(page, 'Grant Do Not Disturb access').click();
    expect(await phone.read()).toMatchObject({
        settingsPage: 'dnd',
        windows: { panel: { shown: false } },
        crashes: [],
    });
});

test('brightness is disabled until settings access is granted from its row', async ({
    page,
    phone,
}) => {
    await startOverMusic(phone, {}, { denied: ['writeSettings'] });
    await openPanel(page);
    await expect(sliderOf(page, 'Brightness')).toBeDisabled();
    await controlOf(page, 'Grant Modify system settings').click();
    expect((await phone.read()).settingsPage).toBe('writeSettings');
    await phone.setAccess('writeSettings', true);
    await openPanel(page);
    await expect(sliderOf(page, 'Brightness')).toBeEnabled();
});

test('a refused boost returns to 0 and says why', async ({ page, phone }) => {
    await startOverMusic(phone, {}, { boostSupported: false });
    await openPanel(page);
    await dragSlider(sliderOf(page, 'Boost'), 50);
    await expect(panelOf(page).getByText('Boost not supported on this device.')).toBeVisible();
    await expect(sliderOf(page, 'Boost')).toHaveAttribute('aria-valuenow', '0');
});

test('a fixed volume disables the five streams with one reason', async ({ page, phone }) => {
    await startOverMusic(phone);
    await phone.setFixedVolume(true);
    await openPanel(page);
    await expect(panelOf(page).getByRole('slider', { disabled: true })).toHaveCount(5);
    await expect(panelOf(page).getByText('This device has a fixed volume.')).toBeVisible();
});

test('the headphone limit holds media and keeps boost off', async ({ page, phone }) => {
    await startOverMusic(phone, { settings: { headphoneLimitPct: 60 } });
    await phone.route('wired');
    await openPanel(page);
    await dragSlider(sliderOf(page, 'Media volume'), 100);
    await expect(sliderOf(page, 'Media volume')).toHaveAttribute('aria-valuenow', '60');
    await expect(panelOf(page).getByText('Your headphone limit keeps boost off.')).toBeVisible();
});

test('a notice shows in the panel, then in a window of its own', async ({ page, phone }) => {
    await startOverMusic(phone, {}, { denied: ['dnd'] });
    await openPanel(page);
    await controlOf(page, 'Silent').click();
    await expect(panelOf(page).getByText('Using vibrate instead.')).toBeVisible();
    const own = page.getByTestId('window-notice');
    await expect(own).toBeHidden();
    await controlOf(page, 'Close panel').click();
    await expect.poll(() => own.boundingBox()).toEqual(await own.getByRole('status').boundingBox());
    await own.getByRole('button', { name: 'Allow' }).click();
    expect((await phone.read()).settingsPage).toBe('dnd');
});

test('a stuck key brings the offer to lock', async ({ page, phone }) => {
    await startOverMusic(phone);
    await openPanel(page);
    for (let round = 0; round < 2; round++) {
        await dragSlider(sliderOf(page, 'Media volume'), 20);
        for (const steps of [2, 1, 0]) {
            await phone.setSteps('media', steps);
        }
    }
    await controlOf(page, 'Lock').click();
    await phone.setSteps('media', 2);
    expect((await phone.read()).steps.media).toBe(3);
    await expect(panelOf(page).getByText('seems stuck')).toBeHidden();
});
