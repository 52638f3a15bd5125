import { drag, expect, test } from './support';
import { panelOf, startOverMusic } from './support/overlay';

const LOW = { x: 383, y: 570 };
const up = (dp) => ({ x: LOW.x, y: LOW.y - dp });
const start = (phone, settings = {}) =>
    startOverMusic(phone, { settings: { edgeEnabled: true, ...settings } });
const mediaOf = async (phone) => (await phone.read()).steps.media;

for (const [speed, steps] of [
    ['fast', 1],
    ['slow', 50],
]) {
    test(`a ${speed} swipe of 100 dp is four steps, writes and ticks`, async ({ page, phone }) => {
        await start(phone);
        await drag(page, LOW, up(100), { steps });
        expect(await phone.read()).toMatchObject({
            steps: { media: 9 },
            volumeWrites: 4,
            buzzes: 4,
        });
    });
}

test('the left strip lowers too, at its own sensitivity, without haptics', async ({
    page,
    phone,
}) => {
    await start(phone, { edgeSide: 'both', edgeSensitivity: 2, haptics: false });
    await drag(page, { x: 6, y: 300 }, { x: 30, y: 400 });
    expect(await phone.read()).toMatchObject({ steps: { media: 3 }, buzzes: 0 });
    expect((await page.getByTestId('window-indicator').boundingBox()).x).toBeGreaterThan(195);
});

test('turning back past the end of the range responds at once', async ({ page, phone }) => {
    await start(phone);
    await drag(page, LOW, up(440), { release: false });
    expect(await mediaOf(phone)).toBe(15);
    await page.mouse.move(LOW.x, up(415).y);
    expect(await mediaOf(phone)).toBe(14);
});

test('a tap or a mostly sideways swipe does nothing', async ({ page, phone }) => {
    await start(phone);
    await page.mouse.click(LOW.x, LOW.y);
    await drag(page, LOW, { x: 200, y: 470 }, { steps: 30 });
    await drag(page, LOW, { x: 200, y: 470 }, { steps: 1 });
    expect((await phone.read()).volumeWrites).toBe(0);
    await expect(page.getByTestId('window-indicator')).toBeHidden();
});

test('the level shows opposite the finger until 800 ms after it lifts', async ({ page, phone }) => {
    await start(phone);
    await drag(page, LOW, up(100), { release: false });
    await phone.advance(5000);
    const indicator = page.getByRole('status', { name: 'Media 60%' });
    expect((await indicator.boundingBox()).x).toBeLessThan(195);
    await page.mouse.up();
    await phone.advance(799);
    await expect(indicator).toBeVisible();
    await phone.advance(1);
    await expect(indicator).toBeHidden();
});

test('the button takes the tap where a wide strip crosses it', async ({ page, phone }) => {
    await start(phone, { edgeWidthDp: 40, edgeHeightPct: 100, buttonSizeDp: 32 });
    expect((await phone.read()).windows.edgeRight).toMatchObject({ y: 32, height: 764 });
    await page.mouse.click(374, 297);
    await expect(panelOf(page)).toBeVisible();
});
