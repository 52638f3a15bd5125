import { BLUETOOTH_LEARN_MS } from '@/config/timings';
import { setIfChanged, watch } from '@/store/changes';
import type { Stream } from '@/types/audio';
import type { Levels } from '@/types/levels';
import type { ProfileWindow } from '@/types/windows';
import { findProfile } from '@/utils/lookup';
import type { ServiceContext } from './ServiceContext';
import { createTimer } from './timer';
import { describeLevels } from './volume/describeLevels';
import type { Refusal, Turn, VolumeEvent, VolumeState, World } from './volume/model';
import { step } from './volume/step';
import { writeToPhone } from './volume/writeToPhone';

// A write can uncover another: the ringer comes on, notification follows, the link shows.
const MOST_ROUNDS = 4;

/** One event from start to finish, for the services that keep a record or watch for trouble. */
export interface VolumeReport extends Pick<Turn, 'asked' | 'outside' | 'landed'> {
    event: VolumeEvent;
    /** Set when this event's request was refused. */
    refusal: Refusal | null;
    before: Levels;
}

/** Runs events through the step one at a time: save, write, read back, publish. */
export function createVolumeService(context: ServiceContext, openWindows: () => ProfileWindow[]) {
    const { device, stores, guarded } = context;
    const { audio, clock } = device;
    const queue: VolumeEvent[] = [];
    const listeners: ((report: VolumeReport) => void)[] = [];
    const learnTimer = createTimer(context, 'Bluetooth memory', () => check());
    /** Carries the part of the state that is not saved. */
    let lastTurn: Readonly<Turn> | undefined;

    function readWorld(): World {
        const settings = stores.settings.getState();
        return {
            now: clock.now(),
            enabled: settings.serviceEnabled,
            dndAccess: stores.access.getState().dnd,
            profiles: stores.profiles.getState().items,
            rules: stores.appRules.getState().items,
            windows: openWindows(),
            locked: settings.lockedStreams,
            headphoneLimitPct: settings.headphoneLimitPct,
            linkNames: stores.links.getState().names,
        };
    }

    const load = (): VolumeState => ({
        ledger: stores.ledger.getState(),
        mute: stores.muteState.getState(),
        devices: stores.btDevices.getState().items,
        holds: lastTurn?.holds ?? {},
        refusal: lastTurn?.refusal ?? null,
        lastWriteIgnored: lastTurn?.lastWriteIgnored ?? false,
    });

    function advance(state: VolumeState, event: VolumeEvent, world: World) {
        const turn = step(state, event, audio.read(), world);
        lastTurn = turn;
        setIfChanged(stores.btDevices, { items: turn.devices });
        setIfChanged(stores.ledger, turn.ledger);
        setIfChanged(stores.muteState, turn.mute);
        return turn;
    }

    function publish(turn: Readonly<Turn>) {
        const { world } = turn;
        const { visit, windowHands, pickedProfileId, unconfirmed } = turn.ledger;
        const profileId = world.windows[0]?.profileId ?? pickedProfileId;
        setIfChanged(stores.settings, {
            activeProfileId: findProfile(world.profiles, profileId)?.id ?? null,
            manualOverride: [visit, ...windowHands].some(
                (layer) => layer !== null && Object.keys(layer.hand).length > 0,
            ),
        });
        setIfChanged(stores.levels, describeLevels(turn, stores.levels.getState()));

        const waiting = Object.values(unconfirmed).filter((since) => since !== undefined);
        learnTimer.set(
            waiting.length > 0 ? Math.min(...waiting) + BLUETOOTH_LEARN_MS - world.now : null,
        );
    }

    const run = guarded('volume', (event: VolumeEvent) => {
        const before = stores.levels.getState();
        const state = load();
        let turn = advance(state, event, readWorld());
        const { asked, outside, landed } = turn;
        for (let round = 0; round < MOST_ROUNDS && turn.writes.length > 0; round++) {
            const results = turn.writes.map((write) => writeToPhone(audio, write));
            turn = advance(turn, { type: 'written', planned: turn, results }, turn.world);
            landed.push(...turn.landed);
        }
        publish(turn);
        const refusal = turn.refusal === state.refusal ? null : turn.refusal;
        listeners.forEach((tell) => tell({ event, asked, outside, landed, refusal, before }));
    });

    function dispatch(event: VolumeEvent) {
        // An event stays in the queue while it runs, so those it sets off only line up behind it.
        if (queue.push(event) === 1) {
            for (let next = queue[0]; next; next = queue[0]) {
                run(next);
                queue.shift();
            }
        }
    }

    const check = () => dispatch({ type: 'check' });

    return {
        dispatch,
        check,
        onReport: (listener: (report: VolumeReport) => void) => listeners.push(listener),
        start() {
            if (stores.ledger.getState().bootCount === null) {
                // No ledger has survived, but the spec's own records still say this much.
                stores.ledger.setState({
                    pickedProfileId: stores.settings.getState().activeProfileId,
                    mutedOn: stores.levels.getState().output,
                });
            }
            dispatch({ type: 'start', bootCount: device.info.bootCount });
            audio.onChange(check);
            stores.appRules.subscribe(check);
            watch(stores.settings, ['serviceEnabled', 'headphoneLimitPct'], check);
            // The output's address comes and goes with this permission.
            watch(stores.access, ['bluetooth'], check);
            watch(stores.access, ['dnd'], () => dispatch({ type: 'retry' }));
        },
        controls: {
            set: (stream: Stream, pct: number) => dispatch({ type: 'set', stream, pct }),
            /** Moves by device steps, and returns how many it really moved. */
            nudge(stream: Stream, by: number): number {
                const stepsNow = () => stores.levels.getState().streams[stream].steps;
                const from = stepsNow();
                dispatch({ type: 'nudge', stream, by });
                return stepsNow() - from;
            },
            /** Mutes media. Other streams go to their lowest step and back. */
            toggleMute: (stream: Stream) => dispatch({ type: 'toggleMute', stream }),
        },
    };
}

export type VolumeService = ReturnType<typeof createVolumeService>;
