import { btDevice, CAR, LIBRARY, RULES, WORK } from '../runtime/harness';
import { dragSlider, expect, test } from './support';
import { controlOf, openPanel, panelOf, sliderOf, startOverMusic } from './support/overlay';

test('a chip picks its profile', async ({ page, phone }) => {
    await startOverMusic(phone);
    await openPanel(page);
    await controlOf(page, 'Outdoor').click();
    await expect(controlOf(page, 'Outdoor')).toHaveAttribute('aria-pressed', 'true');
    expect((await phone.read()).steps).toMatchObject({ media: 15, ring: 7 });
});

test('a long press on a chip uses its profile for a while', async ({ page, phone }) => {
    await startOverMusic(phone);
    await openPanel(page);
    await controlOf(page, 'Meeting').hover();
    await page.mouse.down();
    await controlOf(page, '30 minutes').waitFor();
    await page.mouse.up();
    expect((await phone.read()).volumeWrites).toBe(0);
    await controlOf(page, '30 minutes').click();
    await expect(panelOf(page).getByText('Meeting until 08:30')).toBeVisible();
    expect((await phone.read()).ringerMode).toBe('vibrate');
    await phone.advance(30 * 60_000);
    expect((await phone.read()).steps).toMatchObject({ media: 5, ring: 5 });
});

test('the up arrow on a chip does the same', async ({ page, phone }) => {
    await startOverMusic(phone);
    await openPanel(page);
    await controlOf(page, 'Meeting').press('ArrowUp');
    await expect(controlOf(page, '30 minutes')).toBeFocused();
    await page.keyboard.press('Tab');
    await page.keyboard.press('Enter');
    await expect(panelOf(page).getByText('Meeting until 09:00')).toBeVisible();
    await expect(controlOf(page, 'Meeting')).toBeFocused();
});

test('an arrow leads to custom profiles, and from the end back to the start', async ({
    page,
    phone,
}) => {
    await startOverMusic(phone, { profiles: [LIBRARY] });
    await openPanel(page);
    await expect(controlOf(page, 'Library')).not.toBeInViewport();
    await controlOf(page, 'More profiles').click();
    await expect(controlOf(page, 'Library')).toBeInViewport({ ratio: 0.98 });
    await expect(async () => {
        await controlOf(page, 'More profiles').click();
        await expect(controlOf(page, 'Normal')).toBeInViewport({ ratio: 0.98, timeout: 1500 });
    }).toPass();
});

test('few of many chips are built, yet the last can be reached', async ({ page, phone }) => {
    const profiles = Array.from({ length: 60 }, (_, n) => ({
        ...LIBRARY,
        id: `room${n}`,
        name: `Room ${n}`,
    }));
    await startOverMusic(phone, { profiles });
    await openPanel(page);
    const rooms = panelOf(page).getByRole('button', { name: /^Room/ });
    expect(await rooms.count()).toBeLessThan(12);
    await expect(async () => {
        await rooms.last().scrollIntoViewIfNeeded();
        expect(await controlOf(page, 'Room 59').count()).toBe(1);
    }).toPass({ intervals: [100] });
    await controlOf(page, 'Room 59').click();
    expect((await phone.read()).steps.media).toBe(3);
});

test('it says who is in charge, and keeps the rows still when a drag takes over', async ({
    page,
    phone,
}) => {
    await startOverMusic(phone, { appRules: RULES, schedules: [WORK] });
    await phone.setTime('2027-01-05T09:00');
    await phone.setFontScale(2);
    await openPanel(page);
    await expect(panelOf(page).getByText('Music rule')).toBeVisible();
    const media = sliderOf(page, 'Media volume');
    const place = await media.boundingBox();
    await dragSlider(media, 40, { release: false });
    expect(await media.boundingBox()).toEqual(place);
    await page.mouse.up();
    await expect(panelOf(page).getByText('Music rule')).toBeHidden();
    await expect(panelOf(page).getByText('Meeting until 17:00')).toBeVisible();
});

test('it names the Bluetooth device whose memory is in charge', async ({ page, phone }) => {
    await startOverMusic(phone, { btDevices: [btDevice(CAR, { media: 60 })] });
    await phone.link(CAR, 'Car kit');
    await phone.route(CAR);
    await openPanel(page);
    await expect(panelOf(page).getByText('Car kit')).toBeVisible();
});
