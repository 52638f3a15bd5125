import { expect, type Locator, type Page } from '@playwright/test';
import { APP_DEBOUNCE_MS } from '@/config/timings';
import type { RemotePhone } from './test';

/** The service runs with its button hidden, so that the button covers no control. */
export const RUNNING = { serviceEnabled: true, buttonVisible: false };

const byRole = (role) => (scope: Page | Locator, name: string | RegExp) =>
    scope.getByRole(role, { name, exact: true });

export const button = byRole('button');
export const checkbox = byRole('checkbox');
export const dialog = byRole('dialog');
export const group = byRole('group');
export const heading = byRole('heading');
export const radio = byRole('radio');
export const slider = byRole('slider');
export const textbox = byRole('textbox');
export const toggle = byRole('switch');

/** Screens lower in the stack stay in the page, so this looks only at what shows. */
export const shownText = (page: Page, text: string | RegExp) =>
    page.getByTestId('app').getByText(text, { exact: true }).filter({ visible: true });

export async function openFromHome(page: Page, title: string) {
    await button(page.getByTestId('app'), new RegExp(`^${title}`)).click();
    await expect(heading(page, title)).toBeVisible();
}

/** Presses Back in an editor with unsaved changes, and answers its question. */
export async function leaveUnsaved(page: Page, answer: 'Keep editing' | 'Discard') {
    await button(page, 'Back').click();
    await button(dialog(page, 'Discard changes?'), answer).click();
}

export async function switchTo(phone: RemotePhone, packageName: string) {
    await phone.openApp(packageName);
    await phone.advance(APP_DEBOUNCE_MS);
}

export const stored = async (phone: RemotePhone, key: string) =>
    JSON.parse((await phone.read()).stored[key] ?? '[]');

export const expectSteps = (phone: RemotePhone, steps: Record<string, number>) =>
    expect.poll(async () => (await phone.read()).steps).toMatchObject(steps);

/** Reaches the control with Tab alone, then presses the keys. */
export async function byKeyboard(control: Locator, ...keys: string[]) {
    const { keyboard } = control.page();
    const hasFocus = () => control.evaluate((element) => element === document.activeElement);
    for (let tabs = 0; tabs < 80 && !(await hasFocus()); tabs++) {
        await keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
    for (const key of keys) {
        await keyboard.press(key);
    }
}

/** Enter releases the field on a timer, which a late frame can hold back until the next typing. */
export async function submitText(field: Locator, text: string) {
    await field.clear();
    await field.pressSequentially(text);
    await field.press('Enter');
    await expect(field).not.toBeFocused();
}
