import fc from 'fast-check';
import { setUp } from '../runtime/harness';
import { RUNS, schedules } from './generators';
import { holds } from './holds';

describe.each([
    ['an ordinary night', '2027-01-09T20:00'],
    ['the night the clocks go forward', '2027-03-27T20:00'],
    ['the night the clocks go back', '2027-10-30T20:00'],
])('on %s', (_, saturdayEvening) => {
    const zone = 'Europe/Berlin';
    const DAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
    const WEEK = 7 * 1440;
    const format = new Intl.DateTimeFormat('en-GB', {
        timeZone: zone,
        weekday: 'short',
        hour: '2-digit',
        minute: '2-digit',
    });

    /** Walks back minute by minute to the latest start whose window reaches the present. */
    function oracle(list, instant) {
        const [day, hour, minute] = format.format(instant).split(/\W+/);
        const now = DAYS.indexOf(day) * 1440 + hour * 60 + Number(minute);
        const lengthOf = ({ startMin, endMin }) => (endMin - startMin + 1440) % 1440;
        for (let ago = 0; ago < 1440; ago++) {
            const then = (now - ago + WEEK) % WEEK;
            const started = list.filter(
                (item) =>
                    item.enabled &&
                    item.startMin === then % 1440 &&
                    item.days.toString(2).padStart(7, '0')[6 - Math.floor(then / 1440)] === '1' &&
                    lengthOf(item) > ago,
            );
            if (started.length > 0) {
                return started.reduce((a, b) => (lengthOf(b) <= lengthOf(a) ? b : a)).profileId;
            }
        }
        return null;
    }

    test('the open window matches a minute-by-minute oracle, awake or asleep', () =>
        holds(
            schedules,
            fc.boolean(),
            (list, awake) => {
                const user = setUp({ schedules: list }, { zone });
                user.setTime(saturdayEvening);
                user.setScreen(awake);
                // Boundaries fall on quarter hours, so this looks at each and at the minute before it.
                for (let look = 0; look < 80; look++) {
                    user.advance((look % 2 === 0 ? 14 : 1) * 60_000);
                    const now = user.app().device.clock.now();
                    expect(user.state('settings').activeProfileId).toBe(oracle(list, now));
                }
            },
            Math.ceil(RUNS.numRuns / 4),
        ));
});
