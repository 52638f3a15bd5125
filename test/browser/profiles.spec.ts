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
    radio,
    RUNNING,
    shownText,
    slider,
    stored,
    submitText,
    textbox,
} from './support/app';

const DUPLICATE = 'A profile with this name already exists.';
const GYM = { id: 'gym', name: 'Gym', media: 80 };
const MINUTE = 60_000;

async function openProfiles(page, phone, records = {}, options = {}) {
    await startWith(phone, { settings: RUNNING, ...records }, options);
    await openFromHome(page, 'Profiles');
}

async function saveAs(page, name) {
    await textbox(page, 'Name').fill(name);
    await button(page, 'Save').click();
}

test('acceptance check 4: "Meeting" is a duplicate, and "Library" saves', async ({
    page,
    phone,
}) => {
    await openProfiles(page, phone);
    await button(page, 'Add profile').click();
    await saveAs(page, 'Meeting');
    await expect(shownText(page, DUPLICATE)).toBeVisible();

    await saveAs(page, 'Library');
    await expect(radio(page, 'Library')).toBeVisible();
    const names = (await stored(phone, 'profiles')).map(({ name }) => name);
    expect(names).toEqual(['Normal', 'Meeting', 'Silent', 'Outdoor', 'Library']);
});

test('a refused name says why, and keeps all that was entered', async ({ page, phone }) => {
    await openProfiles(page, phone);
    await button(page, 'Add profile').click();
    await dragSlider(slider(page, 'Call'), 20);
    for (const [name, error] of [
        ['   ', 'Enter a name.'],
        [' meeting ', DUPLICATE],
        ['x'.repeat(31), 'Use 30 characters or fewer.'],
    ]) {
        await saveAs(page, name);
        await expect(shownText(page, error)).toBeInViewport();
        await expect(textbox(page, 'Name')).toHaveValue(name);
    }
    const thirty = `<b>${'👩‍🚀'.repeat(27)}`;
    await saveAs(page, thirty);
    await expect(shownText(page, thirty)).toBeVisible();
    expect((await stored(phone, 'profiles')).at(-1)).toMatchObject({ name: thirty, call: 20 });
});

test('Enter checks the name at once, and typing on clears the error', async ({ page, phone }) => {
    await openProfiles(page, phone);
    await button(page, 'Add profile').click();
    await submitText(textbox(page, 'Name'), 'silent');
    await expect(shownText(page, DUPLICATE)).toBeVisible();
    await textbox(page, 'Name').fill('Silent night');
    await expect(shownText(page, DUPLICATE)).toBeHidden();
});

test('a tap activates a built-in, which can be edited but not deleted', async ({ page, phone }) => {
    await openProfiles(page, phone);
    await radio(page, 'Outdoor').click();
    await expect(radio(page, 'Outdoor')).toBeChecked();
    await expectSteps(phone, { media: 15, ring: 7 });

    await button(page, 'Edit Outdoor').click();
    await dragSlider(slider(page, 'Media'), 60);
    await expect(button(page, 'Delete')).toBeHidden();
    await expectSteps(phone, { media: 15 });
    await button(page, 'Save').click();
    await expect(radio(page, 'Outdoor')).toContainText('Media 60%');
    await expectSteps(phone, { media: 9 });
});

test('ring 0 offers vibrate or silent, and a faint alarm gets a caution', async ({
    page,
    phone,
}) => {
    await openProfiles(page, phone, { profiles: [GYM] });
    await button(page, 'Edit Gym').click();
    await expect(radio(page, 'Vibrate')).toBeHidden();
    await dragSlider(slider(page, 'Ring'), 0);
    await expect(radio(page, 'Vibrate')).toBeChecked();
    await radio(page, 'Silent').click();
    await expect(shownText(page, /Silent also turns on Do Not Disturb/)).toBeVisible();

    await expect(shownText(page, /faint/)).toBeHidden();
    await dragSlider(slider(page, 'Alarm'), 10);
    await expect(shownText(page, /faint/)).toBeVisible();
    await button(page, 'Save').click();
    await radio(page, 'Gym').click();
    expect(await phone.read()).toMatchObject({ ringerMode: 'silent', steps: { alarm: 1 } });
});

test('Silent without access vibrates, and its notice asks for the access', async ({
    page,
    phone,
}) => {
    await openProfiles(page, phone, {}, { denied: ['dnd'] });
    await radio(page, 'Silent').click();
    expect((await phone.read()).ringerMode).toBe('vibrate');
    await button(page, 'Allow').click();
    expect((await phone.read()).settingsPage).toBe('dnd');
    await phone.setAccess('dnd', true);
    expect((await phone.read()).ringerMode).toBe('silent');
});

test('leaving asks first, but only with unsaved changes', async ({ page, phone }) => {
    await openProfiles(page, phone, { profiles: [GYM] });
    await button(page, 'Edit Gym').click();
    await button(page, 'Back').click();
    await button(page, 'Edit Gym').click();
    await textbox(page, 'Name').fill('Pool');
    await leaveUnsaved(page, 'Keep editing');
    await expect(textbox(page, 'Name')).toHaveValue('Pool');
    await leaveUnsaved(page, 'Discard');
    await expect(radio(page, 'Gym')).toBeVisible();
});

