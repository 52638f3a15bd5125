import { createShake } from '@/native/android/shake';
import { createNativeModules } from './nativeModules';

test('the sensor runs at the gentlest force wanted, and stops with the last listener', () => {
    const { Motion } = createNativeModules();
    const shake = createShake(Motion);
    const heard = [];
    const cancelFirm = shake.onShake(20, () => heard.push('firm'));
    const cancelGentle = shake.onShake(10, () => heard.push('gentle'));

    [15, -15, 15, -15, 15].forEach((x, swing) =>
        Motion.onSample.fire({ x, y: 0, z: 0, at: swing * 120 }),
    );
    expect(heard).toEqual(['gentle']);

    cancelGentle();
    expect(Motion.start.mock.calls.flat()).toEqual([20, 10, 20]);
    expect(Motion.stop).not.toHaveBeenCalled();
    cancelFirm();
    expect(Motion.stop).toHaveBeenCalled();
});
