import { test as base, expect, type Page } from '@playwright/test';
import type { WindowPhone } from '../../../dev/page/windowPhone';

/** `window.phone` from the test's side, where every call has to be awaited. */
export type RemotePhone = {
    [Name in keyof WindowPhone]: (
        ...args: Parameters<WindowPhone[Name]>
    ) => Promise<Awaited<ReturnType<WindowPhone[Name]>>>;
};

export async function connectPhone(page: Page): Promise<RemotePhone> {
    const names = await page.evaluate(() => Object.keys(window.phone));
    const calls = names.map((name) => [
        name,
        (...args: unknown[]) =>
            page.evaluate((call) => Reflect.get(window.phone, call.name)(...call.args), {
                name,
                args,
            }),
    ]);
    return Object.fromEntries(calls);
}

export const test = base.extend<{ phone: RemotePhone }>({
    phone: [
        async ({ page }, provide) => {
            const errors: string[] = [];
            page.on('pageerror', (error) => errors.push(error.stack || error.message));
            await page.goto('/');
            expect(errors, 'errors while the page loaded').toEqual([]);
            await provide(await connectPhone(page));
            expect(errors, 'uncaught errors in the page').toEqual([]);
        },
        { auto: true },
    ],
});
