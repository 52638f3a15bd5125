import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];
const VITE_FLAGS = '--config dev/vite.config.mts --logLevel error';

const { CHROMIUM_PATH, CI, PATH = '', PORT } = process.env;
const port = PORT ?? '4173';
const baseURL = `http://localhost:${port}`;

function findChromium(): string {
    const found = BROWSER_NAMES.flatMap((name) =>
        PATH.split(delimiter).map((folder) => join(folder, name)),
    ).find(existsSync);
    if (!found) {
        throw new Error(
            'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its program.',
        );
    }
    return found;
}

export default defineConfig({
    testDir: 'test/browser',
    testMatch: '*.spec.ts',
    outputDir: `test-results/${port}`,
    fullyParallel: true,
    forbidOnly: Boolean(CI),
    workers: 2,
    retries: 0,
    timeout: 60_000,
    expect: { timeout: 10_000 },
    reporter: 'list',
    use: {
        baseURL,
        viewport: { width: 390, height: 844 },
        launchOptions: { executablePath: CHROMIUM_PATH ?? findChromium() },
        screenshot: 'only-on-failure',
    },
    webServer: {
        command: `npx vite build ${VITE_FLAGS} && npx vite preview ${VITE_FLAGS}`,
        env: { PORT: port },
        url: baseURL,
        reuseExistingServer: PORT !== undefined,
        timeout: 300_000,
    },
});
