import notifee from '@notifee/react-native';
import NetInfo from '@react-native-community/netinfo';
import { Linking, PermissionsAndroid, Vibration } from 'react-native';
import DeviceInfo from 'react-native-device-info';
import { createMMKV } from 'react-native-mmkv';
import type { Device, PhoneInfo } from '@/native/Device';
import Apps from '@/native/specs/NativeApps';
import AppSwitch from '@/native/specs/NativeAppSwitch';
import Backlight from '@/native/specs/NativeBacklight';
import Boost from '@/native/specs/NativeBoost';
import Control from '@/native/specs/NativeControl';
import Grants from '@/native/specs/NativeGrants';
import Motion from '@/native/specs/NativeMotion';
import Outputs from '@/native/specs/NativeOutputs';
import Overlays from '@/native/specs/NativeOverlays';
import Presence from '@/native/specs/NativePresence';
import Shade from '@/native/specs/NativeShade';
import Shortcuts from '@/native/specs/NativeShortcuts';
import Streams from '@/native/specs/NativeStreams';
import WallClock from '@/native/specs/NativeWallClock';
import { createApps } from './apps';
import { createAudio } from './audio';
import { createBrightness } from './brightness';
import { createClock } from './clock';
import { changesOf } from './feed';
import { createOutputs } from './outputs';
import { createOverlay } from './overlay';
import { createPermissions, type Dialogs } from './permissions';
import { createService } from './service';
import { createShake } from './shake';
import { createTimePicker } from './timePicker';

const BLUETOOTH_CONNECT = 'android.permission.BLUETOOTH_CONNECT';

const DIALOGS: Dialogs = {
    bluetooth: {
        permission: BLUETOOTH_CONNECT,
        firstApi: 31,
        show: () => PermissionsAndroid.request(BLUETOOTH_CONNECT),
        openSettings: () => Linking.openSettings(),
    },
    notifications: {
        permission: 'android.permission.POST_NOTIFICATIONS',
        firstApi: 33,
        show: () => notifee.requestPermission(),
        openSettings: () => notifee.openNotificationSettings(),
    },
};

const readPhoneInfo = (): PhoneInfo => ({
    maker: DeviceInfo.getManufacturerSync(),
    model: DeviceInfo.getModel(),
    androidVersion: DeviceInfo.getSystemVersion(),
    apiLevel: DeviceInfo.getApiLevelSync(),
    lowRam: DeviceInfo.isLowRamDevice(),
    bootCount: WallClock.bootCount(),
});

export function createAndroidDevice(): Device {
    const info = readPhoneInfo();
    const { apiLevel } = info;
    const storage = createMMKV();
    const clock = createClock(WallClock, () => Grants.isGranted('exactAlarm'));
    const permissions = createPermissions(Grants, DIALOGS, clock, apiLevel);
    const { route, bluetooth } = createOutputs(Outputs, {
        isGranted: () => Grants.isGranted('bluetooth'),
        onChange: permissions.onChange,
    });

    return {
        audio: createAudio({ streams: Streams, boost: Boost, route, clock, apiLevel }),
        brightness: createBrightness(Backlight, storage, apiLevel),
        overlay: createOverlay(Overlays, clock),
        foregroundApp: {
            latest: () => AppSwitch.latest(),
            onChange: changesOf(AppSwitch).subscribe,
        },
        bluetooth,
        shake: createShake(Motion),
        clock,
        permissions,
        apps: createApps(Apps),
        service: createService(Control, Shortcuts, WallClock),
        notifications: {
            post: async (id, { title, text, buttons, tapAction }) =>
                Shade.post(id, title, text, buttons, tapAction ?? null),
            cancel: async (id) => Shade.cancel(id),
        },
        screen: { read: () => Presence.read(), onChange: changesOf(Presence).subscribe },
        timePicker: createTimePicker(clock),
        network: {
            onOnline: (listener) =>
                NetInfo.addEventListener(({ isConnected }) => listener(isConnected === true)),
        },
        haptics: { buzz: (ms) => Vibration.vibrate(ms) },
        storage,
        info,
    };
}
