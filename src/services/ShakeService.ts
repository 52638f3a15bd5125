import { SHAKE_FORCE } from '@/config/ranges';
import { SHAKE_COOLDOWN_MS } from '@/config/timings';
import { watch } from '@/store/changes';
import type { Cancel } from '@/types/events';
import { isRecent } from '@/utils/isRecent';
import type { NoticeService } from './NoticeService';
import type { ServiceContext } from './ServiceContext';
import type { VolumeService } from './VolumeService';

const BUZZ_MS = 80;

export function createShakeService(
    { device, stores, guarded }: ServiceContext,
    volume: VolumeService,
    notices: NoticeService,
) {
    let stopSensor: Cancel | null = null;
    let onTrial: (() => void) | null = null;
    let lastShakeAt: number | null = null;

    function toggleMute() {
        const wasMuted = stores.muteState.getState().muted;
        volume.controls.toggleMute('media');
        const { muted } = stores.muteState.getState();
        if (muted !== wasMuted) {
            device.haptics.buzz(BUZZ_MS);
            notices.show(
                muted
                    ? { icon: 'volume-x', text: 'Media muted' }
                    : { icon: 'volume-2', text: 'Media unmuted' },
            );
        }
    }

    const handleShake = guarded('shake', () => {
        const now = device.clock.now();
        if (isRecent(lastShakeAt, now, SHAKE_COOLDOWN_MS)) {
            return;
        }
        lastShakeAt = now;
        if (onTrial) {
            device.haptics.buzz(BUZZ_MS);
            onTrial();
        } else {
            toggleMute();
        }
    });

    function tuneSensor() {
        const { serviceEnabled, shakeEnabled, shakeThreshold } = stores.settings.getState();
        const wanted = onTrial !== null || (serviceEnabled && shakeEnabled);
        stopSensor?.();
        stopSensor =
            wanted && stores.screen.getState().on
                ? device.shake.onShake(SHAKE_FORCE[shakeThreshold], handleShake)
                : null;
    }

    tuneSensor();
    watch(stores.settings, ['serviceEnabled', 'shakeEnabled', 'shakeThreshold'], tuneSensor);
    watch(stores.screen, ['on'], tuneSensor);

    function setTrial(listener: (() => void) | null) {
        onTrial = listener;
        tuneSensor();
    }

    return {
        /** Until cancelled, a shake only buzzes and calls back, even with the feature off. */
        tryOut(listener: () => void): Cancel {
            setTrial(listener);
            return () => setTrial(null);
        },
    };
}
