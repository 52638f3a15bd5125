import { OWN_PACKAGE } from '@/config/identity';
import { SETTINGS } from './sampleApps';
import type { PhoneState } from './state';
import type { System } from './system';

export const isAppInFront = (state: PhoneState) =>
    state.display === 'unlocked' && state.frontApp === OWN_PACKAGE;

/** What Android asks of an app before it accepts its volume writes or feeds it a sensor. */
export const isInForeground = (state: PhoneState) => state.serviceRunning || isAppInFront(state);

export const overlaysCanShow = ({ state, process }: System) =>
    state.grants.overlay &&
    state.display === 'unlocked' &&
    !state.shadeOpen &&
    state.frontApp !== SETTINGS &&
    process?.dialog?.prompt.kind !== 'permission';
