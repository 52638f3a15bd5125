import { expect, type Page } from '@playwright/test';

const CONTROLS =
    'input, [role=button], [role=checkbox], [role=radio], [role=slider], [role=switch]';

const findMisfits = (page: Page) =>
    page
        .locator('[data-testid=app], .app-modal')
        .locator(CONTROLS)
        .filter({ visible: true })
        .evaluateAll((controls) =>
            controls.flatMap((control) => {
                const { width, height, left, right } = control.getBoundingClientRect();
                const fits =
                    Math.round(Math.min(width, height)) >= 48 && left >= 0 && right <= innerWidth;
                return fits
                    ? []
                    : `${control.ariaLabel ?? control.textContent}: ${width}×${height} at ${left}`;
            }),
        );

/** Every control of the app is 48 dp or more, and none hangs over a side of the screen. */
export const expectControlsFit = (page: Page) => expect.poll(() => findMisfits(page)).toEqual([]);
