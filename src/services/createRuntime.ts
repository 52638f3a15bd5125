import { SAVE_FAILED_TEXT } from '@/config/messages';
import type { Device } from '@/native/Device';
import { setIfChanged } from '@/store/changes';
import { createStores } from '@/store/createStores';
import { readAccess } from '@/store/liveStores';
import type { Settings } from '@/types/settings';
import { placeBasis } from '@/utils/buttonPlace';
import { createAppRuleService } from './AppRuleService';
import { createBluetoothService } from './BluetoothService';
import { createBoostService } from './BoostService';
import { createBrightnessService } from './BrightnessService';
import { createCrashService } from './CrashService';
import { followFrontApp } from './frontApp';
import { createGuardService } from './GuardService';
import { createHistoryService } from './HistoryService';
import { createMasterSwitchService } from './MasterSwitchService';
import { createNoticeService } from './NoticeService';
import { createOverlayService } from './OverlayService';
import { createProfileService } from './ProfileService';
import { createScheduleService } from './ScheduleService';
import { createShakeService } from './ShakeService';
import { explainRefusals } from './volumeNotices';
import { createVolumeService } from './VolumeService';

/** The whole app but its pixels, on one device. It lives as long as the process. */
export function createRuntime(device: Device) {
    const crashes = createCrashService(device.crashReporter);
    const { guarded } = crashes;
    const stores = createStores(device);
    const context = { device, stores, guarded };

    const rereadAccess = guarded('access', () => setIfChanged(stores.access, readAccess(device)));
    device.permissions.onChange(rereadAccess);
    device.screen.onChange(
        guarded('screen', () => setIfChanged(stores.screen, device.screen.read())),
    );

    const { bootCount } = device.info;
    const rebooted = stores.effects.getState().bootCount !== bootCount;
    if (rebooted) {
        stores.effects.setState({ bootCount, boost: null });
    }

    const notices = createNoticeService(context);
    stores.saveFailure.subscribe(({ error }) => {
        void crashes.report(error, 'storage');
        notices.show({ icon: 'alert-triangle', text: SAVE_FAILED_TEXT });
    });

    const schedule = createScheduleService(context);
    const volume = createVolumeService(context, schedule.openWindows);
    const history = createHistoryService(context, volume);
    const brightness = createBrightnessService(context);
    explainRefusals(context, volume, notices);
    schedule.start(volume.check);
    volume.start();
    followFrontApp(context, volume);
    brightness.start(rebooted);

    function changeSettings(change: Partial<Settings>) {
        const settings = stores.settings.getState();
        // The saved place holds for the size that the button had, so that size goes on record.
        const resized = change.buttonSizeDp !== undefined && settings.buttonX !== null;
        const basis = resized && {
            buttonDroppedOn: placeBasis(settings, device.overlay.metrics()),
        };
        setIfChanged(stores.settings, { ...basis, ...change });
    }

    return {
        device,
        stores,
        notices,
        history,
        reportCrash: crashes.report,
        rereadAccess,
        /** One storage write, after which the services follow by themselves. */
        changeSettings: guarded('settings', changeSettings),
        volume: volume.controls,
        brightness: brightness.controls,
        boost: createBoostService(context),
        profiles: createProfileService(context, volume, schedule),
        appRules: createAppRuleService(context),
        bluetooth: createBluetoothService(context, volume, notices),
        shake: createShakeService(context, volume, notices),
        guard: createGuardService(context, volume, notices),
        overlays: createOverlayService(context, volume, notices),
        // Last, so that the others have put the levels back before the service stops.
        masterSwitch: createMasterSwitchService(context, volume, schedule, brightness),
    };
}

export type Runtime = ReturnType<typeof createRuntime>;
