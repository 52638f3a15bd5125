import { expect, test } from './support';
import { button, byKeyboard, dialog, heading, toggle } from './support/app';

const denied = ['overlay', 'writeSettings', 'accessibility', 'notifications'];
const ticks = (page) => page.getByRole('img', { name: /granted$/ });

test('a new user grants all four and turns the service on, by keyboard alone', async ({
    page,
    phone,
}) => {
    await phone.reset({ denied });
    await expect(button(page, /^Grant/)).toHaveCount(4);
    for (const [index, access] of denied.entries()) {
        await byKeyboard(button(page, /^Grant/).first(), 'Enter');
        if (access === 'accessibility') {
            await byKeyboard(button(page, 'Agree'), 'Enter');
        }
        const { settingsPage, prompt } = await phone.read();
        expect(settingsPage ?? prompt.access).toBe(access);
        await phone.setAccess(access, true);
        await expect(ticks(page)).toHaveCount(index + 1);
    }
    await expect(button(page, 'Skip')).toBeHidden();
    await byKeyboard(button(page, 'Get started'), 'Enter');
    await byKeyboard(toggle(page, 'Volume service'), 'Space');
    await expect.poll(phone.read).toMatchObject({ serviceRunning: true, button: { size: 56 } });
});

test('with the last grant, the footer’s two buttons become one', async ({ page, phone }) => {
    const widthOf = async (name) => (await button(page, name).boundingBox()).width;
    await phone.reset({ denied: ['overlay'] });
    expect([await widthOf('Skip'), await widthOf('Next')]).toEqual([169, 169]);
    await phone.setAccess('overlay', true);
    await expect.poll(() => widthOf('Get started')).toBe(350);
});

test('Skip leads to Home with a banner for each, and Welcome does not return', async ({
    page,
    phone,
}) => {
    await phone.reset({ denied });
    await button(page, 'Skip').click();
    await expect(toggle(page, 'Volume service')).toBeInViewport({ ratio: 1 });
    await expect(button(page, /^Grant/)).toHaveCount(4);
    await phone.reboot();
    await phone.openApp('com.thumbwheel');
    await expect(heading(page.getByTestId('app'), 'Thumbwheel')).toBeVisible();
});

test('declining the disclosure opens no setting', async ({ page, phone }) => {
    await phone.reset({ denied });
    await button(page, 'Grant Accessibility service').click();
    await expect(dialog(page, /which app is open/)).toContainText('cannot read your screen');
    await button(page, 'Decline').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    expect((await phone.read()).settingsPage).toBeNull();
});

test('Next turns the pages, which survive rotation, and Set up asks for what is missing', async ({
    page,
    phone,
}) => {
    await phone.reset({ denied: ['writeSettings'] });
    for (const title of ['Past the limits', 'Set it once']) {
        await button(page, 'Next').click();
        await expect(heading(page, title)).toBeInViewport({ ratio: 1 });
    }
    await page.setViewportSize({ width: 844, height: 390 });
    await expect
        .poll(async () => (await heading(page, 'Set it once').boundingBox())?.width)
        .toBeLessThan(330);
    await expect(heading(page, 'Set it once')).toBeInViewport({ ratio: 1 });
    await button(page, 'Set up').click();
    await expect.poll(phone.read).toMatchObject({ settingsPage: 'writeSettings' });
});

test('the help for restricted settings leads to App info', async ({ page, phone }) => {
    await phone.reset({ denied });
    await button(page, 'Is a setting greyed out?').click();
    await button(dialog(page, 'Allow restricted settings'), 'Open App info').click();
    await expect.poll(phone.read).toMatchObject({ settingsPage: 'appInfo' });
});

test('that help is offered only where Android restricts what is missing', async ({
    page,
    phone,
}) => {
    const help = button(page, 'Is a setting greyed out?');
    await phone.reset({ denied: ['overlay'], info: { apiLevel: 35 } });
    await expect(help).toBeVisible();
    await phone.reset({ denied: ['overlay'], info: { apiLevel: 34 } });
    await expect(button(page, 'Grant Draw over other apps')).toBeVisible();
    await expect(help).toBeHidden();
});

for (const [reducedMotion, moves] of [
    ['no-preference', true],
    ['reduce', false],
]) {
    test(`the art ${moves ? 'moves' : 'stands still under reduced motion'}`, async ({
        page,
        phone,
    }) => {
        await page.emulateMedia({ reducedMotion });
        await page.clock.install();
        await page.reload();
        await phone.reset();
        const art = page.getByTestId('app').locator('svg').first();
        await expect(art).toBeVisible();
        const pictures = new Set();
        for (let beat = 0; beat < 4; beat++) {
            await page.clock.runFor(800);
            pictures.add(await art.innerHTML());
        }
        expect(pictures.size > 1).toBe(moves);
    });

    test(`Home’s cards ${moves ? 'zoom in' : 'stand still under reduced motion'}`, async ({
        page,
        phone,
    }) => {
        await page.emulateMedia({ reducedMotion });
        await page.reload();
        await phone.reset();
        const firstScale = await button(page, 'Get started').evaluate(async (start) => {
            start.click();
            await Promise.resolve();
            const face = document.querySelector('[aria-label^=Profiles] > div');
            return new DOMMatrix(face.style.transform).a;
        });
        expect(firstScale).toBeCloseTo(moves ? 0.85 : 1);
        const face = button(page, /^Profiles/).locator('> div');
        await expect(face).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)');
    });
}
