import { expect, startWith, test } from './support';
import {
    button,
    checkbox,
    dialog,
    expectSteps,
    group,
    heading,
    openFromHome,
    radio,
    RUNNING,
    shownText,
    stored,
    toggle,
} from './support/app';

async function addSchedule(page, profile) {
    await button(page, `Edit ${profile}`).click();
    await button(page, 'Add schedule').click();
}

async function pick(scope, phone, edge, time) {
    await button(scope, new RegExp(`^${edge} time`)).click();
    await phone.pickTime(time);
}

async function save(page) {
    await button(page, 'Save').click();
    await expect(heading(page, 'Profiles')).toBeVisible();
}

test.describe('with exact alarms', () => {
    test.beforeEach(async ({ page, phone }) => {
        await startWith(phone, { settings: RUNNING });
        await openFromHome(page, 'Profiles');
    });

    test('acceptance check 5: Meeting runs 09:00–17:00, then the previous profile returns', async ({
        page,
        phone,
    }) => {
        await radio(page, 'Outdoor').click();
        await addSchedule(page, 'Meeting');
        await save(page);
        await expect(radio(page, 'Meeting')).toContainText(/Mon–Fri\s*09:00–17:00/);
        await expect(shownText(page, 'Next: Meeting from 09:00')).toBeVisible();

        await phone.setTime('2027-01-05T09:00');
        await phone.advance(60_000);
        await expect(radio(page, 'Meeting')).toBeChecked();
        await expect(shownText(page, 'Meeting until 17:00')).toBeVisible();
        await expectSteps(phone, { media: 2, ring: 0 });

        await phone.setTime('2027-01-05T16:59');
        await expect(radio(page, 'Meeting')).toBeChecked();
        await phone.advance(60_000);
        await expect(radio(page, 'Outdoor')).toBeChecked();
        await expectSteps(phone, { media: 15, ring: 7 });
    });

    test('acceptance check 6: a schedule from 22:00 to 06:00 is active at 02:00', async ({
        page,
        phone,
    }) => {
        await addSchedule(page, 'Silent');
        await expect(shownText(page, 'next day')).toBeHidden();
        await pick(page, phone, 'Start', '22:00');
        await pick(page, phone, 'End', '06:00');
        await expect(shownText(page, 'next day')).toBeVisible();
        await save(page);
        await expect(radio(page, 'Silent')).not.toBeChecked();

        await phone.setTime('2027-01-06T02:00');
        await expect(radio(page, 'Silent')).toBeChecked();
        await expect(shownText(page, 'Silent until 06:00')).toBeVisible();
        expect((await phone.read()).ringerMode).toBe('silent');
    });

    test('no days, or the same start and end, is refused until mended', async ({ page, phone }) => {
        await addSchedule(page, 'Meeting');
        const errors = group(page, 'Schedule 1').getByRole('alert');
        await pick(page, phone, 'Start', '17:00');
        for (const day of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']) {
            await checkbox(page, day).click();
        }
        await expect(errors).toContainText(['the same time', 'Choose at least one day.']);
        await button(page, 'Save').click();
        await expect(shownText(page, 'Not saved. Check the schedules.')).toBeInViewport();
        expect(await stored(phone, 'schedules')).toEqual([]);

        await pick(page, phone, 'Start', '00:00');
        await checkbox(page, 'Sunday').click();
        await expect(page.getByRole('alert')).toHaveCount(0);
        await save(page);
        expect(await stored(phone, 'schedules')).toMatchObject([
            { startMin: 0, endMin: 1020, days: 64 },
        ]);
    });

    test('times follow the phone’s format, and a dismissed picker changes nothing', async ({
        page,
        phone,
    }) => {
        await addSchedule(page, 'Meeting');
        await phone.set24Hour(false);
        await button(page, 'End time 5:00 PM').click();
        expect((await phone.read()).prompt).toEqual({ kind: 'time', minute: 1020 });
        await phone.answerPrompt(false);
        await save(page);
        await expect(radio(page, 'Meeting')).toContainText('9:00 AM–5:00 PM');
    });

    test('deleting one schedule and disabling another keeps the right one', async ({
        page,
        phone,
    }) => {
        await addSchedule(page, 'Meeting');
        await button(page, 'Add schedule').click();
        await pick(group(page, 'Schedule 2'), phone, 'Start', '07:00');
        await save(page);
        await expect(radio(page, 'Meeting')).toBeChecked();
        const [, early] = await stored(phone, 'schedules');

        await button(page, 'Edit Meeting').click();
        await button(page, 'Delete schedule 1').click();
        await button(page, 'Back').click();
        await button(page, 'Keep editing').click();
        await toggle(page, 'Enabled').click();
        await save(page);
        expect(await stored(phone, 'schedules')).toEqual([{ ...early, enabled: false }]);
        await expect(radio(page, 'Meeting')).not.toBeChecked();
    });
});

test.describe('without exact alarms', () => {
    test.beforeEach(async ({ page, phone }) => {
        await startWith(phone, { settings: RUNNING }, { denied: ['exactAlarm'] });
        await openFromHome(page, 'Profiles');
        await addSchedule(page, 'Meeting');
        await button(page, 'Save').click();
        await expect(dialog(page, 'Start schedules on time?')).toContainText('may be late');
    });

    test('saving the first schedule leads to the setting', async ({ page, phone }) => {
        await button(page, 'Allow').click();
        expect((await phone.read()).settingsPage).toBe('exactAlarm');
        await phone.setAccess('exactAlarm', true);
        await expect(heading(page, 'Profiles')).toBeVisible();
        await expect(shownText(page, /late/)).toBeHidden();
    });

    test('declining keeps the schedule and a warning, and is not asked again', async ({
        page,
        phone,
    }) => {
        await button(page, 'Not now').click();
        await addSchedule(page, 'Silent');
        await save(page);
        await expect(shownText(page, /late/)).toBeVisible();
        expect(await stored(phone, 'schedules')).toHaveLength(2);
    });
});
