import { createClock } from '@/native/android/clock';
import { createNativeModules } from './nativeModules';

jest.mock('react-native-background-timer', () => ({}));

test('each alarm is exact only if Android allows that at the time', () => {
    const { WallClock } = createNativeModules();
    const mayBeExact = jest.fn().mockReturnValueOnce(true).mockReturnValueOnce(false);
    const clock = createClock(WallClock, mayBeExact);
    clock.setAlarm(1000);
    clock.setAlarm(2000);
    clock.setAlarm(null);
    expect(WallClock.setAlarm.mock.calls).toEqual([
        [1000, true],
        [2000, false],
    ]);
    expect(WallClock.cancelAlarm).toHaveBeenCalledTimes(1);
});
