import { OWN_PACKAGE } from '@/config/identity';
import { SPEAKER } from '@/types/audio';
import { openApp, reportWindow } from './frontApp';
import { LAUNCHER } from './sampleApps';
import { startService, stopService } from './service';
import type { System } from './system';

export function endProcess(system: System) {
    const { state, process } = system;
    if (process) {
        process.life.alive = false;
    }
    system.process = null;
    state.waitingActions = [];
    state.lastReported = null;
    stopService(state);
    if (state.frontApp === OWN_PACKAGE) {
        state.frontApp = LAUNCHER;
        reportWindow(system, LAUNCHER);
    }
}

function restart(system: System, withService: boolean) {
    endProcess(system);
    if (withService) {
        startService(system, 'started');
    }
}

export const killApp = (system: System) => restart(system, system.state.serviceRunning);

export const lifecycleControls = (system: System) => ({
    killApp: () => killApp(system),
    /** The process dies at its nth volume write from now, counting from 1. Null calls that off. */
    killAtWrite(nth: number | null, when: 'before' | 'after' = 'before') {
        const { state } = system;
        state.plannedKill =
            nth === null ? null : { atWrite: state.counts.volumeWrites + nth, when };
    },
    updateApp() {
        system.state.notifications = {};
        restart(system, system.state.flags.enabled);
    },
    reboot() {
        const { state } = system;
        Object.assign(state.sound, { output: SPEAKER, playing: false, inCall: false });
        state.links = [];
        state.alarm = null;
        state.notifications = {};
        state.info.bootCount++;
        restart(system, state.flags.startAtBoot);
        openApp(system, LAUNCHER);
    },
});
