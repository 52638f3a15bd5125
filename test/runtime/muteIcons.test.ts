import { setUp, WORK } from './harness';

test.each([
    ['a slider', (user) => user.set('ring', 20)],
    ['a profile', (user) => user.pick('library')],
])('the icon forgets the level it took away once %s has set another', (_, setQuietly) => {
    const user = setUp({ schedules: [WORK] });
    user.set('ring', 100);
    user.toggleMute('ring');
    setQuietly(user);
    user.at('Tue 9:00');
    user.toggleMute('ring');
    expect(user.steps().ring).toBe(1);
});
