import { drag, expect, startWith, test } from './support';
import {
    button,
    byKeyboard,
    expectSteps,
    group,
    openFromHome,
    RUNNING,
    shownText,
    stored,
    toggle,
} from './support/app';
import { expectInPanel, setInPanel } from './support/panelLevels';

const BUDS = { address: 'AA:00:00:00:00:01', name: 'Headphones', media: 40 };
const CAR = { address: 'AA:00:00:00:00:02', name: 'Car kit', media: 100, call: 60 };

const card = (page, { name }) => group(page.getByTestId('app'), name);
const storedNames = async (phone) => (await stored(phone, 'btDevices')).map(({ name }) => name);

async function connect(phone, { address, name }) {
    await phone.link(address, name);
    await phone.route(address);
}

async function swipeLeft(page, control, by) {
    await control.hover();
    const box = await control.boundingBox();
    const from = { x: box.x + box.width - 20, y: box.y + box.height / 2 };
    await drag(page, from, { ...from, x: from.x - by }, { steps: 20 });
}

/** Android keeps one level for all Bluetooth devices, so the car kit wipes out the headphones'. */
async function listenOnEachOutput(page, phone) {
    await startWith(phone, { settings: { serviceEnabled: true, buttonX: 0, buttonY: 700 } });
    await openFromHome(page, 'Bluetooth');
    await connect(phone, BUDS);
    await setInPanel(page, 'Media', 40);
    await expect(card(page, BUDS)).toContainText('Media 40%');
    await phone.unlink(BUDS.address);
    await setInPanel(page, 'Media', 80);
    await connect(phone, CAR);
    await setInPanel(page, 'Media', 100);
    await phone.unlink(CAR.address);
    await expectSteps(phone, { media: 12 });
}

test('acceptance check 7: headphones come back at their own 40%', async ({ page, phone }) => {
    await listenOnEachOutput(page, phone);
    await connect(phone, BUDS);
    expect((await phone.read()).steps.media).toBe(6);
    await expectInPanel(page, 'Media', 40);
});

test('acceptance check 7: with auto-apply off, they come back at the other device’s level', async ({
    page,
    phone,
}) => {
    await listenOnEachOutput(page, phone);
    await toggle(page, 'Auto-apply for Headphones').click();
    await connect(phone, BUDS);
    expect((await phone.read()).steps.media).toBe(15);
});

test('the list says what it needs, then fills and marks what is connected', async ({
    page,
    phone,
}) => {
    await startWith(phone, { settings: RUNNING }, { denied: ['bluetooth'] });
    await openFromHome(page, 'Bluetooth');
    await expect(shownText(page, 'Permission needed.')).toBeVisible();
    await button(page, 'Grant Nearby devices').click();
    await phone.answerPrompt(true);
    await expect(
        shownText(page, 'Connect a Bluetooth device to remember its volume.'),
    ).toBeVisible();

    await connect(phone, BUDS);
    await expect(card(page, BUDS)).toContainText('Connected');
    await phone.unlink(BUDS.address);
    await expect(card(page, BUDS)).not.toContainText('Connected');
});

test.describe('with two devices', () => {
    test.beforeEach(({ phone }) => startWith(phone, { settings: RUNNING, btDevices: [BUDS, CAR] }));

    test('a swipe deletes one, and Undo brings it back as it was', async ({ page, phone }) => {
        await openFromHome(page, 'Bluetooth');
        await connect(phone, BUDS);
        const before = await stored(phone, 'btDevices');
        await swipeLeft(page, toggle(page, 'Auto-apply for Headphones'), 220);
        await expect(card(page, BUDS)).toBeHidden();
        expect(await storedNames(phone)).toEqual(['Car kit']);

        await button(page, 'Undo').click();
        await expect(card(page, BUDS)).toBeInViewport({ ratio: 0.95 });
        expect(await stored(phone, 'btDevices')).toEqual(before);
    });

    test('a short swipe neither deletes nor presses what it started on', async ({
        page,
        phone,
    }) => {
        await openFromHome(page, 'Bluetooth');
        const autoApply = toggle(page, 'Auto-apply for Car kit');
        await swipeLeft(page, autoApply, 40);
        await swipeLeft(page, button(page, 'Delete Car kit'), 40);
        await expect(card(page, CAR)).toBeInViewport({ ratio: 0.99 });
        await expect(autoApply).toBeChecked();
        expect(await storedNames(phone)).toHaveLength(2);
        await autoApply.click();
        await expect(autoApply).not.toBeChecked();
    });

    test('auto-apply, delete and undo work by keyboard alone', async ({ page, phone }) => {
        await byKeyboard(button(page, /^Bluetooth/), 'Enter');
        await byKeyboard(toggle(page, 'Auto-apply for Car kit'), 'Space');
        await byKeyboard(button(page, 'Delete Car kit'), 'Enter');
        expect(await storedNames(phone)).toEqual(['Headphones']);
        await byKeyboard(button(page, 'Undo'), 'Enter');
        await expect(card(page, CAR)).toContainText('Media 100% · Call 60%');
        await expect(toggle(page, 'Auto-apply for Car kit')).not.toBeChecked();
    });
});
