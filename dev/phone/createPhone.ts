import { OWN_PACKAGE } from '@/config/identity';
import type { Device } from '@/native/Device';
import type { Size } from '@/types/overlay';
import { createProcess } from './appProcess';
import { audioControls } from './audioControls';
import { bluetoothControls } from './bluetooth';
import { brightnessControls } from './brightness';
import { clockControls } from './clock';
import { createDevice } from './createDevice';
import { dialogControls } from './dialogs';
import { createEventQueue } from './eventQueue';
import { frontAppControls, openApp } from './frontApp';
import { installedAppControls } from './installedApps';
import { endProcess, killApp, lifecycleControls } from './lifecycle';
import { networkControls, type AdBanner } from './network';
import { notificationControls } from './notifications';
import { overlayControls } from './overlay';
import { permissionControls } from './permissions';
import { readAudio, readPhone } from './reading';
import { screenControls } from './screen';
import { serviceControls } from './service';
import { shakeControls } from './shake';
import { createState, DEFAULT_SIZE, type PhoneState, type ResetOptions } from './state';
import type { System } from './system';

export interface PhoneOptions<App> {
    /** Builds the app, once for each new process. */
    launch(device: Device): App;
    /** What the fake AdSlot shows. Without it the Device has no AdSlot. */
    adBanner?: AdBanner;
    /** The phone to begin with, in place of the one that `reset()` makes. */
    initialState?: PhoneState;
    screenSize?(): Size;
}

export type Phone<App> = ReturnType<typeof createPhone<App>>;
export type PhoneControls = ReturnType<typeof createControls>;

function switchTo(system: System, state: PhoneState, size: Size) {
    endProcess(system);
    system.state = { ...state, size };
    // A saved phone's service was running in a process that is gone.
    killApp(system);
    openApp(system, OWN_PACKAGE);
}

const createControls = (system: System, screenSize: () => Size) => ({
    reset: (options?: ResetOptions) => switchTo(system, createState(options), screenSize()),
    ...audioControls(system),
    ...bluetoothControls(system),
    ...brightnessControls(system),
    ...clockControls(system),
    ...dialogControls(system),
    ...frontAppControls(system),
    ...installedAppControls(system),
    ...lifecycleControls(system),
    ...networkControls(system),
    ...notificationControls(system),
    ...overlayControls(system),
    ...permissionControls(system),
    ...screenControls(system),
    ...serviceControls(system),
    ...shakeControls(system),
    /** Delivers what calls made straight to the app have left waiting. */
    settle: system.queue.drain,
});

export type WrappedControls<Result> = {
    [Name in keyof PhoneControls]: (...args: Parameters<PhoneControls[Name]>) => Result;
};

/** The same controls, each run through `around`. */
export function wrapControls<Result>(
    controls: PhoneControls,
    around: (call: () => void) => Result,
) {
    const wrapped = Object.entries(controls).map(([name, control]) => [
        name,
        (...args: unknown[]) => around(() => Reflect.apply(control, undefined, args)),
    ]);
    return Object.fromEntries(wrapped) as WrappedControls<Result>;
}

/** A simulated Android phone with the app installed and open. See docs/simulated-phone.md. */
export function createPhone<App>({
    launch,
    adBanner,
    initialState = createState(),
    screenSize = () => DEFAULT_SIZE,
}: PhoneOptions<App>) {
    const queue = createEventQueue();
    let app: App | null = null;
    let lastPid = 0;

    const system: System = {
        state: createState(),
        process: null,
        queue,
        ensureProcess() {
            if (system.process) {
                return system.process;
            }
            const process = createProcess(queue, ++lastPid);
            system.process = process;
            system.state.counts.launches++;
            app = launch(createDevice(system, process, adBanner));
            return process;
        },
    };

    function run(call: () => void) {
        queue.drain();
        call();
        queue.drain();
        queue.changed();
    }

    const controls = wrapControls(createControls(system, screenSize), run);
    run(() => switchTo(system, initialState, screenSize()));

    return {
        ...controls,
        /** Everything done in `events` happens before the app hears of any of it. */
        together: (events: () => void) => run(() => queue.hold(events)),
        read: () => readPhone(system),
        /** The sound alone: cheap enough to call after each of a million events. */
        readAudio: () => readAudio(system),
        /** What `launch` returned, or null while the process is dead. */
        app: () => (system.process ? app : null),
        /** For the page, which draws the phone, saves it and hands its controls on. */
        inside: { system: system as Readonly<System>, controls, watch: queue.watch },
    };
}
