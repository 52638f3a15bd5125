import { expect, expectAccessible, startWith, test } from './support';
import { button, byKeyboard, openFromHome, radio, textbox } from './support/app';
import { expectControlsFit } from './support/layout';
import { LOOKS } from './support/looks';

const denied = ['overlay', 'accessibility'];

async function check(page) {
    await expectAccessible(page);
    await expectControlsFit(page);
}

/** Each brings out what its screen keeps folded away. */
const SCREENS = {
    async 'Floating button'(page) {
        await textbox(page, 'Hex colour').fill('no');
        await button(page, 'Picker').click();
    },
    'Edge swipe': null,
    'Booster and dimmer': null,
    Shake: (page) => button(page, 'Try it').click(),
};

for (const { name, colorScheme, fontScale, ...viewport } of LOOKS) {
    test.describe(`${name}: axe passes, with 48 dp targets`, () => {
        test.use({ colorScheme, viewport });

        test('on Welcome, its dialogs and Home', async ({ page, phone }) => {
            await phone.reset({ denied, stored: { appRules: 'broken' } });
            await phone.setFontScale(fontScale);
            for (const press of [
                'Grant Accessibility service',
                'Decline',
                /greyed out/,
                'Close',
                'Skip',
            ]) {
                await button(page, press).click();
                await check(page);
            }
        });

        test('on Theme, whose previews are only pictures', async ({ page, phone }) => {
            await startWith(phone);
            await phone.setFontScale(fontScale);
            await openFromHome(page, 'Theme');
            await expectAccessible(page);
            await expect(page.getByRole('slider')).toHaveCount(0);
            await byKeyboard(radio(page, 'Dark'), 'Tab');
            await expect(radio(page, 'Minimal')).toBeFocused();
            const { width, height } = await radio(page, 'Minimal').boundingBox();
            expect(Math.min(width, height)).toBeGreaterThanOrEqual(48);
        });

        for (const [title, unfold] of Object.entries(SCREENS)) {
            test(`on ${title}`, async ({ page, phone }) => {
                await startWith(phone, {}, { denied });
                await phone.setFontScale(fontScale);
                await openFromHome(page, title);
                await unfold?.(page);
                await check(page);
            });
        }
    });
}
