import { ACCESSES } from '@/types/access';
import { createState, type PhoneState } from '../phone/state';
import type { PagePhone } from './usePhone';

const STORAGE_KEY = 'simulatedPhone';

interface SavedPhone {
    state: PhoneState;
    savedAt: number;
}

/** The phone as the last visit left it, or one on which the app has just been installed. */
export function loadPhoneState(): PhoneState {
    const fresh = { ...createState({ denied: ACCESSES }), now: Date.now(), realTime: true };
    const text = localStorage.getItem(STORAGE_KEY);
    if (text === null) {
        return fresh;
    }
    const { state, savedAt }: SavedPhone = JSON.parse(text);
    return { ...fresh, ...state, now: state.now + (state.realTime ? Date.now() - savedAt : 0) };
}

/** A page is hidden before it is reloaded or closed, so saving then costs a drag nothing. */
export function keepSaved(phone: PagePhone) {
    document.addEventListener('visibilitychange', () => {
        const saved: SavedPhone = { state: phone.inside.system.state, savedAt: Date.now() };
        localStorage.setItem(STORAGE_KEY, JSON.stringify(saved));
    });
}
