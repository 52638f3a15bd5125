import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

async function findViolations(page: Page) {
    const { violations } = await new AxeBuilder({ page }).analyze();
    return violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
    );
}

/** Runs all of axe's default rules on the whole page, again if a fade was still in progress. */
export const expectAccessible = (page: Page) =>
    expect.poll(() => findViolations(page), { timeout: 20_000 }).toEqual([]);
