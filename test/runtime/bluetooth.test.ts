import { btDevice, BUDS, CAR, HOME, LOUD, setUp } from './harness';

const withCar = () => setUp({ btDevices: [btDevice(CAR, { media: 60 })] });

test('a level applies on the very event that makes the device the output, not on the link', () => {
    const user = withCar();
    user.link(CAR, 'Car kit');
    expect(user.writes).toEqual([]);
    user.route(CAR);
    expect(user.steps().media).toBe(9);
});

test('a watch is never listed', () => {
    const user = setUp();
    user.link(BUDS, 'Watch');
    expect(user.stored('btDevices')).toEqual([]);
});

test('a device whose audio comes before its link gets its name afterwards', () => {
    const user = setUp();
    user.route(BUDS);
    user.link(BUDS, ' <b>Zoë’s</b>  buds ');
    expect(user.memory(BUDS)).toMatchObject({ name: '<b>Zoë’s</b> buds', media: 33.33 });
});

test('audio that returns to the speaker 2 s before the disconnect leaves the memory alone', () => {
    const user = withCar();
    user.routeTo(CAR);
    user.advance(10_000);
    user.route('speaker');
    user.setSteps('media', 0);
    user.advance(2000);
    user.unlink(CAR);
    expect(user.memory(CAR).media).toBe(60);
});

test('a car kit that drops within a second leaves the speaker untouched', () => {
    const user = withCar();
    user.routeTo(CAR);
    user.advance(500);
    user.unlink(CAR);
    user.together(() => {
        user.routeTo(CAR);
        user.unlink(CAR);
    });
    user.advance(10_000);
    expect(user.steps().media).toBe(5);
    expect(user.writes).toHaveLength(1);
});

test.each([
    [499, 33.33],
    [500, 80],
])('an outside change %d ms before the output moves leaves a memory of %d', (ms, memory) => {
    const user = setUp();
    user.routeTo(BUDS);
    user.setSteps('media', 12);
    user.advance(ms);
    expect(user.steps().media).toBe(12);
    user.route('speaker');
    user.advance(1000);
    expect(user.memory(BUDS).media).toBe(memory);
});

test('a level that a device announces is put back three times, and never learned', () => {
    const user = withCar();
    user.routeTo(CAR);
    const heard = [1, 2, 3, 4].map(() => {
        user.setSteps('media', 15);
        user.advance(1000);
        return user.steps().media;
    });
    expect(heard).toEqual([9, 9, 9, 15]);
    expect(user.shown('media').obstacle).toBe('device');
    expect(user.memory(CAR).media).toBe(60);
});

test('a key press in the first 8 s is the user, and so is a jump after them', () => {
    const user = withCar();
    user.routeTo(CAR);
    user.pressKey('up');
    user.advance(8000);
    expect(user.memory(CAR).media).toBe(66.67);
    user.setSteps('media', 3);
    user.advance(500);
    expect(user.memory(CAR).media).toBe(20);
});

test('a call level is learned and applied only in a call on that device', () => {
    const user = withCar();
    user.routeTo(CAR);
    user.set('call', 40);
    expect(user.memory(CAR).call).toBeNull();
    user.setCall(true);
    user.set('call', 100);
    user.setCall(false);
    expect([user.memory(CAR).call, user.steps().call]).toEqual([100, 2]);
    user.setCall(true);
    expect(user.steps().call).toBe(5);
});

test('without the permission nothing is remembered, until it is granted', async () => {
    const user = setUp({}, { denied: ['bluetooth'] });
    user.routeTo(BUDS);
    user.set('media', 40);
    expect(user.stored('btDevices')).toEqual([]);
    user.setAccess('bluetooth', true);
    await user.flush();
    expect(user.memory(BUDS)).toMatchObject({ name: 'Earbuds', media: 40 });
    expect(user.read().crashes).toEqual([]);
});

test('deleting the device in use changes no sound, and can be undone', () => {
    const user = withCar();
    user.routeTo(CAR);
    user.inApp(({ bluetooth }) => bluetooth.forget(CAR));
    expect([user.memory(CAR), user.steps().media]).toEqual([undefined, 9]);
    user.inApp(() => user.state('notice').current.action.run());
    expect(user.memory(CAR).media).toBe(60);
});

describe('a deleted device', () => {
    const forget = (user) => user.inApp(({ bluetooth }) => bluetooth.forget(CAR));
    const traces = (user) => user.read().stored.ledger.match(new RegExp(`${CAR}|Car kit`, 'g'));

    test('leaves neither its address nor its name in the ledger', () => {
        const user = withCar();
        user.routeTo(CAR);
        user.toggleMute();
        user.unlink(CAR);
        forget(user);
        expect(traces(user)).toBeNull();
    });

    test('that is in use goes from the ledger when the sound leaves it', () => {
        const user = setUp({ btDevices: [btDevice(CAR, { autoApply: false })] });
        user.routeTo(CAR);
        forget(user);
        user.inApp(({ profiles }) => profiles.pickFor('meeting', 30));
        user.set('media', 20);
        user.open(LOUD);
        user.set('media', 40);
        user.unlink(CAR);
        expect(traces(user)).toBeNull();
    });

    test('does not pass the level that a rule left on it to the next device', () => {
        const user = setUp({ btDevices: [btDevice(CAR, { autoApply: false })] });
        user.routeTo(CAR);
        user.open(LOUD);
        user.unlink(CAR);
        user.open(HOME);
        forget(user);
        user.routeTo(BUDS);
        expect([user.steps().media, user.memory(BUDS).media]).toEqual([5, 33.33]);
    });
});
