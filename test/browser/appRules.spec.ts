import { OWN_PACKAGE } from '@/config/identity';
import { iconUri } from '../../dev/phone/appIcons';
import { LAUNCHER, MUSIC, VIDEO } from '../../dev/phone/sampleApps';
import { dragSlider, expect, startWith, test } from './support';
import {
    button,
    byKeyboard,
    checkbox,
    dialog,
    expectSteps,
    heading,
    leaveUnsaved,
    openFromHome,
    RUNNING,
    shownText,
    slider,
    stored,
    switchTo,
    textbox,
    toggle,
} from './support/app';
import { expectInPanel, setInPanel } from './support/panelLevels';

const MUSIC_RULE = { packageName: MUSIC, label: 'Music', media: 90 };

const appRow = (page, name) => button(page.getByTestId('app'), new RegExp(`^${name}`));

async function openApps(page, phone, records = {}) {
    await startWith(phone, { settings: RUNNING, ...records });
    await openFromHome(page, 'Per-app');
}

test('acceptance check 3: the music player gets 90%, and leaving it returns 30%', async ({
    page,
    phone,
}) => {
    await openApps(page, phone, { settings: {} });
    await button(page, 'Turn on').click();
    await appRow(page, 'Music').click();
    await dragSlider(slider(page, 'Media'), 90);
    await button(page, 'Save').click();
    await expect(appRow(page, 'Music')).toContainText('Media 90%');
    await switchTo(phone, LAUNCHER);
    await setInPanel(page, 'Media', 30);

    await switchTo(phone, MUSIC);
    await expectSteps(phone, { media: 14, ring: 5, notification: 5 });
    await expectInPanel(page, 'Media', 90);

    await switchTo(phone, LAUNCHER);
    await expectSteps(phone, { media: 5 });
    await expectInPanel(page, 'Media', 30);
});

test('acceptance check 12: without accessibility, rules show "paused" and nothing crashes', async ({
    page,
    phone,
}) => {
    await openApps(page, phone, { appRules: [MUSIC_RULE] });
    await expect(appRow(page, 'Music')).not.toContainText('paused');
    await phone.setAccess('accessibility', false);
    await expect(appRow(page, 'Music')).toContainText('paused');
    await expect(appRow(page, 'Maps')).not.toContainText('paused');
    await switchTo(phone, MUSIC);
    await expectSteps(phone, { media: 5 });

    await switchTo(phone, OWN_PACKAGE);
    await button(page, 'Grant Accessibility service').click();
    await button(page, 'Agree').click();
    await phone.setAccess('accessibility', true);
    await expect(appRow(page, 'Music')).not.toContainText('paused');
    await switchTo(phone, MUSIC);
    await expectSteps(phone, { media: 14 });
    expect((await phone.read()).crashes).toEqual([]);
});

test('ruled apps come first, and a search shows each match with its own icon', async ({
    page,
    phone,
}) => {
    await openApps(page, phone, { appRules: [MUSIC_RULE] });
    const top = async (name) => (await appRow(page, name).boundingBox()).y;
    await expect.poll(async () => (await top('Café')) - (await top('Music'))).toBeGreaterThan(0);

    await textbox(page, 'Search apps').fill('  METEO ');
    await expect(appRow(page, 'Météo')).toBeVisible();
    await expect(shownText(page, '1 app')).toBeVisible();
    await textbox(page, 'Search apps').fill('vid');
    await expect(appRow(page, 'Video').locator('img')).toHaveAttribute('src', iconUri(VIDEO));

    await textbox(page, 'Search apps').fill('(.*');
    await expect(shownText(page, 'No app has “(.*” in its name.')).toBeVisible();
    await button(page, 'Clear search').click();
    await expect(shownText(page, '8 apps')).toBeVisible();
});

test('2,000 new apps show on return, and a search starts from its first match', async ({
    page,
    phone,
}) => {
    await openApps(page, phone);
    await switchTo(phone, LAUNCHER);
    await phone.installApps(
        Array.from({ length: 2000 }, (_, n) => ({
            packageName: `app.n${n}`,
            label: `App ${1000 + n}`,
        })),
    );
    await switchTo(phone, OWN_PACKAGE);
    await appRow(page, 'App 1000').hover();
    await page.mouse.wheel(0, 3000);
    await expect(appRow(page, 'App 1000')).not.toBeInViewport();

    await textbox(page, 'Search apps').fill('app2');
    await expect(shownText(page, '1000 apps')).toBeVisible();
    await expect(appRow(page, 'App 2000')).toBeInViewport();
    expect(await appRow(page, 'App').count()).toBeLessThan(40);
});

