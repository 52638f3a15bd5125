import { RULES } from '../runtime/harness';
import { expect, expectAccessible, test } from './support';
import { controlOf, openPanel, panelOf, sliderOf, startOverMusic } from './support/overlay';

for (const theme of ['default', 'dark', 'minimal']) {
    test(`axe finds nothing in the ${theme} theme, plain or with every note`, async ({
        page,
        phone,
    }) => {
        await startOverMusic(phone, { settings: { theme, boostPct: 30, edgeEnabled: true } });
        await openPanel(page);
        await expectAccessible(page);

        await page.emulateMedia({ colorScheme: 'dark' });
        await startOverMusic(
            phone,
            { settings: { theme, easyTouch: true }, appRules: RULES },
            { denied: ['writeSettings', 'dnd'] },
        );
        await openPanel(page);
        await controlOf(page, 'Silent').click();
        await controlOf(page, 'Meeting').press('ArrowUp');
        await expectAccessible(page);
    });
}

test('easy touch puts minus and plus on every row', async ({ page, phone }) => {
    await startOverMusic(phone, { settings: { easyTouch: true } }, { maxSteps: { media: 150 } });
    await phone.setSteps('media', 45);
    await openPanel(page);
    await expect(panelOf(page).getByRole('button', { name: /^(Raise|Lower) / })).toHaveCount(14);
    for (const name of [
        'Raise media volume',
        'Lower call volume',
        'Lower brightness',
        'Raise boost',
    ]) {
        await controlOf(page, name).click();
    }
    expect(await phone.read()).toMatchObject({
        steps: { media: 46, call: 2 },
        brightnessPct: 65,
        boostPct: 5,
    });
});

for (const [width, height] of [
    [320, 568],
    [568, 320],
    [640, 360],
    [844, 390],
]) {
    test(`every control is whole and reachable at ${width}×${height} with 200% text`, async ({
        page,
        phone,
    }) => {
        await page.setViewportSize({ width, height });
        await startOverMusic(phone, { settings: { easyTouch: true } });
        await phone.setFontScale(2);
        await openPanel(page);
        const panel = panelOf(page);
        const { insets } = (await phone.read()).screen;
        const box = await panel.boundingBox();
        expect(box.y).toBeGreaterThanOrEqual(insets.top);
        expect(box.y + box.height).toBeLessThanOrEqual(height - insets.bottom);
        expect(box.x + box.width).toBeLessThanOrEqual(width - insets.right);

        for (const control of await panel.getByRole('button').or(panel.getByRole('slider')).all()) {
            await control.evaluate((node) => node.scrollIntoView({ block: 'nearest' }));
            await expect(control).toBeInViewport({ ratio: 0.98 });
            const size = await control.boundingBox();
            expect(Math.min(size.width, size.height)).toBeGreaterThanOrEqual(48);
        }

        await phone.advance(5000);
        await openPanel(page);
        await expect(sliderOf(page, 'Media volume')).toBeInViewport({ ratio: 0.98 });
    });
}
