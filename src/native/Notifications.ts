import type { ServiceAction } from './ForegroundService';

/** `controls` is the service's own notification, so post it only while the service runs. */
export type NotificationId = 'controls' | 'dimmer';

/** Texts are plain. Presses work on the lock screen and arrive as the service's actions. */
export interface NotificationContent {
    title: string;
    text: string;
    /** Three at most. */
    buttons: { label: string; action: ServiceAction }[];
    /** Without it, a tap opens the app. */
    tapAction?: ServiceAction;
}

export interface Notifications {
    post(id: NotificationId, content: NotificationContent): Promise<void>;
    cancel(id: NotificationId): Promise<void>;
}
