import { btDevice, CAR, NIGHT, RULES, WORK } from '../runtime/harness';
import { expect, startWith, test } from './support';
import { button, group, openFromHome, RUNNING, shownText, toggle } from './support/app';
import { setInPanel } from './support/panelLevels';

const IN_USE = {
    settings: RUNNING,
    schedules: [WORK, NIGHT],
    appRules: RULES,
    btDevices: [btDevice(CAR)],
};

test('the master switch starts and stops the service', async ({ page, phone }) => {
    await startWith(phone);
    for (const serviceRunning of [true, false]) {
        await toggle(page, 'Volume service').setChecked(serviceRunning);
        await expect.poll(phone.read).toMatchObject({ serviceRunning });
    }
});

test('with Start on boot off, a reboot leaves the service stopped', async ({ page, phone }) => {
    await startWith(phone, { settings: RUNNING });
    await toggle(page, 'Start on boot').uncheck();
    await phone.reboot();
    expect((await phone.read()).serviceRunning).toBe(false);
});

test('says what is in force and what comes next', async ({ page, phone }) => {
    await startWith(phone, IN_USE);
    await expect(shownText(page, /No profile active\s+Next: Meeting from 09:00/)).toBeVisible();
    await phone.setTime('2027-01-05T09:00');
    await expect(shownText(page, /Meeting until 17:00\s+Next: Silent from 22:00/)).toBeVisible();
});

test('the cards follow the phone', async ({ page, phone }) => {
    await startWith(phone, IN_USE);
    await expect(button(page, 'Per-app, 3 rules')).toBeVisible();
    await phone.setAccess('accessibility', false);
    await expect(button(page, 'Per-app, 3 rules, paused')).toBeVisible();

    await expect(button(page, 'Bluetooth, 1 device')).toBeVisible();
    await phone.link(CAR, 'Car kit');
    await phone.route(CAR);
    await expect(button(page, 'Bluetooth, Car kit')).toBeVisible();

    await expect(button(page, 'Floating button, Hidden')).toBeVisible();
    await phone.pressTile();
    await expect(button(page, /^Floating button, 56 dp/)).toBeVisible();
});

for (const [access, name] of Object.entries({
    overlay: 'Draw over other apps',
    writeSettings: 'Modify system settings',
    accessibility: 'Accessibility service',
    notifications: 'Notifications',
    bluetooth: 'Nearby devices',
    dnd: 'Do Not Disturb access',
    exactAlarm: 'Alarms and reminders',
})) {
    test(`revoking “${name}” shows a banner until it is granted again`, async ({ page, phone }) => {
        await startWith(phone, IN_USE);
        await phone.setAccess(access, false);
        await expect(button(page, /^Grant/)).toHaveCount(1);
        await button(page, `Grant ${name}`).click();
        if (access === 'accessibility') {
            await button(page, 'Agree').click();
        }
        const { settingsPage, prompt } = await phone.read();
        expect(settingsPage ?? prompt.access).toBe(access);
        await phone.setAccess(access, true);
        await expect(toggle(page, 'Volume service')).toBeVisible();
        await expect(button(page, /^Grant/)).toHaveCount(0);
        expect((await phone.read()).crashes).toEqual([]);
    });
}

test('asks for no access that only an unused feature needs', async ({ page, phone }) => {
    await startWith(phone, {}, { denied: ['bluetooth', 'dnd', 'exactAlarm'] });
    await expect(toggle(page, 'Volume service')).toBeVisible();
    await expect(button(page, /^Grant/)).toHaveCount(0);
});

test('each screen that needs the service offers to turn it on', async ({ page, phone }) => {
    for (const title of ['Floating button', 'Edge swipe', 'Booster and dimmer', 'Shake', 'Theme']) {
        await startWith(phone);
        await openFromHome(page, title);
        await button(page, 'Turn on').click();
        await expect(button(page, 'Turn on')).toBeHidden();
        await expect.poll(phone.read).toMatchObject({ serviceRunning: true });
    }
});

test('tells of repaired data once', async ({ page, phone }) => {
    await startWith(phone, {}, { stored: { profiles: '[{"id":' } });
    await expect(shownText(page, 'Some data was repaired')).toBeVisible();
    await button(page, 'Got it').click();
    await phone.killApp();
    await phone.openApp('com.thumbwheel');
    await expect(toggle(page, 'Volume service')).toBeVisible();
    await expect(shownText(page, 'Some data was repaired')).toBeHidden();
});

test('the lock offer waits on Home after its notice has gone', async ({ page, phone }) => {
    await startWith(phone, { settings: { serviceEnabled: true } });
    await phone.setStuckKey('up');
    for (const pct of [20, 40]) {
        await setInPanel(page, 'Media', pct);
        await phone.advance(20_000);
    }
    await button(page.getByTestId('app'), 'Lock').press('Enter');
    await expect(button(page, /^Volume guard/)).toContainText('Locked: Media');
});

test('offers the tile and the widget where Android can add them', async ({ page, phone }) => {
    await startWith(phone);
    await button(page, /^Add the quick settings tile/).click();
    await expect.poll(phone.read).toMatchObject({ prompt: { shortcut: 'tile' } });

    await startWith(phone, {}, { info: { apiLevel: 30 } });
    await expect(button(page, /^Add the/)).toHaveCount(1);
    await button(page, /^Add the widget/).click();
    await expect.poll(phone.read).toMatchObject({ prompt: { shortcut: 'widget' } });
});

test.describe('the ad area', () => {
    test.beforeEach(async ({ page, phone }) => {
        await startWith(phone);
        await expect(group(page, 'Advertisement')).toBeInViewport({ ratio: 1 });
        await phone.setOnline(false);
        await expect(group(page, 'Advertisement')).toHaveCount(0);
    });

    test('loads only while online', async ({ page, phone }) => {
        await phone.killApp();
        await phone.openApp('com.thumbwheel');
        await toggle(page, 'Volume service').check();
        expect((await phone.read()).adLoads).toBe(1);
        await phone.setOnline(true);
        await expect(group(page, 'Advertisement')).toBeVisible();
    });

    for (const outcome of ['slow', 'refused']) {
        test(`stays collapsed for a ${outcome} ad, and nothing waits`, async ({ page, phone }) => {
            await phone.setAd(outcome);
            await phone.setOnline(true);
            await toggle(page, 'Volume service').check();
            await expect
                .poll(phone.read)
                .toMatchObject({ adLoads: 2, serviceRunning: true, crashes: [] });
            await expect(group(page, 'Advertisement')).toHaveCount(0);
        });
    }
});

test('Home claims no boost or guard that is not in force', async ({ page, phone }) => {
    const settings = { ...RUNNING, boostPct: 40, headphoneLimitPct: 60 };
    await startWith(phone, { settings }, { boostSupported: false });
    await expect(button(page, 'Booster and dimmer, Boost not supported')).toBeVisible();
    await expect(button(page, /^Volume guard/)).toContainText('Headphones up to 60%');
    await toggle(page, 'Volume service').click();
    await expect(button(page, /^Volume guard/)).toContainText(
        'Partly paused while the service is off',
    );
    await openFromHome(page, 'Volume guard');
    await expect(shownText(page, /may pass the headphone limit/)).toBeVisible();

    await toggle(page, 'Headphone limit').click();
    await toggle(page, 'Lock media').click();
    await button(page, 'Back').click();
    await expect(button(page, /^Volume guard/)).toContainText('Paused while the service is off');
});
