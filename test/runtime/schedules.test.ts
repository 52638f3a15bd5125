import { HOME, NIGHT, schedule, setUp, WORK } from './harness';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const inForce = (user) => user.state('settings').activeProfileId;
const pickFor = (user, id, minutes) => user.inApp(({ profiles }) => profiles.pickFor(id, minutes));

test('a window that ends while the phone sleeps has ended by first use, even with late alarms', () => {
    const user = setUp({ schedules: [NIGHT] }, { denied: ['exactAlarm'] });
    user.at('Wed 5:00');
    user.setScreen(false);
    user.advance(HOUR + MINUTE);
    user.setScreen(true);
    expect(user.readAudio()).toMatchObject({ ringerMode: 'normal', dnd: false });
});

test('a window that ends while the phone is off has ended after the boot', () => {
    const user = setUp({ schedules: [NIGHT] });
    user.at('Tue 23:00');
    user.together(() => {
        user.at('Wed 7:00');
        user.reboot();
    });
    expect(user.readAudio()).toMatchObject({ ringerMode: 'normal', steps: { media: 5, ring: 5 } });
});

test('windows follow a change of time zone', () => {
    const user = setUp({ schedules: [WORK] }, { zone: 'Europe/London' });
    user.setZone('Europe/Berlin');
    expect(inForce(user)).toBe('meeting');
});

test('a start that the clocks skip opens as they go forward', () => {
    const user = setUp(
        { schedules: [schedule('library', '2:30', '4:00')] },
        { zone: 'America/New_York' },
    );
    user.setTime('2027-03-14T01:59');
    user.setScreen(false);
    user.advance(MINUTE);
    expect(inForce(user)).toBe('library');
    user.advance(HOUR);
    expect(inForce(user)).toBeNull();
});

test('the night that the clocks go back is an hour longer', () => {
    const user = setUp({ schedules: [NIGHT] }, { zone: 'America/New_York' });
    user.setTime('2027-11-06T22:00');
    user.setScreen(false);
    user.advance(9 * HOUR - 1);
    expect(inForce(user)).toBe('silent');
    user.advance(1);
    expect(inForce(user)).toBeNull();
});

test('applying a profile again writes nothing', () => {
    const user = setUp();
    user.pick('meeting');
    const { volumeWrites } = user.read();
    user.pick('meeting');
    expect(user.read().volumeWrites).toBe(volumeWrites);
});

describe('idle', () => {
    function idle(schedules) {
        const user = setUp({ schedules });
        user.open(HOME);
        user.advance(MINUTE);
        return user;
    }

    test('with no schedule there is no timer and no alarm', () => {
        const user = idle([{ ...WORK, enabled: false }]);
        expect(user.read()).toMatchObject({
            pendingTimers: 0,
            pendingAlarm: null,
            hostAwake: false,
        });
    });

    test('a day with one schedule takes two alarms and the minute check', () => {
        const user = idle([WORK]);
        const { hostWakes } = user.read();
        const savedAt = [];
        for (let minute = 0; minute < 24 * 60; minute++) {
            const { storageWrites } = user.read();
            user.advance(MINUTE);
            if (user.read().storageWrites > storageWrites) {
                savedAt.push(user.read().time.slice(11, 16));
            }
        }
        expect(savedAt).toEqual(['09:00', '17:00']);
        expect(user.read()).toMatchObject({
            alarmsFired: 2,
            pendingTimers: 1,
            wakeLockHeld: false,
            hostWakes,
        });
    });
});

describe('a profile for a while', () => {
    test('survives a reboot, then gives way to what was before', () => {
        const user = setUp();
        user.pick('normal');
        pickFor(user, 'silent', 30);
        user.advance(10 * MINUTE);
        user.reboot();
        user.setScreen(false);
        user.advance(20 * MINUTE - 1);
        expect(user.readAudio().ringerMode).toBe('silent');
        user.advance(1);
        expect([inForce(user), user.steps().media, user.steps().ring]).toEqual(['normal', 8, 5]);
        expect(user.read().pendingAlarm).toBeNull();
    });

    test('covers an open window, which resumes', () => {
        const user = setUp({ schedules: [WORK] });
        user.at('Tue 9:00');
        pickFor(user, 'outdoor', 60);
        expect(inForce(user)).toBe('outdoor');
        user.advance(HOUR);
        expect(inForce(user)).toBe('meeting');
    });

    test('keeps its length when the clocks change', () => {
        const user = setUp({}, { zone: 'Europe/Berlin' });
        user.setTime('2027-03-28T01:45');
        pickFor(user, 'meeting', 30);
        user.advance(29 * MINUTE);
        expect(inForce(user)).toBe('meeting');
        user.advance(MINUTE);
        expect(inForce(user)).toBeNull();
    });

    test('can be ended early', () => {
        const user = setUp();
        pickFor(user, 'meeting', 120);
        user.inApp(({ profiles }) => profiles.endTimed());
        expect([inForce(user), user.steps().media]).toEqual([null, 5]);
    });
});
