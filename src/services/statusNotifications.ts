import type { NotificationContent } from '@/native/Notifications';
import { watch } from '@/store/changes';
import type { Stream } from '@/types/audio';
import type { Levels } from '@/types/levels';
import { STREAM_NAMES } from '@/config/messages';
import type { ServiceContext } from './ServiceContext';

const DIMMER: NotificationContent = {
    title: 'Screen dimmed',
    text: 'Tap to turn the dimmer off.',
    buttons: [{ label: 'Turn off dimmer', action: 'clearDimmer' }],
    tapAction: 'clearDimmer',
};

/** What the notification's buttons move. */
export const heardStream = ({ inCall }: Levels): Stream => (inCall ? 'call' : 'media');

// It names no level: Android drops updates that come as fast as a drag's.
function controlsFor(levels: Levels): NotificationContent {
    const stream = heardStream(levels);
    const { muted } = levels.streams[stream];
    const mutedText = stream === 'call' ? 'At its lowest.' : 'Muted.';
    return {
        title: `${STREAM_NAMES[stream]} volume`,
        text: muted ? mutedText : 'These buttons also work on the lock screen.',
        buttons: [
            { label: 'Down', action: 'notificationDown' },
            { label: muted ? 'Unmute' : 'Mute', action: 'notificationMute' },
            { label: 'Up', action: 'notificationUp' },
        ],
    };
}

/** Keeps both notifications true. Returns the function that posts them afresh. */
export function keepNotifications({ device, stores, guarded }: ServiceContext) {
    const { notifications } = device;
    let posted: string | null = null;

    const canPost = () =>
        stores.service.getState().running && stores.access.getState().notifications;

    const postControls = guarded('notification', () => {
        const content = controlsFor(stores.levels.getState());
        const wording = content.title + content.text;
        if (canPost() && wording !== posted) {
            posted = wording;
            return notifications.post('controls', content);
        }
    });

    const postDimmer = guarded('notification', () =>
        canPost() && stores.settings.getState().dimPct > 0
            ? notifications.post('dimmer', DIMMER)
            : notifications.cancel('dimmer'),
    );

    function postAfresh() {
        posted = null;
        postControls();
        postDimmer();
    }

    stores.levels.subscribe(() => stores.settings.getState().serviceEnabled && postControls());
    stores.settings.subscribe((now, before) => {
        if (now.dimPct > 0 !== before.dimPct > 0) {
            postDimmer();
        }
    });
    watch(stores.access, ['notifications'], postAfresh);
    // From Android 14 it can be swiped away, and on the lock screen it is the only control.
    watch(stores.screen, ['on'], () => stores.screen.getState().on && postAfresh());

    return postAfresh;
}
