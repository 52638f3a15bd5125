import { expect, test } from './support';
import { openPanel, panelOf, sliderOf, startOverMusic } from './support/overlay';

test.use({ hasTouch: true });

test('a finger resting mid-drag shows its level, which the phone already has', async ({
    page,
    phone,
}) => {
    await startOverMusic(phone);
    await openPanel(page);
    const slider = sliderOf(page, 'Boost');
    const { x, y, width, height } = await slider.boundingBox();
    const devtools = await page.context().newCDPSession(page);
    const touch = (type, share) =>
        devtools.send('Input.dispatchTouchEvent', {
            type,
            touchPoints: [{ x: x + width * share, y: y + height / 2 }],
        });

    await touch('touchStart', 0.05);
    for (const share of [0.2, 0.3, 0.4, 0.5]) {
        await touch('touchMove', share);
    }
    await expect(panelOf(page).getByText('+50%')).toBeVisible();
    await expect(slider).toHaveAttribute('aria-valuenow', '50');
    expect((await phone.read()).boostPct).toBe(50);
});
