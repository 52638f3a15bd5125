import { expect, type Page } from '@playwright/test';
import type { ResetOptions } from '../../../dev/phone/state';
import { startWith, type Records } from './startWith';
import type { RemotePhone } from './test';

export const buttonOf = (page: Page) => page.getByRole('button', { name: 'Open volume panel' });

export const panelOf = (page: Page) => page.getByRole('dialog', { name: 'Volume panel' });

export const sliderOf = (page: Page, name: string) =>
    panelOf(page).getByRole('slider', { name, exact: true });

export const controlOf = (page: Page, name: string) =>
    panelOf(page).getByRole('button', { name, exact: true });

/** The service is on and the music player is in front. */
export async function startOverMusic(
    phone: RemotePhone,
    records: Records = {},
    options?: ResetOptions,
) {
    const settings = { serviceEnabled: true, ...records.settings };
    await startWith(phone, { ...records, settings }, options);
    await phone.openApp('com.example.music');
    await phone.advance(1000);
}

export async function openPanel(page: Page) {
    await buttonOf(page).click();
    await expect(panelOf(page)).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)');
}
