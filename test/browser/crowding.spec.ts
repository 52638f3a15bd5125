import { MUSIC } from '../../dev/phone/sampleApps';
import { expect, expectAccessible, startWith, test } from './support';
import {
    button,
    dialog,
    openFromHome,
    radio,
    RUNNING,
    shownText,
    slider,
    textbox,
} from './support/app';
import { buttonOf } from './support/overlay';

const WIDEST_NAME = 'W'.repeat(30);

test('the floating button, at rest, is clear of a profile’s Edit button', async ({
    page,
    phone,
}) => {
    await startWith(phone, { settings: { serviceEnabled: true } });
    await openFromHome(page, 'Profiles');
    const { x, width } = await button(page, 'Edit Meeting').boundingBox();
    expect(x + width).toBeLessThanOrEqual((await buttonOf(page).boundingBox()).x);
    await button(page, 'Meeting for a while').click();
    await expect(dialog(page, 'Meeting for a while')).toBeVisible();
});

test('the floating button, at rest and at its largest, hides no value', async ({ page, phone }) => {
    await startWith(phone, {
        settings: { serviceEnabled: true, buttonSizeDp: 96 },
        appRules: [{ packageName: MUSIC, label: 'Music', media: 90 }],
        schedules: [{ id: 'work', profileId: 'meeting', startMin: 540, endMin: 1020, days: 31 }],
    });
    await phone.setTime('2027-01-05T09:00');
    const expectClear = async (text) => {
        const { x, width } = await shownText(page, text).boundingBox();
        expect(x + width).toBeLessThanOrEqual((await buttonOf(page).boundingBox()).x);
    };

    await openFromHome(page, 'Floating button');
    await expectClear('96 dp');
    await button(page, 'Back').click();
    await openFromHome(page, 'Recent changes');
    await expectClear('71% → Vibrate');
    await button(page, 'Back').click();
    await openFromHome(page, 'Per-app');
    await button(page, /^Music/).click();
    await expectClear('90%');
});

test('at large text, a longer value does not move its slider', async ({ page, phone }) => {
    await page.setViewportSize({ width: 360, height: 740 });
    await startWith(phone, { settings: RUNNING });
    await phone.setFontScale(2);
    await openFromHome(page, 'Booster and dimmer');
    const boost = slider(page, 'Default boost');
    await boost.focus();
    const before = await boost.boundingBox();
    await boost.press('End');
    await expect(shownText(page, '+100%')).toBeVisible();
    expect(await boost.boundingBox()).toEqual(before);
});

test('a notice takes room of its own below the last control', async ({ page, phone }) => {
    await startWith(phone, { settings: RUNNING });
    await openFromHome(page, 'Floating button');
    await button(page, 'Reset position').click();
    await radio(page, 'Never').click();
    const { y, height } = await radio(page, 'Never').boundingBox();
    const notice = page.getByRole('status').filter({ hasText: 'back on the right side' });
    expect((await notice.boundingBox()).y).toBeGreaterThanOrEqual(y + height);
});

test('the widest name at 200% text pushes no button off a sheet or a dialog', async ({
    page,
    phone,
}) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await startWith(phone, { settings: RUNNING, profiles: [{ id: 'wide', name: WIDEST_NAME }] });
    await phone.setFontScale(2);
    await openFromHome(page, 'Profiles');
    await radio(page, 'Normal').hover();
    await page.mouse.wheel(0, 5000);
    await button(page, `${WIDEST_NAME} for a while`).click();
    await expect(button(page, 'Close')).toBeInViewport({ ratio: 1 });
    await button(page, 'Close').click();

    await button(page, `Edit ${WIDEST_NAME}`).click();
    await expect(textbox(page, 'Name')).toHaveCSS('font-size', '32px');
    await button(page, 'Delete').click();
    await expect(button(dialog(page, /^Delete/), 'Delete')).toBeInViewport({ ratio: 1 });
    await expectAccessible(page);
});

test('sideways at 200% text, a notice and a dialog use the width', async ({ page, phone }) => {
    await page.setViewportSize({ width: 740, height: 360 });
    await startWith(phone, { settings: RUNNING }, { denied: ['dnd'] });
    await phone.setFontScale(2);
    await openFromHome(page, 'Profiles');
    await button(page, 'Add profile').click();
    await textbox(page, 'Name').fill('Gym');
    await button(page, 'Back').click();
    await expect(page.getByText('has not been saved')).toBeInViewport({ ratio: 1 });
    await button(page, 'Discard').click();

    await radio(page, 'Silent').click();
    const notice = page.getByRole('status').filter({ hasText: 'Using vibrate' });
    expect((await notice.boundingBox()).height).toBeLessThan(140);
});
