import { dragSlider, expect, test } from './support';
import {
    buttonOf,
    controlOf,
    openPanel,
    panelOf,
    sliderOf,
    startOverMusic,
} from './support/overlay';

const sliderNames = (page) =>
    panelOf(page)
        .getByRole('slider')
        .evaluateAll((all) => all.map((slider) => slider.ariaLabel));

test.beforeEach(async ({ page, phone }) => {
    await startOverMusic(phone);
    await openPanel(page);
});

test('acceptance check 2: the panel has every control, and ring at 0% silences the ringer', async ({
    page,
    phone,
}) => {
    expect(await sliderNames(page)).toEqual([
        'Media volume',
        'Ring volume',
        'Notification volume',
        'Alarm volume',
        'Call volume',
        'Brightness',
        'Boost',
    ]);
    for (const name of ['Previous track', 'Play', 'Pause', 'Next track']) {
        await controlOf(page, name).click();
    }
    await dragSlider(sliderOf(page, 'Ring volume'), 0);
    expect(await phone.read()).toMatchObject({
        mediaKeys: ['prev', 'playpause', 'playpause', 'next'],
        steps: { ring: 0 },
        ringerMode: 'vibrate',
    });
    await expect(sliderOf(page, 'Ring volume')).toHaveAttribute('aria-valuetext', '0%, Vibrate');
});

test('acceptance check 9: brightness at −50% draws a 50% overlay, and 0 removes it', async ({
    page,
    phone,
}) => {
    await dragSlider(sliderOf(page, 'Brightness'), -50);
    await expect(page.getByTestId('dimmer')).toHaveCSS('opacity', '0.5');
    expect(await phone.read()).toMatchObject({ brightnessPct: 0, dimAlpha: 0.5 });
    await dragSlider(sliderOf(page, 'Brightness'), 0);
    await expect(page.getByTestId('dimmer')).toBeHidden();
    expect(await phone.read()).toMatchObject({ brightnessPct: 0, dimAlpha: 0 });
});

test('a drag writes once per changed step and delivers its last value', async ({ page, phone }) => {
    await dragSlider(sliderOf(page, 'Media volume'), 90, { steps: 60 });
    expect(await phone.read()).toMatchObject({ steps: { media: 14 }, volumeWrites: 9 });
    await expect(sliderOf(page, 'Media volume')).toHaveAttribute('aria-valuenow', '90');
});

test('mute icons go down and back, to the lowest step for an alarm', async ({ page, phone }) => {
    await controlOf(page, 'Mute media').click();
    await controlOf(page, 'Set alarm to lowest').click();
    expect((await phone.read()).steps).toMatchObject({ media: 0, alarm: 1 });
    await controlOf(page, 'Unmute media').click();
    await controlOf(page, 'Restore alarm').click();
    expect((await phone.read()).steps).toMatchObject({ media: 5, alarm: 5 });
});

test('Auto hands brightness to the phone until the slider moves', async ({ page, phone }) => {
    const auto = panelOf(page).getByRole('switch', { name: 'Auto brightness' });
    await auto.click();
    expect((await phone.read()).adaptiveBrightness).toBe(true);
    await dragSlider(sliderOf(page, 'Brightness'), 30);
    await expect(auto).not.toBeChecked();
    expect(await phone.read()).toMatchObject({ adaptiveBrightness: false, brightnessPct: 30 });
});

test('a call puts its slider first and turns boost off', async ({ page, phone }) => {
    await dragSlider(sliderOf(page, 'Boost'), 60);
    expect((await phone.read()).boostPct).toBe(60);
    await phone.setCall(true);
    expect((await sliderNames(page))[0]).toBe('Call volume');
    await expect(sliderOf(page, 'Boost')).toBeDisabled();
    await expect(panelOf(page).getByText('Boost is off during a call.')).toBeVisible();
});

test('it follows outside changes, also those made while it was closed', async ({ page, phone }) => {
    await phone.setSteps('media', 12);
    await expect(sliderOf(page, 'Media volume')).toHaveAttribute('aria-valuenow', '80');
    await page.mouse.click(100, 770);
    await expect(panelOf(page)).toBeHidden();
    await phone.setSteps('media', 3);
    await buttonOf(page).click();
    expect(await sliderOf(page, 'Media volume').getAttribute('aria-valuenow')).toBe('20');
});

test('it closes 5 s after the last use, never under a finger', async ({ page, phone }) => {
    await dragSlider(sliderOf(page, 'Media volume'), 50, { release: false });
    await phone.advance(60_000);
    await page.mouse.up();
    await phone.advance(4999);
    await sliderOf(page, 'Media volume').press('Tab');
    await phone.advance(4999);
    await expect(panelOf(page)).toBeVisible();
    await phone.advance(1);
    await expect(panelOf(page)).toBeHidden();
});

test('the keyboard opens it, moves by device steps and closes it', async ({ page, phone }) => {
    await controlOf(page, 'Close panel').press('Enter');
    await buttonOf(page).press('Enter');
    await expect(panelOf(page)).toBeVisible();
    for (const key of ['Tab', 'Tab', 'Tab', 'ArrowRight', 'ArrowUp', 'Tab', 'Tab', 'ArrowLeft']) {
        await page.keyboard.press(key);
    }
    expect((await phone.read()).steps).toMatchObject({ media: 7, ring: 4 });
    await page.keyboard.press('Escape');
    await expect(panelOf(page)).toBeHidden();
    await expect(buttonOf(page)).toBeFocused();
});
