import type { MirroredFlags, ServiceAction } from '@/native/ForegroundService';
import { setIfChanged, watch } from '@/store/changes';
import { matchesFields } from '@/utils/matchesFields';
import type { BrightnessService } from './BrightnessService';
import type { ScheduleService } from './ScheduleService';
import type { ServiceContext } from './ServiceContext';
import { heardStream, keepNotifications } from './statusNotifications';
import type { VolumeService } from './VolumeService';

/** Keeps Android's service in step with the master switch, and carries out what it is started for. */
export function createMasterSwitchService(
    context: ServiceContext,
    volume: VolumeService,
    schedule: ScheduleService,
    brightness: BrightnessService,
) {
    const { device, stores, guarded } = context;
    const { service } = device;
    const { nudge, toggleMute } = volume.controls;
    const postNotifications = keepNotifications(context);
    let mirrored: MirroredFlags | null = null;

    const isEnabled = () => stores.settings.getState().serviceEnabled;
    const isUp = () => stores.service.getState().running;
    const heard = () => heardStream(stores.levels.getState());

    /** Turning it on always shows the button, whatever the tile did before. */
    function setEnabled(on: boolean) {
        stores.settings.setState(
            on ? { serviceEnabled: on, buttonVisible: on } : { serviceEnabled: on },
        );
    }

    function toggleButton() {
        if (isUp() && stores.settings.getState().buttonVisible) {
            stores.settings.setState({ buttonVisible: false });
        } else {
            setEnabled(true);
        }
    }

    const actions: Record<ServiceAction, () => void> = {
        started: () => {},
        alarm: schedule.recheck,
        tile: toggleButton,
        widgetDown: () => nudge('media', -1),
        widgetMute: () => toggleMute('media'),
        widgetUp: () => nudge('media', 1),
        notificationDown: () => nudge(heard(), -1),
        notificationMute: () => toggleMute(heard()),
        notificationUp: () => nudge(heard(), 1),
        clearDimmer: brightness.clearDimmer,
    };

    function handleAction(action: ServiceAction) {
        guarded(action, actions[action])();
        if (!isEnabled()) {
            service.stop();
        } else if (service.isRunning()) {
            if (action === 'started' || !isUp()) {
                setIfChanged(stores.service, { running: true });
                // Android 17 drops background writes made before the service is up.
                volume.dispatch({ type: 'retry' });
            }
            // Any other action may have started a new service, whose notification is bare.
            if (!action.startsWith('notification')) {
                postNotifications();
            }
        }
    }

    function obeySwitch() {
        if (isEnabled()) {
            service.start();
        } else {
            setIfChanged(stores.service, { running: false });
            service.stop();
        }
    }

    /** A phone's battery saver can stop the service and leave the process. */
    function revive() {
        if (isEnabled() && !service.isRunning()) {
            setIfChanged(stores.service, { running: false });
            service.start();
        }
    }

    function mirror() {
        const { serviceEnabled: enabled, startOnBoot, buttonVisible } = stores.settings.getState();
        const flags = {
            enabled,
            startAtBoot: enabled && startOnBoot,
            buttonShown: enabled && buttonVisible && stores.access.getState().overlay,
            muted: stores.muteState.getState().muted,
        };
        if (!mirrored || !matchesFields(mirrored, flags)) {
            mirrored = flags;
            service.mirror(flags);
        }
    }

    mirror();
    [stores.settings, stores.access, stores.muteState].forEach((store) => store.subscribe(mirror));
    watch(stores.settings, ['serviceEnabled'], obeySwitch);
    watch(stores.screen, ['appInFront', 'on'], revive);
    service.onAction(guarded('service', handleAction));
    if (isEnabled()) {
        service.start();
    }

    return { setEnabled, revive };
}
