import { SHAKE_FORCE } from '@/config/ranges';
import { expect, startWith, test } from './support';
import {
    button,
    expectSteps,
    openFromHome,
    radio,
    RUNNING,
    shownText,
    switchTo,
    toggle,
} from './support/app';

test.beforeEach(async ({ page, phone }) => {
    await startWith(phone, { settings: RUNNING });
    await openFromHome(page, 'Shake');
});

test('check 8: a shake mutes, and a second one after 1 s restores the level', async ({
    page,
    phone,
}) => {
    await phone.shake();
    await expectSteps(phone, { media: 5 });
    await toggle(page, 'Shake to mute').check();
    await phone.shake();
    await expectSteps(phone, { media: 0 });
    await expect(shownText(page, 'Media muted')).toBeVisible();

    await phone.advance(999);
    await phone.shake();
    await expectSteps(phone, { media: 0 });
    await phone.advance(1);
    await phone.shake();
    await expectSteps(phone, { media: 5 });
    await expect(shownText(page, 'Media unmuted')).toBeVisible();
});

test('Try it counts shakes above the threshold and mutes nothing', async ({ page, phone }) => {
    await button(page, 'Try it').click();
    await phone.shake(SHAKE_FORCE.medium - 1);
    await expect(shownText(page, 'Shake the phone now')).toBeVisible();
    await radio(page, 'Low').click();
    await phone.shake(SHAKE_FORCE.medium - 1);
    await expect(shownText(page, 'Felt 1 shake')).toBeVisible();
    await expectSteps(phone, { media: 5 });
    await button(page, 'Back').click();
    await expect.poll(phone.read).toMatchObject({ sensorOn: false });
});

test('a new threshold starts the trial again, with advice that fits it', async ({
    page,
    phone,
}) => {
    await button(page, 'Try it').click();
    await phone.shake(SHAKE_FORCE.medium + 1);
    await expect(shownText(page, 'Felt 1 shake')).toBeVisible();
    await radio(page, 'High').click();
    await expect(shownText(page, /choose a lower threshold/)).toBeVisible();
    await radio(page, 'Low').click();
    await expect(shownText(page, /shake harder/)).toBeVisible();
});

test('a trial left running does not swallow a shake in another app', async ({ page, phone }) => {
    await toggle(page, 'Shake to mute').check();
    await button(page, 'Try it').click();
    await switchTo(phone, 'com.example.music');
    await phone.shake();
    await expectSteps(phone, { media: 0 });
});
