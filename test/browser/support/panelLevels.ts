import { expect, type Locator, type Page } from '@playwright/test';
import { controlOf, openPanel, panelOf } from './overlay';
import { dragSlider } from './pointer';

async function withPanelSlider(page: Page, name: string, act: (found: Locator) => Promise<void>) {
    await openPanel(page);
    await act(panelOf(page).getByRole('slider', { name }));
    await controlOf(page, 'Close panel').click();
    await expect(panelOf(page)).toBeHidden();
}

/** Opens the panel, drags one slider and closes the panel again. */
export const setInPanel = (page: Page, name: string, pct: number) =>
    withPanelSlider(page, name, (found) => dragSlider(found, pct));

export const expectInPanel = (page: Page, name: string, pct: number) =>
    withPanelSlider(page, name, (found) =>
        expect(found).toHaveAttribute('aria-valuenow', `${pct}`),
    );
