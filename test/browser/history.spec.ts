import { OWN_PACKAGE } from '@/config/identity';
import { MUSIC } from '../../dev/phone/sampleApps';
import { expect, startWith, test } from './support';
import {
    button,
    byKeyboard,
    dialog,
    expectSteps,
    group,
    openFromHome,
    RUNNING,
    shownText,
    stored,
    switchTo,
} from './support/app';

test.beforeEach(({ phone }) =>
    startWith(phone, {
        settings: RUNNING,
        appRules: [{ packageName: MUSIC, label: 'Music', media: 90 }],
        schedules: [{ id: 'work', profileId: 'meeting', startMin: 540, endMin: 1020, days: 31 }],
    }),
);

test('each automatic change shows its time, stream, levels and cause', async ({ page, phone }) => {
    await openFromHome(page, 'Recent changes');
    await phone.setSteps('media', 3);
    await expect(shownText(page, 'No changes yet')).toBeVisible();

    await switchTo(phone, MUSIC);
    await phone.advance(5 * 60_000);
    await switchTo(phone, OWN_PACKAGE);
    await expect(group(page, /^Music rule/)).toHaveText([
        /Music rule ended\s*08:05\s*Media\s*90% → 20%/,
        /Music rule\s*08:00\s*Media\s*20% → 90%/,
    ]);
    await phone.setTime('2027-01-06T07:00');
    await expect(group(page, 'Music rule')).toContainText('Tue 08:00');
});

test('Undo is offered only while the latest change is still in force', async ({ page, phone }) => {
    await openFromHome(page, 'Recent changes');
    await switchTo(phone, MUSIC);
    await switchTo(phone, OWN_PACKAGE);
    await expect(button(page, 'Undo')).toHaveCount(1);
    await phone.setSteps('media', 2);
    await expect(button(page, 'Undo')).toBeHidden();
});

test('the latest change is undone, and the list cleared, by keyboard alone', async ({
    page,
    phone,
}) => {
    await phone.setTime('2027-01-05T09:00');
    await byKeyboard(button(page, /^Recent changes/), 'Enter');
    await expect(group(page, 'Meeting')).toContainText('71% → Vibrate');
    await byKeyboard(button(page, 'Undo'), 'Enter');
    await expectSteps(phone, { media: 5, ring: 5, notification: 5, call: 3 });
    await expect(group(page, 'Meeting')).toContainText('Undone');
    await expect(button(page, 'Undo')).toBeHidden();

    await byKeyboard(button(page, 'Clear'), 'Enter');
    await byKeyboard(button(dialog(page, 'Clear recent changes?'), 'Clear'), 'Enter');
    await expect(shownText(page, 'No changes yet')).toBeVisible();
    expect(await stored(phone, 'history')).toEqual([]);
});