test('a rule that changes nothing is refused, and Unchanged keeps the slider’s place', async ({
    page,
    phone,
}) => {
    await openApps(page, phone, { appRules: [MUSIC_RULE] });
    await appRow(page, 'Music').click();
    await checkbox(page, 'Media unchanged').click();
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText('This rule changes nothing.');

    await dragSlider(slider(page, 'Ring'), 0);
    await expect(page.getByRole('alert')).toBeHidden();
    await expect(checkbox(page, 'Ring unchanged')).not.toBeChecked();
    await checkbox(page, 'Media unchanged').click();
    await leaveUnsaved(page, 'Keep editing');
    await button(page, 'Save').click();
    await expect(appRow(page, 'Music')).toContainText('Ring 0%');
    expect(await stored(phone, 'appRules')).toMatchObject([
        { media: 90, ring: 0, notification: null },
    ]);
});

test('the editor says what outranks what, and when a rule cannot apply', async ({
    page,
    phone,
}) => {
    await openApps(page, phone);
    await appRow(page, 'Keyboard').click();
    await expect(shownText(page, /Bluetooth device with auto-apply outranks/)).toBeVisible();
    await expect(shownText(page, /outranks a scheduled profile/)).toBeVisible();
    await expect(shownText(page, /A keyboard does not count as an open app/)).toBeVisible();
});

test('the rule of an uninstalled app can be seen and deleted', async ({ page, phone }) => {
    await openApps(page, phone, {
        appRules: [{ packageName: 'org.gone', label: 'Radio', ring: 40 }],
    });
    await expect(appRow(page, 'Radio')).toContainText('not installed');
    await appRow(page, 'Radio').click();
    await button(page, 'Delete').click();
    await button(dialog(page, 'Delete the rule for Radio?'), 'Delete').click();
    await expect(heading(page, 'Per-app')).toBeVisible();
    await expect(appRow(page, 'Radio')).toBeHidden();
    expect(await stored(phone, 'appRules')).toEqual([]);
});

test('a rule hides the button and strips over its app alone', async ({ page, phone }) => {
    const shown = async () => {
        const { windows } = await phone.read();
        return [windows.button, windows.edgeRight].map((window) => Boolean(window?.shown));
    };
    await openApps(page, phone, { settings: { serviceEnabled: true, edgeEnabled: true } });
    await appRow(page, 'Video').click();
    await toggle(page, 'Hide the button and strips').click();
    await button(page, 'Save').click();
    await expect(appRow(page, 'Video')).toContainText('Button hidden');

    await switchTo(phone, VIDEO);
    await expect.poll(shown).toEqual([false, false]);
    await switchTo(phone, MUSIC);
    await expect.poll(shown).toEqual([true, true]);
});

test('a rule is made and deleted by keyboard alone', async ({ page, phone }) => {
    await startWith(phone, { settings: RUNNING });
    await byKeyboard(button(page, /^Per-app/), 'Enter');
    await byKeyboard(textbox(page, 'Search apps'), ...'map');
    await byKeyboard(appRow(page, 'Maps'), 'Enter');
    await byKeyboard(slider(page, 'Media'), 'End', 'ArrowLeft');
    await byKeyboard(checkbox(page, 'Ring unchanged'), 'Space');
    await byKeyboard(toggle(page, 'Hide the button and strips'), 'Space');
    await byKeyboard(button(page, 'Save'), 'Enter');
    await expect(appRow(page, 'Maps')).toContainText(/Media 95%.*Ring 50%.*Button hidden/);

    await byKeyboard(appRow(page, 'Maps'), 'Enter');
    await byKeyboard(button(page, 'Delete'), 'Enter');
    await byKeyboard(button(dialog(page, /^Delete/), 'Delete'), 'Enter');
    await expect(appRow(page, 'Maps')).not.toContainText(/Media|hidden/);
});
