import { MUSIC } from '../../dev/phone/sampleApps';
import { expect, expectAccessible, startWith, test } from './support';
import { button, openFromHome, RUNNING, textbox } from './support/app';
import { expectControlsFit } from './support/layout';
import { LOOKS } from './support/looks';

const LONG_NAME = 'Wednesdayeveningchoirrehearsal';

const RECORDS = {
    settings: { ...RUNNING, lockedStreams: ['alarm'], headphoneLimitPct: 60 },
    profiles: [{ id: 'choir', name: LONG_NAME, ring: 0, ringerMode: 'silent', alarm: 10 }],
    schedules: [{ id: 'night', profileId: 'choir', startMin: 1320, endMin: 540, days: 31 }],
    appRules: [
        { packageName: MUSIC, label: 'Music', media: 90 },
        { packageName: 'org.gone', label: LONG_NAME, media: 10, ring: 100, notification: 100 },
    ],
    btDevices: [{ address: 'AA:00:00:00:00:01', name: LONG_NAME, media: 40, call: 60 }],
};

/** Each opens on its screen, and calls `check` in every further state that it reaches. */
const TOURS = {
    async Profiles({ page, check }) {
        await button(page, 'Normal for a while').click();
        await check();
        await button(page, 'Close').click();
        await page.getByRole('radio').first().hover();
        await page.mouse.wheel(0, 5000);
        await button(page, `Edit ${LONG_NAME}`).click();
        await textbox(page, 'Name').clear();
        await button(page, 'Save').click();
        await check();
        await button(page, 'Delete').click();
        await check();
    },
    async 'Per-app'({ page, check }) {
        await button(page, /^Music/).click();
        await check();
        await button(page, 'Back').click();
        await textbox(page, 'Search apps').fill('nothing');
        await check();
    },
    async Bluetooth({ page, phone, check }) {
        await button(page, /^Delete/).click();
        await check();
        await phone.setAccess('bluetooth', false);
        await check();
    },
    async 'Volume guard'({ page, check }) {
        await page.getByRole('switch').last().click();
        await check();
    },
    async 'Recent changes'({ page, check }) {
        await button(page, 'Undo').click();
        await check();
        await button(page, 'Clear').click();
        await button(page.getByRole('dialog'), 'Clear').click();
        await check();
    },
    async 'Check-up'({ page, check }) {
        await button(page, 'Check again').click();
        await check();
    },
};

for (const { name, colorScheme, fontScale, ...viewport } of LOOKS) {
    test.describe(name, () => {
        test.use({ colorScheme, viewport });

        for (const [screen, tour] of Object.entries(TOURS)) {
            test(`${screen} passes axe, with 48 dp targets`, async ({ page, phone }) => {
                const check = async () => {
                    await expectAccessible(page);
                    await expectControlsFit(page);
                };
                await startWith(phone, RECORDS, { denied: ['accessibility', 'dnd', 'exactAlarm'] });
                await phone.link(RECORDS.btDevices[0].address, LONG_NAME);
                await phone.setFontScale(fontScale);
                await openFromHome(page, screen);
                await check();
                await tour({ page, phone, check });
                expect((await phone.read()).crashes).toEqual([]);
            });
        }
    });
}
