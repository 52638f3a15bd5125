import { dragSlider, expect, startWith, test } from './support';
import {
    button,
    byKeyboard,
    expectSteps,
    openFromHome,
    RUNNING,
    slider,
    stored,
    toggle,
} from './support/app';
import { setInPanel } from './support/panelLevels';

test('a lock undoes a stuck key, while the panel still works', async ({ page, phone }) => {
    await startWith(phone);
    await openFromHome(page, 'Volume guard');
    await button(page, 'Turn on').click();
    await toggle(page, 'Lock media').click();
    await phone.setStuckKey('down');
    await phone.advance(2000);
    await expectSteps(phone, { media: 5 });

    await setInPanel(page, 'Media', 60);
    await phone.advance(2000);
    await expectSteps(phone, { media: 9 });
    await expect(toggle(page, 'Lock media')).toContainText('Held at 60%');

    await toggle(page, 'Lock media').click();
    await phone.advance(2000);
    await expectSteps(phone, { media: 0 });
});

test('a key that keeps undoing corrections gets the lock offered', async ({ page, phone }) => {
    await startWith(phone, { settings: { serviceEnabled: true } });
    await openFromHome(page, 'Volume guard');
    await phone.setStuckKey('down');
    for (const pct of [60, 40]) {
        await setInPanel(page, 'Media', pct);
        await phone.advance(15_000);
    }
    await button(page.getByTestId('app'), 'Lock').click();
    await expect(toggle(page, 'Lock media')).toBeChecked();
    await phone.advance(2000);
    await expectSteps(phone, { media: 6 });
});

test('nothing passes the headphone limit, and the speaker is left alone', async ({
    page,
    phone,
}) => {
    await startWith(phone, { settings: { serviceEnabled: true } });
    await openFromHome(page, 'Volume guard');
    await phone.route('wired');
    await phone.setSteps('media', 15);
    await setInPanel(page, 'Boost', 50);
    expect((await phone.read()).boostPct).toBe(50);

    await toggle(page, 'Headphone limit').click();
    await expectSteps(phone, { media: 9 });
    expect((await phone.read()).boostPct).toBe(0);
    await dragSlider(slider(page, 'Media limit'), 40);
    await phone.pressKey('up');
    await expectSteps(phone, { media: 6 });
    await setInPanel(page, 'Media', 100);
    await expectSteps(phone, { media: 6 });

    await phone.route('speaker');
    await setInPanel(page, 'Media', 100);
    await expectSteps(phone, { media: 15 });
});

test('locks and the limit are set by keyboard alone', async ({ page, phone }) => {
    await startWith(phone, { settings: RUNNING });
    await byKeyboard(button(page, /^Volume guard/), 'Enter');
    await byKeyboard(toggle(page, 'Lock alarm'), 'Space');
    await byKeyboard(toggle(page, 'Headphone limit'), 'Space');
    await byKeyboard(slider(page, 'Media limit'), 'ArrowLeft');
    await byKeyboard(toggle(page, 'Headphone limit'), 'Space', 'Space');
    expect(await stored(phone, 'settings')).toMatchObject({
        lockedStreams: ['alarm'],
        headphoneLimitPct: 55,
    });
});
