import { createPhone } from '../../dev/phone/createPhone';

/** A phone whose app does nothing but note what it hears. `device()` is its present Device. */
export function barePhone(options = {}) {
    const heard = [];
    const note = (name) => () => heard.push(name);

    const phone = createPhone({
        adBanner: 'banner',
        launch(device) {
            device.audio.onChange(note('audio'));
            device.audio.onBoostLost(note('boostLost'));
            device.brightness.onChange(note('brightness'));
            device.clock.onChange(note('clock'));
            device.bluetooth.onConnected(note('connected'));
            device.bluetooth.onDisconnected(note('disconnected'));
            device.foregroundApp.onChange(({ packageName }) => heard.push(packageName));
            device.service.onAction((action) => heard.push(action));
            return device;
        },
    });
    phone.reset(options);
    heard.length = 0;

    return {
        phone,
        device: () => phone.app(),
        /** What the app has heard since the last call. */
        heard() {
            phone.settle();
            return heard.splice(0);
        },
    };
}
