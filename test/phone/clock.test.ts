import { INEXACT_ALARM_DELAY_MS } from '../../dev/phone/clock';
import { barePhone } from './barePhone';

const HOUR_MS = 3_600_000;

test('advance fires timers and the alarm in order, each at its own time', () => {
    const { phone, device } = barePhone();
    const { clock, service } = device();
    const start = clock.now();
    const fired = [];
    const note = (name) => fired.push(`${name} ${clock.now() - start}`);
    service.onAction(note);
    clock.every(400, () => note('every'));
    clock.after(100, () => clock.after(50, () => note('nested')));
    clock.after(200, () => note('cancelled'))();
    clock.setAlarm(start + 500);
    phone.advance(800);
    expect(fired).toEqual(['nested 150', 'every 400', 'alarm 500', 'every 800']);
});

test('setTime tells the app and runs nothing', () => {
    const { phone, device, heard } = barePhone();
    const timer = jest.fn();
    device().clock.after(1000, timer);
    device().clock.setAlarm(device().clock.now() + 1000);
    phone.setTime('2027-01-05T09:00');
    expect(heard()).toEqual(['clock']);
    phone.advance(0);
    expect(heard()).toEqual(['alarm']);
    expect(timer).not.toHaveBeenCalled();
});

test('timers stall while the phone sleeps', () => {
    const { phone, device } = barePhone();
    const timer = jest.fn();
    device().clock.after(1000, timer);
    phone.setScreen(false);
    phone.advance(HOUR_MS);
    phone.setScreen(true);
    phone.advance(999);
    expect(timer).not.toHaveBeenCalled();
    phone.advance(1);
    expect(timer).toHaveBeenCalledTimes(1);
});

test('the alarm starts a dead process on a sleeping phone', () => {
    const { phone, device, heard } = barePhone();
    device().clock.setAlarm(device().clock.now() + HOUR_MS);
    phone.killApp();
    phone.setScreen(false);
    phone.advance(HOUR_MS);
    expect(heard()).toEqual(['alarm']);
    expect(phone.read()).toMatchObject({
        serviceRunning: true,
        alarmsFired: 1,
        wakeLockHeld: false,
    });
});

test('the alarm is late without the exact-alarm permission', () => {
    const { phone, device, heard } = barePhone({ denied: ['exactAlarm'] });
    device().clock.setAlarm(device().clock.now() + HOUR_MS);
    phone.advance(HOUR_MS);
    expect(heard()).toEqual([]);
    phone.advance(INEXACT_ALARM_DELAY_MS);
    expect(heard()).toEqual(['alarm']);
});

test.each([
    ['a reboot', (phone) => phone.reboot()],
    ['losing the permission', (phone) => phone.setAccess('exactAlarm', false)],
])('%s cancels the alarm', (_name, happen) => {
    const { phone, device } = barePhone();
    device().clock.setAlarm(device().clock.now() + HOUR_MS);
    happen(phone);
    phone.advance(2 * HOUR_MS);
    expect(phone.read().alarmsFired).toBe(0);
});

test.each([
    ['Europe/Berlin', '2027-01-05T08:00', '2027-01-05T07:00Z'],
    ['Europe/Berlin', '2027-03-28T02:30', '2027-03-28T01:30Z'],
    ['Europe/Berlin', '2027-03-28T03:00', '2027-03-28T01:00Z'],
    ['Europe/Berlin', '2027-10-31T02:30', '2027-10-31T00:30Z'],
    ['Europe/Berlin', '2027-10-31T02:30+01:00', '2027-10-31T01:30Z'],
    ['America/St_Johns', '2027-01-05T08:00', '2027-01-05T11:30Z'],
    ['UTC', '2027-01-05T08:59:30', '2027-01-05T08:59:30Z'],
])('in %s, %s is %s', (zone, local, instant) => {
    const { phone, device } = barePhone({ zone });
    phone.setTime(local);
    expect(device().clock.now()).toBe(Date.parse(instant));
});

test('a new zone keeps the instant and moves the wall clock', () => {
    const { phone, device, heard } = barePhone({ zone: 'UTC' });
    phone.setZone('Asia/Kolkata');
    expect(phone.read().time).toBe('2027-01-05T13:30');
    expect(device().clock.utcOffset(device().clock.now())).toBe(5.5 * HOUR_MS);
    expect(heard()).toEqual(['clock']);
});

test('a bad time, zone or duration is refused and changes nothing', () => {
    const { phone } = barePhone();
    expect(() => phone.setTime('nine')).toThrow('not a time');
    expect(() => phone.setZone('Moon/Base')).toThrow('Moon/Base');
    expect(() => phone.advance(-1)).toThrow('Cannot advance');
    expect(phone.read().time).toBe('2027-01-05T08:00');
});
