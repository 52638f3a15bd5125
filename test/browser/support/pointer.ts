import type { Locator, Page } from '@playwright/test';
import type { Point } from '@/types/overlay';

// The slider's range runs between the centres of its thumb at either end.
const THUMB_DP = 20;

export interface DragOptions {
    /** How many pointer moves it takes. */
    steps?: number;
    /** False leaves the finger down. */
    release?: boolean;
}

export async function drag(page: Page, from: Point, to: Point, options: DragOptions = {}) {
    const { steps = 8, release = true } = options;
    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    await page.mouse.move(to.x, to.y, { steps });
    if (release) {
        await page.mouse.up();
    }
}

/** Drags the thumb of the element with the slider role from where it is to `value`. */
export async function dragSlider(slider: Locator, value: number, options?: DragOptions) {
    // Hovering waits until the slider is in view, at rest and not covered.
    await slider.hover();
    const { box, min, max, now } = await slider.evaluate((element) => ({
        box: element.getBoundingClientRect().toJSON(),
        min: Number(element.ariaValueMin),
        max: Number(element.ariaValueMax),
        now: Number(element.ariaValueNow),
    }));
    const pointAt = (at: number) => ({
        x: box.x + THUMB_DP / 2 + ((box.width - THUMB_DP) * (at - min)) / (max - min),
        y: box.y + box.height / 2,
    });
    await drag(slider.page(), pointAt(now), pointAt(value), options);
}
