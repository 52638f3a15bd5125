import { ACCESSES } from '@/types/access';
import { expect, startWith, test } from './support';
import { button, byKeyboard, openFromHome, RUNNING, shownText } from './support/app';

const ALL_WELL = 'Everything is working';

const rowsUnder = (page, name) => page.getByRole('list', { name }).getByRole('listitem');
const problems = (page) => rowsUnder(page, 'Needs attention');
const expectPage = (phone, name) =>
    expect.poll(async () => (await phone.read()).settingsPage).toBe(name);

async function openCheckup(page, phone, options = {}, records = {}) {
    await startWith(phone, { settings: RUNNING, ...records }, options);
    await openFromHome(page, 'Check-up');
}

test('each missing access is named, and its button asks for that access', async ({
    page,
    phone,
}) => {
    await openCheckup(
        page,
        phone,
        { denied: ACCESSES },
        {
            schedules: [{ id: 'night', profileId: 'silent', startMin: 0, endMin: 360, days: 127 }],
            btDevices: [{ address: 'AA:00:00:00:00:01', media: 40 }],
        },
    );
    await expect(shownText(page, '7 problems found')).toBeVisible();
    for (const [mended, access] of ACCESSES.entries()) {
        await expect(problems(page)).toHaveCount(ACCESSES.length - mended);
        await problems(page).first().getByRole('button').click();
        if (access === 'accessibility') {
            await button(page, 'Agree').click();
        }
        const { settingsPage, prompt } = await phone.read();
        expect(settingsPage ?? prompt.access).toBe(access);
        await phone.setAccess(access, true);
    }
    await expect(shownText(page, ALL_WELL)).toBeVisible();
});

test('a fresh install’s one passed check is counted in the singular', async ({ page, phone }) => {
    await startWith(phone, {}, { denied: ACCESSES });
    await phone.setBatteryRestricted(true);
    await openFromHome(page, 'Check-up');
    await expect(shownText(page, '1 check passed')).toBeVisible();
});

test('an access that no feature uses yet is not a problem', async ({ page, phone }) => {
    await openCheckup(page, phone, { denied: ['exactAlarm'] });
    await expect(shownText(page, ALL_WELL)).toBeVisible();
    await expect(rowsUnder(page, 'Not needed yet')).toContainText(['Alarms and reminders']);
});

test('the service and a battery restriction are mended by keyboard alone', async ({
    page,
    phone,
}) => {
    await startWith(phone);
    await phone.setBatteryRestricted(true);
    await byKeyboard(button(page, /^Check-up/), 'Enter');
    await expect(problems(page)).toContainText(['It is off']);
    await expect(rowsUnder(page, 'Recommended')).toContainText(['to save battery']);
    await byKeyboard(button(page, 'Turn on'), 'Enter');
    await byKeyboard(button(page, 'Open battery settings'), 'Enter');
    await expectPage(phone, 'battery');
    await phone.setBatteryRestricted(false);
    await phone.goBack();
    await expect(shownText(page, ALL_WELL)).toBeVisible();
    await expect(rowsUnder(page, 'Recommended')).toHaveCount(0);
    expect((await phone.read()).serviceRunning).toBe(true);
});

test('an ignored write is reported until one works, and so is a fixed volume', async ({
    page,
    phone,
}) => {
    await openCheckup(page, phone);
    await phone.setIgnoreWrites(true);
    await phone.pressWidget('up');
    await expect(problems(page)).toContainText(['The phone ignored the last volume change.']);
    await button(page, 'Open sound settings').click();
    await expectPage(phone, 'sound');
    await phone.goBack();
    await phone.setIgnoreWrites(false);
    await phone.pressWidget('up');
    await expect(shownText(page, ALL_WELL)).toBeVisible();

    await phone.setFixedVolume(true);
    await expect(problems(page)).toContainText(['fixed volume']);
});

test('"Allow restricted settings" is explained where Android has it', async ({ page, phone }) => {
    await openCheckup(page, phone, { denied: ['accessibility'], info: { apiLevel: 32 } });
    await expect(shownText(page, /Allow restricted settings/)).toBeHidden();

    await openCheckup(page, phone, { denied: ['accessibility'], info: { apiLevel: 33 } });
    await expect(shownText(page, /Allow restricted settings/)).toBeVisible();
    await button(page, 'Show me how').click();
    await button(page, 'Open App info').click();
    await expectPage(phone, 'appInfo');
});

test('a low-memory phone without overlays is offered the widget', async ({ page, phone }) => {
    await openCheckup(page, phone, { denied: ['overlay'], info: { lowRam: true } });
    await expect(shownText(page, /may not be available on this phone/)).toBeVisible();
    await button(page, 'Add widget').click();
    expect((await phone.read()).prompt).toEqual({ kind: 'shortcut', shortcut: 'widget' });
});
