import type { NotificationContent, NotificationId, Notifications } from '@/native/Notifications';
import { promised, type AppProcess } from './appProcess';
import { sendAction } from './service';
import type { System } from './system';

const BUTTONS_SHOWN = 3;

export const notificationsPort = ({ state }: System, { effect }: AppProcess): Notifications => ({
    post: promised(
        effect((id: NotificationId, content: NotificationContent) => {
            state.counts.notificationPosts++;
            if (state.grants.notifications) {
                const buttons = content.buttons.slice(0, BUTTONS_SHOWN);
                state.notifications[id] = { ...content, buttons };
            }
        }),
    ),
    cancel: promised(
        effect((id: NotificationId) => {
            // Android keeps a running service's notification, whatever the app asks.
            if (id !== 'controls' || !state.serviceRunning) {
                delete state.notifications[id];
            }
        }),
    ),
});

const pressablesOf = ({ title, buttons, tapAction }: NotificationContent) =>
    tapAction ? [...buttons, { label: title, action: tapAction }] : buttons;

export const notificationControls = (system: System) => ({
    pressNotification(labelOrAction: string) {
        const pressed = Object.values(system.state.notifications)
            .flatMap(pressablesOf)
            .find(({ label, action }) => label === labelOrAction || action === labelOrAction);
        if (!pressed) {
            throw new Error(`No notification offers "${labelOrAction}"`);
        }
        sendAction(system, pressed.action);
    },
});
