import type { Subscribe } from '@/types/events';

export const SERVICE_ACTIONS = [
    // After `start()`, a boot, an app update or a restart by the system.
    'started',
    'alarm',
    'tile',
    'widgetDown',
    'widgetMute',
    'widgetUp',
    'notificationDown',
    'notificationMute',
    'notificationUp',
    'clearDimmer',
] as const;
export type ServiceAction = (typeof SERVICE_ACTIONS)[number];

/** What the receivers, the tile and the widget must know while JavaScript is not running. */
export interface MirroredFlags {
    /** The master switch: an update brings the service back. */
    enabled: boolean;
    /** Already combined with the master switch. */
    startAtBoot: boolean;
    buttonShown: boolean;
    muted: boolean;
}

export type Shortcut = 'tile' | 'widget';

export interface ForegroundService {
    start(): void;
    /** Takes the `controls` notification with it. Actions not yet delivered still arrive. */
    stop(): void;
    isRunning(): boolean;
    mirror(flags: MirroredFlags): void;
    /**
     * Actions wait in order until there is a listener. Each starts the service first, so that
     * Android accepts the volume writes it leads to.
     */
    onAction: Subscribe<ServiceAction>;
    /** Whether Android can be asked to add it; users can always add it themselves. */
    canOffer(shortcut: Shortcut): boolean;
    offer(shortcut: Shortcut): void;
}