test('deleting asks first, takes the schedules and leaves Normal active', async ({
    page,
    phone,
}) => {
    const schedules = [{ id: 'evening', profileId: 'gym', startMin: 1080, endMin: 1140, days: 1 }];
    await openProfiles(page, phone, { profiles: [GYM], schedules });
    await radio(page, 'Gym').click();
    await button(page, 'Edit Gym').click();
    await textbox(page, 'Name').fill('Unsaved');
    await button(page, 'Delete').click();
    await button(page, 'Cancel').click();
    expect(await stored(phone, 'schedules')).toHaveLength(1);

    await button(page, 'Delete').click();
    await button(dialog(page, 'Delete Gym?'), 'Delete').click();
    await expect(radio(page, 'Normal')).toBeChecked();
    await expect(radio(page, 'Gym')).toBeHidden();
    expect(await stored(phone, 'schedules')).toEqual([]);
});

for (const [label, minutes, until] of [
    ['30 minutes', 30, '08:30'],
    ['1 hour', 60, '09:00'],
    ['2 hours', 120, '10:00'],
]) {
    test(`a profile for ${label} survives a reboot, then gives way`, async ({ page, phone }) => {
        await openProfiles(page, phone);
        await radio(page, 'Normal').click();
        await button(page, 'Meeting for a while').click();
        await button(page, label).click();
        await expect(shownText(page, `Meeting until ${until}`)).toBeVisible();

        await phone.reboot();
        await phone.advance((minutes - 1) * MINUTE);
        await expectSteps(phone, { media: 2, ring: 0 });
        await phone.advance(MINUTE);
        await expectSteps(phone, { media: 8, ring: 5 });
    });
}

test('for a while offers to turn the service on, and can be ended early', async ({
    page,
    phone,
}) => {
    await openProfiles(page, phone, { settings: {} });
    await button(page, 'Meeting for a while').click();
    await expect(button(page, '1 hour')).toBeDisabled();
    await button(dialog(page, 'Meeting for a while'), 'Turn on').click();
    await button(page, '1 hour').click();
    await expect(shownText(page, 'Meeting until 09:00')).toBeVisible();

    await button(page, 'End now').click();
    await expect(shownText(page, 'No profile active')).toBeVisible();
    await expectSteps(phone, { media: 5, ring: 5 });
});

test('of 1,000 profiles, only those near the screen are drawn', async ({ page, phone }) => {
    const profiles = Array.from({ length: 1000 }, (_, n) => ({ id: `p${n}`, name: `Place ${n}` }));
    await openProfiles(page, phone, { profiles });
    await radio(page, 'Normal').hover();
    await expect(async () => {
        await page.mouse.wheel(0, 500_000);
        await expect(radio(page, 'Place 999')).toBeInViewport({ timeout: 500 });
    }).toPass();
    await radio(page, 'Place 999').click();
    await expect(radio(page, 'Place 999')).toBeChecked();
    expect(await page.getByRole('radio').count()).toBeLessThan(40);
});

test('a profile is made, scheduled, used and deleted by keyboard alone', async ({
    page,
    phone,
}) => {
    await startWith(phone, { settings: RUNNING });
    await byKeyboard(button(page, /^Profiles/), 'Enter');
    await byKeyboard(button(page, 'Add profile'), 'Enter');
    await byKeyboard(textbox(page, 'Name'), ...'Gym');
    await byKeyboard(slider(page, 'Media'), 'ArrowRight', 'ArrowRight');
    await byKeyboard(slider(page, 'Ring'), 'Home');
    await byKeyboard(radio(page, 'Silent'), 'Space');
    await byKeyboard(button(page, 'Add schedule'), 'Enter');
    await byKeyboard(button(page, /^End time/), 'Enter');
    await phone.pickTime('18:30');
    await byKeyboard(checkbox(page, 'Sunday'), 'Space');
    await byKeyboard(button(page, 'Save'), 'Enter');
    await expect(radio(page, 'Gym')).toContainText(/Mon–Fri, Sun\s*09:00–18:30/);

    await byKeyboard(button(page, 'Gym for a while'), 'Enter');
    await byKeyboard(button(page, '30 minutes'), 'Enter');
    await expect(shownText(page, 'Gym until 08:30')).toBeVisible();
    expect(await phone.read()).toMatchObject({ ringerMode: 'silent', steps: { media: 9 } });
    await byKeyboard(radio(page, 'Outdoor'), 'Space');
    await expectSteps(phone, { media: 15 });

    await byKeyboard(button(page, 'Edit Gym'), 'Enter');
    await byKeyboard(button(page, 'Delete'), 'Enter');
    await byKeyboard(button(dialog(page, 'Delete Gym?'), 'Delete'), 'Enter');
    await expect(heading(page, 'Profiles')).toBeVisible();
    await expect(page.getByRole('radio')).toHaveCount(4);
});
